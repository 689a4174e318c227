import { describe, expect, it } from 'vitest'

import type { Strike } from '@/rendering'

import { createStrikeDetector } from './strikeHaptics'

function findPulseTimes(strikes: Strike[], frameTimesMs: number[]) {
  let pulseCount = 0
  const detectStrike = createStrikeDetector(strikes, () => (pulseCount += 1))
  return frameTimesMs.filter((timeMs) => {
    const previousCount = pulseCount
    detectStrike(timeMs)
    return pulseCount > previousCount
  })
}

const createStrikes = (timesMs: number[], strength = 1) =>
  timesMs.map((timeMs) => ({ timeMs, strength }))

describe('createStrikeDetector', () => {
  it('pulses once, on the first frame after a strong strike', () => {
    expect(findPulseTimes(createStrikes([100]), [90, 106, 122])).toEqual([106])
  })

  it('ignores a weak strike', () => {
    expect(findPulseTimes(createStrikes([100], 0.5), [106])).toEqual([])
  })

  it('ignores a strike that a seek skipped', () => {
    expect(findPulseTimes(createStrikes([100]), [0, 900])).toEqual([])
  })

  it('thins out rapid strikes', () => {
    const timesMs = [0, 400, 800, 1200, 1600]
    expect(findPulseTimes(createStrikes(timesMs), timesMs)).toEqual([0, 1200])
  })

  it('pulses again on a replay', () => {
    const strikes = createStrikes([100, 5000])
    expect(findPulseTimes(strikes, [100, 5000, 100])).toEqual([100, 5000, 100])
  })
})
