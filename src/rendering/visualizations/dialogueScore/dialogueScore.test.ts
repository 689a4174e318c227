import { describe, expect, it } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import { createScene } from '../../../../test/support/scenes'
import { samplePath } from '../../toolkit/points'
import { dialogueScore } from '.'

const dialogue = createSoundAnalysis({ durationMs: 30_000, speakerCount: 2 })

/** The time of each stem, and how far its tip is above the staff. */
function measureStems(sound: SoundAnalysis) {
  const [{ ribbons, playheadPath }] = createScene(dialogueScore, sound).objects
  const { polylineEnds, positions, birthsMs } = ribbons[1]
  return polylineEnds.map((end, i) => {
    const timeMs = birthsMs[polylineEnds[i - 1] ?? 0]
    const [, staffY] = samplePath(playheadPath, timeMs / sound.durationMs)
    return { timeMs, rise: positions[3 * end - 2] - staffY }
  })
}

/** The directions, 1 for up and -1 for down, of the stems in a speaker's phrases. */
function getStemDirections(sound: SoundAnalysis, speakerIndex: number) {
  const phrases = sound.phrases.filter(
    (phrase) => phrase.speakerIndex === speakerIndex
  )
  const stems = measureStems(sound).filter(({ timeMs }) =>
    phrases.some(
      ({ startMs, endMs }) => timeMs > startMs + 50 && timeMs < endMs
    )
  )
  return new Set(stems.map(({ rise }) => Math.sign(rise)))
}

function getLabelTexts(sound: SoundAnalysis) {
  const scene = createScene(dialogueScore, sound, { style: 'instrument' })
  return scene.objects[0].labels.map(({ text }) => text)
}

describe('Dialogue Score', () => {
  it("raises the first speaker's stems", () => {
    expect(getStemDirections(dialogue, 0)).toEqual(new Set([1]))
  })

  it("lowers the second speaker's stems", () => {
    expect(getStemDirections(dialogue, 1)).toEqual(new Set([-1]))
  })

  it('draws no stems for a third speaker', () => {
    const sound = createSoundAnalysis({ durationMs: 30_000, speakerCount: 3 })
    expect(getStemDirections(sound, 2).size).toBe(0)
  })

  it('uses both lanes for music', () => {
    const music = createSoundAnalysis({ content: 'music' })
    expect(getStemDirections(music, 0)).toEqual(new Set([1, -1]))
  })

  it('draws no stems for silence', () => {
    const silence = createSoundAnalysis({ content: 'silence' })
    expect(measureStems(silence)).toEqual([])
  })

  it("centers a plate's pitch scale on the speaker's median", () => {
    const [first, second] = dialogue.speakers
    const speakers = [{ ...first, medianPitchHz: 302 }, second]
    expect(getLabelTexts({ ...dialogue, speakers }).slice(0, 3)).toEqual([
      '600 Hz',
      '150 Hz',
      '300 Hz',
    ])
  })

  it('labels levels without the normalization gain', () => {
    const [plainDb, amplifiedDb] = [0, 20].map((levelGainDb) => {
      const frames = { ...dialogue.frames, levelGainDb }
      const text = getLabelTexts({ ...dialogue, frames }).find((label) =>
        label.endsWith('dB')
      )
      return parseInt(String(text).replace('−', '-'), 10)
    })
    expect(plainDb - amplifiedDb).toBe(20)
  })
})
