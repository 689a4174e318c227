import { estimatePercentiles } from '@/analysis/statistics'
import { FRAME_HOP_MS, UNVOICED_PITCH_HZ } from '@/domain/frames'
import type { SpeakerRange } from '@/domain/time'
import { VISUAL_PROPERTIES, type VisualProperty } from '@/domain/viewState'

import { clamp, lerp } from '../../math'
import { getMean, scaleTrack, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

const MAX_FIGURE_COUNT = 240
const UNVOICED_PHRASE_PITCH_HZ = 150
const MIN_MODE = 3
const MAX_MODE = 7

/** The standing wave of one phrase. */
export interface Figure extends SpeakerRange {
  /** The mode numbers, with m > n. A higher pitch gives a larger m. */
  m: number
  n: number
  /** 1 or -1: whether the mode and its transpose add or cancel. */
  symmetry: number
  /** The amplitude of the neighboring mode (m + 1, n - 1). */
  blend: number
  /** The mean of each property over the phrase, in [0, 1]. */
  properties: Record<VisualProperty, number>
}

/** At least one and at most `maxCount`; neighbors merge beyond that. */
function selectPhrases(
  { phrases, durationMs }: BuildContext['sound'],
  maxCount: number
): SpeakerRange[] {
  if (phrases.length === 0) {
    return [{ startMs: 0, endMs: durationMs, speakerIndex: 0 }]
  }
  const count = Math.min(phrases.length, maxCount)
  return Array.from({ length: count }, (_, index) => {
    const first = Math.floor((index * phrases.length) / count)
    const end = Math.floor(((index + 1) * phrases.length) / count)
    return { ...phrases[first], endMs: phrases[end - 1].endMs }
  })
}

function getMedianPitchHz(
  pitchHz: Float32Array,
  { startMs, endMs }: SpeakerRange
): number {
  const voiced = pitchHz
    .subarray(startMs / FRAME_HOP_MS, endMs / FRAME_HOP_MS)
    .filter((value) => value !== UNVOICED_PITCH_HZ)
  return voiced.length > 0
    ? estimatePercentiles(voiced, [0.5])[0]
    : UNVOICED_PHRASE_PITCH_HZ
}

/** The mean of `track` in each phrase, stretched to [0, 1] across phrases. */
function getPhraseValues(
  track: Track,
  phrases: SpeakerRange[],
  durationMs: number
): Track {
  const scale = (track.length - 1) / durationMs
  const means = phrases.map(({ startMs, endMs }) =>
    getMean(track.subarray(startMs * scale, endMs * scale + 1))
  )
  return scaleTrack(new Float32Array(means), 0.15)
}

export function createFigures(context: BuildContext): Figure[] {
  const { sound, features, budgetShare, getPropertyTrack } = context
  const phrases = selectPhrases(sound, MAX_FIGURE_COUNT * budgetShare)
  const [timbres, ...propertyValues] = [
    features.getTrack('mfcc'),
    ...VISUAL_PROPERTIES.map((property) => getPropertyTrack(property, 1 / 400)),
  ].map((track) => getPhraseValues(track, phrases, sound.durationMs))

  return phrases.map((phrase, index) => {
    const properties = Object.fromEntries(
      VISUAL_PROPERTIES.map((name, i) => [name, propertyValues[i][index]])
    ) as Figure['properties']
    const pitchHz = getMedianPitchHz(sound.frames.pitchHz, phrase)
    const octave = Math.log2(pitchHz / 100)
    const m = clamp(Math.round(3.3 + 1.5 * octave), MIN_MODE, MAX_MODE)
    const n = Math.round(lerp(1, m - 1, properties.turbulence))
    return {
      ...phrase,
      m,
      n,
      symmetry: (phrases.length - index) % 3 === 2 ? -1 : 1,
      blend: lerp(-0.75, 0.85, timbres[index]),
      properties,
    }
  })
}
