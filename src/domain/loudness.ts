/** Root mean square of `samples`; NaN if there are none. */
export function computeRms(samples: Float32Array): number {
  let sumOfSquares = 0
  for (const sample of samples) sumOfSquares += sample * sample
  return Math.sqrt(sumOfSquares / samples.length)
}
