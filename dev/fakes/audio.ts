import type {
  AudioPlayer,
  AudioRecorder,
  PlaybackStopReason,
} from '@/services/media'
import type { FileSystem } from '@/services/storage'

import type { FakeControls } from './controls'
import { createEmitter } from './emitter'
import { runUnlessFailing } from './task'
import { createSilentWav } from '../support/wav'
import { readWavDurationMs } from '../support/wavDuration'

/** Records silence for as long as `controls.audioClock` advances. */
export function createFakeAudioRecorder(
  controls: FakeControls,
  fileSystem: FileSystem
): AudioRecorder {
  return {
    startRecording: (outputDirectory, listener) =>
      runUnlessFailing(controls, 'audioRecorder', async () => {
        const wavPath = `${outputDirectory}/recording.wav`
        let recordedMs = 0
        let isPaused = false
        let lastWrite = fileSystem.writeFile(wavPath, createSilentWav(0))
        await lastWrite

        const unsubscribeFromClock = controls.audioClock.subscribe(
          (elapsedMs) => {
            if (isPaused) return
            recordedMs += elapsedMs
            lastWrite = fileSystem
              .writeFile(wavPath, createSilentWav(recordedMs))
              .catch(() => listener.onInterruption())
            listener.onLevel(
              0.02 + 0.2 * Math.sin(recordedMs / 170) ** 2,
              recordedMs
            )
          }
        )
        const unsubscribeFromInterruption =
          controls.audioInterruption.subscribe(() => listener.onInterruption())

        return {
          pause: () => void (isPaused = true),
          resume: () => void (isPaused = false),
          async stop() {
            unsubscribeFromClock()
            unsubscribeFromInterruption()
            await lastWrite
          },
        }
      }),
  }
}

/** Plays for as long as `controls.audioClock` advances. */
export function createFakeAudioPlayer(
  controls: FakeControls,
  fileSystem: FileSystem
): AudioPlayer {
  return {
    async openPlayback(wavPaths) {
      const durationsMs = await Promise.all(
        wavPaths.map((path) => readWavDurationMs(fileSystem, path))
      )
      const durationMs = Math.max(...durationsMs)
      const state = {
        wavPaths,
        positionMs: 0,
        isPlaying: false,
        isClosed: false,
      }
      const stopEmitter = createEmitter<PlaybackStopReason>()
      controls.calls.playbacks.push(state)

      function stopPlayback(reason: PlaybackStopReason): void {
        if (!state.isPlaying) return
        state.isPlaying = false
        stopEmitter.emit(reason)
      }

      controls.audioInterruption.subscribe(() => stopPlayback('interrupted'))
      controls.audioClock.subscribe((elapsedMs) => {
        if (!state.isPlaying) return
        state.positionMs = Math.min(durationMs, state.positionMs + elapsedMs)
        if (state.positionMs === durationMs) stopPlayback('ended')
      })

      return {
        play: async (positionMs) =>
          void Object.assign(state, { positionMs, isPlaying: true }),
        pause: () => void (state.isPlaying = false),
        getPositionMs: () => state.positionMs,
        subscribeToStop: stopEmitter.subscribe,
        close: async () =>
          void Object.assign(state, { isPlaying: false, isClosed: true }),
      }
    },
  }
}
