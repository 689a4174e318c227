import type { Traits, VoiceWeight } from '@/domain/speaker'

import type { VoiceMeasurements } from './measurements'

/** The score of an average voice. */
export const TRAIT_MIDPOINT = 0.5

const MAX_HEAVY_PITCH_HZ = 165
const MIN_HEAVY_TEXTURE = 0.5

/** Matches the normal distribution function near its mean. */
const SCORE_SOFTNESS = 1.5

/** Over 40 readers; `npm run eval -- profiles` prints these values. */
const CALIBRATION: Record<
  keyof VoiceMeasurements,
  { mean: number; deviation: number }
> = {
  pitchSpanSemitones: { mean: 10.9, deviation: 2.5 },
  pitchSpeedSemitonesPerSecond: { mean: 31.18, deviation: 4.99 },
  darkness: { mean: -6.894, deviation: 0.27 },
  pulsesPerSecond: { mean: 5.032, deviation: 0.552 },
  logRoughness: { mean: -1.662, deviation: 0.44 },
}

/** Scores each trait as an approximate percentile among speaking voices. */
export function scoreTraits(measurements: VoiceMeasurements): Traits {
  function computeScore(name: keyof VoiceMeasurements): number {
    const { mean, deviation } = CALIBRATION[name]
    const zScore = (measurements[name] - mean) / deviation
    // The tails are long, so that singing and music do not all score 0 or 1.
    return (
      TRAIT_MIDPOINT * (1 + zScore / Math.sqrt(zScore ** 2 + SCORE_SOFTNESS))
    )
  }

  return {
    range: computeScore('pitchSpanSemitones'),
    texture: computeScore('darkness'),
    rhythm: computeScore('pulsesPerSecond'),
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
