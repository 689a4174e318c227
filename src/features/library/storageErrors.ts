import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { FileSystem } from '@/services/storage'

/** Space for the features file (7 MB for ten minutes), rows and a thumbnail. */
export const RESERVED_BYTE_COUNT = 20_000_000

/** False if the free space cannot be read; a later write then reports it. */
export function isStorageLow(
  fileSystem: FileSystem,
  requiredByteCount = RESERVED_BYTE_COUNT
): Promise<boolean> {
  return fileSystem.getFreeByteCount().then(
    (freeByteCount) => freeByteCount < requiredByteCount,
    () => false
  )
}

/** Converts a rejection of `task` to `low_storage` or `storage_failed`. */
export async function runStorageTask<Value>(
  fileSystem: FileSystem,
  task: () => Promise<Result<Value>>
): Promise<Result<Value>> {
  try {
    return await task()
  } catch (error) {
    const isLow = await isStorageLow(fileSystem)
    return createFailure(
      isLow ? 'low_storage' : 'storage_failed',
      String(error)
    )
  }
}

/** Converts an exception of the synchronous `task` to `storage_failed`. */
export function runDatabaseTask(task: () => void): Result {
  try {
    task()
    return createSuccess(undefined)
  } catch (error) {
    return createFailure('storage_failed', String(error))
  }
}
