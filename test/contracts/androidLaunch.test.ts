import { expect, test } from 'vitest'

import {
  EXAMPLE_ID_PREFIX,
  getRecordingPath,
  resolveLibraryPath,
} from '@/features/library/libraryPaths'

import { createFakeEngines } from '../../dev/fakes/engines'
import { createAndroidServices } from '../support/android/androidServices'
import { listTitles, readSound, relaunchApp } from '../support/testApp'

test('the first launch on the Android adapters installs the examples', async () => {
  const app = await relaunchApp(await createAndroidServices())
  expect(listTitles(app)).toHaveLength(3)
})

test('an example opens with its transcript on the Android adapters', async () => {
  const app = await relaunchApp(await createAndroidServices())
  const { analysis } = await readSound(app, `${EXAMPLE_ID_PREFIX}dialogue`)
  expect(analysis.lines).not.toEqual([])
})

test('a launch on the Android adapters recovers a recording that never stopped', async () => {
  const services = await createAndroidServices()
  const { audioRecorder, controls, fileSystem } = services
  const directory = resolveLibraryPath(fileSystem, getRecordingPath('killed'))
  await fileSystem.createDirectory(directory)
  await audioRecorder.startRecording(directory, {
    onLevel() {},
    onInterruption() {},
  })
  controls.audioClock.emit(2_000)

  const app = await relaunchApp({
    ...services,
    ...createFakeEngines(controls, fileSystem),
  })

  expect(app.library.getState().items).toContainEqual(
    expect.objectContaining({ id: 'killed', durationMs: 2_000 })
  )
})
