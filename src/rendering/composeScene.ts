import type { SoundAnalysis } from '@/domain/sound'
import type { Mapping, ViewState, VisualProperty } from '@/domain/viewState'

import { measureBounds } from './bounds'
import { findPauses, findSpeakerChanges, findStrikes } from './cues'
import { createOverlay } from './overlay'
import { PALETTES } from './palettes'
import type { Scene, SceneObject, SceneTexts, Sculpture } from './scene'
import { createSceneColors } from './toolkit/colors'
import { getFeatures, resampleFrames, type Features } from './toolkit/features'
import { createPath } from './toolkit/points'
import {
  sampleTrack,
  scaleTrack,
  smoothTrack,
  TRACK_LENGTH,
  type Track,
} from './toolkit/tracks'
import type { BuildContext, Visualization } from './visualization'

const PAPER_COLOR = '#F5EFE3'
const INSTRUMENT_BACKGROUND_COLOR = '#0A0B0D'
const DEFAULT_PREVIEW_GAIN = 0.025
const FOCUS_SMOOTHING_MS = 800
const FOCUS_POINT_COUNT = 1_024
/** Limits how far smoothing may amplify a nearly constant feature. */
const MIN_PROPERTY_RANGE = 0.2

export interface SceneInput {
  sound: SoundAnalysis
  layer?: SoundAnalysis | null
  viewState: Pick<
    ViewState,
    'visualization' | 'paletteIndex' | 'style' | 'mappings'
  >
  texts: SceneTexts
}

function createPropertyTrack(
  features: Features,
  mappings: Mapping[],
  property: VisualProperty,
  sigma: number
): Track {
  const mapping = mappings.find((entry) => entry.property === property)
  if (!mapping) {
    const neutralValue = property === 'turbulence' ? 0 : 0.5
    return new Float32Array(TRACK_LENGTH).fill(neutralValue)
  }
  const track = features.getTrack(mapping.feature, sigma)
  // A track of zeros, such as the loudness of silence, stays at 0.
  return sigma > 0 && track.some((value) => value > 0)
    ? scaleTrack(track, MIN_PROPERTY_RANGE)
    : track
}

function smoothPath(path: Float32Array, sigma: number): Float32Array {
  const [x, y, z] = [0, 1, 2].map((channel) =>
    smoothTrack(
      resampleFrames(path, {
        channel,
        channelCount: 3,
        length: FOCUS_POINT_COUNT,
      }),
      Math.max(sigma, 1 / FOCUS_POINT_COUNT)
    )
  )
  return createPath(FOCUS_POINT_COUNT, (progress) => [
    sampleTrack(x, progress),
    sampleTrack(y, progress),
    sampleTrack(z, progress),
  ])
}

function createSceneObject(
  sculpture: Sculpture,
  { sound, colors, features }: BuildContext
): SceneObject {
  const { view, playheadPath } = sculpture
  const geometry = {
    ribbons: sculpture.ribbons ?? [],
    meshes: sculpture.meshes ?? [],
    sprites: sculpture.sprites ?? [],
    planes: sculpture.planes ?? [],
    labels: sculpture.labels ?? [],
  }
  return {
    ...geometry,
    view,
    fog: sculpture.fog ?? 0,
    previewGain: sculpture.previewGain ?? DEFAULT_PREVIEW_GAIN,
    sound,
    colors,
    levelRangeDb: features.levelRangeDb,
    playheadPath,
    focusPath: smoothPath(playheadPath, FOCUS_SMOOTHING_MS / sound.durationMs),
    bounds: measureBounds(geometry),
  }
}

/** Builds the scene of one visualization for a sound and its layer. */
export function composeScene(
  visualization: Visualization,
  { sound, layer, viewState, texts }: SceneInput
): Scene {
  const { style } = viewState
  const palette = PALETTES[viewState.paletteIndex]
  const mappings =
    viewState.mappings[visualization.id] ?? visualization.defaultMappings
  const hasPaperBackground =
    style === 'glow' && visualization.hasPaperBackground === true
  const sounds = layer ? [sound, layer] : [sound]

  const contexts = sounds.map((source, index): BuildContext => {
    const features = getFeatures(source.frames)
    const hexColors = index === 0 ? palette.speakerColors : palette.layerColors
    return {
      sound: source,
      style,
      texts,
      features,
      colors: createSceneColors(source, hexColors, hasPaperBackground),
      budgetShare: 1 / sounds.length,
      seed: source.durationMs + 31 * source.climaxMs,
      getPropertyTrack: (property, sigma = 0) =>
        createPropertyTrack(features, mappings, property, sigma),
    }
  })
  const sculptures = contexts.map(visualization.buildSculpture)
  const objects = sculptures.map((sculpture, index) =>
    createSceneObject(sculpture, contexts[index])
  )
  const glowBackgroundColor = hasPaperBackground
    ? PAPER_COLOR
    : palette.background

  return {
    durationMs: Math.max(...sounds.map((source) => source.durationMs)),
    style,
    backgroundColor:
      style === 'glow' ? glowBackgroundColor : INSTRUMENT_BACKGROUND_COLOR,
    hasPaperBackground,
    objects,
    overlay:
      style === 'instrument'
        ? createOverlay(visualization, objects, sculptures[0].summary, texts)
        : null,
    strikes: findStrikes(sounds),
    climaxMs: sound.climaxMs,
    pauses: findPauses(sounds),
    speakerChangesMs: findSpeakerChanges(sound),
  }
}
