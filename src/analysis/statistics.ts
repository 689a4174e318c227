const MAX_SAMPLE_SIZE = 2_000

/**
 * Returns the mean of the `2 * radius + 1` values around each index, counting
 * values outside the series as zero. O(n).
 */
export function computeMovingAverage(
  values: ArrayLike<number>,
  radius: number
): Float32Array {
  const count = values.length
  const averages = new Float32Array(count)
  const windowSize = 2 * radius + 1
  let sum = 0
  for (let index = -radius; index < count; index++) {
    if (index + radius < count) sum += values[index + radius]
    if (index > radius) sum -= values[index - radius - 1]
    if (index >= 0) averages[index] = sum / windowSize
  }
  return averages
}

/**
 * Returns the value at each of `fractions` (0 to 1), or zeros if `values` is
 * empty. A long series is sampled evenly, because sorting is slow on Hermes.
 */
export function estimatePercentiles(
  values: ArrayLike<number>,
  fractions: number[]
): number[] {
  const sample = new Float32Array(Math.min(values.length, MAX_SAMPLE_SIZE))
  const stride = values.length / sample.length
  for (let index = 0; index < sample.length; index++) {
    sample[index] = values[Math.floor(index * stride)]
  }
  sample.sort()
  return fractions.map(
    (fraction) => sample[Math.round(fraction * (sample.length - 1))] ?? 0
  )
}
