import { expect } from 'vitest'

/** Checks the `TaskOptions.onProgress` contract. */
export function expectValidProgress(fractions: number[]): void {
  expect(fractions.length).toBeGreaterThan(0)
  expect([0, ...fractions, 1]).toEqual(
    [0, ...fractions, 1].sort((a, b) => a - b)
  )
}
