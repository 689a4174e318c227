import { HOME_CAMERA } from '@/rendering/camera'
import { loadSceneFonts } from '@/rendering/draw/fonts'
import { createRenderer } from '@/rendering/draw/renderer'
import type { Scene } from '@/rendering/scene'

import { readAsset } from '../../dev/node/bundledAssets'
import { loadSkia } from '../../dev/node/skia'

const VIEWPORT = { width: 36, height: 64 }
/** Pixels are summed in squares of this side, so that aliasing does not count. */
const CELL_SIZE = 2

const skia = await loadSkia()
const renderer = createRenderer(skia, await loadSceneFonts(skia, { readAsset }))

function drawPixels(scene: Scene): ArrayLike<number> {
  const surface = skia.Surface.Make(VIEWPORT.width, VIEWPORT.height)!
  renderer.drawFrame(
    surface.getCanvas(),
    scene,
    scene.durationMs,
    HOME_CAMERA,
    {
      viewport: VIEWPORT,
      grain: 0,
      bloom: 0,
    }
  )
  const pixels = surface.makeImageSnapshot().readPixels()!
  surface.dispose()
  renderer.releaseScene(scene)
  return pixels
}

/** The RGB cells of the finished sculpture, as distances from the background. */
export function drawThumbnail(scene: Scene): Float32Array {
  const { width, height } = VIEWPORT
  const pixels = drawPixels(scene)
  const background = drawPixels({ ...scene, objects: [] })
  const cells = new Float32Array((3 * width * height) / CELL_SIZE ** 2)
  for (let i = 0; i < width * height; i++) {
    const row = Math.floor(i / width / CELL_SIZE)
    const cell = (row * width) / CELL_SIZE + Math.floor((i % width) / CELL_SIZE)
    for (let channel = 0; channel < 3; channel++) {
      const j = 4 * i + channel
      cells[3 * cell + channel] += Math.abs(pixels[j] - background[j])
    }
  }
  return cells
}
