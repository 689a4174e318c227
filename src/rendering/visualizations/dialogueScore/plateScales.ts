/** The value ranges of the plates, and the labels that state them. */
import { clamp, type Vector3 } from '../../math'
import type { Label } from '../../primitives'
import { LABEL_BUDGET } from '../../scene'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
} from '../../toolkit/instrumentStyle'
import { formatTime, getTicks, getTimeStepMs } from '../../toolkit/scales'
import type { BuildContext } from '../../visualization'
import type { Helix } from './helix'
import { getLanes, LANE_DIRECTIONS } from './lanes'
import { AXIS_EXTENT, PLATE_HEIGHT } from './plateShader'

const LEVEL_RANGE_DB = 40
const DEFAULT_PITCH_HZ = 200
const OCTAVE_COUNTS = { speech: 2, music: 4 }
const LABEL_MARGIN = 10
/** The resolution of `formatTime`. */
const MIN_LABEL_STEP_MS = 100
const HOME_DIRECTION: Vector3 = [0, 0, 1]

export interface Scales {
  /** dBFS at the outer edge of both plates. */
  maxLevelDb: number
  /** The pitch at the middle of each lane's plate. */
  centerPitchesHz: number[]
  octaveCount: number
}

export function createScales(context: BuildContext): Scales {
  const { sound, features } = context
  const peakDb = features.levelRangeDb[1] - sound.frames.levelGainDb
  return {
    maxLevelDb: Math.min(0, 2 * Math.ceil(peakDb / 2 + 1)),
    centerPitchesHz: getLanes(context).map(({ speakerIndex }) => {
      const { medianPitchHz } = sound.speakers[speakerIndex]
      return 20 * Math.round((medianPitchHz ?? DEFAULT_PITCH_HZ) / 20)
    }),
    octaveCount: OCTAVE_COUNTS[sound.hasSpeech ? 'speech' : 'music'],
  }
}

/** The bar height for a level in dBFS, as a fraction of the plate height. */
export function getLevelFraction(scales: Scales, levelDb: number): number {
  return clamp(1 + (levelDb - scales.maxLevelDb) / LEVEL_RANGE_DB)
}

/** The y of a pitch relative to the time axis, or 0 if it is off the plate. */
export function getPitchY(
  { centerPitchesHz, octaveCount }: Scales,
  laneIndex: number,
  pitchHz: number
): number {
  const offset = Math.log2(pitchHz / centerPitchesHz[laneIndex]) / octaveCount
  if (Math.abs(offset) > 0.5) return 0
  const centerY = LANE_DIRECTIONS[laneIndex] * (AXIS_EXTENT + PLATE_HEIGHT / 2)
  return centerY + offset * PLATE_HEIGHT
}

function createPitchLabels(
  { sound, texts }: BuildContext,
  [x, y, z]: Vector3,
  scales: Scales
): Label[] {
  const pitchesHz = scales.centerPitchesHz.slice(0, sound.speakers.length)
  return pitchesHz.flatMap((centerHz, laneIndex) =>
    [-0.5, 0, 0.5].map((offset) => {
      const value = centerHz * 2 ** (offset * scales.octaveCount)
      return createScaleLabel(
        texts('units.hertz', { value }),
        [x, y + getPitchY(scales, laneIndex, value), z],
        { align: 'right', offset: [-LABEL_MARGIN, 0], normal: HOME_DIRECTION }
      )
    })
  )
}

function createLevelLabels(
  { texts }: BuildContext,
  [x, y, z]: Vector3,
  { maxLevelDb }: Scales
): Label[] {
  return LANE_DIRECTIONS.flatMap((direction) =>
    [1, 0.5].map((fraction) => {
      const value = maxLevelDb - (1 - fraction) * LEVEL_RANGE_DB
      return createScaleLabel(
        texts('units.decibels', { value }).replace('-', '−'),
        [x, y + direction * (AXIS_EXTENT + fraction * PLATE_HEIGHT), z],
        { align: 'left', offset: [LABEL_MARGIN, 0], normal: HOME_DIRECTION }
      )
    })
  )
}

/** Pitch at the start of the helix, level at its end, and times along it. */
export function createScaleLabels(
  context: BuildContext,
  helix: Helix,
  scales: Scales
): Label[] {
  const { sound, texts, budgetShare } = context
  const valueLabels = [
    ...createPitchLabels(context, helix.getPosition(0), scales),
    ...createLevelLabels(context, helix.getPosition(1), scales),
  ]
  const maxCount = LABEL_BUDGET * budgetShare - valueLabels.length
  const stepMs = Math.max(
    MIN_LABEL_STEP_MS,
    getTimeStepMs(sound.durationMs, maxCount)
  )
  const timeLabels = getTicks(stepMs, sound.durationMs - 1, stepMs).map(
    (timeMs) => {
      const progress = timeMs / sound.durationMs
      const angle = helix.getAngle(progress)
      return createScaleLabel(
        formatTime(timeMs, texts),
        helix.getPosition(progress),
        {
          color: INSTRUMENT_COLORS.title,
          size: 13,
          // Shortened, so that a label hides before the plate is edge-on.
          normal: [0.5 * Math.sin(angle), 0, 0.5 * Math.cos(angle)],
        }
      )
    }
  )
  return [...valueLabels, ...timeLabels]
}
