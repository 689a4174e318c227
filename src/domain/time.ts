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
