/** The Instrument layout: plates that face the camera, at the height of their time. */
import { countUntil } from '@/domain/time'

import type { Vector3 } from '../../math'
import type { Geometry, Label, Plane, PlanePose } from '../../primitives'
import { LABEL_BUDGET, type CreateStage, type FrameShape } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import { createSidePlates } from '../../toolkit/instrument'
import { createScaleLabel } from '../../toolkit/instrumentStyle'
import type { BuildContext } from '../../visualization'
import type { Figure } from './figures'
import {
  createPlateShapes,
  getSandSignals,
  type Placement,
} from './plateShapes'

const CHART_HEIGHT = 6.6
const CHART_RADIUS = 1.35
/** The share of a column's width that a plate covers. */
const COLUMN_FILL = 0.84
const COLUMN_DEPTH = 0.45
const UNPLAYED_GAIN = 0.3

export interface Chart extends Geometry {
  createStage: CreateStage
  getPlayheadPosition(timeMs: number): Vector3
}

/** Consecutive plates take consecutive columns, so that they do not overlap. */
function getPlacements(figures: Figure[], durationMs: number): Placement[] {
  const aspectRatio = (2 * CHART_RADIUS) / CHART_HEIGHT
  const columnCount = Math.ceil(Math.sqrt(1.2 * aspectRatio * figures.length))
  const columnWidth = (2 * CHART_RADIUS) / columnCount
  return figures.map(({ startMs, endMs, properties }, index) => {
    const column = index % columnCount
    const x = (column + 0.5) * columnWidth - CHART_RADIUS
    const y = (CHART_HEIGHT * (startMs + endMs)) / (2 * durationMs)
    // Alternating depths keep the columns apart in a view from the side.
    const z = (columnCount > 1 ? COLUMN_DEPTH : 0) * (column % 2 === 0 ? 1 : -1)
    const halfSize = (COLUMN_FILL * columnWidth) / 2
    return {
      center: [x, y + halfSize * (properties.height - 0.5), z],
      halfSize: halfSize * (0.7 + 0.6 * properties.size),
      turn: 1.3 * (properties.twist - 0.5),
    }
  })
}

function getFacingPose(
  { center, halfSize, turn }: Placement,
  right: Vector3,
  up: Vector3
): PlanePose {
  const cos = halfSize * Math.cos(turn)
  const sin = halfSize * Math.sin(turn)
  return {
    origin: center,
    xAxis: [
      cos * right[0] + sin * up[0],
      cos * right[1] + sin * up[1],
      cos * right[2] + sin * up[2],
    ],
    yAxis: [
      cos * up[0] - sin * right[0],
      cos * up[1] - sin * right[1],
      cos * up[2] - sin * right[2],
    ],
  }
}

function createPlate(
  context: BuildContext,
  figure: Figure,
  placement: Placement
): Plane {
  return {
    ...getFacingPose(placement, [1, 0, 0], [0, 1, 0]),
    shapes: createPlateShapes(context, figure),
    getPose({ timeMs, right, up }) {
      const pose = getFacingPose(placement, right, up)
      pose.signals = getSandSignals(context, figure, timeMs)
      pose.gain = UNPLAYED_GAIN + (1 - UNPLAYED_GAIN) * pose.signals[0]
      return pose
    },
  }
}

function createModeLabel(
  { texts }: BuildContext,
  { m, n, startMs }: Figure,
  { center: [x, y, z], halfSize }: Placement
): Label {
  const text = texts('chladniPlate.mode', { m, n })
  return createScaleLabel(text, [x, y - halfSize, z], {
    offset: [0, 13],
    size: 14,
    birthMs: startMs,
  })
}

export function createChart(context: BuildContext, figures: Figure[]): Chart {
  const placements = getPlacements(figures, context.sound.durationMs)
  const plates = figures.map((figure, index) =>
    createPlate(context, figure, placements[index])
  )

  function createStage(shape: FrameShape): Geometry {
    const scales = createSidePlates(
      context,
      { bottom: 0, top: CHART_HEIGHT, radius: CHART_RADIUS },
      shape
    )
    const hasModeLabels =
      scales.labels.length + figures.length <=
      LABEL_BUDGET * context.budgetShare
    const modeLabels = (hasModeLabels ? figures : []).map((figure, index) =>
      createModeLabel(context, figure, placements[index])
    )
    return mergeGeometry(scales, { labels: modeLabels })
  }

  return {
    planes: plates,
    createStage,
    getPlayheadPosition(timeMs) {
      const count = countUntil(figures, timeMs, (figure) => figure.startMs)
      const { center, halfSize } = placements[Math.max(0, count - 1)]
      return [center[0], center[1] + halfSize, center[2]]
    },
  }
}
