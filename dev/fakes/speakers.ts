import type { Speaker, VoiceProfile } from '@/domain/speaker'

const VOICE_PROFILES: VoiceProfile[] = [
  {
    archetype: 'spark',
    adjectives: ['bright', 'quick', 'lively'],
    metaphor: 'spark.texture',
    weight: 'light',
    medianPitchHz: 215,
    range: 0.8,
    texture: 0.3,
    rhythm: 0.85,
    contour: 0.75,
    roughness: 0.3,
  },
  {
    archetype: 'tide',
    adjectives: ['deep', 'unhurried', 'steady'],
    metaphor: 'tide.rhythm',
    weight: 'heavy',
    medianPitchHz: 108,
    range: 0.3,
    texture: 0.7,
    rhythm: 0.2,
    contour: 0.3,
    roughness: 0.55,
  },
  {
    archetype: 'crystal',
    adjectives: ['clear', 'pure', 'bright'],
    metaphor: 'crystal.roughness',
    weight: 'light',
    medianPitchHz: 250,
    range: 0.55,
    texture: 0.1,
    rhythm: 0.6,
    contour: 0.45,
    roughness: 0.1,
  },
  {
    archetype: 'ember',
    adjectives: ['warm', 'husky', 'lively'],
    metaphor: 'ember.contour',
    weight: 'heavy',
    medianPitchHz: 140,
    range: 0.6,
    texture: 0.65,
    rhythm: 0.5,
    contour: 0.7,
    roughness: 0.8,
  },
]

/** The first two speakers have opposite archetypes and weights. */
export function createSpeakers(speakerCount: number): Speaker[] {
  return VOICE_PROFILES.slice(0, speakerCount).map((profile, index) => ({
    ...profile,
    index,
    label: null,
    colorIndex: index,
  }))
}
