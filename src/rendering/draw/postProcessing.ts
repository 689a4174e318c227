import type { SkCanvas, SkImageFilter } from '@shopify/react-native-skia'

import type { Scene } from '../scene'
import type { RetainContext } from './context'
import { REFERENCE_WIDTH } from './projection'
import { BACKGROUND_SHADER } from './shaders'
import {
  BLEND_MODULATE,
  BLEND_SCREEN,
  HALF_FLOAT_LAYER,
  TILE_CLAMP,
} from './skia'

const NEAR_BLOOM_SIGMA = 8
const FAR_BLOOM_SIGMA = 41
/** In pixels; ink bleeds into paper, which also hides unantialiased folds. */
const PAPER_BLEED_SIGMA = 0.65
const GRAIN_FRAME_MS = 1000 / 24
const GRAIN_SEED_COUNT = 97
/** The effect strengths at a slider value of 1. */
const EFFECT_STRENGTHS = {
  glow: { bloom: 0.3, grain: 0.07, vignette: 0.3 },
  instrument: { bloom: 0.07, grain: 0.035, vignette: 0.3 },
  paper: { bloom: 0.25, grain: 0.09, vignette: 0.07 },
}
// prettier-ignore
const INVERSION_MATRIX = [
  -1, 0, 0, 0, 1,
  0, -1, 0, 0, 1,
  0, 0, -1, 0, 1,
  0, 0, 0, 1, 0,
]

interface PostProcessingOptions {
  /** In pixels. */
  width: number
  height: number
  timeMs: number
  grain: number
  bloom: number
}

/** Draws the background, then composites what `drawGeometry` adds in linear light. */
export type DrawPostProcessed = (
  canvas: SkCanvas,
  options: PostProcessingOptions,
  drawGeometry: () => void
) => void

export function retainPostProcessing(
  { skia, getEffect, retain }: RetainContext,
  { backgroundColor, hasPaperBackground, style }: Scene
): DrawPostProcessed {
  const strengths = EFFECT_STRENGTHS[hasPaperBackground ? 'paper' : style]
  const [red, green, blue] = skia.Color(backgroundColor)
  const black = skia.Color('#000000')
  const backgroundEffect = getEffect(BACKGROUND_SHADER)
  const backgroundPaint = retain(skia.Paint())
  const bloomPaint = retain(skia.Paint())
  bloomPaint.setBlendMode(BLEND_SCREEN)
  const layerPaint = retain(skia.Paint())
  layerPaint.setBlendMode(hasPaperBackground ? BLEND_MODULATE : BLEND_SCREEN)
  layerPaint.setColorFilter(
    retain(
      hasPaperBackground
        ? skia.ColorFilter.MakeMatrix(INVERSION_MATRIX)
        : skia.ColorFilter.MakeLinearToSRGBGamma()
    )
  )

  function createBlur(sigma: number): SkImageFilter {
    return skia.ImageFilter.MakeBlur(sigma, sigma, TILE_CLAMP, null)
  }

  if (hasPaperBackground) {
    layerPaint.setImageFilter(retain(createBlur(PAPER_BLEED_SIGMA)))
  }

  function drawBloom(canvas: SkCanvas, scale: number, bloom: number): void {
    const near = createBlur(NEAR_BLOOM_SIGMA * scale)
    const far = createBlur(FAR_BLOOM_SIGMA * scale)
    const filter = skia.ImageFilter.MakeBlend(BLEND_SCREEN, near, far)
    bloomPaint.setAlphaf(bloom * strengths.bloom)
    canvas.saveLayer(bloomPaint, null, filter, HALF_FLOAT_LAYER)
    canvas.restore()
    for (const resource of [filter, near, far]) resource.dispose()
  }

  return (canvas, { width, height, timeMs, grain, bloom }, drawGeometry) => {
    const scale = Math.min(width, height) / REFERENCE_WIDTH
    // Paper has a fixed texture; film grain changes with time.
    const grainFrame = hasPaperBackground
      ? 0
      : Math.floor(timeMs / GRAIN_FRAME_MS)
    const background = backgroundEffect.makeShader([
      ...[red, green, blue, width, height, strengths.vignette],
      grain * strengths.grain,
      Math.max(1, Math.round(scale)),
      (grainFrame % GRAIN_SEED_COUNT) * 13,
    ])
    backgroundPaint.setShader(background)
    canvas.drawPaint(backgroundPaint)
    background.dispose()

    canvas.saveLayer(layerPaint, null, null, HALF_FLOAT_LAYER)
    // An opaque layer makes the color filter independent of accumulated alpha.
    canvas.drawColor(black)
    drawGeometry()
    if (bloom > 0) drawBloom(canvas, scale, bloom)
    canvas.restore()
  }
}
