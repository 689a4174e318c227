import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createSuccess, type Result } from '@/domain/result'
import type { AnalysisCore, FeatureExtraction } from '@/services/analysisCore'
import type { TaskOptions } from '@/services/task'

import { PROJECT_ROOT } from './hostBuild'
import { runHostCommand } from './hostCommand'

const MODEL_DIRECTORY = path.join(PROJECT_ROOT, 'assets/bundled/models')
const SPEECH_MODEL_DIRECTORY = path.join(PROJECT_ROOT, 'assets/speech-model')

/** Implements `AnalysisCore` on the host executable. Paths are absolute. */
export function createAnalysisCore({
  speechModelDirectory = SPEECH_MODEL_DIRECTORY,
} = {}): AnalysisCore {
  return {
    extractFeatures,
    diarizeAudio: ({ wavPath, speakerCount }, options) =>
      runHostCommand(
        ['diarize', wavPath, MODEL_DIRECTORY, String(speakerCount ?? 0)],
        'diarization_failed',
        options
      ),
    recognizeWords: ({ wavPath, ranges }, options) =>
      runHostCommand(
        [
          'recognize',
          wavPath,
          speechModelDirectory,
          ...ranges
            .flatMap((range) => [range.startMs, range.endMs])
            .map(String),
        ],
        'transcription_failed',
        options
      ),
  }
}

async function extractFeatures(
  wavPath: string,
  options?: TaskOptions
): Promise<Result<FeatureExtraction>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'phonolith-'))
  const outputPath = path.join(outputDirectory, 'features.bin')
  try {
    const result = await runHostCommand<{ featureCpuMs: number }>(
      ['features', wavPath, outputPath],
      'analysis_failed',
      options
    )
    if (!result.ok) return result
    const featuresFile = new Uint8Array(await readFile(outputPath)).buffer
    return createSuccess({ ...result.value, featuresFile })
  } finally {
    await rm(outputDirectory, { recursive: true })
  }
}
