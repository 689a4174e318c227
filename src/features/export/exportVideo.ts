import uuid from 'react-native-uuid'

import {
  insertExportJob,
  updateExportJob,
} from '@/database/repositories/exportJobRepository'
import type { ExportJob } from '@/domain/exportJob'
import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { Sound } from '@/domain/sound'
import type { Services } from '@/services/Services'
import type { TaskOptions } from '@/services/task'

import type { AppInstance } from '../launch/appInstance'
import { discardPath } from '../library/libraryFiles'
import { resolveCachePath } from '../library/libraryPaths'
import { createShareFileName } from '../library/shareFileName'
import {
  isStorageLow,
  runDatabaseTask,
  runStorageTask,
} from '../library/storageErrors'
import { encodeVideo } from './encodeVideo'
import type { PaintFrame } from './framePainter'
import {
  discardOtherJobs,
  getJobDirectory,
  listStoredVideos,
  type StoredVideo,
} from './storedVideos'
import {
  type ExportOptions,
  getRequiredByteCount,
  getTrim,
  getVideoFormat,
} from './videoFormat'

/** Each write of the row waits for the disk, so progress is stored coarsely. */
const STORED_PROGRESS_STEP = 0.1

export interface VideoSource {
  sound: Pick<Sound, 'id' | 'title'>
  /** The sound, then its layer if there is one. */
  wavPaths: string[]
  options: ExportOptions
  paintFrame: PaintFrame
}

function createQueuedJob({ sound, options }: VideoSource): ExportJob {
  const { aspect, resolution, fps, trimStartMs, trimEndMs, subtitles } = options
  return {
    id: uuid.v4(),
    soundId: sound.id,
    aspect,
    resolution,
    fps,
    trimStartMs,
    trimEndMs,
    subtitles,
    state: 'queued',
    progress: 0,
    outputPath: null,
    savedToPhotos: false,
    errorCode: null,
  }
}

/** Deletes the previous video early only if that frees enough space. */
async function ensureFreeSpace(
  services: Services,
  jobId: string,
  requiredByteCount: number
): Promise<boolean> {
  if (!(await isStorageLow(services.fileSystem, requiredByteCount))) return true
  const videos = await listStoredVideos(services)
  const storedByteCount = videos.reduce(
    (sum, video) => sum + video.byteCount,
    0
  )
  if (
    await isStorageLow(services.fileSystem, requiredByteCount - storedByteCount)
  )
    return false
  await discardOtherJobs(services, jobId)
  return true
}

async function renderJob(
  services: Services,
  job: ExportJob,
  { sound, wavPaths, options, paintFrame }: VideoSource,
  { onProgress, signal }: TaskOptions
): Promise<Result<StoredVideo>> {
  const { database, fileSystem } = services
  if (
    !(await ensureFreeSpace(services, job.id, getRequiredByteCount(options)))
  ) {
    return createFailure('low_storage')
  }
  const directory = getJobDirectory(job)
  const outputPath = `${directory}/${createShareFileName(sound.title, 'mp4')}`
  const path = resolveCachePath(fileSystem, outputPath)
  await fileSystem.createDirectory(resolveCachePath(fileSystem, directory))
  updateExportJob(database, job.id, { state: 'rendering' })

  let storedProgress = 0
  function reportProgress(progress: number): void {
    onProgress?.(progress)
    if (progress < storedProgress + STORED_PROGRESS_STEP) return
    storedProgress = progress
    // A failed write of the progress must not fail the export.
    runDatabaseTask(() => updateExportJob(database, job.id, { progress }))
  }

  const encoded = await encodeVideo(
    services,
    {
      ...getVideoFormat(options),
      outputPath: path,
      wavPaths,
      audioRange: getTrim(options),
    },
    paintFrame,
    { onProgress: reportProgress, signal }
  )
  if (!encoded.ok) return encoded
  const byteCount = await fileSystem.getFileSize(path)
  if (byteCount === null)
    return createFailure('encoding_failed', `No file is at ${path}`)

  const changes = { state: 'done', progress: 1, outputPath } as const
  updateExportJob(database, job.id, changes)
  // The next export discards what remains after an error.
  await discardOtherJobs(services, job.id).catch(() => undefined)
  return createSuccess({ job: { ...job, ...changes }, path, byteCount })
}

/**
 * Runs one `ExportJob` from `queued` to its final state, and never rejects.
 * Success replaces the previous video; any other outcome leaves no file.
 */
export async function exportVideo(
  { services, exportQueue }: AppInstance,
  source: VideoSource,
  taskOptions: TaskOptions = {}
): Promise<Result<StoredVideo>> {
  const { database, display, fileSystem } = services
  const job = createQueuedJob(source)
  const releaseWakeLock = display.acquireWakeLock()
  const result = await runStorageTask(fileSystem, () => {
    insertExportJob(database, job)
    return exportQueue.runTask(
      () => renderJob(services, job, source, taskOptions),
      taskOptions.signal
    )
  })
  releaseWakeLock()
  if (result.ok) return result

  // If this write fails too, the next launch marks the job as interrupted.
  runDatabaseTask(() =>
    updateExportJob(
      database,
      job.id,
      result.errorCode === 'cancelled'
        ? { state: 'cancelled' }
        : { state: 'failed', errorCode: result.errorCode }
    )
  )
  await discardPath(
    fileSystem,
    resolveCachePath(fileSystem, getJobDirectory(job))
  )
  return result
}
