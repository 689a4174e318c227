import { sql } from 'drizzle-orm'
import { beforeEach, expect, test, vi } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'

import {
  importDraft,
  importReadySound,
  launchTestApp,
  readSound,
  type TestApp,
} from '../../../test/support/testApp'
import { changeSpeakerCount } from '../processing/reanalysis'
import { getFeaturesPath, resolveLibraryPath } from './libraryPaths'
import { loadSound, retainSound } from './loadedSounds'
import { deleteSound } from './soundDeletion'
import { renameSound, renameSpeaker, saveViewState } from './soundEditing'

let app: TestApp
let soundId: string
let releaseSound: () => void

function getLoadedSound() {
  const state = app.loadedSounds.getState()[soundId]?.state
  return state?.status === 'ready' ? state : undefined
}

beforeEach(async () => {
  app = await launchTestApp()
  app.services.controls.media.durationMs = 8_000
  soundId = await importReadySound(app)
  releaseSound = retainSound(app, soundId)
  await vi.waitUntil(getLoadedSound, { interval: 1 })
})

test('a sound is kept until its last reference is released', () => {
  const releaseSecondReference = retainSound(app, soundId)
  releaseSound()
  expect(getLoadedSound()).toBeDefined()

  releaseSecondReference()
  expect(app.loadedSounds.getState()).toEqual({})
})

test('the loaded analysis follows stored changes', async () => {
  await changeSpeakerCount(app, soundId, 1)
  renameSpeaker(app, soundId, 0, 'Host')

  expect(getLoadedSound()?.analysis).toEqual(
    (await readSound(app, soundId)).analysis
  )
})

test('a new title or view state keeps the identity of the analysis', () => {
  const analysis = getLoadedSound()?.analysis
  renameSound(app, soundId, 'Renamed')
  saveViewState(app, soundId, { ...DEFAULT_VIEW_STATE, grain: 1 })

  expect(getLoadedSound()).toMatchObject({
    sound: { title: 'Renamed' },
    viewState: { grain: 1 },
  })
  expect(getLoadedSound()?.analysis).toBe(analysis)
})

test('a loaded sound loses a layer that is deleted', async () => {
  const layerSoundId = await importReadySound(app)
  saveViewState(app, soundId, { ...DEFAULT_VIEW_STATE, layerSoundId })
  await deleteSound(app, layerSoundId)

  expect(getLoadedSound()?.viewState.layerSoundId).toBeNull()
})

test('a draft does not load', async () => {
  expect((await loadSound(app, await importDraft(app))).ok).toBe(false)
})

test('a damaged features file is reported', async () => {
  const { fileSystem } = app.services
  await fileSystem.writeFile(
    resolveLibraryPath(fileSystem, getFeaturesPath(soundId)),
    new Uint8Array(20)
  )

  expect(await loadSound(app, soundId)).toMatchObject({
    errorCode: 'damaged_file',
  })
})

test('an unknown stored visualization falls back to the default', async () => {
  app.services.database.run(
    sql`update view_states set visualization = 'removed', grain = 0.9`
  )

  expect((await readSound(app, soundId)).viewState).toEqual({
    ...DEFAULT_VIEW_STATE,
    grain: 0.9,
  })
})
