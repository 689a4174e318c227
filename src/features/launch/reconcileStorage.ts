import { listFeaturesPaths } from '@/database/repositories/analysisRepository'
import {
  deleteExportJob,
  failUnfinishedExportJobs,
  listExportJobs,
} from '@/database/repositories/exportJobRepository'
import {
  deleteSoundRows,
  listSounds,
  updateSound,
} from '@/database/repositories/soundRepository'
import type { Services } from '@/services/Services'
import type { FileSystem } from '@/services/storage'

import { listUnsavedRecordingIds } from '../capture/saveRecording'
import {
  discardLibraryFiles,
  discardPath,
  listOrCreateDirectory,
} from '../library/libraryFiles'
import {
  EXPORTS_DIRECTORY,
  getAudioPath,
  getFeaturesPath,
  resolveCachePath,
  resolveLibraryPath,
  SOUNDS_DIRECTORY,
} from '../library/libraryPaths'

async function listSoundFilePaths(fileSystem: FileSystem): Promise<string[]> {
  const entries = await fileSystem.listDirectory(
    resolveLibraryPath(fileSystem, SOUNDS_DIRECTORY)
  )
  return entries.map((entry) => `${SOUNDS_DIRECTORY}/${entry.name}`)
}

/** Deletes a sound that lost its audio, and has other lost files made again. */
export async function repairSoundRows({
  database,
  fileSystem,
}: Services): Promise<void> {
  const filePaths = new Set(await listSoundFilePaths(fileSystem))
  for (const { id, audioPath, source, status, thumbnailPath } of listSounds(
    database
  )) {
    const isFeaturesFileMissing =
      status === 'ready' && !filePaths.has(getFeaturesPath(id))
    if (
      !filePaths.has(audioPath) ||
      (isFeaturesFileMissing && source === 'example')
    ) {
      deleteSoundRows(database, id)
      continue
    }
    if (isFeaturesFileMissing)
      updateSound(database, id, { status: 'draft', attemptCount: 0 })
    if (thumbnailPath !== null && !filePaths.has(thumbnailPath)) {
      updateSound(database, id, { thumbnailPath: null, thumbnailKey: null })
    }
  }
}

export async function removeOrphanFiles({
  database,
  fileSystem,
}: Services): Promise<void> {
  const referencedPaths = new Set([
    ...listSounds(database).flatMap((sound) => [
      sound.audioPath,
      sound.thumbnailPath,
    ]),
    ...listFeaturesPaths(database),
    // A recording whose recovery failed has no row until a later launch.
    ...(await listUnsavedRecordingIds(fileSystem)).map(getAudioPath),
  ])
  const filePaths = await listSoundFilePaths(fileSystem)
  await discardLibraryFiles(
    fileSystem,
    filePaths.filter((path) => !referencedPaths.has(path))
  )
}

/** Removes everything under `directory` but `retainedPaths`, and returns those found. */
async function pruneCacheDirectory(
  fileSystem: FileSystem,
  directory: string,
  retainedPaths: string[]
): Promise<string[]> {
  const foundPaths: string[] = []
  for (const entry of await listOrCreateDirectory(
    fileSystem,
    resolveCachePath(fileSystem, directory)
  )) {
    const path = `${directory}/${entry.name}`
    if (retainedPaths.includes(path)) {
      foundPaths.push(path)
    } else if (
      retainedPaths.some((retainedPath) => retainedPath.startsWith(`${path}/`))
    ) {
      foundPaths.push(
        ...(await pruneCacheDirectory(fileSystem, path, retainedPaths))
      )
    } else {
      await discardPath(fileSystem, resolveCachePath(fileSystem, path))
    }
  }
  return foundPaths
}

/** Fails interrupted jobs; keeps only finished videos that have a row and a file. */
export async function reconcileExports({
  database,
  fileSystem,
}: Services): Promise<void> {
  failUnfinishedExportJobs(database)
  const finishedJobs = listExportJobs(database).filter(
    (job) => job.state === 'done'
  )
  const outputPaths = finishedJobs.flatMap((job) => job.outputPath ?? [])
  const foundPaths = await pruneCacheDirectory(
    fileSystem,
    EXPORTS_DIRECTORY,
    outputPaths
  )
  for (const { id, outputPath } of finishedJobs) {
    if (outputPath === null || !foundPaths.includes(outputPath))
      deleteExportJob(database, id)
  }
}
