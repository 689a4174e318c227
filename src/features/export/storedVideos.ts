import {
  deleteExportJob,
  listExportJobs,
  updateExportJob,
} from '@/database/repositories/exportJobRepository'
import type { ExportJob } from '@/domain/exportJob'
import { createSuccess } from '@/domain/result'
import type { Services } from '@/services/Services'

import { discardPath } from '../library/libraryFiles'
import { getSoundCachePath, resolveCachePath } from '../library/libraryPaths'
import { runDatabaseTask } from '../library/storageErrors'
import type { ExportedMedia } from './deliverMedia'

export interface StoredVideo {
  job: ExportJob
  /** Absolute. */
  path: string
  byteCount: number
}

/** Relative to the cache directory. It lets the file keep the sound's title. */
export function getJobDirectory({ soundId, id }: ExportJob): string {
  return `${getSoundCachePath(soundId)}/${id}`
}

/** Returns the finished videos that the system has not cleared from the cache. */
export async function listStoredVideos({
  database,
  fileSystem,
}: Services): Promise<StoredVideo[]> {
  const videos: StoredVideo[] = []
  for (const job of listExportJobs(database)) {
    if (job.state !== 'done' || job.outputPath === null) continue
    const path = resolveCachePath(fileSystem, job.outputPath)
    const byteCount = await fileSystem.getFileSize(path)
    if (byteCount !== null) videos.push({ job, path, byteCount })
  }
  return videos
}

/** Removes every job that has ended, with its file, except `retainedJobId`. */
export async function discardOtherJobs(
  { database, fileSystem }: Services,
  retainedJobId: string
): Promise<void> {
  for (const job of listExportJobs(database)) {
    if (job.id === retainedJobId || job.state === 'queued') continue
    deleteExportJob(database, job.id)
    await discardPath(
      fileSystem,
      resolveCachePath(fileSystem, getJobDirectory(job))
    )
  }
}

/** Saving the result to Photos sets the job's `savedToPhotos`. */
export function createVideoMedia(
  { database }: Services,
  { job, path }: StoredVideo
): ExportedMedia {
  return {
    type: 'video',
    prepareFile: async () => createSuccess(path),
    onSaved: () =>
      runDatabaseTask(() =>
        updateExportJob(database, job.id, { savedToPhotos: true })
      ),
  }
}
