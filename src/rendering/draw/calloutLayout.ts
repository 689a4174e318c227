/** Finds a free position for a block of text around a circle, in 2D. */
import { TAU } from '../math'
import type { Rectangle } from './projection'

const GAP = 7
const MARGIN = 18
const STEP_COUNT = 14
/** Refinement lets a block slide along an obstacle instead of jumping. */
const BISECTION_COUNT = 4
/** The most that a block may reach into a circle when no position is free. */
const MAX_OVERLAP = 28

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

/** The box that touches `circle` at `angle`, continuous in `angle`. */
function getBox(circle: Circle, size: Size, angle: number): Rectangle {
  const { width, height } = size
  const cos = Math.cos(angle)
  const sin = Math.sin(angle)
  const distance = circle.radius + GAP
  const scale = 0.5 / Math.max(Math.abs(cos), Math.abs(sin))
  return {
    x: circle.x + cos * (distance + scale * width) - width / 2,
    y: circle.y + sin * (distance + scale * height) - height / 2,
    width,
    height,
  }
}

/** The total depth of `box` in the circles; infinite on text or off the area. */
function measureOverlap(
  { x, y, width, height }: Rectangle,
  { circles, boxes, area }: Obstacles
): number {
  const right = x + width
  const bottom = y + height
  if (x < area.x + MARGIN || right > area.x + area.width - MARGIN)
    return Infinity
  if (y < area.y + MARGIN || bottom > area.y + area.height - MARGIN)
    return Infinity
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

/**
 * Returns the free box nearest to `preferredAngle` around `circle`, otherwise
 * the box that overlaps the circles least, or null if none is legible.
 */
export function layOutCallout(
  circle: Circle,
  size: Size,
  preferredAngle: number,
  obstacles: Obstacles
): Rectangle | null {
  function refineBox(blockedAngle: number, freeAngle: number): Rectangle {
    for (let i = 0; i < BISECTION_COUNT; i++) {
      const angle = (blockedAngle + freeAngle) / 2
      const overlap = measureOverlap(getBox(circle, size, angle), obstacles)
      if (overlap === 0) freeAngle = angle
      else blockedAngle = angle
    }
    return getBox(circle, size, freeAngle)
  }

  let bestBox: Rectangle | null = null
  let bestOverlap = MAX_OVERLAP
  for (let i = 0; i < STEP_COUNT; i++) {
    const step = (i % 2 === 0 ? TAU : -TAU) / STEP_COUNT
    const angle = preferredAngle + step * Math.ceil(i / 2)
    const box = getBox(circle, size, angle)
    const overlap = measureOverlap(box, obstacles)
    if (overlap === 0) return i === 0 ? box : refineBox(angle - step, angle)
    if (overlap < bestOverlap) {
      bestBox = box
      bestOverlap = overlap
    }
  }
  return bestBox
}
