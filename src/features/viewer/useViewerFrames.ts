import { useMemo } from 'react'

import { useServices } from '@/services/ServicesContext'

import {
  createPlaybackFrameSource,
  type FrameSource,
  type FrameState,
  type SceneInsets,
} from '../scene/frameSource'
import { useAnimatedInsets } from '../scene/useAnimatedInsets'
import { createStrikeDetector } from './strikeHaptics'
import { useAccessibilitySetting } from './useAccessibilitySetting'
import type { ViewerSession } from './useViewerSession'

export interface ViewerFrames {
  frameSource: FrameSource
  onFrame(frame: FrameState): void
}

/** Combines the audio clock, the camera and `targetInsets` for a canvas. */
export function useViewerFrames(
  { scene, playback, camera }: ViewerSession,
  targetInsets: SceneInsets
): ViewerFrames {
  const { haptics } = useServices()
  const insets = useAnimatedInsets(targetInsets)
  const isMotionReduced = useAccessibilitySetting('reduceMotion')

  const frameSource = useMemo<FrameSource>(() => {
    const { readFrame } = createPlaybackFrameSource(
      playback,
      (drawnScene, timeMs) =>
        camera.getState().resolveCamera(drawnScene, timeMs, isMotionReduced)
    )
    return {
      readFrame: (drawnScene) => ({
        ...readFrame(drawnScene),
        insets: insets.getState(),
      }),
      subscribe(listener) {
        const subscriptions = [playback, camera, insets].map((store) =>
          store.subscribe(listener)
        )
        return () => subscriptions.forEach((unsubscribe) => unsubscribe())
      },
    }
  }, [playback, camera, insets, isMotionReduced])

  const detectStrike = useMemo(
    () =>
      createStrikeDetector(scene.strikes, () => haptics.playEffect('strike')),
    [scene, haptics]
  )

  return {
    frameSource,
    onFrame({ timeMs, isAnimating }) {
      if (isAnimating && !isMotionReduced) detectStrike(timeMs)
    },
  }
}
