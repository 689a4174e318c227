import type { ErrorCode } from './result'
import type { FrameFeatures } from './frames'
import type { Speaker } from './speaker'
import type { SpeakerRange } from './time'
import type { Transcript } from './transcript'

export const MIN_DURATION_MS = 1_000
export const MAX_DURATION_MS = 600_000

export const SOUND_SOURCES = ['recording', 'import', 'example'] as const
export type SoundSource = (typeof SOUND_SOURCES)[number]

export const SOUND_STATUSES = [
  'draft',
  'processing',
  'ready',
  'failed',
] as const
export type SoundStatus = (typeof SOUND_STATUSES)[number]

/** Paths are relative, because iOS moves the app's container on update. */
export interface Sound {
  id: string
  title: string
  source: SoundSource
  durationMs: number
  sampleRate: number
  audioPath: string
  thumbnailPath: string | null
  status: SoundStatus
  errorCode: ErrorCode | null
  createdAt: Date
  updatedAt: Date
}

/** Everything that processing derives from a sound. Ranges are sorted. */
export interface SoundAnalysis {
  durationMs: number
  frames: FrameFeatures
  onsetsMs: number[]
  climaxMs: number
  /** False for music and noise, which have one "source" speaker. */
  hasSpeech: boolean
  /** The user's speaker count; null selects automatic counting. */
  requestedSpeakerCount: number | null
  /** At least one; `speakers[n].index` is `n`. */
  speakers: Speaker[]
  /** Speaker turns, without overlap. */
  segments: SpeakerRange[]
  /** Runs of sound between pauses, each within one speaker's turn. */
  phrases: SpeakerRange[]
  transcript: Transcript
}
