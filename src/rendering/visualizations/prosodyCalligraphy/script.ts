/** The path and pressure of the brush down one column. */
import { clamp, lerp, smoothstep, TAU } from '../../math'
import { sampleTrack, smoothTrack, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { BrushPoint } from './brush'
import { getColumnTimeMs, type Column } from './columns'
import { createGesture } from './gesture'
import type { Handwriting } from './handwriting'
import type { ColumnLayout } from './layout'

/** Relative to the reach of a loop, at a turbulence of 1. */
const TREMOR_AMPLITUDE = 0.035
const TREMORS_PER_LOOP = 6
/** Radians from the x axis, before twist. */
const NIB_ANGLE = -0.75
const PROPERTY_SIGMA = 1 / 1000

export interface Script {
  column: Column
  layout: ColumnLayout
  points: BrushPoint[]
  strokeCount: number
}

/** The indexes at which the brush is reloaded: the ends and pressure minima. */
function findStrokeBounds(pressure: Track): number[] {
  const bounds = [0]
  for (let i = 1; i < pressure.length - 1; i++) {
    const value = pressure[i]
    if (value < pressure[i - 1] && value <= pressure[i + 1]) bounds.push(i)
  }
  return [...bounds, pressure.length]
}

function createDryness(bounds: number[], pointCount: number): Track {
  const dryness = new Float32Array(pointCount)
  for (let stroke = 1; stroke < bounds.length; stroke++) {
    const start = bounds[stroke - 1]
    const length = bounds[stroke] - start
    for (let i = 0; i < length; i++) {
      dryness[start + i] = smoothstep(0.2, 0.85, i / length)
    }
  }
  return smoothTrack(dryness, 1.5 / pointCount)
}

export function createScript(
  { sound, features, getPropertyTrack }: BuildContext,
  { slant, roundness }: Handwriting,
  column: Column,
  layout: ColumnLayout
): Script {
  const { pointCount, loopCount } = layout
  const progresses = new Float32Array(pointCount).map(
    (_, i) => getColumnTimeMs(column, i / (pointCount - 1)) / sound.durationMs
  )

  /** `sigma` is in loops. */
  function selectSmoothed(track: Track, sigma: number): Track {
    const values = progresses.map((progress) => sampleTrack(track, progress))
    return smoothTrack(values, sigma / loopCount)
  }

  const loudness = selectSmoothed(features.getTrack('rmsDb'), 0.04)
  const height = selectSmoothed(getPropertyTrack('height', PROPERTY_SIGMA), 0)
  const size = selectSmoothed(getPropertyTrack('size', PROPERTY_SIGMA), 0.13)
  const gain = selectSmoothed(
    getPropertyTrack('intensity', PROPERTY_SIGMA),
    0.1
  )
  const hue = selectSmoothed(getPropertyTrack('hue', PROPERTY_SIGMA), 0.1)
  const twist = selectSmoothed(getPropertyTrack('twist', PROPERTY_SIGMA), 0.35)
  const turbulence = selectSmoothed(
    getPropertyTrack('turbulence', PROPERTY_SIGMA),
    0.03
  )
  const emphasis = smoothTrack(loudness, 0.4 / loopCount)
  const { real, imaginary } = createGesture(
    height.map((value, i) => value + 0.4 * loudness[i]),
    loopCount
  )

  // The hand presses on the stroke that sweeps down and to the left.
  const pressure = smoothTrack(
    size.map(
      (value, i) =>
        (0.12 + 1.1 * value ** 1.2) *
        lerp(0.2, 1, smoothstep(-0.75, 0.55, imaginary[i] + 0.3 * real[i]))
    ),
    0.04 / loopCount
  )
  const bounds = findStrokeBounds(pressure)
  const dryness = createDryness(bounds, pointCount)

  const points = Array.from({ length: pointCount }, (_, i): BrushPoint => {
    const fraction = i / (pointCount - 1)
    const taper =
      smoothstep(0, 0.25, fraction * loopCount) *
      smoothstep(0, 0.6, (1 - fraction) * loopCount)
    const loopAmplitude =
      layout.halfWidth *
      (0.72 + 0.45 * emphasis[i]) *
      (0.6 + 0.4 * Math.sin(Math.PI * fraction))
    const spine = layout.getSpinePoint(fraction)
    const swing = loopAmplitude * real[i]
    const lift = loopAmplitude * imaginary[i]
    const tremor = TREMOR_AMPLITUDE * loopAmplitude * turbulence[i] ** 2
    const tremorPhase = TAU * TREMORS_PER_LOOP * loopCount * fraction
    const nibAngle = NIB_ANGLE + 2.2 * (twist[i] - 0.5)
    const nibLength = layout.brushWidth * pressure[i] * taper
    return {
      x: spine[0] + swing + tremor * Math.sin(tremorPhase),
      y:
        spine[1] +
        (slant + 1.1 * (twist[i] - 0.5)) * swing +
        roundness * lift +
        tremor * Math.cos(tremorPhase),
      z: spine[2] + 0.8 * lift,
      nibX: nibLength * Math.cos(nibAngle),
      nibY: nibLength * Math.sin(nibAngle),
      nibZ: nibLength * 0.5,
      dryness: dryness[i],
      turbulence: clamp(1.9 * turbulence[i]),
      speakerIndex: column.clock.speakerIndex,
      hueShift: layout.hueShift + 3 * (hue[i] - 0.5),
      intensity: 0.15 + 9.6 * gain[i] ** 3,
      timeMs: progresses[i] * sound.durationMs,
    }
  })
  return { column, layout, points, strokeCount: bounds.length - 1 }
}
