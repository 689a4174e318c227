import { clamp, lerp, TAU } from './math'

/** A view relative to the scene's home view. Angles are radians. */
export interface Camera {
  /** Positive turns the near side of the sculpture to the right. */
  yaw: number
  /** Positive turns the near side down, which shows the top. */
  pitch: number
  roll: number
  /** 1 fits the finished sculpture into the subject rectangle. */
  zoom: number
  /** The fixed point of the zoom: 0 is the center, 1 is the playhead. */
  follow: number
}

export const HOME_CAMERA: Camera = {
  yaw: 0,
  pitch: 0,
  roll: 0,
  zoom: 1,
  follow: 0,
}

const MIN_ZOOM = 0.6
export const MAX_ZOOM = 4
export const MAX_PITCH = 1.3

/** Interpolates from `from` (weight 0) to `to`, by the shorter turn in yaw. */
export function blendCameras(from: Camera, to: Camera, weight: number): Camera {
  const turnCount = Math.round((to.yaw - from.yaw) / TAU)
  return {
    yaw: lerp(from.yaw, to.yaw - turnCount * TAU, weight),
    pitch: lerp(from.pitch, to.pitch, weight),
    roll: lerp(from.roll, to.roll, weight),
    zoom: from.zoom * (to.zoom / from.zoom) ** weight,
    follow: lerp(from.follow, to.follow, weight),
  }
}

export function clampCamera(camera: Camera): Camera {
  return {
    ...camera,
    pitch: clamp(camera.pitch, -MAX_PITCH, MAX_PITCH),
    zoom: clamp(camera.zoom, MIN_ZOOM, MAX_ZOOM),
  }
}
