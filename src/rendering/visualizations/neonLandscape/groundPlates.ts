/** The plates of the Instrument style, which lie flat along the time axis. */
import type { Vector3 } from '../../math'
import {
  BEHIND_ALL_DEPTH,
  type Geometry,
  type Plane,
  type PlanePose,
} from '../../primitives'
import { mergeGeometry } from '../../toolkit/geometry'
import { INSTRUMENT_PAINTS } from '../../toolkit/instrumentStyle'
import { createLevelPlate, createPitchPlate } from '../../toolkit/plates'
import { getTicks, getTimeStepMs } from '../../toolkit/scales'
import { createRectangle, createStroke } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import { getDepth, TERRAIN_HALF_WIDTH, TERRAIN_LENGTH } from './terrain'

const PLATE_WIDTH = 0.55
const PLATE_GAP = 0.06
const BASE_HALF_WIDTH = 0.8 * TERRAIN_HALF_WIDTH

function getGroundPose(x: number): PlanePose {
  const origin: Vector3 = [x, 0, getDepth(0)]
  return {
    origin,
    xAxis: [1, 0, 0],
    yAxis: [0, 0, 1],
    sortDepth: BEHIND_ALL_DEPTH,
  }
}

function createBasePlate({ sound: { durationMs } }: BuildContext): Plane {
  const { plate, grid, edge } = INSTRUMENT_PAINTS
  const [left, right] = [-BASE_HALF_WIDTH, BASE_HALF_WIDTH]
  const lines = [
    ...getTicks(0, durationMs, getTimeStepMs(durationMs, 8)).map((timeMs) => {
      const y = (TERRAIN_LENGTH * timeMs) / durationMs
      return { points: [left, y, right, y], colors: grid }
    }),
    ...[left, right].map((x) => ({
      points: [x, 0, x, TERRAIN_LENGTH],
      colors: edge,
    })),
    ...[0, TERRAIN_LENGTH].map((y) => ({
      points: [left, y, right, y],
      colors: edge,
    })),
  ]
  return {
    ...getGroundPose(0),
    shapes: [
      createRectangle([left, 0, right, TERRAIN_LENGTH], plate),
      createStroke(lines, { margin: 0.03 }),
    ],
  }
}

/** A base plate between the level and pitch plates, on one time axis. */
export function createGroundPlates(context: BuildContext): Geometry {
  const size = { width: PLATE_WIDTH, height: TERRAIN_LENGTH }
  const innerX = BASE_HALF_WIDTH + PLATE_GAP
  const geometry = mergeGeometry(
    { planes: [createBasePlate(context)] },
    createLevelPlate(context, {
      ...getGroundPose(-innerX - PLATE_WIDTH),
      ...size,
    }),
    createPitchPlate(context, { ...getGroundPose(innerX), ...size })
  )
  // Time runs down the screen here, so the scales go below the plates.
  for (const label of geometry.labels) {
    if (label.offset) label.offset = [label.offset[0], -label.offset[1]]
  }
  return geometry
}
