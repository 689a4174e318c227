import { expect } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import {
  createCaptureSession,
  type CaptureSession,
} from '@/features/capture/captureSession'
import { importFile } from '@/features/import/importFile'
import { createAppInstance } from '@/features/launch/appInstance'
import { launchApp } from '@/features/launch/launchApp'
import { deleteAllSounds, deleteSound } from '@/features/library/soundDeletion'
import {
  renameSound,
  renameSpeaker,
  saveViewState,
} from '@/features/library/soundEditing'
import { storeThumbnail } from '@/features/library/thumbnails'
import { processSound } from '@/features/processing/processSound'
import { changeSpeakerCount } from '@/features/processing/reanalysis'

import { addExport } from '../support/exportFixture'
import {
  getItem,
  importDraft,
  importReadySound,
  listTitles,
  readSound,
  waitForProcessing,
  type TestApp,
} from '../support/testApp'
import { testFaults } from './faultSuite'

const RECORDED_MS = 2_000

async function recordAudio(app: TestApp): Promise<CaptureSession> {
  const session = createCaptureSession(app)
  await session.start()
  app.services.controls.audioClock.emit(RECORDED_MS)
  return session
}

function listRecordedDurations(app: TestApp): number[] {
  return app.library
    .getState()
    .items.filter((item) => item.source === 'recording')
    .map((item) => item.durationMs)
}

testFaults('importing a video', {
  runAction(app) {
    app.services.controls.media.hasVideo = true
    return importFile(app, { uri: 'file:///Clip.mp4', name: 'Clip.mp4' })
  },
  verify(app, { outcome }) {
    expect(listTitles(app).includes('Clip')).toBe(outcome.ok)
  },
})

testFaults('processing', {
  prepare: (app) => importDraft(app),
  runAction: (app, _soundId, draftId) => processSound(app, draftId),
  verify(app, { context: draftId }) {
    expect(getItem(app, draftId)?.status).toBe('ready')
  },
})

testFaults('starting a recording', {
  async runAction(app) {
    const session = createCaptureSession(app)
    await session.start()
    await session.cancel()
  },
  verify: (app) => expect(listRecordedDurations(app)).toEqual([]),
})

testFaults('stopping a recording', {
  prepare: recordAudio,
  runAction: (_app, _soundId, session) => session.stop(),
  verify: (app) => expect(listRecordedDurations(app)).toEqual([RECORDED_MS]),
})

testFaults('a launch that installs an example and recovers a recording', {
  exampleNames: ['solo'],
  async prepare(app) {
    await recordAudio(app)
    const { fileSystem } = app.services
    await fileSystem.removePath(
      `${fileSystem.libraryDirectory}/${getItem(app, 'example-solo')?.audioPath}`
    )
  },
  async runAction({ services }) {
    const app = createAppInstance(services)
    await launchApp(app)
    await waitForProcessing(app)
  },
  verify(app) {
    expect(listRecordedDurations(app)).toEqual([RECORDED_MS])
    expect(getItem(app, 'example-solo')?.status).toBe('ready')
  },
})

testFaults('renaming', {
  runAction: async (app, soundId) => renameSound(app, soundId, 'Renamed'),
  verify(app, { outcome }) {
    expect(listTitles(app)).toEqual([outcome.ok ? 'Renamed' : 'Finished'])
  },
})

testFaults('changing the speaker count', {
  prepare: async (app, soundId) => renameSpeaker(app, soundId, 0, 'Host'),
  runAction: (app, soundId) => changeSpeakerCount(app, soundId, 1),
  async verify(app, { soundId }) {
    const { speakers, transcript } = (await readSound(app, soundId)).analysis
    expect(speakers[0].label).toBe('Host')
    expect(transcript.lines).not.toEqual([])
  },
})

testFaults('storing a thumbnail', {
  runAction: (app, soundId) =>
    storeThumbnail(app, { soundId, thumbnailKey: 'key' }, (outputPath) =>
      app.services.viewCapturer.captureView(
        { current: null },
        { outputPath, format: 'jpg' }
      )
    ),
})

testFaults('deleting a sound that is a layer and has an export', {
  async prepare(app, soundId) {
    const layerSoundId = await importReadySound(app)
    saveViewState(app, soundId, { ...DEFAULT_VIEW_STATE, layerSoundId })
    await addExport(app.services, layerSoundId)
    return layerSoundId
  },
  runAction: (app, _soundId, layerSoundId) => deleteSound(app, layerSoundId),
  async verify(app, { soundId, context: layerSoundId, outcome }) {
    expect(getItem(app, layerSoundId) === undefined).toBe(outcome.ok)
    expect((await readSound(app, soundId)).viewState.layerSoundId).toBe(
      outcome.ok ? null : layerSoundId
    )
  },
})

testFaults('deleting all sounds', {
  deletesSound: true,
  prepare: (app, soundId) => addExport(app.services, soundId),
  runAction: deleteAllSounds,
  verify: (app, { outcome }) =>
    expect(listTitles(app)).toEqual(outcome.ok ? [] : ['Finished']),
})
