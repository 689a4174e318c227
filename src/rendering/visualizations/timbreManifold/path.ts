/** Lays the timbre axes out as a path that loops evenly from start to end. */
import type { VisualProperty } from '@/domain/viewState'

import { lerp, smoothstep, TAU } from '../../math'
import { resampleFrames } from '../../toolkit/features'
import {
  getMean,
  getVariance,
  smoothTrack,
  standardizeTrack,
  type Track,
} from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { TimbreAxis } from './timbreSpace'

/** The smoothing of the first and last traces, as fractions of the duration. */
export const FINE_SIGMA = 1 / 135
const COARSE_SIGMA = 1 / 42
/** Slower changes place the petals, and faster ones shape them. */
const TREND_SIGMA = 1 / 36
const PETAL_RADIUS = 0.245
/** The standard deviations of the trend. */
const TREND_HEIGHTS = { glow: 0.56, instrument: 0.36 }
const TREND_WIDTH = 0.25
/** Exaggerates the distance between voices. */
const SPEAKER_SEPARATION = 1.5
const MAX_LEAN = 0.9
const MAX_DEVIATION = 2.4

export type Path = [x: Track, y: Track, z: Track]

/** Standardizes, and compresses outliers, which would shrink the rest. */
function limitTrack(track: Track): Track {
  return standardizeTrack(track, 1e-9).map(
    (value) => MAX_DEVIATION * Math.tanh(value / MAX_DEVIATION)
  )
}

function getSlope(track: Track): Track {
  const lastIndex = track.length - 1
  const differences = track.map(
    (_, i) => track[i < lastIndex ? i + 1 : i] - track[i > 0 ? i - 1 : i]
  )
  return standardizeTrack(smoothTrack(differences, 0.6 * FINE_SIGMA), 1e-9)
}

/** The fast changes within each voice, as loops of similar size. */
function createLoops(axes: TimbreAxis[]): Track[] {
  const [first, second, third] = axes.map(({ residual }) => {
    const trend = smoothTrack(residual, TREND_SIGMA)
    return standardizeTrack(
      residual.map((value, i) => value - trend[i]),
      1e-9
    )
  })
  // A coordinate against a slope turns each reversal into a round loop.
  const [firstSlope, secondSlope] = [first, second].map(getSlope)
  const loops = [
    second.map((value, i) => 0.5 * value + 0.48 * firstSlope[i]),
    first.map((value) => 1.5 * value),
    third.map((value, i) => 0.6 * value + 0.45 * secondSlope[i]),
  ]
  const power = smoothTrack(
    first.map((_, i) => loops[0][i] ** 2 + loops[1][i] ** 2 + third[i] ** 2),
    TREND_SIGMA
  )
  const gains = power.map((value) => (value / 3 + 1e-3) ** -0.42)
  return loops.map((track) => track.map((value, i) => value * gains[i]))
}

/** Where timbre has little trend, a rising helix spreads the petals instead. */
function createTrend(axes: TimbreAxis[]): Track[] {
  // The path moves quickly from one voice's cloud to the next.
  const trends = axes.map(({ track, residual }) => {
    const speakerMeans = smoothTrack(
      track.map((value, i) => value - residual[i]),
      FINE_SIGMA
    )
    return smoothTrack(residual, TREND_SIGMA).map(
      (value, i) => value + SPEAKER_SEPARATION * speakerMeans[i]
    )
  })
  const trendShare =
    getVariance(trends[0]) / (getVariance(axes[0].track) + 1e-12)
  const weight = lerp(0.2, 0.68, smoothstep(0.35, 0.8, trendShare))
  const helix = [
    (progress: number) => 3.5 * (progress - 0.5),
    (progress: number) => 1.4 * Math.sin(1.5 * TAU * progress),
    (progress: number) => 1.4 * Math.cos(1.5 * TAU * progress),
  ]
  return trends.map((trend, axis) => {
    const { length } = trend
    const guide = trend.map((_, i) => helix[axis](i / length))
    return blendTracks(limitTrack(trend), guide, 1 - weight)
  })
}

/** Flips `track`, whose sign is arbitrary, so that it does not cancel `guide`. */
function blendTracks(track: Track, guide: Track, guideWeight: number): Track {
  const sign = getMean(track.map((value, i) => value * guide[i])) < 0 ? -1 : 1
  return limitTrack(
    track.map((value, i) => lerp(sign * value, guide[i], guideWeight))
  )
}

function createFinePath(
  { getPropertyTrack, style }: BuildContext,
  axes: TimbreAxis[]
): Path {
  const { length } = axes[0].track

  function getSmoothTrack(property: VisualProperty): Track {
    const track = getPropertyTrack(property, TREND_SIGMA)
    return smoothTrack(resampleFrames(track, { length }), FINE_SIGMA)
  }

  const size = getSmoothTrack('size')
  const twist = getSmoothTrack('twist')
  const height = standardizeTrack(getSmoothTrack('height'), 0.05)

  const [loopX, loopY, loopZ] = createLoops(axes)
  const [firstTrend, trendX, trendZ] = createTrend(axes)
  const trendY = blendTracks(firstTrend, height, 0.2)

  const path: Path = [size.slice(), size.slice(), size.slice()]
  for (let i = 0; i < length; i++) {
    const radius = PETAL_RADIUS * (0.2 + 1.6 * size[i])
    // Petals lean away from the vertical axis, like leaves on a stem.
    const lean =
      MAX_LEAN * Math.tanh(1.5 * trendX[i]) * Math.tanh(trendY[i] + 1.2)
    const cos = radius * Math.cos(lean)
    const sin = radius * Math.sin(lean)
    const x = TREND_WIDTH * trendX[i] + cos * loopX[i] + sin * loopY[i]
    const z = TREND_WIDTH * trendZ[i] + radius * loopZ[i]
    const angle = 3 * (twist[i] - 0.5)
    path[0][i] = x * Math.cos(angle) + z * Math.sin(angle)
    path[1][i] =
      TREND_HEIGHTS[style] * trendY[i] + cos * loopY[i] - sin * loopX[i]
    path[2][i] = z * Math.cos(angle) - x * Math.sin(angle)
  }
  return path
}

/** Returns `count` traces; each is the one before it, smoothed further. */
export function createTraces(
  context: BuildContext,
  axes: TimbreAxis[],
  count: number
): Path[] {
  const ratio = (COARSE_SIGMA / FINE_SIGMA) ** (1 / (count - 1))
  const traces = [createFinePath(context, axes)]
  for (let i = 0; i < count - 1; i++) {
    const sigma = FINE_SIGMA * ratio ** i * Math.sqrt(ratio * ratio - 1)
    const [x, y, z] = traces[i].map((track) => smoothTrack(track, sigma))
    traces.push([x, y, z])
  }
  return traces
}
