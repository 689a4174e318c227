/** The Instrument layout: a fixed spiral stair that rises along the time axis. */
import { clamp, countUntil, type Vector3 } from '../../math'
import type { Geometry, Label, Plane } from '../../primitives'
import { mergeGeometry } from '../../toolkit/geometry'
import { createInstrumentStage } from '../../toolkit/instrument'
import {
  createScaleLabel,
  INSTRUMENT_COLORS,
} from '../../toolkit/instrumentStyle'
import type { BuildContext } from '../../visualization'
import type { Figure } from './figures'
import {
  createPlateShapes,
  getPlatePose,
  getSandSignals,
  getSortDepth,
  type Placement,
} from './plateShapes'

const STAIR_HEIGHT = 4.4
const STAIR_RADIUS = 1.15
const MAX_LABEL_COUNT = 10
const UNPLAYED_GAIN = 0.12
const BEHIND_ALL_DEPTH = -100

export interface InstrumentStair extends Geometry {
  getPlayheadPosition(timeMs: number): Vector3
}

function getPlacements(figures: Figure[], durationMs: number): Placement[] {
  const halfSize = clamp(1.35 / Math.sqrt(figures.length), 0.13, 0.78)
  const radius = STAIR_RADIUS - 1.4 * halfSize
  const stepAngle = Math.min(Math.PI, (2.9 * halfSize) / radius)
  return figures.map(({ startMs, endMs, properties }, index) => {
    const angle = stepAngle * index - Math.PI / 2
    const y = (STAIR_HEIGHT * (startMs + endMs)) / (2 * durationMs)
    // Height is time here, so that property moves a plate outward instead.
    const distance = radius * (0.6 + 0.8 * properties.height)
    return {
      center: [distance * Math.sin(angle), y, distance * Math.cos(angle)],
      halfSize: halfSize * (0.7 + 0.6 * properties.size),
      turn: angle + Math.PI / 4 + 1.3 * (properties.twist - 0.5),
    }
  })
}

function createPlate(
  context: BuildContext,
  figure: Figure,
  placement: Placement
): Plane {
  const pose = getPlatePose(placement)
  const { origin, xAxis, yAxis } = pose
  return {
    ...pose,
    shapes: createPlateShapes(context, figure),
    getPose({ timeMs, towardCamera }) {
      const signals = getSandSignals(context, figure, timeMs)
      return {
        origin,
        xAxis,
        yAxis,
        signals,
        gain: UNPLAYED_GAIN + (1 - UNPLAYED_GAIN) * signals[0],
        sortDepth: getSortDepth(origin[1], towardCamera),
      }
    },
  }
}

function createModeLabel(
  { texts }: BuildContext,
  { m, n, pitchHz, startMs }: Figure,
  { center: [x, y, z], halfSize }: Placement
): Label {
  const text =
    pitchHz === null
      ? texts('chladniPlate.mode', { m, n })
      : texts('chladniPlate.modeAndPitch', {
          m,
          n,
          pitchHz: Math.round(pitchHz),
        })
  return createScaleLabel(text, [x, y, z + 1.42 * halfSize], {
    offset: [0, 11],
    size: 13,
    color: INSTRUMENT_COLORS.title,
    birthMs: startMs,
  })
}

export function createInstrumentStair(
  context: BuildContext,
  figures: Figure[]
): InstrumentStair {
  const placements = getPlacements(figures, context.sound.durationMs)
  const planes = figures.map((figure, index) =>
    createPlate(context, figure, placements[index])
  )
  const hasLabels = figures.length <= MAX_LABEL_COUNT * context.budgetShare
  const labels = (hasLabels ? figures : []).map((figure, index) =>
    createModeLabel(context, figure, placements[index])
  )
  const stage = createInstrumentStage(context, {
    bottom: 0,
    top: STAIR_HEIGHT,
    radius: STAIR_RADIUS,
  })
  for (const plane of stage.planes) plane.sortDepth = BEHIND_ALL_DEPTH
  return {
    ...mergeGeometry(stage, { planes, labels }),
    getPlayheadPosition(timeMs) {
      const count = countUntil(figures, timeMs, (figure) => figure.startMs)
      return placements[Math.max(0, count - 1)].center
    },
  }
}
