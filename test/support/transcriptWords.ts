import fc from 'fast-check'

import type { SpeakerRange } from '@/domain/time'
import type { TranscriptWord } from '@/domain/transcript'

const WORD_DURATION_MS = 300

/** Consecutive words of `WORD_DURATION_MS`; a number in `text` is a pause in ms. */
export function createWords(text: string): TranscriptWord[] {
  const words: TranscriptWord[] = []
  let startMs = 0
  for (const token of text.split(' ')) {
    if (/^\d+$/.test(token)) {
      startMs += Number(token)
    } else {
      words.push({ text: token, startMs, endMs: startMs + WORD_DURATION_MS })
      startMs += WORD_DURATION_MS
    }
  }
  return words
}

/** Takes `[speakerIndex, endMs]` pairs; each segment starts where the last ended. */
export function createSegments(...turns: [number, number][]): SpeakerRange[] {
  return turns.map(([speakerIndex, endMs], index) => ({
    speakerIndex,
    startMs: turns[index - 1]?.[1] ?? 0,
    endMs,
  }))
}

export const ONE_SPEAKER_SEGMENTS = createSegments([0, 600_000])

const tokenArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.stringMatching(/^[a-z]{1,14}$/) },
  { weight: 3, arbitrary: fc.constantFrom('the', 'and', 'of', 'i', "i'm") },
  { weight: 1, arbitrary: fc.nat(900).map(String) }
)

export const wordsArbitrary = fc
  .array(tokenArbitrary, { minLength: 1, maxLength: 80, size: 'max' })
  .map((tokens) => createWords(tokens.join(' ')))

export const segmentsArbitrary = fc
  .array(fc.tuple(fc.nat(3), fc.integer({ min: 250, max: 6_000 })), {
    minLength: 1,
  })
  .map((turns) => {
    let endMs = 0
    return createSegments(
      ...turns.map(([speakerIndex, durationMs]): [number, number] => [
        speakerIndex,
        (endMs += durationMs),
      ])
    )
  })
