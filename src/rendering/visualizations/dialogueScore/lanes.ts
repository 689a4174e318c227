import { estimatePercentiles } from '@/analysis/statistics'

import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const LANE_COUNT = 2
/** Indexed by lane: the upper lane extends up from the axis, the lower down. */
export const LANE_DIRECTIONS = [1, -1]
/** Separates the lower lane from the upper when one speaker has both. */
const SOLO_HUE_SHIFT = -0.75
const LANE_HUE_SHIFTS = [-0.2, 0.8]
const PASSAGE_SIGMA = 1 / 70

export interface Lane {
  speakerIndex: number
  direction: number
  hueShift: number
}

export function getLanes({ sound }: BuildContext): Lane[] {
  const isSolo = sound.speakers.length === 1
  return LANE_DIRECTIONS.map((direction, index) => ({
    speakerIndex: isSolo ? 0 : index,
    direction,
    hueShift: isSolo ? index * SOLO_HUE_SHIFT : LANE_HUE_SHIFTS[index],
  }))
}

/**
 * Returns the lane at a progress in [0, 1], or undefined while a third or fourth
 * speaker talks. A single source takes the upper lane in passages above its
 * median spectral centroid, and the lower lane otherwise.
 */
export function createLaneSelector(
  context: BuildContext
): (progress: number) => Lane | undefined {
  const { sound, colors, features } = context
  const lanes = getLanes(context)
  if (sound.speakers.length > 1) {
    return (progress) =>
      lanes[colors.getSpeakerIndex(progress * sound.durationMs)]
  }
  const centroid = features.getTrack('spectralCentroid', PASSAGE_SIGMA)
  const [median] = estimatePercentiles(centroid, [0.5])
  return (progress) => lanes[sampleTrack(centroid, progress) >= median ? 0 : 1]
}
