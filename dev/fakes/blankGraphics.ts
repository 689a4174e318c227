import type { ImageInfo, SkSurface } from '@shopify/react-native-skia'

import type { Graphics } from '@/services/system'

export const CLIP_INTERSECT = 1

/**
 * Replaces offscreen surfaces with ones that discard all drawing, because a
 * 720p frame takes seconds on the raster back end. Like the native binding,
 * `readPixels` reuses its fourth argument.
 */
export function createBlankGraphics(graphics: Graphics): Graphics {
  const { skia } = graphics

  function createBlankSurface(): SkSurface {
    const surface = skia.Surface.Make(1, 1)!
    const canvas = surface.getCanvas()
    canvas.clipRect(skia.XYWHRect(0, 0, 0, 0), CLIP_INTERSECT, false)
    canvas.readPixels = (
      _x,
      _y,
      { width, height }: ImageInfo,
      destination?: Uint8Array
    ) => destination ?? new Uint8Array(width * height * 4)
    surface.getCanvas = () => canvas
    return surface
  }

  const Surface = Object.assign(Object.create(skia.Surface), {
    MakeOffscreen: createBlankSurface,
  })
  return { ...graphics, skia: { ...skia, Surface } }
}
