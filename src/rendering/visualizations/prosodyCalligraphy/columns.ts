/** Divides the speakers' time among the columns of the script. */
import { lerp } from '../../math'
import {
  createSpeakerClocks,
  type SpeakerClock,
} from '../../toolkit/speakerClocks'
import { sampleTrack, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const SPEAKER_LIMIT = 2
/** Shorter sounds have fewer columns. */
const THREE_COLUMNS_MS = 3_000
const FIVE_COLUMNS_MS = 12_000
/** Below this share of the second speaker's time, the first leaves the center. */
const MIN_CENTER_SHARE = 0.3
/** The brush slows in a pause, so that a column has no empty stretch. */
const PAUSE_RATE = 0.08

export interface Slot {
  /** 0 for the center column, 1 for its neighbors and 2 for the outer pair. */
  tier: number
  /** -1 left of the center, 1 right of it, and 0 for the center. */
  side: number
}

export interface Column extends Slot {
  clock: SpeakerClock
  /** The range of the speaker's progress that the column holds. */
  start: number
  end: number
}

/** In writing order. */
const SCROLL_SLOTS: Slot[] = [
  { tier: 0, side: 0 },
  { tier: 1, side: 1 },
  { tier: 1, side: -1 },
  { tier: 2, side: -1 },
  { tier: 2, side: 1 },
]

const PANEL_SLOTS: Slot[] = [
  { tier: 0, side: -1 },
  { tier: 1, side: 1 },
]

function getSlots({ sound, style }: BuildContext, clockCount: number): Slot[] {
  if (style === 'instrument') return PANEL_SLOTS
  if (sound.durationMs >= FIVE_COLUMNS_MS) return SCROLL_SLOTS
  const isBrief = sound.durationMs < THREE_COLUMNS_MS && clockCount === 1
  return SCROLL_SLOTS.slice(0, isBrief ? 1 : 3)
}

/** Neighboring tiers alternate between the speakers. */
export function createColumns(context: BuildContext): Column[] {
  const rates = context.features
    .getTrack('rmsDb', 1 / 300)
    .map((loudness) => PAUSE_RATE + Math.min(loudness, 0.5))
  const clocks = createSpeakerClocks(context, rates).slice(0, SPEAKER_LIMIT)
  if (clocks[0].share < MIN_CENTER_SHARE * (clocks[1]?.share ?? 0)) {
    clocks.reverse()
  }
  return clocks.flatMap((clock, clockIndex) =>
    getSlots(context, clocks.length)
      .filter(({ tier }) => tier % clocks.length === clockIndex)
      .map((slot, i, { length }) => ({
        ...slot,
        clock,
        start: i / length,
        end: (i + 1) / length,
      }))
  )
}

/** The time in the sound at `fraction` of the way down a column. */
export function getColumnTimeMs(column: Column, fraction: number): number {
  return column.clock.getTimeMs(lerp(column.start, column.end, fraction))
}

/** The inverse of `getColumnTimeMs`; outside [0, 1] for another column's time. */
export function getColumnFraction(column: Column, timeMs: number): number {
  const { clock, start, end } = column
  return (clock.getProgress(timeMs) - start) / (end - start)
}

/** Samples a track of the whole sound at each of `progresses`. */
export function selectValues(track: Track, progresses: Track): Track {
  return progresses.map((progress) => sampleTrack(track, progress))
}
