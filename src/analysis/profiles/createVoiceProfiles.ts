import type { FrameFeatures } from '@/domain/frames'
import type { VoiceProfile } from '@/domain/speaker'
import type { SpeakerRange } from '@/domain/time'

import { assignArchetypes } from './archetypes'
import { measureVoice } from './measurements'
import { classifyWeight, scoreTraits } from './traits'
import { selectAdjectives, selectMetaphor } from './wording'

export interface ProfileRequest {
  frames: FrameFeatures
  segments: SpeakerRange[]
  hasSpeech: boolean
}

/** Returns one profile for each speaker index, and at least one. */
export function createVoiceProfiles({
  frames,
  segments,
  hasSpeech,
}: ProfileRequest): VoiceProfile[] {
  const speakerCount =
    1 + Math.max(0, ...segments.map((segment) => segment.speakerIndex))
  const voices = Array.from({ length: speakerCount }, (_, index) => {
    const ranges = segments.filter((segment) => segment.speakerIndex === index)
    const { measurements, medianPitchHz } = measureVoice(frames, ranges)
    return { traits: scoreTraits(measurements, hasSpeech), medianPitchHz }
  })
  const archetypes = assignArchetypes(voices.map((voice) => voice.traits))

  const profiles: VoiceProfile[] = []
  voices.forEach(({ traits, medianPitchHz }, index) => {
    const archetype = archetypes[index]
    const usedMetaphors = profiles.map((profile) => profile.metaphor)
    profiles.push({
      ...traits,
      archetype,
      adjectives: selectAdjectives(traits, archetype),
      metaphor: selectMetaphor(traits, archetype, usedMetaphors),
      weight: classifyWeight(medianPitchHz, traits.texture),
      medianPitchHz,
    })
  })
  return profiles
}
