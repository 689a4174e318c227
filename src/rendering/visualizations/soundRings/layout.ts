import { estimatePercentiles } from '@/analysis/statistics'

import { clamp, lerp, smoothstep } from '../../math'
import type { PlanePose } from '../../primitives'
import { getMean, integrateTrack, sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const STACK_HEIGHT = 5

export interface Ring extends PlanePose {
  radius: number
}

/** Properties of the whole sound, which make its sculpture recognizable. */
export interface Form {
  /** Radians that the leaning axis turns; higher voices wind tighter. */
  winding: number
  /** The lean of the innermost ring; melodic sounds lean more. */
  lean: number
  /** Lobes around a ring; one more for each onset per second. */
  petalCount: number
  /** Relative to the radius; sustained sounds have deeper petals. */
  petalDepth: number
  /** How late the lean levels off; busier sounds curl into a sphere. */
  leanExponent: number
  /** The offset of a ring's center, relative to its radius; an early or late climax makes a shell. */
  eccentricity: number
}

export function getForm({ sound, features }: BuildContext): Form {
  const [low, median, high] = estimatePercentiles(
    features.getLogPitchTrack(),
    [0.1, 0.5, 0.9]
  )
  const onsetsPerSecond = (1000 * sound.onsetsMs.length) / sound.durationMs
  const sustain = getMean(features.getTrack('rmsDb'))
  return {
    winding: lerp(3.4, 7.5, smoothstep(6.5, 8.6, median)),
    lean: lerp(0.7, 1.3, smoothstep(0.2, 1.2, high - low)),
    leanExponent: lerp(0.95, 0.55, smoothstep(2, 5.5, onsetsPerSecond)),
    eccentricity: 0.55 * (sound.climaxMs / sound.durationMs - 0.5),
    petalCount: clamp(Math.round(2 + onsetsPerSecond), 3, 9),
    petalDepth: lerp(0.01, 0.12, smoothstep(0.45, 0.8, sustain)),
  }
}

/** Returns the pose and radius of the ring at a progress in [0, 1]. */
export function createRingLayout(
  { getPropertyTrack, style }: BuildContext,
  form: Form
): (progress: number) => Ring {
  const height = getPropertyTrack('height', 1 / 18)
  const size = getPropertyTrack('size', 1 / 120)
  const twist = getPropertyTrack('twist', 1 / 24)
  const growth = integrateTrack(size.map((value) => 0.08 + value * value))
  const turn = integrateTrack(twist.map((value) => 0.4 + value))
  const totalGrowth = sampleTrack(growth, 1)
  // In the Instrument style, time also rises along the plates.
  const isStacked = style === 'instrument'

  return (progress) => {
    const extent = sampleTrack(growth, progress) / totalGrowth
    const lean =
      form.lean * (1 - progress) ** form.leanExponent +
      0.36 * (sampleTrack(twist, progress) - 0.5)
    const tilt = isStacked ? 0.3 * lean : lean
    const axisAngle = form.winding * sampleTrack(turn, progress)
    const cos = Math.cos(axisAngle)
    const sin = Math.sin(axisAngle)
    const lift = (sampleTrack(height, progress) - 0.5) * (0.05 + 0.17 * extent)
    const radius = 0.09 + 0.91 * extent ** (isStacked ? 0.6 : 1)
    const offset = isStacked ? 0 : form.eccentricity * radius
    const y = lift + (isStacked ? STACK_HEIGHT * progress : 0)
    return {
      radius,
      origin: [offset * cos, y, offset * sin],
      xAxis: [cos, 0, sin],
      yAxis: [-sin * Math.cos(tilt), -Math.sin(tilt), cos * Math.cos(tilt)],
    }
  }
}
