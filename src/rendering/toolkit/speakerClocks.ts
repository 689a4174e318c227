import type { BuildContext } from '../visualization'
import { sampleTrack, sampleTrackAt, TRACK_LENGTH, type Track } from './tracks'

/** The time axis of one speaker, which advances only during their turns. */
export interface SpeakerClock {
  speakerIndex: number
  /** The speaker's fraction of the duration, in (0, 1]. */
  share: number
  /** Converts the speaker's progress in [0, 1] to a time in the sound. */
  getTimeMs(progress: number): number
  /** The inverse of `getTimeMs`; constant during other speakers' turns. */
  getProgress(timeMs: number): number
  /** Resamples a track of the whole sound onto the speaker's progress. */
  selectTrack(track: Track): Track
}

const INTERVAL_COUNT = TRACK_LENGTH - 1

/** `rates[i]` is the clock's speed in interval `i`, and 0 outside its turns. */
function createClock(
  speakerIndex: number,
  rates: Float32Array,
  durationMs: number
): SpeakerClock {
  const total = rates.reduce((sum, rate) => sum + rate, 0)
  const ownProgress = new Float32Array(TRACK_LENGTH)
  const intervals: number[] = []
  for (let i = 0, sum = 0; i < INTERVAL_COUNT; i++) {
    sum += rates[i]
    ownProgress[i + 1] = sum / total
    if (rates[i] > 0) intervals.push(i)
  }

  let cursor = 0
  const soundProgress = ownProgress.map((_, i) => {
    const progress = i / INTERVAL_COUNT
    while (ownProgress[intervals[cursor] + 1] < progress) cursor++
    const interval = intervals[cursor]
    const fraction =
      ((progress - ownProgress[interval]) * total) / rates[interval]
    return Math.min(1, (interval + fraction) / INTERVAL_COUNT)
  })

  return {
    speakerIndex,
    share: intervals.length / INTERVAL_COUNT,
    getTimeMs: (progress) => durationMs * sampleTrack(soundProgress, progress),
    getProgress: (timeMs) => sampleTrack(ownProgress, timeMs / durationMs),
    selectTrack: (track) => sampleTrackAt(track, soundProgress),
  }
}

/**
 * Returns a clock for each speaker who has a turn. A pause belongs to the turn
 * before it. `rates` is a positive track that sets the speed of the clocks.
 */
export function createSpeakerClocks(
  { sound, colors }: Pick<BuildContext, 'sound' | 'colors'>,
  rates: Track = new Float32Array(TRACK_LENGTH).fill(1)
): SpeakerClock[] {
  const { speakers, durationMs } = sound
  const speakerRates = speakers.map(() => new Float32Array(INTERVAL_COUNT))
  for (let i = 0; i < INTERVAL_COUNT; i++) {
    const timeMs = ((i + 0.5) / INTERVAL_COUNT) * durationMs
    speakerRates[colors.getSpeakerIndex(timeMs)][i] = rates[i]
  }
  return speakerRates.flatMap((values, speakerIndex) =>
    values.some((rate) => rate > 0)
      ? [createClock(speakerIndex, values, durationMs)]
      : []
  )
}

/** The entry of the speaker at `timeMs`, or the first if they have no clock. */
export function findActiveVoice<Voice extends { clock: SpeakerClock }>(
  voices: Voice[],
  { colors }: Pick<BuildContext, 'colors'>,
  timeMs: number
): Voice {
  const speakerIndex = colors.getSpeakerIndex(timeMs)
  return (
    voices.find(({ clock }) => clock.speakerIndex === speakerIndex) ?? voices[0]
  )
}
