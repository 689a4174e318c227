import { createStore, type StoreApi } from 'zustand'

import { clamp } from '@/rendering/math'
import type { AudioPlayer, Playback } from '@/services/media'

/** How often `positionMs` follows the audio clock during playback. */
const POSITION_UPDATE_INTERVAL_MS = 50

type PlaybackStatus = 'paused' | 'playing' | 'scrubbing' | 'ended'

export interface PlaybackSource {
  wavPaths: string[]
  /** The duration of the longest file. */
  durationMs: number
}

export interface PlaybackState {
  status: PlaybackStatus
  positionMs: number
  durationMs: number
  /** True if the latest attempt to play was rejected by the audio player. */
  hasFailed: boolean
  /** Reads the audio clock directly, for callers that run on every frame. */
  readClockMs(): number
  /** Keeps the position and, if playing, continues with the new files. */
  setSource(source: PlaybackSource): void
  /** Restarts from 0 if the status is `ended`. */
  play(): void
  pause(): void
  seek(positionMs: number): void
  /** Moves the position silently until `endScrub`. */
  scrub(positionMs: number): void
  /** Resumes if the scrub began during playback. */
  endScrub(): void
  /** Pauses and closes the audio output; `play` reopens it. */
  release(): void
}

export type PlaybackStore = StoreApi<PlaybackState>

export function createPlaybackStore(audioPlayer: AudioPlayer): PlaybackStore {
  let wavPaths: string[] = []
  let opening: Promise<Playback> | null = null
  /** Set while audio is running; only then does the audio clock advance. */
  let running: Playback | null = null
  /** Incremented by every stop, so that a superseded start does nothing. */
  let generation = 0
  let positionTimer: ReturnType<typeof setInterval> | undefined
  let shouldResumeAfterScrub = false

  return createStore<PlaybackState>((set, get) => {
    function clampPosition(positionMs: number): number {
      return clamp(positionMs, 0, get().durationMs)
    }

    function readClockMs(): number {
      return clampPosition(running?.getPositionMs() ?? get().positionMs)
    }

    function stopAudio(): void {
      generation += 1
      clearInterval(positionTimer)
      running?.pause()
      running = null
    }

    function stopAt(positionMs: number): void {
      stopAudio()
      const hasEnded = positionMs >= get().durationMs
      set({ positionMs, status: hasEnded ? 'ended' : 'paused' })
    }

    function closeOutput(): void {
      // A failed open is reported by startAt, and leaves nothing to close.
      opening?.then((playback) => playback.close()).catch(() => {})
      opening = null
    }

    async function openOutput(): Promise<Playback> {
      const playback = await audioPlayer.openPlayback(wavPaths)
      playback.subscribeToStop((reason) => {
        if (get().status === 'playing') {
          stopAt(reason === 'ended' ? get().durationMs : readClockMs())
        }
      })
      return playback
    }

    async function startAt(positionMs: number): Promise<void> {
      stopAudio()
      const startGeneration = generation
      set({ positionMs, status: 'playing', hasFailed: false })
      try {
        opening ??= openOutput()
        const playback = await opening
        if (generation !== startGeneration) return
        await playback.play(positionMs)
        if (generation !== startGeneration) {
          if (get().status !== 'playing') playback.pause()
          return
        }
        running = playback
        positionTimer = setInterval(
          () => set({ positionMs: readClockMs() }),
          POSITION_UPDATE_INTERVAL_MS
        )
      } catch {
        if (generation !== startGeneration) return
        closeOutput()
        set({ status: 'paused', hasFailed: true })
      }
    }

    function moveTo(positionMs: number, shouldPlay: boolean): void {
      const targetMs = clampPosition(positionMs)
      if (shouldPlay && targetMs < get().durationMs) {
        void startAt(targetMs)
      } else {
        stopAt(targetMs)
      }
    }

    return {
      status: 'paused',
      positionMs: 0,
      durationMs: 0,
      hasFailed: false,
      readClockMs,

      setSource(source) {
        const { status } = get()
        const positionMs =
          status === 'ended' ? source.durationMs : readClockMs()
        stopAudio()
        closeOutput()
        wavPaths = source.wavPaths
        set({ durationMs: source.durationMs })
        moveTo(positionMs, status === 'playing')
      },

      play() {
        moveTo(get().status === 'ended' ? 0 : readClockMs(), true)
      },

      pause() {
        stopAt(readClockMs())
      },

      seek(positionMs) {
        moveTo(positionMs, get().status === 'playing')
      },

      scrub(positionMs) {
        if (get().status !== 'scrubbing') {
          shouldResumeAfterScrub = get().status === 'playing'
          stopAudio()
        }
        set({ positionMs: clampPosition(positionMs), status: 'scrubbing' })
      },

      endScrub() {
        if (get().status === 'scrubbing') {
          moveTo(get().positionMs, shouldResumeAfterScrub)
        }
      },

      release() {
        stopAt(readClockMs())
        closeOutput()
      },
    }
  })
}
