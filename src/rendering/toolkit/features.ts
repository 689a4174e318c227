import { estimatePercentiles } from '@/analysis/statistics'
import {
  FRAME_HOP_MS,
  MFCC_COUNT,
  UNVOICED_PITCH_HZ,
  type FrameFeatures,
} from '@/domain/frames'
import type { AcousticFeature } from '@/domain/viewState'

import { clamp, lerp } from '../math'
import { getPrincipalComponents } from './pca'
import {
  resizeTrack,
  scaleTrack,
  smoothTrack,
  smoothWeightedTrack,
  TRACK_LENGTH,
  type Track,
} from './tracks'

const DEFAULT_PITCH_HZ = 150
const LOUDNESS_RANGE_DB = 36
/** Keeps silence and room tone at loudness 0. */
const MIN_LEVEL_CEILING_DB = -35
/** Bounds the frames read for one track entry of a long sound. */
const MAX_POOL_SIZE = 4
const TIMBRE_SAMPLE_COUNT = 256
const RELEASE_FRAME_COUNT = 20

/** Tracks of `TRACK_LENGTH` entries. They are cached: do not modify them. */
export interface Features {
  /** The `rmsDb` values that map to loudness 0 and 1. */
  levelRangeDb: [floor: number, ceiling: number]
  /** In [0, 1]; smoothed by `sigma`, a fraction of the duration. */
  getTrack(feature: AcousticFeature, sigma?: number): Track
  /** Unscaled coefficient `index`, weighted by loudness when smoothed. */
  getMfccTrack(index: number, sigma?: number): Track
  /** log2 of the pitch in Hz, interpolated across unvoiced frames. */
  getLogPitchTrack(): Track
  /** In [0, 1] at the full frame rate, with a short release; for `getPose`. */
  getEnvelope(timeMs: number): number
}

/** Resamples one `channel` of frame-major `values` to `length` entries. */
export function resampleFrames(
  values: Float32Array,
  { channel = 0, channelCount = 1, length = TRACK_LENGTH } = {}
): Track {
  const frameCount = values.length / channelCount
  const count = Math.min(length, frameCount)
  const step = frameCount / count
  const poolSize = Math.min(MAX_POOL_SIZE, Math.round(step))
  const poolStride = Math.floor(step / poolSize) * channelCount
  const pooled = new Float32Array(count)
  for (let i = 0; i < count; i++) {
    let index = ((i * step) | 0) * channelCount + channel
    let sum = 0
    for (let j = 0; j < poolSize; j++, index += poolStride) sum += values[index]
    pooled[i] = sum / poolSize
  }
  return count === length ? pooled : resizeTrack(pooled, length)
}

function bridgeLogPitch({ pitchHz, frameCount }: FrameFeatures): Track {
  const count = Math.min(frameCount, 2 * TRACK_LENGTH)
  const track = new Float32Array(count).fill(Math.log2(DEFAULT_PITCH_HZ))
  let previousIndex = -1
  for (let i = 0; i < count; i++) {
    const frequency = pitchHz[((i * frameCount) / count) | 0]
    if (frequency === UNVOICED_PITCH_HZ) continue
    const value = Math.log2(frequency)
    const previous = previousIndex < 0 ? value : track[previousIndex]
    for (let j = previousIndex + 1; j <= i; j++) {
      track[j] = lerp(
        previous,
        value,
        (j - previousIndex) / (i - previousIndex)
      )
    }
    previousIndex = i
  }
  if (previousIndex >= 0) track.fill(track[previousIndex], previousIndex)
  return resampleFrames(track)
}

function projectTimbre(coefficients: Track[]): Track {
  const samples = coefficients.map((track) =>
    resampleFrames(track, { length: TIMBRE_SAMPLE_COUNT })
  )
  const [{ axis }] = getPrincipalComponents(samples, 1)
  const timbre = new Float32Array(TRACK_LENGTH)
  coefficients.forEach((track, index) => {
    const weight = axis[index]
    for (let i = 0; i < TRACK_LENGTH; i++) timbre[i] += weight * track[i]
  })
  return timbre
}

