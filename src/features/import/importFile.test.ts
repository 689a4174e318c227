import { beforeEach, expect, test } from 'vitest'

import {
  getItem,
  importDraft,
  launchTestApp,
  listFiles,
  listTitles,
  type TestApp,
} from '../../../test/support/testApp'
import { updatePreferences } from '../settings/preferences'
import { importFile } from './importFile'
import { getImportTitle } from './importTitle'

const FILE = { uri: 'content://media/1', name: 'Talk.m4a' }

let app: TestApp

beforeEach(async () => {
  app = await launchTestApp()
})

async function expectRefusal(errorCode: string, options = {}) {
  expect(await importFile(app, FILE, options)).toMatchObject({
    ok: false,
    errorCode,
  })
  expect(listTitles(app)).toEqual([])
  expect(await listFiles(app.services.fileSystem)).toEqual([])
  expect(app.services.controls.calls.releasedFiles).toEqual([FILE])
}

test.each([
  ['VOICE.WAV', 'VOICE'],
  ['memo', 'memo'],
  ['Take #2 100% 🎤.mp3', 'Take #2 100% 🎤'],
  ['clip.final.3gp', 'clip.final'],
  ['Call 10.01.2027', 'Call 10.01.2027'],
  ['Dr. No', 'Dr. No'],
  ['Cafe\u0301.m4a', 'Café'],
  ['.wav', 'Untitled sound'],
])('the file name %s gives the title %s', (name, expectedTitle) => {
  expect(getImportTitle(name)).toBe(expectedTitle)
})

test('an import becomes a draft with a relative audio path', async () => {
  const soundId = await importDraft(app)

  expect(getItem(app, soundId)).toMatchObject({
    title: 'Interview',
    source: 'import',
    status: 'draft',
    durationMs: 20_000,
    audioPath: `sounds/${soundId}.wav`,
  })
})

test('an import reports the progress of the decoder', async () => {
  const fractions: number[] = []
  await importFile(app, FILE, { onProgress: (value) => fractions.push(value) })

  expect(fractions).toEqual([0.5, 1])
})

test('a new sound starts with the last palette', async () => {
  await updatePreferences(app, { lastPalette: 5 })

  expect(getItem(app, await importDraft(app))?.paletteIndex).toBe(5)
})

test.each([1_000, 600_000])(
  'a sound of %i ms is accepted',
  async (durationMs) => {
    app.services.controls.media.durationMs = durationMs

    expect(getItem(app, await importDraft(app))?.durationMs).toBe(durationMs)
  }
)

test.each([
  [999, 'too_short'],
  [600_001, 'too_long'],
])('a sound of %i ms is refused as %s', async (durationMs, errorCode) => {
  app.services.controls.media.durationMs = durationMs

  await expectRefusal(errorCode)
})

test.each(['no_audio_track', 'unreadable_file', 'empty_file'] as const)(
  'the decoder error %s is passed on',
  async (errorCode) => {
    app.services.controls.failures.audioDecoder = errorCode

    await expectRefusal(errorCode)
  }
)

test('too little free space is refused', async () => {
  app.services.controls.freeByteCount = 5_000_000

  await expectRefusal('low_storage')
})

test('a cancel after decoding leaves no draft', async () => {
  const controller = new AbortController()
  const { controls, videoThumbnailer } = app.services
  const { writeThumbnail } = videoThumbnailer
  controls.media.hasVideo = true
  videoThumbnailer.writeThumbnail = (request) => {
    controller.abort()
    return writeThumbnail(request)
  }

  await expectRefusal('cancelled', { signal: controller.signal })
})

test('a video whose frame cannot be extracted still imports', async () => {
  app.services.controls.media.hasVideo = true
  app.services.controls.failures.videoThumbnailer = 'unsupported_format'

  expect(getItem(app, await importDraft(app))?.thumbnailUri).toBeNull()
})
