/** The hairs of the brush at the playhead, which swell with each syllable. */
import type { Plane } from '../../primitives'
import { createPlayheadMark } from '../../toolkit/playheadMark'
import { createStroke, type Polyline } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import { SPEAKER_LIMIT } from './columns'

const HAIR_COUNT = 11
const POINT_FRACTIONS = Array.from({ length: 12 }, (_, i) => i / 11)
const HAIR_LENGTH = 0.62
const HALF_WIDTH = 0.085

function createHairs(
  { colors }: BuildContext,
  speakerIndex: number
): Polyline[] {
  const hairColors = POINT_FRACTIONS.map((fraction) =>
    colors.getColor(speakerIndex, 1.2 - 2 * fraction, 2.2 * (1 - fraction))
  )
  return Array.from({ length: HAIR_COUNT }, (_, i) => {
    const offset = (2 * i) / (HAIR_COUNT - 1) - 1
    return {
      points: POINT_FRACTIONS.flatMap((fraction) => [
        HALF_WIDTH * offset * Math.sin(2.7 * fraction) - 0.14 * fraction ** 2,
        HAIR_LENGTH * fraction,
      ]),
      colors: hairColors,
    }
  })
}

export function createBrushTips(
  context: BuildContext,
  playheadPath: Float32Array
): Plane[] {
  return context.sound.speakers.slice(0, SPEAKER_LIMIT).map(({ index }) =>
    createPlayheadMark(context, playheadPath, {
      shapes: [createStroke(createHairs(context, index), { margin: 0.025 })],
      axis: [0.7, 0.7, 0],
      speakerIndex: index,
      minScale: 0.2,
    })
  )
}
