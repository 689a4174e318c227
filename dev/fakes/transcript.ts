import type { SpeakerRange } from '@/domain/time'
import type { TranscriptLine } from '@/domain/transcript'

import { createRandom } from '../support/random'

const EMBEDDING_SIZE = 16

export const FAKE_LINE_TEXTS = [
  'did you hear the rain on the roof last night',
  'only the wind and the old gate by the garden',
  'then listen again when the tide comes in',
  'the boats were out before the sun was up',
  'we could take the early train to the coast',
  'bring the map and a warm coat',
  'there is bread and coffee in the kitchen',
  'the market opens at seven on saturday',
  'someone was playing a piano across the street',
  'that song always sounds like summer to me',
  'the river is higher than it was in spring',
  'let us walk up the hill and watch the lights',
]

/** The sum of one pseudo-random vector per word, so shared words correlate. */
export function embedText(text: string): number[] {
  const embedding = new Array<number>(EMBEDDING_SIZE).fill(0)
  for (const word of text.split(' ').filter(Boolean)) {
    const hash = word
      .split('')
      .reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) | 0, 0)
    const random = createRandom(hash)
    embedding.forEach((_, index) => (embedding[index] += random(-0.1, 0.1)))
  }
  return embedding
}

/** One fixed text per range, with evenly spaced words. */
export function createTranscriptLines(
  ranges: SpeakerRange[],
  idPrefix: string
): TranscriptLine[] {
  return ranges.map(({ speakerIndex, startMs, endMs }, lineIndex) => {
    const text = FAKE_LINE_TEXTS[lineIndex % FAKE_LINE_TEXTS.length]
    const wordTexts = text.split(' ')
    const wordDurationMs = (endMs - startMs) / wordTexts.length
    return {
      id: `${idPrefix}-${lineIndex}`,
      speakerIndex,
      startMs,
      endMs,
      text,
      words: wordTexts.map((wordText, wordIndex) => ({
        text: wordText,
        startMs: Math.round(startMs + wordIndex * wordDurationMs),
        endMs: Math.round(startMs + (wordIndex + 1) * wordDurationMs),
      })),
      embedding: embedText(text),
      isTextEdited: false,
      isSpeakerEdited: false,
    }
  })
}
