import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { createSuccess, type Result } from '@/domain/result'
import type { AnalysisCore, FeatureExtraction } from '@/services/analysisCore'
import type { TaskOptions } from '@/services/task'

import { runHostCommand } from './hostCommand'
import { MODEL_DIRECTORY, SPEECH_MODEL_DIRECTORY } from './projectPaths'
import { withTemporaryDirectory } from './temporaryDirectory'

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
  return withTemporaryDirectory(async (outputDirectory) => {
    const outputPath = path.join(outputDirectory, 'features.bin')
    const result = await runHostCommand<{ featureCpuMs: number }>(
      ['features', wavPath, outputPath],
      'analysis_failed',
      options
    )
    if (!result.ok) return result
    const featuresFile = new Uint8Array(await readFile(outputPath)).buffer
    return createSuccess({ ...result.value, featuresFile })
  })
}
