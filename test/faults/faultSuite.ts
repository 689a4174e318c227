import { sql } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'

import { listExportJobs } from '@/database/repositories/exportJobRepository'
import { createAppInstance } from '@/features/launch/appInstance'
import type { ExampleName } from '@/features/launch/exampleFormat'
import { launchApp } from '@/features/launch/launchApp'
import {
  getFeaturesPath,
  resolveCachePath,
  resolveLibraryPath,
} from '@/features/library/libraryPaths'
import { processSound } from '@/features/processing/processSound'

import { getValue } from '../../dev/support/resultValue'
import {
  importReadySound,
  listFiles,
  readSound,
  relaunchApp,
  waitForProcessing,
  type TestApp,
} from '../support/testApp'
import { createFaultyDevice, FAULTS, type Fault } from './faultyDevice'

export interface FaultScenario<Context, Outcome> {
  /** The examples in the app's bundle; none by default. */
  exampleNames?: ExampleName[]
  /** Runs without faults, in a library that has the ready sound `soundId`. */
  prepare?(app: TestApp, soundId: string): Promise<Context>
  /** The action whose file and database steps fail in turn. It must not reject. */
  runAction(app: TestApp, soundId: string, context: Context): Promise<Outcome>
  /** Assertions of the scenario, on the restarted app. */
  verify?(
    app: TestApp,
    run: { soundId: string; context: Context; outcome: Outcome }
  ): Promise<void> | void
  /** True if `runAction` deletes the sound `soundId`. */
  deletesSound?: boolean
}

/** Nothing is stuck, every sound opens, and rows and files match one to one. */
async function expectConsistentLibrary(app: TestApp): Promise<void> {
  const { database, fileSystem } = app.services
  for (const { id, status } of app.library.getState().items) {
    expect(['ready', 'failed']).toContain(status)
    if (status === 'failed') getValue(await processSound(app, id))
    await readSound(app, id)
  }
  const libraryPaths = app.library
    .getState()
    .items.flatMap((item) =>
      [
        item.audioPath,
        getFeaturesPath(item.id),
        item.thumbnailPath ?? [],
      ].flat()
    )
  expect(await listFiles(fileSystem)).toEqual(
    libraryPaths.map((path) => resolveLibraryPath(fileSystem, path)).sort()
  )

  const jobs = listExportJobs(database)
  expect(
    jobs.filter((job) => job.state === 'queued' || job.state === 'rendering')
  ).toEqual([])
  expect(await listFiles(fileSystem, fileSystem.cacheDirectory)).toEqual(
    jobs
      .filter((job) => job.state === 'done')
      .map((job) => resolveCachePath(fileSystem, job.outputPath!))
      .sort()
  )
  expect(database.all(sql`PRAGMA foreign_key_check`)).toEqual([])
}

/** Returns false if the action has no step at `stepIndex`. */
async function runScenario<Context, Outcome>(
  scenario: FaultScenario<Context, Outcome>,
  fault: Fault,
  stepIndex: number
): Promise<boolean> {
  const device = await createFaultyDevice(scenario.exampleNames ?? [])
  try {
    const app = await relaunchApp(await device.startProcess())
    const soundId = await importReadySound(app, 'Finished.wav')
    const context = (await scenario.prepare?.(app, soundId)) as Context

    device.scheduleFault(fault, stepIndex)
    const outcome = await scenario.runAction(app, soundId, context)
    await waitForProcessing(app)
    const isInjected = device.getFaultedStep() !== null

    if (fault === 'full_disk' && isInjected) {
      const appOnFullDisk = createAppInstance(await device.startProcess())
      getValue(await launchApp(appOnFullDisk))
      await waitForProcessing(appOnFullDisk)
    }
    device.clearFault()
    const restartedApp = await relaunchApp(await device.startProcess())
    await waitForProcessing(restartedApp)

    if (!scenario.deletesSound) await readSound(restartedApp, soundId)
    await expectConsistentLibrary(restartedApp)
    await scenario.verify?.(restartedApp, { soundId, context, outcome })
    return isInjected
  } catch (error) {
    throw new Error(
      `${fault} at step ${stepIndex} (${device.getFaultedStep()})`,
      { cause: error }
    )
  } finally {
    device.close()
  }
}

/** Defines one test per fault, which injects it at every step of the action. */
export function testFaults<Context, Outcome>(
  name: string,
  scenario: FaultScenario<Context, Outcome>
): void {
  test.each(FAULTS)(`${name} survives %s at every step`, async (fault) => {
    // Launch warns about each maintenance step that a fault interrupts.
    vi.spyOn(console, 'warn').mockImplementation(() => {})
    let stepIndex = 0
    while (await runScenario(scenario, fault, stepIndex)) stepIndex++
    expect(stepIndex).toBeGreaterThan(0)
  })
}
