import { MFCC_COUNT } from '@/domain/frames'
import { MAX_SPEAKER_COUNT } from '@/domain/speaker'

import { TAU } from '../../math'
import { resampleFrames } from '../../toolkit/features'
import { getPrincipalComponents } from '../../toolkit/pca'
import {
  getVariance,
  smoothTrack,
  smoothWeightedTrack,
  TRACK_LENGTH,
  type Track,
} from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

/** Coefficient 0 is the level, which is no part of timbre. */
export const COEFFICIENT_COUNT = MFCC_COUNT - 1
const OBSERVATION_COUNT = 192
const ANALYSIS_SIGMA = 1 / 64
/** Cycles of the figure that a sound with constant timbre falls back to. */
const IDLE_CYCLE_COUNTS = [19, 23, 14]
const IDLE_AMPLITUDE = 0.004

export interface TimbreAxis {
  /** The coordinate over time. */
  track: Track
  /** `track` relative to the mean of the current speaker. */
  residual: Track
  /** The fraction of the smoothed coefficients' variance along this axis. */
  varianceShare: number
}

function subtractSpeakerMeans(
  track: Track,
  weights: Track,
  speakerIndexes: Track
): Track {
  const sums = new Float64Array(MAX_SPEAKER_COUNT)
  const totalWeights = new Float64Array(MAX_SPEAKER_COUNT)
  for (let i = 0, length = track.length; i < length; i++) {
    const speakerIndex = speakerIndexes[i]
    const weight = weights[i]
    sums[speakerIndex] += weight * track[i]
    totalWeights[speakerIndex] += weight
  }
  const means = sums.map((sum, i) => sum / totalWeights[i])
  return track.map((value, i) => value - means[speakerIndexes[i]])
}

/**
 * The three principal components of the MFCCs, smoothed by `sigma`. Their tracks
 * have `TRACK_LENGTH * budgetShare` entries.
 */
export function getTimbreAxes(
  { sound, features, colors, budgetShare }: BuildContext,
  sigma: number
): TimbreAxis[] {
  // The spectrum of a quiet frame describes noise.
  const fullWeights = features
    .getTrack('rmsDb')
    .map((level) => level * level + 0.02)
  const coefficients = Array.from({ length: COEFFICIENT_COUNT }, (_, i) =>
    features.getMfccTrack(i + 1)
  )
  const options = { length: OBSERVATION_COUNT }
  const observedWeights = resampleFrames(fullWeights, options)
  const observations = coefficients.map((track) =>
    resampleFrames(track, options)
  )
  // Keeps the low coefficients, which vary most, from deciding alone.
  const scales = observations.map(
    (track) => (getVariance(track) + 1e-6) ** -0.25
  )
  const variables = observations.map((track, i) =>
    smoothWeightedTrack(track, observedWeights, ANALYSIS_SIGMA).map(
      (value) => value * scales[i]
    )
  )
  const totalVariance = variables.reduce(
    (sum, track) => sum + getVariance(track),
    1e-6
  )

  const length = TRACK_LENGTH * budgetShare
  const weights = resampleFrames(fullWeights, { length })
  const speakerIndexes = weights.map((_, i) =>
    colors.getSpeakerIndex((i / length) * sound.durationMs)
  )

  function smoothProjection(projection: Track): Track {
    return smoothTrack(
      smoothWeightedTrack(projection, weights, 0.7 * sigma),
      0.7 * sigma
    )
  }

  return getPrincipalComponents(variables, 3).map(({ axis, scores }, index) => {
    const sum = new Float32Array(TRACK_LENGTH).map(
      (_, i) =>
        IDLE_AMPLITUDE *
        Math.sin((TAU * IDLE_CYCLE_COUNTS[index] * i) / TRACK_LENGTH + index)
    )
    coefficients.forEach((values, j) => {
      const weight = axis[j] * scales[j]
      for (let i = 0; i < TRACK_LENGTH; i++) sum[i] += weight * values[i]
    })
    const projection = resampleFrames(sum, { length })
    return {
      track: smoothProjection(projection),
      residual: smoothProjection(
        subtractSpeakerMeans(projection, weights, speakerIndexes)
      ),
      varianceShare: getVariance(scores) / totalVariance,
    }
  })
}
