/** The fine marks that a shell leaves: threads behind it, droplets around it. */
import { lerp, smoothstep, TAU } from '../../math'
import type { Ribbons, Sprites } from '../../primitives'
import { createRibbonBuilder, createSpriteBuilder } from '../../toolkit/points'
import { getGrowthMs } from './motion'
import type { Shell } from './shell'

const THREADS_PER_SHELL = 5
const THREAD_SEGMENT_COUNT = 22
const DROPLETS_PER_SHELL = 7

/** Threads connect each vortex ring to its point of release. */
export function createThreads(
  shells: Shell[],
  durationMs: number,
  random: () => number
): Ribbons {
  const ribbons = createRibbonBuilder()
  for (const { root, tip, radius, pigment, birthMs } of shells) {
    const growthMs = getGrowthMs(birthMs, durationMs)
    for (let thread = 0; thread < THREADS_PER_SHELL; thread++) {
      const angle = TAU * random()
      const density = lerp(0.06, 0.3, random() ** 2)
      const halfWidth = lerp(1.2, 2.6, random() ** 2)
      for (let i = 0; i <= THREAD_SEGMENT_COUNT; i++) {
        const along = i / THREAD_SEGMENT_COUNT
        const y = along * tip[1]
        const spread = radius * (0.12 + 0.55 * along ** 4)
        const sway = 0.045 * along * Math.sin(6 * y + 4 * root[0] + 0.2 * angle)
        const drift = along * along
        // Inverts `easeGrowth`, so the thread ends at the moving ring.
        const age = 1 - Math.cbrt(1 - along)
        ribbons.addPoint(
          lerp(root[0], tip[0], drift) + spread * Math.cos(angle) + sway,
          y,
          lerp(root[2], tip[2], drift) + spread * Math.sin(angle) - sway,
          halfWidth,
          pigment(
            density * smoothstep(-0.05, 0.2, along) * smoothstep(1, 0.85, along)
          ),
          birthMs + age * growthMs
        )
      }
      ribbons.endPolyline()
    }
  }
  return ribbons.buildRibbons()
}

export function createDroplets(
  shells: Shell[],
  durationMs: number,
  random: () => number
): Sprites {
  const sprites = createSpriteBuilder()
  for (const { tip, radius, pigment, birthMs } of shells) {
    const growthMs = getGrowthMs(birthMs, durationMs)
    for (let i = 0; i < DROPLETS_PER_SHELL; i++) {
      const [x, y, z] = tip.map(
        (value) => value + 1.7 * radius * (random() - 0.5)
      )
      sprites.addPoint(
        x,
        y,
        z,
        1.4 + 3 * random() ** 4,
        pigment(0.4 + random()),
        birthMs + 0.5 * growthMs * random()
      )
    }
  }
  return sprites.buildSprites()
}
