import type { VoiceProfile } from '@/domain/speaker'
import { i18n } from '@/i18n'

import type { AdjectiveKey, MetaphorKey } from './wording'

export interface CardText {
  adjectives: string[]
  metaphor: string
}

/** Translates the profile's keys into `language`, by default the app's. */
export function getCardText(
  { adjectives, metaphor }: Pick<VoiceProfile, 'adjectives' | 'metaphor'>,
  language = i18n.language
): CardText {
  const t = i18n.getFixedT(language, 'voices')
  return {
    adjectives: adjectives.map((key) => t(`adjectives.${key as AdjectiveKey}`)),
    metaphor: t(`metaphors.${metaphor as MetaphorKey}`),
  }
}

export function getEnglishCardText(profile: VoiceProfile): CardText {
  return getCardText(profile, 'en')
}
