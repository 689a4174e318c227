/** A logarithmic axis around one speaker's median pitch. */
import { UNVOICED_PITCH_HZ } from '@/domain/frames'
import type { SoundAnalysis } from '@/domain/sound'

const DEFAULT_PITCH_HZ = 200
/** Keeps the ends of the scale whole numbers. */
const CENTER_STEP_HZ = 20
/** Keeps the wider scale of music above 50 Hz. */
const MIN_MUSIC_CENTER_HZ = 200
const OCTAVE_COUNTS = { speech: 2, music: 4 }

export interface PitchScale {
  /** The pitch at `fraction` in [0, 1] of the scale. */
  getPitchHz(fraction: number): number
  /** The inverse of `getPitchHz`; null if unvoiced or off the scale. */
  getFraction(pitchHz: number): number | null
}

export function createPitchScale(
  { speakers, hasSpeech }: SoundAnalysis,
  speakerIndex: number
): PitchScale {
  const medianHz = speakers[speakerIndex].medianPitchHz ?? DEFAULT_PITCH_HZ
  const centerHz = Math.max(
    hasSpeech ? CENTER_STEP_HZ : MIN_MUSIC_CENTER_HZ,
    CENTER_STEP_HZ * Math.round(medianHz / CENTER_STEP_HZ)
  )
  const octaveCount = OCTAVE_COUNTS[hasSpeech ? 'speech' : 'music']
  return {
    getPitchHz: (fraction) => centerHz * 2 ** ((fraction - 0.5) * octaveCount),
    getFraction(pitchHz) {
      if (pitchHz === UNVOICED_PITCH_HZ) return null
      const fraction = 0.5 + Math.log2(pitchHz / centerHz) / octaveCount
      return fraction >= 0 && fraction <= 1 ? fraction : null
    },
  }
}
