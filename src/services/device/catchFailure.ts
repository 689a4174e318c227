import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'

/** Converts a library's rejection into a failure with `errorCode`. */
export async function catchFailure(
  errorCode: ErrorCode,
  action: () => Promise<unknown>
): Promise<Result> {
  try {
    await action()
    return createSuccess(undefined)
  } catch (error) {
    return createFailure(errorCode, String(error))
  }
}
