import { createStore, type StoreApi } from 'zustand'

import {
  blendCameras,
  type Camera,
  clampCamera,
  getDirectorCamera,
  HOME_CAMERA,
  type Scene,
} from '@/rendering'

import { type CameraAngle, getBaseCamera, getUserCamera } from './userCamera'

/** A drag across a phone turns the sculpture about half a revolution. */
const RADIANS_PER_POINT = 0.008

interface CameraState {
  /** False from the call of `releaseCamera` on. */
  isUserControlled: boolean
  angle: CameraAngle
  /** The weight of `angle` in the camera; the rest is the director's. */
  userWeight: number
  /** Returns the camera to draw, and stores it as the start of a drag. */
  resolveCamera(scene: Scene, timeMs: number, reduceMotion: boolean): Camera
  /** Overrides the director, and orbits by a drag distance in points. */
  orbitBy(deltaX: number, deltaY: number): void
  /** Overrides the director, and multiplies the zoom. */
  zoomBy(factor: number): void
  /** Ends the override; `fadeUserWeight` then runs the transition. */
  releaseCamera(): void
  fadeUserWeight(userWeight: number): void
}

export type CameraStore = StoreApi<CameraState>

export function createCameraStore(): CameraStore {
  let drawnAngle: CameraAngle = HOME_CAMERA

  return createStore<CameraState>((set, get) => {
    function updateAngle(
      update: (angle: CameraAngle) => Partial<Camera>
    ): void {
      const start = get().isUserControlled ? get().angle : drawnAngle
      const { yaw, pitch, zoom } = clampCamera({
        ...HOME_CAMERA,
        ...start,
        ...update(start),
      })
      set({
        isUserControlled: true,
        userWeight: 1,
        angle: { yaw, pitch, zoom },
      })
    }

    return {
      isUserControlled: false,
      angle: HOME_CAMERA,
      userWeight: 0,

      resolveCamera(scene, timeMs, reduceMotion) {
        const camera = blendCameras(
          getDirectorCamera(scene, timeMs, { reduceMotion }),
          getUserCamera(scene, timeMs, get().angle),
          get().userWeight
        )
        const zoom = camera.zoom / getBaseCamera(scene, timeMs).zoom
        drawnAngle = { ...camera, zoom }
        return camera
      },

      orbitBy: (deltaX, deltaY) =>
        updateAngle(({ yaw, pitch }) => ({
          yaw: yaw + deltaX * RADIANS_PER_POINT,
          pitch: pitch + deltaY * RADIANS_PER_POINT,
        })),

      zoomBy: (factor) => updateAngle(({ zoom }) => ({ zoom: zoom * factor })),

      releaseCamera: () => set({ isUserControlled: false }),

      fadeUserWeight(userWeight) {
        // A drag that interrupts the transition has priority over it.
        if (!get().isUserControlled) set({ userWeight })
      },
    }
  })
}
