import type { Label } from '../primitives'
import { layOutCallout, type Circle } from './calloutLayout'
import type { DrawContext, RetainContext } from './context'
import type { SceneFonts } from './fonts'
import { drawScaled, retainText } from './labels'
import {
  getDot,
  projectPoint,
  scaleRectangle,
  type Rectangle,
} from './projection'

const MAX_LINE_WIDTH = 220
/** Text prefers the sides of a tall frame, and above or below in a wide one. */
const LONG_AXIS_WEIGHT = 0.3

/** `area` is in pixels; `boxes` is shared with `DrawLabels`. */
export type DrawCallouts = (
  context: DrawContext,
  scale: number,
  area: Rectangle,
  boxes: Rectangle[]
) => void

/** Draws those of `labels` that have a `callout`; earlier ones choose first. */
export function retainCallouts(
  retainContext: RetainContext,
  fonts: SceneFonts,
  labels: Label[]
): DrawCallouts {
  const blocks = labels.flatMap((label) => {
    const { callout, position, birthMs = 0 } = label
    if (!callout) return []
    const lines = [...callout.linesAbove, label, ...callout.linesBelow].map(
      (line) =>
        retainText(retainContext, fonts, line.text, line, MAX_LINE_WIDTH)
    )
    const width = Math.max(...lines.map((line) => line.width))
    const height = lines.reduce((sum, line) => sum + line.height, 0)
    return [{ position, birthMs, radius: callout.radius, lines, width, height }]
  })

  return ({ canvas, projection, object, timeMs }, scale, pixelArea, boxes) => {
    if (blocks.length === 0) return
    const area = scaleRectangle(pixelArea, 1 / scale)
    const circles = blocks.map(({ position, radius }): Circle => {
      const point = projectPoint(projection, position)
      const w = getDot(projection.w, position) + projection.w[3]
      return {
        x: point[0] / scale,
        y: point[1] / scale,
        radius: (radius * projection.pixelsPerUnit) / (w * scale),
      }
    })
    const obstacles = { circles, boxes, area }
    const center = projectPoint(projection, object.bounds.center)
    const isWide = area.width > area.height

    drawScaled(canvas, scale, () => {
      blocks.forEach((block, i) => {
        if (block.birthMs > timeMs) return
        const circle = circles[i]
        const dx = circle.x - center[0] / scale
        // The constant puts the text of a centered sphere below it.
        const dy = circle.y - center[1] / scale + circle.radius / 4
        const outwardAngle = isWide
          ? Math.atan2(dy, LONG_AXIS_WEIGHT * dx)
          : Math.atan2(LONG_AXIS_WEIGHT * dy, dx)
        const box = layOutCallout(circle, block, outwardAngle, obstacles)
        if (!box) return
        boxes.push(box)
        let y = box.y
        for (const { paragraph, width, height } of block.lines) {
          paragraph.paint(canvas, box.x + (box.width - width) / 2, y)
          y += height
        }
      })
    })
  }
}
