import type { Ribbons } from '../primitives'
import {
  drawTransientVertices,
  getCommonUniforms,
  selectIndexes,
  type DrawContext,
  type DrawFunction,
  type RetainContext,
} from './context'
import { getRibbonShader } from './shaders'
import { TRIANGLE_STRIP } from './skia'

/** x, y, z, half-width and alpha. */
const POINT_STRIDE = 5
/** The byte of a little-endian ARGB value that holds alpha. */
const ALPHA_BYTE = 3

/** One strip: each polyline has two vertices a point and one at each end. */
interface RibbonBuffers {
  points: Float32Array
  pointCounts: number[]
  positions: Float32Array
  textureCoordinates: Float32Array
  colors: Uint32Array
  colorBytes: Uint8ClampedArray
}

function createBuffers(ribbons: Ribbons, stride: number): RibbonBuffers {
  const { polylineEnds, birthsMs, halfWidths } = ribbons
  const polylines = polylineEnds
    .map((end, i) => selectIndexes(polylineEnds[i - 1] ?? 0, end, stride))
    .filter((indexes) => indexes.length > 1)
  const pointCounts = polylines.map((indexes) => indexes.length)
  const pointCount = pointCounts.reduce((sum, count) => sum + count, 0)
  const vertexCount = 2 * (pointCount + polylines.length)
  // The projection reads one point ahead.
  const points = new Float32Array(POINT_STRIDE * (pointCount + 1))
  const textureCoordinates = new Float32Array(2 * vertexCount)
  const colors = new Uint32Array(vertexCount)

  let offset = 0
  let vertex = 1
  for (let line = 0; line < polylines.length; line++, vertex += 2) {
    const indexes = polylines[line]
    for (let i = 0; i < indexes.length; i++, vertex += 2) {
      const index = indexes[i]
      const color = ribbons.colors[index]
      points[offset++] = ribbons.positions[3 * index]
      points[offset++] = ribbons.positions[3 * index + 1]
      points[offset++] = ribbons.positions[3 * index + 2]
      points[offset++] = halfWidths[index]
      points[offset++] = color >>> 24
      colors[vertex] = colors[vertex + 1] = color
      textureCoordinates[2 * vertex] = birthsMs[index]
      textureCoordinates[2 * vertex + 1] = 4 * line - 1
      textureCoordinates[2 * vertex + 2] = birthsMs[index]
      textureCoordinates[2 * vertex + 3] = 4 * line + 1
    }
  }
  return {
    points,
    pointCounts,
    positions: new Float32Array(2 * vertexCount),
    textureCoordinates,
    colors,
    colorBytes: new Uint8ClampedArray(colors.buffer),
  }
}

/** The hot loop: it allocates nothing and reads only local variables. */
function projectRibbons(
  { points, pointCounts, positions, colorBytes }: RibbonBuffers,
  { projection, object }: DrawContext
): void {
  const [xx, xy, xz, x0] = projection.x
  const [yx, yy, yz, y0] = projection.y
  const [wx, wy, wz, w0] = projection.w
  const { lineScale } = projection
  const { sqrt } = Math
  // Fog is (fogBase + fogSlope * w)², exact at the front and at the center.
  const { fog, bounds } = object
  const hasFog = fog > 0
  const centerFog = Math.exp(-fog * bounds.radius * 0.35)
  const fogSlope = ((centerFog - 1) * projection.distance) / bounds.radius
  const fogBase = centerFog - fogSlope
  const pointStride = POINT_STRIDE
  const alphaByte = ALPHA_BYTE
  const lineCount = pointCounts.length

  let i = 0
  let output = 0
  let x = points[0]
  let y = points[1]
  let z = points[2]
  let nextW = wx * x + wy * y + wz * z + w0
  let nextX = (xx * x + xy * y + xz * z + x0) / nextW
  let nextY = (yx * x + yy * y + yz * z + y0) / nextW
  for (let line = 0; line < lineCount; line++) {
    const last = i + pointStride * (pointCounts[line] - 1)
    const start = output
    let previousX = nextX
    let previousY = nextY
    let dx = 0
    let dy = 0
    for (output += 2; i <= last; i += pointStride, output += 4) {
      const screenX = nextX
      const screenY = nextY
      if (hasFog) {
        const factor = fogBase + fogSlope * nextW
        const j = 2 * output + alphaByte
        colorBytes[j] = colorBytes[j + 4] = points[i + 4] * factor * factor
      }
      x = points[i + 5]
      y = points[i + 6]
      z = points[i + 7]
      nextW = wx * x + wy * y + wz * z + w0
      nextX = (xx * x + xy * y + xz * z + x0) / nextW
      nextY = (yx * x + yy * y + yz * z + y0) / nextW
      dx = nextX - previousX
      dy = nextY - previousY
      if (i === last) {
        dx = screenX - previousX
        dy = screenY - previousY
      }
      const scale = (points[i + 3] * lineScale) / sqrt(dx * dx + dy * dy + 1e-9)
      dx *= scale
      dy *= scale
      positions[output] = screenX - dy
      positions[output + 1] = screenY + dx
      positions[output + 2] = screenX + dy
      positions[output + 3] = screenY - dx
      previousX = screenX
      previousY = screenY
    }
    positions[start] = positions[start + 2]
    positions[start + 1] = positions[start + 3]
    positions[output] = previousX + dy
    positions[output + 1] = previousY - dx
    output += 2
  }
}

/** `stride` greater than 1 drops points, for a lower detail. */
export function retainRibbons(
  { skia, getEffect }: RetainContext,
  ribbons: Ribbons,
  stride: number
): DrawFunction {
  const buffers = createBuffers(ribbons, stride)
  const { positions, textureCoordinates, colors } = buffers
  const effect = getEffect(getRibbonShader(ribbons.coverageShader))
  return (context) => {
    if (colors.length === 0) return
    projectRibbons(buffers, context)
    drawTransientVertices(
      context,
      skia.MakeVertices(TRIANGLE_STRIP, positions, textureCoordinates, colors),
      effect.makeShader(getCommonUniforms(context, context.projection.lineGain))
    )
  }
}
