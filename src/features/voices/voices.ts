import type { SoundAnalysis } from '@/domain/sound'
import type { Speaker } from '@/domain/speaker'
import { sumDurationsMs } from '@/domain/time'
import { formatSpeakerLabel } from '@/i18n/format'
import { PALETTES } from '@/rendering/palettes'

/** A speaker with everything that its card shows. */
export interface Voice {
  speaker: Speaker
  name: string
  color: string
  /** The sum of the speaker's turns. */
  durationMs: number
  /** False for the "source" speaker of music and noise. */
  hasSpeech: boolean
}

export function listVoices(
  { speakers, segments, hasSpeech }: SoundAnalysis,
  paletteIndex: number
): Voice[] {
  return speakers.map((speaker) => ({
    speaker,
    name: formatSpeakerLabel(speaker, hasSpeech),
    color: PALETTES[paletteIndex].speakerColors[speaker.colorIndex],
    durationMs: sumDurationsMs(
      segments.filter((segment) => segment.speakerIndex === speaker.index)
    ),
    hasSpeech,
  }))
}
