import type { GridMesh } from '../primitives'
import type { Bounds } from '../scene'
import { MESH_SPACING_OCTAVES } from './shaders'

export const ATTRIBUTE_PAGE_COUNT = 4

export interface MeshAttributes {
  /** RGBA rows of `columnCount` texels: `ATTRIBUTE_PAGE_COUNT` stacked pages. */
  pixels: Uint8Array
  birthRangeMs: [first: number, last: number]
}

/**
 * Skia has no vertex stage, so the fragment shader reads per-point attributes
 * from a texture, and a frame only projects positions. The pages hold:
 * 0: birth time (two bytes), log2 of the row spacing, square root of the peak color;
 * 1: the tangent along the row; 2: the normal; 3: the position within `bounds`.
 * The alpha channels of pages 1 to 3 hold the color's red, green and blue.
 */
export function encodeMeshAttributes(
  { rowCount, columnCount, positions, colors, birthsMs }: GridMesh,
  { center: [centerX, centerY, centerZ], radius }: Bounds
): MeshAttributes {
  const { sqrt, log2, max } = Math
  const pointCount = rowCount * columnCount
  let firstMs = Infinity
  let lastMs = -Infinity
  for (let i = 0; i < pointCount; i++) {
    if (birthsMs[i] < firstMs) firstMs = birthsMs[i]
    if (birthsMs[i] > lastMs) lastMs = birthsMs[i]
  }

  const bytes = new Uint8ClampedArray(4 * ATTRIBUTE_PAGE_COUNT * pointCount)
  const pageSize = 4 * pointCount
  const rowStride = 3 * columnCount
  const birthScale = 65_535 / max(1, lastMs - firstMs)
  const positionScale = 127.5 / radius
  for (let row = 0, point = 0; row < rowCount; row++) {
    const above = row > 0 ? -rowStride : 0
    const below = row < rowCount - 1 ? rowStride : 0
    const rowStep = rowStride / (below - above)
    for (let column = 0; column < columnCount; column++, point++) {
      const i = 3 * point
      const before = column > 0 ? i - 3 : i
      const after = column < columnCount - 1 ? i + 3 : i
      let tx = positions[after] - positions[before]
      let ty = positions[after + 1] - positions[before + 1]
      let tz = positions[after + 2] - positions[before + 2]
      const tangentLength = sqrt(tx * tx + ty * ty + tz * tz) + 1e-12
      tx /= tangentLength
      ty /= tangentLength
      tz /= tangentLength
      const ax = positions[i + below] - positions[i + above]
      const ay = positions[i + below + 1] - positions[i + above + 1]
      const az = positions[i + below + 2] - positions[i + above + 2]
      const nx = ty * az - tz * ay
      const ny = tz * ax - tx * az
      const nz = tx * ay - ty * ax
      const spacing = sqrt(nx * nx + ny * ny + nz * nz) + 1e-12
      const normalScale = 127.5 / spacing
      const birth = (birthsMs[point] - firstMs) * birthScale
      const color = colors[point]
      const peak = max((color >> 16) & 255, (color >> 8) & 255, color & 255)

      let j = 4 * point
      bytes[j] = birth >> 8
      bytes[j + 1] = birth & 255
      bytes[j + 2] = 255 * (1 + log2(spacing * rowStep) / MESH_SPACING_OCTAVES)
      bytes[j + 3] = sqrt(peak * (color >>> 24))
      j += pageSize
      bytes[j] = 127.5 + 127.5 * tx
      bytes[j + 1] = 127.5 + 127.5 * ty
      bytes[j + 2] = 127.5 + 127.5 * tz
      bytes[j + 3] = (color >> 16) & 255
      j += pageSize
      bytes[j] = 127.5 + nx * normalScale
      bytes[j + 1] = 127.5 + ny * normalScale
      bytes[j + 2] = 127.5 + nz * normalScale
      bytes[j + 3] = (color >> 8) & 255
      j += pageSize
      bytes[j] = 127.5 + (positions[i] - centerX) * positionScale
      bytes[j + 1] = 127.5 + (positions[i + 1] - centerY) * positionScale
      bytes[j + 2] = 127.5 + (positions[i + 2] - centerZ) * positionScale
      bytes[j + 3] = color & 255
    }
  }
  return {
    pixels: new Uint8Array(bytes.buffer),
    birthRangeMs: [firstMs, lastMs],
  }
}
