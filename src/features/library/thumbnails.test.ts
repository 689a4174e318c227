import { beforeEach, expect, test } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'

import {
  getItem,
  importDraft,
  importReadySound,
  launchTestApp,
  listFiles,
  type TestApp,
} from '../../../test/support/testApp'
import { deleteSound } from './soundDeletion'
import { saveViewState } from './soundEditing'
import { findThumbnailRequest, storeThumbnail } from './thumbnails'

let app: TestApp

beforeEach(async () => {
  app = await launchTestApp()
  app.services.controls.media.durationMs = 2_000
})

function getRequest() {
  return findThumbnailRequest(app.library.getState())
}

function captureThumbnail(request = getRequest()!) {
  return storeThumbnail(app, request, (outputPath) =>
    app.services.viewCapturer.captureView(
      { current: null },
      { outputPath, format: 'jpg' }
    )
  )
}

test('a draft needs no thumbnail', async () => {
  await importDraft(app)

  expect(getRequest()).toBeNull()
})

test('a ready sound needs a thumbnail until one is stored', async () => {
  const soundId = await importReadySound(app)
  expect(getRequest()?.soundId).toBe(soundId)

  await captureThumbnail()
  expect(getRequest()).toBeNull()
})

test.each([
  [{ visualization: 'ink' }, true],
  [{ paletteIndex: 3 }, true],
  [{ style: 'instrument' }, true],
  [{ grain: 1 }, false],
] as const)(
  'the change %o makes a sculpture stale: %s',
  async (change, isStale) => {
    const soundId = await importReadySound(app)
    await captureThumbnail()
    saveViewState(app, soundId, { ...DEFAULT_VIEW_STATE, ...change })

    expect(getRequest() !== null).toBe(isStale)
  }
)

test('a capture of an outdated look leaves the thumbnail stale', async () => {
  const soundId = await importReadySound(app)
  const request = getRequest()!
  saveViewState(app, soundId, { ...DEFAULT_VIEW_STATE, paletteIndex: 3 })
  await captureThumbnail(request)

  expect(getRequest()?.soundId).toBe(soundId)
})

test('the frame of a video never becomes stale', async () => {
  app.services.controls.media.hasVideo = true
  const soundId = await importReadySound(app)
  saveViewState(app, soundId, { ...DEFAULT_VIEW_STATE, paletteIndex: 3 })

  expect(getItem(app, soundId)).toMatchObject({
    thumbnailUri: expect.stringMatching(/\.jpg$/),
    thumbnailRequest: null,
  })
})

test('an example needs a thumbnail only after its look changes', async () => {
  app = await launchTestApp(['solo'])
  expect(getRequest()).toBeNull()

  saveViewState(app, 'example-solo', { ...DEFAULT_VIEW_STATE, paletteIndex: 3 })
  expect(getRequest()?.soundId).toBe('example-solo')
})

test('a new thumbnail replaces the old file under a new name', async () => {
  await importReadySound(app)
  const request = getRequest()!
  const listThumbnails = async () =>
    (await listFiles(app.services.fileSystem)).filter((path) =>
      path.endsWith('.jpg')
    )
  await captureThumbnail(request)
  const [oldPath] = await listThumbnails()
  await captureThumbnail(request)

  expect(await listThumbnails()).toEqual([expect.not.stringContaining(oldPath)])
})

test('a failed capture is not requested again', async () => {
  await importReadySound(app)
  app.services.controls.failures.viewCapturer = 'storage_failed'
  await captureThumbnail()

  expect(getRequest()).toBeNull()
})

test('the capture of a deleted sound leaves no file', async () => {
  const soundId = await importReadySound(app)
  const request = getRequest()!
  await deleteSound(app, soundId)
  await captureThumbnail(request)

  expect(await listFiles(app.services.fileSystem)).toEqual([])
})
