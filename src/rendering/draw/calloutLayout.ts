/** Finds a free position for a block of text around a circle, in 2D. */
import { clamp, TAU } from '../math'
import type { Rectangle } from './projection'

const GAP = 7
const MARGIN = 18
const STEP_COUNT = 14
/** Refinement lets a block slide along an obstacle instead of jumping. */
const BISECTION_COUNT = 4
/** The most that a block may reach into a circle when no position is free. */
const MAX_OVERLAP = 36

export interface Circle {
  x: number
  y: number
  radius: number
}

export interface Obstacles {
  circles: Circle[]
  /** Text that must not be overlapped. */
  boxes: Rectangle[]
  /** The block must lie inside it. */
  area: Rectangle
}

type Size = Pick<Rectangle, 'width' | 'height'>

export interface Placement {
  box: Rectangle
  angle: number
}

/** The box that touches `circle` at `angle`, moved into `area`. */
function getBox(
  circle: Circle,
  size: Size,
  angle: number,
  area: Rectangle
): Rectangle {
  const { width, height } = size
  const cos = Math.cos(angle)
  const sin = Math.sin(angle)
  const distance = circle.radius + GAP
  const scale = 0.5 / Math.max(Math.abs(cos), Math.abs(sin))
  const x = circle.x + cos * (distance + scale * width) - width / 2
  const y = circle.y + sin * (distance + scale * height) - height / 2
  return {
    x: clamp(x, area.x + MARGIN, area.x + area.width - MARGIN - width),
    y: clamp(y, area.y + MARGIN, area.y + area.height - MARGIN - height),
    width,
    height,
  }
}

/** The total depth of `box` in the circles; infinite on other text. */
function measureOverlap(
  { x, y, width, height }: Rectangle,
  { circles, boxes }: Obstacles
): number {
  const right = x + width
  const bottom = y + height
  for (let i = 0; i < boxes.length; i++) {
    const box = boxes[i]
    if (
      x < box.x + box.width + 2 * GAP &&
      box.x < right + 2 * GAP &&
      y < box.y + box.height + GAP &&
      box.y < bottom + GAP
    ) {
      return Infinity
    }
  }
  let overlap = 0
  for (let i = 0; i < circles.length; i++) {
    const { x: centerX, y: centerY, radius } = circles[i]
    const dx = centerX < x ? x - centerX : centerX > right ? centerX - right : 0
    if (dx > radius) continue
    const dy =
      centerY < y ? y - centerY : centerY > bottom ? centerY - bottom : 0
    const depth = radius - Math.sqrt(dx * dx + dy * dy)
    if (depth > 0) overlap += depth
  }
  return overlap
}

function isInside({ x, y }: Circle, area: Rectangle): boolean {
  return (
    x > area.x &&
    x < area.x + area.width &&
    y > area.y &&
    y < area.y + area.height
  )
}

/**
 * Returns the placement nearest to `preferredAngle` that overlaps the circles by
 * at most `tolerance`, otherwise the least overlap, or null if none is legible.
 */
export function layOutCallout(
  circle: Circle,
  size: Size,
  preferredAngle: number,
  obstacles: Obstacles,
  tolerance = 0
): Placement | null {
  if (!isInside(circle, obstacles.area)) return null

  function getPlacement(angle: number): Placement {
    return { angle, box: getBox(circle, size, angle, obstacles.area) }
  }

  function refinePlacement(blockedAngle: number, free: Placement): Placement {
    for (let i = 0; i < BISECTION_COUNT; i++) {
      const middle = getPlacement((blockedAngle + free.angle) / 2)
      if (measureOverlap(middle.box, obstacles) <= tolerance) free = middle
      else blockedAngle = middle.angle
    }
    return free
  }

  let best: Placement | null = null
  let bestOverlap = MAX_OVERLAP
  for (let i = 0; i < STEP_COUNT; i++) {
    const step = (i % 2 === 0 ? TAU : -TAU) / STEP_COUNT
    const placement = getPlacement(preferredAngle + step * Math.ceil(i / 2))
    const overlap = measureOverlap(placement.box, obstacles)
    if (overlap <= tolerance) {
      return i === 0
        ? placement
        : refinePlacement(placement.angle - step, placement)
    }
    if (overlap < bestOverlap) {
      best = placement
      bestOverlap = overlap
    }
  }
  return best
}
