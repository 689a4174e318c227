import {
  type Camera,
  clampCamera,
  getDirectorCamera,
  type Scene,
} from '@/rendering'

/** The user's view. `zoom` multiplies the director's framing. */
export type CameraAngle = Pick<Camera, 'yaw' | 'pitch' | 'zoom'>

/** What the Viewer showed when the user left it for Export. */
export interface Viewpoint {
  timeMs: number
  /** Null while the director has the camera. */
  angle: CameraAngle | null
}

/** The director's framing without its strikes and swings. */
export function getBaseCamera(scene: Scene, timeMs: number): Camera {
  return getDirectorCamera(scene, timeMs, { reduceMotion: true })
}

/**
 * The camera at the user's `angle`. It still follows the playhead and pulls
 * back at the end, so that the growing sculpture stays in frame.
 */
export function getUserCamera(
  scene: Scene,
  timeMs: number,
  { yaw, pitch, zoom }: CameraAngle
): Camera {
  const baseCamera = getBaseCamera(scene, timeMs)
  return clampCamera({
    ...baseCamera,
    yaw,
    pitch,
    zoom: baseCamera.zoom * zoom,
  })
}
