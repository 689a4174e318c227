/**
 * Ridges cross the terrain, one for each time step. They are edge-on from the
 * side, so lengthwise slices replace them there.
 */
import { clamp, lerp, smoothstep, type Vector3 } from '../../math'
import { HIDDEN_POSE, type FrameContext, type Plane } from '../../primitives'
import type { BuildContext } from '../../visualization'
import { createProfileShapes } from './profileShapes'
import type { Shading } from './shading'
import { getDepth, getSlide, type Terrain } from './terrain'

const X_AXIS: Vector3 = [1, 0, 0]
const Y_AXIS: Vector3 = [0, 1, 0]
const Z_AXIS: Vector3 = [0, 0, 1]
const SLICE_COUNT = 64
/** The number of ridges that are rising ahead of the playhead. */
const RISING_COUNT = 4
/** How far full loudness lifts the newest ridges, relative to their height. */
const SWELL = 0.3

/** 1 where the ridges face the camera, 0 where the slices do. */
function getRidgeWeight({ right }: FrameContext): number {
  return smoothstep(0.5, 0.56, Math.abs(right[0]))
}

export function createRidges(
  context: BuildContext,
  { rowCount, columnCount, xs, heights }: Terrain,
  { colors, slopeColors, glows }: Shading
): Plane[] {
  const { durationMs } = context.sound
  const stepMs = durationMs / (rowCount - 1)
  return Array.from({ length: rowCount }, (_, row): Plane => {
    const range = [row * columnCount, (row + 1) * columnCount]
    const z = getDepth(row / (rowCount - 1))
    return {
      origin: [0, 0, z],
      xAxis: X_AXIS,
      yAxis: Y_AXIS,
      shapes: createProfileShapes({
        xs: xs.subarray(...range),
        heights: heights.subarray(...range),
        colors: colors.subarray(...range),
        slopeColors: slopeColors.subarray(...range),
        glows: glows.subarray(...range),
        birthsMs: new Float32Array(columnCount).fill(
          (row - RISING_COUNT) * stepMs
        ),
      }),
      getPose(frame) {
        const age = frame.timeMs / stepMs - row
        if (age <= -RISING_COUNT) return HIDDEN_POSE
        const gain = getRidgeWeight(frame)
        const origin: Vector3 = [0, 0, z + getSlide(context, frame.timeMs)]
        if (age >= RISING_COUNT || frame.timeMs >= durationMs) {
          return { origin, xAxis: X_AXIS, yAxis: Y_AXIS, gain }
        }
        const rise = smoothstep(-RISING_COUNT, 0, age)
        const energy = context.features.getEnvelope(frame.timeMs) ** 3
        const swell = SWELL * energy * smoothstep(RISING_COUNT, 0, age)
        const flare = smoothstep(1.5, 0, Math.abs(age))
        return {
          origin,
          xAxis: X_AXIS,
          yAxis: [0, (0.15 + 0.85 * rise) * (1 + swell), 0],
          gain: gain * rise,
          signals: [flare * (0.6 + 1.2 * energy), 0],
        }
      },
    }
  })
}

/** Advances each row's index to the last point left of `x`. */
function advanceIndexes(
  { columnCount, xs }: Terrain,
  indexes: number[],
  x: number
): void {
  for (let row = 0; row < indexes.length; row++) {
    const last = (row + 1) * columnCount - 2
    while (indexes[row] < last && xs[indexes[row] + 1] < x) indexes[row]++
  }
}

export function createSlices(
  context: BuildContext,
  terrain: Terrain,
  { colors, slopeColors, glows }: Shading
): Plane[] {
  const { sound, budgetShare } = context
  const { rowCount, columnCount, xs, heights } = terrain
  const progresses = Array.from(
    { length: rowCount },
    (_, row) => row / (rowCount - 1)
  )
  const depths = progresses.map(getDepth)
  const birthsMs = progresses.map((progress) => progress * sound.durationMs)
  const indexes = progresses.map((_, row) => row * columnCount)
  const halfWidth = Math.max(...indexes.map((i) => -xs[i]))
  const count = Math.round(SLICE_COUNT * (0.3 + 0.7 * budgetShare))

  return Array.from({ length: count }, (_, slice): Plane => {
    const x = halfWidth * ((2 * slice + 1) / count - 1)
    advanceIndexes(terrain, indexes, x)
    return {
      origin: [x, 0, 0],
      xAxis: Z_AXIS,
      yAxis: Y_AXIS,
      shapes: createProfileShapes({
        xs: depths,
        heights: indexes.map((i) => {
          const weight = clamp((x - xs[i]) / (xs[i + 1] - xs[i]))
          return lerp(heights[i], heights[i + 1], weight)
        }),
        colors: indexes.map((i) => colors[i]),
        slopeColors: indexes.map((i) => slopeColors[i]),
        glows: indexes.map((i) => glows[i]),
        birthsMs,
      }),
      getPose: (frame) => ({
        origin: [x, 0, getSlide(context, frame.timeMs)],
        xAxis: Z_AXIS,
        yAxis: Y_AXIS,
        gain: 1 - getRidgeWeight(frame),
      }),
    }
  })
}
