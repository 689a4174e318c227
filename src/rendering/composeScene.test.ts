import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { countPrimitives, createScene } from '../../test/support/scenes'
import { PALETTES } from './palettes'
import { LABEL_BUDGET, POINT_BUDGET } from './scene'
import { VISUALIZATIONS } from './visualizations/registry'
import { soundRings } from './visualizations/soundRings'

const dialogue = createSoundAnalysis({ durationMs: 30_000, speakerCount: 2 })

describe('a scene with a layer', () => {
  const scene = createScene(
    soundRings,
    createSoundAnalysis({ durationMs: 5_000 }),
    {
      layer: createSoundAnalysis({ durationMs: 8_000 }),
      paletteIndex: 3,
    }
  )

  it('lasts as long as the longer sound', () => {
    expect(scene.durationMs).toBe(8_000)
  })

  it("draws the layer in the palette's layer colors", () => {
    expect(scene.objects.map(({ colors }) => colors.getHexColor(0))).toEqual([
      PALETTES[3].speakerColors[0],
      PALETTES[3].layerColors[0],
    ])
  })
})

describe.each(Object.values(VISUALIZATIONS))(
  'the stage of $id',
  (visualization) => {
    it.each(['square', 'wide'] as const)(
      'is within budget in a %s frame',
      (shape) => {
        const scene = createScene(visualization, dialogue, {
          style: 'instrument',
        })
        const objects = scene.objects.map(
          (object) => object.getVariant?.(shape) ?? object
        )
        const { pointCount, labelCount } = countPrimitives({
          ...scene,
          objects,
        })
        expect(pointCount).toBeLessThanOrEqual(POINT_BUDGET)
        expect(labelCount).toBeLessThanOrEqual(LABEL_BUDGET)
      }
    )
  }
)

it('widens the Instrument stage for a wide frame', () => {
  const [object] = createScene(soundRings, dialogue, {
    style: 'instrument',
  }).objects
  expect(object.getVariant?.('wide').bounds.radius).toBeGreaterThan(
    1.4 * object.bounds.radius
  )
})

it('names a renamed speaker in the Instrument legend', () => {
  const sound = createSoundAnalysis({ speakerCount: 2 })
  sound.speakers[1].label = 'Host'
  const { overlay } = createScene(soundRings, sound, { style: 'instrument' })
  expect(overlay?.legend.map(({ title }) => title)).toEqual([
    'Speaker 1',
    'Host',
  ])
})
