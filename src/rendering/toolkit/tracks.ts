import { estimatePercentiles } from '@/analysis/statistics'

import { clamp } from '../math'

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

export function getMean(values: Float32Array): number {
  let sum = 0
  for (let i = 0; i < values.length; i++) sum += values[i]
  return sum / Math.max(1, values.length)
}

/**
 * Maps percentiles 2 and 98 to 0 and 1, clamped. A range below `minimumRange`
 * is widened around its middle, so a constant track becomes 0.5.
 */
export function scaleTrack(track: Track, minimumRange = 0.05): Track {
  const [low, high] = estimatePercentiles(track, [0.02, 0.98])
  const range = Math.max(high - low, minimumRange)
  const middle = (low + high) / 2
  return track.map((value) => clamp(0.5 + (value - middle) / range))
}

/** Returns the track with mean 0 and a standard deviation of at most 1. */
export function standardizeTrack(track: Track, minimumDeviation = 1e-3): Track {
  const mean = getMean(track)
  let sumOfSquares = 0
  for (let i = 0; i < track.length; i++) {
    sumOfSquares += (track[i] - mean) * (track[i] - mean)
  }
  const deviation = Math.sqrt(sumOfSquares / track.length)
  const scale = 1 / Math.max(deviation, minimumDeviation)
  return track.map((value) => (value - mean) * scale)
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
  const weighted = track.map((value, i) => value * weights[i])
  const totals = smoothTrack(weights, sigma)
  return smoothTrack(weighted, sigma).map((value, i) => value / totals[i])
}

/** Entry `i` is the integral of the track over progress, up to that entry. */
export function integrateTrack(track: Track): Track {
  let sum = 0
  return track.map((value) => (sum += value / track.length))
}
