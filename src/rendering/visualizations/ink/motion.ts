import { clamp, countUntil, lerp, smoothstep } from '../../math'
import type { FrameContext, Plane, PlanePose } from '../../primitives'
import type { BuildContext } from '../../visualization'
import { getPondPoint, PLAYHEAD_RADIUS } from './pond'
import type { Shell } from './shells'
import type { InkSource } from './sources'

export const PREVIEW_GAIN = 0.1
const PREVIEW_FADE_MS = 400
const MAX_GROWTH_MS = 2_200
const WISP_COUNT = 8
const WISP_MS = 1_500
const HOME_DIRECTION: PlanePose['origin'] = [0, 0, 1]
const HIDDEN_POSE: PlanePose = {
  origin: [0, 0, 0],
  xAxis: [0, 0, 0],
  yAxis: [0, 0, 0],
  gain: 0,
}

/** Shortened near the end, so that every shell completes with the sound. */
export function getGrowthMs(birthMs: number, durationMs: number): number {
  return clamp(durationMs - birthMs, 1, MAX_GROWTH_MS)
}

/** Fast at first, like a drop that the water slows. */
export function easeGrowth(age: number): number {
  return 1 - (1 - clamp(age)) ** 3
}

/** The shell waits as a faint preview, then unfurls from the pond. */
export function createShellPlane(shell: Shell, durationMs: number): Plane {
  const { root, birthMs } = shell
  const growthMs = getGrowthMs(birthMs, durationMs)

  function getPose({ timeMs, towardCamera }: FrameContext): PlanePose {
    const ageMs = timeMs - birthMs
    const growth = ageMs < 0 ? 1 : easeGrowth(ageMs / growthMs)
    const pose = shell.getPose(root, growth, towardCamera)
    pose.gain =
      ageMs < 0
        ? PREVIEW_GAIN * smoothstep(0, PREVIEW_FADE_MS, -ageMs)
        : lerp(1.5, 1, growth)
    return pose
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
  { sound, budgetShare }: BuildContext,
  source: InkSource,
  shells: Shell[]
): Plane[] {
  const { durationMs } = sound
  const onsetsMs = sound.onsetsMs.filter(source.containsTime)
  const templates = shells.slice(0, WISP_COUNT * budgetShare)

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
      const pose = shell.getPose(root, 0.55 * easeGrowth(age), towardCamera)
      pose.gain = 1.5 * (1 - age * age)
      return pose
    }

    return { ...HIDDEN_POSE, shapes: [shell.shape], getPose }
  })
}
