import fc from 'fast-check'
import { expect, test } from 'vitest'

import type { TimeRange } from '@/domain/time'

import { findTrimEdge, MIN_TRIM_MS, moveTrimEdge, TRIM_STEP_MS } from './trim'

const TRIM = { startMs: 10_000, endMs: 25_000 }

/** Checks the trim after each of any sequence of moves, also beyond the sound. */
function checkEveryTrim(check: (trim: TimeRange, durationMs: number) => void) {
  const moves = fc.array(
    fc.tuple(
      fc.constantFrom('startMs', 'endMs'),
      fc.double({ min: -0.2, max: 1.2, noNaN: true })
    )
  )
  fc.assert(
    fc.property(
      fc.integer({ min: 1_000, max: 600_000 }),
      moves,
      (durationMs, edgeMoves) => {
        let trim = { startMs: 0, endMs: durationMs }
        for (const [edge, fraction] of edgeMoves) {
          trim = moveTrimEdge(trim, edge, fraction * durationMs, durationMs)
          check(trim, durationMs)
        }
      }
    ),
    { seed: 5, numRuns: 300 }
  )
}

test('a trim is never shorter than a second', () => {
  checkEveryTrim(({ startMs, endMs }) =>
    expect(endMs - startMs).toBeGreaterThanOrEqual(MIN_TRIM_MS)
  )
})

test('a trim stays within the sound', () => {
  checkEveryTrim(({ startMs, endMs }, durationMs) =>
    expect(startMs >= 0 && endMs <= durationMs).toBe(true)
  )
})

test('an edge is on a tenth of a second or at the end of the sound', () => {
  checkEveryTrim(({ startMs, endMs }, durationMs) =>
    expect(
      startMs % TRIM_STEP_MS === 0 &&
        (endMs % TRIM_STEP_MS === 0 || endMs === durationMs)
    ).toBe(true)
  )
})

test('the end reaches a duration that is between two steps', () => {
  expect(moveTrimEdge(TRIM, 'endMs', 60_030, 60_030).endMs).toBe(60_030)
})

test('an edge stops before the other edge without moving it', () => {
  expect(moveTrimEdge(TRIM, 'startMs', 40_000, 60_000)).toEqual({
    startMs: 24_000,
    endMs: 25_000,
  })
})

test.each([
  [2_000, 'startMs'],
  [11_000, 'startMs'],
  [17_000, null],
  [24_000, 'endMs'],
  [50_000, 'endMs'],
])('a touch at %i ms grabs %s', (timeMs, expected) => {
  expect(findTrimEdge(TRIM, timeMs, 2_000)).toBe(expected)
})
