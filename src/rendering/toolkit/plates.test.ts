import { expect, it } from 'vitest'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { createScene } from '../../../test/support/scenes'
import { soundRings } from '../visualizations/soundRings'

const sound = createSoundAnalysis({ durationMs: 10_000, speakerCount: 1 })
sound.frames.pitchHz.fill(200)
sound.frames.rmsDb.fill(-20)
sound.frames.levelGainDb = 20
const [object] = createScene(soundRings, sound, { style: 'instrument' }).objects

function getLabelX(text: string) {
  return object.labels.find((label) => label.text === text)?.position[0]
}

it('plots the level under the label of its value in dBFS', () => {
  expect(getLabelX('−40')).toBeCloseTo(object.ribbons[0].positions[0])
})

it('plots the pitch under the label of its value in Hz', () => {
  expect(getLabelX('200')).toBeCloseTo(object.sprites[0].positions[0])
})
