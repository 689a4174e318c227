import type { TimeRange } from '@/domain/time'
import type { TranscriptLine, TranscriptWord } from '@/domain/transcript'

/**
 * Gives times to the corrected words `texts` of `line`. Unchanged words at both
 * ends keep their times; the others share the rest in proportion to length.
 */
export function alignWords(
  texts: string[],
  line: TranscriptLine
): TranscriptWord[] {
  const { words } = line
  if (texts.length === words.length) {
    return words.map((word, index) => ({ ...word, text: texts[index] }))
  }
  // One word is always retimed, so that an inserted word has time to share.
  const maxUnchangedCount = Math.max(
    0,
    Math.min(texts.length, words.length) - 1
  )
  const prefixCount = Math.min(maxUnchangedCount, countEqualWords(texts, words))
  const suffixCount = Math.min(
    maxUnchangedCount - prefixCount,
    countEqualWords([...texts].reverse(), [...words].reverse())
  )
  const ranges = [
    ...words.slice(0, prefixCount),
    ...divideRange(texts.slice(prefixCount, texts.length - suffixCount), {
      startMs: words[prefixCount].startMs,
      endMs: words[words.length - suffixCount - 1].endMs,
    }),
    ...words.slice(words.length - suffixCount),
  ]
  return ranges.map((range, index) => ({ ...range, text: texts[index] }))
}

/** Returns the length of the common prefix, ignoring case. */
function countEqualWords(texts: string[], words: TranscriptWord[]): number {
  const index = texts.findIndex(
    (text, index) => text.toLowerCase() !== words[index]?.text.toLowerCase()
  )
  return index === -1 ? texts.length : index
}

function divideRange(texts: string[], range: TimeRange): TimeRange[] {
  const msPerCharacter = (range.endMs - range.startMs) / texts.join('').length
  let characterCount = 0
  return texts.map((text) => {
    const startMs = range.startMs + Math.round(characterCount * msPerCharacter)
    characterCount += text.length
    const endMs = range.startMs + Math.round(characterCount * msPerCharacter)
    return { startMs, endMs }
  })
}
