import { computeRms } from '@/domain/loudness'

import { SAMPLES_PER_MS } from '../audio'
import { convertDbToAmplitude, type Recording } from './recordings'

const REVERBERATION_TIME_MS = 600
const COMB_DELAYS_MS = [29.7, 37.1, 41.1, 43.7, 53.3, 61.9]
const MUSIC_LEVEL_DB = -10
const QUIET_LEVEL_DBFS = -50
const MIX_LEVEL_DBFS = -26

function scaleToRms(samples: Float32Array, rms: number): Float32Array {
  const gain = rms / computeRms(samples)
  return samples.map((sample) => sample * gain)
}

/** Adds `background`, looped, at `levelDb` relative to the speech. */
function mixBackground(
  { samples, turns }: Recording,
  background: Float32Array,
  levelDb: number
): Recording {
  const scaled = scaleToRms(
    samples.map((_, index) => background[index % background.length]),
    computeRms(samples) * convertDbToAmplitude(levelDb)
  )
  const mix = samples.map((sample, index) => sample + scaled[index])
  return {
    samples: scaleToRms(mix, convertDbToAmplitude(MIX_LEVEL_DBFS)),
    turns,
  }
}

/** Adds the output of parallel feedback combs, as loud as the direct sound. */
export function addEcho(recording: Recording): Recording {
  const { samples } = recording
  const echo = new Float32Array(samples.length)
  for (const delayMs of COMB_DELAYS_MS) {
    const delay = Math.round(delayMs * SAMPLES_PER_MS)
    const feedback = convertDbToAmplitude(
      (-60 * delayMs) / REVERBERATION_TIME_MS
    )
    const comb = new Float32Array(samples.length)
    for (let index = delay; index < samples.length; index++) {
      comb[index] = feedback * (samples[index - delay] + comb[index - delay])
      echo[index] += comb[index]
    }
  }
  return mixBackground(recording, echo, 0)
}

export function addMusic(recording: Recording, music: Float32Array): Recording {
  return mixBackground(recording, music, MUSIC_LEVEL_DB)
}

export function attenuateRecording({ samples, turns }: Recording): Recording {
  return {
    samples: scaleToRms(samples, convertDbToAmplitude(QUIET_LEVEL_DBFS)),
    turns,
  }
}
