/**
 * A shell is a thin 3D surface that is flattened once onto a plane. Each vertex
 * keeps the cosine between its normal and the view, from which the shader
 * derives the path length through the ink: folds are dark and faces are pale.
 */
import {
  ALWAYS_VISIBLE_MS,
  type PackedColor,
  type PlaneShape,
} from '../../primitives'

/** Texture coordinates: the signed cosine, and the position across the streaks. */
const SHELL_SHADER = `
uniform float streakDepth;
uniform float foldContrast;

float getStreak(float position) {
  float cell = floor(position);
  float weight = smoothstep(0.0, 1.0, position - cell);
  return mix(getHash(float2(cell, 3.0)), getHash(float2(cell + 1.0, 3.0)), weight);
}

half4 main(float2 point) {
  float facing = abs(point.x);
  // Triangles on a fold are thinner than a pixel, and would stipple.
  float density = smoothstep(0.02, 0.36, facing) * pow(max(0.0, 0.32 / (facing + 0.08)), foldContrast);
  float streak = getStreak(point.y) + 0.6 * getStreak(2.7 * point.y) - 0.8;
  // Periods of 8 and 12 streaks, so that the variation closes around a ring.
  float thickness = 1.0 + 0.4 * sin(0.7854 * point.y) + 0.35 * sin(0.5236 * point.y);
  return half4(gain * density * thickness * (1.0 + streakDepth * streak * facing));
}`

const STREAK_RANGE = 500

export interface Surface {
  rowCount: number
  columnCount: number
  /** Row-major, three values a point; z points at the camera. */
  points: Float32Array
  /** Streaks run along the columns. */
  streakCount: number
  streakDepth: number
}

export interface Flow {
  amplitude: number
  /** Radians per unit of the largest eddies. */
  frequency: number
  /** Shells with nearby offsets bend together. */
  offsetX: number
  offsetY: number
}

/** Bends `points` by a sequence of shears, which folds without tearing. */
export function applyFlow(points: Float32Array, flow: Flow): void {
  const { amplitude, frequency, offsetX, offsetY } = flow
  const { sin } = Math
  const fineAmplitude = 0.22 * amplitude
  const fineFrequency = 2.9 * frequency
  for (let i = 0, length = points.length; i < length; i += 3) {
    let x = points[i] + offsetX
    let y = points[i + 1] + offsetY
    let z = points[i + 2]
    x += amplitude * sin(frequency * (y + 0.6 * z))
    z += amplitude * sin(frequency * (x - 0.7 * y))
    y += amplitude * sin(frequency * (z + 0.8 * x))
    x += fineAmplitude * sin(fineFrequency * (z - 0.8 * y))
    y += fineAmplitude * sin(fineFrequency * (x - 0.6 * z))
    points[i] = x - offsetX
    points[i + 1] = y - offsetY
    points[i + 2] = z
  }
}

/** The z component of each point's unit normal. */
function getFacings({ rowCount, columnCount, points }: Surface): Float32Array {
  const { sqrt } = Math
  const facings = new Float32Array(rowCount * columnCount)
  const rowStride = 3 * columnCount
  for (let row = 0, point = 0; row < rowCount; row++) {
    const rowBefore = row > 0 ? -rowStride : 0
    const rowAfter = row < rowCount - 1 ? rowStride : 0
    for (let column = 0; column < columnCount; column++, point++) {
      const i = 3 * point
      const left = column > 0 ? i - 3 : i
      const right = column < columnCount - 1 ? i + 3 : i
      const below = i + rowBefore
      const above = i + rowAfter
      const ux = points[right] - points[left]
      const uy = points[right + 1] - points[left + 1]
      const uz = points[right + 2] - points[left + 2]
      const vx = points[above] - points[below]
      const vy = points[above + 1] - points[below + 1]
      const vz = points[above + 2] - points[below + 2]
      const nx = uy * vz - uz * vy
      const ny = uz * vx - ux * vz
      const nz = ux * vy - uy * vx
      facings[point] = nz / sqrt(nx * nx + ny * ny + nz * nz + 1e-20)
    }
  }
  return facings
}

/**
 * `foldContrast` is the exponent of the density; 1 is physical. `getRowColor`
 * takes the position along the rows; it and `streakSeed` are in [0, 1].
 */
export function flattenSurface(
  surface: Surface,
  streakSeed: number,
  foldContrast: number,
  getRowColor: (position: number) => PackedColor
): PlaneShape {
  const { rowCount, columnCount, points, streakCount } = surface
  const facings = getFacings(surface)
  const stripSize = 2 * columnCount + 2
  const positions = new Float32Array(2 * (rowCount - 1) * stripSize)
  const textureCoordinates = new Float32Array(positions.length)
  const colors = new Uint32Array(positions.length / 2)
  const streakOffset = STREAK_RANGE * streakSeed
  const streakStep = streakCount / (columnCount - 1)

  // A row is the lower edge of its own strip and the upper edge of the previous.
  for (let row = 0, point = 0; row < rowCount; row++) {
    const color = getRowColor(row / (rowCount - 1))
    let lower = row * stripSize + 1
    let upper = lower - stripSize + 1
    if (row === 0) upper = lower
    if (row === rowCount - 1) lower = upper
    for (let column = 0; column < columnCount; column++, point++) {
      const i = 2 * lower
      const j = 2 * upper
      positions[i] = positions[j] = points[3 * point]
      positions[i + 1] = positions[j + 1] = points[3 * point + 1]
      textureCoordinates[i] = textureCoordinates[j] = facings[point]
      textureCoordinates[i + 1] = textureCoordinates[j + 1] =
        streakOffset + column * streakStep
      colors[lower] = colors[upper] = color
      lower += 2
      upper += 2
    }
  }
  // Repeated end vertices join the strips with zero-area triangles.
  for (let start = 0; start < positions.length; start += 2 * stripSize) {
    const end = start + 2 * stripSize
    positions.copyWithin(start, start + 2, start + 4)
    positions.copyWithin(end - 2, end - 4, end - 2)
  }
  return {
    topology: 'strip',
    positions,
    textureCoordinates,
    colors,
    shader: SHELL_SHADER,
    uniforms: [surface.streakDepth, foldContrast],
    isOpaque: false,
    birthMs: ALWAYS_VISIBLE_MS,
  }
}
