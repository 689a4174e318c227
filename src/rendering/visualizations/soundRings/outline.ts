import { TAU } from '../../math'

export const SEGMENT_COUNT = 150
export const RIPPLE_ORDER = 17

const ANGLES = Array.from(
  { length: SEGMENT_COUNT + 1 },
  (_, i) => (TAU * i) / SEGMENT_COUNT
)
export const COSINES = ANGLES.map(Math.cos)
export const SINES = ANGLES.map(Math.sin)
/** Indexed by order; the phases differ so that lobes do not align. */
const WAVES = Array.from({ length: RIPPLE_ORDER + 1 }, (_, order) =>
  ANGLES.map((angle) => Math.cos(order * (angle + order)))
)

/** A cosine around a ring; `amplitude` is relative to the radius. */
export type Lobe = [order: number, amplitude: number]

export function createOutline(radius: number, lobes: Lobe[]): number[] {
  const pointCount = SEGMENT_COUNT + 1
  const radii = new Array<number>(pointCount).fill(1)
  for (const [order, amplitude] of lobes) {
    const wave = WAVES[order]
    for (let i = 0; i < pointCount; i++) radii[i] += amplitude * wave[i]
  }
  const points = new Array<number>(2 * pointCount).fill(0)
  for (let i = 0; i < pointCount; i++) {
    points[2 * i] = radius * radii[i] * COSINES[i]
    points[2 * i + 1] = radius * radii[i] * SINES[i]
  }
  return points
}
