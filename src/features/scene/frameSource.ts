import type { Camera, Scene } from '@/rendering'
import type { Unsubscribe } from '@/services/task'

import type { PlaybackStore } from '../playback/playbackStore'

/** The heights that controls cover at the edges of a canvas, in points. */
export interface SceneInsets {
  top: number
  bottom: number
}

export interface FrameState {
  timeMs: number
  camera: Camera
  /** The sculpture is framed between the insets; the default is 0. */
  insets?: SceneInsets
  /** True if the next frame will differ without a call of the listener. */
  isAnimating?: boolean
}

/** Tells a `SceneCanvas` what to draw, outside React's render cycle. */
export interface FrameSource {
  readFrame(scene: Scene): FrameState
  /** Calls `listener` whenever `readFrame` would return something new. */
  subscribe?(listener: () => void): Unsubscribe
}

/** Follows the audio clock of `playback`. */
export function createPlaybackFrameSource(
  playback: PlaybackStore,
  getCamera: (scene: Scene, timeMs: number) => Camera
): Required<FrameSource> {
  return {
    subscribe: playback.subscribe,
    readFrame(scene) {
      const { status, readClockMs } = playback.getState()
      const timeMs = readClockMs()
      return {
        timeMs,
        camera: getCamera(scene, timeMs),
        isAnimating: status === 'playing',
      }
    },
  }
}
