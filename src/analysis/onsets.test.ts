import { expect, test } from 'vitest'

import { createEmptyFrames } from './featuresFile'
import { pickOnsets } from './onsets'

function pickFromPeaks(
  strengthByFrame: Record<number, number>,
  background = 0
) {
  const frames = createEmptyFrames(200)
  frames.onsetStrength.fill(background)
  Object.assign(frames.onsetStrength, strengthByFrame)
  return pickOnsets(frames)
}

test('a soft hit 100 ms after a loud one is an onset', () => {
  expect(pickFromPeaks({ 50: 4, 60: 0.3 })).toEqual([500, 600])
})

test('a flat peak is one onset', () => {
  expect(pickFromPeaks({ 50: 2, 51: 2 })).toEqual([500])
})

test('the first and the last frame can be onsets', () => {
  expect(pickFromPeaks({ 0: 2, 199: 2 })).toEqual([0, 1_990])
})

test('a fluctuation of steady noise is not an onset', () => {
  expect(pickFromPeaks({ 100: 0.45 }, 0.15)).toEqual([])
})

test('a hit in steady noise is an onset', () => {
  expect(pickFromPeaks({ 100: 1.5 }, 0.15)).toEqual([1_000])
})
