import { createFailure, type ErrorCode, type Result } from '@/domain/result'

/**
 * Resolves to `errorCode` if `call` rejects, and to `cancelled` if `signal`
 * aborted, even if the engine finished regardless.
 */
export async function callEngine<Value>(
  errorCode: ErrorCode,
  signal: AbortSignal,
  call: () => Promise<Result<Value>>
): Promise<Result<Value>> {
  if (signal.aborted) return createFailure('cancelled')
  const result = await call().catch((error: unknown) =>
    createFailure(errorCode, String(error))
  )
  return signal.aborted ? createFailure('cancelled') : result
}
