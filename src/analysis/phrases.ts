import { FRAME_HOP_MS, type FrameFeatures } from '@/domain/frames'
import type { SpeakerRange, TimeRange } from '@/domain/time'

import { computeMovingAverage, estimatePercentiles } from './statistics'

/** The pause threshold follows the noise floor within these bounds. */
const MIN_THRESHOLD_DB = -45
const MAX_THRESHOLD_DB = -32
const NOISE_FLOOR_FRACTION = 0.05
const NOISE_MARGIN_DB = 6

const MIN_PAUSE_MS = 250
const MIN_PHRASE_MS = 150
const MAX_PHRASE_MS = 8_000
const MIN_DIVIDED_PHRASE_MS = 2_000
const SPLIT_SMOOTHING_RADIUS = 5

/**
 * Returns the runs of sound between pauses. A run longer than `MAX_PHRASE_MS`,
 * as in most music, is divided at its quietest moments.
 */
export function findPhrases({ rmsDb }: FrameFeatures): TimeRange[] {
  const smoothedDb = computeMovingAverage(rmsDb, SPLIT_SMOOTHING_RADIUS)
  return findSoundRuns(rmsDb)
    .filter(meetsMinimumDuration)
    .flatMap((run) => divideLongRun(run, smoothedDb))
}

/** Intersects `phrases` with `segments`. Both are sorted, without overlap. */
export function splitPhrasesBySpeaker(
  phrases: TimeRange[],
  segments: SpeakerRange[]
): SpeakerRange[] {
  return segments.flatMap(({ speakerIndex, startMs, endMs }) =>
    phrases
      .filter((phrase) => phrase.startMs < endMs && phrase.endMs > startMs)
      .map((phrase) => ({
        speakerIndex,
        startMs: Math.max(phrase.startMs, startMs),
        endMs: Math.min(phrase.endMs, endMs),
      }))
      .filter(meetsMinimumDuration)
  )
}

function meetsMinimumDuration({ startMs, endMs }: TimeRange): boolean {
  return endMs - startMs >= MIN_PHRASE_MS
}

function findSoundRuns(rmsDb: Float32Array): TimeRange[] {
  const [noiseFloorDb] = estimatePercentiles(rmsDb, [NOISE_FLOOR_FRACTION])
  const thresholdDb = Math.min(
    MAX_THRESHOLD_DB,
    Math.max(MIN_THRESHOLD_DB, noiseFloorDb + NOISE_MARGIN_DB)
  )
  const runs: TimeRange[] = []
  let run: TimeRange | undefined
  for (let index = 0; index < rmsDb.length; index++) {
    if (rmsDb[index] < thresholdDb) continue
    const timeMs = index * FRAME_HOP_MS
    if (run && timeMs - run.endMs <= MIN_PAUSE_MS) {
      run.endMs = timeMs
    } else {
      run = { startMs: timeMs, endMs: timeMs }
      runs.push(run)
    }
  }
  return runs
}

function divideLongRun(run: TimeRange, levelsDb: Float32Array): TimeRange[] {
  const phrases: TimeRange[] = []
  let startMs = run.startMs
  while (run.endMs - startMs > MAX_PHRASE_MS) {
    const endMs = findQuietestMs(levelsDb, {
      startMs: startMs + MIN_DIVIDED_PHRASE_MS,
      endMs: Math.min(
        startMs + MAX_PHRASE_MS,
        run.endMs - MIN_DIVIDED_PHRASE_MS
      ),
    })
    phrases.push({ startMs, endMs })
    startMs = endMs
  }
  return [...phrases, { startMs, endMs: run.endMs }]
}

function findQuietestMs(levelsDb: Float32Array, range: TimeRange): number {
  let quietest = range.startMs / FRAME_HOP_MS
  for (let index = quietest; index <= range.endMs / FRAME_HOP_MS; index++) {
    if (levelsDb[index] <= levelsDb[quietest]) quietest = index
  }
  return quietest * FRAME_HOP_MS
}