function createFeatures(frames: FrameFeatures): Features {
  const [peakDb] = estimatePercentiles(frames.rmsDb, [0.98])
  const ceilingDb = Math.max(peakDb, MIN_LEVEL_CEILING_DB)
  const floorDb = ceilingDb - LOUDNESS_RANGE_DB
  const loudness = resampleFrames(frames.rmsDb).map((levelDb) =>
    clamp((levelDb - floorDb) / LOUDNESS_RANGE_DB)
  )
  const weights = loudness.map((value) => value * value + 0.02)

  const tracks = new Map<string, Track>()
  function memoizeTrack(key: string, createTrack: () => Track): Track {
    const track = tracks.get(key) ?? createTrack()
    tracks.set(key, track)
    return track
  }

  function getLogPitchTrack(): Track {
    return memoizeTrack('logPitch', () => bridgeLogPitch(frames))
  }

  function getMfccTrack(index: number, sigma = 0): Track {
    return memoizeTrack(`mfcc${index}:${sigma}`, () =>
      sigma > 0
        ? smoothWeightedTrack(getMfccTrack(index), weights, sigma)
        : resampleFrames(frames.mfcc, {
            channel: index,
            channelCount: MFCC_COUNT,
          })
    )
  }

  function createTrack(feature: AcousticFeature): Track {
    switch (feature) {
      case 'rmsDb':
        return loudness
      case 'pitchHz':
        return scaleTrack(getLogPitchTrack(), 0.25)
      case 'spectralCentroid':
        return scaleTrack(
          resampleFrames(frames[feature]).map((hz) => Math.log2(hz + 50)),
          0.25
        )
      case 'flatness':
      case 'roughness':
        return scaleTrack(resampleFrames(frames[feature]), 0.01)
      case 'onsetStrength': {
        const track = resampleFrames(frames[feature])
        const [ceiling] = estimatePercentiles(track, [0.98])
        return track.map((value) => clamp(value / (ceiling + 1e-6)))
      }
      case 'mfcc':
        return scaleTrack(
          projectTimbre(
            Array.from({ length: MFCC_COUNT - 1 }, (_, i) =>
              getMfccTrack(i + 1)
            )
          )
        )
    }
  }

  function getTrack(feature: AcousticFeature, sigma = 0): Track {
    return memoizeTrack(`${feature}:${sigma}`, () => {
      if (sigma === 0) return createTrack(feature)
      const track = getTrack(feature)
      // The spectral features of a quiet frame describe noise.
      return feature === 'rmsDb' || feature === 'onsetStrength'
        ? smoothTrack(track, sigma)
        : smoothWeightedTrack(track, weights, sigma)
    })
  }

  function getEnvelope(timeMs: number): number {
    const frame = Math.round(timeMs / FRAME_HOP_MS)
    let peakDb = floorDb
    for (let age = 0; age < RELEASE_FRAME_COUNT; age++) {
      const levelDb = frames.rmsDb[frame - age] ?? floorDb
      const decayDb = (LOUDNESS_RANGE_DB * age) / RELEASE_FRAME_COUNT
      peakDb = Math.max(peakDb, levelDb - decayDb)
    }
    return clamp((peakDb - floorDb) / LOUDNESS_RANGE_DB)
  }

  return {
    levelRangeDb: [floorDb, ceilingDb],
    getEnvelope,
    getTrack,
    getMfccTrack,
    getLogPitchTrack,
  }
}

const featuresByFrames = new WeakMap<FrameFeatures, Features>()

export function getFeatures(frames: FrameFeatures): Features {
  const features = featuresByFrames.get(frames) ?? createFeatures(frames)
  featuresByFrames.set(frames, features)
  return features
}
