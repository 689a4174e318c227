import { describe, expect, it } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import { createScene, getPoses } from '../../../../test/support/scenes'
import { chladniPlate } from '.'

const sound = createSoundAnalysis({ durationMs: 30_000 })

/** The plates that are drawn at `timeMs`, oldest first. */
function getPlates(source: SoundAnalysis, timeMs = source.durationMs) {
  const [object] = createScene(chladniPlate, source).objects
  const poses = getPoses(object, timeMs)
  return object.planes
    .map(({ shapes }, index) => ({ ...poses[index], shapes }))
    .filter(({ shapes, gain }) => shapes[0].isOpaque && gain !== 0)
}

function getFirstMode(pitchHz: number) {
  const { frames } = sound
  const [{ shapes }] = getPlates({
    ...sound,
    frames: { ...frames, pitchHz: frames.pitchHz.map(() => pitchHz) },
  })
  return shapes[1].uniforms[0]
}

describe('chladniPlate', () => {
  it('has one plate for each phrase that has started', () => {
    const counts = sound.phrases.map(
      ({ startMs }) => getPlates(sound, startMs).length
    )
    expect(counts).toEqual(sound.phrases.map((_, index) => index + 1))
  })

  it('draws the newest plate last', () => {
    const depths = getPlates(sound).map((plate) => plate.sortDepth ?? 0)
    expect(depths.at(-1)).toBe(Math.max(...depths))
  })

  it('selects a higher mode for a higher pitch', () => {
    expect(getFirstMode(400)).toBeGreaterThan(getFirstMode(100))
  })

  it('merges phrases that exceed the plane budget', () => {
    const phrases = Array.from({ length: 600 }, (_, index) => ({
      startMs: 50 * index,
      endMs: 50 * index + 40,
      speakerIndex: 0,
    }))
    expect(getPlates({ ...sound, phrases })).toHaveLength(240)
  })

  it('leaves the sand of a sound without phrases scattered', () => {
    const plates = getPlates({ ...sound, phrases: [] })
    expect(plates.map((plate) => plate.signals)).toEqual([[0, 0]])
  })
})
