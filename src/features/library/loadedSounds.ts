import { createStore, type StoreApi } from 'zustand/vanilla'

import { readFeaturesFile } from '@/analysis/featuresFile'
import type { StoredAnalysis } from '@/database/domainSchemas'
import { getAnalysis } from '@/database/repositories/analysisRepository'
import { findSound } from '@/database/repositories/soundRepository'
import { getViewState } from '@/database/repositories/viewStateRepository'
import type { FrameFeatures } from '@/domain/frames'
import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'
import type { Sound, SoundAnalysis } from '@/domain/sound'
import type { ViewState } from '@/domain/viewState'
import type { FileSystem } from '@/services/storage'
import type { Unsubscribe } from '@/services/task'

import type { AppInstance } from '../launch/appInstance'
import { getFeaturesPath, resolveLibraryPath } from './libraryPaths'

export interface LoadedSound {
  sound: Sound
  analysis: SoundAnalysis
  viewState: ViewState
  /** Absolute. */
  wavPath: string
}

export type SoundLoadState =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: ErrorCode }
  | ({ status: 'ready' } & LoadedSound)

interface RetainedSound {
  referenceCount: number
  state: SoundLoadState
}

/** The sounds that screens have open, by ID. */
export type LoadedSoundStore = StoreApi<Partial<Record<string, RetainedSound>>>

export const LOADING_STATE: SoundLoadState = { status: 'loading' }

export function createLoadedSoundStore(): LoadedSoundStore {
  return createStore(() => ({}))
}

export async function readFrames(
  fileSystem: FileSystem,
  soundId: string
): Promise<Result<FrameFeatures>> {
  const path = resolveLibraryPath(fileSystem, getFeaturesPath(soundId))
  // The copy owns its whole buffer, which the returned bytes may not.
  return readFeaturesFile(
    new Uint8Array(await fileSystem.readFile(path)).buffer
  )
}

/** Fails unless the sound is ready and intact. */
export async function loadSound(
  app: AppInstance,
  soundId: string
): Promise<Result<LoadedSound>> {
  const { database, fileSystem } = app.services
  try {
    // The rows are read after the file, so that they include edits made meanwhile.
    const frames = await readFrames(fileSystem, soundId)
    if (!frames.ok) return frames
    const sound = findSound(database, soundId)
    if (sound?.status !== 'ready') {
      return createFailure(
        'unreadable_file',
        `Sound "${soundId}" has status ${sound?.status}`
      )
    }
    return createSuccess({
      sound,
      analysis: { ...getAnalysis(database, soundId), frames: frames.value },
      viewState: getViewState(database, soundId),
      wavPath: resolveLibraryPath(fileSystem, sound.audioPath),
    })
  } catch (error) {
    return createFailure('unreadable_file', String(error))
  }
}

function setLoadState(
  app: AppInstance,
  soundId: string,
  state: SoundLoadState
): void {
  const retained = app.loadedSounds.getState()[soundId]
  if (retained) app.loadedSounds.setState({ [soundId]: { ...retained, state } })
}

function addReferences(app: AppInstance, soundId: string, count: number): void {
  const { [soundId]: retained, ...otherSounds } = app.loadedSounds.getState()
  const referenceCount = (retained?.referenceCount ?? 0) + count
  const state = retained?.state ?? LOADING_STATE
  app.loadedSounds.setState(
    referenceCount > 0
      ? { ...otherSounds, [soundId]: { referenceCount, state } }
      : otherSounds,
    true
  )
}

/** Keeps one shared copy of the sound in `app.loadedSounds` until released. */
export function retainSound(app: AppInstance, soundId: string): Unsubscribe {
  const state = app.loadedSounds.getState()[soundId]?.state
  addReferences(app, soundId, 1)
  if (state === undefined || state.status === 'failed') {
    void loadSound(app, soundId).then((result) =>
      setLoadState(
        app,
        soundId,
        result.ok
          ? { status: 'ready', ...result.value }
          : { status: 'failed', errorCode: result.errorCode }
      )
    )
  }
  return () => addReferences(app, soundId, -1)
}

/** Prefers the shared copy, which saves parsing the rows. Throws as `getAnalysis` does. */
export function getCurrentAnalysis(
  app: AppInstance,
  soundId: string
): StoredAnalysis {
  const state = app.loadedSounds.getState()[soundId]?.state
  return state?.status === 'ready'
    ? state.analysis
    : getAnalysis(app.services.database, soundId)
}

/** Applies a stored change to the shared copy; does nothing if it is not loaded. */
export function updateLoadedSound(
  app: AppInstance,
  soundId: string,
  getChanges: (loaded: LoadedSound) => Partial<LoadedSound>
): void {
  const state = app.loadedSounds.getState()[soundId]?.state
  if (state?.status === 'ready')
    setLoadState(app, soundId, { ...state, ...getChanges(state) })
}

export function updateLoadedAnalysis(
  app: AppInstance,
  soundId: string,
  changes: Partial<StoredAnalysis>
): void {
  updateLoadedSound(app, soundId, ({ analysis }) => ({
    analysis: { ...analysis, ...changes },
  }))
}

/** Fails the shared copies of deleted sounds, and frees them as layers. */
export function unloadDeletedSounds(
  app: AppInstance,
  deletedIds: string[]
): void {
  for (const soundId of Object.keys(app.loadedSounds.getState())) {
    if (deletedIds.includes(soundId)) {
      setLoadState(app, soundId, {
        status: 'failed',
        errorCode: 'unreadable_file',
      })
    }
    updateLoadedSound(app, soundId, ({ viewState }) =>
      deletedIds.some((id) => id === viewState.layerSoundId)
        ? { viewState: { ...viewState, layerSoundId: null } }
        : {}
    )
  }
}
