import type { FrameFeatures } from '@/domain/frames'
import type { Result } from '@/domain/result'
import type { SpeakerRange, TimeRange } from '@/domain/time'
import type { Transcript } from '@/domain/transcript'

import type { TaskOptions } from './task'

export interface AudioAnalysis {
  frames: FrameFeatures
  onsetsMs: number[]
  /** Runs of sound between pauses, before they are split by speaker. */
  phrases: TimeRange[]
  climaxMs: number
  /** CPU time of the frame features, without resampling and harmonics. */
  featureCpuMs: number
}

export interface AudioAnalyzer {
  analyzeAudio(
    wavPath: string,
    options?: TaskOptions
  ): Promise<Result<AudioAnalysis>>
}

export interface DiarizationRequest {
  wavPath: string
  /** 1 to `MAX_SPEAKER_COUNT`, or null to estimate it. With a count, any voice activity is speech. */
  speakerCount: number | null
}

export interface Diarization {
  /** If false, `segments` is one range of speaker 0 over the whole sound. */
  hasSpeech: boolean
  /** Sorted, without overlap; speakers are indexed by first appearance. */
  segments: SpeakerRange[]
}

export interface Diarizer {
  diarizeAudio(
    request: DiarizationRequest,
    options?: TaskOptions
  ): Promise<Result<Diarization>>
}

export interface TranscriptionRequest {
  wavPath: string
  /** Only these ranges are decoded; a line never spans two speakers. */
  segments: SpeakerRange[]
}

export interface Transcriber {
  transcribeAudio(
    request: TranscriptionRequest,
    options?: TaskOptions
  ): Promise<Result<Transcript>>
  /** Returns the uncentered embedding of each text, for corrected lines. */
  embedTexts(texts: string[]): Promise<number[][]>
}
