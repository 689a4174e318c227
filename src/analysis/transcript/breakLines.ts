import type { SpeakerRange } from '@/domain/time'
import type { TranscriptLine, TranscriptWord } from '@/domain/transcript'

import { findSpeakerIndex } from './findSpeaker'
import {
  AUXILIARY_VERBS,
  CONJUNCTIONS,
  DETERMINERS,
  GIVEN_NAMES,
  HONORIFICS,
  isStopWord,
  PREPOSITIONS,
  PROPER_WORDS,
  SUBJECT_PRONOUNS,
} from './vocabulary'

/** The usual limit of one subtitle row. */
export const MAX_LINE_LENGTH = 42
/** A pause of this length always ends a line. */
export const LINE_PAUSE_MS = 500

/** A pause of this length offsets the cost of one more line. */
const BREAK_PAUSE_MS = 150
const LINE_COST = 1
/** Multiplies the squared unused fraction of a line, which evens out lines. */
const SHORT_LINE_COST = 1.5
const DANGLING_WORD_COST = 1.5
const CLAUSE_START_BONUS = 0.7
const PHRASE_START_BONUS = 0.35

/** Consecutive words of one speaker without a pause of `LINE_PAUSE_MS`. */
interface Utterance {
  speakerIndex: number
  words: TranscriptWord[]
}

/**
 * Groups sorted, non-overlapping `words` into lines in sentence case. The
 * lines have empty embeddings; `embedLines` fills them.
 */
export function breakLines(
  words: TranscriptWord[],
  segments: SpeakerRange[]
): TranscriptLine[] {
  const lowerCaseWords = words.map(({ text, startMs, endMs }) => ({
    text: text.toLowerCase(),
    startMs,
    endMs,
  }))
  return groupUtterances(lowerCaseWords, segments).flatMap((utterance) => {
    const properWords = new Set(utterance.words.filter(isProperWord))
    return wrapWords(utterance.words).map((lineWords) =>
      createLine(
        applySentenceCase(lineWords, properWords),
        utterance.speakerIndex
      )
    )
  })
}

function groupUtterances(
  words: TranscriptWord[],
  segments: SpeakerRange[]
): Utterance[] {
  const utterances: Utterance[] = []
  words.forEach((word, index) => {
    const speakerIndex = findSpeakerIndex(word, segments)
    const utterance = utterances.at(-1)
    if (
      utterance?.speakerIndex === speakerIndex &&
      word.startMs - words[index - 1].endMs < LINE_PAUSE_MS
    ) {
      utterance.words.push(word)
    } else {
      utterances.push({ speakerIndex, words: [word] })
    }
  })
  return utterances
}

/** Finds the line breaks with the lowest total cost by dynamic programming. */
function wrapWords(words: TranscriptWord[]): TranscriptWord[][] {
  // Entry n describes the best wrapping of the first n words.
  const totalCosts = [0]
  const lastLineStarts = [0]
  for (let end = 1; end <= words.length; end++) {
    const breakCost =
      end < words.length ? getBreakCost(words[end - 1], words[end]) : 0
    totalCosts[end] = Infinity
    let lineLength = -1
    for (let start = end - 1; start >= 0; start--) {
      lineLength += words[start].text.length + 1
      if (lineLength > MAX_LINE_LENGTH && start < end - 1) {
        break
      }
      const cost = totalCosts[start] + getLineCost(lineLength) + breakCost
      if (cost < totalCosts[end]) {
        totalCosts[end] = cost
        lastLineStarts[end] = start
      }
    }
  }
  const lines: TranscriptWord[][] = []
  for (let end = words.length; end > 0; end = lastLineStarts[end]) {
    lines.push(words.slice(lastLineStarts[end], end))
  }
  return lines.reverse()
}

function getLineCost(lineLength: number): number {
  const unusedFraction = 1 - lineLength / MAX_LINE_LENGTH
  return LINE_COST + SHORT_LINE_COST * unusedFraction ** 2
}

/** Negative where a break is natural: at a pause or before a clause. */
function getBreakCost(previous: TranscriptWord, next: TranscriptWord): number {
  let cost = -(next.startMs - previous.endMs) / BREAK_PAUSE_MS
  if (isDanglingWord(previous.text)) {
    cost += DANGLING_WORD_COST
  }
  if (CONJUNCTIONS.has(next.text) || SUBJECT_PRONOUNS.has(next.text)) {
    cost -= CLAUSE_START_BONUS
  } else if (PREPOSITIONS.has(next.text) || DETERMINERS.has(next.text)) {
    cost -= PHRASE_START_BONUS
  }
  return cost
}

/** True for a word that belongs with the word after it. */
function isDanglingWord(text: string): boolean {
  return [
    DETERMINERS,
    PREPOSITIONS,
    CONJUNCTIONS,
    SUBJECT_PRONOUNS,
    AUXILIARY_VERBS,
  ].some((wordSet) => wordSet.has(text))
}

/** True for a listed word, and for the surname in "mister (john) dashwood". */
function isProperWord(
  { text }: TranscriptWord,
  index: number,
  words: TranscriptWord[]
): boolean {
  const [stem] = text.split("'")
  if ([PROPER_WORDS, GIVEN_NAMES, HONORIFICS].some((set) => set.has(stem)))
    return true
  const honorificIndex =
    index - (GIVEN_NAMES.has(words[index - 1]?.text) ? 2 : 1)
  return HONORIFICS.has(words[honorificIndex]?.text) && !isStopWord(text)
}

function applySentenceCase(
  words: TranscriptWord[],
  properWords: Set<TranscriptWord>
): TranscriptWord[] {
  return words.map((word, index) =>
    index === 0 || properWords.has(word)
      ? {
          ...word,
          text: word.text.charAt(0).toUpperCase() + word.text.slice(1),
        }
      : word
  )
}

function createLine(
  words: TranscriptWord[],
  speakerIndex: number
): TranscriptLine {
  const { startMs } = words[0]
  return {
    // Lines do not overlap, so the start time is unique within a sound.
    id: `line-${startMs}`,
    speakerIndex,
    startMs,
    endMs: words[words.length - 1].endMs,
    text: words.map((word) => word.text).join(' '),
    words,
    embedding: [],
    isTextEdited: false,
    isSpeakerEdited: false,
  }
}
