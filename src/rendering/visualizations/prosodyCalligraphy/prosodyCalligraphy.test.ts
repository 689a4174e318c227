import { describe, expect, it } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import { createScene } from '../../../../test/support/scenes'
import { TAU } from '../../math'
import { samplePath } from '../../toolkit/points'
import { prosodyCalligraphy } from '.'
import { createGesture } from './gesture'

const trio = createSoundAnalysis({ durationMs: 30_000, speakerCount: 3 })

function buildObject(sound: SoundAnalysis) {
  return createScene(prosodyCalligraphy, sound).objects[0]
}

function getPhrase(sound: SoundAnalysis, speakerIndex: number) {
  return sound.phrases.filter(
    (phrase) => phrase.speakerIndex === speakerIndex
  )[0]
}

function getBrushPosition(sound: SoundAnalysis, timeMs: number) {
  return samplePath(buildObject(sound).playheadPath, timeMs / sound.durationMs)
}

describe('Prosody Calligraphy', () => {
  it('writes downward while a speaker talks', () => {
    const { startMs, endMs } = getPhrase(trio, 0)
    const [, startY] = getBrushPosition(trio, startMs)
    const [, endY] = getBrushPosition(trio, endMs)
    expect(endY).toBeLessThan(startY)
  })

  it('writes nothing for a third speaker', () => {
    const { startMs, endMs } = getPhrase(trio, 2)
    const { birthsMs } = buildObject(trio).ribbons[0]
    expect(birthsMs.some((ms) => ms > startMs + 50 && ms < endMs)).toBe(false)
  })

  it('rests the brush while a third speaker talks', () => {
    const { startMs, endMs } = getPhrase(trio, 2)
    expect(getBrushPosition(trio, endMs - 50)).toEqual(
      getBrushPosition(trio, startMs + 50)
    )
  })

  it('presses the brush less in silence', () => {
    const [speechWidth, silenceWidth] = (['speech', 'silence'] as const).map(
      (content) => {
        const { ribbons } = buildObject(createSoundAnalysis({ content }))
        return Math.max(...ribbons[0].halfWidths)
      }
    )
    expect(silenceWidth).toBeLessThan(speechWidth / 2)
  })
})

describe('createGesture', () => {
  const contour = new Float32Array(400).map(
    (_, i) => 0.5 + 0.4 * Math.cos((TAU * i) / 50)
  )
  const { real, imaginary } = createGesture(contour, 8)

  it('has a positive real part at a peak and a negative one at a trough', () => {
    expect([Math.sign(real[200]), Math.sign(real[225])]).toEqual([1, -1])
  })

  it('delays the imaginary part by a quarter period', () => {
    expect([Math.sign(imaginary[212]), Math.sign(imaginary[237])]).toEqual([
      1, -1,
    ])
  })
})
