import { createSuccess } from '@/domain/result'
import type { AnalysisCore } from '@/services/analysisCore'
import type { AudioAnalyzer } from '@/services/engines'

import { findClimaxMs } from './climax'
import { readFeaturesFile } from './featuresFile'
import { pickOnsets } from './onsets'
import { findPhrases } from './phrases'

export function createAudioAnalyzer(
  core: Pick<AnalysisCore, 'extractFeatures'>
): AudioAnalyzer {
  return {
    async analyzeAudio(wavPath, options) {
      const extraction = await core.extractFeatures(wavPath, options)
      if (!extraction.ok) return extraction
      const frames = readFeaturesFile(extraction.value.featuresFile)
      if (!frames.ok) return frames

      return createSuccess({
        frames: frames.value,
        onsetsMs: pickOnsets(frames.value),
        phrases: findPhrases(frames.value),
        climaxMs: findClimaxMs(frames.value),
        featureCpuMs: extraction.value.featureCpuMs,
      })
    },
  }
}
