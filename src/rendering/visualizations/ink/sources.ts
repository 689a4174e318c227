/** Divides a sound between the ink above the pond and the ink below it. */
import { estimatePercentiles } from '@/analysis/statistics'
import type { Speaker, VoiceWeight } from '@/domain/speaker'
import { countUntil } from '@/domain/time'

import { sampleTrack, TRACK_LENGTH } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const SPEAKER_LIMIT = 2
const MIN_LOUDNESS = 0.2
const MAX_ONSET_DISTANCE_MS = 250
const PASSAGE_SIGMA = 1 / 200
/** The share of a single voice that goes to its reflection. */
const REFLECTION_SHARE = 0.4

export interface InkSource {
  speakerIndex: number
  /** Selects the motif: petals if light, vortex rings if heavy. */
  weight: VoiceWeight
  /** 1 rises from the pond and -1 sinks. */
  direction: 1 | -1
  /** Multiplies the height and the number of shells. */
  scale: number
  hueShift: number
  containsTime(timeMs: number): boolean
}

/** Light rises and heavy sinks; of equal weights, the higher voice rises. */
function isRising(speaker: Speaker, other: Speaker): boolean {
  if (speaker.weight !== other.weight) return speaker.weight === 'light'
  const difference = (speaker.medianPitchHz ?? 0) - (other.medianPitchHz ?? 0)
  return difference === 0 ? speaker.index < other.index : difference > 0
}

function createDialogueSources({ sound, colors }: BuildContext): InkSource[] {
  const speakers = sound.speakers.slice(0, SPEAKER_LIMIT)
  return speakers.map((speaker, index) => ({
    speakerIndex: index,
    weight: speaker.weight,
    direction: isRising(speaker, speakers[1 - index]) ? 1 : -1,
    scale: 1,
    hueShift: 0,
    containsTime: (timeMs) => colors.getSpeakerIndex(timeMs) === index,
  }))
}

/** Bright passages rise and dark ones sink. One voice keeps one motif. */
function createSoloSources({ sound, features }: BuildContext): InkSource[] {
  const { hasSpeech, durationMs } = sound
  const { weight } = sound.speakers[0]
  const reflectedDirection = weight === 'light' ? -1 : 1
  const speechShare =
    weight === 'light' ? REFLECTION_SHARE : 1 - REFLECTION_SHARE
  const centroid = features.getTrack('spectralCentroid', PASSAGE_SIGMA)
  const [threshold] = estimatePercentiles(centroid, [
    hasSpeech ? speechShare : 0.5,
  ])
  return ([1, -1] as const).map((direction) => {
    const isReflection = hasSpeech && direction === reflectedDirection
    const musicWeight = direction > 0 ? 'light' : 'heavy'
    return {
      speakerIndex: 0,
      weight: hasSpeech ? weight : musicWeight,
      direction,
      scale: isReflection ? 0.65 : 1,
      hueShift: direction > 0 ? 0.1 : -0.6,
      containsTime: (timeMs) =>
        sampleTrack(centroid, timeMs / durationMs) >= threshold ===
        direction > 0,
    }
  })
}

export function createSources(context: BuildContext): InkSource[] {
  return context.sound.speakers.length > 1
    ? createDialogueSources(context)
    : createSoloSources(context)
}

export interface Accent {
  /** The position of the loudness peak in the sound, in [0, 1]. */
  progress: number
  /** The onset that leads to the peak. */
  birthMs: number
}

/** The loudest moment of each of `count` equal parts of the source's sound. */
export function findAccents(
  { sound, features }: BuildContext,
  source: InkSource,
  count: number
): Accent[] {
  const { onsetsMs, durationMs } = sound
  const loudness = features.getTrack('rmsDb')
  const stepMs = durationMs / TRACK_LENGTH
  const indexes: number[] = []
  for (let i = 0; i < TRACK_LENGTH; i++) {
    if (loudness[i] > MIN_LOUDNESS && source.containsTime(i * stepMs)) {
      indexes.push(i)
    }
  }

  const length = Math.min(count, indexes.length)
  const partSize = indexes.length / length
  return Array.from({ length }, (_, part) => {
    const peakIndex = indexes
      .slice(Math.round(part * partSize), Math.round((part + 1) * partSize))
      .reduce((best, i) => (loudness[i] > loudness[best] ? i : best))
    const peakMs = peakIndex * stepMs
    const onsetMs = onsetsMs[countUntil(onsetsMs, peakMs, Number) - 1]
    return {
      progress: peakIndex / TRACK_LENGTH,
      birthMs: peakMs - onsetMs < MAX_ONSET_DISTANCE_MS ? onsetMs : peakMs,
    }
  })
}
