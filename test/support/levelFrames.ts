import { createEmptyFrames } from '@/analysis/featuresFile'
import { FRAME_HOP_MS, type FrameFeatures } from '@/domain/frames'

export type LevelRun = [startMs: number, endMs: number, levelDb: number]

/** Returns silent frames in which each run, in order, overwrites `rmsDb`. */
export function createLevelFrames(
  durationMs: number,
  runs: LevelRun[]
): FrameFeatures {
  const frames = createEmptyFrames(durationMs / FRAME_HOP_MS)
  for (const [startMs, endMs, levelDb] of runs) {
    frames.rmsDb.fill(levelDb, startMs / FRAME_HOP_MS, endMs / FRAME_HOP_MS + 1)
  }
  return frames
}
