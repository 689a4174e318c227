import {
  FRAME_HOP_MS,
  UNVOICED_PITCH_HZ,
  type FrameFeatures,
} from '@/domain/frames'
import type { TimeRange } from '@/domain/time'

import { estimatePercentiles } from '../statistics'
import { measurePulseRate } from './pulseRate'

const MIN_ACTIVE_LEVEL_DB = -45
const SEMITONES_PER_OCTAVE = 12
/** A larger step between frames is a tracking error or a new note. */
const MAX_GLIDE_SEMITONES = 2
/** Below this voiced share, as in drums, timbre is measured on all frames. */
const MIN_VOICED_FRACTION = 0.25
const MIN_CENTROID_HZ = 50
const MIN_ROUGHNESS = 0.001

/** The acoustic quantities behind the traits; see docs/voice-profiles.md. */
export interface VoiceMeasurements {
  pitchSpanSemitones: number
  pitchSpeedSemitonesPerSecond: number
  /** Negated mean natural logarithm of the spectral centroid in Hz. */
  darkness: number
  pulsesPerSecond: number
  logRoughness: number
}

export interface MeasuredVoice {
  measurements: VoiceMeasurements
  medianPitchHz: number | null
}

export function measureVoice(
  frames: FrameFeatures,
  ranges: TimeRange[]
): MeasuredVoice {
  const { pitchHz, spectralCentroid, rmsDb, roughness } = frames
  const active = listActiveFrames(frames, ranges)
  const voiced = active.filter((index) => pitchHz[index] !== UNVOICED_PITCH_HZ)
  const timbral =
    voiced.length >= MIN_VOICED_FRACTION * active.length ? voiced : active
  const pitchesHz = voiced.map((index) => pitchHz[index])
  const [medianPitchHz] = estimatePercentiles(pitchesHz, [0.5])

  return {
    medianPitchHz: voiced.length > 0 ? medianPitchHz : null,
    measurements: {
      pitchSpanSemitones: measurePitchSpan(pitchesHz, medianPitchHz),
      pitchSpeedSemitonesPerSecond: measurePitchSpeed(pitchHz, voiced),
      darkness: -computeMean(timbral, (index) =>
        Math.log(Math.max(MIN_CENTROID_HZ, spectralCentroid[index]))
      ),
      pulsesPerSecond: measurePulseRate(rmsDb, active),
      logRoughness: Math.log(
        MIN_ROUGHNESS + computeMean(timbral, (index) => roughness[index])
      ),
    },
  }
}

function listActiveFrames(
  { frameCount, rmsDb }: FrameFeatures,
  ranges: TimeRange[]
): number[] {
  const indexes: number[] = []
  for (const { startMs, endMs } of ranges) {
    const end = Math.min(frameCount, endMs / FRAME_HOP_MS)
    for (let index = Math.ceil(startMs / FRAME_HOP_MS); index < end; index++) {
      if (rmsDb[index] > MIN_ACTIVE_LEVEL_DB) indexes.push(index)
    }
  }
  return indexes
}

/** Returns 0 if `items` is empty. */
function computeMean(
  items: number[],
  getValue: (item: number) => number
): number {
  const sum = items.reduce((total, item) => total + getValue(item), 0)
  return sum / Math.max(1, items.length)
}

function getSemitoneDistance(firstHz: number, secondHz: number): number {
  return Math.abs(SEMITONES_PER_OCTAVE * Math.log2(firstHz / secondHz))
}

/** Pitches over an octave from the median are mostly creak or hiss. */
function measurePitchSpan(pitchesHz: number[], medianHz: number): number {
  const typicalHz = pitchesHz.filter(
    (pitch) => pitch > medianHz / 2 && pitch < medianHz * 2
  )
  if (typicalHz.length === 0) return 0
  const [lowHz, highHz] = estimatePercentiles(typicalHz, [0.05, 0.95])
  return getSemitoneDistance(highHz, lowHz)
}

function measurePitchSpeed(pitchHz: Float32Array, voiced: number[]): number {
  const glides = voiced
    .filter((index) => index > 0 && pitchHz[index - 1] !== UNVOICED_PITCH_HZ)
    .map((index) => getSemitoneDistance(pitchHz[index], pitchHz[index - 1]))
    .filter((semitones) => semitones < MAX_GLIDE_SEMITONES)
  return (computeMean(glides, (semitones) => semitones) * 1000) / FRAME_HOP_MS
}
