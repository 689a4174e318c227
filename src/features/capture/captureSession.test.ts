import { beforeEach, expect, test, vi } from 'vitest'

import { getWavDurationMs, parseWavHeader } from '@/domain/wav'

import type { FakeControls } from '../../../dev/fakes/controls'
import {
  getItem,
  launchTestApp,
  listFiles,
  listTitles,
  relaunchApp,
  waitForProcessing,
  type TestApp,
} from '../../../test/support/testApp'
import { createCaptureSession, type CaptureSession } from './captureSession'
import {
  appendLevel,
  INITIAL_CAPTURE_STATE,
  LEVEL_HISTORY_LENGTH,
} from './captureState'

let app: TestApp
let controls: FakeControls
let session: CaptureSession

beforeEach(async () => {
  app = await launchTestApp()
  controls = app.services.controls
  session = createCaptureSession(app)
})

async function recordAudio(durationMs: number) {
  await session.start()
  controls.audioClock.emit(durationMs)
}

async function waitForSavedItem() {
  await vi.waitUntil(() => session.store.getState().phase === 'saved', {
    interval: 1,
  })
  return getItem(app, session.store.getState().soundId!)!
}

async function expectEmptyLibrary() {
  expect(listTitles(await relaunchApp(app.services))).toEqual([])
  expect(await listFiles(app.services.fileSystem)).toEqual([])
}

test('a denied microphone leaves no draft', async () => {
  controls.permissions.microphone = false
  await recordAudio(2_000)

  expect(session.store.getState().phase).toBe('denied')
  await expectEmptyLibrary()
})

test('recording starts once the permission is granted later', async () => {
  controls.permissions.microphone = false
  await session.start()
  controls.permissions.microphone = true
  await session.start()

  expect(session.store.getState().phase).toBe('recording')
})

test('low storage prevents the start', async () => {
  controls.freeByteCount = 25_000_000
  await session.start()

  expect(session.store.getState()).toMatchObject({
    phase: 'failed',
    errorCode: 'low_storage',
  })
})

test('an unavailable microphone is reported', async () => {
  controls.failures.audioRecorder = 'microphone_unavailable'
  await session.start()

  expect(session.store.getState().errorCode).toBe('microphone_unavailable')
})

test('stop saves the recording and processes it', async () => {
  await recordAudio(2_000)
  await session.stop()
  await waitForProcessing(app)

  expect(await waitForSavedItem()).toMatchObject({
    title: 'Recording 1',
    source: 'recording',
    durationMs: 2_000,
    status: 'ready',
  })
})

test('each recording gets its own title', async () => {
  for (let count = 0; count < 2; count++) {
    await recordAudio(1_000)
    await session.stop()
  }

  expect(listTitles(app)).toEqual(['Recording 2', 'Recording 1'])
})

test('paused time is not counted', async () => {
  await recordAudio(1_000)
  session.pause()
  controls.audioClock.emit(5_000)
  session.resume()
  controls.audioClock.emit(500)

  expect(session.store.getState().elapsedMs).toBe(1_500)
})

test('cancel discards the recording', async () => {
  await recordAudio(2_000)
  await session.cancel()

  await expectEmptyLibrary()
})

test('cancel during the permission prompt never opens the microphone', async () => {
  const startRecording = vi.spyOn(app.services.audioRecorder, 'startRecording')
  void session.start()
  await session.cancel()

  expect(startRecording).not.toHaveBeenCalled()
})

test('start, stop and start in one tick leave one recording running', async () => {
  await Promise.all([session.start(), session.stop(), session.start()])

  expect(session.store.getState().phase).toBe('recording')
  expect(controls.calls.wakeLockCount).toBe(1)
})

test('a recording under one second is refused', async () => {
  await recordAudio(999)
  await session.stop()

  expect(session.store.getState().errorCode).toBe('too_short')
  await expectEmptyLibrary()
})

test('recording stops by itself and is cut at ten minutes', async () => {
  controls.failures.audioAnalyzer = 'analysis_failed'
  await recordAudio(600_080)
  const { durationMs, audioPath } = await waitForSavedItem()
  const { fileSystem } = app.services
  const header = parseWavHeader(
    await fileSystem.readFile(`${fileSystem.libraryDirectory}/${audioPath}`)
  )

  expect(session.store.getState().stopReason).toBe('max_duration')
  expect([durationMs, getWavDurationMs(header!)]).toEqual([600_000, 600_000])
})

test.each([
  ['interruption', () => controls.audioInterruption.emit()],
  ['background', () => controls.foreground.emit(false)],
])('the stop reason %s keeps the recording', async (stopReason, interrupt) => {
  await recordAudio(2_000)
  interrupt()

  expect((await waitForSavedItem()).durationMs).toBe(2_000)
  expect(session.store.getState().stopReason).toBe(stopReason)
})

test('a nearly full disk stops and keeps the recording', async () => {
  await recordAudio(4_000)
  controls.freeByteCount = 10_000_000
  controls.audioClock.emit(1_000)

  expect((await waitForSavedItem()).durationMs).toBe(5_000)
  expect(session.store.getState().stopReason).toBe('low_storage')
})

test('the screen stays awake only while recording', async () => {
  await session.start()
  expect(controls.calls.wakeLockCount).toBe(1)

  await session.cancel()
  expect(controls.calls.wakeLockCount).toBe(0)
})

test.each([
  [0, 0],
  [10 ** (-35 / 20), 0.5],
  [1, 1],
])('the RMS %f gives the meter height %f', (linearRms, expectedHeight) => {
  expect(appendLevel(INITIAL_CAPTURE_STATE, linearRms, 100)[0]).toBeCloseTo(
    expectedHeight
  )
})

test('the level history has a fixed maximum length', async () => {
  await recordAudio(20_000)

  expect(session.store.getState().levels).toHaveLength(LEVEL_HISTORY_LENGTH)
})
