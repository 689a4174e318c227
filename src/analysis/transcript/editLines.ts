import type { SpeakerRange } from '@/domain/time'
import type { TranscriptLine, TranscriptWord } from '@/domain/transcript'

import { breakLines } from './breakLines'
import { embedLines, type TextEmbedder } from './embeddings'
import { findSpeakerIndex } from './findSpeaker'
import { alignWords } from './alignWords'

/**
 * Adapts `lines` to the `segments` of a new diarization. Uncorrected lines are
 * broken again at the new speaker changes; a corrected line stays whole.
 */
export function reassignLines(
  lines: TranscriptLine[],
  segments: SpeakerRange[],
  embedder: TextEmbedder
): Promise<TranscriptLine[]> {
  const reassignedLines: TranscriptLine[] = []
  let pendingWords: TranscriptWord[] = []
  for (const line of lines) {
    if (line.isTextEdited || line.isSpeakerEdited) {
      reassignedLines.push(...breakLines(pendingWords, segments), {
        ...line,
        speakerIndex: findCorrectedLineSpeaker(line, segments),
      })
      pendingWords = []
    } else {
      pendingWords.push(...line.words)
    }
  }
  reassignedLines.push(...breakLines(pendingWords, segments))
  return embedLines(reassignedLines, embedder)
}

/**
 * Replaces the text of the line `lineId`, with whitespace collapsed. Blank
 * `text` removes the line.
 */
export function correctLineText(
  lines: TranscriptLine[],
  lineId: string,
  text: string,
  embedder: TextEmbedder
): Promise<TranscriptLine[]> {
  const wordTexts = text.match(/\S+/g) ?? []
  const correctedText = wordTexts.join(' ')
  const correctedLines = lines
    .map((line) =>
      line.id === lineId && line.text !== correctedText
        ? {
            ...line,
            text: correctedText,
            words: alignWords(wordTexts, line),
            isTextEdited: true,
          }
        : line
    )
    .filter((line) => line.text !== '')
  return embedLines(correctedLines, embedder)
}

export function correctLineSpeaker(
  lines: TranscriptLine[],
  lineId: string,
  speakerIndex: number
): TranscriptLine[] {
  const speakerAnchorMs = findSpeakerAnchorMs(lines, speakerIndex)
  return lines.map((line) =>
    line.id === lineId && line.speakerIndex !== speakerIndex
      ? { ...line, speakerIndex, speakerAnchorMs, isSpeakerEdited: true }
      : line
  )
}

/** Returns the middle of the speaker's longest diarized line, if any. */
function findSpeakerAnchorMs(
  lines: TranscriptLine[],
  speakerIndex: number
): number | undefined {
  const longestLine = lines
    .filter(
      (line) => line.speakerIndex === speakerIndex && !line.isSpeakerEdited
    )
    .sort((left, right) => right.text.length - left.text.length)
    .at(0)
  return (
    longestLine && Math.round((longestLine.startMs + longestLine.endMs) / 2)
  )
}

function findCorrectedLineSpeaker(
  line: TranscriptLine,
  segments: SpeakerRange[]
): number {
  const { speakerAnchorMs, speakerIndex } = line
  if (speakerAnchorMs !== undefined) {
    const anchor = { startMs: speakerAnchorMs, endMs: speakerAnchorMs + 1 }
    return findSpeakerIndex(anchor, segments)
  }
  const hasSpeaker = segments.some(
    (segment) => segment.speakerIndex === speakerIndex
  )
  return line.isSpeakerEdited && hasSpeaker
    ? speakerIndex
    : findSpeakerIndex(line, segments)
}
