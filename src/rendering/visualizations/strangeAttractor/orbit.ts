import { vec3 } from 'gl-matrix'

import { lerp, type Vector3 } from '../../math'
import { getMean } from '../../toolkit/tracks'
import type { ChaoticSystem } from './systems'

/** The steps in a system's `timeSpan`. */
export const STEP_COUNT = 20_000
/** Lets the state settle on the attractor before it is recorded. */
const TRANSIENT_STEP_COUNT = 1_500
const DEFAULT_INITIAL_STATE = [0.3, 0.1, 0.5]
const PARAMETER_STRIDE = 8
/** Keeps a steady pitch from holding the system in a periodic window. */
const DITHER_AMPLITUDE = 0.15
const DITHER_FREQUENCY = 40
/** The distance of the neighboring orbit, in state space. */
const NEIGHBOR_DISTANCE = 1e-5
/** Rare excursions are compressed to this many standard deviations. */
const MAX_DEVIATION = 2.3

export interface Orbit {
  stepCount: number
  /** States, three values a step. */
  states: Float32Array
  /** Unit vectors across the flow, along which neighboring orbits diverge. */
  divergences: Float32Array
}

/** Advances `state` by one midpoint step, and leaves its slope in `velocity`. */
function advanceState(
  { getVelocity }: ChaoticSystem,
  state: number[],
  parameter: number,
  timeStep: number,
  velocity: number[]
): void {
  const x = state[0]
  const y = state[1]
  const z = state[2]
  const halfStep = timeStep / 2
  getVelocity(x, y, z, parameter, velocity)
  getVelocity(
    x + halfStep * velocity[0],
    y + halfStep * velocity[1],
    z + halfStep * velocity[2],
    parameter,
    velocity
  )
  state[0] = x + timeStep * velocity[0]
  state[1] = y + timeStep * velocity[1]
  state[2] = z + timeStep * velocity[2]
}

/**
 * Integrates `system` together with a neighboring orbit. `getPitch` maps the
 * orbit's progress to a position in `system.parameterRange`, both in [0, 1].
 */
export function integrateOrbit(
  system: ChaoticSystem,
  stepCount: number,
  getPitch: (progress: number) => number,
  random: () => number
): Orbit {
  const [low, high] = system.parameterRange
  const timeStep = system.timeSpan / STEP_COUNT
  const states = new Float32Array(3 * stepCount)
  const divergences = new Float32Array(3 * stepCount)
  const { initialState = DEFAULT_INITIAL_STATE } = system
  const state = initialState.map((value) => value + 0.05 * random())
  const neighbor = state.map((value, i) => value + i * NEIGHBOR_DISTANCE)
  const velocity = [0, 0, 0]
  let parameter = lerp(low, high, getPitch(0))

  for (let step = -TRANSIENT_STEP_COUNT; step < stepCount; step++) {
    if (step > 0 && step % PARAMETER_STRIDE === 0) {
      const progress = step / stepCount
      const dither = DITHER_AMPLITUDE * Math.sin(DITHER_FREQUENCY * progress)
      parameter = lerp(low, high, getPitch(progress) + dither)
    }
    advanceState(system, neighbor, parameter, timeStep, velocity)
    advanceState(system, state, parameter, timeStep, velocity)

    // The offset is projected across the flow and renormalized.
    const vx = velocity[0]
    const vy = velocity[1]
    const vz = velocity[2]
    let dx = neighbor[0] - state[0]
    let dy = neighbor[1] - state[1]
    let dz = neighbor[2] - state[2]
    const along = (dx * vx + dy * vy + dz * vz) / (vx * vx + vy * vy + vz * vz)
    dx -= along * vx
    dy -= along * vy
    dz -= along * vz
    const length = Math.sqrt(dx * dx + dy * dy + dz * dz)
    dx /= length
    dy /= length
    dz /= length
    neighbor[0] = state[0] + NEIGHBOR_DISTANCE * dx
    neighbor[1] = state[1] + NEIGHBOR_DISTANCE * dy
    neighbor[2] = state[2] + NEIGHBOR_DISTANCE * dz
    if (step < 0) continue

    const i = 3 * step
    states[i] = state[0]
    states[i + 1] = state[1]
    states[i + 2] = state[2]
    divergences[i] = dx
    divergences[i + 1] = dy
    divergences[i + 2] = dz
  }
  return { stepCount, states, divergences }
}

/** Points of an orbit, seen from its system's best view. */
export interface OrbitSamples {
  /** Centered, and within a radius of about 1. */
  positions: Float32Array
  divergences: Float32Array
  /** The position of each point along the orbit, in [0, 1]. */
  progress: Float32Array
  /** Relative to the mean speed. */
  speeds: Float32Array
}

