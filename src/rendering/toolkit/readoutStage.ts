/** The Instrument style's stage for a sculpture that has no time axis. */
import type { Vector3 } from '../math'
import type { Geometry, Label, Plane, PointList } from '../primitives'
import type { FrameShape, HomeView } from '../scene'
import type { BuildContext } from '../visualization'
import { createFloorDial } from './floorDial'
import { mergeGeometry } from './geometry'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
  INSTRUMENT_PAINTS,
} from './instrumentStyle'
import { createLevelPlate, createPitchPlate, type PlateLayout } from './plates'
import { getTicks } from './scales'
import { createRectangle, createStroke, type Polyline } from './shapes'

export const READOUT_VIEW: HomeView = {
  yaw: 0,
  pitch: 0.22,
  roll: 0,
  distance: 20,
}

/** Relative to the floor dial: lengths to its radius, positions to its center. */
type PlateBox = [left: number, bottom: number, width: number, height: number]

const PLATE_BOXES: Record<
  FrameShape,
  Record<'level' | 'readout' | 'pitch', PlateBox>
> = {
  portrait: {
    level: [-1, -1.63, 0.46, 0.95],
    readout: [-0.47, -1.63, 0.94, 0.95],
    pitch: [0.54, -1.63, 0.46, 0.95],
  },
  square: {
    level: [1.5, 1.15, 0.68, 1],
    readout: [1.5, -0.45, 1.45, 1.2],
    pitch: [2.27, 1.15, 0.68, 1],
  },
  wide: {
    level: [1.6, -0.2, 1, 2.1],
    readout: [3.9, -0.2, 1.3, 2.1],
    pitch: [2.72, -0.2, 1, 2.1],
  },
}
const BAR_INSET = 0.05
const MIN_ROW_COUNT = 3
/** Per radius of plate height; more would be closer than a pixel. */
const LEVEL_POINT_DENSITY = 116

/** A range on a scale from 0 to 1, in the color of a speaker. */
interface ReadoutBar {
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
      offset: [0, -18],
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
 * A floor dial under `meshes`, and below or beside it three plates: level,
 * `readout` and pitch. For `READOUT_VIEW`. Times `budgetShare`, it takes up to
 * 650 points and 40 labels.
 */
export function createReadoutStage(
  context: BuildContext,
  meshes: PointList[],
  readout: Readout,
  shape: FrameShape
): Geometry {
  const { y, radius } = measureFootprint(meshes)

  function createLayout([left, bottom, width, height]: PlateBox): PlateLayout {
    return {
      origin: [left * radius, y + bottom * radius, 0],
      xAxis: [1, 0, 0],
      yAxis: [0, 1, 0],
      width: width * radius,
      height: height * radius,
    }
  }

  const boxes = PLATE_BOXES[shape]
  const [, , , levelHeight] = boxes.level
  const dial = createFloorDial(context, { y, radius })
  const plate = createReadoutPlate(
    context,
    readout,
    createLayout(boxes.readout)
  )
  // With a layer, the row labels would exceed `LABEL_BUDGET`.
  const isLayered = context.budgetShare < 1
  return mergeGeometry(
    createLevelPlate(
      context,
      createLayout(boxes.level),
      2 * Math.round((LEVEL_POINT_DENSITY * levelHeight) / 2)
    ),
    createPitchPlate(context, createLayout(boxes.pitch)),
    isLayered ? { ...plate, labels: plate.labels?.slice(0, 1) } : plate,
    dial
  )
}
