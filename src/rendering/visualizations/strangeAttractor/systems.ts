import type { Archetype, Speaker } from '@/domain/speaker'

import type { Vector3 } from '../../math'

const WIDE_RANGE = 0.55
const HIGH_PITCH_HZ = 180

/** A chaotic flow in three dimensions, with one free parameter. */
export interface ChaoticSystem {
  name: string
  parameterSymbol: string
  /** The values at the lowest and highest pitch; the range avoids periodic orbits. */
  parameterRange: [low: number, high: number]
  /** Needed where an orbit from near the origin is slow to become chaotic. */
  initialState?: Vector3
  /** The model time of a full-size orbit. */
  timeSpan: number
  /** About how many loops `timeSpan` holds. */
  loopCount: number
  /** The best view, as directions in state space. */
  up: Vector3
  towardCamera: Vector3
  /** Writes the derivative of the state (x, y, z) to `velocity`. */
  getVelocity(
    x: number,
    y: number,
    z: number,
    parameter: number,
    velocity: number[]
  ): void
}

export const SYSTEMS: Record<Archetype, ChaoticSystem> = {
  stone: {
    name: 'Halvorsen',
    parameterSymbol: 'a',
    parameterRange: [1.5, 1.32],
    timeSpan: 90,
    loopCount: 70,
    up: [0.3, -0.3, 1],
    towardCamera: [-1, -1, -0.8],
    getVelocity(x, y, z, a, velocity) {
      velocity[0] = -a * x - 4 * y - 4 * z - y * y
      velocity[1] = -a * y - 4 * z - 4 * x - z * z
      velocity[2] = -a * z - 4 * x - 4 * y - x * x
    },
  },
  mist: {
    name: 'Aizawa',
    parameterSymbol: 'd',
    parameterRange: [3.4, 4],
    timeSpan: 170,
    loopCount: 90,
    up: [0.4, 0, 1],
    towardCamera: [0, -1, 0.45],
    getVelocity(x, y, z, d, velocity) {
      velocity[0] = (z - 0.7) * x - d * y
      velocity[1] = d * x + (z - 0.7) * y
      velocity[2] =
        0.6 +
        0.95 * z -
        (z * z * z) / 3 -
        (x * x + y * y) * (1 + 0.25 * z) +
        0.008 * z * x * x * x
    },
  },
  spark: {
    name: 'Four-wing',
    parameterSymbol: 'a',
    parameterRange: [0.21, 0.23],
    timeSpan: 1300,
    loopCount: 80,
    up: [0.25, 1, -0.6],
    towardCamera: [0.45, 0.3, 1],
    getVelocity(x, y, z, a, velocity) {
      velocity[0] = a * x + y * z
      velocity[1] = 0.01 * x - 0.4 * y - x * z
      velocity[2] = -z - x * y
    },
  },
  tide: {
    name: 'Lorenz',
    parameterSymbol: 'ρ',
    parameterRange: [28, 34],
    initialState: [-6, 4, 30],
    timeSpan: 68,
    loopCount: 90,
    up: [0.7, 0.6, 0.36],
    towardCamera: [0.62, -1, 0.05],
    getVelocity(x, y, z, rho, velocity) {
      velocity[0] = 10 * (y - x)
      velocity[1] = x * (rho - z) - y
      velocity[2] = x * y - (8 / 3) * z
    },
  },
  ember: {
    name: 'Burke–Shaw',
    parameterSymbol: 'v',
    parameterRange: [4.5, 5.4],
    timeSpan: 52,
    loopCount: 75,
    up: [-0.5, 1, 0.35],
    towardCamera: [1, 0.4, 0.25],
    getVelocity(x, y, z, v, velocity) {
      velocity[0] = -10 * (x + y)
      velocity[1] = -y - 10 * x * z
      velocity[2] = 10 * x * y + v
    },
  },
  breeze: {
    name: 'Rucklidge',
    parameterSymbol: 'λ',
    parameterRange: [6.4, 7.4],
    timeSpan: 280,
    loopCount: 70,
    up: [0, 0.15, 1],
    towardCamera: [1, -0.3, 0.1],
    getVelocity(x, y, z, lambda, velocity) {
      velocity[0] = -2 * x + lambda * y - y * z
      velocity[1] = x
      velocity[2] = y * y - z
    },
  },
  crystal: {
    name: 'Thomas',
    parameterSymbol: 'b',
    parameterRange: [0.196, 0.182],
    timeSpan: 1300,
    loopCount: 85,
    up: [0.3, 1, 0],
    towardCamera: [1, 0.85, 1],
    getVelocity(x, y, z, b, velocity) {
      velocity[0] = Math.sin(y) - b * x
      velocity[1] = Math.sin(z) - b * y
      velocity[2] = Math.sin(x) - b * z
    },
  },
  thunder: {
    name: 'Dequan Li',
    parameterSymbol: 'c',
    parameterRange: [2.3, 2.72],
    timeSpan: 7,
    loopCount: 100,
    up: [0, 0.3, 1],
    towardCamera: [1, -0.15, 0.1],
    getVelocity(x, y, z, c, velocity) {
      velocity[0] = 40 * (y - x) + 0.16 * x * z
      velocity[1] = 55 * x - x * z + 20 * y
      velocity[2] = c * z + x * y - 0.65 * x * x
    },
  },
}

/** Two more systems for `stone`, a common archetype of slow, sustained music. */
export const STONE_VARIANTS: Record<'wide' | 'high', ChaoticSystem> = {
  wide: {
    name: 'Dadras',
    parameterSymbol: 'c',
    parameterRange: [1.6, 1.8],
    timeSpan: 170,
    loopCount: 80,
    up: [1, 0.3, 0.2],
    towardCamera: [-0.2, 1, 0.5],
    getVelocity(x, y, z, c, velocity) {
      velocity[0] = y - 3 * x + 2.7 * y * z
      velocity[1] = c * y - x * z + z
      velocity[2] = 2 * x * y - 9 * z
    },
  },
  high: {
    name: 'Arneodo',
    parameterSymbol: 'a',
    parameterRange: [5.3, 5.5],
    timeSpan: 260,
    loopCount: 75,
    up: [1, 0.3, -0.2],
    towardCamera: [0.3, 0.2, 1],
    getVelocity(x, y, z, a, velocity) {
      velocity[0] = y
      velocity[1] = z
      velocity[2] = a * x - 3.5 * y - z - x * x * x
    },
  },
}

export function selectSystem({
  archetype,
  range,
  medianPitchHz,
}: Speaker): ChaoticSystem {
  if (archetype !== 'stone') return SYSTEMS[archetype]
  if (range > WIDE_RANGE) return STONE_VARIANTS.wide
  return (medianPitchHz ?? 0) > HIGH_PITCH_HZ
    ? STONE_VARIANTS.high
    : SYSTEMS.stone
}
