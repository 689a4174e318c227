/** The plate behind a column, with the speaker's times and measured pitch. */
import { FRAME_HOP_MS } from '@/domain/frames'

import type { Geometry, Label, Plane, Sprites } from '../../primitives'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
  INSTRUMENT_PAINTS,
} from '../../toolkit/instrumentStyle'
import { createPitchScale, type PitchScale } from '../../toolkit/pitchScale'
import { getPlatePoint, type PlateLayout } from '../../toolkit/plates'
import { createSpriteBuilder } from '../../toolkit/points'
import { formatSceneTime, getLabelStepMs, getTicks } from '../../toolkit/scales'
import {
  createRectangle,
  createStroke,
  type Polyline,
} from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import { getColumnFraction, getColumnTimeMs, type Column } from './columns'
import { getPanel, SCRIPT_SHARE } from './layout'

const PITCH_DOT_COUNT = 1_100
const MAX_TIME_LABEL_COUNT = 12
/** Fractions of the panel, so that they turn with it in a landscape frame. */
const LABEL_MARGINS = { time: 0.12, pitch: 0.027, title: 0.066 }
/** Across the pitch scale. */
const PITCH_TICKS = [0, 0.5, 1]

interface TimeTick {
  timeMs: number
  /** From 0 at the top of the column to 1 at the bottom. */
  fraction: number
}

/** Round times within the column, which skips the other speakers' turns. */
function getTimeTicks(
  { colors }: BuildContext,
  column: Column,
  stepMs: number
): TimeTick[] {
  const startMs = getColumnTimeMs(column, 0)
  return getTicks(startMs, getColumnTimeMs(column, 1), stepMs)
    .filter((ms) => colors.getSpeakerIndex(ms) === column.clock.speakerIndex)
    .map((timeMs) => ({ timeMs, fraction: getColumnFraction(column, timeMs) }))
}

/** Converts a position on the pitch scale to a position across the panel. */
function getAcross(fraction: number): number {
  return SCRIPT_SHARE + (1 - SCRIPT_SHARE) * fraction
}

function createPlate(
  panel: PlateLayout,
  majorTicks: TimeTick[],
  minorTicks: TimeTick[]
): Plane {
  const { width, height } = panel
  const { plate, grid, edge, tick } = INSTRUMENT_PAINTS

  function createRow(along: number, length: number, colors: number): Polyline {
    return {
      points: [0, along * height, length * width, along * height],
      colors,
    }
  }

  function createRule(across: number, colors: number): Polyline {
    return { points: [across * width, 0, across * width, height], colors }
  }

  const lines = [
    ...majorTicks.map(({ fraction }) => createRow(fraction, 1, grid)),
    ...majorTicks.map(({ fraction }) => createRow(fraction, 0.07, tick)),
    ...minorTicks.map(({ fraction }) => createRow(fraction, 0.03, edge)),
    ...[0, 1].map((along) => createRow(along, 1, edge)),
    ...[0, SCRIPT_SHARE, 1].map((across) => createRule(across, edge)),
    ...[0.25, 0.5, 0.75].map((step) => createRule(getAcross(step), grid)),
  ]
  return {
    ...panel,
    shapes: [
      createRectangle([0, 0, width, height], plate),
      createRectangle([SCRIPT_SHARE * width, 0, width, height], plate),
      createStroke(lines, { margin: 0.03 }),
    ],
  }
}

function createPitchDots(
  { sound, colors, budgetShare }: BuildContext,
  column: Column,
  scale: PitchScale
): Sprites {
  const panel = getPanel(column)
  const dots = createSpriteBuilder()
  const color = colors.getColor(column.clock.speakerIndex, 0.4, 1.2)
  const count = PITCH_DOT_COUNT * budgetShare
  for (let i = 0; i < count; i++) {
    const timeMs = getColumnTimeMs(column, i / count)
    const pitchHz = sound.frames.pitchHz[Math.floor(timeMs / FRAME_HOP_MS)]
    const fraction = scale.getFraction(pitchHz)
    if (fraction === null) continue
    const point = getPlatePoint(panel, getAcross(fraction), i / count)
    dots.addPoint(point[0], point[1], point[2], 2, color, timeMs)
  }
  return dots.buildSprites()
}

function createPitchLabels(
  { texts, budgetShare }: BuildContext,
  panel: PlateLayout,
  scale: PitchScale
): Label[] {
  return [
    createScaleLabel(
      texts('plates.pitch'),
      getPlatePoint(panel, getAcross(0.5), -LABEL_MARGINS.title / budgetShare),
      { color: INSTRUMENT_COLORS.title }
    ),
    ...PITCH_TICKS.map((fraction) =>
      createScaleLabel(
        String(scale.getPitchHz(fraction)),
        getPlatePoint(
          panel,
          getAcross(fraction),
          -LABEL_MARGINS.pitch / budgetShare
        ),
        { size: 13 }
      )
    ),
  ]
}

export function createPanel(context: BuildContext, column: Column): Geometry {
  const { sound, texts, budgetShare } = context
  const panel = getPanel(column)
  const scale = createPitchScale(sound, column.clock.speakerIndex)
  const labelCount = MAX_TIME_LABEL_COUNT * budgetShare
  const ownMs =
    sound.durationMs * column.clock.share * (column.end - column.start)
  const stepMs = getLabelStepMs(ownMs, labelCount, sound.durationMs)
  const ticks = getTimeTicks(context, column, stepMs)
  const stride = Math.ceil(ticks.length / labelCount)
  const timeLabels = ticks
    .filter((_, i) => i % stride === 0)
    .map(({ timeMs, fraction }) =>
      createScaleLabel(
        formatSceneTime(timeMs, texts),
        getPlatePoint(
          panel,
          -LABEL_MARGINS.time / budgetShare ** 0.5,
          fraction
        ),
        { size: 13 }
      )
    )
  return {
    planes: [
      createPlate(panel, ticks, getTimeTicks(context, column, stepMs / 10)),
    ],
    sprites: [createPitchDots(context, column, scale)],
    labels: [...createPitchLabels(context, panel, scale), ...timeLabels],
  }
}
