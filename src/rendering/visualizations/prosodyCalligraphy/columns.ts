/** Divides the speakers' time among the columns of the script. */
import { lerp } from '../../math'
import {
  createSpeakerClocks,
  type SpeakerClock,
} from '../../toolkit/speakerClocks'
import { TRACK_LENGTH } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const SPEAKER_LIMIT = 2
/** Shorter sounds have fewer columns. */
const THREE_COLUMNS_MS = 3_000
const FIVE_COLUMNS_MS = 12_000
/** Below this share of the second speaker's time, the first leaves the center. */
const MIN_CENTER_SHARE = 0.3
/** The brush slows in a pause, so that a column has no empty stretch. */
const PAUSE_RATE = 0.08

interface Slot {
  /** 0 for the center column, 1 for its neighbors and 2 for the outer pair. */
  tier: number
  /** -1 left of the center, 1 right of it, and 0 for the center. */
  side: number
  /** Relative to the speaker's other columns: its share of their time. */
  weight: number
}

export interface Column extends Slot {
  clock: SpeakerClock
  /** The range of the speaker's progress that the column holds. */
  start: number
  end: number
}

/** In writing order. */
const SCROLL_SLOTS: Slot[] = [
  { tier: 0, side: 0, weight: 4 },
  { tier: 1, side: 1, weight: 3 },
  { tier: 1, side: -1, weight: 3 },
  { tier: 2, side: -1, weight: 1 },
  { tier: 2, side: 1, weight: 1 },
]

const PANEL_SLOTS: Slot[] = [
  { tier: 0, side: -1, weight: 1 },
  { tier: 1, side: 1, weight: 1 },
]

function getSlots({ sound, style }: BuildContext, clockCount: number): Slot[] {
  if (style === 'instrument') return PANEL_SLOTS
  if (sound.durationMs >= FIVE_COLUMNS_MS) return SCROLL_SLOTS
  const isShortMonologue =
    sound.durationMs < THREE_COLUMNS_MS && clockCount === 1
  return SCROLL_SLOTS.slice(0, isShortMonologue ? 1 : 3)
}

function divideClock(clock: SpeakerClock, slots: Slot[]): Column[] {
  const totalWeight = slots.reduce((sum, slot) => sum + slot.weight, 0)
  let usedWeight = 0
  return slots.map((slot) => {
    const start = usedWeight / totalWeight
    usedWeight += slot.weight
    return { ...slot, clock, start, end: usedWeight / totalWeight }
  })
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
  const slots = getSlots(context, clocks.length)
  return clocks.flatMap((clock, clockIndex) =>
    divideClock(
      clock,
      slots.filter(({ tier }) => tier % clocks.length === clockIndex)
    )
  )
}

/** The time in the sound at `fraction` of the way down a column. */
export function getColumnTimeMs(column: Column, fraction: number): number {
  // Between two entries, the clock would interpolate across another's turn.
  const lastIndex = TRACK_LENGTH - 1
  const index = Math.round(lastIndex * lerp(column.start, column.end, fraction))
  return column.clock.getTimeMs(index / lastIndex)
}

/** The inverse of `getColumnTimeMs`; outside [0, 1] for another column's time. */
export function getColumnFraction(column: Column, timeMs: number): number {
  const { clock, start, end } = column
  return (clock.getProgress(timeMs) - start) / (end - start)
}
