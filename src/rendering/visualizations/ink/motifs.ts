/** The two motifs, as surfaces that travel along +y. */
import { TAU } from '../../math'
import type { Surface } from './surface'

const PETAL_ROW_COUNT = 34
const PETAL_COLUMN_COUNT = 24
const RING_ROW_COUNT = 27
const RING_COLUMN_COUNT = 55
const RING_TURN_COUNT = 1.3

export interface PetalForm {
  length: number
  /** The half-width at the tip. */
  width: number
  /** The offset of the tip along x. */
  bend: number
  /** Radians from the root to the tip. */
  twist: number
  /** Radians; varies the pleats and the outline. */
  phase: number
}

/** A pleated sheet that opens from a thread at the origin. */
export function createPetal(form: PetalForm): Surface {
  const { length, width, bend, twist, phase } = form
  const { sin, cos } = Math
  const acrosses = Array.from(
    { length: PETAL_COLUMN_COUNT },
    (_, column) => (2 * column) / (PETAL_COLUMN_COUNT - 1) - 1
  )
  const depths = acrosses.map(
    (across) => 0.55 * across * across + 0.2 * sin(4.2 * across + 3 * phase)
  )
  const shortenings = acrosses.map(
    (across) => 0.11 * across ** 4 + 0.03 * sin(5 * across + 2 * phase)
  )
  const points = new Float32Array(3 * PETAL_ROW_COUNT * PETAL_COLUMN_COUNT)
  for (let row = 0, i = 0; row < PETAL_ROW_COUNT; row++) {
    // Rows are denser toward the tip, where the sheet curls.
    const along = (row / (PETAL_ROW_COUNT - 1)) ** 0.75
    const halfWidth = 0.022 + width * along ** 2.2
    const angle = phase + twist * along
    const cosine = halfWidth * cos(angle)
    const sine = halfWidth * sin(angle)
    const curl = along ** 4
    const centerX = bend * (0.4 * along * along + 0.6 * curl)
    const centerY = length * (1.14 * along - 0.14 * curl * along * along)
    for (let column = 0; column < PETAL_COLUMN_COUNT; column++, i += 3) {
      const across = acrosses[column]
      const depth = depths[column]
      const x = across * cosine - depth * sine
      points[i] = centerX + x
      points[i + 1] = centerY - curl * (length * shortenings[column] + bend * x)
      points[i + 2] = across * sine + depth * cosine
    }
  }
  return {
    rowCount: PETAL_ROW_COUNT,
    columnCount: PETAL_COLUMN_COUNT,
    points,
    streakCount: 17,
    streakDepth: 1.25,
  }
}

export interface RingForm {
  radius: number
  /** Radians about the x axis; shows the opening of the ring. */
  tilt: number
  /** Radians about the z axis. */
  roll: number
  lobeCount: number
  /** Radians; turns the lobes. */
  phase: number
}

/** A spiral revolved about y: the rolled-up sheet of a drop in water. */
export function createVortexRing(form: RingForm): Surface {
  const { radius, tilt, roll, lobeCount, phase } = form
  const { sin, cos } = Math
  const angles = Array.from(
    { length: RING_COLUMN_COUNT },
    (_, column) => TAU * (column / (RING_COLUMN_COUNT - 1) + 0.25)
  )
  const cosines = angles.map(cos)
  const sines = angles.map(sin)
  const lobes = angles.map(
    (angle) => sin(lobeCount * angle + phase) + 0.6 * sin(2 * angle - 3 * phase)
  )
  const [tiltCos, tiltSin] = [radius * cos(tilt), radius * sin(tilt)]
  const [rollCos, rollSin] = [cos(roll), sin(roll)]
  const points = new Float32Array(3 * RING_ROW_COUNT * RING_COLUMN_COUNT)
  for (let row = 0, i = 0; row < RING_ROW_COUNT; row++) {
    const along = row / (RING_ROW_COUNT - 1)
    const angle = TAU * (0.47 - RING_TURN_COUNT * along)
    const tubeRadius = 0.54 * (1 - 0.68 * along)
    const outward = tubeRadius * cos(angle)
    const forward = 1.15 * tubeRadius * sin(angle)
    for (let column = 0; column < RING_COLUMN_COUNT; column++, i += 3) {
      const lobe = lobes[column]
      const swell = 1 + 0.2 * lobe
      const distance = 0.62 + 0.05 * lobe + outward * swell
      const height = forward * swell + 0.13 * lobe * distance
      const x = radius * distance * cosines[column]
      const z = distance * sines[column]
      const y = height * tiltCos - z * tiltSin
      points[i] = x * rollCos - y * rollSin
      points[i + 1] = x * rollSin + y * rollCos
      points[i + 2] = height * tiltSin + z * tiltCos
    }
  }
  return {
    rowCount: RING_ROW_COUNT,
    columnCount: RING_COLUMN_COUNT,
    points,
    streakCount: 26,
    streakDepth: 0.8,
  }
}
