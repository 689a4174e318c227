import { sumDurationsMs, type TimeRange } from '@/domain/time'
import type { RecognizedWord } from '@/services/analysisCore'

/** Fewer words are no evidence either way. */
const MIN_WORD_COUNT = 12
/** Between other languages (up to 0.81) and English meetings (from 0.84). */
const MIN_ENGLISH_CONFIDENCE = 0.83
/** The standard deviation of one word's confidence in difficult speech. */
const CONFIDENCE_DEVIATION = 0.2
/** In heavy noise, words cover less than this fraction of the speech. */
const MIN_WORD_COVERAGE = 0.5

/**
 * The English model fills clear speech in another language with words of low
 * confidence. Heavy noise also lowers confidence, but leaves gaps between the
 * words. Any doubt counts as English.
 */
export function isLikelyEnglish(
  words: RecognizedWord[],
  speechRanges: TimeRange[]
): boolean {
  const coverage = sumDurationsMs(words) / sumDurationsMs(speechRanges)
  if (words.length < MIN_WORD_COUNT || coverage < MIN_WORD_COVERAGE) {
    return true
  }
  const meanConfidence =
    words.reduce((sum, word) => sum + word.confidence, 0) / words.length
  const standardError = CONFIDENCE_DEVIATION / Math.sqrt(words.length)
  return meanConfidence + standardError >= MIN_ENGLISH_CONFIDENCE
}
