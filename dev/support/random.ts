/** Returns the next value in [minimum, maximum). */
export type Random = (minimum?: number, maximum?: number) => number

/** A 32-bit linear congruential generator; equal on every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 2654435761) >>> 0
  return (minimum = 0, maximum = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return minimum + (state / 2 ** 32) * (maximum - minimum)
  }
}
