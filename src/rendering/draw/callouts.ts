import type { Label } from '../primitives'
import { layOutCallout, type Circle, type Obstacles } from './calloutLayout'
import type { DrawContext, RetainContext } from './context'
import type { SceneFonts } from './fonts'
import { drawScaled, retainText } from './labels'
import { getDot, projectPoint, type Projection } from './projection'

const MAX_LINE_WIDTH = 220
/** Text prefers the sides of a tall frame, and above or below in a wide one. */
const LONG_AXIS_WEIGHT = 0.3

export interface RetainedCallouts {
  /** The spheres in text units, which are pixels divided by `scale`. */
  projectSpheres(projection: Projection, scale: number): Circle[]
  /** `obstacles` is in text units; its `boxes` gains the new text. */
  draw(context: DrawContext, scale: number, obstacles: Obstacles): void
}

/** Draws those of `labels` that have a `callout`; earlier ones choose first. */
export function retainCallouts(
  retainContext: RetainContext,
  fonts: SceneFonts,
  labels: Label[]
): RetainedCallouts {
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

  function projectSpheres(projection: Projection, scale: number): Circle[] {
    return blocks.map(({ position, radius }) => {
      const point = projectPoint(projection, position)
      const w = getDot(projection.w, position) + projection.w[3]
      return {
        x: point[0] / scale,
        y: point[1] / scale,
        radius: (radius * projection.pixelsPerUnit) / (w * scale),
      }
    })
  }

  function draw(
    { canvas, projection, object, timeMs }: DrawContext,
    scale: number,
    obstacles: Obstacles
  ): void {
    if (blocks.length === 0) return
    const { area, boxes } = obstacles
    const circles = projectSpheres(projection, scale)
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

  return { projectSpheres, draw }
}
