import type { TimeRange } from '@/domain/time'
import { clamp } from '@/rendering/math'

export const MIN_TRIM_MS = 1_000
export const TRIM_STEP_MS = 100

export type TrimEdge = keyof TimeRange

/**
 * Moves `edge` to the step nearest to `timeMs`. It stops at the ends of the
 * sound and `MIN_TRIM_MS` before the other edge.
 */
export function moveTrimEdge(
  trim: TimeRange,
  edge: TrimEdge,
  timeMs: number,
  durationMs: number
): TimeRange {
  if (edge === 'endMs') {
    const endMs = timeMs >= durationMs ? durationMs : roundToStep(timeMs)
    return {
      ...trim,
      endMs: clamp(endMs, trim.startMs + MIN_TRIM_MS, durationMs),
    }
  }
  const latestStartMs =
    Math.floor((trim.endMs - MIN_TRIM_MS) / TRIM_STEP_MS) * TRIM_STEP_MS
  return { ...trim, startMs: clamp(roundToStep(timeMs), 0, latestStartMs) }
}

function roundToStep(timeMs: number): number {
  return Math.round(timeMs / TRIM_STEP_MS) * TRIM_STEP_MS
}

/**
 * Returns the edge that a touch at `timeMs` grabs: the nearer one, unless the
 * touch is inside `trim` and further than `hitSlopMs` from both.
 */
export function findTrimEdge(
  { startMs, endMs }: TimeRange,
  timeMs: number,
  hitSlopMs: number
): TrimEdge | null {
  if (timeMs > startMs + hitSlopMs && timeMs < endMs - hitSlopMs) return null
  return timeMs < (startMs + endMs) / 2 ? 'startMs' : 'endMs'
}
