import { useCallback, useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import {
  cancelAnimation,
  Easing,
  withDecay,
  withTiming,
} from 'react-native-reanimated'

import type { CameraStore } from './cameraStore'
import { useAnimatedNumber } from './useAnimatedNumber'

const RELEASE_DURATION_MS = 700
const INERTIA_DECELERATION = 0.997
const MIN_DRAG_DISTANCE = 6
/** The screen edge that is left to the system's back swipe. */
const BACK_SWIPE_WIDTH = 20
const MAX_TAP_DISTANCE = 12
const DOUBLE_TAP_INTERVAL_MS = 250

export interface CameraGestures {
  gesture: ReturnType<typeof Gesture.Race>
  /** Eases the camera back to the director. */
  releaseCamera(): void
}

/**
 * A drag orbits with inertia, a pinch zooms, a double tap releases the camera,
 * and a single tap calls `onTap`.
 */
export function useCameraGestures(
  camera: CameraStore,
  onTap: () => void
): CameraGestures {
  const applyInertia = useCallback(
    (deltaX: number, deltaY: number) => {
      // A step that was pending during a release must not override the director.
      const { isUserControlled, orbitBy } = camera.getState()
      if (isUserControlled) orbitBy(deltaX, deltaY)
    },
    [camera]
  )
  const inertiaX = useAnimatedNumber(
    useCallback(
      (x, previousX) => applyInertia(x - previousX, 0),
      [applyInertia]
    )
  )
  const inertiaY = useAnimatedNumber(
    useCallback(
      (y, previousY) => applyInertia(0, y - previousY),
      [applyInertia]
    )
  )
  const userWeight = useAnimatedNumber(camera.getState().fadeUserWeight)

  return useMemo(() => {
    const { orbitBy, zoomBy } = camera.getState()

    function stopInertia(): void {
      cancelAnimation(inertiaX)
      cancelAnimation(inertiaY)
    }

    function releaseCamera(): void {
      if (!camera.getState().isUserControlled) return
      stopInertia()
      camera.getState().releaseCamera()
      userWeight.set(1)
      userWeight.set(
        withTiming(0, {
          duration: RELEASE_DURATION_MS,
          easing: Easing.inOut(Easing.cubic),
        })
      )
    }

    const drag = Gesture.Pan()
      .runOnJS(true)
      .withTestId('orbit')
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      .hitSlop({ left: -BACK_SWIPE_WIDTH })
      .onBegin(stopInertia)
      .onChange(({ changeX, changeY }) => orbitBy(changeX, changeY))
      .onEnd(({ velocityX, velocityY }) => {
        const deceleration = INERTIA_DECELERATION
        inertiaX.set(withDecay({ velocity: velocityX, deceleration }))
        inertiaY.set(withDecay({ velocity: velocityY, deceleration }))
      })
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .withTestId('zoom')
      .onChange(({ scaleChange }) => zoomBy(scaleChange))
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_INTERVAL_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(releaseCamera)
    const singleTap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('single-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(onTap)

    return {
      releaseCamera,
      gesture: Gesture.Race(
        Gesture.Simultaneous(drag, pinch),
        Gesture.Exclusive(doubleTap, singleTap)
      ),
    }
  }, [camera, inertiaX, inertiaY, onTap, userWeight])
}
