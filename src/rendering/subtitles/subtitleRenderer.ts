import type {
  BlendMode,
  SkCanvas,
  SkParagraph,
  SkTextStyle,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia'

import { countUntil } from '@/domain/time'

import { FONT_FAMILIES, type SceneFonts } from '../draw/fonts'
import type { Viewport } from '../draw/renderer'
import { BLEND_SOURCE_OVER, TILE_CLAMP, type SkiaApi } from '../draw/skia'
import { smoothstep } from '../math'
import type { Scene } from '../scene'
import { findNearestCue, type SubtitleCue } from './cues'
import { getSubtitleArea, type SubtitleArea } from './safeArea'

const BLEND_DARKEN: BlendMode.Darken = 16
const ALIGN_CENTER: TextAlign.Center = 2
const RIGHT_TO_LEFT: TextDirection.RTL = 0
const LEFT_TO_RIGHT: TextDirection.LTR = 1
/** Matches if a Hebrew or Arabic letter precedes every Latin one. */
const RIGHT_TO_LEFT_PATTERN = /^[^a-z]*[\u0590-\u08ff]/i

const FONT_SIZE = 30
const ROW_HEIGHT = 41
const SHADOW_BLUR = 3
const BALANCE_TOLERANCE = 8
/** The scrim's gradient, as distances above the bottom of the text. */
const SCRIM_START = 130
const SCRIM_END = 45
/** Ink and an instrument's numbers compete with text more than a glow does. */
const SCRIM_OPACITY = { glow: 0.62, instrument: 0.85, paper: 0.85 }
/** The scrim stays through a short gap between cues, so that it never pulses. */
const SCRIM_HOLD_MS = 300
const SCRIM_FADE_MS = 500

export interface SubtitleTrack {
  cues: SubtitleCue[]
  /** Indexed by `speakerIndex`. */
  spokenColors: string[]
  unspokenColor: string
}

export interface SubtitleRenderer {
  /** Draws over a frame of `scene`. The pixels depend only on the arguments. */
  drawSubtitles(
    canvas: SkCanvas,
    scene: Scene,
    track: SubtitleTrack,
    timeMs: number,
    viewport: Viewport
  ): void
  dispose(): void
}

/** Lays out at the smallest width that adds no row, which evens out the rows. */
function balanceRows(paragraph: SkParagraph, maxWidth: number): void {
  paragraph.layout(maxWidth)
  const rowCount = paragraph.getLineMetrics().length
  let low = paragraph.getMinIntrinsicWidth()
  let high = maxWidth
  while (rowCount > 1 && high - low > BALANCE_TOLERANCE) {
    const width = (low + high) / 2
    paragraph.layout(width)
    if (paragraph.getLineMetrics().length > rowCount) low = width
    else high = width
  }
  paragraph.layout(high)
}

/** Glyphs that Inter lacks come from the phone's system fonts. */
export function createSubtitleRenderer(
  skia: SkiaApi,
  fonts: SceneFonts
): SubtitleRenderer {
  const [rightToLeftBuilder, leftToRightBuilder] = [
    RIGHT_TO_LEFT,
    LEFT_TO_RIGHT,
  ].map((textDirection) =>
    skia.ParagraphBuilder.Make(
      { textAlign: ALIGN_CENTER, textDirection },
      fonts
    )
  )
  const scrimPaint = skia.Paint()
  scrimPaint.setDither(true)
  /** Shaping is slow, and its input changes only with each spoken word. */
  let cached: { key: string; paragraph: SkParagraph } | undefined

  function createTextStyle(color: string, shadowColor: string): SkTextStyle {
    return {
      fontFamilies: [FONT_FAMILIES.semiBold],
      fontSize: FONT_SIZE,
      // Selects the weight of a fallback font.
      fontStyle: { weight: 600 },
      heightMultiplier: ROW_HEIGHT / FONT_SIZE,
      color: skia.Color(color),
      shadows: [
        {
          color: skia.Color(shadowColor),
          offset: { x: 0, y: 0 },
          blurRadius: SHADOW_BLUR,
        },
      ],
    }
  }

  function getParagraph(
    spans: { text: string; color: string }[],
    shadowColor: string,
    maxWidth: number
  ): SkParagraph {
    const key = JSON.stringify([spans, shadowColor, maxWidth])
    if (cached?.key === key) return cached.paragraph

    const builder = RIGHT_TO_LEFT_PATTERN.test(spans[0].text + spans[1].text)
      ? rightToLeftBuilder
      : leftToRightBuilder
    builder.reset()
    for (const { text, color } of spans) {
      builder.pushStyle(createTextStyle(color, shadowColor))
      builder.addText(text)
      builder.pop()
    }
    cached?.paragraph.dispose()
    cached = { key, paragraph: builder.build() }
    balanceRows(cached.paragraph, maxWidth)
    return cached.paragraph
  }

  function drawScrim(
    canvas: SkCanvas,
    { backgroundColor, hasPaperBackground, style }: Scene,
    { frameWidth, textBottom, sceneBottom }: SubtitleArea,
    strength: number
  ): void {
    const top = textBottom - SCRIM_START
    const color = skia.Color(backgroundColor)
    const gradient = skia.Shader.MakeLinearGradient(
      { x: 0, y: top },
      { x: 0, y: textBottom - SCRIM_END },
      [Float32Array.of(color[0], color[1], color[2], 0), color],
      null,
      TILE_CLAMP
    )
    scrimPaint.setShader(gradient)
    // Darkening leaves the empty background alone, so the scrim has no edge.
    scrimPaint.setBlendMode(
      hasPaperBackground ? BLEND_SOURCE_OVER : BLEND_DARKEN
    )
    scrimPaint.setAlphaf(
      strength * SCRIM_OPACITY[hasPaperBackground ? 'paper' : style]
    )
    canvas.drawRect(
      skia.XYWHRect(0, top, frameWidth, sceneBottom - top),
      scrimPaint
    )
    gradient.dispose()
  }

  return {
    drawSubtitles(canvas, scene, track, timeMs, viewport) {
      const { cue, distanceMs } = findNearestCue(track.cues, timeMs)
      const strength = smoothstep(SCRIM_FADE_MS, 0, distanceMs - SCRIM_HOLD_MS)
      if (!cue || strength === 0) return

      const area = getSubtitleArea(viewport, scene)
      canvas.save()
      canvas.scale(area.scale, area.scale)
      drawScrim(canvas, scene, area, strength)
      if (cue.startMs <= timeMs && timeMs < cue.endMs) {
        const spokenCount = countUntil(
          cue.words,
          timeMs,
          (word) => word.startMs
        )
        const texts = cue.words.map(({ text }, i) =>
          i > 0 ? ` ${text}` : text
        )
        const paragraph = getParagraph(
          [
            {
              text: texts.slice(0, spokenCount).join(''),
              color: track.spokenColors[cue.speakerIndex],
            },
            {
              text: texts.slice(spokenCount).join(''),
              color: track.unspokenColor,
            },
          ],
          scene.backgroundColor,
          area.maxTextWidth
        )
        paragraph.paint(
          canvas,
          (area.frameWidth - paragraph.getMaxWidth()) / 2,
          area.textBottom - paragraph.getHeight()
        )
      }
      canvas.restore()
    },
    dispose() {
      cached?.paragraph.dispose()
      scrimPaint.dispose()
    },
  }
}
