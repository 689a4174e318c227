import { estimatePercentiles } from '@/analysis/statistics'

/** Values at equal time steps, from the start to the end of a sound. */
export type Track = Float32Array

/** Fixed, so that the cost of a scene is independent of the duration. */
export const TRACK_LENGTH = 2048

/** Interpolates linearly; `progress` is clamped to [0, 1]. */
export function sampleTrack(track: Track, progress: number): number {
  const lastIndex = track.length - 1
  if (progress <= 0) return track[0]
  if (progress >= 1) return track[lastIndex]
  const position = progress * lastIndex
  const index = position | 0
  const value = track[index]
  return value + (track[index + 1] - value) * (position - index)
}

/** `sampleTrack` at each of `progresses`, without a call for each. */
export function sampleTrackAt(
  track: Track,
  progresses: Float32Array | Float64Array
): Track {
  const lastIndex = track.length - 1
  const count = progresses.length
  const values = new Float32Array(count)
  for (let i = 0; i < count; i++) {
    const progress = progresses[i]
    const position = progress > 0 ? progress * lastIndex : 0
    const index = position < lastIndex ? position | 0 : lastIndex
    const value = track[index]
    values[i] =
      index < lastIndex
        ? value + (track[index + 1] - value) * (position - index)
        : value
  }
  return values
}

/** Interpolates linearly to `length` entries, keeping both ends. */
export function resizeTrack(track: Track, length: number): Track {
  const progresses = new Float64Array(length)
  for (let i = 1; i < length; i++) progresses[i] = i / (length - 1)
  return sampleTrackAt(track, progresses)
}

export function getMean(values: Float32Array): number {
  const { length } = values
  let sum = 0
  for (let i = 0; i < length; i++) sum += values[i]
  return sum / Math.max(1, length)
}

/**
 * Maps percentiles 2 and 98 to 0 and 1, clamped. A range below `minimumRange`
 * is widened around its middle, so a constant track becomes 0.5.
 */
export function scaleTrack(track: Track, minimumRange = 0.05): Track {
  const [low, high] = estimatePercentiles(track, [0.02, 0.98])
  const range = Math.max(high - low, minimumRange)
  const middle = (low + high) / 2
  const { length } = track
  const result = new Float32Array(length)
  for (let i = 0; i < length; i++) {
    const value = 0.5 + (track[i] - middle) / range
    result[i] = value < 0 ? 0 : value > 1 ? 1 : value
  }
  return result
}

export function getVariance(track: Track, mean = getMean(track)): number {
  const { length } = track
  let sumOfSquares = 0
  for (let i = 0; i < length; i++) {
    const deviation = track[i] - mean
    sumOfSquares += deviation * deviation
  }
  return sumOfSquares / length
}

/** Returns the track with mean 0 and a standard deviation of at most 1. */
export function standardizeTrack(track: Track, minimumDeviation = 1e-3): Track {
  const mean = getMean(track)
  const deviation = Math.sqrt(getVariance(track, mean))
  const scale = 1 / Math.max(deviation, minimumDeviation)
  const { length } = track
  const result = new Float32Array(length)
  for (let i = 0; i < length; i++) result[i] = (track[i] - mean) * scale
  return result
}

/**
 * Approximates a Gaussian filter in O(length) with two forward and backward
 * exponential passes. `sigma` is a fraction of the track's length.
 */
export function smoothTrack(track: Track, sigma: number): Track {
  const length = track.length
  const variance = (sigma * length) ** 2 / 4
  const result = track.slice()
  if (variance < 0.01) return result

  const rate = (Math.sqrt(1 + 4 * variance) - 1) / (2 * variance)
  const edgeLength = Math.min(length, Math.ceil(1 / rate))
  for (let pass = 0; pass < 2; pass++) {
    let value = getMean(result.subarray(0, edgeLength))
    for (let i = 0; i < length; i++) {
      result[i] = value += (result[i] - value) * rate
    }
    for (let i = length - 1; i >= 0; i--) {
      result[i] = value += (result[i] - value) * rate
    }
  }
  return result
}

/** Like `smoothTrack`, with positive `weights` of the same length. */
export function smoothWeightedTrack(
  track: Track,
  weights: Track,
  sigma: number
): Track {
  const { length } = track
  const weighted = new Float32Array(length)
  for (let i = 0; i < length; i++) weighted[i] = track[i] * weights[i]
  const totals = smoothTrack(weights, sigma)
  const result = smoothTrack(weighted, sigma)
  for (let i = 0; i < length; i++) result[i] /= totals[i]
  return result
}

/** Entry `i` is the integral of the track over progress, up to that entry. */
export function integrateTrack(track: Track): Track {
  const { length } = track
  let sum = 0
  return track.map((value) => (sum += value / length))
}
