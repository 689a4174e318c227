import type { SkSurface } from '@shopify/react-native-skia'

import type { Rectangle } from '@/rendering'
import type { Graphics } from '@/services/system'

import { CLIP_INTERSECT } from '../../../dev/fakes/blankGraphics'

/** Offscreen surfaces draw only `area`, because a whole 1080p frame takes seconds without a GPU. */
export function createClippedGraphics(
  graphics: Graphics,
  area: Rectangle
): Graphics {
  const { skia } = graphics

  function createClippedSurface(width: number, height: number): SkSurface {
    const surface = skia.Surface.Make(width, height)!
    surface.getCanvas().clipRect(area, CLIP_INTERSECT, false)
    return surface
  }

  const Surface = Object.assign(Object.create(skia.Surface), {
    MakeOffscreen: createClippedSurface,
  })
  return { ...graphics, skia: { ...skia, Surface } }
}
