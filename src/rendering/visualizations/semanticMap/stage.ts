/** The Instrument style: a grid behind the map, and the two plates below it. */
import type { Geometry, Plane } from '../../primitives'
import { packColor, parseLinearColor } from '../../toolkit/colors'
import { mergeGeometry } from '../../toolkit/geometry'
import {
  INSTRUMENT_COLORS,
  INSTRUMENT_PAINTS,
} from '../../toolkit/instrumentStyle'
import {
  createLevelPlate,
  createPitchPlate,
  type PlateLayout,
} from '../../toolkit/plates'
import { getTicks } from '../../toolkit/scales'
import {
  createRectangle,
  createStroke,
  type Polyline,
} from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import type { MapNode } from './layout'

/** Darker than a plate, so that thin rings keep their contrast. */
const GRID_FILL = packColor(parseLinearColor(INSTRUMENT_COLORS.plate), 0.4)
const GRID_STEP = 0.2
const MINOR_STEP = 0.05
const TICK_LENGTH = 0.035
/** Leaves room for the labels on the grid. */
const SIDE_MARGIN = 0.55
const END_MARGIN = 0.36
/** Relative to the half-width of the grid. */
const PLATE_START = -0.88
const PLATE_LENGTH = 1.5
const PLATE_THICKNESS = 0.32
const PLATE_GAP = 0.15

function createGrid(halfWidth: number, halfHeight: number, z: number): Plane {
  const { plate, edge } = INSTRUMENT_PAINTS

  function createColumns(
    step: number,
    from: number,
    to: number,
    colors: number
  ): Polyline[] {
    return getTicks(-halfWidth, halfWidth, step).map((x) => ({
      points: [x, from, x, to],
      colors,
    }))
  }

  function createRows(
    step: number,
    from: number,
    to: number,
    colors: number
  ): Polyline[] {
    return getTicks(-halfHeight, halfHeight, step).map((y) => ({
      points: [from, y, to, y],
      colors,
    }))
  }

  const lines = [
    ...createColumns(GRID_STEP, -halfHeight, halfHeight, plate),
    ...createRows(GRID_STEP, -halfWidth, halfWidth, plate),

    ...createColumns(MINOR_STEP, -halfHeight, TICK_LENGTH - halfHeight, edge),
    ...createRows(MINOR_STEP, -halfWidth, TICK_LENGTH - halfWidth, edge),
    ...createColumns(halfWidth, -halfHeight, halfHeight, edge),
    ...createRows(halfHeight, -halfWidth, halfWidth, edge),
  ]
  return {
    origin: [0, 0, z],
    xAxis: [1, 0, 0],
    yAxis: [0, 1, 0],
    shapes: [
      createRectangle(
        [-halfWidth, -halfHeight, halfWidth, halfHeight],
        GRID_FILL
      ),
      createStroke(lines, { margin: 0.03 }),
    ],
  }
}

export function createStage(context: BuildContext, nodes: MapNode[]): Geometry {
  const [extentX, extentY, extentZ] = [0, 1, 2].map((axis) =>
    Math.max(
      ...nodes.map(({ center, radius }) => Math.abs(center[axis]) + radius)
    )
  )
  const halfWidth = (1 + SIDE_MARGIN) * extentX
  const halfHeight = extentY + END_MARGIN
  const z = -extentZ

  /** `direction` is 1 if the plate's value axis points up. */
  function createLayout(row: number, direction: 1 | -1): PlateLayout {
    const width = PLATE_THICKNESS * halfWidth
    const top =
      -halfHeight -
      (PLATE_GAP + row * (PLATE_GAP + PLATE_THICKNESS)) * halfWidth
    return {
      origin: [PLATE_START * halfWidth, direction > 0 ? top - width : top, z],
      xAxis: [0, direction, 0],
      yAxis: [1, 0, 0],
      width,
      height: PLATE_LENGTH * halfWidth,
      isHorizontal: true,
    }
  }

  return mergeGeometry(
    { planes: [createGrid(halfWidth, halfHeight, z)] },
    createPitchPlate(context, createLayout(0, 1)),
    createLevelPlate(context, createLayout(1, -1))
  )
}
