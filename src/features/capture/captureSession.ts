import uuid from 'react-native-uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createFailure, type Result } from '@/domain/result'
import { MAX_DURATION_MS } from '@/domain/sound'
import type { Recording } from '@/services/media'
import type { Unsubscribe } from '@/services/task'

import type { AppInstance } from '../launch/appInstance'
import { discardPath } from '../library/libraryFiles'
import { getRecordingPath, resolveLibraryPath } from '../library/libraryPaths'
import {
  isStorageLow,
  RESERVED_BYTE_COUNT,
  runStorageTask,
} from '../library/storageErrors'
import { processSound } from '../processing/processSound'
import {
  appendLevel,
  INITIAL_CAPTURE_STATE,
  type CaptureState,
  type StopReason,
} from './captureState'
import { saveRecording } from './saveRecording'

/** The reserve, and about 100 s of 48 kHz mono audio. */
const START_BYTE_COUNT = RESERVED_BYTE_COUNT + 10_000_000
const STORAGE_CHECK_INTERVAL_MS = 5_000

/** No method rejects; one that does not apply to the current phase does nothing. */
export interface CaptureSession {
  store: StoreApi<CaptureState>
  /** Also starts again after `denied` or `failed`. */
  start(): Promise<void>
  pause(): void
  resume(): void
  /** Saves the recording and starts its processing. */
  stop(): Promise<void>
  /** Discards the recording. */
  cancel(): Promise<void>
}

interface ActiveRecording {
  soundId: string
  recording: Recording
  releaseWakeLock: () => void
  unsubscribeFromForeground: Unsubscribe
}

export function createCaptureSession(app: AppInstance): CaptureSession {
  const { appLifecycle, audioRecorder, display, fileSystem, permissions } =
    app.services
  const store = createStore<CaptureState>(() => INITIAL_CAPTURE_STATE)
  let active: ActiveRecording | null = null
  let pendingStart: Promise<void> | null = null
  /** Set by a stop or cancel that arrives before the recorder has started. */
  let isStartAborted = false

  function getDirectory(soundId: string): string {
    return resolveLibraryPath(fileSystem, getRecordingPath(soundId))
  }

  function handleLevel(level: number, recordedMs: number): void {
    const state = store.getState()
    if (state.phase !== 'recording') return
    store.setState({
      elapsedMs: Math.min(recordedMs, MAX_DURATION_MS),
      levels: appendLevel(state, level, recordedMs),
    })
    if (recordedMs >= MAX_DURATION_MS) {
      void stopAndSave('max_duration')
    } else if (
      Math.floor(recordedMs / STORAGE_CHECK_INTERVAL_MS) >
      Math.floor(state.elapsedMs / STORAGE_CHECK_INTERVAL_MS)
    ) {
      void stopIfStorageIsLow()
    }
  }

  /** Stops before the disk is full, while the sound can still be stored. */
  async function stopIfStorageIsLow(): Promise<void> {
    if (await isStorageLow(fileSystem)) await stopAndSave('low_storage')
  }

  async function handleInterruption(): Promise<void> {
    await pendingStart
    await stopAndSave(
      (await isStorageLow(fileSystem)) ? 'low_storage' : 'interruption'
    )
  }

  async function openRecorder(soundId: string): Promise<Result<Recording>> {
    if (await isStorageLow(fileSystem, START_BYTE_COUNT))
      return createFailure('low_storage')
    if (isStartAborted) return createFailure('cancelled')
    await fileSystem.createDirectory(getDirectory(soundId))
    return audioRecorder.startRecording(getDirectory(soundId), {
      onLevel: handleLevel,
      onInterruption: () => void handleInterruption(),
    })
  }

  async function startRecording(): Promise<void> {
    store.setState(INITIAL_CAPTURE_STATE)
    const isGranted = await permissions
      .requestPermission('microphone')
      .catch(() => false)
    if (!isGranted) return store.setState({ phase: 'denied' })

    // Android reports its permission prompt as the background, so subscribe after it.
    const unsubscribeFromForeground = appLifecycle.subscribeToForeground(
      async (isInForeground) => {
        await pendingStart
        if (!isInForeground) await stopAndSave('background')
      }
    )
    const soundId = uuid.v4()
    const result = await runStorageTask(fileSystem, () => openRecorder(soundId))
    if (result.ok) {
      active = {
        soundId,
        recording: result.value,
        releaseWakeLock: display.acquireWakeLock(),
        unsubscribeFromForeground,
      }
      return store.setState({ phase: 'recording' })
    }
    unsubscribeFromForeground()
    await discardPath(fileSystem, getDirectory(soundId))
    store.setState(
      result.errorCode === 'cancelled'
        ? { phase: 'cancelled' }
        : { phase: 'failed', errorCode: result.errorCode }
    )
  }

  /** Returns the ID of the recording that this call ended, if there was one. */
  async function closeRecorder(
    changes: Partial<CaptureState>
  ): Promise<string | null> {
    if (active === null) return null
    const { soundId, recording, releaseWakeLock, unsubscribeFromForeground } =
      active
    active = null
    store.setState(changes)
    unsubscribeFromForeground()
    // After a failed close, the samples written so far are still in the file.
    await recording.stop().catch(() => undefined)
    releaseWakeLock()
    return soundId
  }

  async function stopAndSave(stopReason: StopReason): Promise<void> {
    const soundId = await closeRecorder({ phase: 'saving', stopReason })
    if (soundId === null) return
    const result = await saveRecording(app, soundId)
    if (!result.ok)
      return store.setState({ phase: 'failed', errorCode: result.errorCode })
    void processSound(app, soundId)
    store.setState({ phase: 'saved', soundId })
  }

  async function abortStart(): Promise<void> {
    isStartAborted = true
    await pendingStart
  }

  return {
    store,
    async start() {
      isStartAborted = false
      if (active !== null || store.getState().phase === 'saving') return
      pendingStart ??= startRecording().finally(() => (pendingStart = null))
      await pendingStart
    },
    pause() {
      if (store.getState().phase !== 'recording') return
      active?.recording.pause()
      store.setState({ phase: 'paused' })
    },
    resume() {
      if (store.getState().phase !== 'paused') return
      active?.recording.resume()
      store.setState({ phase: 'recording' })
    },
    async stop() {
      await abortStart()
      // A start() during the wait takes precedence, as in React's Strict Mode.
      if (isStartAborted) await stopAndSave('user')
    },
    async cancel() {
      await abortStart()
      const soundId = await closeRecorder({ phase: 'cancelled' })
      if (soundId !== null) await discardPath(fileSystem, getDirectory(soundId))
    },
  }
}
