import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { createScene } from '../../test/support/scenes'
import { HOME_CAMERA } from './camera'
import { getDirectorCamera } from './director'
import type { Scene } from './scene'
import { soundRings } from './visualizations/soundRings'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2_000 }

const scenes = [1_000, 30_000, 600_000].map((durationMs) =>
  createScene(soundRings, createSoundAnalysis({ durationMs, speakerCount: 3 }))
)
const sceneAndTime = fc
  .tuple(fc.nat(scenes.length - 1), fc.nat(1_000_000))
  .map(([index, position]) => [
    index,
    (position / 1e6) * scenes[index].durationMs,
  ])

function createCueScene(cues: Partial<Scene>): Scene {
  return {
    ...scenes[1],
    strikes: [],
    pauses: [],
    speakerChangesMs: [],
    climaxMs: 20_000,
    ...cues,
  }
}

const sceneWithoutCues = createCueScene({})

describe('getDirectorCamera', () => {
  it('is continuous in time', () => {
    fc.assert(
      fc.property(sceneAndTime, ([index, timeMs]) => {
        const before = Object.values(getDirectorCamera(scenes[index], timeMs))
        const after = Object.values(
          getDirectorCamera(scenes[index], timeMs + 1)
        )
        return before.every((value, i) => Math.abs(after[i] - value) < 0.02)
      }),
      PROPERTY_OPTIONS
    )
  })

  it('has no jump at the boundary of a cue', () => {
    const { strikes, pauses, speakerChangesMs } = scenes[2]
    const boundariesMs = [
      ...strikes.map((strike) => strike.timeMs),
      ...pauses.flatMap((pause) => [pause.startMs, pause.endMs]),
      ...speakerChangesMs,
    ]
    const jumps = boundariesMs.flatMap((timeMs) => {
      const before = Object.values(getDirectorCamera(scenes[2], timeMs - 0.01))
      const after = Object.values(getDirectorCamera(scenes[2], timeMs + 0.01))
      return before.map((value, i) => Math.abs(after[i] - value))
    })
    expect(Math.max(...jumps)).toBeLessThan(0.001)
  })

  it('is widest at the climax', () => {
    const scene = { ...scenes[1], climaxMs: 12_000 }
    const zooms = Array.from(
      { length: 3_001 },
      (_, i) => getDirectorCamera(scene, 10 * i).zoom
    )
    expect(10 * zooms.indexOf(Math.min(...zooms))).toBe(12_000)
  })

  it('pushes in just after a strike', () => {
    const scene = createCueScene({ strikes: [{ timeMs: 5_000, strength: 1 }] })
    expect(getDirectorCamera(scene, 5_030).zoom).toBeGreaterThan(
      1.03 * getDirectorCamera(sceneWithoutCues, 5_030).zoom
    )
  })

  it('drifts only after 700 ms of a pause', () => {
    const scene = createCueScene({ pauses: [{ startMs: 5_000, endMs: 9_000 }] })
    expect(getDirectorCamera(scene, 5_700).pitch).toBe(0)
    expect(getDirectorCamera(scene, 8_000).pitch).toBeGreaterThan(0.05)
  })

  it('swings at a speaker change', () => {
    const scene = createCueScene({ speakerChangesMs: [5_000] })
    const turn =
      getDirectorCamera(scene, 6_400).yaw - getDirectorCamera(scene, 5_000).yaw
    expect(turn).toBeGreaterThan(0.4)
  })

  it('has no strikes or swings with reduceMotion', () => {
    const scene = createCueScene({
      strikes: [{ timeMs: 5_000, strength: 1 }],
      speakerChangesMs: [4_500],
    })
    expect(getDirectorCamera(scene, 5_030, { reduceMotion: true })).toEqual(
      getDirectorCamera(sceneWithoutCues, 5_030)
    )
  })

  it('opens on the whole sculpture', () => {
    const { zoom, yaw } = getDirectorCamera(scenes[1], 0)
    expect(zoom).toBeCloseTo(HOME_CAMERA.zoom)
    expect(yaw).toBeCloseTo(HOME_CAMERA.yaw)
  })

  it('ends on the whole sculpture', () => {
    expect(getDirectorCamera(scenes[1], 30_000)).toEqual(HOME_CAMERA)
  })
})
