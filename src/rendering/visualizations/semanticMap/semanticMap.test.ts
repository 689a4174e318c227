import { vec3 } from 'gl-matrix'
import { describe, expect, it } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import {
  createBuildContext,
  createScene,
} from '../../../../test/support/scenes'
import { semanticMap } from '.'
import { layOutNodes, MAX_NODE_COUNT } from './layout'
import { findPassages } from './passages'

function getNodes(sound: SoundAnalysis) {
  const context = createBuildContext(semanticMap, sound)
  return layOutNodes(context, findPassages(context, MAX_NODE_COUNT))
}

function createSoundWithEmbeddings(embeddings: number[][]): SoundAnalysis {
  const sound = createSoundAnalysis({ durationMs: 40_000 })
  const lines = embeddings.map((embedding, i) => ({
    ...sound.transcript.lines[i],
    embedding,
  }))
  return { ...sound, transcript: { status: 'ready', lines } }
}

describe('semanticMap', () => {
  it('positions lines of similar meaning nearer than consecutive lines', () => {
    const [first, second, third] = getNodes(
      createSoundWithEmbeddings([
        [1, 0.1],
        [-1, 0.3],
        [1, 0.2],
        [-1, -0.3],
      ])
    ).map((node) => node.center)
    expect(vec3.distance(first, third)).toBeLessThan(
      vec3.distance(first, second)
    )
  })

  it('keeps lines with equal embeddings apart', () => {
    const nodes = getNodes(createSoundWithEmbeddings(new Array(9).fill([0, 0])))
    const gaps = nodes.flatMap((a, i) =>
      nodes
        .slice(i + 1)
        .map((b) => vec3.distance(a.center, b.center) - a.radius - b.radius)
    )
    expect(Math.min(...gaps)).toBeGreaterThan(0)
  })

  it('merges ten minutes of lines without losing a word', () => {
    const sound = createSoundAnalysis({ durationMs: 600_000 })
    const nodes = getNodes(sound)
    expect(nodes).toHaveLength(MAX_NODE_COUNT)
    expect(nodes.flatMap((node) => node.words).join(' ')).toBe(
      sound.transcript.lines.map((line) => line.text).join(' ')
    )
  })

  it('splits music that has no pause', () => {
    const sound = createSoundAnalysis({ durationMs: 60_000, content: 'music' })
    expect(getNodes({ ...sound, phrases: sound.segments })).toHaveLength(
      MAX_NODE_COUNT
    )
  })

  it('names passages by their sound without a transcript', () => {
    const sound = createSoundAnalysis({ speakerCount: 2 })
    const scene = createScene(semanticMap, {
      ...sound,
      transcript: { status: 'skipped', lines: [] },
    })
    const words = scene.objects[0].labels
      .flatMap((label) => [label, ...(label.callout?.linesBelow ?? [])])
      .flatMap(({ text }) => text.split(' · '))
    expect(words).toEqual(expect.arrayContaining(['higher', 'lower']))
  })
})
