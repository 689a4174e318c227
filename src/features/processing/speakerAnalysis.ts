import { splitPhrasesBySpeaker } from '@/analysis/phrases'
import { createVoiceProfiles } from '@/analysis/profiles/createVoiceProfiles'
import type { SoundAnalysis } from '@/domain/sound'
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

/** The Processing screen and the pipeline both ask for the same diarization. */
const cachedAnalyses = new WeakMap<Diarization, SpeakerAnalysis>()

/** Derives the parts of an analysis that depend on who speaks when. */
export function analyzeSpeakers(
  { frames, phrases }: Pick<AudioAnalysis, 'frames' | 'phrases'>,
  diarization: Diarization
): SpeakerAnalysis {
  const { hasSpeech, segments } = diarization
  const analysis = cachedAnalyses.get(diarization) ?? {
    hasSpeech,
    segments,
    phrases: splitPhrasesBySpeaker(phrases, segments),
    speakers: createVoiceProfiles({ frames, segments, hasSpeech }).map(
      (profile, index) => ({
        ...profile,
        index,
        label: null,
        colorIndex: index,
      })
    ),
  }
  cachedAnalyses.set(diarization, analysis)
  return analysis
}
