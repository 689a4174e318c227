import { getLegendHeight } from '../draw/overlay'
import { REFERENCE_WIDTH } from '../draw/projection'
import type { Viewport } from '../draw/renderer'
import type { Scene } from '../scene'

/** Social apps cover the bottom and the sides of a portrait video. */
const PORTRAIT_MARGINS = { side: 100, bottom: 310 }
const OTHER_MARGINS = { side: 72, bottom: 56 }
const MAX_TEXT_WIDTH = 820
const LEGEND_GAP = 16

/** In reference units, of which the short side of a frame has 720. */
export interface SubtitleArea {
  /** Canvas units per reference unit. */
  scale: number
  frameWidth: number
  maxTextWidth: number
  /** Text grows upward from here. */
  textBottom: number
  /** The top of the Instrument legend, or the bottom of the frame. */
  sceneBottom: number
}

export function getSubtitleArea(
  { width, height }: Viewport,
  { overlay }: Scene
): SubtitleArea {
  const scale = Math.min(width, height) / REFERENCE_WIDTH
  const frameWidth = width / scale
  const frameHeight = height / scale
  const margins = height > 1.2 * width ? PORTRAIT_MARGINS : OTHER_MARGINS
  const sceneBottom = overlay
    ? frameHeight - getLegendHeight(overlay.legend.length, frameWidth)
    : frameHeight
  return {
    scale,
    frameWidth,
    maxTextWidth: Math.min(frameWidth - 2 * margins.side, MAX_TEXT_WIDTH),
    textBottom: Math.min(
      frameHeight - margins.bottom,
      sceneBottom - LEGEND_GAP
    ),
    sceneBottom,
  }
}
