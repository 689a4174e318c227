// CanvasKit tolerates these arguments; the C++ bindings throw or misread them.

import { describe, expect, test, vi } from 'vitest'

import { SCENE_STYLES } from '@/domain/viewState'
import { HOME_CAMERA } from '@/rendering'
import { loadSceneFonts } from '@/rendering/draw/fonts'
import { createRenderer } from '@/rendering/draw/renderer'
import type { Scene } from '@/rendering/scene'
import { VISUALIZATIONS } from '@/rendering/visualizations/registry'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { readAsset } from '../../dev/node/bundledAssets'
import { loadSkia } from '../../dev/node/skia'
import { createScene } from '../support/scenes'

const TIME_MS = 6_000
const SIZE = 200
/** The native parser turns other notations, such as `oklch()`, into black. */
const COLOR_PATTERN =
  /^(#([\da-f]{3}|[\da-f]{6}|[\da-f]{8})|rgba?\([\d., ]+\))$/i

const skia = await loadSkia()
const fonts = await loadSceneFonts(skia, { readAsset })
const sound = createSoundAnalysis({ durationMs: 12_000, speakerCount: 2 })

/** Records one frame of `scene`, and returns the arguments that Skia received. */
function recordArguments(scene: Scene) {
  const uniformLists: { values: number[]; expectedCount: number }[] = []
  const makeEffect = skia.RuntimeEffect.Make.bind(skia.RuntimeEffect)
  vi.spyOn(skia.RuntimeEffect, 'Make').mockImplementation((source) => {
    const effect = makeEffect(source)!
    const expectedCount = effect.getUniformFloatCount()
    const recordUniforms = (values: number[]) => {
      uniformLists.push({ values: [...values], expectedCount })
      return skia.Shader.MakeColor(new Float32Array(4))
    }
    effect.makeShader = effect.makeShaderWithChildren = recordUniforms
    return effect
  })
  const vertices = vi.spyOn(skia, 'MakeVertices').mock.calls
  const colors = vi.spyOn(skia, 'Color').mock.calls
  const bytes = vi.spyOn(skia.Data, 'fromBytes').mock.calls

  const renderer = createRenderer(skia, fonts)
  const canvas = skia
    .PictureRecorder()
    .beginRecording(skia.XYWHRect(0, 0, SIZE, SIZE))
  renderer.drawFrame(canvas, scene, TIME_MS, HOME_CAMERA, {
    viewport: { width: SIZE, height: SIZE },
    grain: 0.2,
    bloom: 0.5,
  })
  renderer.dispose()
  vi.restoreAllMocks()
  return { uniformLists, vertices, colors, bytes }
}

describe.each(Object.values(VISUALIZATIONS))('$id', (visualization) => {
  describe.each(SCENE_STYLES)('in the %s style', (style) => {
    const { uniformLists, vertices, colors, bytes } = recordArguments(
      createScene(visualization, sound, { style })
    )

    test('passes one finite number for each declared uniform', () => {
      expect(uniformLists).not.toEqual([])
      const invalidLists = uniformLists.filter(
        ({ values, expectedCount }) =>
          values.length !== expectedCount || !values.every(Number.isFinite)
      )
      expect(invalidLists).toEqual([])
    })

    test('passes one texture coordinate and one color for each vertex', () => {
      expect(vertices).not.toEqual([])
      for (const [, positions, textureCoordinates, vertexColors] of vertices) {
        expect(textureCoordinates?.length ?? positions.length).toBe(
          positions.length
        )
        expect(vertexColors?.length).toBe(positions.length / 2)
      }
    })

    test('passes colors in hexadecimal or rgb() notation', () => {
      for (const [color] of colors) expect(color).toMatch(COLOR_PATTERN)
    })

    test('passes whole buffers to Data.fromBytes, which ignores a view', () => {
      const views = bytes.filter(
        ([array]) => array.length !== array.buffer.byteLength
      )
      expect(views).toHaveLength(0)
    })
  })
})
