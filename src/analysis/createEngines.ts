import type { AnalysisCore } from '@/services/analysisCore'
import type { Services } from '@/services/Services'
import type { BundledAssets } from '@/services/storage'

import { createAudioAnalyzer } from './createAudioAnalyzer'
import { createTranscriber } from './createTranscriber'

export function createEngines(
  core: AnalysisCore,
  bundledAssets: BundledAssets
): Pick<Services, 'audioAnalyzer' | 'diarizer' | 'transcriber'> {
  return {
    audioAnalyzer: createAudioAnalyzer(core),
    diarizer: core,
    transcriber: createTranscriber(core, bundledAssets),
  }
}
