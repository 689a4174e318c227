/**
 * Each callout chooses its side in the home view, and keeps it while the camera
 * moves unless it becomes illegible. Choosing anew in each frame would flicker.
 */
import { HOME_CAMERA } from '../camera'
import type { Vector3 } from '../math'
import type { Label } from '../primitives'
import { layOutCallout, type Circle } from './calloutLayout'
import type { DrawContext, RetainContext } from './context'
import type { SceneFonts } from './fonts'
import { drawScaled, retainText, type RetainedText } from './labels'
import {
  createProjection,
  computeDotProduct,
  projectPoint,
  scaleRectangle,
  type Projection,
  type Rectangle,
} from './projection'

const MAX_LINE_WIDTH = 220
/** Text prefers the sides of a tall frame, and above or below in a wide one. */
const LONG_AXIS_WEIGHT = 0.3
/** How far text may reach into spheres before it leaves its home side. */
const MOVING_TOLERANCE = 26
/** Slack in the home view, so that small camera movements displace no text. */
const HOME_PADDING = 12

export interface RetainedCallout {
  position: Vector3
  radius: number
  birthMs: number
  lines: RetainedText[]
  width: number
  height: number
}

/** The callouts of one scene object. */
export interface CalloutGroup {
  callouts: RetainedCallout[]
  context: DrawContext
  /** Where the object is framed, in pixels. */
  subject: Rectangle
}

/** Retains those of `labels` that have a `callout`. */
export function retainCallouts(
  retainContext: RetainContext,
  fonts: SceneFonts,
  labels: Label[]
): RetainedCallout[] {
  return labels.flatMap((label) => {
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
}

/** The result is in text units, which are pixels divided by `scale`. */
function projectSphere(
  projection: Projection,
  position: Vector3,
  radius: number,
  scale: number
): Circle {
  const point = projectPoint(projection, position)
  const w = computeDotProduct(projection.w, position) + projection.w[3]
  return {
    x: point[0] / scale,
    y: point[1] / scale,
    radius: (radius * projection.pixelsPerUnit) / (w * scale),
  }
}

function getOutwardAngle(
  circle: Circle,
  center: Circle,
  area: Rectangle
): number {
  const dx = circle.x - center.x
  // The offset puts the text of a centered sphere below it.
  const dy = circle.y - center.y + circle.radius / 4
  return area.width > area.height
    ? Math.atan2(dy, LONG_AXIS_WEIGHT * dx)
    : Math.atan2(LONG_AXIS_WEIGHT * dy, dx)
}

/** One angle for each callout of `groups`, for the finished home view. */
function findHomeAngles(
  groups: CalloutGroup[],
  scale: number,
  area: Rectangle
): number[] {
  const entries = groups.flatMap(
    ({ callouts, context: { object }, subject }) => {
      const projection = createProjection(object, HOME_CAMERA, subject, 0)
      const center = projectSphere(projection, object.bounds.center, 0, scale)
      return callouts.map((callout) => {
        const circle = projectSphere(
          projection,
          callout.position,
          callout.radius,
          scale
        )
        return { callout, circle, angle: getOutwardAngle(circle, center, area) }
      })
    }
  )
  const boxes: Rectangle[] = []
  const obstacles = {
    circles: entries.map(({ circle }) => circle),
    boxes,
    area,
  }
  return entries.map(({ callout, circle, angle }) => {
    const size = {
      width: callout.width + HOME_PADDING,
      height: callout.height + HOME_PADDING,
    }
    const placement = layOutCallout(circle, size, angle, obstacles)
    if (placement) boxes.push(placement.box)
    return placement?.angle ?? angle
  })
}

const homeAnglesCache = new WeakMap<
  RetainedCallout[],
  { framing: string; angles: number[] }
>()

/** Repeats `findHomeAngles` only when the framing of the scene changes. */
function getHomeAngles(
  groups: CalloutGroup[],
  scale: number,
  area: Rectangle
): number[] {
  const { callouts } = groups[0]
  const subjects = groups.map(({ subject }) => subject)
  const framing = JSON.stringify([scale, area, subjects])
  const cached = homeAnglesCache.get(callouts)
  if (cached?.framing === framing) return cached.angles
  const angles = findHomeAngles(groups, scale, area)
  homeAnglesCache.set(callouts, { framing, angles })
  return angles
}

/** Earlier callouts choose first. `boxes` is shared with `DrawLabels`. */
export function drawCallouts(
  groups: CalloutGroup[],
  scale: number,
  pixelArea: Rectangle,
  boxes: Rectangle[]
): void {
  const entries = groups.flatMap(({ callouts, context }) =>
    callouts.map((callout) => ({
      callout,
      circle: projectSphere(
        context.projection,
        callout.position,
        callout.radius,
        scale
      ),
    }))
  )
  if (entries.length === 0) return
  const { canvas, timeMs } = groups[0].context
  const area = scaleRectangle(pixelArea, 1 / scale)
  const angles = getHomeAngles(groups, scale, area)
  const obstacles = {
    circles: entries.map(({ circle }) => circle),
    boxes,
    area,
  }

  drawScaled(canvas, scale, () => {
    entries.forEach(({ callout, circle }, i) => {
      if (callout.birthMs > timeMs) return
      const box = layOutCallout(
        circle,
        callout,
        angles[i],
        obstacles,
        MOVING_TOLERANCE
      )?.box
      if (!box) return
      boxes.push(box)
      let y = box.y
      for (const { paragraph, width, height } of callout.lines) {
        paragraph.paint(canvas, box.x + (box.width - width) / 2, y)
        y += height
      }
    })
  })
}