function getStepLengths({ stepCount, states }: Orbit): Float32Array {
  const lengths = new Float32Array(stepCount)
  for (let step = 1, i = 3; step < stepCount; step++, i += 3) {
    const dx = states[i] - states[i - 3]
    const dy = states[i + 1] - states[i - 2]
    const dz = states[i + 2] - states[i - 1]
    lengths[step] = Math.sqrt(dx * dx + dy * dy + dz * dz)
  }
  lengths[0] = lengths[1]
  return lengths
}

/**
 * Returns `count` fractional step indexes. Their density follows the square
 * root of the acceleration, which evens out the error of a polyline.
 */
function selectSteps({ stepCount, states }: Orbit, count: number): number[] {
  const totals = new Float64Array(stepCount - 1)
  for (let step = 1, i = 3; step < stepCount - 1; step++, i += 3) {
    const ax = states[i + 3] - 2 * states[i] + states[i - 3]
    const ay = states[i + 4] - 2 * states[i + 1] + states[i - 2]
    const az = states[i + 5] - 2 * states[i + 2] + states[i - 1]
    totals[step] =
      totals[step - 1] +
      Math.sqrt(Math.sqrt(ax * ax + ay * ay + az * az)) +
      1e-9
  }
  const interval = totals[stepCount - 2] / count
  let step = 0
  return Array.from({ length: count }, (_, i) => {
    while (totals[step + 1] < i * interval) step++
    return (
      step + (i * interval - totals[step]) / (totals[step + 1] - totals[step])
    )
  })
}

function getViewAxes({ up, towardCamera }: ChaoticSystem): Vector3[] {
  const axes: Vector3[] = [
    [0, 0, 0],
    [0, 0, 0],
    [0, 0, 0],
  ]
  vec3.normalize(axes[2], towardCamera)
  vec3.normalize(axes[0], vec3.cross(axes[0], up, axes[2]))
  vec3.cross(axes[1], axes[2], axes[0])
  return axes
}

/** Interpolates `vectors` at `steps`, in the coordinates of `axes`. */
function resampleVectors(
  vectors: Float32Array,
  steps: number[],
  axes: Vector3[]
): Float32Array {
  const [[xx, xy, xz], [yx, yy, yz], [zx, zy, zz]] = axes
  const result = new Float32Array(3 * steps.length)
  for (let point = 0; point < steps.length; point++) {
    const weight = steps[point] % 1
    const i = 3 * (steps[point] | 0)
    const x = vectors[i] + weight * (vectors[i + 3] - vectors[i])
    const y = vectors[i + 1] + weight * (vectors[i + 4] - vectors[i + 1])
    const z = vectors[i + 2] + weight * (vectors[i + 5] - vectors[i + 2])
    result[3 * point] = xx * x + xy * y + xz * z
    result[3 * point + 1] = yx * x + yy * y + yz * z
    result[3 * point + 2] = zx * x + zy * y + zz * z
  }
  return result
}

/** Centers `positions`, scales their outline, and flattens a deep orbit. */
function normalizePositions(positions: Float32Array): void {
  const count = positions.length / 3
  const [varianceX, varianceY, varianceZ] = [0, 1, 2].map((axis) => {
    let sum = 0
    let sumOfSquares = 0
    for (let i = axis; i < 3 * count; i += 3) sum += positions[i]
    for (let i = axis; i < 3 * count; i += 3) {
      const value = (positions[i] -= sum / count)
      sumOfSquares += value * value
    }
    return sumOfSquares / count
  })
  const limit = MAX_DEVIATION * Math.sqrt(varianceX + varianceY)
  const depthLimit = Math.max(limit, 1.5 * MAX_DEVIATION * Math.sqrt(varianceZ))
  for (let i = 0; i < 3 * count; i += 3) {
    const x = positions[i] / limit
    const y = positions[i + 1] / limit
    const z = positions[i + 2] / depthLimit
    const squaredRadius = x * x + y * y + z * z
    const scale = 1.25 / Math.sqrt(Math.sqrt(1 + squaredRadius * squaredRadius))
    positions[i] = x * scale
    positions[i + 1] = y * scale
    positions[i + 2] = z * scale
  }
}

export function sampleOrbit(
  system: ChaoticSystem,
  orbit: Orbit,
  count: number
): OrbitSamples {
  const steps = selectSteps(orbit, count)
  const axes = getViewAxes(system)
  const positions = resampleVectors(orbit.states, steps, axes)
  normalizePositions(positions)
  const lengths = getStepLengths(orbit)
  const speeds = new Float32Array(steps.map((step) => lengths[step | 0]))
  const meanSpeed = getMean(speeds)
  return {
    positions,
    divergences: resampleVectors(orbit.divergences, steps, axes),
    progress: new Float32Array(steps.map((step) => step / orbit.stepCount)),
    speeds: speeds.map((speed) => speed / meanSpeed),
  }
}
