import type { Plane } from '../primitives'
import type { BuildContext } from '../visualization'
import { createPlayheadMark } from './playheadMark'
import { createCircle, createStroke, type Polyline } from './shapes'

const RING_COUNT = 7
const SEGMENT_COUNT = 40
const MAX_RADIUS = 0.27

/** Nested rings around the playhead, which open with each syllable or beat. */
export function createPlayheadRings(
  context: BuildContext,
  playheadPath: Float32Array
): Plane[] {
  const { sound, colors } = context

  function createRing(speakerIndex: number, fraction: number): Polyline {
    const intensity = 0.3 + 3 * (1 - fraction) ** 2
    const color = colors.getColor(speakerIndex, 0.6 - fraction, intensity)
    return createCircle(MAX_RADIUS * fraction, color, SEGMENT_COUNT)
  }

  return sound.speakers.map(({ index }) => {
    const rings = Array.from({ length: RING_COUNT }, (_, i) =>
      createRing(index, ((i + 2) / (RING_COUNT + 1)) ** 1.4)
    )
    return createPlayheadMark(context, playheadPath, {
      shapes: [createStroke(rings, { halfWidth: 1.5 })],
      axis: [0, 1, 0],
      speakerIndex: index,
      minScale: 0.2,
    })
  })
}
