import type { MediaStatus } from 'phonolith-media'

import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'

/** `test/native/sources.test.ts` checks every code that the module returns. */
export function convertStatus<Value>(
  { errorCode, detail }: MediaStatus,
  value: Value
): Result<Value> {
  return errorCode === undefined
    ? createSuccess(value)
    : createFailure(errorCode as ErrorCode, detail)
}
