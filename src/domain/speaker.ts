export const MAX_SPEAKER_COUNT = 4

export const TRAIT_NAMES = [
  'range',
  'texture',
  'rhythm',
  'contour',
  'roughness',
] as const
export type TraitName = (typeof TRAIT_NAMES)[number]

/** Each score is in [0, 1]. */
export type Traits = Record<TraitName, number>

export const ARCHETYPES = [
  'crystal',
  'mist',
  'spark',
  'tide',
  'ember',
  'stone',
  'breeze',
  'thunder',
] as const
export type Archetype = (typeof ARCHETYPES)[number]

export const VOICE_WEIGHTS = ['light', 'heavy'] as const
export type VoiceWeight = (typeof VOICE_WEIGHTS)[number]

export interface VoiceProfile extends Traits {
  archetype: Archetype
  /** Keys under `voices:adjectives` in the i18next catalog. */
  adjectives: [string, string, string]
  /** A key under `voices:metaphors` in the i18next catalog. */
  metaphor: string
  weight: VoiceWeight
  /** Null if the speaker has no voiced frame. */
  medianPitchHz: number | null
}

export interface Speaker extends VoiceProfile {
  /** Zero-based, in order of first appearance. */
  index: number
  /** The user's name for the speaker; null selects the default label. */
  label: string | null
  /** Index into a palette's `speakerColors` or `layerColors`. */
  colorIndex: number
}
