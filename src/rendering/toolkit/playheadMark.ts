import { smoothstep, type Vector3 } from '../math'
import { HIDDEN_POSE, type Plane, type PlaneShape } from '../primitives'
import type { BuildContext } from '../visualization'
import { getBillboardPose } from './billboard'
import { samplePath } from './points'

const FADE_OUT_MS = 200

export interface PlayheadMark {
  /** Drawn at full size for the loudest frames; the origin is the playhead. */
  shapes: PlaneShape[]
  /** The direction of the shapes' y axis. */
  axis: Vector3
  /** The mark shows only while this speaker talks. */
  speakerIndex: number
  /** The size in silence, relative to the full size. */
  minScale: number
}

/**
 * A camera-facing plane at the playhead that scales with the loudness of each
 * feature frame, so it shows the syllables that a long sculpture averages away.
 */
export function createPlayheadMark(
  { sound, colors, features }: BuildContext,
  playheadPath: Float32Array,
  { shapes, axis, speakerIndex, minScale }: PlayheadMark
): Plane {
  return {
    // A static pose without extent leaves the framing unchanged.
    origin: samplePath(playheadPath, 0),
    xAxis: [0, 0, 0],
    yAxis: [0, 0, 0],
    shapes,
    getPose({ timeMs, towardCamera }) {
      const fade = smoothstep(0, FADE_OUT_MS, sound.durationMs - timeMs)
      if (fade === 0 || colors.getSpeakerIndex(timeMs) !== speakerIndex) {
        return HIDDEN_POSE
      }
      const energy = features.getEnvelope(timeMs) ** 2
      const origin = samplePath(playheadPath, timeMs / sound.durationMs)
      const scale = minScale + (1 - minScale) * energy
      return {
        ...getBillboardPose(origin, axis, towardCamera, scale),
        gain: fade * (0.3 + 0.7 * energy),
      }
    },
  }
}
