/** The Instrument style's stage for a sculpture that has no time axis. */
import type { Vector3 } from '../math'
import type { Geometry, Label, Plane, PointList } from '../primitives'
import type { HomeView } from '../scene'
import type { BuildContext } from '../visualization'
import { createFloorDial } from './floorDial'
import { mergeGeometry } from './geometry'
import {
  createLevelPlate,
  createPitchPlate,
  type PlateLayout,
} from './instrument'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
  INSTRUMENT_PAINTS,
} from './instrumentStyle'
import { getTicks } from './scales'
import { createRectangle, createStroke, type Polyline } from './shapes'

export const READOUT_VIEW: HomeView = {
  yaw: 0,
  pitch: 0.22,
  roll: 0,
  distance: 20,
}

/** Lengths are relative to the radius of the floor dial. */
const PLATE_WIDTH = 0.46
const READOUT_WIDTH = 0.94
const PLATE_HEIGHT = 0.95
const PLATE_GAP = 0.07
const PLATE_DROP = 0.68
const BAR_INSET = 0.05
const MIN_ROW_COUNT = 3
/** More would be closer than a pixel on the short plate. */
const LEVEL_POINT_COUNT = 110

/** A range on a scale from 0 to 1, in the color of a speaker. */
export interface ReadoutBar {
  start: number
  end: number
  speakerIndex: number
}

export interface Readout {
  title: string
  /** At most five. */
  rows: { text: string; bars: ReadoutBar[] }[]
}

function createReadoutPlate(
  { colors }: BuildContext,
  { title, rows }: Readout,
  layout: PlateLayout
): Geometry {
  const { origin, width, height } = layout
  const { plate, grid, edge } = INSTRUMENT_PAINTS
  const rowHeight = height / Math.max(MIN_ROW_COUNT, rows.length)

  function getX(fraction: number): number {
    return width * (BAR_INSET + (1 - 2 * BAR_INSET) * fraction)
  }

  function getPoint(x: number, y: number): Vector3 {
    return [origin[0] + x, origin[1] + y, origin[2]]
  }

  const lines: Polyline[] = [
    ...[0, width].map((x) => ({ points: [x, 0, x, height], colors: edge })),
    ...[0, height].map((y) => ({ points: [0, y, width, y], colors: edge })),
  ]
  const barLines: Polyline[] = []
  const labels: Label[] = [
    createScaleLabel(title, getPoint(width / 2, height), {
      offset: [0, -42],
      color: INSTRUMENT_COLORS.title,
    }),
  ]
  rows.forEach(({ text, bars }, row) => {
    const top = height - (row + 0.6) * rowHeight
    const bottom = top - 0.3 * rowHeight
    for (const tenth of getTicks(0, 10, 1)) {
      const x = getX(tenth / 10)
      lines.push({
        points: [x, bottom, x, top],
        colors: tenth % 5 ? grid : edge,
      })
    }
    bars.forEach(({ start, end, speakerIndex }, index) => {
      const y = top + ((bottom - top) * (index + 0.5)) / bars.length
      barLines.push({
        points: [getX(start), y, getX(end), y],
        colors: colors.getColor(speakerIndex, 0, 1.2),
      })
    })
    labels.push(
      createScaleLabel(text, getPoint(getX(0), top), {
        align: 'left',
        offset: [0, -10],
        size: 12,
        normal: [0, 0, 1],
      })
    )
  })
  const margin = 0.04 * width
  const plane: Plane = {
    ...layout,
    shapes: [
      createRectangle([0, 0, width, height], plate),
      createStroke(lines, { margin }),
      createStroke(barLines, { halfWidth: 2.2, margin }),
    ],
  }
  return { planes: [plane], labels }
}

function measureFootprint(lists: PointList[]): { y: number; radius: number } {
  let bottom = Infinity
  let top = -Infinity
  let squaredRadius = 0
  for (const { positions } of lists) {
    for (let i = 0; i < positions.length; i += 24) {
      bottom = Math.min(bottom, positions[i + 1])
      top = Math.max(top, positions[i + 1])
      squaredRadius = Math.max(
        squaredRadius,
        positions[i] ** 2 + positions[i + 2] ** 2
      )
    }
  }
  const radius = Math.max(
    0.97 * Math.sqrt(squaredRadius),
    0.42 * (top - bottom)
  )
  return { y: bottom, radius }
}

/**
 * A floor dial under `meshes`, and below it a row of plates: level, `readout`
 * and pitch. For `READOUT_VIEW`. Times `budgetShare`, it takes 510 points and
 * 40 labels.
 */
export function createReadoutStage(
  context: BuildContext,
  meshes: PointList[],
  readout: Readout
): Geometry {
  const { y, radius } = measureFootprint(meshes)

  function createLayout(left: number, width: number): PlateLayout {
    return {
      origin: [left * radius, y - (PLATE_DROP + PLATE_HEIGHT) * radius, 0],
      xAxis: [1, 0, 0],
      yAxis: [0, 1, 0],
      width: width * radius,
      height: PLATE_HEIGHT * radius,
    }
  }

  const innerX = READOUT_WIDTH / 2 + PLATE_GAP
  const dial = createFloorDial(context, { y, radius })
  const plate = createReadoutPlate(
    context,
    readout,
    createLayout(-READOUT_WIDTH / 2, READOUT_WIDTH)
  )
  // With a layer, the plates are too small for these labels.
  const isLayered = context.budgetShare < 1
  return mergeGeometry(
    createLevelPlate(
      context,
      createLayout(-innerX - PLATE_WIDTH, PLATE_WIDTH),
      LEVEL_POINT_COUNT
    ),
    createPitchPlate(context, createLayout(innerX, PLATE_WIDTH)),
    isLayered ? { planes: plate.planes } : plate,
    dial
  )
}
