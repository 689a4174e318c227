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

/** Quickselect: returns the value at index `rank` in sorted order. Reorders `values`. */
function selectRank(values: Float32Array, rank: number): number {
  let low = 0
  let high = values.length - 1
  while (low < high) {
    const pivot = values[rank]
    let left = low
    let right = high
    while (left <= right) {
      while (values[left] < pivot) left++
      while (values[right] > pivot) right--
      if (left > right) break
      const value = values[left]
      values[left++] = values[right]
      values[right--] = value
    }
    if (right < rank) low = left
    if (left > rank) high = right
  }
  return values[rank]
}

/**
 * Returns the value at each of `fractions` (0 to 1), or zeros if `values` is
 * empty. A long series is sampled evenly, which bounds the cost.
 */
export function estimatePercentiles(
  values: ArrayLike<number>,
  fractions: number[]
): number[] {
  const count = Math.min(values.length, MAX_SAMPLE_SIZE)
  if (count === 0) return fractions.map(() => 0)
  const sample = new Float32Array(count)
  const stride = values.length / count
  for (let index = 0; index < count; index++) {
    sample[index] = values[(index * stride) | 0]
  }
  return fractions.map((fraction) =>
    selectRank(sample, Math.round(fraction * (count - 1)))
  )
}
