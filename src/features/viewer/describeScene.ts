import type { SoundAnalysis } from '@/domain/sound'
import type { ViewState } from '@/domain/viewState'
import { i18n } from '@/i18n'
import { formatSpeakerLabel } from '@/i18n/format'
import { PALETTES } from '@/rendering'

interface SceneSummary {
  analysis: Pick<SoundAnalysis, 'speakers' | 'hasSpeech'>
  viewState: ViewState
  layerTitle: string | undefined
  isFinished: boolean
}

/** Returns the text that a screen reader speaks for the scene. */
export function describeScene({
  analysis: { speakers, hasSpeech },
  viewState: { visualization, paletteIndex, style },
  layerTitle,
  isFinished,
}: SceneSummary): string {
  const sentences = [
    i18n.t(`viewer:description.${isFinished ? 'finished' : 'growing'}`, {
      visualization: i18n.t(`scene:visualizations.${visualization}`),
      summary: i18n.t(`viewer:picker.descriptions.${visualization}`),
    }),
    i18n.t('viewer:description.look', {
      palette: i18n.t(`scene:palettes.${PALETTES[paletteIndex].id}`),
      style: i18n.t(`viewer:look.styles.${style}`),
    }),
    hasSpeech &&
      i18n.t('viewer:description.voices', {
        names: speakers
          .map((speaker) => formatSpeakerLabel(speaker, hasSpeech))
          .join(', '),
      }),
    layerTitle && i18n.t('viewer:description.layer', { title: layerTitle }),
  ]
  return sentences.filter(Boolean).join(' ')
}
