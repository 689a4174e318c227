/**
 * A grand staff that descends a helix. The first speaker's syllables rise from
 * it as plumes of stems and the second speaker's hang; loudness peaks carry note
 * heads, and bar lines mark phrases.
 */
import type { Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import { createPath } from '../../toolkit/points'
import type { BuildContext, Visualization } from '../../visualization'
import { createFans } from './fan'
import { createPlateHelix, createStaffHelix } from './helix'
import { LANE_COUNT } from './lanes'
import { createPlates } from './plates'
import { createPlumes } from './plumes'
import { createStaff } from './staff'
import { createStems } from './stems'

const PATH_POINT_COUNT = 400

function buildGlowSculpture(context: BuildContext): Sculpture {
  const helix = createStaffHelix(context)
  const playheadPath = createPath(PATH_POINT_COUNT, helix.getPosition)
  return {
    ...mergeGeometry(
      {
        ribbons: [createStaff(context, helix)],
        planes: createFans(context, playheadPath),
      },
      createPlumes(context, createStems(context, helix))
    ),
    view: {
      yaw: 0,
      pitch: 0.3,
      roll: 0,
      landscapeRoll: 1.25,
      distance: 8,
      startZoom: 1.25,
    },
    playheadPath,
    fog: 0.45,
    previewGain: 0.04,
  }
}

function buildInstrumentSculpture(context: BuildContext): Sculpture {
  const helix = createPlateHelix(context)
  const turns = context.sound.segments.filter(
    ({ speakerIndex }, i, segments) =>
      speakerIndex !== segments[i - 1]?.speakerIndex
  )
  return {
    ...createPlates(context, helix),
    view: {
      yaw: 0,
      pitch: 0.08,
      roll: 0,
      landscapeRoll: Math.PI / 2,
      distance: 12,
    },
    playheadPath: createPath(PATH_POINT_COUNT, helix.getPosition),
    fog: 0.36,
    previewGain: 0.06,
    summary:
      turns.length > 1
        ? context.texts('dialogueScore.summary', { turnCount: turns.length })
        : undefined,
  }
}

export const dialogueScore: Visualization = {
  id: 'dialogue-score',
  speakerLimit: LANE_COUNT,
  defaultMappings: [
    { feature: 'rmsDb', property: 'height' },
    { feature: 'rmsDb', property: 'size' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'hue' },
    { feature: 'pitchHz', property: 'twist' },
  ],
  buildSculpture: (context) =>
    context.style === 'glow'
      ? buildGlowSculpture(context)
      : buildInstrumentSculpture(context),
}
