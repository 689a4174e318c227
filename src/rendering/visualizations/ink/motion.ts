import { countUntil } from '@/domain/time'

import { getOpening } from '../../director'
import { clamp, lerp, smoothstep, type Vector3 } from '../../math'
import {
  HIDDEN_POSE,
  type FrameContext,
  type Plane,
  type PlanePose,
} from '../../primitives'
import type { BuildContext } from '../../visualization'
import { getPondPoint, PLAYHEAD_RADIUS } from './pond'
import type { Shell } from './shell'
import type { InkSource } from './sources'

const PREVIEW_GAIN = 0.12
const PREVIEW_FADE_MS = 400
/** Ink is denser before it has spread. */
const RELEASE_GAIN = 1.5
const MAX_GROWTH_MS = 2_200
const WISP_COUNT = 8
const WISP_MS = 1_500
const ONSET_PEAK_DELAY_MS = 60
const HOME_DIRECTION: Vector3 = [0, 0, 1]

/** Shortened near the end, so that every shell completes with the sound. */
export function getGrowthMs(birthMs: number, durationMs: number): number {
  return clamp(durationMs - birthMs, 1, MAX_GROWTH_MS)
}

/** Fast at first, like a drop that the water slows. */
function easeGrowth(age: number): number {
  return 1 - (1 - clamp(age)) ** 3
}

function applyGain(pose: PlanePose, gain: number): PlanePose {
  pose.gain = gain * (pose.gain ?? 1)
  return pose
}

/** The shell waits as a faint preview, then unfurls from the pond. */
export function createShellPlane(shell: Shell, durationMs: number): Plane {
  const { root, birthMs } = shell
  const growthMs = getGrowthMs(birthMs, durationMs)

  function getPose({ timeMs, towardCamera }: FrameContext): PlanePose {
    const ageMs = timeMs - birthMs
    const growth = ageMs < 0 ? 1 : easeGrowth(ageMs / growthMs)
    const pose = shell.getPose(root, growth, towardCamera)
    return applyGain(
      pose,
      ageMs < 0
        ? lerp(PREVIEW_GAIN, 1, getOpening(durationMs, timeMs)) *
            smoothstep(0, PREVIEW_FADE_MS, -ageMs)
        : lerp(RELEASE_GAIN, 1, growth)
    )
  }

  return {
    ...shell.getPose(root, 1, HOME_DIRECTION),
    shapes: [shell.shape],
    outline: shell.outline,
    getPose,
  }
}

/**
 * Every onset releases a small shell that dissolves, so each syllable moves ink
 * whatever the duration. The planes take the onsets in rotation.
 */
export function createWispPlanes(
  { sound, features, budgetShare }: BuildContext,
  source: InkSource,
  shells: Shell[]
): Plane[] {
  const { durationMs } = sound
  const onsetsMs = sound.onsetsMs.filter(source.containsTime)
  const templates = shells
    .slice()
    .sort((a, b) => Math.abs(b.tip[1]) - Math.abs(a.tip[1]))
    .slice(0, WISP_COUNT * budgetShare)

  return templates.map((shell, slot) => {
    const releasesMs = onsetsMs.filter((_, i) => i % templates.length === slot)

    function getPose({ timeMs, towardCamera }: FrameContext): PlanePose {
      const index = countUntil(releasesMs, timeMs, Number) - 1
      if (index < 0) return HIDDEN_POSE
      const releaseMs = releasesMs[index]
      const nextMs = releasesMs[index + 1] ?? durationMs
      const age = (timeMs - releaseMs) / clamp(nextMs - releaseMs, 1, WISP_MS)
      if (age >= 1) return HIDDEN_POSE
      const root = getPondPoint(releaseMs / durationMs, PLAYHEAD_RADIUS)
      const loudness = features.getEnvelope(releaseMs + ONSET_PEAK_DELAY_MS)
      const travelDistance = lerp(0.15, 0.5, loudness)
      const pose = shell.getPose(
        root,
        travelDistance * easeGrowth(age),
        towardCamera
      )
      return applyGain(pose, RELEASE_GAIN * (1 - age) ** 1.3)
    }

    return {
      ...HIDDEN_POSE,
      shapes: [shell.shape],
      outline: new Float32Array(0),
      getPose,
    }
  })
}
