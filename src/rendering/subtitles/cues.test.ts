import fc from 'fast-check'
import { expect, test } from 'vitest'

import type { TimeRange } from '@/domain/time'
import type { TranscriptLine, TranscriptWord } from '@/domain/transcript'

import {
  createWords,
  wordsArbitrary,
} from '../../../test/support/transcriptWords'
import {
  countColumns,
  createSubtitleCues,
  findNearestCue,
  HOLD_MS,
  MAX_CUE_COLUMN_COUNT,
  type SubtitleCue,
} from './cues'

const WHOLE_SOUND = { startMs: 0, endMs: 600_000 }

function createCues(
  lineWords: TranscriptWord[][],
  trim: TimeRange = WHOLE_SOUND
) {
  return createSubtitleCues(
    lineWords.map((words) => ({ words, speakerIndex: 0 }) as TranscriptLine),
    trim
  )
}

function getText({ words }: Pick<SubtitleCue, 'words'>) {
  return words.map((word) => word.text).join(' ')
}

/** Checks the cues of any words, broken into two lines, under any trim. */
function checkEveryTranscript(
  check: (cues: SubtitleCue[], words: TranscriptWord[], trim: TimeRange) => void
) {
  fc.assert(
    fc.property(
      wordsArbitrary,
      fc.nat(80),
      fc.nat(15_000),
      fc.nat(15_000),
      (words, breakIndex, startMs, extraMs) => {
        const trim = { startMs, endMs: startMs + 1_000 + extraMs }
        check(
          createCues(
            [words.slice(0, breakIndex), words.slice(breakIndex)],
            trim
          ),
          words,
          trim
        )
      }
    ),
    { seed: 15, numRuns: 300 }
  )
}

test('cues are in order, without overlap, and within the trim', () => {
  checkEveryTranscript((cues, _, trim) => {
    const timesMs = [
      trim.startMs,
      ...cues.flatMap((cue) => [cue.startMs, cue.endMs]),
      trim.endMs,
    ]
    expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b))
  })
})

test('every word within the trim is on screen when it starts', () => {
  checkEveryTranscript((cues, words, trim) => {
    for (const word of words) {
      if (word.startMs < trim.startMs || word.endMs > trim.endMs) continue
      expect(findNearestCue(cues, word.startMs).cue?.words).toContain(word)
    }
  })
})

test('no cue exceeds the column limit', () => {
  checkEveryTranscript((cues) => {
    for (const cue of cues)
      expect(countColumns(getText(cue))).toBeLessThanOrEqual(
        MAX_CUE_COLUMN_COUNT
      )
  })
})

test('a line that straddles the trim keeps only the words that are heard', () => {
  const words = createWords('one two three four five')
  const trim = { startMs: words[1].startMs, endMs: words[3].endMs }
  expect(createCues([words], trim).map(getText)).toEqual(['two three four'])
})

test('thirty words become cues of similar length', () => {
  const cues = createCues([createWords('word '.repeat(30).trim())])
  expect(cues.map((cue) => cue.words.length)).toEqual([10, 10, 10])
})

test('Japanese text without spaces is divided over its time', () => {
  const cues = createCues([
    [{ text: '雨の日の台所での会話'.repeat(6), startMs: 0, endMs: 8_000 }],
  ])
  expect(cues.map((cue) => [getText(cue).length, cue.startMs])).toEqual([
    [30, 0],
    [30, 4_000],
  ])
})

test('a cue stays after its last word', () => {
  const words = createWords('hello')
  expect(createCues([words])[0].endMs).toBe(words[0].endMs + HOLD_MS)
})

test('a dash marks a change of speaker', () => {
  const words = createWords('hello hi there')
  const lines = [0, 1, 1].map(
    (speakerIndex, index) =>
      ({ speakerIndex, words: [words[index]] }) as TranscriptLine
  )
  expect(createSubtitleCues(lines, WHOLE_SOUND).map(getText)).toEqual([
    'hello',
    '\u2013\u00a0hi',
    'there',
  ])
})
