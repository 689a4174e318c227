import { deleteAllExportJobs } from '@/database/repositories/exportJobRepository'
import {
  deleteSoundRows,
  deleteUserSoundRows,
  findSound,
  listSounds,
} from '@/database/repositories/soundRepository'
import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { Sound } from '@/domain/sound'
import type { FileSystem } from '@/services/storage'

import type { AppInstance } from '../launch/appInstance'
import { stopSoundTasks } from '../processing/processingStore'
import { discardLibraryFiles, discardPath } from './libraryFiles'
import {
  EXPORTS_DIRECTORY,
  getFeaturesPath,
  getRecordingPath,
  getSoundCachePath,
  RECORDINGS_DIRECTORY,
  resolveCachePath,
  resolveLibraryPath,
} from './libraryPaths'
import { unloadDeletedSounds } from './loadedSounds'
import { runStorageTask } from './storageErrors'

// Rows are deleted before files, so an interruption leaves only orphan files,
// which the next launch removes.

async function discardSoundFiles(
  fileSystem: FileSystem,
  sound: Sound
): Promise<void> {
  await discardLibraryFiles(fileSystem, [
    sound.audioPath,
    getFeaturesPath(sound.id),
    sound.thumbnailPath,
  ])
  await discardPath(
    fileSystem,
    resolveCachePath(fileSystem, getSoundCachePath(sound.id))
  )
}

async function releaseDeletedSounds(
  app: AppInstance,
  sounds: Sound[]
): Promise<void> {
  const soundIds = sounds.map((sound) => sound.id)
  app.library.setState(({ items }) => ({
    items: items.filter((item) => !soundIds.includes(item.id)),
  }))
  unloadDeletedSounds(app, soundIds)
  await Promise.all(soundIds.map((soundId) => stopSoundTasks(app, soundId)))
  await Promise.all(
    sounds.map((sound) => discardSoundFiles(app.services.fileSystem, sound))
  )
}

/** Removes the sound's rows, files and exports. Examples are refused. */
export function deleteSound(
  app: AppInstance,
  soundId: string
): Promise<Result> {
  const { database, fileSystem } = app.services
  return runStorageTask(fileSystem, async () => {
    // A remaining recording directory would restore the sound at launch.
    await fileSystem.removePath(
      resolveLibraryPath(fileSystem, getRecordingPath(soundId))
    )
    const sound = findSound(database, soundId)
    if (sound?.source === 'example') {
      return createFailure(
        'storage_failed',
        `Sound "${soundId}" is an example and cannot be deleted`
      )
    }
    if (sound !== undefined) {
      deleteSoundRows(database, soundId)
      await releaseDeletedSounds(app, [sound])
    }
    return createSuccess(undefined)
  })
}

/** Removes every sound except the examples, and every export. */
export function deleteAllSounds(app: AppInstance): Promise<Result> {
  const { database, fileSystem } = app.services
  return runStorageTask(fileSystem, async () => {
    await fileSystem.removePath(
      resolveLibraryPath(fileSystem, RECORDINGS_DIRECTORY)
    )
    const sounds = listSounds(database).filter(
      (sound) => sound.source !== 'example'
    )
    database.transaction((transaction) => {
      deleteUserSoundRows(transaction)
      deleteAllExportJobs(transaction)
    })
    await releaseDeletedSounds(app, sounds)
    await discardPath(
      fileSystem,
      resolveCachePath(fileSystem, EXPORTS_DIRECTORY)
    )
    return createSuccess(undefined)
  })
}
