/** Arranges the plates and the floor dial around an upright sculpture. */

import type { Vector3 } from '../math'
import type { Geometry } from '../primitives'
import type { FrameShape } from '../scene'
import type { BuildContext } from '../visualization'
import { createFloorDial } from './floorDial'
import { mergeGeometry } from './geometry'
import { createLevelPlate, createPitchPlate } from './plates'

/** The width of a stage relative to its height, and its gap around the sculpture. */
const STAGE_PROPORTIONS = {
  portrait: { aspectRatio: 0, gap: 0 },
  square: { aspectRatio: 1.2, gap: 0.03 },
  wide: { aspectRatio: 1.9, gap: 0.14 },
}

export interface StageLayout {
  bottom: number
  top: number
  /** The sculpture's radius around the y axis. */
  radius: number
}

/** Both plates, either side of a sculpture. */
export function createSidePlates(
  context: BuildContext,
  { bottom, top, radius }: StageLayout,
  shape: FrameShape
): Required<Geometry> {
  const height = top - bottom
  const { aspectRatio, gap } = STAGE_PROPORTIONS[shape]
  const innerX = 1.08 * radius + gap * height
  const width = Math.max(
    0.3 * radius + 0.1 * height,
    (aspectRatio * height) / 2 - innerX
  )
  const [cos, sin] = [Math.cos(0.3), Math.sin(0.3)]
  const yAxis: Vector3 = [0, 1, 0]
  return mergeGeometry(
    createLevelPlate(context, {
      origin: [-innerX - width * cos, bottom, width * sin],
      xAxis: [cos, 0, -sin],
      yAxis,
      width,
      height,
    }),
    createPitchPlate(context, {
      origin: [innerX, bottom, 0],
      xAxis: [cos, 0, sin],
      yAxis,
      width,
      height,
    })
  )
}

/**
 * A floor dial and both plates around a sculpture, for a home view with yaw and
 * roll 0. It takes 4 planes and, times `budgetShare`, 30 labels and 800 points.
 */
export function createInstrumentStage(
  context: BuildContext,
  layout: StageLayout,
  shape: FrameShape
): Required<Geometry> {
  return mergeGeometry(
    createSidePlates(context, layout, shape),
    createFloorDial(context, { y: layout.bottom, radius: layout.radius })
  )
}
