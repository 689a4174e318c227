import { estimatePercentiles } from '@/analysis/statistics'
import { MAX_DURATION_MS } from '@/domain/sound'

import { smoothTrack, TRACK_LENGTH, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const LANE_COUNT = 2
/** Indexed by lane: the upper lane extends up from the axis, the lower down. */
export const LANE_DIRECTIONS = [1, -1]
/** Indexed by lane. The lanes need more contrast when one speaker has both. */
const HUE_SHIFTS = { solo: [0, -0.9], dialogue: [-0.2, 0.8] }
const PASSAGE_SIGMA = 1 / 70
const SOLO_TAPER_SIGMA = 1 / 110
const MAX_TURN_SIGMA = 1 / 130
/** Where the first two speakers talk less than this, both lanes fade. */
const MIN_TOTAL_PRESENCE = 0.4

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
    hueShift: HUE_SHIFTS[isSolo ? 'solo' : 'dialogue'][index],
  }))
}

/** 1 where the lane's speaker talks, and 0 elsewhere. */
function getSpeakerPresence(context: BuildContext, lane: Lane): Track {
  const { sound, colors } = context
  return new Float32Array(TRACK_LENGTH).map((_, i) =>
    Number(
      colors.getSpeakerIndex((i / (TRACK_LENGTH - 1)) * sound.durationMs) ===
        lane.speakerIndex
    )
  )
}

/** Passages above the median spectral centroid rise, and the others hang. */
function getPassagePresence({ features }: BuildContext, lane: Lane): Track {
  const centroid = features.getTrack('spectralCentroid', PASSAGE_SIGMA)
  const [median] = estimatePercentiles(centroid, [0.5])
  return centroid.map((value) => Number(value >= median === lane.direction > 0))
}

/**
 * Each lane's share of the sound, in [0, 1]. Smoothing tapers a plume at its
 * ends, and merges the turns of a long sound that are too short to draw.
 */
export function getLaneShares(context: BuildContext): Track[] {
  const { speakers, durationMs } = context.sound
  const turnSigma = MAX_TURN_SIGMA * (durationMs / MAX_DURATION_MS)
  const [upper, lower] = getLanes(context).map((lane) =>
    speakers.length === 1
      ? smoothTrack(getPassagePresence(context, lane), SOLO_TAPER_SIGMA)
      : smoothTrack(getSpeakerPresence(context, lane), turnSigma)
  )
  return [upper, lower].map((presence) =>
    presence.map(
      (value, i) => value / Math.max(upper[i] + lower[i], MIN_TOTAL_PRESENCE)
    )
  )
}
