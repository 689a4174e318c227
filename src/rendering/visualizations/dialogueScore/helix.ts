import { clamp, TAU, type Vector3 } from '../../math'
import { integrateTrack, sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

/** The time axis of the score, as functions of a progress in [0, 1]. */
export interface Helix {
  /** Radians around the y axis; 0 faces the home camera. */
  getAngle(progress: number): number
  getPosition(progress: number): Vector3
}

export const PLATE_HELIX_HEIGHT = 3.1
/** Starts at the left edge and ends at the front right, where the scales are. */
const PLATE_TURN_COUNT = 2.43
const PLATE_START_ANGLE = -TAU / 4
/** Starts at the back and ends at the front right, so neither end is edge-on. */
const STAFF_TURN_COUNTS = { short: 1.6, long: 2.58 }
const STAFF_START_ANGLE = -2.9
const SHORT_SOUND_MS = 6_000
const RIPPLE_COUNT = 17

function createHelix(
  getAngle: (progress: number) => number,
  getRadius: (progress: number) => number,
  getY: (progress: number) => number
): Helix {
  return {
    getAngle,
    getPosition(progress) {
      const angle = getAngle(progress)
      const radius = getRadius(progress)
      return [
        radius * Math.sin(angle),
        getY(progress),
        radius * Math.cos(angle),
      ]
    },
  }
}

/** The widest turn is near the climax. */
export function createStaffHelix({ sound }: BuildContext): Helix {
  const turnCount =
    sound.durationMs < SHORT_SOUND_MS
      ? STAFF_TURN_COUNTS.short
      : STAFF_TURN_COUNTS.long
  const height = 1.3 + 0.88 * turnCount
  const widestProgress = clamp(sound.climaxMs / sound.durationMs, 0.4, 0.62)
  const skew = Math.log(0.5) / Math.log(widestProgress)
  return createHelix(
    (progress) => STAFF_START_ANGLE + TAU * turnCount * progress,
    (progress) => 0.42 + 0.6 * Math.sin(Math.PI * progress ** skew),
    (progress) => height * (0.5 - progress)
  )
}

/** Rises from 0 to 1, faster where `rates` is higher. */
function createWarp(rates: Float32Array): (progress: number) => number {
  const sums = integrateTrack(rates.map((value) => 1.2 + value))
  const total = sampleTrack(sums, 1)
  return (progress) => sampleTrack(sums, progress) / total
}

/** The plates show measurements, so mappings shape the helix instead. */
export function createPlateHelix({ getPropertyTrack }: BuildContext): Helix {
  const getTurn = createWarp(getPropertyTrack('twist', 1 / 8))
  const getDescent = createWarp(getPropertyTrack('height', 1 / 8))
  const turbulence = getPropertyTrack('turbulence', 1 / 30)
  return createHelix(
    (progress) =>
      PLATE_START_ANGLE + TAU * PLATE_TURN_COUNT * getTurn(progress),
    (progress) =>
      0.9 +
      0.3 * Math.sin(Math.PI * progress) +
      0.07 *
        sampleTrack(turbulence, progress) *
        Math.sin(TAU * RIPPLE_COUNT * progress),
    (progress) => PLATE_HELIX_HEIGHT * (0.5 - getDescent(progress))
  )
}
