import fc from 'fast-check'
import { expect, test } from 'vitest'

import { PROTOTYPES } from '@/analysis/profiles/archetypes'
import { TRAIT_NAMES } from '@/domain/speaker'

import { createFigureRings, FIGURE_RADIUS } from './voiceFigure'

const ROUNDING_TOLERANCE = 0.1

test.each(TRAIT_NAMES)('%s changes the figure', (name) => {
  expect(createFigureRings({ ...PROTOTYPES.tide, [name]: 0 })).not.toEqual(
    createFigureRings({ ...PROTOTYPES.tide, [name]: 1 })
  )
})

test('the figure of any voice fits its radius', () => {
  const score = fc.double({ min: 0, max: 1, noNaN: true })
  const anyTraits = fc.record({
    range: score,
    texture: score,
    rhythm: score,
    contour: score,
    roughness: score,
  })

  fc.assert(
    fc.property(anyTraits, (traits) => {
      const radii = createFigureRings(traits)
        .flatMap(({ path }) => path.slice(1, -1).split('L'))
        .map((point) => Math.hypot(...point.split(' ').map(Number)))
      expect(Math.max(...radii)).toBeLessThan(
        FIGURE_RADIUS + ROUNDING_TOLERANCE
      )
    }),
    { numRuns: 20 }
  )
})
