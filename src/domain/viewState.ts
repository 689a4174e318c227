export const VISUALIZATION_GROUPS = {
  timbre: ['timbre-manifold', 'phase-attractor', 'strange-attractor'],
  form: ['chladni-plate', 'sound-rings', 'sound-vessel'],
  speech: [
    'dialogue-score',
    'prosody-calligraphy',
    'ink',
    'neon-landscape',
    'semantic-map',
  ],
} as const
export type VisualizationGroup = keyof typeof VISUALIZATION_GROUPS

export const VISUALIZATION_IDS = [
  ...VISUALIZATION_GROUPS.timbre,
  ...VISUALIZATION_GROUPS.form,
  ...VISUALIZATION_GROUPS.speech,
] as const
export type VisualizationId = (typeof VISUALIZATION_IDS)[number]

export const SCENE_STYLES = ['glow', 'instrument'] as const
export type SceneStyle = (typeof SCENE_STYLES)[number]

export const PALETTE_COUNT = 8

export const ACOUSTIC_FEATURES = [
  'rmsDb',
  'pitchHz',
  'spectralCentroid',
  'flatness',
  'roughness',
  'onsetStrength',
  'mfcc',
] as const
export type AcousticFeature = (typeof ACOUSTIC_FEATURES)[number]

export const VISUAL_PROPERTIES = [
  'height',
  'size',
  'intensity',
  'hue',
  'turbulence',
  'twist',
] as const
export type VisualProperty = (typeof VISUAL_PROPERTIES)[number]

/** A list of mappings holds each `property` at most once. */
export interface Mapping {
  feature: AcousticFeature
  property: VisualProperty
}

export interface ViewState {
  visualization: VisualizationId
  layerSoundId: string | null
  paletteIndex: number
  style: SceneStyle
  /** In [0, 1]. */
  grain: number
  /** In [0, 1]. */
  bloom: number
  /** A visualization without an entry uses its default mappings. */
  mappings: Partial<Record<VisualizationId, Mapping[]>>
}

export const DEFAULT_VIEW_STATE: ViewState = {
  visualization: 'sound-rings',
  layerSoundId: null,
  paletteIndex: 0,
  style: 'glow',
  grain: 0.2,
  bloom: 0.55,
  mappings: {},
}
