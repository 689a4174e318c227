/** The value ranges of the plates, and the labels that state them. */
import { clamp, type Vector3 } from '../../math'
import type { Label } from '../../primitives'
import { LABEL_BUDGET } from '../../scene'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
} from '../../toolkit/instrumentStyle'
import { createPitchScale, type PitchScale } from '../../toolkit/pitchScale'
import { formatSceneTime, getLabelStepMs, getTicks } from '../../toolkit/scales'
import type { BuildContext } from '../../visualization'
import type { Helix } from './helix'
import { getLanes, LANE_DIRECTIONS } from './lanes'
import { AXIS_EXTENT, PLATE_HEIGHT } from './plateShader'

const LEVEL_RANGE_DB = 40
/** In scene units, so that it turns with the helix in a landscape frame. */
const LABEL_MARGIN = 0.17
/** Shortened, so that a label hides before an orbit moves it over a plate. */
const HOME_DIRECTION: Vector3 = [0, 0, 0.3]

export interface Scales {
  /** dBFS at the outer edge of both plates. */
  maxLevelDb: number
  /** Indexed by lane. */
  pitchScales: PitchScale[]
}

export function createScales(context: BuildContext): Scales {
  const { sound, features } = context
  const peakDb = features.levelRangeDb[1] - sound.frames.levelGainDb
  return {
    maxLevelDb: Math.min(0, 2 * Math.ceil(peakDb / 2 + 1)),
    pitchScales: getLanes(context).map(({ speakerIndex }) =>
      createPitchScale(sound, speakerIndex)
    ),
  }
}

/** The bar height for a level in dBFS, as a fraction of the plate height. */
export function getLevelFraction(scales: Scales, levelDb: number): number {
  return clamp(1 + (levelDb - scales.maxLevelDb) / LEVEL_RANGE_DB)
}

/** The y, relative to the time axis, of `fraction` of a lane's pitch scale. */
export function getPitchY(laneIndex: number, fraction: number): number {
  const centerY = LANE_DIRECTIONS[laneIndex] * (AXIS_EXTENT + PLATE_HEIGHT / 2)
  return centerY + (fraction - 0.5) * PLATE_HEIGHT
}

function createPitchLabels(
  { sound, texts, budgetShare }: BuildContext,
  [x, y, z]: Vector3,
  { pitchScales }: Scales
): Label[] {
  return pitchScales
    .slice(0, sound.speakers.length)
    .flatMap((scale, laneIndex) =>
      [1, 0, 0.5].map((fraction) =>
        createScaleLabel(
          texts('units.hertz', { value: scale.getPitchHz(fraction) }),
          [
            x - LABEL_MARGIN / budgetShare,
            y + getPitchY(laneIndex, fraction),
            z,
          ],
          { normal: HOME_DIRECTION }
        )
      )
    )
}

function createLevelLabels(
  { texts, budgetShare }: BuildContext,
  [x, y, z]: Vector3,
  { maxLevelDb }: Scales
): Label[] {
  return LANE_DIRECTIONS.flatMap((direction) =>
    [1, 0.5].map((fraction) => {
      const value = maxLevelDb - (1 - fraction) * LEVEL_RANGE_DB
      return createScaleLabel(
        texts('units.decibels', { value }).replace('-', '−'),
        [
          x + LABEL_MARGIN / budgetShare,
          y + direction * (AXIS_EXTENT + fraction * PLATE_HEIGHT),
          z,
        ],
        { normal: HOME_DIRECTION }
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
  const stepMs = getLabelStepMs(sound.durationMs, maxCount, sound.durationMs)
  const timeLabels = getTicks(stepMs, sound.durationMs - 1, stepMs).map(
    (timeMs) => {
      const progress = timeMs / sound.durationMs
      const angle = helix.getAngle(progress)
      return createScaleLabel(
        formatSceneTime(timeMs, texts),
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
