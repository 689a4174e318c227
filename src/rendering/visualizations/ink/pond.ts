/** The water surface: time circles it, and each voice marbles its own arcs. */
import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import type { PackedColor, Ribbons } from '../../primitives'
import { createRibbonBuilder } from '../../toolkit/points'
import { createNoise, createRandom } from '../../toolkit/random'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { createPigment } from './pigment'
import type { InkSource } from './sources'

/** The angle from which the home view looks down on the pond. */
export const POND_PITCH = 0.34
export const POND_RADIUS = 1.05
export const PLAYHEAD_RADIUS = 0.8
const INNER_RADIUS = 0.2
const RING_COUNTS = { glow: 34, instrument: 14 }
const SEGMENT_COUNT = 200
/** Eddies are evaluated on this many rings, and interpolated between them. */
const EDDY_RING_COUNT = 5
const DENSITY_LEVEL_COUNT = 24
const MAX_DENSITY = 1.6

/** Time starts at the front left, and passes the front first. */
const START_ANGLE = -TAU / 8
/** Radians. */
const SWIRL_STRENGTH = 1.3
/** In segments; interleaves the colors of neighboring turns. */
const COLOR_JITTER = 7

export function getPondPoint(progress: number, radius: number): Vector3 {
  const angle = START_ANGLE + TAU * progress
  return [radius * Math.sin(angle), 0, radius * Math.cos(angle)]
}

/** What the rings share at one angle. */
interface Spoke {
  loudness: number
  /** The relative radial displacement, from the center to the rim. */
  eddies: Float32Array
  /** Indexed by density level. */
  colors: PackedColor[]
}

function createSpokes(context: BuildContext, sources: InkSource[]): Spoke[] {
  const { sound, features, seed } = context
  const noise = createNoise(seed)
  const loudness = features.getTrack('rmsDb', 1 / 150)
  const palettes = sources.map((source) => {
    const pigment = createPigment(context, source, 0.5)
    return Array.from({ length: DENSITY_LEVEL_COUNT + 1 }, (_, level) =>
      pigment((MAX_DENSITY * level) / DENSITY_LEVEL_COUNT)
    )
  })
  return Array.from({ length: SEGMENT_COUNT }, (_, i) => {
    const progress = i / SEGMENT_COUNT
    const birthMs = progress * sound.durationMs
    const [x, , z] = getPondPoint(progress, 1)
    const index = sources.findIndex((source) => source.containsTime(birthMs))
    const level = index < 0 ? 0 : sampleTrack(loudness, progress)
    // Fades out where the end of the sound meets its start.
    const radialOffset =
      0.09 * (level - 0.5) * smoothstep(0.5, 0.47, Math.abs(progress - 0.5))
    const eddies = new Float32Array(EDDY_RING_COUNT).map((_, ring) => {
      const scale = 0.8 + 0.22 * ring
      return radialOffset + 0.085 * noise(scale * x, scale * z, 0.3 * ring)
    })
    return { loudness: level, eddies, colors: palettes[Math.max(0, index)] }
  })
}

export function createPondRibbons(
  context: BuildContext,
  sources: InkSource[]
): Ribbons {
  const { sin, cos, round } = Math
  const spokes = createSpokes(context, sources)
  const random = createRandom(context.seed)
  const ribbons = createRibbonBuilder()
  const ringCount = round(RING_COUNTS[context.style] * context.budgetShare)
  for (let ring = 0; ring < ringCount; ring++) {
    const extent = (ring + 0.7 * random()) / ringCount
    const baseRadius = lerp(INNER_RADIUS, POND_RADIUS, extent)
    const strength =
      lerp(0.3, 1, random()) *
      smoothstep(1.2, 0.65, extent) *
      smoothstep(-0.15, 0.45, extent)
    const phase = TAU * random()
    // Inner rings lag behind the rim, which combs the arcs into a swirl.
    const firstAngle = START_ANGLE - SWIRL_STRENGTH * (1 - extent) ** 2
    const colorOffset = SEGMENT_COUNT + round(COLOR_JITTER * (random() - 0.5))
    for (let i = 0; i <= SEGMENT_COUNT; i++) {
      const { loudness, eddies } = spokes[i % SEGMENT_COUNT]
      const { colors } = spokes[(i + colorOffset) % SEGMENT_COUNT]
      const angle = firstAngle + (TAU * i) / SEGMENT_COUNT
      const radius = baseRadius * (1 + sampleTrack(eddies, extent))
      const pressure = 0.65 + 0.35 * sin(phase + 5 * angle)
      const density = strength * (0.28 + 0.72 * loudness * pressure)
      ribbons.addPoint(
        radius * sin(angle),
        0,
        radius * cos(angle),
        1.2 + 1.6 * density * density,
        colors[round(density * DENSITY_LEVEL_COUNT)],
        (i / SEGMENT_COUNT) * context.sound.durationMs
      )
    }
    ribbons.endPolyline()
  }
  return ribbons.buildRibbons()
}
