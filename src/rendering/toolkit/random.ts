import { createNoise3D, type NoiseFunction3D } from 'simplex-noise'

/** Returns a generator of uniform values in [0, 1) (Mulberry32). */
export function createRandom(seed: number): () => number {
  let state = seed | 0
  return () => {
    state = (state + 0x6d2b79f5) | 0
    let bits = Math.imul(state ^ (state >>> 15), state | 1)
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61)
    return ((bits ^ (bits >>> 14)) >>> 0) / 4294967296
  }
}

/** Simplex noise in [-1, 1]. A call costs about 20 point projections. */
export function createNoise(seed: number): NoiseFunction3D {
  return createNoise3D(createRandom(seed))
}
