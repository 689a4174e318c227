import type { Result } from '@/domain/result'

/** Returns the value of `result`, or throws with its error code and detail. */
export function getValue<Value>(result: Result<Value>): Value {
  if (result.ok) return result.value
  throw new Error(
    `Expected a success, got ${result.errorCode}: ${result.detail}`
  )
}
