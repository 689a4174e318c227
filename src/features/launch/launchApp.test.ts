import { beforeEach, expect, test, vi } from 'vitest'

import { listExportJobs } from '@/database/repositories/exportJobRepository'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import { createWavHeader } from '@/domain/wav'

import { addExport } from '../../../test/support/exportFixture'
import {
  createExampleAssets,
  getItem,
  importDraft,
  importReadySound,
  launchTestApp,
  listFiles,
  listTitles,
  readSound,
  relaunchApp,
  waitForProcessing,
  type TestApp,
} from '../../../test/support/testApp'
import {
  getAudioPath,
  getFeaturesPath,
  getRecordingPath,
  resolveLibraryPath,
} from '../library/libraryPaths'
import { renameSpeaker, saveViewState } from '../library/soundEditing'
import { processSound } from '../processing/processSound'

let app: TestApp

beforeEach(async () => {
  app = await launchTestApp(['dialogue', 'solo', 'music'])
  app.services.controls.media.durationMs = 2_000
})

async function restartApp() {
  app = await relaunchApp(app.services)
}

function removeLibraryFile(relativePath: string) {
  const { fileSystem } = app.services
  return fileSystem.removePath(resolveLibraryPath(fileSystem, relativePath))
}

/** Leaves a 16 kHz mono file whose header declares no samples. */
async function writeKilledRecording(durationMs: number) {
  const { fileSystem } = app.services
  const directory = resolveLibraryPath(fileSystem, getRecordingPath('killed'))
  const bytes = new Uint8Array(44 + durationMs * 32)
  bytes.set(createWavHeader({ sampleRate: 16_000, channelCount: 1 }, 0))
  await fileSystem.createDirectory(directory)
  await fileSystem.writeFile(`${directory}/recording.wav`, bytes)
}

/** Leaves the sound in an engine call that never returns, as a crash does. */
async function crashDuringProcessing(start: () => unknown) {
  const analyzeAudio = vi
    .spyOn(app.services.audioAnalyzer, 'analyzeAudio')
    .mockReturnValue(new Promise(() => {}))
  await start()
  await vi.waitUntil(() => analyzeAudio.mock.calls.length > 0, { interval: 1 })
  analyzeAudio.mockRestore()
}

test('the first launch installs the examples in manifest order', () => {
  expect(listTitles(app)).toEqual(['Two voices', 'Read aloud', 'Night piano'])
})

test('a later launch keeps the changes made to an example', async () => {
  saveViewState(app, 'example-solo', { ...DEFAULT_VIEW_STATE, grain: 1 })
  await restartApp()

  expect((await readSound(app, 'example-solo')).viewState.grain).toBe(1)
})

test('a new manifest revision replaces the examples', async () => {
  saveViewState(app, 'example-solo', { ...DEFAULT_VIEW_STATE, grain: 1 })
  app.services.bundledAssets = createExampleAssets(
    app.services.fileSystem,
    ['solo'],
    '2'
  )
  await restartApp()

  expect((await readSound(app, 'example-solo')).viewState).toEqual(
    DEFAULT_VIEW_STATE
  )
  expect(await listFiles(app.services.fileSystem)).toHaveLength(3)
})

test('a killed recording is recovered and announced', async () => {
  await writeKilledRecording(3_000)
  await restartApp()
  await waitForProcessing(app)

  expect(getItem(app, 'killed')).toMatchObject({
    status: 'ready',
    durationMs: 3_000,
  })
  expect(app.library.getState().recoveredSoundIds).toEqual(['killed'])
})

test('a killed recording with an unreadable header is kept', async () => {
  const { fileSystem } = app.services
  await writeKilledRecording(3_000)
  await fileSystem.writeFileRange(
    resolveLibraryPath(
      fileSystem,
      `${getRecordingPath('killed')}/recording.wav`
    ),
    0,
    new Uint8Array(44)
  )
  await restartApp()
  await restartApp()

  expect(await listFiles(fileSystem)).toContainEqual(
    expect.stringContaining('killed.wav')
  )
})

test('a killed recording under one second is discarded', async () => {
  const paths = await listFiles(app.services.fileSystem)
  await writeKilledRecording(500)
  await restartApp()

  expect(await listFiles(app.services.fileSystem)).toEqual(paths)
  expect(app.library.getState().recoveredSoundIds).toEqual([])
})

test('interrupted processing is resumed', async () => {
  const soundId = await importDraft(app)
  await crashDuringProcessing(() => void processSound(app, soundId))
  await restartApp()
  await waitForProcessing(app)

  expect(getItem(app, soundId)?.status).toBe('ready')
})

test('a sound that is interrupted twice fails, and the next in the queue runs', async () => {
  const soundId = await importDraft(app)
  const queuedId = await importDraft(app)
  await crashDuringProcessing(() => void processSound(app, soundId))
  await crashDuringProcessing(restartApp)
  await restartApp()
  await waitForProcessing(app)

  expect(getItem(app, soundId)).toMatchObject({
    status: 'failed',
    errorCode: 'interrupted',
  })
  expect(getItem(app, queuedId)?.status).toBe('ready')
})

test('an interrupted export fails and loses its partial file', async () => {
  const { database, fileSystem } = app.services
  await addExport(app.services, 'example-solo', 'rendering')
  await restartApp()

  expect(listExportJobs(database)).toMatchObject([
    { state: 'failed', errorCode: 'interrupted' },
  ])
  expect(await listFiles(fileSystem, fileSystem.cacheDirectory)).toEqual([])
})

test('a finished export is kept', async () => {
  const { fileSystem } = app.services
  await addExport(app.services, 'example-solo')
  await restartApp()

  expect(await listFiles(fileSystem, fileSystem.cacheDirectory)).toHaveLength(1)
})

test('a cleared cache loses only the exports', async () => {
  const { database, fileSystem } = app.services
  const soundId = await importReadySound(app)
  await addExport(app.services, soundId)
  await fileSystem.removePath(fileSystem.cacheDirectory)
  await restartApp()

  expect(listExportJobs(database)).toEqual([])
  expect((await readSound(app, soundId)).sound.title).toBe('Interview')
})

test('a sound without its audio file is removed', async () => {
  const soundId = await importReadySound(app)
  await removeLibraryFile(getAudioPath(soundId))
  await restartApp()

  expect(getItem(app, soundId)).toBeUndefined()
})

test('a sound without its features file is processed again', async () => {
  const soundId = await importReadySound(app)
  await removeLibraryFile(getFeaturesPath(soundId))
  await restartApp()
  await waitForProcessing(app)

  expect(
    (await readSound(app, soundId)).analysis.frames.frameCount
  ).toBeGreaterThan(0)
})

test('a sound without its features file keeps its speaker names', async () => {
  const soundId = await importReadySound(app)
  renameSpeaker(app, soundId, 0, 'Host')
  await removeLibraryFile(getFeaturesPath(soundId))
  await restartApp()
  await waitForProcessing(app)

  expect((await readSound(app, soundId)).analysis.speakers[0].label).toBe(
    'Host'
  )
})

test('a lost thumbnail is requested again', async () => {
  await removeLibraryFile(getItem(app, 'example-solo')!.thumbnailPath!)
  await restartApp()

  expect(getItem(app, 'example-solo')).toMatchObject({
    thumbnailUri: null,
    thumbnailRequest: { soundId: 'example-solo' },
  })
})
