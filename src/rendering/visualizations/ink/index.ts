/**
 * Ink in water. Time circles a pond, and the accents of each voice release ink
 * from it: a light voice opens into petals, a heavy voice rolls into vortex
 * rings. The loudest accents travel farthest.
 */
import type { Geometry } from '../../primitives'
import type { HomeView, Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import { createPath } from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import type { BuildContext, Visualization } from '../../visualization'
import { createShells } from './createShells'
import { createShellPlane, createWispPlanes } from './motion'
import {
  createPondRibbons,
  getPondPoint,
  PLAYHEAD_RADIUS,
  POND_PITCH,
} from './pond'
import type { Shell } from './shell'
import { createSources, SPEAKER_LIMIT, type InkSource } from './sources'
import { createStage } from './stage'
import { createDroplets, createThreads } from './trails'

const PATH_POINT_COUNT = 200
const LINE_PREVIEW_GAIN = 0.3

const VIEWS: Record<'glow' | 'instrument', HomeView> = {
  glow: {
    yaw: 0,
    pitch: POND_PITCH,
    roll: 0,
    landscapeRoll: -1.25,
    distance: 9,
    startZoom: 1.2,
  },
  instrument: { yaw: 0, pitch: POND_PITCH, roll: 0, distance: 20 },
}

function createSourceGeometry(
  context: BuildContext,
  source: InkSource,
  shells: Shell[],
  random: () => number
): Geometry {
  const { durationMs } = context.sound
  const planes = [
    ...shells.map((shell) => createShellPlane(shell, durationMs)),
    ...createWispPlanes(context, source, shells),
  ]
  return source.weight === 'heavy'
    ? { planes, ribbons: [createThreads(shells, durationMs, random)] }
    : { planes, sprites: [createDroplets(shells, durationMs, random)] }
}

function buildSculpture(context: BuildContext): Sculpture {
  const { style, texts } = context
  const random = createRandom(context.seed)
  const sources = createSources(context)
  const shellLists = sources.map((source) =>
    createShells(context, source, random)
  )
  const shells = shellLists.flat()
  return {
    ...mergeGeometry(
      { ribbons: [createPondRibbons(context, sources)] },
      ...sources.map((source, i) =>
        createSourceGeometry(context, source, shellLists[i], random)
      )
    ),
    createStage:
      style === 'instrument'
        ? (shape) => createStage(context, shells, shape)
        : undefined,
    view: VIEWS[style],
    playheadPath: createPath(PATH_POINT_COUNT, (progress) =>
      getPondPoint(progress, PLAYHEAD_RADIUS)
    ),
    previewGain: LINE_PREVIEW_GAIN,
    summary: texts('ink.summary', { accentCount: shells.length }),
  }
}

export const ink: Visualization = {
  id: 'ink',
  defaultMappings: [
    { feature: 'rmsDb', property: 'height' },
    { feature: 'rmsDb', property: 'size' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'roughness', property: 'turbulence' },
    { feature: 'pitchHz', property: 'twist' },
  ],
  speakerLimit: SPEAKER_LIMIT,
  hasPaperBackground: true,
  buildSculpture,
}
