import type { Traits, VoiceWeight } from '@/domain/speaker'

import type { VoiceMeasurements } from './measurements'

/** The score of an average voice. */
export const TRAIT_MIDPOINT = 0.5

const MAX_HEAVY_PITCH_HZ = 165
const MIN_HEAVY_TEXTURE = 0.5

/** Matches the normal distribution function near its mean. */
const SCORE_SOFTNESS = 1.5

/** `npm run eval -- profiles` prints the values. */
type Calibration = Record<
  keyof VoiceMeasurements,
  { mean: number; deviation: number }
>

/** Over 40 readers. */
const SPEECH_CALIBRATION: Calibration = {
  pitchSpanSemitones: { mean: 10.9, deviation: 2.5 },
  pitchSpeedSemitonesPerSecond: { mean: 31.18, deviation: 4.99 },
  darkness: { mean: -6.894, deviation: 0.27 },
  pulsesPerSecond: { mean: 5.032, deviation: 0.552 },
  logRoughness: { mean: -1.662, deviation: 0.44 },
}

/** Over 35 excerpts. On the scale of speech, nearly all music is slow and level. */
const MUSIC_CALIBRATION: Calibration = {
  pitchSpanSemitones: { mean: 8.565, deviation: 5.94 },
  pitchSpeedSemitonesPerSecond: { mean: 17.52, deviation: 9.48 },
  darkness: { mean: -7.086, deviation: 0.628 },
  pulsesPerSecond: { mean: 4.041, deviation: 1.41 },
  logRoughness: { mean: -1.609, deviation: 0.827 },
}

/** Scores each trait as an approximate percentile among voices, or among music. */
export function scoreTraits(
  measurements: VoiceMeasurements,
  hasSpeech: boolean
): Traits {
  const calibration = hasSpeech ? SPEECH_CALIBRATION : MUSIC_CALIBRATION

  function computeScore(name: keyof VoiceMeasurements): number {
    const { mean, deviation } = calibration[name]
    const zScore = (measurements[name] - mean) / deviation
    // The tails are long, so that unusual sounds do not all score 0 or 1.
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
