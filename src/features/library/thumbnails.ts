import { findSound, updateSound } from '@/database/repositories/soundRepository'
import { createSuccess, type Result } from '@/domain/result'

import type { AppInstance } from '../launch/appInstance'
import {
  discardLibraryFiles,
  writeLibraryFile,
  type FileWriter,
} from './libraryFiles'
import { createThumbnailPath } from './libraryPaths'
import {
  commitSoundChange,
  type LibraryState,
  type ThumbnailRequest,
} from './libraryStore'
import { runStorageTask } from './storageErrors'

/** Returns the request of the newest sound that needs a thumbnail. */
export function findThumbnailRequest({
  items,
  skippedThumbnails,
}: LibraryState): ThumbnailRequest | null {
  const item = items.find(
    ({ thumbnailRequest: request }) =>
      request !== null &&
      !skippedThumbnails.some(
        (skipped) =>
          skipped.soundId === request.soundId &&
          skipped.thumbnailKey === request.thumbnailKey
      )
  )
  return item?.thumbnailRequest ?? null
}

export function skipThumbnail(
  app: AppInstance,
  request: ThumbnailRequest
): void {
  app.library.setState(({ skippedThumbnails }) => ({
    skippedThumbnails: [...skippedThumbnails, request],
  }))
}

/** Replaces the thumbnail with the JPEG from `write`; a failure skips `request`. */
export async function storeThumbnail(
  app: AppInstance,
  request: ThumbnailRequest,
  write: FileWriter
): Promise<Result> {
  const { database, fileSystem } = app.services
  const { soundId, thumbnailKey } = request
  const thumbnailPath = createThumbnailPath(soundId)
  let unreferencedPath: string | null = thumbnailPath

  const result = await runStorageTask(fileSystem, async () => {
    const written = await writeLibraryFile(fileSystem, thumbnailPath, write)
    if (!written.ok) return written
    // The sound may have been deleted during the write.
    const sound = findSound(database, soundId)
    if (sound !== undefined) {
      commitSoundChange(app, soundId, (transaction) =>
        updateSound(transaction, soundId, { thumbnailPath, thumbnailKey })
      )
      unreferencedPath = sound.thumbnailPath
    }
    return createSuccess(undefined)
  })

  if (!result.ok) skipThumbnail(app, request)
  await discardLibraryFiles(fileSystem, [unreferencedPath])
  return result
}
