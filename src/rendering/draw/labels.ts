import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia'

import type { Label, TextStyle } from '../primitives'
import type { DrawContext, RetainContext } from './context'
import { FONT_FAMILIES, type SceneFonts } from './fonts'
import { computeDotProduct, projectPoint, type Rectangle } from './projection'

const MAX_TEXT_WIDTH = 600
const MIN_GAP = 5
const SHADOW_BLUR_RADII = [2, 4]
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 }
/** The cosine below which a label's `normal` counts as turned away. */
const MIN_FACING = 0.25

export interface RetainedText {
  paragraph: SkParagraph
  width: number
  height: number
}

/** Lays out one line, shortened with an ellipsis at `maxWidth`. */
export function retainText(
  { skia, retain }: RetainContext,
  fonts: SceneFonts,
  text: string,
  { font, size, color, hasShadow }: TextStyle,
  maxWidth = MAX_TEXT_WIDTH
): RetainedText {
  const builder = skia.ParagraphBuilder.Make(
    { maxLines: 1, ellipsis: '…' },
    fonts
  )
  builder.pushStyle({
    fontFamilies: [FONT_FAMILIES[font], FONT_FAMILIES.regular],
    fontSize: size,
    color: skia.Color(color),
    shadows: hasShadow
      ? SHADOW_BLUR_RADII.map((blurRadius) => ({
          color: skia.Color('#000000'),
          offset: { x: 0, y: 0 },
          blurRadius,
        }))
      : [],
  })
  builder.addText(text)
  const paragraph = retain(builder.build())
  paragraph.layout(maxWidth)
  return {
    paragraph,
    width: paragraph.getLongestLine(),
    height: paragraph.getHeight(),
  }
}

function isOverlapping(a: Rectangle, b: Rectangle): boolean {
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  )
}

/** `boxes` holds the labels already drawn in this frame, and gains the new ones. */
export type DrawLabels = (
  context: DrawContext,
  scale: number,
  boxes: Rectangle[]
) => void

export function drawScaled(
  canvas: SkCanvas,
  scale: number,
  draw: () => void
): void {
  canvas.save()
  canvas.scale(scale, scale)
  draw()
  canvas.restore()
}

export function retainLabels(
  retainContext: RetainContext,
  fonts: SceneFonts,
  labels: Label[]
): DrawLabels {
  const texts = labels.map((label) =>
    retainText(retainContext, fonts, label.text, label)
  )

  return ({ canvas, projection, timeMs }, scale, boxes) => {
    drawScaled(canvas, scale, () => {
      labels.forEach(({ position, normal, offset, align, birthMs = 0 }, i) => {
        if (birthMs > timeMs) return
        if (
          normal &&
          computeDotProduct(projection.towardCamera, normal) < MIN_FACING
        )
          return
        const { paragraph, width, height } = texts[i]
        const anchor = projectPoint(projection, position)
        const x =
          anchor[0] / scale +
          (offset?.[0] ?? 0) -
          ALIGNMENT_FRACTIONS[align] * width
        const y = anchor[1] / scale + (offset?.[1] ?? 0) - height / 2
        // The line box is taller than its glyphs.
        const box = { x, y, width: width + MIN_GAP, height: 0.7 * height }
        if (boxes.some((other) => isOverlapping(box, other))) return
        boxes.push(box)
        paragraph.paint(canvas, x, y)
      })
    })
  }
}
