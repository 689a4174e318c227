import { splitPhrasesBySpeaker } from '@/analysis/phrases'
import type { SoundAnalysis } from '@/domain/sound'
import type { VoiceProfile } from '@/domain/speaker'
import type { SpeakerRange } from '@/domain/time'
import type { AudioAnalysis, Diarization } from '@/services/engines'

export type SpeakerAnalysis = Pick<
  SoundAnalysis,
  'hasSpeech' | 'speakers' | 'segments' | 'phrases'
>

export function countSpeakers(segments: SpeakerRange[]): number {
  return segments.reduce(
    (count, segment) => Math.max(count, segment.speakerIndex + 1),
    1
  )
}

// Replaced by src/analysis/profiles/createVoiceProfiles.ts when that exists.
function createVoiceProfiles({
  segments,
}: Pick<SoundAnalysis, 'frames' | 'onsetsMs' | 'segments'>): VoiceProfile[] {
  return Array.from({ length: countSpeakers(segments) }, () => ({
    range: 0.5,
    texture: 0.5,
    rhythm: 0.5,
    contour: 0.5,
    roughness: 0.5,
    archetype: 'mist',
    adjectives: ['', '', ''],
    metaphor: '',
    weight: 'light',
    medianPitchHz: null,
  }))
}

/** Derives the parts of an analysis that depend on who speaks when. */
export function analyzeSpeakers(
  {
    frames,
    onsetsMs,
    phrases,
  }: Pick<AudioAnalysis, 'frames' | 'onsetsMs' | 'phrases'>,
  { hasSpeech, segments }: Diarization
): SpeakerAnalysis {
  return {
    hasSpeech,
    segments,
    phrases: splitPhrasesBySpeaker(phrases, segments),
    speakers: createVoiceProfiles({ frames, onsetsMs, segments }).map(
      (profile, index) => ({
        ...profile,
        index,
        label: null,
        colorIndex: index,
      })
    ),
  }
}
