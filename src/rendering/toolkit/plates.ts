/** The level and pitch plates of the Instrument style, with true scales. */
import { estimatePercentiles } from '@/analysis/statistics'
import { FRAME_HOP_MS, UNVOICED_PITCH_HZ } from '@/domain/frames'

import { clamp, type Vector3 } from '../math'
import type { Geometry, Label, PlanePose } from '../primitives'
import type { BuildContext } from '../visualization'
import { resampleFrames } from './features'
import { mergeGeometry } from './geometry'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
  INSTRUMENT_PAINTS,
} from './instrumentStyle'
import { createRibbonBuilder, createSpriteBuilder } from './points'
import { formatSceneTime, getTicks, getTimeStepMs } from './scales'
import { createRectangle, createStroke, type Polyline } from './shapes'

/** The points of one plate; `createInstrumentStage` uses twice as many. */
const PLATE_POINT_COUNT = 400
const LEVEL_RANGE_DB = 60
const LEVEL_STEP_DB = 20
const PITCH_OCTAVES_HZ = [25, 50, 100, 200, 400, 800, 1600, 3200]

/** A plate spans x in [0, width] (the value) and y in [0, height] (time). */
export interface PlateLayout extends PlanePose {
  width: number
  height: number
  /** Labels suit a time axis that points right, and follow a landscape roll. */
  isHorizontal?: boolean
}

interface ScaleTick {
  /** In [0, 1] across the plate. */
  fraction: number
  text: string
}

export function getPlatePoint(
  layout: PlateLayout,
  across: number,
  along: number
): Vector3 {
  const { origin, xAxis, yAxis } = layout
  const x = across * layout.width
  const y = along * layout.height
  return [
    origin[0] + x * xAxis[0] + y * yAxis[0],
    origin[1] + x * xAxis[1] + y * yAxis[1],
    origin[2] + x * xAxis[2] + y * yAxis[2],
  ]
}

function createValueLabels(
  layout: PlateLayout,
  title: string,
  ticks: ScaleTick[]
): Label[] {
  const { isHorizontal } = layout
  return [
    createScaleLabel(
      title,
      getPlatePoint(layout, 0.5, isHorizontal ? 1.13 : 1),
      {
        offset: [0, isHorizontal ? 0 : -42],
        color: INSTRUMENT_COLORS.title,
      }
    ),
    ...ticks.map(({ fraction, text }) =>
      createScaleLabel(
        text,
        getPlatePoint(layout, fraction, isHorizontal ? -0.045 : 1),
        {
          offset: [0, isHorizontal ? 0 : -16],
          size: 13,
        }
      )
    ),
  ]
}

function createPlate(
  { sound }: BuildContext,
  layout: PlateLayout,
  title: string,
  ticks: ScaleTick[]
): Geometry {
  const { width, height } = layout
  const { plate, grid, edge, tick } = INSTRUMENT_PAINTS

  function createTimeLines(
    maxCount: number,
    length: number,
    colors: number
  ): Polyline[] {
    const stepMs = getTimeStepMs(sound.durationMs, maxCount)
    return getTicks(0, sound.durationMs, stepMs).map((timeMs) => {
      const y = (height * timeMs) / sound.durationMs
      return { points: [0, y, length, y], colors }
    })
  }

  const tickLength = Math.min(0.12 * width, 0.04 * height)
  const lines: Polyline[] = [
    ...createTimeLines(8, width, grid),
    ...createTimeLines(8, tickLength, tick),
    ...createTimeLines(70, tickLength / 2, edge),
    ...ticks.map(({ fraction }) => ({
      points: [fraction * width, 0, fraction * width, height],
      colors: grid,
    })),
    ...[0, width].map((x) => ({ points: [x, 0, x, height], colors: edge })),
    ...[0, height].map((y) => ({ points: [0, y, width, y], colors: edge })),
  ]
  const shapes = [
    createRectangle([0, 0, width, height], plate),
    createStroke(lines, { margin: 0.05 * width }),
  ]
  return {
    planes: [{ ...layout, shapes }],
    labels: createValueLabels(layout, title, ticks),
  }
}

