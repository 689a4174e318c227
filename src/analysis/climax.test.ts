import { expect, test } from 'vitest'

import { createLevelFrames } from '../../test/support/levelFrames'
import { findClimaxMs } from './climax'

test('the climax is at the center of the loudest passage', () => {
  const frames = createLevelFrames(20_000, [
    [0, 20_000, -30],
    [12_000, 14_000, -15],
  ])

  expect(findClimaxMs(frames)).toBe(13_000)
})

test('a loud passage outweighs a louder click', () => {
  const frames = createLevelFrames(20_000, [
    [2_000, 2_020, 0],
    [10_000, 14_000, -22],
  ])

  expect(findClimaxMs(frames)).toBe(12_000)
})

test('the climax of silence is its middle', () => {
  expect(findClimaxMs(createLevelFrames(1_000, []))).toBe(500)
})
