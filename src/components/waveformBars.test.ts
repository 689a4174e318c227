import { describe, expect, it } from 'vitest'

import {
  createBarPaths,
  createWaveformBars,
  type WaveformAnalysis,
} from './waveformBars'

/** One second of sound for each of `levelsDb`; speaker 1 starts at 2 s. */
function createAnalysis(levelsDb: number[]) {
  const rmsDb = Float32Array.from(
    levelsDb.flatMap((levelDb) => Array(100).fill(levelDb))
  )
  return {
    frames: { rmsDb },
    segments: [
      { speakerIndex: 0, startMs: 0, endMs: 2000 },
      { speakerIndex: 1, startMs: 2000, endMs: 3000 },
    ],
    speakers: [{ colorIndex: 0 }, { colorIndex: 3 }],
  } as WaveformAnalysis
}

describe('createWaveformBars', () => {
  it('gives the loudest bar the full height', () => {
    const bars = createWaveformBars(createAnalysis([-100, -20, -26]), 3000, 3)
    expect(bars.map(({ level }) => level.toFixed(1))).toEqual([
      '0.0',
      '1.0',
      '0.5',
    ])
  })

  it('keeps digital silence flat', () => {
    const bars = createWaveformBars(createAnalysis([-100, -100]), 2000, 2)
    expect(Math.max(...bars.map(({ level }) => level))).toBeLessThan(0.01)
  })

  it('keeps the color of the latest speaker through a pause', () => {
    const analysis = createAnalysis([-20, -20, -20, -60])
    const bars = createWaveformBars(analysis, 4000, 4)
    expect(bars.map(({ colorIndex }) => colorIndex)).toEqual([0, 0, 3, 3])
  })

  it('is flat after the sound when a layer is longer', () => {
    const bars = createWaveformBars(createAnalysis([-20]), 2000, 2)
    expect(bars.map(({ level }) => level)).toEqual([1, 0])
  })
})

describe('createBarPaths', () => {
  it('leaves room for the round caps of a full-height bar', () => {
    const bars = [{ level: 1, colorIndex: 2 }]
    const paths = createBarPaths(bars, { width: 10, height: 20 }, 2)
    expect(paths.get(2)).toBe('M5.0 1.0v18.0')
  })
})
