import type { Traits, VoiceWeight } from '@/domain/speaker'

import type { VoiceMeasurements } from './measurements'

/** The score of an average voice. */
export const TRAIT_MIDPOINT = 0.5

const MAX_HEAVY_PITCH_HZ = 165
const MIN_HEAVY_TEXTURE = 0.5

/** A logistic of this slope approximates the normal distribution function. */
const LOGISTIC_SLOPE = 1.7

/** Over 40 readers; `npm run eval -- profiles` prints these values. */
const CALIBRATION: Record<
  keyof VoiceMeasurements,
  { mean: number; deviation: number }
> = {
  pitchSpanSemitones: { mean: 10.9, deviation: 2.5 },
  pitchSpeedSemitonesPerSecond: { mean: 31.18, deviation: 4.99 },
  darkness: { mean: -6.894, deviation: 0.27 },
  onsetStrength: { mean: 0.2654, deviation: 0.043 },
  timbreChange: { mean: 8.986, deviation: 0.719 },
  logRoughness: { mean: -1.662, deviation: 0.44 },
}

/** Scores each trait as an approximate percentile among speaking voices. */
export function scoreTraits(measurements: VoiceMeasurements): Traits {
  function computeScore(...names: (keyof VoiceMeasurements)[]): number {
    const zScoreSum = names.reduce((sum, name) => {
      const { mean, deviation } = CALIBRATION[name]
      return sum + (measurements[name] - mean) / deviation
    }, 0)
    const zScore = zScoreSum / Math.sqrt(names.length)
    return 1 / (1 + Math.exp(-LOGISTIC_SLOPE * zScore))
  }

  return {
    range: computeScore('pitchSpanSemitones'),
    texture: computeScore('darkness'),
    rhythm: computeScore('onsetStrength', 'timbreChange'),
    contour: computeScore('pitchSpeedSemitonesPerSecond'),
    roughness: computeScore('logRoughness'),
  }
}

export function classifyWeight(
  medianPitchHz: number | null,
  texture: number
): VoiceWeight {
  const isLow = medianPitchHz !== null && medianPitchHz < MAX_HEAVY_PITCH_HZ
  return isLow && texture > MIN_HEAVY_TEXTURE ? 'heavy' : 'light'
}
