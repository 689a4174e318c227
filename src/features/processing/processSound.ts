import { writeFeaturesFile } from '@/analysis/featuresFile'
import {
  hasAnalysis,
  replaceAnalysis,
} from '@/database/repositories/analysisRepository'
import {
  findSound,
  updateSound,
  type StoredSound,
} from '@/database/repositories/soundRepository'
import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'
import type { SoundAnalysis } from '@/domain/sound'

import type { AppInstance } from '../launch/appInstance'
import { createLibraryFile } from '../library/libraryFiles'
import { getFeaturesPath, resolveLibraryPath } from '../library/libraryPaths'
import {
  findLibraryItem,
  patchLibraryItem,
  commitSoundChange,
} from '../library/libraryStore'
import { deleteSound } from '../library/soundDeletion'
import { runDatabaseTask, runStorageTask } from '../library/storageErrors'
import { runPipeline, type ProcessingOutput } from './pipeline'
import { QUEUED_JOB, type ProcessingJob } from './processingProgress'
import { abortTasks } from './processingStore'

export interface ProcessingOptions {
  /** 1 to `MAX_SPEAKER_COUNT`; by default it is estimated. */
  speakerCount?: number | null
  /** Skips the transcript even if transcription is on. */
  skipTranscript?: boolean
  /** True at launch: earlier attempts then still count towards the limit. */
  isResumed?: boolean
}

async function storeAnalysis(
  app: AppInstance,
  soundId: string,
  analysis: SoundAnalysis
): Promise<void> {
  const { fileSystem } = app.services
  const featuresPath = getFeaturesPath(soundId)
  await createLibraryFile(fileSystem, featuresPath, (outputPath) =>
    fileSystem.writeFile(
      outputPath,
      new Uint8Array(writeFeaturesFile(analysis.frames))
    )
  )
  commitSoundChange(app, soundId, (transaction) => {
    // A sound that only lost its features file keeps its names and corrections.
    if (!hasAnalysis(transaction, soundId))
      replaceAnalysis(transaction, soundId, analysis, featuresPath)
    updateSound(transaction, soundId, { status: 'ready', errorCode: null })
  })
}

async function runJob(
  app: AppInstance,
  sound: StoredSound,
  options: ProcessingOptions,
  signal: AbortSignal,
  previousJob: ProcessingJob | undefined
): Promise<Result<ProcessingOutput>> {
  const { database, display, fileSystem } = app.services
  // Stored before the engines run, so that a crash in one of them is counted.
  updateSound(database, sound.id, { attemptCount: sound.attemptCount + 1 })
  // A locked phone suspends the app.
  const releaseWakeLock = display.acquireWakeLock()
  const result = await runPipeline(app.services, {
    wavPath: resolveLibraryPath(fileSystem, sound.audioPath),
    durationMs: sound.durationMs,
    speakerCount: options.speakerCount ?? null,
    skipTranscript:
      options.skipTranscript ||
      !app.preferences.getState().transcriptionEnabled,
    previousJob,
    signal,
    onUpdate: (job) => app.processing.jobs.setState({ [sound.id]: job }),
  })
  releaseWakeLock()
  if (result.ok) await storeAnalysis(app, sound.id, result.value.analysis)
  return result
}

async function queueJob(
  app: AppInstance,
  soundId: string,
  options: ProcessingOptions,
  signal: AbortSignal
): Promise<Result<ProcessingOutput>> {
  const { database, fileSystem } = app.services
  const { engineQueue, jobs } = app.processing
  const sound = findSound(database, soundId)
  if (sound === undefined)
    return createFailure('unreadable_file', `No sound has ID "${soundId}"`)

  const attemptCount = options.isResumed ? sound.attemptCount : 0
  const changes = {
    status: 'processing',
    errorCode: null,
    attemptCount,
  } as const
  updateSound(database, soundId, changes)
  const previousJob = jobs.getState()[soundId]
  jobs.setState({ [soundId]: QUEUED_JOB })
  patchLibraryItem(app, soundId, changes)

  return engineQueue.runTask(
    () =>
      runStorageTask(fileSystem, () =>
        runJob(app, { ...sound, ...changes }, options, signal, previousJob)
      ),
    signal
  )
}

export function markSoundFailed(
  app: AppInstance,
  soundId: string,
  errorCode: ErrorCode
): void {
  const changes = { status: 'failed', errorCode } as const
  // If a full disk rejects this write, the next launch resumes the sound.
  runDatabaseTask(() => updateSound(app.services.database, soundId, changes))
  patchLibraryItem(app, soundId, changes)
}

/**
 * Queues a draft or a failed sound, and resolves when it is ready or failed.
 * A second call joins the first. A ready sound is refused. Never rejects.
 */
export function processSound(
  app: AppInstance,
  soundId: string,
  options: ProcessingOptions = {}
): Promise<Result<ProcessingOutput>> {
  const { jobs, jobTasks } = app.processing
  const activeTask = jobTasks.get(soundId)
  if (activeTask) return activeTask.result
  if (findLibraryItem(app.library.getState(), soundId)?.status === 'ready') {
    return Promise.resolve(
      createFailure('cancelled', `Sound "${soundId}" is already ready`)
    )
  }

  const controller = new AbortController()
  const result = runStorageTask(app.services.fileSystem, () =>
    queueJob(app, soundId, options, controller.signal)
  ).then((outcome) => {
    jobTasks.delete(soundId)
    if (outcome.ok) jobs.setState({ [soundId]: undefined })
    else markSoundFailed(app, soundId, outcome.errorCode)
    return outcome
  })
  jobTasks.set(soundId, { controller, result })
  return result
}

/**
 * Stops processing and deletes the draft. Without `isDeletionConfirmed`, a
 * recording is kept as failed, because it exists nowhere else, and a sound
 * that has become ready is kept as it is.
 */
export async function cancelProcessing(
  app: AppInstance,
  soundId: string,
  { isDeletionConfirmed = false } = {}
): Promise<Result> {
  const item = findLibraryItem(app.library.getState(), soundId)
  if (
    isDeletionConfirmed ||
    (item?.source === 'import' && item.status !== 'ready')
  ) {
    return deleteSound(app, soundId)
  }
  await abortTasks([app.processing.jobTasks.get(soundId)])
  return createSuccess(undefined)
}
