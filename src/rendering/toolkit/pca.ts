import { getMean } from './tracks'

const ITERATION_COUNT = 16

export interface PrincipalComponent {
  /** One weight a variable; a unit vector, or zeros if no variance is left. */
  axis: Float32Array
  /** One centered coordinate an observation. */
  scores: Float32Array
}

function getDotProduct(a: Float32Array, b: Float32Array): number {
  let sum = 0
  for (let i = 0, length = a.length; i < length; i++) sum += a[i] * b[i]
  return sum
}

function addScaled(
  target: Float32Array,
  source: Float32Array,
  scale: number
): void {
  for (let i = 0, length = target.length; i < length; i++) {
    target[i] += scale * source[i]
  }
}

/**
 * Finds the leading components by power iteration. `variables[v][o]` is
 * variable `v` of observation `o`. The cost is about 32 operations a value and
 * component, so pass a few hundred observations and apply `axis` to the rest.
 */
export function getPrincipalComponents(
  variables: Float32Array[],
  componentCount: number
): PrincipalComponent[] {
  const residuals = variables.map((values) => {
    const mean = getMean(values)
    return values.map((value) => value - mean)
  })

  return Array.from({ length: componentCount }, () => {
    const scores = new Float32Array(variables[0].length)
    let axis = new Float32Array(variables.length).map((_, i) => 1 / (i + 1))
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      if (iteration > 0) {
        axis = axis.map((_, i) => getDotProduct(residuals[i], scores))
      }
      const length = Math.sqrt(getDotProduct(axis, axis)) || 1
      axis = axis.map((weight) => weight / length)
      scores.fill(0)
      residuals.forEach((values, i) => addScaled(scores, values, axis[i]))
    }
    residuals.forEach((values, i) => addScaled(values, scores, -axis[i]))
    return { axis, scores }
  })
}
