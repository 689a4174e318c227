import { countUntil } from '@/domain/time'
import type { Strike } from '@/rendering'

const MIN_HAPTIC_STRENGTH = 0.85
/** More frequent pulses feel like a continuous buzz. */
const MIN_HAPTIC_INTERVAL_MS = 1_200
/** A pulse later than this no longer seems to belong to its sound. */
const MAX_HAPTIC_DELAY_MS = 80

/**
 * Returns a function to call with the time of each frame during playback. It
 * calls `playPulse` once for each strong strike that has just been heard.
 */
export function createStrikeDetector(
  strikes: Strike[],
  playPulse: () => void
): (timeMs: number) => void {
  let previousPulseMs = -Infinity
  return (timeMs) => {
    const index = countUntil(strikes, timeMs, (strike) => strike.timeMs) - 1
    const strike: Strike | undefined = strikes[index]
    if (
      strike &&
      strike.strength >= MIN_HAPTIC_STRENGTH &&
      timeMs - strike.timeMs <= MAX_HAPTIC_DELAY_MS &&
      Math.abs(strike.timeMs - previousPulseMs) >= MIN_HAPTIC_INTERVAL_MS
    ) {
      previousPulseMs = strike.timeMs
      playPulse()
    }
  }
}
