import { countUntil } from '@/domain/time'

import { blendCameras, HOME_CAMERA, type Camera } from './camera'
import { getStrikeEnvelope, MIN_PAUSE_MS } from './cues'
import { lerp, smoothstep, TAU } from './math'
import type { Scene } from './scene'

const DEFAULT_START_ZOOM = 1.5
const END_ZOOM = 1.06
const CLIMAX_ZOOM = 0.92
const CLIMAX_RADIUS_MS = 3_500
const STRIKE_ZOOM = 0.035
const STRIKE_ROLL = 0.008
const SWING_YAW = 0.5
const SWING_MS = 1_400
const ORBIT_YAW = 0.2
const ORBIT_PERIOD_MS = 23_000
const DRIFT_PITCH = 0.16
const DRIFT_MS = 2_500
const MAX_OPENING_MS = 2_200
const MAX_ENDING_MS = 2_500
/** Scales and a second sculpture stay readable only with less movement. */
const INSTRUMENT_MOTION = 0.3
const LAYERED_CLOSE_UP = 0.4

/** Falls from 1 to 0 over the first seconds. */
export function getOpening(durationMs: number, timeMs: number): number {
  return smoothstep(Math.min(MAX_OPENING_MS, durationMs * 0.3), 0, timeMs)
}

/** Rises from 0 to 1 over the last seconds, and is 1 from `durationMs` on. */
export function getCompletion(durationMs: number, timeMs: number): number {
  const endingMs = Math.min(MAX_ENDING_MS, durationMs * 0.4)
  return smoothstep(durationMs - endingMs, durationMs, timeMs)
}

/** 1 at `climaxMs`, and 0 from `CLIMAX_RADIUS_MS` before and after it. */
export function getClimaxWeight(climaxMs: number, timeMs: number): number {
  return smoothstep(CLIMAX_RADIUS_MS, 0, Math.abs(timeMs - climaxMs))
}

/** Alternates between 0 and 1, easing across at each speaker change. */
function getSwing(changesMs: number[], timeMs: number): number {
  const settledCount = countUntil(changesMs, timeMs - SWING_MS, Number)
  let swing = settledCount % 2
  for (let i = settledCount; changesMs[i] < timeMs; i++) {
    const direction = i % 2 === 0 ? 1 : -1
    swing += direction * smoothstep(0, SWING_MS, timeMs - changesMs[i])
  }
  return swing
}

/** Rises slowly during a pause and returns to 0 after it. */
function getDrift({ pauses }: Scene, timeMs: number): number {
  let drift = 0
  let i = countUntil(pauses, timeMs, (pause) => pause.startMs) - 1
  for (; i >= 0 && pauses[i].endMs + DRIFT_MS > timeMs; i--) {
    const { startMs, endMs } = pauses[i]
    const rise = smoothstep(0, DRIFT_MS, timeMs - startMs - MIN_PAUSE_MS)
    drift = Math.max(drift, rise * smoothstep(DRIFT_MS, 0, timeMs - endMs))
  }
  return drift
}

/** Pulls back as the sculpture grows. */
function getCloseUpZoom(scene: Scene, timeMs: number): number {
  const { startZoom = DEFAULT_START_ZOOM } = scene.objects[0].view
  const progress = Math.min(1, timeMs / scene.durationMs)
  const zoom = 1 / lerp(1 / startZoom, 1 / END_ZOOM, progress)
  if (scene.style === 'instrument') return 1
  return scene.objects.length > 1 ? zoom ** LAYERED_CLOSE_UP : zoom
}

/**
 * The automatic camera, continuous in `timeMs`. At time 0 and from
 * `scene.durationMs` on it is `HOME_CAMERA`, so a video loops without a cut.
 * `reduceMotion` removes strikes and swings.
 */
export function getDirectorCamera(
  scene: Scene,
  timeMs: number,
  { reduceMotion = false }: { reduceMotion?: boolean } = {}
): Camera {
  const completion = getCompletion(scene.durationMs, timeMs)
  if (completion === 1) return HOME_CAMERA

  const motion = scene.style === 'instrument' ? INSTRUMENT_MOTION : 1
  const strike = reduceMotion ? 0 : getStrikeEnvelope(scene.strikes, timeMs)
  const swing = reduceMotion
    ? 0
    : getSwing(scene.speakerChangesMs, timeMs) -
      Math.min(scene.speakerChangesMs.length, 0.5)
  const orbit = Math.sin((TAU * timeMs) / ORBIT_PERIOD_MS)
  const climax = getClimaxWeight(scene.climaxMs, timeMs)
  const closeUpZoom =
    getCloseUpZoom(scene, timeMs) * (1 + motion * STRIKE_ZOOM * strike)

  const camera: Camera = {
    yaw: motion * (ORBIT_YAW * orbit + SWING_YAW * swing),
    pitch: motion * DRIFT_PITCH * getDrift(scene, timeMs),
    roll: motion * STRIKE_ROLL * strike,
    zoom: closeUpZoom * (CLIMAX_ZOOM / closeUpZoom) ** climax,
    follow: 1 - climax,
  }
  const opening = getOpening(scene.durationMs, timeMs)
  return blendCameras(camera, HOME_CAMERA, opening + completion)
}
