import type { SpeakerRange, TimeRange } from '@/domain/time'

import { countStartedRanges } from './lookup'

/**
 * Returns the speaker who talks longest within `range`, or the speaker of the
 * nearest segment if none overlaps it, or 0 if `segments` is empty.
 * `segments` is sorted and has no overlap.
 */
export function findSpeakerIndex(
  range: TimeRange,
  segments: SpeakerRange[]
): number {
  const nearbySegments = segments.slice(
    Math.max(0, countStartedRanges(segments, range.startMs) - 1),
    countStartedRanges(segments, range.endMs) + 1
  )
  const overlapsMs: number[] = []
  let nearestSpeakerIndex = 0
  let nearestDistanceMs = Infinity
  for (const { speakerIndex, startMs, endMs } of nearbySegments) {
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
