import type { Mapping, ViewState, VisualizationId } from '@/domain/viewState'

import { composeScene, type SceneInput } from '../composeScene'
import type { Scene } from '../scene'
import type { Visualization } from '../visualization'
import { chladniPlate } from './chladniPlate'
import { dialogueScore } from './dialogueScore'
import { ink } from './ink'
import { neonLandscape } from './neonLandscape'
import { phaseAttractor } from './phaseAttractor'
import { prosodyCalligraphy } from './prosodyCalligraphy'
import { semanticMap } from './semanticMap'
import { soundRings } from './soundRings'
import { soundVessel } from './soundVessel'
import { strangeAttractor } from './strangeAttractor'
import { timbreManifold } from './timbreManifold'

export const VISUALIZATIONS: Record<VisualizationId, Visualization> = {
  'timbre-manifold': timbreManifold,
  'phase-attractor': phaseAttractor,
  'strange-attractor': strangeAttractor,
  'chladni-plate': chladniPlate,
  'sound-rings': soundRings,
  'sound-vessel': soundVessel,
  'dialogue-score': dialogueScore,
  'prosody-calligraphy': prosodyCalligraphy,
  ink,
  'neon-landscape': neonLandscape,
  'semantic-map': semanticMap,
}

export function getVisualization(id: VisualizationId): Visualization {
  return VISUALIZATIONS[id]
}

/** The user's mappings for the selected visualization, or its defaults. */
export function getMappings({
  visualization,
  mappings,
}: Pick<ViewState, 'visualization' | 'mappings'>): Mapping[] {
  return (
    mappings[visualization] ?? getVisualization(visualization).defaultMappings
  )
}

/** Call once per change of sound, layer or `input.viewState`. */
export function buildScene(input: SceneInput): Scene {
  return composeScene(getVisualization(input.viewState.visualization), input)
}
