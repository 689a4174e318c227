/** The half-open interval [startMs, endMs) from the start of a sound. */
export interface TimeRange {
  startMs: number
  endMs: number
}

/** A time range attributed to the speaker with the zero-based `speakerIndex`. */
export interface SpeakerRange extends TimeRange {
  speakerIndex: number
}

export function sumDurationsMs(ranges: TimeRange[]): number {
  return ranges.reduce((sum, range) => sum + range.endMs - range.startMs, 0)
}

/** Counts the sorted `items` whose time is at most `timeMs`, by binary search. */
export function countUntil<Item>(
  items: readonly Item[],
  timeMs: number,
  getTimeMs: (item: Item) => number
): number {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (getTimeMs(items[middle]) <= timeMs) low = middle + 1
    else high = middle
  }
  return low
}
