/**
 * The path of a sound through the space of its timbres, in which similar sounds
 * lie close together and voices form separate clouds. The path is traced at
 * several smoothings, and the surface between the traces forms petals.
 */

import type { HomeView, Sculpture } from '../../scene'
import { createPlayheadRings } from '../../toolkit/playheadRings'
import {
  createReadoutStage,
  READOUT_VIEW,
  type Readout,
} from '../../toolkit/readoutStage'
import type { BuildContext, Visualization } from '../../visualization'
import { createTraces, FINE_SIGMA } from './path'
import { createPetals } from './petals'
import { createSparks } from './sparks'
import {
  COEFFICIENT_COUNT,
  getTimbreAxes,
  type TimbreAxis,
} from './timbreSpace'

const TRACE_COUNT = 8
const GLOW_VIEW: HomeView = {
  yaw: 0,
  pitch: 0.15,
  roll: -0.2,
  landscapeRoll: -1.4,
  distance: 6,
  startZoom: 1.3,
}

function createReadout({ texts }: BuildContext, axes: TimbreAxis[]): Readout {
  return {
    title: texts('timbreManifold.readout'),
    rows: axes.map(({ varianceShare }, index) => ({
      text: texts('timbreManifold.component', {
        number: index + 1,
        percent: Math.round(100 * varianceShare),
      }),
      bars: [{ start: 0, end: varianceShare, speakerIndex: 0 }],
    })),
  }
}

function buildSculpture(context: BuildContext): Sculpture {
  const { style, texts } = context
  const axes = getTimbreAxes(context, FINE_SIGMA)
  const traces = createTraces(context, axes, TRACE_COUNT)
  const { mesh, edge } = createPetals(context, traces)
  return {
    meshes: [mesh],
    ribbons: [edge],
    planes: createPlayheadRings(context, edge.positions),
    sprites: style === 'glow' ? [createSparks(context, edge.positions)] : [],
    createStage:
      style === 'instrument'
        ? (shape) =>
            createReadoutStage(
              context,
              [mesh],
              createReadout(context, axes),
              shape
            )
        : undefined,
    view: style === 'glow' ? GLOW_VIEW : READOUT_VIEW,
    playheadPath: edge.positions,
    fog: style === 'glow' ? 0.6 : 0,
    previewGain: 0.06,
    summary: texts('timbreManifold.summary', {
      coefficientCount: COEFFICIENT_COUNT,
    }),
  }
}

export const timbreManifold: Visualization = {
  id: 'timbre-manifold',
  defaultMappings: [
    { feature: 'mfcc', property: 'height' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'hue' },
    { feature: 'onsetStrength', property: 'turbulence' },
  ],
  buildSculpture,
}
