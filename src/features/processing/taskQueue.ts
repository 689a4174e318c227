import { createFailure, type Result } from '@/domain/result'

export interface TaskQueue {
  /**
   * Runs `task` after every earlier task. If `signal` aborts while it waits,
   * resolves to `cancelled` at once and never runs it.
   */
  runTask<Value>(
    task: () => Promise<Result<Value>>,
    signal?: AbortSignal
  ): Promise<Result<Value>>
}

export function createTaskQueue(): TaskQueue {
  let lastTask = Promise.resolve()
  return {
    runTask: (task, signal) =>
      new Promise((resolve, reject) => {
        const cancel = (): void => resolve(createFailure('cancelled'))
        signal?.addEventListener('abort', cancel)
        lastTask = lastTask
          .then(async () => {
            signal?.removeEventListener('abort', cancel)
            if (signal?.aborted) cancel()
            else resolve(await task())
          })
          .catch(reject)
      }),
  }
}
