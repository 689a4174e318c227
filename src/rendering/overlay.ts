import { sumDurationsMs } from '@/domain/time'

import type { LegendEntry, Overlay, SceneObject, SceneTexts } from './scene'
import { formatSceneTime } from './toolkit/scales'
import type { Visualization } from './visualization'

function createLegend(
  { sound, colors }: SceneObject,
  texts: SceneTexts
): LegendEntry[] {
  return sound.speakers.map(({ index, label, medianPitchHz }) => {
    const totalMs = sumDurationsMs(
      sound.segments.filter((segment) => segment.speakerIndex === index)
    )
    const duration = formatSceneTime(totalMs, texts)
    const defaultLabel = sound.hasSpeech
      ? texts('speakerLabel', { ns: 'common', number: index + 1 })
      : texts('sourceLabel', { ns: 'common' })
    return {
      title: label ?? defaultLabel,
      detail:
        medianPitchHz === null
          ? duration
          : texts('legend.pitchAndDuration', {
              pitchHz: Math.round(medianPitchHz),
              duration,
            }),
      color: colors.getHexColor(index),
    }
  })
}

export function createOverlay(
  { id, speakerLimit }: Visualization,
  objects: SceneObject[],
  summary: string | undefined,
  texts: SceneTexts
): Overlay {
  const [legend, layerLegend = []] = objects.map((object) =>
    createLegend(object, texts).slice(0, speakerLimit)
  )
  const durations = objects
    .map(({ sound }) => formatSceneTime(sound.durationMs, texts))
    .join(' + ')
  return {
    title: texts(`visualizations.${id}`).toUpperCase(),
    summary: summary ? `${durations} · ${summary}` : durations,
    legend: [
      ...legend,
      ...layerLegend.map((entry) => ({
        ...entry,
        title: texts('legend.layer', { name: entry.title }),
      })),
    ],
  }
}
