import type { SkShader } from '@shopify/react-native-skia'

import { clamp } from '../math'
import type { GridMesh } from '../primitives'
import type { Bounds } from '../scene'
import {
  drawTransientVertices,
  getCommonUniforms,
  selectIndexes,
  type DrawFunction,
  type RetainContext,
} from './context'
import { ATTRIBUTE_PAGE_COUNT, encodeMeshAttributes } from './meshAttributes'
import type { Projection } from './projection'
import { getMeshShader } from './shaders'
import {
  ALPHA_PREMULTIPLIED,
  COLOR_RGBA_8888,
  FILTER_LINEAR,
  MIPMAP_NONE,
  TILE_CLAMP,
  TRIANGLE_STRIP,
} from './skia'

/** One strip: each pair of rows has two vertices a column and one at each end. */
interface MeshBuffers {
  /** The distance between drawn columns; the last column is always drawn. */
  stride: number
  /** The number of values that a pair of rows has in `positions`. */
  stripSize: number
  positions: Float32Array
  textureCoordinates: Float32Array
  colors: Uint32Array
}

function createBuffers(mesh: GridMesh, stride: number): MeshBuffers {
  const { rowCount, columnCount } = mesh
  const columns = selectIndexes(0, columnCount, stride)
  const vertexCount = (rowCount - 1) * (2 * columns.length + 2)
  const textureCoordinates = new Float32Array(2 * vertexCount)
  const colors = new Uint32Array(vertexCount)
  for (let row = 0, vertex = 1; row < rowCount - 1; row++, vertex += 2) {
    for (let i = 0; i < columns.length; i++, vertex += 2) {
      const column = columns[i]
      textureCoordinates[2 * vertex] = column
      textureCoordinates[2 * vertex + 1] = row
      textureCoordinates[2 * vertex + 2] = column
      textureCoordinates[2 * vertex + 3] = row + 1
      colors[vertex] = mesh.colors[row * columnCount + column]
      colors[vertex + 1] = mesh.colors[(row + 1) * columnCount + column]
    }
  }
  return {
    stride,
    stripSize: 4 * columns.length + 4,
    positions: new Float32Array(2 * vertexCount),
    textureCoordinates,
    colors,
  }
}

/** The hot loop: each point is projected and written once. */
function projectMesh(
  { rowCount, columnCount, positions: points }: GridMesh,
  { stride, stripSize, positions }: MeshBuffers,
  projection: Projection
): void {
  const [xx, xy, xz, x0] = projection.x
  const [yx, yy, yz, y0] = projection.y
  const [wx, wy, wz, w0] = projection.w
  const step = 3 * stride
  for (let row = 0; row < rowCount; row++) {
    // Row 0 is the first edge of strip 0; any other is the second edge of a strip.
    const start = row === 0 ? 0 : (row - 1) * stripSize
    const end = start + stripSize - 2
    const last = 3 * ((row + 1) * columnCount - 1)
    let i = 3 * row * columnCount
    for (let output = row === 0 ? 2 : start + 4; output < end; output += 4) {
      const x = points[i]
      const y = points[i + 1]
      const z = points[i + 2]
      const w = wx * x + wy * y + wz * z + w0
      positions[output] = (xx * x + xy * y + xz * z + x0) / w
      positions[output + 1] = (yx * x + yy * y + yz * z + y0) / w
      i += step
      if (i > last) i = last
    }
    // Shifted by one vertex, the second edge is the first edge of the next strip.
    if (row > 0) positions.copyWithin(start + stripSize + 2, start + 4, end)
  }
  for (let strip = 0; strip < rowCount - 1; strip++) {
    const start = strip * stripSize
    const end = start + stripSize
    positions[start] = positions[start + 2]
    positions[start + 1] = positions[start + 3]
    positions[end - 2] = positions[end - 4]
    positions[end - 1] = positions[end - 3]
  }
}

/** The fractional index of the row that is born at `timeMs`. */
function getNewestRow(
  { rowCount, columnCount, birthsMs }: GridMesh,
  timeMs: number
): number {
  let row = 1
  while (row < rowCount - 1 && birthsMs[row * columnCount] < timeMs) row++
  const previousMs = birthsMs[(row - 1) * columnCount]
  const intervalMs = Math.max(1, birthsMs[row * columnCount] - previousMs)
  return row - 1 + clamp((timeMs - previousMs) / intervalMs)
}

function retainTexture(
  { skia, retain }: RetainContext,
  pixels: Uint8Array,
  width: number,
  height: number
): SkShader {
  // Declared premultiplied so that Skia samples all four channels unchanged.
  const image = skia.Image.MakeImage(
    {
      width,
      height,
      colorType: COLOR_RGBA_8888,
      alphaType: ALPHA_PREMULTIPLIED,
    },
    retain(skia.Data.fromBytes(pixels)),
    4 * width
  )
  if (!image) throw new Error(`Cannot create a ${width} x ${height} texture`)
  return retain(
    retain(image).makeShaderOptions(
      TILE_CLAMP,
      TILE_CLAMP,
      FILTER_LINEAR,
      MIPMAP_NONE
    )
  )
}

/** `stride` greater than 1 drops columns, for a lower detail. */
export function retainMesh(
  retainContext: RetainContext,
  mesh: GridMesh,
  stride: number,
  bounds: Bounds
): DrawFunction {
  const { skia, getEffect } = retainContext
  const { rowCount, columnCount, material } = mesh
  const buffers = createBuffers(mesh, stride)
  const { positions, textureCoordinates, colors } = buffers
  const { pixels, birthRangeMs } = encodeMeshAttributes(mesh, bounds)
  const height = ATTRIBUTE_PAGE_COUNT * rowCount
  const attributes = retainTexture(retainContext, pixels, columnCount, height)
  const effect = getEffect(getMeshShader(material.lighting))
  const meshUniforms = [
    rowCount,
    ...birthRangeMs,
    Math.max(1, material.isolinesPerStrip),
    material.isolineShare,
    material.sheen,
    material.spine ?? 0,
    material.trailExponent ?? 0,
  ]

  return (context) => {
    const { projection, object } = context
    const { right, up, towardCamera } = projection
    projectMesh(mesh, buffers, projection)
    const uniforms = getCommonUniforms(context, 1).concat(
      [0, 1, 2].flatMap((i) => [right[i], up[i], towardCamera[i]]),
      projection.pixelsPerUnit,
      projection.lineScale,
      object.fog * bounds.radius,
      meshUniforms,
      getNewestRow(mesh, context.timeMs)
    )
    drawTransientVertices(
      context,
      skia.MakeVertices(TRIANGLE_STRIP, positions, textureCoordinates, colors),
      effect.makeShaderWithChildren(uniforms, [attributes])
    )
  }
}
