import { countUntil, type SpeakerRange, type TimeRange } from '@/domain/time'
import type { TranscriptLine, TranscriptWord } from '@/domain/transcript'

import { lerp } from '../math'

/** Two rows of average Latin text in a portrait frame. */
export const MAX_CUE_COLUMN_COUNT = 60
/** A cue stays this long after its last word, unless the next cue starts. */
export const HOLD_MS = 900
/** A dash and a no-break space, so that color is not the only sign of a new speaker. */
const SPEAKER_CHANGE_MARK = '\u2013\u00a0'
/** From the CJK blocks on, a character is about twice as wide as a letter. */
const FIRST_WIDE_CODE_POINT = 0x2e80

/** The words that are on screen together, from `startMs` until `endMs`. */
export interface SubtitleCue extends SpeakerRange {
  words: TranscriptWord[]
}

export function countColumns(text: string): number {
  let count = 0
  for (const character of text) {
    count += character.codePointAt(0)! >= FIRST_WIDE_CODE_POINT ? 2 : 1
  }
  return count
}

/** Splits `items` into runs of similar length, none over the limit of a cue. */
function splitEvenly<Item>(
  items: Item[],
  getColumnCount: (item: Item) => number
): Item[][] {
  const totalCount = items.reduce((sum, item) => sum + getColumnCount(item), 0)
  const targetCount = totalCount / Math.ceil(totalCount / MAX_CUE_COLUMN_COUNT)
  const runs: Item[][] = []
  let runCount = Infinity
  for (const item of items) {
    const itemCount = getColumnCount(item)
    if (
      runCount >= targetCount ||
      runCount + itemCount > MAX_CUE_COLUMN_COUNT
    ) {
      runs.push([])
      runCount = 0
    }
    runs[runs.length - 1].push(item)
    runCount += itemCount
  }
  return runs
}

/** A sentence in a script without spaces is one word, and can exceed a cue. */
function splitLongWord(word: TranscriptWord): TranscriptWord[] {
  if (countColumns(word.text) <= MAX_CUE_COLUMN_COUNT) return [word]
  return splitEvenly([...word.text], countColumns).map((run, index, runs) => ({
    text: run.join(''),
    startMs: lerp(word.startMs, word.endMs, index / runs.length),
    endMs: lerp(word.startMs, word.endMs, (index + 1) / runs.length),
  }))
}

function isMostlyInside(word: TranscriptWord, range: TimeRange): boolean {
  const middleMs = (word.startMs + word.endMs) / 2
  return middleMs >= range.startMs && middleMs < range.endMs
}

function markSpeakerChanges(lines: TranscriptLine[]): TranscriptLine[] {
  return lines.map((line, index) => {
    if (index === 0 || lines[index - 1].speakerIndex === line.speakerIndex)
      return line
    const [firstWord, ...otherWords] = line.words
    const text = SPEAKER_CHANGE_MARK + firstWord.text
    return { ...line, words: [{ ...firstWord, text }, ...otherWords] }
  })
}

/**
 * Returns sorted cues without overlap, which hold only the words heard within
 * `trim`. A long line becomes several cues.
 */
export function createSubtitleCues(
  lines: TranscriptLine[],
  trim: TimeRange
): SubtitleCue[] {
  const heardLines = lines
    .map((line) => ({
      ...line,
      words: line.words
        .flatMap(splitLongWord)
        .filter((word) => isMostlyInside(word, trim)),
    }))
    .filter((line) => line.words.length > 0)
  const cues = markSpeakerChanges(heardLines).flatMap(
    ({ words, speakerIndex }) =>
      splitEvenly(words, (word) => countColumns(word.text) + 1).map((run) => ({
        speakerIndex,
        words: run,
        startMs: Math.max(run[0].startMs, trim.startMs),
        endMs: Math.min(run[run.length - 1].endMs + HOLD_MS, trim.endMs),
      }))
  )
  return cues.map((cue, index) => ({
    ...cue,
    endMs: Math.min(cue.endMs, cues[index + 1]?.startMs ?? Infinity),
  }))
}

/** Returns the cue that is closest to `timeMs`; its distance is 0 if shown. */
export function findNearestCue(
  cues: SubtitleCue[],
  timeMs: number
): { cue: SubtitleCue | undefined; distanceMs: number } {
  const nextIndex = countUntil(cues, timeMs, (cue) => cue.startMs)
  const sinceMs = timeMs - (cues[nextIndex - 1]?.endMs ?? -Infinity)
  const untilMs = (cues[nextIndex]?.startMs ?? Infinity) - timeMs
  return sinceMs < untilMs
    ? { cue: cues[nextIndex - 1], distanceMs: Math.max(sinceMs, 0) }
    : { cue: cues[nextIndex], distanceMs: untilMs }
}
