/** The share of the measured error that each reading corrects. */
const CORRECTION_FRACTION = 0.05
/** A larger error is a pause or a stall, and is corrected at once. */
const MAX_ERROR_SECONDS = 0.06

/**
 * An audio clock advances one hardware buffer at a time, about 20 ms on iOS,
 * which would make motion at 60 fps uneven. The returned clock follows it at
 * the pace of the system clock, and never runs backwards.
 */
export function createSmoothClock(
  getAudioSeconds: () => number,
  getSystemSeconds: () => number
): () => number {
  let offsetSeconds = -Infinity
  let latestSeconds = 0
  return () => {
    const systemSeconds = getSystemSeconds()
    const measuredOffsetSeconds = getAudioSeconds() - systemSeconds
    const errorSeconds = measuredOffsetSeconds - offsetSeconds
    offsetSeconds =
      Math.abs(errorSeconds) > MAX_ERROR_SECONDS
        ? measuredOffsetSeconds
        : offsetSeconds + errorSeconds * CORRECTION_FRACTION
    latestSeconds = Math.max(latestSeconds, systemSeconds + offsetSeconds)
    return latestSeconds
  }
}
