import type { SkCanvas } from '@shopify/react-native-skia'
import { wcagContrast } from 'culori'
import { expect, test } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import { i18n } from '@/i18n'
import { buildScene, createRenderer, PALETTES } from '@/rendering'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { createCameraStore } from '../scene/cameraStore'
import { getSceneFonts } from '../scene/sceneFonts'
import {
  type Composition,
  createSubtitleTrack,
  withFramePainter,
} from './framePainter'
import { createSurface, readPixels } from './frameSurface'

const SIZE = { width: 36, height: 64 }
const services = await createFakeServices()
const { graphics } = services
const fonts = await getSceneFonts(services)
const sceneInput = {
  sound: createSoundAnalysis({ durationMs: 6_000, speakerCount: 4 }),
  viewState: DEFAULT_VIEW_STATE,
  texts: i18n.getFixedT(null, 'scene'),
}
const scene = buildScene(sceneInput)
const effects = { grain: 0.2, bloom: 0.5 }

function capturePixels(draw: (canvas: SkCanvas) => void) {
  const surface = createSurface(graphics, SIZE)
  draw(surface.getCanvas())
  const pixels = Buffer.from(
    readPixels(graphics, surface.getCanvas(), SIZE, undefined)
  )
  surface.dispose()
  return pixels.toString('hex')
}

/** Paints `timesMs` in turn on one surface, and returns the last frame. */
function exportFrame(timesMs: number[], changes: Partial<Composition> = {}) {
  const composition = {
    scene,
    ...effects,
    angle: null,
    subtitles: null,
    endingStartMs: null,
    ...changes,
  }
  return withFramePainter(
    graphics.skia,
    fonts,
    composition,
    async (paintFrame) =>
      capturePixels((canvas) =>
        timesMs.forEach((timeMs) => paintFrame(canvas, timeMs, SIZE))
      )
  )
}

function drawViewerFrame(timeMs: number, cameraStore = createCameraStore()) {
  const camera = cameraStore.getState().resolveCamera(scene, timeMs, false)
  return capturePixels((canvas) =>
    createRenderer(graphics.skia, fonts).drawFrame(
      canvas,
      scene,
      timeMs,
      camera,
      { viewport: SIZE, ...effects }
    )
  )
}

test("an exported frame equals the Viewer's frame, whatever came before it", async () => {
  expect(await exportFrame([1_000, 3_000])).toBe(drawViewerFrame(3_000))
})

test("the user's angle replaces the director's", async () => {
  expect(
    await exportFrame([3_000], { angle: { yaw: 1, pitch: 0.3, zoom: 1 } })
  ).not.toBe(drawViewerFrame(3_000))
})

test('the ending starts on the finished sculpture', async () => {
  expect(await exportFrame([6_000], { endingStartMs: 6_000 })).toBe(
    drawViewerFrame(6_000)
  )
})

test('the sculpture turns during the ending', async () => {
  expect(await exportFrame([8_000], { endingStartMs: 6_000 })).not.toBe(
    drawViewerFrame(8_000)
  )
})

test('an ending after an early trim dissolves from the last frame', async () => {
  expect(await exportFrame([3_000], { endingStartMs: 3_000 })).toBe(
    drawViewerFrame(2_999)
  )
})

test.each(PALETTES.map((palette, index) => [palette.id, index] as const))(
  'subtitles in %s are readable on paper',
  (_, paletteIndex) => {
    const inkScene = buildScene({
      ...sceneInput,
      viewState: { ...DEFAULT_VIEW_STATE, visualization: 'ink', paletteIndex },
    })
    const { spokenColors, unspokenColor } = createSubtitleTrack(inkScene, {
      startMs: 0,
      endMs: 6_000,
    })
    const contrasts = [...spokenColors, unspokenColor].map((color) =>
      wcagContrast(color, inkScene.backgroundColor)
    )
    expect(inkScene.hasPaperBackground).toBe(true)
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
  }
)
