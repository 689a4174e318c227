import { expect, test } from 'vitest'

import { ARCHETYPES, TRAIT_NAMES } from '@/domain/speaker'

import { assignArchetypes, OPPOSITE_ARCHETYPES, PROTOTYPES } from './archetypes'

test('each prototype is nearest to its own archetype', () => {
  expect(assignArchetypes(ARCHETYPES.map((name) => PROTOTYPES[name]))).toEqual(
    ARCHETYPES
  )
})

test.each(ARCHETYPES)(
  'the prototype of %s mirrors that of its opposite',
  (archetype) => {
    const opposite = PROTOTYPES[OPPOSITE_ARCHETYPES[archetype]]

    for (const name of TRAIT_NAMES) {
      expect(PROTOTYPES[archetype][name] + opposite[name]).toBeCloseTo(1)
    }
  }
)

test('the first of two speakers keeps its nearest archetype', () => {
  expect(assignArchetypes([PROTOTYPES.ember, PROTOTYPES.crystal])).toEqual([
    'ember',
    'stone',
  ])
})
