import { isStopWord } from '@/analysis/transcript/vocabulary'

const KEYWORD_COUNT = 3
const MAX_SCORED_LENGTH = 9
/** Adverbs and participles are long without being rare. */
const WEAK_SUFFIX = /...(ly|ing)$/
const WEAK_SUFFIX_WEIGHT = 0.65
const SURROUNDING_PUNCTUATION = /^[\s"'“‘([¿¡…—-]+|[\s"'”’)\].,;:!?…—-]+$/g

/** Fillers and vague words that are not function words. */
const FILLER_WORDS = new Set(
  `actually basically literally really totally probably maybe perhaps anyway
  kind sort mean know guess right gonna wanna going thing things stuff something
  anything everything somebody someone sometimes always quite pretty much even
  only again across another other partly hmm mm mhm huh ah er erm yep let thou thee thy thine`.split(
    /\s+/
  )
)

/** Counts the content words, in lower case and without punctuation. */
function countContentWords(words: string[]): Map<string, number> {
  const rawCounts = new Map<string, number>()
  for (const word of words) rawCounts.set(word, (rawCounts.get(word) ?? 0) + 1)
  const counts = new Map<string, number>()
  rawCounts.forEach((count, rawWord) => {
    const word = rawWord.replace(SURROUNDING_PUNCTUATION, '').toLowerCase()
    if (word === '' || FILLER_WORDS.has(word) || isStopWord(word)) return
    counts.set(word, (counts.get(word) ?? 0) + count)
  })
  return counts
}

/**
 * The most distinctive words of each passage, best first, by TF-IDF. Length
 * stands in for rarity in the language. No word is returned twice.
 */
export function findKeywords(passages: string[][]): string[][] {
  const countsByPassage = passages.map(countContentWords)
  const candidates = countsByPassage.map((counts) =>
    Array.from(counts, ([word, count]) => {
      const passageCount = countsByPassage.filter((other) =>
        other.has(word)
      ).length
      const wordWeight =
        Math.min(word.length, MAX_SCORED_LENGTH) *
        (WEAK_SUFFIX.test(word) ? WEAK_SUFFIX_WEIGHT : 1)
      return {
        word,
        score: wordWeight * Math.sqrt(count / passageCount),
      }
    }).sort((a, b) => b.score - a.score)
  )

  const usedWords = new Set<string>()
  const keywords = passages.map((): string[] => [])
  // Every passage takes its title before any takes a second word.
  for (let round = 0; round < KEYWORD_COUNT; round++) {
    candidates.forEach((list, i) => {
      const best = list.find(({ word }) => !usedWords.has(word))
      if (!best) return
      usedWords.add(best.word)
      keywords[i].push(best.word)
    })
  }
  return keywords
}
