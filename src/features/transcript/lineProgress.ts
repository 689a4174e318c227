import { findLineIndex } from '@/analysis/transcript/lookup'
import type { TranscriptLine } from '@/domain/transcript'

/** How long a caption stays after its last word. */
const CAPTION_HOLD_MS = 1_500

/** Returns the line to show as a caption at `timeMs`, or null in a pause. */
export function findCaptionLine(
  lines: TranscriptLine[],
  timeMs: number
): TranscriptLine | null {
  const line: TranscriptLine | undefined = lines[findLineIndex(lines, timeMs)]
  return line && timeMs < line.endMs + CAPTION_HOLD_MS ? line : null
}

/** Splits `line.text` after `wordCount` words; the parts join to the text. */
export function splitLineText(
  line: TranscriptLine,
  wordCount: number
): [spoken: string, remaining: string] {
  const spoken = line.words
    .slice(0, wordCount)
    .map(({ text }) => text)
    .join(' ')
  return [spoken, line.text.slice(spoken.length)]
}
