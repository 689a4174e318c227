import type { Speaker } from '@/domain/speaker'

import { clamp, type Vector3 } from '../../math'
import type { BuildContext } from '../../visualization'

const REFERENCE_PITCH_HZ = 170
const STRETCHES = { glow: 1.35, instrument: 1 }
/** The height of a chain of several attractors, from center to center. */
const CHAIN_HEIGHTS = {
  glow: [0, 0.95, 1.35, 1.6],
  instrument: [0, 0.6, 0.8, 0.8],
}
const CHAIN_WIDTHS = {
  glow: [0, 0.35, 0.5, 0.6],
  instrument: [0, 0.7, 0.8, 0.9],
}
const SCALES_BY_ATTRACTOR_COUNT = [1, 0.85, 0.76, 0.7]

/** Where and how a voice's attractor stands in the sculpture. */
export interface Placement {
  center: Vector3
  scale: number
  /** Multiplies heights. */
  stretch: number
  /** Radians about the vertical axis. */
  yaw: number
  /** Radians about the line of sight. */
  roll: number
  /** The further roll from the center to the edge, which curls the wings. */
  swirl: number
}

/**
 * Several attractors form a zigzag chain in which neighbors overlap. The
 * voice's traits and the climax pose each one, so that voices of one archetype differ.
 */
export function getPlacement(
  { style, sound }: BuildContext,
  { medianPitchHz, range, rhythm, contour }: Speaker,
  index: number,
  count: number
): Placement {
  const side = index % 2 === 0 ? -1 : 1
  const position = count === 1 ? 0 : 0.5 - index / (count - 1)
  const octaves = Math.log2(
    (medianPitchHz ?? REFERENCE_PITCH_HZ) / REFERENCE_PITCH_HZ
  )
  return {
    center: [
      0.5 * side * CHAIN_WIDTHS[style][count - 1],
      position * CHAIN_HEIGHTS[style][count - 1],
      0.1 * side,
    ],
    scale: SCALES_BY_ATTRACTOR_COUNT[count - 1],
    stretch: STRETCHES[style] ** (1 / count),
    yaw: 0.7 * (range - 0.5),
    roll: 0.7 * (rhythm - contour) + sound.climaxMs / sound.durationMs - 0.5,
    swirl: clamp(1.3 * octaves, -1.1, 1.5),
  }
}
