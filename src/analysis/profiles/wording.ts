import {
  TRAIT_NAMES,
  type Archetype,
  type TraitName,
  type Traits,
  type VoiceProfile,
} from '@/domain/speaker'
import type { englishCatalog } from '@/i18n/resources'

import { PROTOTYPES } from './archetypes'
import { TRAIT_MIDPOINT } from './traits'

export type AdjectiveKey = keyof typeof englishCatalog.voices.adjectives
export type MetaphorKey = `${Archetype}.${TraitName}`

/** Each list divides the scores from 0 to 1 into equal intervals. */
// prettier-ignore
const ADJECTIVE_SCALES: Record<TraitName, AdjectiveKey[]> = {
  range: ['focused', 'centered', 'poised', 'balanced', 'open', 'expressive', 'sweeping', 'soaring'],
  texture: ['silvery', 'bright', 'airy', 'clear', 'rounded', 'warm', 'mellow', 'deep'],
  rhythm: ['measured', 'unhurried', 'gentle', 'easygoing', 'lively', 'nimble', 'quick', 'crisp'],
  contour: ['level', 'steady', 'calm', 'even', 'flowing', 'lilting', 'melodic', 'playful'],
  roughness: ['pure', 'silken', 'smooth', 'polished', 'earthy', 'grainy', 'husky', 'rugged'],
}

/**
 * Prefers traits that agree with the archetype, so that a card reads as one
 * character even when the two-speaker rule chose its archetype.
 */
const AGREEMENT_BONUS = 0.25

/** Returns the adjectives of the three most distinctive traits. */
export function selectAdjectives(
  traits: Traits,
  archetype: Archetype
): VoiceProfile['adjectives'] {
  const ranking = rankTraits((name) => {
    const agreement = measureAgreement(traits, archetype, name)
    return Math.abs(agreement) + (agreement > 0 ? AGREEMENT_BONUS : 0)
  })
  const [first, second, third] = ranking.map((name) => {
    const scale = ADJECTIVE_SCALES[name]
    const index = Math.floor(traits[name] * scale.length)
    return scale[Math.min(index, scale.length - 1)]
  })
  return [first, second, third]
}

/**
 * Returns the archetype's metaphor for the trait that fits it best, skipping
 * `usedKeys`. Each archetype has more metaphors than a sound has speakers.
 */
export function selectMetaphor(
  traits: Traits,
  archetype: Archetype,
  usedKeys: string[]
): MetaphorKey {
  return rankTraits((name) => measureAgreement(traits, archetype, name))
    .map((name): MetaphorKey => `${archetype}.${name}`)
    .filter((key) => !usedKeys.includes(key))[0]
}

/** Returns the score's distance from average, negative away from the prototype. */
function measureAgreement(
  traits: Traits,
  archetype: Archetype,
  name: TraitName
): number {
  const direction = Math.sign(PROTOTYPES[archetype][name] - TRAIT_MIDPOINT)
  return direction * (traits[name] - TRAIT_MIDPOINT)
}

function rankTraits(getPriority: (name: TraitName) => number): TraitName[] {
  return [...TRAIT_NAMES].sort(
    (first, second) => getPriority(second) - getPriority(first)
  )
}
