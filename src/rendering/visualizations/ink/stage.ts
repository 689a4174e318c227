/** The Instrument style: the pond is a dial of time, between the two plates. */
import type { Geometry, Plane } from '../../primitives'
import type { FrameShape } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import { createSidePlates } from '../../toolkit/instrument'
import {
  createScaleLabel,
  INSTRUMENT_PAINTS,
} from '../../toolkit/instrumentStyle'
import { formatSceneTime, getTicks, getTimeStepMs } from '../../toolkit/scales'
import {
  createCircle,
  createFill,
  createStroke,
  type Polyline,
} from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import { getPondPoint, POND_RADIUS } from './pond'
import type { Shell } from './shell'

const DIAL_RADIUS = 1.12 * POND_RADIUS
const RIM_RADIUS = 0.86 * DIAL_RADIUS
const MINOR_TICK_COUNT = 150
const MAJOR_TICK_COUNT = 10
const MIN_HALF_HEIGHT = 1.6

function getDialPoint(progress: number, radius: number): number[] {
  const [x, , z] = getPondPoint(progress, radius)
  return [x, z]
}

function createTimeDial({ sound, texts, budgetShare }: BuildContext): Geometry {
  const { durationMs } = sound
  const { plate, edge, tick } = INSTRUMENT_PAINTS

  function getTimesMs(maxCount: number): number[] {
    return getTicks(0, durationMs - 1, getTimeStepMs(durationMs, maxCount))
  }

  function createTicks(
    maxCount: number,
    start: number,
    colors: number
  ): Polyline[] {
    return getTimesMs(maxCount).map((timeMs) => ({
      points: [start, DIAL_RADIUS].flatMap((radius) =>
        getDialPoint(timeMs / durationMs, radius)
      ),
      colors,
    }))
  }

  const lines = [
    createCircle(DIAL_RADIUS, edge),
    ...createTicks(MINOR_TICK_COUNT, 0.95 * DIAL_RADIUS, edge),
    ...createTicks(MAJOR_TICK_COUNT, RIM_RADIUS, tick),
  ]
  const plane: Plane = {
    origin: [0, 0, 0],
    xAxis: [1, 0, 0],
    yAxis: [0, 0, 1],
    shapes: [
      createFill(createCircle(DIAL_RADIUS, plate), createCircle(0, plate)),
      createStroke(lines, { margin: 0.05 }),
    ],
  }
  const labels = getTimesMs(MAJOR_TICK_COUNT * budgetShare).map((timeMs) =>
    createScaleLabel(
      formatSceneTime(timeMs, texts),
      getPondPoint(timeMs / durationMs, 1.02 * DIAL_RADIUS),
      { normal: getPondPoint(timeMs / durationMs, 1), offset: [0, 14] }
    )
  )
  return { planes: [plane], labels }
}

export function createStage(
  context: BuildContext,
  shells: Shell[],
  shape: FrameShape
): Geometry {
  const heights = shells.map(
    ({ tip, radius }) => tip[1] + Math.sign(tip[1]) * radius
  )
  return mergeGeometry(
    createSidePlates(
      context,
      {
        bottom: Math.min(-MIN_HALF_HEIGHT, ...heights),
        top: Math.max(MIN_HALF_HEIGHT, ...heights),
        radius: DIAL_RADIUS,
      },
      shape
    ),
    createTimeDial(context)
  )
}
