/** Divides a sound into the passages that the map shows. */
import { FRAME_HOP_MS } from '@/domain/frames'
import type { SoundAnalysis } from '@/domain/sound'
import type { SpeakerRange, TimeRange } from '@/domain/time'

import { getMean, TRACK_LENGTH, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

/** Merging across speakers counts as this many times longer. */
const SPEAKER_CHANGE_COST = 2.5
const MIN_SPLIT_MS = 2_000
const MFCC_INDEXES = [1, 2, 3, 4, 5, 6]

export interface Passage extends SpeakerRange {
  /** Empty without a transcript. */
  words: string[]
  /** The text embedding, or the mean MFCCs without a transcript. */
  vector: number[]
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs
}

export function getRangeMean(
  track: Track,
  { startMs, endMs }: TimeRange,
  durationMs: number
): number {
  const scale = TRACK_LENGTH / durationMs
  return getMean(
    track.subarray(Math.floor(startMs * scale), Math.ceil(endMs * scale))
  )
}

function mergePair(first: Passage, second: Passage): Passage {
  const longer = getDurationMs(first) >= getDurationMs(second) ? first : second
  return {
    speakerIndex: longer.speakerIndex,
    startMs: first.startMs,
    endMs: second.endMs,
    words: first.words.concat(second.words),
    vector: first.vector.map((value, i) => value + (second.vector[i] ?? 0)),
  }
}

/** Merges the shortest pair of neighbors until `maxCount` passages remain. */
function mergePassages(passages: Passage[], maxCount: number): Passage[] {
  const merged = passages.slice()
  while (merged.length > maxCount) {
    let bestIndex = 0
    let bestCost = Infinity
    for (let i = 0; i + 1 < merged.length; i++) {
      const first = merged[i]
      const second = merged[i + 1]
      const cost =
        (second.endMs - first.startMs) *
        (first.speakerIndex === second.speakerIndex ? 1 : SPEAKER_CHANGE_COST)
      if (cost < bestCost) {
        bestIndex = i
        bestCost = cost
      }
    }
    merged.splice(
      bestIndex,
      2,
      mergePair(merged[bestIndex], merged[bestIndex + 1])
    )
  }
  return merged
}

/** The quietest moment in the middle third of `range`. */
function findSplitMs({ frames }: SoundAnalysis, range: TimeRange): number {
  const thirdMs = getDurationMs(range) / 3
  const endFrame = (range.endMs - thirdMs) / FRAME_HOP_MS
  let quietestFrame = Math.round((range.startMs + thirdMs) / FRAME_HOP_MS)
  for (let frame = quietestFrame; frame < endFrame; frame++) {
    if (frames.rmsDb[frame] < frames.rmsDb[quietestFrame]) quietestFrame = frame
  }
  return quietestFrame * FRAME_HOP_MS
}

/** Music may have no pause, so long phrases split until there are `count`. */
function splitPhrases(sound: SoundAnalysis, count: number): SpeakerRange[] {
  if (sound.phrases.length === 0) {
    return [{ speakerIndex: 0, startMs: 0, endMs: sound.durationMs }]
  }
  const ranges = sound.phrases.slice()
  const maxMs = Math.max(MIN_SPLIT_MS, sound.durationMs / count)
  for (let i = 0; i < ranges.length; i++) {
    while (getDurationMs(ranges[i]) > maxMs) {
      const range = ranges[i]
      const splitMs = findSplitMs(sound, range)
      ranges.splice(
        i,
        1,
        { ...range, endMs: splitMs },
        { ...range, startMs: splitMs }
      )
    }
  }
  return ranges
}

/** At least one passage and at most `maxCount`, in order of time. */
export function findPassages(
  { sound, features }: BuildContext,
  maxCount: number
): Passage[] {
  const { lines } = sound.transcript
  if (lines.length > 0) {
    return mergePassages(
      lines.map(({ speakerIndex, startMs, endMs, text, embedding }) => ({
        speakerIndex,
        startMs,
        endMs,
        words: text.split(' '),
        vector: embedding,
      })),
      maxCount
    )
  }
  const phrases = splitPhrases(sound, maxCount).map((range) => ({
    ...range,
    words: [],
    vector: [],
  }))
  return mergePassages(phrases, maxCount).map((passage) => ({
    ...passage,
    vector: MFCC_INDEXES.map((index) =>
      getRangeMean(features.getMfccTrack(index), passage, sound.durationMs)
    ),
  }))
}
