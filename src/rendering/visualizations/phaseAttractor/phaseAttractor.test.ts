import { describe, expect, it } from 'vitest'

import {
  HARMONIC_COUNT,
  UNVOICED_PITCH_HZ,
  type FrameFeatures,
} from '@/domain/frames'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import {
  createScene,
  getSceneDifference,
} from '../../../../test/support/scenes'
import { phaseAttractor } from '.'

const sound = createSoundAnalysis({ speakerCount: 1 })
const { frames } = sound
const UNVOICED_FRAMES = {
  pitchHz: frames.pitchHz.map(() => UNVOICED_PITCH_HZ),
  harmonicAmplitudes: frames.harmonicAmplitudes.map(() => 0),
  harmonicPhases: frames.harmonicPhases.map(() => 0),
}

function createInstrumentScene(overrides: Partial<FrameFeatures>) {
  return createScene(
    phaseAttractor,
    { ...sound, frames: { ...frames, ...overrides } },
    { style: 'instrument' }
  )
}

function getLabelTexts(overrides: Partial<FrameFeatures>) {
  return createInstrumentScene(overrides).objects[0].labels.map(
    (label) => label.text
  )
}

describe('Phase Attractor', () => {
  it.each([
    [110, '3-fold'],
    [220, '5-fold'],
    [440, '7-fold'],
  ])('is at %d Hz %s symmetric', (pitchHz, expected) => {
    const scene = createInstrumentScene({
      pitchHz: frames.pitchHz.map(() => pitchHz),
    })
    expect(scene.overlay?.summary).toContain(expected)
  })

  it("reports each harmonic's share of the amplitude", () => {
    const amplitudes = [5, 2, 1, 1, 1]
    const harmonicAmplitudes = frames.harmonicAmplitudes.map(
      (_, i) => amplitudes[i % HARMONIC_COUNT]
    )
    expect(getLabelTexts({ harmonicAmplitudes })).toEqual(
      expect.arrayContaining(['H1 50%', 'H2 20%', 'H5 10%'])
    )
  })

  it('reports no harmonics without a voiced frame', () => {
    expect(getLabelTexts(UNVOICED_FRAMES)).toContain('NO PITCH')
  })

  it('follows the spectrum without a voiced frame', () => {
    const [first, second] = [1, -1].map((sign) =>
      createInstrumentScene({
        ...UNVOICED_FRAMES,
        mfcc: frames.mfcc.map((value) => sign * value),
      })
    )
    expect(getSceneDifference(first, second)).toBeGreaterThan(0.24)
  })

  it('enlarges the live trace on a loud frame of a ten-minute sound', () => {
    const longSound = createSoundAnalysis({
      durationMs: 600_000,
      speakerCount: 1,
    })
    longSound.frames.rmsDb.set([-70, -15], 30_100)
    const { planes } = createScene(phaseAttractor, longSound).objects[0]
    const [quietScale, loudScale] = [301_000, 301_010].map((timeMs) => {
      const poses = planes.map((plane) =>
        plane.getPose?.({
          timeMs,
          right: [1, 0, 0],
          up: [0, 1, 0],
          towardCamera: [0, 0, 1],
        })
      )
      return poses.find((pose) => pose?.gain)?.xAxis[0] ?? NaN
    })
    expect(loudScale / quietScale).toBeGreaterThan(1.2)
  })
})
