/**
 * A flat brush is a row of tufts along a nib direction. A stroke is broad across
 * the nib and a hairline along it, and the tufts part as the ink runs out.
 */
import { lerp, TAU } from '../../math'
import type { Ribbons } from '../../primitives'
import type { RibbonBuilder, SpriteBuilder } from '../../toolkit/points'
import type { BuildContext } from '../../visualization'

/** Converts scene units to the nominal pixels of ribbon widths. */
const PIXELS_PER_UNIT = 255
const HAIRLINE_HALF_WIDTH = 0.55
const MAX_DROPLETS_PER_POINT = 6
const SPATTER_DELAY_MS = 160

export interface BrushPoint {
  x: number
  y: number
  z: number
  /** Half of the nib as a vector, scaled by the pressure. */
  nibX: number
  nibY: number
  nibZ: number
  /** From 0 where the brush is freshly loaded to 1 where it is dry. */
  dryness: number
  /** In [0, 1]. */
  turbulence: number
  speakerIndex: number
  hueShift: number
  intensity: number
  timeMs: number
}

/** The stroke's half-width at each point, as seen from the front. */
function measureHalfWidths(points: BrushPoint[]): number[] {
  return points.map(({ nibX, nibY }, i) => {
    const before = points[Math.max(0, i - 1)]
    const after = points[Math.min(points.length - 1, i + 1)]
    const dx = after.x - before.x
    const dy = after.y - before.y
    const across =
      (nibX * dy - nibY * dx) / Math.sqrt(dx * dx + dy * dy + 1e-12)
    // A share of the nib's length remains, for views from other angles.
    return Math.sqrt(across * across + 0.1 * (nibX * nibX + nibY * nibY))
  })
}

export function addStroke(
  ribbons: RibbonBuilder,
  { colors }: BuildContext,
  points: BrushPoint[],
  tuftCount: number,
  random: () => number
): void {
  const halfWidths = measureHalfWidths(points)
  for (let tuft = 0; tuft < tuftCount; tuft++) {
    const offset = (2 * (tuft + 0.5)) / tuftCount - 1
    const phase = TAU * random()
    const rate = lerp(0.03, 0.09, random())
    for (let i = 0; i < points.length; i++) {
      const point = points[i]
      const { dryness } = point
      const lateralWave = Math.sin(phase + rate * i)
      const spread =
        offset +
        lateralWave * (0.06 * dryness + 0.3 * point.turbulence * dryness)
      const spacing = (PIXELS_PER_UNIT * halfWidths[i]) / tuftCount
      const fill = 1.75 - dryness * (1.05 + 0.45 * lateralWave)
      // Tufts that overlap in a hairline share its light.
      const overlap = spacing < 0.8 ? 0.45 + 0.69 * spacing : 1
      ribbons.addPoint(
        point.x + spread * point.nibX,
        point.y + spread * point.nibY,
        point.z + spread * point.nibZ,
        HAIRLINE_HALF_WIDTH + spacing * fill,
        colors.getColor(
          point.speakerIndex,
          point.hueShift + 0.55 - 1.5 * dryness + 0.55 * offset,
          point.intensity *
            overlap *
            (0.52 + 1.3 * (1 - dryness) ** 2) *
            (1 + 0.3 * lateralWave)
        ),
        point.timeMs
      )
    }
    ribbons.endPolyline()
  }
}

/** Throws droplets along the brush's direction, where it is turbulent. */
export function addSpatter(
  sprites: SpriteBuilder,
  { colors }: BuildContext,
  points: BrushPoint[],
  maxCount: number,
  random: () => number
): void {
  const weights = points.map(({ turbulence }) => turbulence ** 3)
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  const rate = Math.min(MAX_DROPLETS_PER_POINT, maxCount / totalWeight)
  let pendingCount = 0
  for (let i = 1; i < points.length; i++) {
    const point = points[i]
    const before = points[i - 1]
    const nibLength = Math.hypot(point.nibX, point.nibY)
    pendingCount += rate * weights[i]
    for (; pendingCount >= 1; pendingCount--) {
      const flight = random() ** 1.5
      const scatter = (0.04 + 1.2 * nibLength) * (0.5 + flight)
      sprites.addPoint(
        point.x +
          5 * flight * (point.x - before.x) +
          scatter * (random() - random()),
        point.y +
          5 * flight * (point.y - before.y) +
          scatter * (random() - random()),
        point.z + scatter * (random() - random()),
        1.2 + (1 + 25 * nibLength) * random() ** 6,
        colors.getColor(
          point.speakerIndex,
          point.hueShift + 0.7,
          point.intensity * (0.3 + 2.4 * random() ** 2)
        ),
        point.timeMs + SPATTER_DELAY_MS * flight
      )
    }
  }
}

/**
 * Lengthwise streaks within a tuft. `streakMs` is rounded to a power of two, so
 * that all sounds share a few compiled shaders.
 */
export function addBristles(ribbons: Ribbons, streakMs: number): Ribbons {
  const coverageShader = `
float getValueNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  return mix(
    mix(getHash(cell), getHash(cell + float2(1.0, 0.0)), weight.x),
    mix(getHash(cell + float2(0.0, 1.0)), getHash(cell + 1.0), weight.x),
    weight.y);
}

float getCoverage(float birthMs, float offset, float polylineIndex) {
  float along = birthMs / ${2 ** Math.round(Math.log2(streakMs))}.0;
  float streak = getValueNoise(float2(2.4 * offset + 7.3 * polylineIndex, along + 0.37 * polylineIndex));
  float grain = getValueNoise(float2(5.0 * offset + 3.1 * polylineIndex, 7.0 * along));
  return (1.0 - smoothstep(0.35, 1.0, abs(offset))) * mix(0.1, 1.0, smoothstep(0.2, 0.68, 0.75 * streak + 0.3 * grain));
}`
  return { ...ribbons, coverageShader }
}
