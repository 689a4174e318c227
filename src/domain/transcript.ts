import type { SpeakerRange, TimeRange } from './time'

export const TRANSCRIPT_STATUSES = [
  'ready',
  /** Transcription was off, or the user continued without it. */
  'skipped',
  'no_speech',
  'no_words',
  'not_english',
] as const
export type TranscriptStatus = (typeof TRANSCRIPT_STATUSES)[number]

export interface TranscriptWord extends TimeRange {
  text: string
}

export interface TranscriptLine extends SpeakerRange {
  id: string
  /** Equal to the texts of `words` joined by single spaces. */
  text: string
  words: TranscriptWord[]
  /** Centered over the sound's lines; all zeros if no word has a vector. */
  embedding: number[]
  isTextEdited: boolean
  isSpeakerEdited: boolean
  /**
   * A time at which the speaker chosen by the user talks. It identifies that
   * speaker after a change of speaker count has renumbered the speakers.
   */
  speakerAnchorMs?: number
}

/** `lines` is sorted by `startMs`, and is empty unless `status` is `ready`. */
export interface Transcript {
  status: TranscriptStatus
  lines: TranscriptLine[]
}
