import { FRAME_HOP_MS } from '@/domain/frames'

import { estimatePercentiles } from '../statistics'

/** A pulse rises and then falls by at least this much. */
const MIN_PROMINENCE_DB = 3
/** Peaks this far below the loud frames are background noise. */
const MAX_DEPTH_DB = 15
const LOUD_FRACTION = 0.9
const MIN_INTERVAL_MS = 80
/** A longer interval contains a pause, and counts as this long. */
const MAX_INTERVAL_MS = 400

/**
 * Returns loudness peaks, such as syllables and beats, per second over the
 * sorted `frameIndexes`. Unlike spectral flux, it changes little with room echo.
 */
export function measurePulseRate(
  rmsDb: Float32Array,
  frameIndexes: number[]
): number {
  const peaksMs = findLevelPeaksMs(rmsDb, frameIndexes)
  let durationMs = 0
  for (let index = 1; index < peaksMs.length; index++) {
    durationMs += Math.min(MAX_INTERVAL_MS, peaksMs[index] - peaksMs[index - 1])
  }
  return durationMs > 0 ? (1000 * (peaksMs.length - 1)) / durationMs : 0
}

function findLevelPeaksMs(
  rmsDb: Float32Array,
  frameIndexes: number[]
): number[] {
  const levelsDb = frameIndexes.map((index) => rmsDb[index])
  const [loudDb] = estimatePercentiles(levelsDb, [LOUD_FRACTION])

  const peaksMs: number[] = []
  let isRising = true
  let extreme = frameIndexes[0]
  for (const index of frameIndexes) {
    const reversalDb = (rmsDb[extreme] - rmsDb[index]) * (isRising ? 1 : -1)
    if (reversalDb < 0) extreme = index
    if (reversalDb < MIN_PROMINENCE_DB) continue

    const timeMs = extreme * FRAME_HOP_MS
    const intervalMs = timeMs - (peaksMs[peaksMs.length - 1] ?? -Infinity)
    const isLoud = rmsDb[extreme] > loudDb - MAX_DEPTH_DB
    if (isRising && isLoud && intervalMs >= MIN_INTERVAL_MS)
      peaksMs.push(timeMs)
    isRising = !isRising
    extreme = index
  }
  return peaksMs
}
