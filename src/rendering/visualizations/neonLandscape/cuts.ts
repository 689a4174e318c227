/**
 * Ridges cross the terrain, one for each time step. They are edge-on from the
 * side, so lengthwise slices replace them there.
 */
import { getOpening } from '../../director'
import { clamp, lerp, smoothstep, type Vector3 } from '../../math'
import { HIDDEN_POSE, type FrameContext, type Plane } from '../../primitives'
import type { BuildContext } from '../../visualization'
import { createProfileShapes, getOutline, type Profile } from './profileShapes'
import type { Shading } from './shading'
import { getDepth, getSlide, type Terrain } from './terrain'

const X_AXIS: Vector3 = [1, 0, 0]
const Y_AXIS: Vector3 = [0, 1, 0]
const Z_AXIS: Vector3 = [0, 0, 1]
const SLICE_COUNT = 64
const RIDGE_MARGINS = { glow: 0.017, instrument: 0.03 }
/** The side view is smaller in a portrait frame, and has fewer lines. */
const SLICE_MARGIN = 0.036
const SLICE_WIDENING = 0.3
const MAX_APPARENT_PITCH = 0.95
/** The number of ridges that are rising ahead of the playhead. */
const RISING_COUNT = 4
/** How far full loudness lifts the newest ridges, relative to their height. */
const MAX_HEIGHT_BOOST = 0.3

/** What the poses of all cuts share in one frame. */
interface CutView {
  /** 1 where the ridges face the camera, 0 where the slices do. */
  ridgeWeight: number
  /** Leans back under a steep camera, which would see the cuts edge-on. */
  yAxis: Vector3
  /** 0 from below, where the skirts would hide everything. */
  opacity: number
}

function getCutView({ right, up, towardCamera }: FrameContext): CutView {
  const cos = Math.cos(MAX_APPARENT_PITCH)
  const sin = Math.sin(MAX_APPARENT_PITCH)
  const isSteep = towardCamera[1] > 0 && up[1] < cos
  return {
    ridgeWeight: smoothstep(0.6, 0.63, Math.abs(right[0])),
    yAxis: isSteep
      ? [
          cos * up[0] + sin * towardCamera[0],
          cos * up[1] + sin * towardCamera[1],
          cos * up[2] + sin * towardCamera[2],
        ]
      : Y_AXIS,
    opacity: smoothstep(-0.15, 0, towardCamera[1]),
  }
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
    const profile: Profile = {
      xs: xs.subarray(...range),
      heights: heights.subarray(...range),
      colors: colors.subarray(...range),
      slopeColors: slopeColors.subarray(...range),
      glows: glows.subarray(...range),
      birthsMs: new Float32Array(columnCount).fill(
        (row - RISING_COUNT) * stepMs
      ),
    }
    const z = getDepth(row / (rowCount - 1))
    return {
      origin: [0, 0, z],
      outline: getOutline(profile),
      xAxis: X_AXIS,
      yAxis: Y_AXIS,
      shapes: createProfileShapes(profile, RIDGE_MARGINS[context.style]),
      getPose(frame) {
        const { timeMs, right } = frame
        const age = timeMs / stepMs - row
        const { ridgeWeight, yAxis, opacity } = getCutView(frame)
        // The opening shows the whole terrain, which then sinks into the grid.
        const rise = Math.max(
          smoothstep(-RISING_COUNT, 0, age),
          getOpening(durationMs, timeMs)
        )
        if (rise === 0 || ridgeWeight === 0) return HIDDEN_POSE
        const isNew = Math.abs(age) < RISING_COUNT && timeMs < durationMs
        const energy = isNew ? context.features.getEnvelope(timeMs) ** 3 : 0
        const heightBoost =
          MAX_HEIGHT_BOOST * energy * smoothstep(RISING_COUNT, 0, age)
        const scale = (0.15 + 0.85 * rise) * (1 + heightBoost)
        const flare = isNew ? smoothstep(1.5, 0, Math.abs(age)) : 0
        return {
          origin: [0, 0, z + getSlide(context, timeMs)],
          xAxis: X_AXIS,
          yAxis: [scale * yAxis[0], scale * yAxis[1], scale * yAxis[2]],
          gain: ridgeWeight * rise,
          signals: [flare * (0.6 + 1.2 * energy), opacity],
          sortDepth: z * right[0],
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
      outline: new Float32Array(),
      xAxis: Z_AXIS,
      yAxis: Y_AXIS,
      shapes: createProfileShapes(
        {
          xs: depths,
          heights: indexes.map((i) => {
            const weight = clamp((x - xs[i]) / (xs[i + 1] - xs[i]))
            return lerp(heights[i], heights[i + 1], weight)
          }),
          colors: indexes.map((i) => colors[i]),
          slopeColors: indexes.map((i) => slopeColors[i]),
          glows: indexes.map((i) => glows[i]),
          birthsMs,
        },
        SLICE_MARGIN
      ),
      getPose(frame) {
        const { ridgeWeight, yAxis, opacity } = getCutView(frame)
        if (ridgeWeight === 1) return HIDDEN_POSE
        return {
          origin: [x, 0, getSlide(context, frame.timeMs)],
          xAxis: Z_AXIS,
          yAxis,
          gain: 1 - ridgeWeight,
          signals: [SLICE_WIDENING, opacity],
          sortDepth: -x * frame.right[2],
        }
      },
    }
  })
}
