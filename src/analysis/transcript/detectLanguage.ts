import type { RecognizedWord } from '@/services/analysisCore'

const MIN_WORD_COUNT = 12
const MIN_MEAN_CONFIDENCE = 0.7

export function isLikelyEnglish(words: RecognizedWord[]): boolean {
  const sum = words.reduce((total, word) => total + word.confidence, 0)
  return (
    words.length < MIN_WORD_COUNT || sum / words.length >= MIN_MEAN_CONFIDENCE
  )
}
