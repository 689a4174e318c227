import fc from 'fast-check'
import { expect, test } from 'vitest'

import { computeMovingAverage, estimatePercentiles } from './statistics'

test('computeMovingAverage counts values outside the series as zero', () => {
  expect([...computeMovingAverage([3, 6, 9, 0], 1)]).toEqual([3, 6, 5, 3])
})

test('estimatePercentiles is exact for a short series', () => {
  expect(estimatePercentiles([10, 2, 30], [0, 0.5, 1])).toEqual([2, 10, 30])
})

test('estimatePercentiles agrees with sorting, also for repeated values', () => {
  const series = fc.array(fc.nat(20), {
    minLength: 1,
    size: 'large',
    maxLength: 200,
  })

  fc.assert(
    fc.property(series, (values) => {
      const fractions = values.map((_, i) => i / (values.length - 1 || 1))

      expect(estimatePercentiles(values, fractions)).toEqual(
        [...values].sort((a, b) => a - b)
      )
    })
  )
})

test('estimatePercentiles samples the whole of a long series', () => {
  const ramp = Array.from({ length: 60_000 }, (_, index) => index / 60_000)

  expect(estimatePercentiles(ramp, [0.9])[0]).toBeCloseTo(0.9)
})

test('estimatePercentiles returns zeros for an empty series', () => {
  expect(estimatePercentiles([], [0, 1])).toEqual([0, 0])
})
