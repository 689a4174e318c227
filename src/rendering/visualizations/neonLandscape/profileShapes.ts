/** A cut through the terrain: an opaque skirt under a luminous crest. */
import { STROKE_COVERAGE } from '../../draw/shaders'
import { ALWAYS_VISIBLE_MS, type PlaneShape } from '../../primitives'

const CREST_HALF_WIDTH = 1.3
const OUTLINE_INSET = 0.05

/** Texture coordinates: birth time, and the glow of the slope; `signals.y` is the opacity. */
const SKIRT_SHADER = `
half4 main(float2 point) {
  float opacity = gain * signals.y * step(point.x, timeMs);
  return half4(half3(opacity * 0.19 * point.y * (0.3 + point.y)), opacity);
}`

/** Texture coordinates: birth time, and offset; `signals.x` widens the crest. */
const CREST_SHADER = `${STROKE_COVERAGE}
half4 main(float2 point) {
  float coverage = getStrokeCoverage(float2(0.0, point.y / (1.0 + signals.x)));
  float reveal = mix(getRevealGain(point.x), 1.0, 0.4 * step(point.x, timeMs));
  return half4(gain * coverage * reveal * (1.0 + 0.2 * signals.x));
}`

/** The points of one cut, in the coordinates of its plane. */
export interface Profile {
  xs: ArrayLike<number>
  heights: ArrayLike<number>
  colors: ArrayLike<number>
  slopeColors: ArrayLike<number>
  glows: ArrayLike<number>
  birthsMs: ArrayLike<number>
}

function allocateStrip(
  pointCount: number,
  material: Pick<PlaneShape, 'shader' | 'uniforms' | 'isOpaque'>
): PlaneShape {
  return {
    topology: 'strip',
    positions: new Float32Array(4 * pointCount),
    textureCoordinates: new Float32Array(4 * pointCount),
    colors: new Uint32Array(2 * pointCount),
    birthMs: ALWAYS_VISIBLE_MS,
    ...material,
  }
}

function createSkirt(profile: Profile): PlaneShape {
  const { xs, heights, glows, birthsMs } = profile
  const shape = allocateStrip(xs.length, {
    shader: SKIRT_SHADER,
    uniforms: [],
    isOpaque: true,
  })
  const { positions, textureCoordinates, colors } = shape
  for (let i = 0, j = 0, { length } = xs; i < length; i++, j += 4) {
    positions[j] = positions[j + 2] = xs[i]
    positions[j + 1] = heights[i]
    textureCoordinates[j] = textureCoordinates[j + 2] = birthsMs[i]
    textureCoordinates[j + 1] = glows[i]
    colors[2 * i] = colors[2 * i + 1] = profile.slopeColors[i]
  }
  return shape
}

function createCrest(profile: Profile, margin: number): PlaneShape {
  const { xs, heights, birthsMs } = profile
  const shape = allocateStrip(xs.length, {
    shader: CREST_SHADER,
    uniforms: [CREST_HALF_WIDTH, margin],
    isOpaque: false,
  })
  const { positions, textureCoordinates, colors } = shape
  const last = xs.length - 1
  for (let i = 0, j = 0; i <= last; i++, j += 4) {
    const before = i > 0 ? i - 1 : i
    const after = i < last ? i + 1 : i
    const dx = xs[after] - xs[before]
    const dy = heights[after] - heights[before]
    const scale = margin / Math.sqrt(dx * dx + dy * dy)
    positions[j] = xs[i] - dy * scale
    positions[j + 1] = heights[i] + dx * scale
    positions[j + 2] = xs[i] + dy * scale
    positions[j + 3] = heights[i] - dx * scale
    textureCoordinates[j] = textureCoordinates[j + 2] = birthsMs[i]
    textureCoordinates[j + 1] = -1
    textureCoordinates[j + 3] = 1
    colors[2 * i] = colors[2 * i + 1] = profile.colors[i]
  }
  return shape
}

/** `margin` is the half-width of the crest's strip, as in `createStroke`. */
export function createProfileShapes(
  profile: Profile,
  margin: number
): PlaneShape[] {
  return [createSkirt(profile), createCrest(profile, margin)]
}

/** The summit and both ends, without the parts that have faded out. */
export function getOutline({ xs, heights }: Profile): Float32Array {
  let summit = 0
  for (let i = 1; i < heights.length; i++) {
    if (heights[i] > heights[summit]) summit = i
  }
  const inset = Math.round(OUTLINE_INSET * xs.length)
  const indexes = [inset, summit, xs.length - 1 - inset]
  return new Float32Array(indexes.flatMap((i) => [xs[i], heights[i]]))
}
