import type { SkCanvas } from '@shopify/react-native-skia'

import type { Overlay } from '../scene'
import { INSTRUMENT_COLORS } from '../toolkit/instrumentStyle'
import type { RetainContext } from './context'
import type { SceneFonts } from './fonts'
import { drawScaled, retainText, type RetainedText } from './labels'
import type { Rectangle } from './projection'

const MARGIN = 44
const HEADER_HEIGHT = 84
const COLUMN_WIDTH = 300
const SWATCH_WIDTH = 28
const ROW_HEIGHT = 52
const LEGEND_PADDING = 36

export interface RetainedOverlay {
  /** The part of `subject` between the header and the legend. */
  getContentArea(subject: Rectangle, scale: number): Rectangle
  draw(canvas: SkCanvas, subject: Rectangle, scale: number): void
}

function getColumnCount(width: number): number {
  return Math.max(1, Math.floor((width - 2 * MARGIN) / COLUMN_WIDTH))
}

/** `width` and the result are in pixels of the reference frame. */
export function getLegendHeight(entryCount: number, width: number): number {
  const rowCount = Math.ceil(entryCount / getColumnCount(width))
  return LEGEND_PADDING + rowCount * ROW_HEIGHT
}

export function retainOverlay(
  retainContext: RetainContext,
  fonts: SceneFonts,
  overlay: Overlay
): RetainedOverlay {
  const { skia, retain } = retainContext
  const { text: textColor, title: titleColor, edge } = INSTRUMENT_COLORS
  const paint = retain(skia.Paint())
  const ruleColor = skia.Color(edge)

  function createText(
    text: string,
    size: number,
    color: string,
    maxWidth?: number
  ): RetainedText {
    const style = { font: 'monospace', size, color } as const
    return retainText(retainContext, fonts, text, style, maxWidth)
  }

  const title = createText(overlay.title, 19, titleColor)
  const summary = createText(overlay.summary, 15, textColor)
  const entryWidth = COLUMN_WIDTH - SWATCH_WIDTH - 8
  const legend = overlay.legend.map((entry) => ({
    title: createText(entry.title.toUpperCase(), 16, titleColor, entryWidth),
    detail: createText(entry.detail, 15, textColor, entryWidth),
    color: skia.Color(entry.color),
  }))

  function draw(canvas: SkCanvas, subject: Rectangle, scale: number): void {
    const width = subject.width / scale
    const left = subject.x / scale + MARGIN
    const ruleWidth = width - 2 * MARGIN
    const headerBottom = subject.y / scale + HEADER_HEIGHT
    const legendTop =
      (subject.y + subject.height) / scale -
      getLegendHeight(legend.length, width)
    const columnCount = getColumnCount(width)

    drawScaled(canvas, scale, () => {
      title.paragraph.paint(canvas, left, headerBottom - 38)
      const summaryX = left + ruleWidth - summary.width
      summary.paragraph.paint(canvas, summaryX, headerBottom - 34)
      paint.setColor(ruleColor)
      canvas.drawRect(skia.XYWHRect(left, headerBottom, ruleWidth, 1), paint)
      canvas.drawRect(skia.XYWHRect(left, legendTop, ruleWidth, 1), paint)
      legend.forEach((entry, i) => {
        const x = left + ((i % columnCount) * ruleWidth) / columnCount
        const y = legendTop + 14 + Math.floor(i / columnCount) * ROW_HEIGHT
        paint.setColor(entry.color)
        canvas.drawRect(skia.XYWHRect(x, y + 9, SWATCH_WIDTH - 10, 3), paint)
        entry.title.paragraph.paint(canvas, x + SWATCH_WIDTH, y)
        entry.detail.paragraph.paint(canvas, x + SWATCH_WIDTH, y + 23)
      })
    })
  }

  return {
    draw,
    getContentArea(subject, scale) {
      const legendHeight = getLegendHeight(legend.length, subject.width / scale)
      const height = subject.height - (HEADER_HEIGHT + legendHeight) * scale
      return {
        ...subject,
        y: subject.y + HEADER_HEIGHT * scale,
        height: Math.max(height, subject.height / 4),
      }
    },
  }
}
