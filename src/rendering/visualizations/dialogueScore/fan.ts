/** A fan of stems at the playhead, which opens with each syllable. */
import type { Plane, PlaneShape } from '../../primitives'
import { createPlayheadMark } from '../../toolkit/playheadMark'
import { createDots, createStroke } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import { getLanes, type Lane } from './lanes'

const STEM_COUNT = 11
const POINT_FRACTIONS = [0, 0.2, 0.4, 0.55, 0.7, 0.85, 1]
const STEM_LENGTH = 0.5
const HALF_WIDTH = 0.22

function createFanShapes({ colors }: BuildContext, lane: Lane): PlaneShape[] {
  const { speakerIndex, hueShift } = lane
  const tips = Array.from({ length: STEM_COUNT }, (_, i) => {
    const offset = (2 * i) / (STEM_COUNT - 1) - 1
    const length =
      STEM_LENGTH * (1 - 0.45 * offset * offset) * (i % 2 ? 1 : 0.8)
    return { x: HALF_WIDTH * offset, y: length }
  })
  const stemColors = POINT_FRACTIONS.map((fraction) =>
    colors.getColor(
      speakerIndex,
      hueShift + 2 * fraction - 1,
      0.2 + 1.6 * fraction
    )
  )
  const color = colors.getColor(speakerIndex, hueShift + 1.2, 5)
  return [
    createStroke(
      tips.map(({ x, y }) => ({
        points: POINT_FRACTIONS.flatMap((fraction) => [
          x * fraction ** 2,
          y * fraction,
        ]),
        colors: stemColors,
      })),
      { margin: 0.02 }
    ),
    createDots(tips.map((tip) => ({ ...tip, radius: 0.016, color }))),
  ]
}

export function createFans(
  context: BuildContext,
  playheadPath: Float32Array
): Plane[] {
  return getLanes(context).map((lane) =>
    createPlayheadMark(context, playheadPath, {
      shapes: createFanShapes(context, lane),
      axis: [0, lane.direction, 0],
      speakerIndex: lane.speakerIndex,
      minScale: 0.1,
    })
  )
}
