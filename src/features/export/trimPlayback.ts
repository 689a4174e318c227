import type { TimeRange } from '@/domain/time'
import { clamp } from '@/rendering/math'
import type { Unsubscribe } from '@/services/task'

import type { PlaybackStore } from '../playback/playbackStore'
import type { FrameSource } from '../scene/frameSource'
import type { CameraAngle } from '../scene/userCamera'
import { getExportCamera } from './framePainter'
import { TRIM_STEP_MS } from './trim'

/** Pauses, or plays; from the start if the position is not within `trim`. */
export function toggleTrimPlayback(
  playback: PlaybackStore,
  { startMs, endMs }: TimeRange
): void {
  const { status, positionMs, pause, play, seek } = playback.getState()
  if (status === 'playing') return pause()
  if (positionMs < startMs || positionMs > endMs - TRIM_STEP_MS) seek(startMs)
  play()
}

/** Until unsubscribed, playback that reaches `endMs` pauses there. */
export function stopPlaybackAt(
  playback: PlaybackStore,
  endMs: number
): Unsubscribe {
  return playback.subscribe(({ status, positionMs }) => {
    if (status === 'playing' && positionMs >= endMs) showFrame(playback, endMs)
  })
}

/** Pauses at `timeMs`. */
export function showFrame(playback: PlaybackStore, timeMs: number): void {
  playback.getState().pause()
  playback.getState().seek(timeMs)
}

/** Follows the audio clock, but shows only frames that are within `trim`. */
export function createTrimFrameSource(
  playback: PlaybackStore,
  { startMs, endMs }: TimeRange,
  angle: CameraAngle | null
): FrameSource {
  return {
    subscribe: playback.subscribe,
    readFrame(scene) {
      const { status, readClockMs } = playback.getState()
      const timeMs = clamp(readClockMs(), startMs, endMs - 1)
      return {
        timeMs,
        camera: getExportCamera(scene, timeMs, angle),
        isAnimating: status === 'playing',
      }
    },
  }
}

export function createStillFrameSource(
  timeMs: number,
  angle: CameraAngle | null
): FrameSource {
  return {
    readFrame: (scene) => ({
      timeMs,
      camera: getExportCamera(scene, timeMs, angle),
    }),
  }
}
