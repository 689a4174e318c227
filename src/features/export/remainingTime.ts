/** Later frames hold more geometry, so only the recent rate counts. */
const WINDOW_MS = 15_000
const MIN_MEASURED_MS = 1_500
/** A longer gap between reports is a pause, and is excluded from the rate. */
const PAUSE_MS = 5_000

/** Returns the time left in milliseconds, or null while the rate is unknown. */
export type EstimateRemainingMs = (
  fraction: number,
  nowMs: number
) => number | null

export function createRemainingTimeEstimator(): EstimateRemainingMs {
  let samples: { fraction: number; timeMs: number }[] = []
  return (fraction, nowMs) => {
    if (nowMs - (samples.at(-1)?.timeMs ?? nowMs) > PAUSE_MS) samples = []
    samples.push({ fraction, timeMs: nowMs })
    while (nowMs - samples[0].timeMs > WINDOW_MS) samples.shift()

    const measuredMs = nowMs - samples[0].timeMs
    const measuredFraction = fraction - samples[0].fraction
    if (measuredMs < MIN_MEASURED_MS || measuredFraction <= 0) return null
    return ((1 - fraction) * measuredMs) / measuredFraction
  }
}
