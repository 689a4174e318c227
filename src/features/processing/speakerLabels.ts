import type { LabeledVoice } from '@/database/domainSchemas'
import type { Speaker } from '@/domain/speaker'
import {
  type SpeakerRange,
  sumDurationsMs,
  type TimeRange,
} from '@/domain/time'

function getSpeakerRanges(
  segments: SpeakerRange[],
  speakerIndex: number
): TimeRange[] {
  return segments.filter((segment) => segment.speakerIndex === speakerIndex)
}

/** Intersection over union of two sorted lists of disjoint ranges. */
function measureSimilarity(left: TimeRange[], right: TimeRange[]): number {
  let overlapMs = 0
  let leftIndex = 0
  let rightIndex = 0
  while (leftIndex < left.length && rightIndex < right.length) {
    const startMs = Math.max(left[leftIndex].startMs, right[rightIndex].startMs)
    const endMs = Math.min(left[leftIndex].endMs, right[rightIndex].endMs)
    overlapMs += Math.max(0, endMs - startMs)
    if (endMs === left[leftIndex].endMs) leftIndex++
    else rightIndex++
  }
  return (
    overlapMs &&
    overlapMs / (sumDurationsMs(left) + sumDurationsMs(right) - overlapMs)
  )
}

export function listLabeledVoices(
  speakers: Speaker[],
  segments: SpeakerRange[]
): LabeledVoice[] {
  return speakers.flatMap(({ label, index }) =>
    label === null ? [] : [{ label, ranges: getSpeakerRanges(segments, index) }]
  )
}

/**
 * Gives each label to the speaker who talks at the most similar times, best
 * match first, because a new diarization renumbers the speakers.
 */
export function assignLabels(
  voices: LabeledVoice[],
  speakers: Speaker[],
  segments: SpeakerRange[]
): { speakers: Speaker[]; unassignedVoices: LabeledVoice[] } {
  const candidates = speakers
    .flatMap(({ index }) =>
      voices.map((voice) => ({
        index,
        voice,
        similarity: measureSimilarity(
          voice.ranges,
          getSpeakerRanges(segments, index)
        ),
      }))
    )
    .filter((candidate) => candidate.similarity > 0)
    .sort((left, right) => right.similarity - left.similarity)

  const labels = new Map<number, string>()
  let unassignedVoices = voices
  for (const { index, voice } of candidates) {
    if (labels.has(index) || !unassignedVoices.includes(voice)) continue
    labels.set(index, voice.label)
    unassignedVoices = unassignedVoices.filter(
      (other) => other.label !== voice.label
    )
  }
  return {
    speakers: speakers.map((speaker) => ({
      ...speaker,
      label: labels.get(speaker.index) ?? null,
    })),
    unassignedVoices,
  }
}
