import { expect, test } from 'vitest'

import { createRemainingTimeEstimator } from './remainingTime'

function estimateLast(samples: [fraction: number, nowMs: number][]) {
  const estimateRemainingMs = createRemainingTimeEstimator()
  return samples.map((sample) => estimateRemainingMs(...sample)).at(-1)
}

test('there is no estimate in the first second', () => {
  expect(
    estimateLast([
      [0, 0],
      [0.01, 1_000],
    ])
  ).toBeNull()
})

test('the estimate extrapolates the rate', () => {
  expect(
    estimateLast([
      [0, 0],
      [0.1, 2_000],
    ])
  ).toBeCloseTo(18_000)
})

test('time in the background does not count', () => {
  expect(
    estimateLast([
      [0, 0],
      [0.4, 4_000],
      [0.4, 12_000],
      [0.6, 14_000],
    ])
  ).toBeCloseTo(4_000)
})
