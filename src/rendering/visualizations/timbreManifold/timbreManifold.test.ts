import { describe, expect, it } from 'vitest'

import { MFCC_COUNT, FRAME_HOP_MS } from '@/domain/frames'
import type { SoundAnalysis } from '@/domain/sound'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import { createScene } from '../../../../test/support/scenes'
import { samplePath } from '../../toolkit/points'
import { getMean } from '../../toolkit/tracks'
import { timbreManifold } from '.'

/** A dialogue in which only coefficient 1 varies, by speaker. */
function createTwoTimbres(): SoundAnalysis {
  const sound = createSoundAnalysis({ durationMs: 30_000, speakerCount: 2 })
  const { mfcc } = sound.frames
  mfcc.fill(0)
  for (const { startMs, endMs, speakerIndex } of sound.segments) {
    for (let timeMs = startMs; timeMs < endMs; timeMs += FRAME_HOP_MS) {
      mfcc[(timeMs / FRAME_HOP_MS) * MFCC_COUNT + 1] = 20 * speakerIndex - 10
    }
  }
  return sound
}

describe('Timbre Manifold', () => {
  it('separates two timbres vertically', () => {
    const sound = createTwoTimbres()
    const { playheadPath } = createScene(timbreManifold, sound).objects[0]
    const [firstHeight, secondHeight] = [0, 1].map((index) => {
      const heights = sound.segments
        .filter(({ speakerIndex }) => speakerIndex === index)
        .map(
          ({ startMs, endMs }) =>
            samplePath(
              playheadPath,
              (startMs + endMs) / 2 / sound.durationMs
            )[1]
        )
      return getMean(new Float32Array(heights))
    })
    expect(Math.abs(firstHeight - secondHeight)).toBeGreaterThan(0.8)
  })

  it('reports the share of the variance along each axis', () => {
    const scene = createScene(timbreManifold, createTwoTimbres(), {
      style: 'instrument',
    })
    expect(scene.objects[0].labels.map((label) => label.text)).toEqual(
      expect.arrayContaining(['PC1 100%', 'PC2 0%', 'PC3 0%'])
    )
  })

  it('keeps its size when the timbre is constant', () => {
    const sound = createSoundAnalysis({ content: 'silence' })
    sound.frames.mfcc.fill(0)
    expect(
      createScene(timbreManifold, sound).objects[0].bounds.radius
    ).toBeGreaterThan(0.8)
  })
})
