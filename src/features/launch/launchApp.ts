import { migrateDatabase } from '@/database/migrateDatabase'
import { listSounds } from '@/database/repositories/soundRepository'
import { createSuccess, type Result } from '@/domain/result'

import { recoverRecordings } from '../capture/saveRecording'
import { resolveLibraryPath, SOUNDS_DIRECTORY } from '../library/libraryPaths'
import { reloadLibrary } from '../library/libraryStore'
import { runStorageTask } from '../library/storageErrors'
import { markSoundFailed, processSound } from '../processing/processSound'
import type { AppInstance } from './appInstance'
import { installExamples } from './installExamples'
import {
  reconcileExports,
  removeOrphanFiles,
  repairSoundRows,
} from './reconcileStorage'

/** A sound that was processing at this many kills may be causing them. */
const MAX_ATTEMPT_COUNT = 2

/** The library opens without these steps; the next launch repeats them. */
async function runMaintenanceStep(step: Promise<void>): Promise<void> {
  await step.catch((error: unknown) =>
    console.warn('A launch maintenance step failed:', error)
  )
}

function resumeProcessing(app: AppInstance): void {
  for (const { id, status, attemptCount } of listSounds(app.services.database, {
    statuses: ['draft', 'processing'],
  })) {
    if (status === 'processing' && attemptCount >= MAX_ATTEMPT_COUNT)
      markSoundFailed(app, id, 'interrupted')
    else void processSound(app, id, { isResumed: true })
  }
}

/**
 * Opens the library and completes or undoes the work that an earlier run left.
 * It removes files that have no row, so no other action may run before it
 * resolves. After a failure it can be called again.
 */
export function launchApp(app: AppInstance): Promise<Result> {
  const { services } = app
  const { database, fileSystem } = services
  return runStorageTask(fileSystem, async () => {
    await migrateDatabase(database)
    await app.preferences.persist.rehydrate()
    await fileSystem.createDirectory(
      resolveLibraryPath(fileSystem, SOUNDS_DIRECTORY)
    )

    await runMaintenanceStep(repairSoundRows(services))
    await runMaintenanceStep(installExamples(services))
    await runMaintenanceStep(removeOrphanFiles(services))
    await runMaintenanceStep(reconcileExports(services))

    reloadLibrary(app)
    await runMaintenanceStep(recoverRecordings(app))
    resumeProcessing(app)
    return createSuccess(undefined)
  })
}

const launches = new WeakMap<AppInstance, Promise<Result>>()

/** A second launch would remove the files of running work and resume it twice. */
export async function launchAppOnce(app: AppInstance): Promise<Result> {
  const launch = launches.get(app) ?? launchApp(app)
  launches.set(app, launch)
  const result = await launch
  if (!result.ok) launches.delete(app)
  return result
}
