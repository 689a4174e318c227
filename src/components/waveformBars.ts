import { FRAME_HOP_MS } from '@/domain/frames'
import type { SoundAnalysis } from '@/domain/sound'

export type WaveformAnalysis = Pick<
  SoundAnalysis,
  'frames' | 'segments' | 'speakers'
>

export interface WaveformBar {
  /** In [0, 1]. */
  level: number
  colorIndex: number
}

/** Keeps digital silence flat instead of normalizing it to full height. */
const MIN_PEAK_AMPLITUDE = 0.003
/**
 * The part of the quietest bar's amplitude that is subtracted from all bars.
 * Bars that each average several seconds would otherwise be equally tall.
 */
const FLOOR_FRACTION = 0.7

function measureMeanAmplitude(levelsDb: Float32Array): number {
  let sum = 0
  for (let index = 0; index < levelsDb.length; index += 1) {
    sum += 10 ** (levelsDb[index] / 20)
  }
  return sum / Math.max(levelsDb.length, 1)
}

/** Divides [0, durationMs), which may exceed the sound, into `barCount` bars. */
export function createWaveformBars(
  { frames, segments, speakers }: WaveformAnalysis,
  durationMs: number,
  barCount: number
): WaveformBar[] {
  const barDurationMs = durationMs / barCount
  const framesPerBar = barDurationMs / FRAME_HOP_MS
  const amplitudes = Array.from({ length: barCount }, (_, index) =>
    measureMeanAmplitude(
      frames.rmsDb.subarray(
        Math.floor(index * framesPerBar),
        Math.ceil((index + 1) * framesPerBar)
      )
    )
  )
  const floor = Math.min(...amplitudes) * FLOOR_FRACTION
  const peak = Math.max(...amplitudes, MIN_PEAK_AMPLITUDE)

  return amplitudes.map((amplitude, index) => {
    const centerMs = (index + 0.5) * barDurationMs
    const segment = segments.findLast(({ startMs }) => startMs <= centerMs)
    return {
      level: (amplitude - floor) / (peak - floor),
      colorIndex: speakers[segment?.speakerIndex ?? 0].colorIndex,
    }
  })
}

/** Returns SVG path data with one vertical stroke a bar, centered in `size`. */
export function createBarPaths(
  bars: WaveformBar[],
  size: { width: number; height: number },
  strokeWidth: number
): Map<number, string> {
  const pathsByColorIndex = new Map<number, string>()
  bars.forEach(({ level, colorIndex }, index) => {
    const x = ((index + 0.5) * size.width) / bars.length
    // Round caps add strokeWidth to the height; the minimum length keeps a dot.
    const length = Math.max(level * (size.height - strokeWidth), 0.5)
    const top = (size.height - length) / 2
    const stroke = `M${x.toFixed(1)} ${top.toFixed(1)}v${length.toFixed(1)}`
    const path = pathsByColorIndex.get(colorIndex) ?? ''
    pathsByColorIndex.set(colorIndex, path + stroke)
  })
  return pathsByColorIndex
}