/** The level in dBFS as a line, with times labeled along the edge x = 0. */
export function createLevelPlate(
  context: BuildContext,
  layout: PlateLayout,
  pointCount = PLATE_POINT_COUNT
): Geometry {
  const { sound, colors, texts, features, budgetShare } = context
  const { durationMs, frames } = sound
  const peakDb = features.levelRangeDb[1] - frames.levelGainDb
  const maxDb = Math.min(0, 10 * Math.ceil((peakDb + 3) / 10))

  function getFraction(levelDb: number): number {
    return clamp((maxDb - levelDb) / LEVEL_RANGE_DB)
  }

  const line = createRibbonBuilder()
  const length = pointCount * budgetShare
  resampleFrames(frames.rmsDb, { length }).forEach((levelDb, i) => {
    const progress = (i + 0.5) / length
    const timeMs = progress * durationMs
    const across = getFraction(levelDb - frames.levelGainDb)
    const color = colors.getColor(colors.getSpeakerIndex(timeMs), 0, 0.8)
    line.addPoint(
      ...getPlatePoint(layout, across, progress),
      1.2,
      color,
      timeMs
    )
  })

  const ticks = getTicks(maxDb - LEVEL_RANGE_DB, maxDb, LEVEL_STEP_DB).map(
    (levelDb) => ({
      fraction: getFraction(levelDb),
      text: String(levelDb).replace('-', '−'),
    })
  )
  const stepMs = getTimeStepMs(durationMs, 7 * budgetShare)
  const labels = getTicks(0, durationMs, stepMs).map((timeMs) =>
    createScaleLabel(
      formatSceneTime(timeMs, texts),
      getPlatePoint(
        layout,
        layout.isHorizontal ? 1.35 : 0,
        timeMs / durationMs
      ),
      layout.isHorizontal ? {} : { align: 'right', offset: [-7, 0] }
    )
  )
  return mergeGeometry(
    createPlate(context, layout, texts('plates.level'), ticks),
    { ribbons: [line.buildRibbons()], labels }
  )
}

/** The pitch of voiced frames on a logarithmic scale, with a bar a phrase. */
export function createPitchPlate(
  context: BuildContext,
  layout: PlateLayout
): Geometry {
  const { sound, colors, texts, features, budgetShare } = context
  const { durationMs, frames } = sound
  const [low, high] = estimatePercentiles(
    features.getLogPitchTrack(),
    [0.02, 0.98]
  )
  const octaveCount = clamp(high - low + 0.6, 2, 4)
  const minLogPitch = (low + high - octaveCount) / 2

  function getFraction(pitchHz: number): number {
    return (Math.log2(pitchHz) - minLogPitch) / octaveCount
  }

  const dots = createSpriteBuilder()
  const count = PLATE_POINT_COUNT * budgetShare
  for (let i = 0; i < count; i++) {
    const frame = Math.floor((i / count) * frames.frameCount)
    const pitchHz = frames.pitchHz[frame]
    const across = getFraction(pitchHz)
    if (pitchHz === UNVOICED_PITCH_HZ || across !== clamp(across)) continue
    const timeMs = frame * FRAME_HOP_MS
    const color = colors.getColor(colors.getSpeakerIndex(timeMs), 0, 1.6)
    const point = getPlatePoint(layout, across, timeMs / durationMs)
    dots.addPoint(...point, 2.4, color, timeMs)
  }

  const x = layout.width + Math.min(0.08 * layout.width, 0.025 * layout.height)
  const scale = layout.height / durationMs
  const phraseBars = sound.phrases.map(({ startMs, endMs, speakerIndex }) => ({
    points: [x, startMs * scale, x, endMs * scale],
    colors: colors.getColor(speakerIndex, 0, 1),
  }))
  const ticks = PITCH_OCTAVES_HZ.map((pitchHz) => ({
    fraction: getFraction(pitchHz),
    text: String(pitchHz),
  })).filter(({ fraction }) => fraction === clamp(fraction))
  return mergeGeometry(
    createPlate(context, layout, texts('plates.pitch'), ticks),
    {
      sprites: [dots.buildSprites()],
      planes: [
        {
          ...layout,
          shapes: [
            createStroke(phraseBars, {
              halfWidth: 2,
              margin: 0.05 * layout.width,
            }),
          ],
        },
      ],
    }
  )
}
