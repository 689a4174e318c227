import { createAudioAnalyzer } from '@/analysis/createAudioAnalyzer'
import type { AudioAnalysis } from '@/services/engines'

import { createAnalysisCore } from '../node/analysisCore'
import { concatenateSamples, decodeAudio, runWithWavFile } from './audio'
import type { Reader } from './corpus'

export async function analyzeWav(wavPath: string): Promise<AudioAnalysis> {
  const analyzer = createAudioAnalyzer(createAnalysisCore())
  const result = await analyzer.analyzeAudio(wavPath)
  if (!result.ok) throw new Error(`${result.errorCode}: ${result.detail}`)
  return result.value
}

export function analyzeSamples(samples: Float32Array): Promise<AudioAnalysis> {
  return runWithWavFile(samples, analyzeWav)
}

/** Returns the reader's utterances, joined. */
export async function decodeReader(reader: Reader): Promise<Float32Array> {
  return concatenateSamples(
    await Promise.all(reader.audioPaths.map(decodeAudio))
  )
}
