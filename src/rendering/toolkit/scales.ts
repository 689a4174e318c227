import type { SceneTexts } from '../scene'

/** Tick intervals that are round in both seconds and minutes. */
const TIME_STEPS_MS = [
  20, 50, 100, 200, 500, 1_000, 2_000, 5_000, 10_000, 20_000, 30_000, 60_000,
  120_000, 300_000,
]

/** The smallest round interval that gives at most `maxStepCount` steps. */
export function getTimeStepMs(
  durationMs: number,
  maxStepCount: number
): number {
  return (
    TIME_STEPS_MS.find((stepMs) => durationMs / stepMs <= maxStepCount) ??
    durationMs
  )
}

/** The multiples of `step` in [minimum, maximum]. */
export function getTicks(
  minimum: number,
  maximum: number,
  step: number
): number[] {
  const first = Math.ceil(minimum / step)
  const length = Math.floor(maximum / step) - first + 1
  return Array.from({ length }, (_, i) => (first + i) * step)
}

/** "12.5 s" below one minute, otherwise "2:05". */
export function formatSceneTime(timeMs: number, texts: SceneTexts): string {
  if (timeMs < 60_000) {
    return texts('units.seconds', { value: Math.round(timeMs / 100) / 10 })
  }
  const seconds = Math.round(timeMs / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** Like `getTimeStepMs`, but no finer than `formatSceneTime` resolves at `endMs`. */
export function getLabelStepMs(
  spanMs: number,
  maxStepCount: number,
  endMs: number
): number {
  const resolutionMs = endMs < 60_000 ? 100 : 1_000
  return Math.max(resolutionMs, getTimeStepMs(spanMs, maxStepCount))
}
