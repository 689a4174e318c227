import type {
  ColorType,
  ImageInfo,
  SkCanvas,
  SkSurface,
} from '@shopify/react-native-skia'

import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from '@/rendering/draw/skia'
import type { Graphics } from '@/services/system'

import type { FrameSize } from './videoFormat'

const COLOR_BGRA_8888: ColorType.BGRA_8888 = 6

/**
 * The native binding fills an undeclared fourth argument instead of allocating
 * a frame. CanvasKit ignores it, so only the return value is certain.
 */
type ReadPixels = (
  x: number,
  y: number,
  info: ImageInfo,
  destination?: Uint8Array
) => ReturnType<SkCanvas['readPixels']>

/** Call it on the thread that draws: GPU contexts are per thread. */
export function createSurface(
  { skia }: Graphics,
  { width, height }: FrameSize
): SkSurface {
  const surface = skia.Surface.MakeOffscreen(width, height)
  if (!surface) throw new Error(`Cannot create a ${width} x ${height} surface`)
  return surface
}

/** Waits for the GPU, and reads in the surface's own byte order. */
export function readPixels(
  { surfacePixelFormat }: Graphics,
  canvas: SkCanvas,
  { width, height }: FrameSize,
  reusableBuffer: Uint8Array | undefined
): Uint8Array {
  const info: ImageInfo = {
    width,
    height,
    alphaType: ALPHA_PREMULTIPLIED,
    colorType:
      surfacePixelFormat === 'bgra' ? COLOR_BGRA_8888 : COLOR_RGBA_8888,
  }
  const source: { readPixels: ReadPixels } = canvas
  const pixels = source.readPixels(0, 0, info, reusableBuffer)
  if (!pixels) throw new Error(`Cannot read ${width} x ${height} pixels`)
  return pixels as Uint8Array
}
