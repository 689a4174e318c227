import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs'
import { type AnalysisTask, createAnalysisTask } from 'phonolith-analysis'

import {
  createFailure,
  createSuccess,
  ERROR_CODES,
  type ErrorCode,
  type Failure,
  type Result,
} from '@/domain/result'
import type { AnalysisCore } from '@/services/analysisCore'
import type { TaskOptions } from '@/services/task'

import { createAnalysisModels } from './analysisModels'

type StartCall<Value> = (
  task: AnalysisTask,
  onProgress: (fraction: number) => void
) => Promise<Value>

export function createDeviceAnalysisCore(): AnalysisCore {
  const models = createAnalysisModels()
  return {
    extractFeatures: (wavPath, options) =>
      runTask('analysis_failed', options, (task, onProgress) =>
        task.extractFeatures(wavPath, onProgress)
      ),
    diarizeAudio: ({ wavPath, speakerCount }, options) =>
      runTask('diarization_failed', options, async (task, onProgress) =>
        task.diarizeAudio(
          {
            wavPath,
            modelsDirectory: await models.prepareSpeakerModels(),
            speakerCount: speakerCount ?? undefined,
          },
          onProgress
        )
      ),
    recognizeWords: ({ wavPath, ranges }, options) =>
      runTask('transcription_failed', options, async (task, onProgress) =>
        task.recognizeWords(
          {
            wavPath,
            ranges,
            modelDirectory: await models
              .prepareSpeechModel()
              .catch(throwModelUnavailable),
            temporaryDirectory: TemporaryDirectoryPath,
          },
          onProgress
        )
      ),
  }
}

/**
 * An abort resolves at once, without waiting for the native call: neither
 * copying nor loading the speech model can be interrupted.
 */
function runTask<Value>(
  fallbackErrorCode: ErrorCode,
  { onProgress, signal }: TaskOptions = {},
  startCall: StartCall<Value>
): Promise<Result<Value>> {
  if (signal?.aborted) {
    return Promise.resolve(createFailure('cancelled'))
  }
  const task = createAnalysisTask()
  return new Promise((resolve) => {
    const cancelTask = (): void => {
      task.cancel()
      resolve(createFailure('cancelled'))
    }
    const reportProgress = (fraction: number): void => {
      if (!signal?.aborted) {
        onProgress?.(fraction)
      }
    }
    signal?.addEventListener('abort', cancelTask)
    startCall(task, reportProgress)
      .then(createSuccess, (error: Error) =>
        parseFailure(error, fallbackErrorCode)
      )
      .then(resolve)
      .finally(() => signal?.removeEventListener('abort', cancelTask))
  })
}

function parseFailure(
  { message }: Error,
  fallbackErrorCode: ErrorCode
): Failure {
  const errorCode = ERROR_CODES.find((code) => message.startsWith(`${code}: `))
  return createFailure(errorCode ?? fallbackErrorCode, message)
}

function throwModelUnavailable(error: Error): never {
  throw new Error(`speech_model_unavailable: ${error.message}`)
}
