/** The Instrument style: a helix of two opaque plates with true scales. */
import { FRAME_HOP_MS } from '@/domain/frames'

import { clamp, type Vector3 } from '../../math'
import type { Geometry, Plane } from '../../primitives'
import { resampleFrames } from '../../toolkit/features'
import { INSTRUMENT_PAINTS } from '../../toolkit/instrumentStyle'
import { getTimeStepMs } from '../../toolkit/scales'
import { createRectangle, createStroke } from '../../toolkit/shapes'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { PLATE_HELIX_HEIGHT, type Helix } from './helix'
import { getLanes, LANE_COUNT } from './lanes'
import {
  createScaleLabels,
  createScales,
  getLevelFraction,
  getPitchY,
} from './plateScales'
import {
  BARS_PER_FACET,
  PLATE_EXTENT,
  PLATE_SHADER,
  TICK_LENGTH,
} from './plateShader'
import { getBarLinesMs } from './staff'

const FACET_COUNT = 216
const SPINDLE_SECTION_COUNT = 6
/** Facets overlap slightly, so that rounding leaves no gap between them. */
const FACET_HALF_WIDTH = 0.51
const OPAQUE_WHITE = 0xffffffff
/** An x value outside every facet. */
const NO_BAR_LINE = 1e3
const MAX_BAR_LINE_COUNT = 16

/** The helix axis, in sections so that it sorts between the turns. */
function createSpindle(): Plane[] {
  const length = (PLATE_HELIX_HEIGHT + 2 * PLATE_EXTENT) / SPINDLE_SECTION_COUNT
  const colors = INSTRUMENT_PAINTS.edge
  const shapes = [
    createStroke([
      { points: [0, -length / 2, 0, length / 2], colors },
      { points: [-0.03, 0, 0.03, 0], colors },
    ]),
  ]
  return Array.from({ length: SPINDLE_SECTION_COUNT }, (_, i): Plane => {
    const y = length * (i + 0.5 - SPINDLE_SECTION_COUNT / 2)
    const origin: Vector3 = [0, y, 0]
    const yAxis: Vector3 = [0, 1, 0]
    return {
      origin,
      xAxis: [1, 0, 0],
      yAxis,
      shapes,
      getPose: ({ towardCamera }) => {
        const angle = Math.atan2(towardCamera[0], towardCamera[2])
        return { origin, xAxis: [Math.cos(angle), 0, -Math.sin(angle)], yAxis }
      },
    }
  })
}

function createFacet(start: Vector3, end: Vector3, uniforms: number[]): Plane {
  const extent = PLATE_EXTENT + TICK_LENGTH
  const chordLength = Math.hypot(end[0] - start[0], end[2] - start[2])
  return {
    origin: [
      (start[0] + end[0]) / 2,
      (start[1] + end[1]) / 2,
      (start[2] + end[2]) / 2,
    ],
    xAxis: [end[0] - start[0], end[1] - start[1], end[2] - start[2]],
    yAxis: [0, 1, 0],
    shapes: [
      createRectangle(
        [-FACET_HALF_WIDTH, -extent, FACET_HALF_WIDTH, extent],
        OPAQUE_WHITE,
        {
          shader: PLATE_SHADER,
          uniforms: [chordLength, ...uniforms],
          isOpaque: true,
        }
      ),
    ],
  }
}

export function createPlates(context: BuildContext, helix: Helix): Geometry {
  const { sound, colors, budgetShare, getPropertyTrack } = context
  const { durationMs, frames } = sound
  const facetCount = Math.round(FACET_COUNT * budgetShare ** 0.65)
  const barCount = facetCount * BARS_PER_FACET
  const spanMs = durationMs / facetCount
  const barMs = durationMs / barCount
  const lanes = getLanes(context)
  const scales = createScales(context)
  const levelsDb = resampleFrames(frames.rmsDb, { length: barCount })
  const barLinesMs = getBarLinesMs(context, MAX_BAR_LINE_COUNT)
  const majorStepMs = getTimeStepMs(durationMs, 40)
  const size = getPropertyTrack('size', 1 / facetCount)
  const hue = getPropertyTrack('hue', 1 / facetCount)
  const intensity = getPropertyTrack('intensity', 1 / facetCount)

  function getLevel(bar: number, speakerIndex: number): number {
    return colors.getSpeakerIndex((bar + 0.5) * barMs) === speakerIndex
      ? getLevelFraction(scales, levelsDb[bar] - frames.levelGainDb)
      : 0
  }

  function getPitch(timeMs: number): number {
    const frame = Math.round(timeMs / FRAME_HOP_MS)
    const pitchHz = frames.pitchHz[Math.min(frame, frames.frameCount - 1)]
    const laneIndex = colors.getSpeakerIndex(timeMs)
    if (laneIndex >= LANE_COUNT) return 0
    const fraction = scales.pitchScales[laneIndex].getFraction(pitchHz)
    return fraction === null ? 0 : getPitchY(laneIndex, fraction)
  }

  function getBarLineX(facet: number): number {
    if (facet === 0) return -0.5
    if (facet === facetCount - 1) return 0.45
    const timeMs = barLinesMs.find((ms) => Math.floor(ms / spanMs) === facet)
    return timeMs === undefined
      ? NO_BAR_LINE
      : clamp(timeMs / spanMs - facet - 0.5, -0.4, 0.4)
  }

  /** In the order of the declarations in `PLATE_SHADER`, from `centerMs`. */
  function getUniforms(facet: number): number[] {
    const progress = (facet + 0.5) / facetCount
    const firstBar = facet * BARS_PER_FACET
    const hueShift = sampleTrack(hue, progress) - 0.5
    const gain = 0.45 + 0.7 * sampleTrack(intensity, progress)
    const uniforms = [
      progress * durationMs,
      spanMs,
      majorStepMs / 10,
      majorStepMs,
      getBarLineX(facet),
      0.22 + 0.36 * sampleTrack(size, progress),
    ]
    for (const lane of lanes) {
      const tint = colors.getLinearColor(
        lane.speakerIndex,
        0.5 * lane.hueShift + hueShift
      )
      uniforms.push(gain * tint[0], gain * tint[1], gain * tint[2])
    }
    for (const { speakerIndex } of lanes) {
      for (let i = 0; i < BARS_PER_FACET; i++) {
        uniforms.push(getLevel(firstBar + i, speakerIndex))
      }
    }
    for (let i = 0; i <= BARS_PER_FACET; i++) {
      uniforms.push(getPitch((firstBar + i) * barMs))
    }
    return uniforms
  }

  const facets = Array.from({ length: facetCount }, (_, facet) =>
    createFacet(
      helix.getPosition(facet / facetCount),
      helix.getPosition((facet + 1) / facetCount),
      getUniforms(facet)
    )
  )
  return {
    planes: [...facets, ...createSpindle()],
    labels: createScaleLabels(context, helix, scales),
  }
}
