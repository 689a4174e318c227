/** The water surface: time circles it, and each voice marbles its own arcs. */
import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import type { Ribbons } from '../../primitives'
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
const RING_COUNT = 34
const SEGMENT_COUNT = 200
/** Eddies are evaluated on this many rings, and interpolated between them. */
const EDDY_RING_COUNT = 5
const DENSITY_LEVEL_COUNT = 24
const MAX_DENSITY = 1.3

/** Time starts at the front left, and passes the front first. */
export function getPondPoint(progress: number, radius: number): Vector3 {
  const angle = TAU * (progress - 0.125)
  return [radius * Math.sin(angle), 0, radius * Math.cos(angle)]
}

export function createPondRibbons(
  context: BuildContext,
  sources: InkSource[]
): Ribbons {
  const { sound, features, budgetShare, seed } = context
  const noise = createNoise(seed)
  const random = createRandom(seed)
  const loudness = features.getTrack('rmsDb', 1 / 260)
  const palettes = sources.map((source) => {
    const pigment = createPigment(context, source, 0.5)
    return Array.from({ length: DENSITY_LEVEL_COUNT + 1 }, (_, level) =>
      pigment((MAX_DENSITY * level) / DENSITY_LEVEL_COUNT)
    )
  })
  const spokes = Array.from({ length: SEGMENT_COUNT + 1 }, (_, i) => {
    const progress = i / SEGMENT_COUNT
    const birthMs = progress * sound.durationMs
    const [x, , z] = getPondPoint(progress, 1)
    const index = sources.findIndex((source) => source.containsTime(birthMs))
    const level = index < 0 ? 0 : sampleTrack(loudness, progress % 1)
    const eddies = new Float32Array(EDDY_RING_COUNT).map((_, ring) => {
      const scale = 0.7 + 0.4 * ring
      return (
        0.05 * noise(scale * x, scale * z, 0.2 * ring) + 0.07 * (level - 0.5)
      )
    })
    return {
      x,
      z,
      birthMs,
      level,
      eddies,
      colors: palettes[Math.max(0, index)],
    }
  })

  const ribbons = createRibbonBuilder()
  const ringCount = Math.round(RING_COUNT * budgetShare)
  for (let ring = 0; ring < ringCount; ring++) {
    const extent = (ring + 0.7 * random()) / ringCount
    const baseRadius = lerp(INNER_RADIUS, POND_RADIUS, extent)
    const strength = lerp(0.4, 1, random()) * smoothstep(1.2, 0.6, extent)
    const phase = TAU * random()
    for (let i = 0; i <= SEGMENT_COUNT; i++) {
      const { x, z, birthMs, level, eddies, colors } = spokes[i]
      const radius = baseRadius * (1 + 1.5 * sampleTrack(eddies, extent))
      const pressure = 0.65 + 0.35 * Math.sin(phase + 5 * x + 3 * z)
      const density = strength * (0.25 + 0.75 * level * pressure)
      ribbons.addPoint(
        radius * x,
        0,
        radius * z,
        1.2 + 1.3 * density * density,
        colors[Math.round(density * DENSITY_LEVEL_COUNT)],
        birthMs
      )
    }
    ribbons.endPolyline()
  }
  return ribbons.buildRibbons()
}
