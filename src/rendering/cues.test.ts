import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { findPauses, findStrikes, getStrikeEnvelope } from './cues'

function createSilence(durationMs = 10_000) {
  return createSoundAnalysis({ durationMs, content: 'silence' })
}

function createDrumHits(intervalMs: number, offsetMs = 0) {
  const sound = createSilence()
  sound.frames.onsetStrength.fill(0)
  for (let timeMs = offsetMs; timeMs < sound.durationMs; timeMs += intervalMs) {
    sound.onsetsMs.push(timeMs)
    sound.frames.onsetStrength[timeMs / 10] = 1
  }
  return sound
}

/** The most peaks of the strike envelope in any second. */
function getMaxFlashRate(sounds: Parameters<typeof findStrikes>[0]) {
  const strikes = findStrikes(sounds)
  const envelope = Array.from({ length: 10_000 }, (_, ms) =>
    getStrikeEnvelope(strikes, ms)
  )
  const peaksMs = [...envelope.keys()].filter(
    (ms) => envelope[ms] > envelope[ms - 1] && envelope[ms] >= envelope[ms + 1]
  )
  return Math.max(
    ...peaksMs.map(
      (start) =>
        peaksMs.filter((ms) => ms >= start && ms <= start + 1_000).length
    )
  )
}

describe('findStrikes', () => {
  it('strikes at the time of each slow hit', () => {
    const sound = createDrumHits(2_000)
    expect(findStrikes([sound]).map((strike) => strike.timeMs)).toEqual(
      sound.onsetsMs
    )
  })

  it('flashes three times a second on ten hits a second', () => {
    expect(getMaxFlashRate([createDrumHits(100)])).toBe(3)
  })

  it('limits the flashes of a sound and its layer together', () => {
    expect(
      getMaxFlashRate([createDrumHits(400), createDrumHits(400, 200)])
    ).toBe(3)
  })

  it('finds no strike in silence', () => {
    expect(findStrikes([createSilence()])).toEqual([])
  })
})

describe('findPauses', () => {
  it('finds only quiet ranges longer than 700 ms', () => {
    const sound = createSilence()
    sound.frames.rmsDb.fill(-20).fill(-50, 100, 170).fill(-50, 300, 380)
    expect(findPauses([sound])).toEqual([{ startMs: 3_000, endMs: 3_800 }])
  })

  it('finds no pause while the layer is audible', () => {
    const layer = createSilence(20_000)
    layer.frames.rmsDb.fill(-20)
    expect(findPauses([createSilence(), layer])).toEqual([])
  })
})
