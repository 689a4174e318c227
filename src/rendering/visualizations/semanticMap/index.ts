/**
 * A map of what is said. Each passage is a shell, named by its keywords and
 * positioned by its meaning; routes join the shells in speaking order. Without
 * a transcript, timbre takes the role of meaning.
 */
import type { Geometry } from '../../primitives'
import type { HomeView, Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'

import { createSpriteBuilder } from '../../toolkit/points'
import type { BuildContext, Visualization } from '../../visualization'
import { createNodeLabels } from './labels'
import { layOutNodes, MAX_NODE_COUNT, type MapNode } from './layout'
import { findPassages } from './passages'
import { createPlayheadPath } from './playhead'
import { createRouteGeometry, createRoutes } from './routes'
import { createRingLayouts, createShellRibbons } from './shells'
import { createStage } from './stage'

const CORE_RADIUS = 7
const CORONA_RADIUS = 34

const VIEWS: Record<'glow' | 'instrument', HomeView> = {
  glow: {
    yaw: 0,
    pitch: 0.1,
    roll: 0,
    landscapeRoll: -Math.PI / 2,
    distance: 9,
    startZoom: 1.3,
  },
  instrument: {
    yaw: 0,
    pitch: 0.04,
    roll: 0,
    landscapeRoll: Math.PI / 2,
    snapsToLandscape: true,
    distance: 20,
  },
}

function createCores({ colors }: BuildContext, nodes: MapNode[]): Geometry {
  const sprites = createSpriteBuilder()
  for (const { center, speakerIndex, hueShift, startMs } of nodes) {
    const core = colors.getColor(speakerIndex, hueShift + 1.5, 8)
    const corona = colors.getColor(speakerIndex, hueShift, 0.12)
    sprites.addPoint(...center, CORE_RADIUS, core, startMs)
    sprites.addPoint(...center, CORONA_RADIUS, corona, startMs)
  }
  return { sprites: [sprites.buildSprites()] }
}

function buildSculpture(context: BuildContext): Sculpture {
  const { sound, style, texts, budgetShare } = context
  const passages = findPassages(
    context,
    Math.floor(MAX_NODE_COUNT * budgetShare)
  )
  const nodes = layOutNodes(context, passages)
  const ringLayouts = createRingLayouts(context, nodes)
  const routes = createRoutes(nodes)
  return {
    ...mergeGeometry(
      {
        ribbons: [createShellRibbons(context, nodes, ringLayouts)],
        labels: createNodeLabels(context, nodes),
      },
      createCores(context, nodes),
      createRouteGeometry(context, routes),
      style === 'instrument' ? createStage(context, nodes) : {}
    ),
    view: VIEWS[style],
    playheadPath: createPlayheadPath(
      sound.durationMs,
      nodes,
      ringLayouts,
      routes
    ),
    previewGain: 0.1,
    summary: texts(
      sound.transcript.lines.length > 0
        ? 'semanticMap.meaningSummary'
        : 'semanticMap.timbreSummary',
      { passageCount: nodes.length }
    ),
  }
}

export const semanticMap: Visualization = {
  id: 'semantic-map',
  defaultMappings: [
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'mfcc', property: 'turbulence' },
  ],
  buildSculpture,
}
