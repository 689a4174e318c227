/**
 * A vase that grows from foot to lip as the sound plays. The climax places its
 * belly, loudness swells its wall, and pitch winds its ribs.
 */
import { TAU } from '../../math'
import type { Geometry } from '../../primitives'
import type { Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import { createInstrumentStage } from '../../toolkit/instrument'
import { createPath } from '../../toolkit/points'
import type { BuildContext, Visualization } from '../../visualization'
import { createFloor } from './floor'
import { createGlassWall } from './glass'
import {
  CONTOUR_COUNT,
  createContours,
  createGlassRings,
  createRims,
} from './rings'
import { createSurface, VESSEL_HEIGHT, type Surface } from './surface'

const STAGE_LAYOUT = { bottom: 0, top: VESSEL_HEIGHT, radius: 0.42 }
const PLAYHEAD_PERIOD_MS = 5_000
const PLAYHEAD_STEP_MS = 200
const MIN_PATH_LENGTH = 100

/** Circles the growing edge at a constant rate, like a potter's wheel. */
function createPlayheadPath(
  { sound: { durationMs } }: BuildContext,
  { getSection, getPoint }: Surface
): Float32Array {
  const length = Math.round(durationMs / PLAYHEAD_STEP_MS)
  return createPath(Math.max(MIN_PATH_LENGTH, length), (progress) => {
    const section = getSection(progress)
    const angle = TAU * (0.4 - (progress * durationMs) / PLAYHEAD_PERIOD_MS)
    return getPoint(section, angle + section.turn)
  })
}

function buildGlass(context: BuildContext, surface: Surface): Geometry {
  return {
    meshes: [createGlassWall(context, surface)],
    planes: [
      createFloor(context, surface),
      ...createGlassRings(context, surface),
    ],
  }
}

function buildSculpture(context: BuildContext): Sculpture {
  const surface = createSurface(context)
  const rims = { planes: createRims(context, surface) }
  const playheadPath = createPlayheadPath(context, surface)
  if (context.style === 'glow') {
    return {
      ...mergeGeometry(buildGlass(context, surface), rims),
      view: { yaw: 0, pitch: 0.34, roll: 0, distance: 9, startZoom: 1.15 },
      playheadPath,
      previewGain: 0.06,
    }
  }

  const contours = createContours(context, surface)
  return {
    ...mergeGeometry({ planes: contours }, rims),
    createStage: (shape) => createInstrumentStage(context, STAGE_LAYOUT, shape),
    view: { yaw: 0, pitch: 0.36, roll: 0, distance: 16 },
    playheadPath,
    summary: context.texts('soundVessel.summary', {
      ringCount: CONTOUR_COUNT * context.budgetShare,
    }),
  }
}

export const soundVessel: Visualization = {
  id: 'sound-vessel',
  defaultMappings: [
    { feature: 'rmsDb', property: 'size' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'hue' },
    { feature: 'roughness', property: 'turbulence' },
    { feature: 'pitchHz', property: 'twist' },
  ],
  buildSculpture,
}
