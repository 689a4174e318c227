import type { ErrorCode } from '@/domain/result'

type CapturePhase =
  | 'starting'
  | 'denied'
  | 'recording'
  | 'paused'
  | 'saving'
  | 'saved'
  | 'cancelled'
  | 'failed'

export type StopReason =
  'user' | 'max_duration' | 'interruption' | 'background' | 'low_storage'

export interface CaptureState {
  phase: CapturePhase
  /** Recorded time, without pauses. */
  elapsedMs: number
  /** Meter heights in [0, 1], one per `LEVEL_INTERVAL_MS`, newest last. */
  levels: number[]
  /** Set in phase `saved`. */
  soundId: string | null
  /** Set from phase `saving` on. */
  stopReason: StopReason | null
  /** Set in phase `failed`. */
  errorCode: ErrorCode | null
}

export const INITIAL_CAPTURE_STATE: CaptureState = {
  phase: 'starting',
  elapsedMs: 0,
  levels: [],
  soundId: null,
  stopReason: null,
  errorCode: null,
}

export const LEVEL_HISTORY_LENGTH = 64
const LEVEL_INTERVAL_MS = 100
const METER_FLOOR_DB = -60
const METER_CEILING_DB = -10

function getMeterHeight(linearRms: number): number {
  const height =
    (20 * Math.log10(linearRms) - METER_FLOOR_DB) /
    (METER_CEILING_DB - METER_FLOOR_DB)
  return height > 0 ? Math.min(1, height) : 0
}

/** Scrolls at one speed for any buffer size; an interval keeps its peak. */
export function appendLevel(
  { levels, elapsedMs }: CaptureState,
  linearRms: number,
  recordedMs: number
): number[] {
  const height = getMeterHeight(linearRms)
  const newIntervalCount =
    Math.floor(recordedMs / LEVEL_INTERVAL_MS) -
    Math.floor(elapsedMs / LEVEL_INTERVAL_MS)
  if (newIntervalCount <= 0) {
    return [...levels.slice(0, -1), Math.max(height, levels.at(-1) ?? 0)]
  }
  const newLevels = Array<number>(
    Math.min(newIntervalCount, LEVEL_HISTORY_LENGTH)
  ).fill(height)
  return [...levels, ...newLevels].slice(-LEVEL_HISTORY_LENGTH)
}
