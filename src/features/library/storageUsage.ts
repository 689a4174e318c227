import { createSuccess, type Result } from '@/domain/result'
import type { FileSystem } from '@/services/storage'

import type { AppInstance } from '../launch/appInstance'
import { listOrCreateDirectory } from './libraryFiles'
import {
  EXAMPLE_ID_PREFIX,
  EXPORTS_DIRECTORY,
  resolveCachePath,
  resolveLibraryPath,
  SOUNDS_DIRECTORY,
} from './libraryPaths'
import { runStorageTask } from './storageErrors'

export interface StorageUsage {
  soundByteCount: number
  videoByteCount: number
}

async function measureDirectory(
  fileSystem: FileSystem,
  path: string
): Promise<number> {
  const entries = await listOrCreateDirectory(fileSystem, path)
  const byteCounts = await Promise.all(
    entries.map((entry) =>
      entry.isDirectory
        ? measureDirectory(fileSystem, `${path}/${entry.name}`)
        : entry.byteCount
    )
  )
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0)
}

/** Counts the files that `deleteAllSounds` would remove. */
export function getStorageUsage(
  app: AppInstance
): Promise<Result<StorageUsage>> {
  const { fileSystem } = app.services
  return runStorageTask(fileSystem, async () => {
    const soundFiles = await fileSystem.listDirectory(
      resolveLibraryPath(fileSystem, SOUNDS_DIRECTORY)
    )
    return createSuccess({
      soundByteCount: soundFiles
        .filter((file) => !file.name.startsWith(EXAMPLE_ID_PREFIX))
        .reduce((sum, file) => sum + file.byteCount, 0),
      videoByteCount: await measureDirectory(
        fileSystem,
        resolveCachePath(fileSystem, EXPORTS_DIRECTORY)
      ),
    })
  })
}
