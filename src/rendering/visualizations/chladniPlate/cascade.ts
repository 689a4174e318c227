/**
 * The Glow layout. Each phrase arrives on top and pushes the earlier plates
 * down a winding stair; the oldest of a long sound tile a disc at its foot.
 */
import { countUntil } from '@/domain/time'

import { GOLDEN_ANGLE, lerp, smoothstep, type Vector3 } from '../../math'
import type { Figure } from './figures'
import type { Placement } from './plateShapes'

/** More plates than this need the disc. */
const MAX_STAIR_COUNT = 16
const STAIR_COUNT_ABOVE_DISC = 5
/** The ratio by which a plate approaches MIN_HALF_SIZE on each step. */
const SIZE_DECAY_RATIO = 0.69
const MIN_HALF_SIZE = 0.13
const STEP_TURN = 0.26
const DISC_RADIUS = 1.25
const ARRIVAL_MS = 650
const ARRIVAL_HEIGHT = 0.35

export interface Cascade {
  /** The number of plates on the stair when it is full. */
  stairCount: number
  /** The index of the top plate; fractional while a plate arrives. */
  getTopIndex(timeMs: number): number
  /** Valid for `index` < `topIndex` + 1. */
  getPlacement(index: number, topIndex: number): Placement
}

/** The placement of a plate by the number of plates above it. */
function createSteps(count: number): Placement[] {
  let x = 0
  let descent = 0
  return Array.from({ length: count + 1 }, (_, age) => {
    const halfSize = lerp(MIN_HALF_SIZE, 1, SIZE_DECAY_RATIO ** age)
    const center: Vector3 = [x, -0.8 * descent, 0.55 * descent]
    // Measured from straight down; the swing grows toward the small plates.
    const heading = (0.3 + 0.11 * age) * Math.cos(0.58 * age + 0.5)
    x += 1.9 * halfSize * Math.sin(heading) * smoothstep(-3, 5, age)
    descent += halfSize * (0.25 + 0.72 * Math.cos(heading)) * (1 + 0.04 * age)
    return { center, halfSize, turn: 0.62 + STEP_TURN * age }
  })
}

function blendPlacements(
  from: Placement,
  to: Placement,
  weight: number
): Placement {
  return {
    center: [
      lerp(from.center[0], to.center[0], weight),
      lerp(from.center[1], to.center[1], weight),
      lerp(from.center[2], to.center[2], weight),
    ],
    halfSize: lerp(from.halfSize, to.halfSize, weight),
    turn: lerp(from.turn, to.turn, weight),
  }
}

/** Applies the figure's height, size, turbulence and twist to a step of the stair. */
function adjustStep(step: Placement, figure: Figure): Placement {
  const { height, size, turbulence, twist } = figure.properties
  const [x, y, z] = step.center
  const durationScale = smoothstep(0, 4_000, figure.endMs - figure.startMs)
  return {
    center: [
      x + 0.5 * step.halfSize * (turbulence - 0.5),
      y + 0.85 * step.halfSize * (height - 0.5),
      z,
    ],
    halfSize:
      step.halfSize * (0.92 + 0.08 * durationScale) * (0.7 + 0.6 * size),
    turn: step.turn + 1.3 * (twist - 0.5),
  }
}

function createTiles(count: number, [, y, z]: Vector3): Placement[] {
  const halfSize = (0.62 * DISC_RADIUS) / Math.sqrt(count + 4)
  return Array.from({ length: count }, (_, index) => {
    const extent = Math.sqrt((index + 0.5) / (count + 4))
    const turn = (index * GOLDEN_ANGLE) % (2 * Math.PI)
    const radius = DISC_RADIUS * extent
    return {
      center: [
        radius * Math.sin(turn),
        y - 0.45 - 0.2 * extent * extent,
        z + 0.55 + radius * Math.cos(turn),
      ],
      halfSize,
      turn: (turn + Math.PI / 4) % (Math.PI / 2),
    }
  })
}

export function createCascade(figures: Figure[]): Cascade {
  const { length } = figures
  const stairCount = length > MAX_STAIR_COUNT ? STAIR_COUNT_ABOVE_DISC : length
  const steps = createSteps(stairCount)
  const tiles = createTiles(length - stairCount, steps[stairCount].center)
  const initialPlacement: Placement = {
    center: [steps[0].center[0], ARRIVAL_HEIGHT, 0],
    halfSize: 1.08 * steps[0].halfSize,
    turn: steps[0].turn - STEP_TURN,
  }

  function findTopIndex(timeMs: number): number {
    // A plate arrives before its phrase, so that it is there for the first sound.
    const index = countUntil(figures, timeMs, (figure) => figure.startMs)
    if (index === 0) return 0
    if (index === length) return length - 1
    const { startMs } = figures[index]
    const departureMs = Math.max(
      startMs - ARRIVAL_MS,
      figures[index - 1].startMs
    )
    return index - 1 + smoothstep(departureMs, startMs, timeMs)
  }

  // Every plane asks for the same time in a frame.
  let latest = { timeMs: 0, topIndex: findTopIndex(0) }
  function getTopIndex(timeMs: number): number {
    if (timeMs !== latest.timeMs) {
      latest = { timeMs, topIndex: findTopIndex(timeMs) }
    }
    return latest.topIndex
  }

  function getRestingPlacement(index: number, age: number): Placement {
    if (age >= stairCount) return tiles[index]
    return adjustStep(age < 0 ? initialPlacement : steps[age], figures[index])
  }

  function getPlacement(index: number, topIndex: number): Placement {
    const age = Math.floor(topIndex - index)
    if (age >= stairCount) return tiles[index]
    const placement = blendPlacements(
      getRestingPlacement(index, age),
      getRestingPlacement(index, Math.min(age + 1, length - 1 - index)),
      topIndex - index - age
    )
    // A stair that is still short starts halfway down, which keeps it centered.
    const missingShare = Math.max(0, 1 - topIndex / Math.max(1, stairCount - 1))
    const [, footY, footZ] = steps[stairCount - 1].center
    placement.center[1] += 0.42 * missingShare ** 1.5 * footY
    placement.center[2] += 0.42 * missingShare ** 1.5 * footZ
    return placement
  }

  return { stairCount, getTopIndex, getPlacement }
}
