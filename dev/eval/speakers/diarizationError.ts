import type { SpeakerRange, TimeRange } from '@/domain/time'

import type { Turn } from '../corpus'

const STEP_MS = 10
/** Time this close to either end of a reference turn is not scored. */
const COLLAR_MS = 250

export interface DiarizationError {
  /** Scored reference speech: the denominator of the error rate. */
  speechMs: number
  missedMs: number
  falseAlarmMs: number
  confusedMs: number
}

/** Shared time by reference speaker, then by speaker index. */
type SharedTimes = Map<number, number>[]

function containsTime(range: TimeRange, timeMs: number): boolean {
  return range.startMs <= timeMs && timeMs < range.endMs
}

function isInCollar({ startMs, endMs }: Turn, timeMs: number): boolean {
  return [startMs, endMs].some((edge) => Math.abs(timeMs - edge) < COLLAR_MS)
}

/** Returns the most shared time of any one-to-one speaker mapping. */
function findBestMappingMs(
  [sharedTimes, ...remaining]: SharedTimes,
  usedIndexes: number[] = []
): number {
  if (!sharedTimes) return 0
  return Math.max(
    findBestMappingMs(remaining, usedIndexes),
    ...[...sharedTimes]
      .filter(([index]) => !usedIndexes.includes(index))
      .map(
        ([index, sharedMs]) =>
          sharedMs + findBestMappingMs(remaining, [...usedIndexes, index])
      )
  )
}

/** Scores `segments` against `turns`, skipping collars and overlapped speech. */
export function measureDiarizationError(
  turns: Turn[],
  segments: SpeakerRange[]
): DiarizationError {
  const sharedTimes = new Map(
    turns.map((turn) => [turn.speakerId, new Map<number, number>()])
  )
  const endMs = Math.max(...[...turns, ...segments].map((range) => range.endMs))
  let speechMs = 0
  let missedMs = 0
  let falseAlarmMs = 0
  for (let timeMs = STEP_MS / 2; timeMs < endMs; timeMs += STEP_MS) {
    const [turn, overlappingTurn] = turns.filter((candidate) =>
      containsTime(candidate, timeMs)
    )
    if (overlappingTurn || turns.some((other) => isInCollar(other, timeMs))) {
      continue
    }
    const segment = segments.find((range) => containsTime(range, timeMs))
    if (turn) speechMs += STEP_MS
    if (turn && segment) {
      const times = sharedTimes.get(turn.speakerId)!
      const sharedMs = times.get(segment.speakerIndex) ?? 0
      times.set(segment.speakerIndex, sharedMs + STEP_MS)
    } else if (turn) missedMs += STEP_MS
    else if (segment) falseAlarmMs += STEP_MS
  }
  const correctMs = findBestMappingMs([...sharedTimes.values()])
  const confusedMs = speechMs - missedMs - correctMs
  return { speechMs, missedMs, falseAlarmMs, confusedMs }
}
