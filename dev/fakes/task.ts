import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { TaskOptions } from '@/services/task'

import type { FakeControls, FallibleService } from './controls'

const PROGRESS_INTERVAL_MS = 50
const MIN_STEP_COUNT = 2

/** Resolves to the failure set for `service`, or else to the value of `run`. */
export async function runUnlessFailing<Value>(
  controls: FakeControls,
  service: FallibleService,
  run: () => Promise<Value>
): Promise<Result<Value>> {
  const errorCode = controls.failures[service]
  return errorCode ? createFailure(errorCode) : createSuccess(await run())
}

/** Reports progress for `controls.taskDurationMs`, then calls `runUnlessFailing`. */
export async function runFakeTask<Value>(
  controls: FakeControls,
  service: FallibleService,
  options: TaskOptions | undefined,
  run: () => Promise<Value>
): Promise<Result<Value>> {
  const { taskDurationMs } = controls
  const stepCount = Math.max(
    MIN_STEP_COUNT,
    Math.round(taskDurationMs / PROGRESS_INTERVAL_MS)
  )
  for (let step = 1; step <= stepCount && !options?.signal?.aborted; step++) {
    if (taskDurationMs > 0) {
      await new Promise((resolve) =>
        setTimeout(resolve, taskDurationMs / stepCount)
      )
    }
    options?.onProgress?.(step / stepCount)
  }
  if (options?.signal?.aborted) return createFailure('cancelled')
  return runUnlessFailing(controls, service, run)
}
