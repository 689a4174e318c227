import { describe, expect, it } from 'vitest'

import { type Mapping, VISUAL_PROPERTIES } from '@/domain/viewState'

import { replaceMapping, suggestMapping } from './mappingEdits'

const MAPPINGS: Mapping[] = [
  { feature: 'rmsDb', property: 'height' },
  { feature: 'pitchHz', property: 'hue' },
]

describe('replaceMapping', () => {
  it('lets one feature drive two properties', () => {
    const replacement: Mapping = { feature: 'pitchHz', property: 'height' }
    expect(replaceMapping(MAPPINGS, 0, replacement)).toEqual([
      replacement,
      MAPPINGS[1],
    ])
  })

  it('swaps properties with the row that had the new one', () => {
    const replacement: Mapping = { feature: 'pitchHz', property: 'height' }
    expect(replaceMapping(MAPPINGS, 1, replacement)).toEqual([
      { feature: 'rmsDb', property: 'hue' },
      replacement,
    ])
  })
})

describe('suggestMapping', () => {
  it('pairs an unused feature with an unmapped property', () => {
    expect(suggestMapping(MAPPINGS)).toEqual({
      feature: 'spectralCentroid',
      property: 'size',
    })
  })

  it('returns null when every property is mapped', () => {
    const mappings = VISUAL_PROPERTIES.map((property): Mapping => ({
      feature: 'rmsDb',
      property,
    }))
    expect(suggestMapping(mappings)).toBeNull()
  })
})
