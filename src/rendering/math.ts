export type Vector3 = [x: number, y: number, z: number]

export const TAU = 2 * Math.PI
export const GOLDEN_ANGLE = 2.399963

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value
}

export function lerp(from: number, to: number, weight: number): number {
  return from + (to - from) * weight
}

/** Rises from 0 at `start` to 1 at `end`, with zero slope at both. */
export function smoothstep(start: number, end: number, value: number): number {
  const weight = clamp((value - start) / (end - start))
  return weight * weight * (3 - 2 * weight)
}
