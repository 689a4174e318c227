/**
 * One vibrating plate for each phrase. Its pitch and timbre select a standing
 * wave, and sand gathers on the lines where that wave leaves the plate still.
 */
import type { Vector3 } from '../../math'
import type { Sculpture } from '../../scene'
import { createPath } from '../../toolkit/points'
import type { BuildContext, Visualization } from '../../visualization'
import { createCascade } from './cascade'
import { createFigures, type Figure } from './figures'
import { createGlowPlanes } from './glowPlanes'
import { createChart } from './chart'
import { getPlatePose, type Placement } from './plateShapes'

const PLAYHEAD_STEP_MS = 150

function createPlayheadPath(
  { sound: { durationMs } }: BuildContext,
  getPosition: (timeMs: number) => Vector3
): Float32Array {
  return createPath(Math.ceil(durationMs / PLAYHEAD_STEP_MS) + 1, (progress) =>
    getPosition(progress * durationMs)
  )
}

/** The plate is bowed there, where the playhead stands out against the background. */
function getFarCorner(placement: Placement): Vector3 {
  const { origin, xAxis, yAxis } = getPlatePose(placement)
  return [
    origin[0] + xAxis[0] - yAxis[0],
    origin[1],
    origin[2] + xAxis[2] - yAxis[2],
  ]
}

function buildGlow(context: BuildContext, figures: Figure[]): Sculpture {
  const cascade = createCascade(figures)
  return {
    planes: figures.flatMap((_, index) =>
      createGlowPlanes(context, cascade, figures, index)
    ),
    view: {
      yaw: 0,
      pitch: 0.72,
      roll: 0,
      landscapeYaw: -1.3,
      landscapePitch: 0.62,
      distance: 18,
      startZoom: 1.06,
    },
    playheadPath: createPlayheadPath(context, (timeMs) => {
      const topIndex = cascade.getTopIndex(timeMs)
      return getFarCorner(cascade.getPlacement(Math.round(topIndex), topIndex))
    }),
  }
}

function buildInstrument(context: BuildContext, figures: Figure[]): Sculpture {
  const { getPlayheadPosition, ...geometry } = createChart(context, figures)
  return {
    ...geometry,
    view: { yaw: 0, pitch: 0.08, roll: 0, distance: 30 },
    playheadPath: createPlayheadPath(context, getPlayheadPosition),
    summary: context.texts('chladniPlate.summary', {
      figureCount: figures.length,
    }),
  }
}

export const chladniPlate: Visualization = {
  id: 'chladni-plate',
  defaultMappings: [
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'turbulence' },
  ],
  buildSculpture(context) {
    const build = context.style === 'glow' ? buildGlow : buildInstrument
    return build(context, createFigures(context))
  },
}
