import type { SpeakerRange, TimeRange } from '@/domain/time'

/**
 * Returns the speaker who talks longest within `range`, or the speaker of the
 * nearest segment if none overlaps it, or 0 if `segments` is empty.
 */
export function findSpeakerIndex(
  range: TimeRange,
  segments: SpeakerRange[]
): number {
  const overlapsMs: number[] = []
  let nearestSpeakerIndex = 0
  let nearestDistanceMs = Infinity
  for (const { speakerIndex, startMs, endMs } of segments) {
    const overlapMs =
      Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs)
    if (overlapMs > 0) {
      overlapsMs[speakerIndex] = (overlapsMs[speakerIndex] ?? 0) + overlapMs
    } else if (-overlapMs < nearestDistanceMs) {
      nearestDistanceMs = -overlapMs
      nearestSpeakerIndex = speakerIndex
    }
  }
  if (overlapsMs.length === 0) {
    return nearestSpeakerIndex
  }
  return overlapsMs.indexOf(Math.max(...Object.values(overlapsMs)))
}
