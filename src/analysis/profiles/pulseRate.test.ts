import { expect, test } from 'vitest'

import { measurePulseRate } from './pulseRate'

/** Returns `seconds` of levels that peak five times a second. */
function createPulses(seconds: number, peakDb: number, depthDb: number) {
  return Array.from(
    { length: seconds * 100 },
    (_, index) => peakDb - depthDb * Math.abs(Math.cos((Math.PI * index) / 20))
  )
}

function measureLevels(levelsDb: number[]) {
  return measurePulseRate(Float32Array.from(levelsDb), [...levelsDb.keys()])
}

test.each([5, 25])(
  'five pulses a second that are %i dB deep measure 5',
  (depthDb) => {
    expect(measureLevels(createPulses(4, -15, depthDb))).toBeCloseTo(5)
  }
)

test('a ripple of 2 dB has no pulses', () => {
  expect(measureLevels(createPulses(4, -15, 2))).toBe(0)
})

test('a long pause with background noise barely lowers the rate', () => {
  const phrase = createPulses(4, -15, 10)
  const noise = Array.from({ length: 400 }, (_, index) =>
    index % 2 ? -38 : -44
  )

  expect(measureLevels([...phrase, ...noise, ...phrase])).toBeCloseTo(4.9, 1)
})
