import { countUntil, type TimeRange } from '@/domain/time'
import type { TranscriptLine } from '@/domain/transcript'

/**
 * Returns the index of the last line that has started at `timeMs`, so a line
 * stays current through the pause after it; -1 before the first line.
 */
export function findLineIndex(lines: TranscriptLine[], timeMs: number): number {
  return countStartedRanges(lines, timeMs) - 1
}

/** Returns how many words of `line` have started at `timeMs`. */
export function countSpokenWords(line: TranscriptLine, timeMs: number): number {
  return countStartedRanges(line.words, timeMs)
}

/** A binary search; `ranges` is sorted by `startMs`. */
export function countStartedRanges(
  ranges: TimeRange[],
  timeMs: number
): number {
  return countUntil(ranges, timeMs, (range) => range.startMs)
}
