import { FRAME_HOP_MS, type FrameFeatures } from '@/domain/frames'

import { computeMovingAverage } from './statistics'

const SMOOTHING_MS = 3_000
const PLATEAU_RATIO = 0.999

/**
 * Returns the time of the peak of 3-second-smoothed loudness. Smoothing is on
 * amplitude: in decibels one pause would outweigh a shout, and in power one
 * click would outweigh a chorus.
 */
export function findClimaxMs({ rmsDb }: FrameFeatures): number {
  const amplitudes = rmsDb.map((levelDb) => 10 ** (levelDb / 20))
  const loudness = computeMovingAverage(
    amplitudes,
    SMOOTHING_MS / FRAME_HOP_MS / 2
  )

  let peakIndex = 0
  for (let index = 1; index < loudness.length; index++) {
    if (loudness[index] > loudness[peakIndex]) peakIndex = index
  }
  // An event shorter than the window gives a plateau that is centered on it.
  const plateauLevel = loudness[peakIndex] * PLATEAU_RATIO
  let start = peakIndex
  let end = peakIndex
  while (loudness[start - 1] >= plateauLevel) start--
  while (loudness[end + 1] >= plateauLevel) end++
  return Math.round((start + end) / 2) * FRAME_HOP_MS
}
