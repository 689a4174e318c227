import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { createScene } from '../../test/support/scenes'
import { PALETTES } from './palettes'
import { soundRings } from './visualizations/soundRings'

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

it('names a renamed speaker in the Instrument legend', () => {
  const sound = createSoundAnalysis({ speakerCount: 2 })
  sound.speakers[1].label = 'Host'
  const { overlay } = createScene(soundRings, sound, { style: 'instrument' })
  expect(overlay?.legend.map(({ title }) => title)).toEqual([
    'Speaker 1',
    'Host',
  ])
})
