/** Turns one period of a waveform into a closed curve in space. */
import { estimatePercentiles } from '@/analysis/statistics'

import { clamp, lerp, smoothstep, TAU } from '../../math'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Harmonic } from './waveform'

/** Voices interleave their petals, and more than this many would crowd. */
const MAX_PETAL_COUNT = 12
/** Evens out the harmonics, whose amplitudes fall with their number. */
const HARMONIC_GAINS = [1, 1.45, 0.75, 0.6, 0.42]

/** Properties of the whole sound, which make its sculpture recognizable. */
export interface Form {
  /** The rotational symmetry; it rises with the pitch. */
  order: number
  /** How often a loop circles the axis; 2 makes a star. */
  winding: number
  /** Radians from the first loop to the last; melodic sounds turn more. */
  turn: number
}

export function getForm({ sound, features }: BuildContext): Form {
  const [low, median, high] = estimatePercentiles(
    features.getLogPitchTrack(),
    [0.1, 0.5, 0.9]
  )
  const order = clamp(
    Math.round(3 + 2.4 * (median - Math.log2(125))),
    3,
    Math.min(7, Math.floor(MAX_PETAL_COUNT / sound.speakers.length))
  )
  const direction = sound.climaxMs < sound.durationMs / 2 ? 1 : -1
  return {
    order,
    winding: order % 2 === 1 && order > 3 ? 2 : 1,
    turn:
      (direction * lerp(2.1, 2.9, smoothstep(0.2, 1.2, high - low))) /
      Math.sqrt(order),
  }
}

/**
 * Returns `pointCount` points of the loop at `progress`, three values each,
 * within a radius of 1; the last point repeats the first.
 *
 * At order 3 this is the delay embedding of the waveform with a delay of a
 * third of its period, seen along the diagonal: harmonics 1 and 4 circle
 * forward, 2 and 5 backward, and 3 lies along the axis. Higher orders keep these
 * roles and raise the frequencies.
 */
export function createKnot(
  { order, winding }: Form,
  harmonics: Harmonic[],
  progress: number,
  pointCount: number
): Float32Array {
  const frequencies = [
    winding,
    winding - order,
    order,
    winding + order,
    winding - 2 * order,
  ]
  const radii = harmonics.map(
    ({ amplitudes }, i) =>
      (HARMONIC_GAINS[i] * sampleTrack(amplitudes, progress) ** 0.6) /
      Math.sqrt(Math.abs(frequencies[i]))
  )
  const total = radii[0] + radii[1] + radii[3] + radii[4] + 1e-9
  const points = new Float32Array(3 * pointCount)
  harmonics.forEach(({ phases }, index) => {
    const frequency = frequencies[index]
    const phase = Math.sign(frequency) * sampleTrack(phases, progress)
    const step = (TAU * frequency) / (pointCount - 1)
    const radius = radii[index] / total
    for (let i = 0; i < pointCount; i++) {
      const angle = phase + step * i
      if (frequency === order) {
        points[3 * i + 2] = (0.34 + radius) * Math.cos(angle)
      } else {
        points[3 * i] += radius * Math.sin(angle)
        points[3 * i + 1] += radius * Math.cos(angle)
      }
    }
  })
  return points
}

/** The knot's outermost point; `angle` is clockwise from the y axis. */
export function findTip(knot: Float32Array): { angle: number; radius: number } {
  let tip = 0
  for (let i = 3; i < knot.length; i += 3) {
    if (knot[i] ** 2 + knot[i + 1] ** 2 > knot[tip] ** 2 + knot[tip + 1] ** 2) {
      tip = i
    }
  }
  return {
    angle: Math.atan2(knot[tip], knot[tip + 1]),
    radius: Math.hypot(knot[tip], knot[tip + 1]),
  }
}
