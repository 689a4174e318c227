import { execa } from 'execa'

import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'
import type { TaskOptions } from '@/services/task'

import { buildHostExecutable } from './hostBuild'

/** One line of output; see `modules/analysis/host/main.cpp`. */
type HostMessage<Value> =
  | { progress: number }
  | { result: Value }
  | { errorCode: ErrorCode; detail: string }

/** Runs the host executable. A crash resolves to `crashErrorCode`. */
export async function runHostCommand<Value>(
  commandArguments: string[],
  crashErrorCode: ErrorCode,
  { onProgress, signal }: TaskOptions = {}
): Promise<Result<Value>> {
  const subprocess = execa(await buildHostExecutable(), commandArguments, {
    cancelSignal: signal,
    reject: false,
  })

  let result: Result<Value> | undefined
  for await (const line of subprocess) {
    const message = JSON.parse(line) as HostMessage<Value>
    if ('progress' in message) onProgress?.(message.progress)
    else if ('result' in message) result = createSuccess(message.result)
    else result = createFailure(message.errorCode, message.detail)
  }

  const { message: crashMessage } = await subprocess
  if (signal?.aborted) return createFailure('cancelled')
  return result ?? createFailure(crashErrorCode, crashMessage)
}
