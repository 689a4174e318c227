import type { SoundAnalysis } from '@/domain/sound'
import type { ViewState } from '@/domain/viewState'

import { measureBounds } from './bounds'
import { findPauses, findSpeakerChanges, findStrikes } from './cues'
import { createOverlay } from './overlay'
import { PALETTES } from './palettes'
import { createPropertyTrack } from './propertyTrack'
import type {
  FrameShape,
  Scene,
  SceneObject,
  SceneTexts,
  Sculpture,
} from './scene'
import { createSceneColors } from './toolkit/colors'
import { getFeatures, resampleFrames } from './toolkit/features'
import { mergeGeometry } from './toolkit/geometry'
import { createPath } from './toolkit/points'
import { sampleTrack, smoothTrack } from './toolkit/tracks'
import type { BuildContext, Visualization } from './visualization'

const PAPER_COLOR = '#F5EFE3'
const INSTRUMENT_BACKGROUND_COLOR = '#0A0B0D'
const DEFAULT_PREVIEW_GAIN = 0.05
const FOCUS_SMOOTHING_MS = 800
const FOCUS_POINT_COUNT = 1_024

export interface SceneInput {
  sound: SoundAnalysis
  layer?: SoundAnalysis | null
  viewState: Pick<
    ViewState,
    'visualization' | 'paletteIndex' | 'style' | 'mappings'
  >
  texts: SceneTexts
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
  { sound, style, colors, features }: BuildContext
): SceneObject {
  const { view, playheadPath, createStage } = sculpture
  const focusPath = smoothPath(
    sculpture.focusPath ?? playheadPath,
    FOCUS_SMOOTHING_MS / sound.durationMs
  )
  const variants: Partial<Record<FrameShape, SceneObject>> = {}

  function createVariant(shape: FrameShape): SceneObject {
    const geometry = mergeGeometry(sculpture, createStage?.(shape) ?? {})
    return {
      ...geometry,
      view: style === 'instrument' ? { ...view, snapsToLandscape: true } : view,
      fog: sculpture.fog ?? 0,
      previewGain: sculpture.previewGain ?? DEFAULT_PREVIEW_GAIN,
      sound,
      colors,
      levelRangeDb: features.levelRangeDb,
      playheadPath,
      focusPath,
      bounds: measureBounds(geometry),
      stageShape: shape,
      getVariant: createStage && getVariant,
    }
  }

  function getVariant(shape: FrameShape): SceneObject {
    return (variants[shape] ??= createVariant(shape))
  }

  return getVariant('portrait')
}

/** Builds the scene of one visualization for a sound and its layer. */
export function composeScene(
  visualization: Visualization,
  { sound, layer, viewState, texts }: SceneInput
): Scene {
  const { style } = viewState
  const palette = PALETTES[viewState.paletteIndex]
  const { defaultMappings } = visualization
  const mappings = viewState.mappings[visualization.id] ?? defaultMappings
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
        createPropertyTrack(
          features,
          { mappings, defaultMappings },
          property,
          sigma
        ),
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
