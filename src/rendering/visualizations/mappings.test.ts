import { beforeAll, describe, expect, it } from 'vitest'

import { VISUAL_PROPERTIES, type Mapping } from '@/domain/viewState'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { drawThumbnail } from '../../../test/support/pixels'
import {
  createScene,
  getRelativeDifference,
} from '../../../test/support/scenes'
import { VISUALIZATIONS } from './registry'

/** The share of a thumbnail's light that must move or change color. */
const MIN_VISIBLE_DIFFERENCE = 0.1

const dialogue = createSoundAnalysis({ durationMs: 30_000, speakerCount: 2 })

describe.each(Object.values(VISUALIZATIONS))('$id', (visualization) => {
  const { id, defaultMappings } = visualization

  function drawMappings(mappings: Mapping[]) {
    return drawThumbnail(
      createScene(visualization, dialogue, { mappings: { [id]: mappings } })
    )
  }

  let defaultPixels: Float32Array
  beforeAll(() => {
    defaultPixels = drawMappings(defaultMappings)
  })

  it.each(VISUAL_PROPERTIES)(
    'changes its pixels when another feature drives %s',
    (property) => {
      const current = defaultMappings.find(
        (entry) => entry.property === property
      )
      const feature = current?.feature === 'pitchHz' ? 'rmsDb' : 'pitchHz'
      const pixels = drawMappings([
        ...defaultMappings.filter((entry) => entry !== current),
        { feature, property },
      ])
      expect(getRelativeDifference(defaultPixels, pixels)).toBeGreaterThan(
        MIN_VISIBLE_DIFFERENCE
      )
    }
  )
})
