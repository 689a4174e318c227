import type { Result } from '@/domain/result'
import type { TimeRange } from '@/domain/time'
import type { TranscriptWord } from '@/domain/transcript'

import type { Diarization, DiarizationRequest } from './engines'
import type { TaskOptions } from './task'

export interface FeatureExtraction {
  /** The bytes of a features file. */
  featuresFile: ArrayBuffer
  featureCpuMs: number
}

export interface RecognizedWord extends TranscriptWord {
  /** In [0, 1]. */
  confidence: number
}

/**
 * The C++ core of `modules/analysis`: a Nitro object on the phone and a host
 * executable elsewhere. The engines in `src/analysis` are built on it.
 */
export interface AnalysisCore {
  extractFeatures(
    wavPath: string,
    options?: TaskOptions
  ): Promise<Result<FeatureExtraction>>
  diarizeAudio(
    request: DiarizationRequest,
    options?: TaskOptions
  ): Promise<Result<Diarization>>
  recognizeWords(
    request: { wavPath: string; ranges: TimeRange[] },
    options?: TaskOptions
  ): Promise<Result<RecognizedWord[]>>
}
