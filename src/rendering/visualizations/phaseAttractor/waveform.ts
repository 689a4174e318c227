import {
  FRAME_HOP_MS,
  HARMONIC_COUNT,
  MFCC_COUNT,
  UNVOICED_PITCH_HZ,
  type FrameFeatures,
} from '@/domain/frames'

import { clamp, TAU } from '../../math'
import type { SpeakerClock } from '../../toolkit/speakerClocks'
import {
  getMean,
  smoothTrack,
  smoothWeightedTrack,
  type Track,
} from '../../toolkit/tracks'

const SAMPLE_COUNT = 384
/** A fraction of the speaker's time. */
const SMOOTHING_SIGMA = 0.09
/** Unvoiced frames decide only where no voiced frame is near. */
const UNVOICED_WEIGHT = 0.01
/** Radians; where phases are incoherent, a faster drift would tear the loops. */
const MAX_PHASE_STEP = 2.4 / SAMPLE_COUNT

/** One harmonic of a voice over the speaker's progress. */
export interface Harmonic {
  /** Relative to the sum of all harmonics. */
  amplitudes: Track
  /** Unwrapped radians, relative to the fundamental. */
  phases: Track
  /** The mean of `amplitudes` in voiced frames; 0 if there is none. */
  voicedShare: number
}

/** Returns an amplitude and a phase for each harmonic of a frame. */
function readPartials(frames: FrameFeatures, frame: number): number[][] {
  const isVoiced = frames.pitchHz[frame] !== UNVOICED_PITCH_HZ
  return Array.from({ length: HARMONIC_COUNT }, (_, index) => {
    const i = frame * HARMONIC_COUNT + index
    if (isVoiced)
      return [frames.harmonicAmplitudes[i], frames.harmonicPhases[i]]
    // An unvoiced frame has no period, so its spectral shape stands in.
    const shape = Math.tanh(frames.mfcc[frame * MFCC_COUNT + index + 1] / 6)
    return [(1.2 + shape) / (index + 1), index * (1 + 1.5 * shape)]
  })
}

function trackPhase(real: Track, imaginary: Track): Track {
  const middle = SAMPLE_COUNT / 2
  const phases = real.map((value, i) => Math.atan2(imaginary[i], value))
  for (const direction of [-1, 1]) {
    for (
      let i = middle + direction;
      i >= 0 && i < SAMPLE_COUNT;
      i += direction
    ) {
      const previous = phases[i - direction]
      const step = phases[i] - previous
      const wrapped = step - TAU * Math.round(step / TAU)
      phases[i] = previous + clamp(wrapped, -MAX_PHASE_STEP, MAX_PHASE_STEP)
    }
  }
  return smoothTrack(phases, SMOOTHING_SIGMA)
}

/** The slowly changing waveform of one speaker, as its first harmonics. */
export function measureHarmonics(
  frames: FrameFeatures,
  clock: SpeakerClock
): Harmonic[] {
  const frameIndexes = Array.from({ length: SAMPLE_COUNT }, (_, i) =>
    Math.min(
      frames.frameCount - 1,
      Math.floor(clock.getTimeMs((i + 0.5) / SAMPLE_COUNT) / FRAME_HOP_MS)
    )
  )
  const partials = frameIndexes.map((frame) => readPartials(frames, frame))
  const totals = partials.map((values) =>
    values.reduce((sum, partial) => sum + partial[0], 1e-9)
  )
  const voicing = new Float32Array(
    frameIndexes.map((frame) =>
      Number(frames.pitchHz[frame] !== UNVOICED_PITCH_HZ)
    )
  )
  const weights = voicing.map((value) => value + UNVOICED_WEIGHT)

  function smoothValues(values: Track): Track {
    return smoothWeightedTrack(values, weights, SMOOTHING_SIGMA)
  }

  return Array.from({ length: HARMONIC_COUNT }, (_, index) => {
    const shares = weights.map((_, i) => partials[i][index][0] / totals[i])
    const [real, imaginary] = [Math.cos, Math.sin].map((project) =>
      smoothValues(
        shares.map((share, i) => share * project(partials[i][index][1]))
      )
    )
    return {
      amplitudes: smoothTrack(smoothValues(shares), SMOOTHING_SIGMA / 2),
      phases: trackPhase(real, imaginary),
      voicedShare:
        getMean(shares.map((share, i) => share * voicing[i])) /
        (getMean(voicing) || 1),
    }
  })
}
