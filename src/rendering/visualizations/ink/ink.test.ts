import { describe, expect, it } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'
import type { VoiceWeight } from '@/domain/speaker'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import {
  countPrimitives,
  createBuildContext,
  createScene,
} from '../../../../test/support/scenes'
import type { FrameContext } from '../../primitives'
import { PLANE_VERTEX_BUDGET } from '../../scene'
import { ink } from '.'
import { createSources, findAccents } from './sources'

/** The first speaker has the higher pitch. */
function createDialogue(weights: VoiceWeight[]): SoundAnalysis {
  const sound = createSoundAnalysis({
    durationMs: 30_000,
    speakerCount: weights.length,
  })
  const speakers = sound.speakers.map((speaker, i) => ({
    ...speaker,
    weight: weights[i],
  }))
  return { ...sound, speakers }
}

function getMotifs(sound: SoundAnalysis) {
  return createSources(createBuildContext(ink, sound)).map(
    ({ weight, direction }) => `${weight} ${direction > 0 ? 'rises' : 'sinks'}`
  )
}

function createFrame(timeMs: number): FrameContext {
  return { timeMs, right: [1, 0, 0], up: [0, 1, 0], towardCamera: [0, 0, 1] }
}

describe('ink', () => {
  it('takes motif and direction from the weight, not the pitch', () => {
    expect(getMotifs(createDialogue(['heavy', 'light']))).toEqual([
      'heavy sinks',
      'light rises',
    ])
  })

  it.each(['light', 'heavy'] as const)(
    'separates two %s voices by pitch',
    (weight) => {
      expect(getMotifs(createDialogue([weight, weight]))).toEqual([
        `${weight} rises`,
        `${weight} sinks`,
      ])
    }
  )

  it('keeps one motif for a single voice', () => {
    expect(getMotifs(createDialogue(['heavy']))).toEqual([
      'heavy rises',
      'heavy sinks',
    ])
  })

  it('gives music both motifs', () => {
    expect(getMotifs(createSoundAnalysis({ content: 'music' }))).toEqual([
      'light rises',
      'heavy sinks',
    ])
  })

  it('releases ink only for the first two speakers', () => {
    const sound = createDialogue(['light', 'heavy', 'light', 'heavy'])
    const context = createBuildContext(ink, sound)
    const speakerIndexes = createSources(context)
      .flatMap((source) => findAccents(context, source, 20))
      .map(({ progress }) =>
        context.colors.getSpeakerIndex(progress * sound.durationMs)
      )
    expect(new Set(speakerIndexes)).toEqual(new Set([0, 1]))
  })

  it('fits the vertex budget with two heavy voices', () => {
    const scene = createScene(ink, createDialogue(['heavy', 'heavy']))
    expect(countPrimitives(scene).planeVertexCount).toBeLessThanOrEqual(
      PLANE_VERTEX_BUDGET
    )
  })

  it('releases ink from the pond at each onset of a ten-minute sound', () => {
    const sound = createSoundAnalysis({ durationMs: 600_000 })
    const { planes } = createScene(ink, sound).objects[0]

    function hasRelease(timeMs: number) {
      return planes.some(({ getPose }) => {
        const pose = getPose?.(createFrame(timeMs))
        return pose?.gain && Math.hypot(...pose.xAxis) === 0
      })
    }

    expect(sound.onsetsMs.slice(900, 950).every(hasRelease)).toBe(true)
  })
})
