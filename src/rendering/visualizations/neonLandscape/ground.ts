/** What lies flat: the rows that have not risen, and the Instrument plates. */
import type { Vector3 } from '../../math'
import type { Geometry, Plane, PlanePose } from '../../primitives'
import { mergeGeometry } from '../../toolkit/geometry'
import { createLevelPlate, createPitchPlate } from '../../toolkit/instrument'
import { INSTRUMENT_PAINTS } from '../../toolkit/instrumentStyle'
import { getTicks, getTimeStepMs } from '../../toolkit/scales'
import { createFill, createRectangle, createStroke } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import {
  getDepth,
  TERRAIN_HALF_WIDTH,
  TERRAIN_LENGTH,
  type Terrain,
} from './terrain'

const BEHIND_ALL_DEPTH = -100
const PLATE_WIDTH = 0.5
const PLATE_GAP = 0.06
const BASE_HALF_WIDTH = 0.8 * TERRAIN_HALF_WIDTH

/** Texture coordinates: offset across and row; `signals.x` is the playhead's row. */
const FLAT_ROWS_SHADER = `
uniform float rowSpacing;
half4 main(float2 point) {
  float lead = point.y - signals.x;
  float spacing = rowSpacing * length(jacobian[1]);
  float offset = (fract(point.y + 0.5) - 0.5) * spacing / getLineScale();
  float line = mix(0.35, exp(-offset * offset / 0.5), smoothstep(1.8, 3.0, spacing));
  float light = smoothstep(0.0, 3.0, lead) * (0.14 + 0.86 * exp(-max(lead, 0.0) / 22.0));
  return half4(gain * line * light * smoothstep(1.0, 0.4, abs(point.x)));
}`

function getGroundPose(x: number): PlanePose {
  const origin: Vector3 = [x, 0, getDepth(0)]
  return {
    origin,
    xAxis: [1, 0, 0],
    yAxis: [0, 0, 1],
    sortDepth: BEHIND_ALL_DEPTH,
  }
}

export function createFlatRows(
  { sound, colors }: BuildContext,
  { rowCount, columnCount, xs }: Terrain
): Plane {
  const rowSpacing = TERRAIN_LENGTH / (rowCount - 1)
  const stepMs = sound.durationMs / (rowCount - 1)
  const rows = Array.from({ length: rowCount }, (_, row) => row)
  const rowColors = rows.map((row) =>
    colors.getColor(colors.getDominantSpeakerIndex(row * stepMs), -1.2, 0.3)
  )
  const [left, right] = [0, columnCount - 1].map((column) => ({
    points: rows.flatMap((row) => [
      xs[row * columnCount + column],
      row * rowSpacing,
    ]),
    colors: rowColors,
  }))
  const shape = createFill(left, right, {
    shader: FLAT_ROWS_SHADER,
    uniforms: [rowSpacing],
  })
  const textureCoordinates = new Float32Array(
    rows.flatMap((row) => [-1, row, 1, row])
  )
  const pose = getGroundPose(0)
  return {
    ...pose,
    shapes: [{ ...shape, textureCoordinates }],
    getPose: ({ timeMs }) => ({ ...pose, signals: [timeMs / stepMs, 0] }),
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
