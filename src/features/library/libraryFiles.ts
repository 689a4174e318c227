import { createSuccess, type Result } from '@/domain/result'
import type { DirectoryEntry, FileSystem } from '@/services/storage'

import { resolveLibraryPath } from './libraryPaths'

export type FileWriter<Value = void> = (
  outputPath: string
) => Promise<Result<Value>>

/** Never rejects: the next launch removes a file that no row refers to. */
export async function discardPath(
  fileSystem: FileSystem,
  path: string
): Promise<void> {
  await fileSystem.removePath(path).catch(() => undefined)
}

/** Calls `discardPath` for each of the library's `relativePaths` that is set. */
export async function discardLibraryFiles(
  fileSystem: FileSystem,
  relativePaths: (string | null)[]
): Promise<void> {
  await Promise.all(
    relativePaths
      .filter((path) => path !== null)
      .map((path) =>
        discardPath(fileSystem, resolveLibraryPath(fileSystem, path))
      )
  )
}

/**
 * Lets `write` fill a temporary file with the same extension, and renames it
 * to `relativePath` on success.
 */
export async function writeLibraryFile<Value>(
  fileSystem: FileSystem,
  relativePath: string,
  write: FileWriter<Value>
): Promise<Result<Value>> {
  const path = resolveLibraryPath(fileSystem, relativePath)
  const temporaryPath = path.replace(/\.\w+$/, '.partial$&')
  try {
    const result = await write(temporaryPath)
    if (result.ok) await fileSystem.moveFile(temporaryPath, path)
    return result
  } finally {
    await discardPath(fileSystem, temporaryPath)
  }
}

/** Like `writeLibraryFile`, for a `write` that reports errors by rejecting. */
export async function createLibraryFile(
  fileSystem: FileSystem,
  relativePath: string,
  write: (outputPath: string) => Promise<void>
): Promise<void> {
  await writeLibraryFile(fileSystem, relativePath, async (outputPath) =>
    createSuccess(await write(outputPath))
  )
}

/** Creates the directory if it is missing, as after the cache was cleared. */
export async function listOrCreateDirectory(
  fileSystem: FileSystem,
  path: string
): Promise<DirectoryEntry[]> {
  await fileSystem.createDirectory(path)
  return fileSystem.listDirectory(path)
}
