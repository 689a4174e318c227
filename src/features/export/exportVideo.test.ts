import { expect, test } from 'vitest'

import { listExportJobs } from '@/database/repositories/exportJobRepository'
import type { TaskOptions } from '@/services/task'

import { createBlankGraphics } from '../../../dev/fakes/blankGraphics'
import { getValue } from '../../../dev/support/resultValue'
import {
  addExport,
  EXPORT_BYTE_COUNT,
} from '../../../test/support/exportFixture'
import {
  importReadySound,
  launchTestApp,
  listFiles,
} from '../../../test/support/testApp'
import {
  createVideoSource,
  SMALLEST_OPTIONS,
} from '../../../test/support/videoSource'
import { saveToPhotos } from './deliverMedia'
import { exportVideo } from './exportVideo'
import { createVideoMedia } from './storedVideos'
import { getRequiredByteCount } from './videoFormat'

const REQUIRED_BYTE_COUNT = getRequiredByteCount(SMALLEST_OPTIONS)

async function prepareExport() {
  const app = await launchTestApp()
  const { services } = app
  services.graphics = createBlankGraphics(services.graphics)
  const soundId = await importReadySound(app)
  return {
    services,
    soundId,
    controls: services.controls,
    runExport: (options?: TaskOptions) =>
      exportVideo(app, createVideoSource(soundId), options),
    listJobs: () => listExportJobs(services.database),
    listCache: () =>
      listFiles(services.fileSystem, services.fileSystem.cacheDirectory),
  }
}

test('a job goes from queued through rendering to done', async () => {
  const { runExport, listJobs } = await prepareExport()
  const states = new Set<string>()
  const recordState = () => states.add(listJobs()[0].state)
  const result = runExport({ onProgress: recordState })
  recordState()
  await result
  recordState()
  expect([...states]).toEqual(['queued', 'rendering', 'done'])
})

test('the file is named after the sound', async () => {
  const { runExport } = await prepareExport()
  expect(getValue(await runExport()).path).toMatch(/\/Interview\.mp4$/)
})

test('the screen stays on only while the job runs', async () => {
  const { runExport, controls } = await prepareExport()
  const counts = new Set<number>()
  await runExport({
    onProgress: () => counts.add(controls.calls.wakeLockCount),
  })
  expect([...counts, controls.calls.wakeLockCount]).toEqual([1, 0])
})

test('a cancelled job leaves no file', async () => {
  const { runExport, listJobs, listCache } = await prepareExport()
  const controller = new AbortController()
  await runExport({
    signal: controller.signal,
    onProgress: (fraction) => fraction >= 0.4 && controller.abort(),
  })
  expect(listJobs()).toMatchObject([{ state: 'cancelled', outputPath: null }])
  expect(await listCache()).toEqual([])
})

test('an encoder lost in the background at 40% fails the job without a file', async () => {
  const { runExport, listJobs, listCache, controls } = await prepareExport()
  await runExport({
    onProgress(fraction) {
      if (fraction !== 0.4) return
      controls.foreground.emit(false)
      controls.failures.videoEncoder = 'interrupted'
      setTimeout(() => controls.foreground.emit(true))
    },
  })
  expect(listJobs()).toMatchObject([
    { state: 'failed', errorCode: 'interrupted' },
  ])
  expect(await listCache()).toEqual([])
})

test('too little space is refused before the encoder starts', async () => {
  const { runExport, controls } = await prepareExport()
  controls.freeByteCount = REQUIRED_BYTE_COUNT - 1
  expect(await runExport()).toMatchObject({ errorCode: 'low_storage' })
  expect(controls.calls.encodings).toEqual([])
})

test('the previous video counts as free space', async () => {
  const { runExport, controls, services, soundId } = await prepareExport()
  await addExport(services, soundId)
  controls.freeByteCount = REQUIRED_BYTE_COUNT - EXPORT_BYTE_COUNT
  expect(await runExport()).toMatchObject({ ok: true })
})

test('a new video replaces the previous one', async () => {
  const { runExport, listJobs, listCache } = await prepareExport()
  await runExport()
  const { job, path } = getValue(await runExport())
  expect([listJobs(), await listCache()]).toEqual([[job], [path]])
})

test('a failure keeps the previous video', async () => {
  const { runExport, listCache, controls } = await prepareExport()
  const { path } = getValue(await runExport())
  controls.failures.videoEncoder = 'encoding_failed'
  await runExport()
  expect(await listCache()).toEqual([path])
})

test('saving to Photos is recorded on the job', async () => {
  const { runExport, listJobs, services } = await prepareExport()
  await saveToPhotos(
    services,
    createVideoMedia(services, getValue(await runExport()))
  )
  expect(listJobs()[0].savedToPhotos).toBe(true)
})
