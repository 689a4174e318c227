import { describe, expect, it } from 'vitest'

import { ARCHETYPES } from '@/domain/speaker'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import {
  createScene,
  getSceneDifference,
} from '../../../../test/support/scenes'
import { createRandom } from '../../toolkit/random'
import { strangeAttractor } from '.'
import { integrateOrbit, sampleOrbit, STEP_COUNT } from './orbit'
import { selectSystem, STONE_VARIANTS, SYSTEMS } from './systems'

/** A periodic orbit visits about 55 cells. */
const MIN_CHAOTIC_CELL_COUNT = 100

function countVisitedCells(positions: Float32Array) {
  const cells = new Set<string>()
  for (let i = 0; i < positions.length; i += 3) {
    cells.add(
      positions
        .subarray(i, i + 3)
        .map((value) => Math.round(5 * value))
        .join()
    )
  }
  return cells.size
}

describe('Strange Attractor', () => {
  it('has a system of its own for each archetype', () => {
    const names = ARCHETYPES.map((archetype) => SYSTEMS[archetype].name)
    expect(new Set(names).size).toBe(ARCHETYPES.length)
  })

  describe.each(Object.values({ ...SYSTEMS, ...STONE_VARIANTS }))(
    '$name',
    (system) => {
      it.each([0, 0.5, 1])('fills space at a constant pitch of %d', (pitch) => {
        const orbit = integrateOrbit(
          system,
          STEP_COUNT,
          () => pitch,
          createRandom(1)
        )
        const { positions } = sampleOrbit(system, orbit, 4_000)
        expect(countVisitedCells(positions)).toBeGreaterThan(
          MIN_CHAOTIC_CELL_COUNT
        )
      })
    }
  )

  it('chooses among the systems of stone by range and pitch', () => {
    const [speaker] = createSoundAnalysis().speakers
    const names = [
      { range: 0.1, medianPitchHz: 100 },
      { range: 0.6, medianPitchHz: 100 },
      { range: 0.1, medianPitchHz: 300 },
    ].map(
      (traits) =>
        selectSystem({ ...speaker, ...traits, archetype: 'stone' }).name
    )
    expect(names).toEqual(['Halvorsen', 'Dadras', 'Arneodo'])
  })

  it('changes the sculpture with the archetype', () => {
    const sound = createSoundAnalysis({ speakerCount: 1 })
    const [tide, stone] = (['tide', 'stone'] as const).map((archetype) =>
      createScene(strangeAttractor, {
        ...sound,
        speakers: [{ ...sound.speakers[0], archetype }],
      })
    )
    expect(getSceneDifference(tide, stone)).toBeGreaterThan(0.8)
  })

  it("names each voice's system in the Instrument style", () => {
    const scene = createScene(strangeAttractor, createSoundAnalysis(), {
      style: 'instrument',
    })
    expect(scene.objects[0].labels.map((label) => label.text)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^Four-wing a /),
        expect.stringMatching(/^Lorenz ρ /),
      ])
    )
  })
})
