import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { SCENE_STYLES } from '@/domain/viewState'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { readAsset } from '../../../dev/node/bundledAssets'
import { loadSkia } from '../../../dev/node/skia'
import {
  countPrimitives,
  createScene,
  findNonFiniteNumber,
  getSceneData,
  getSceneDifference,
} from '../../../test/support/scenes'
import { getDirectorCamera } from '../director'
import { loadSceneFonts } from '../draw/fonts'
import { createProjection, projectPoint } from '../draw/projection'
import { createRenderer } from '../draw/renderer'
import {
  LABEL_BUDGET,
  PLANE_BUDGET,
  PLANE_VERTEX_BUDGET,
  POINT_BUDGET,
  type Scene,
} from '../scene'
import { samplePath } from '../toolkit/points'
import { VISUALIZATIONS } from './registry'

const MIN_SOUND_DIFFERENCE = 0.24

const dialogue = createSoundAnalysis({ durationMs: 30_000, speakerCount: 2 })
const longSound = createSoundAnalysis({ durationMs: 600_000, speakerCount: 4 })
const music = createSoundAnalysis({ durationMs: 40_000, content: 'music' })
const SOUNDS = Object.entries({
  'one second': createSoundAnalysis({ durationMs: 1_000, speakerCount: 1 }),
  'two speakers': dialogue,
  'three speakers': createSoundAnalysis({
    durationMs: 30_000,
    speakerCount: 3,
  }),
  'four speakers for ten minutes': longSound,
  music,
  silence: createSoundAnalysis({ durationMs: 5_000, content: 'silence' }),
})

const skia = await loadSkia()
const renderer = createRenderer(skia, await loadSceneFonts(skia, { readAsset }))

function expectValidScene(scene: Scene) {
  expect(findNonFiniteNumber(getSceneData(scene))).toBeNull()
  const counts = countPrimitives(scene)
  expect(counts.pointCount + counts.planeVertexCount).toBeGreaterThan(0)
  expect(counts.pointCount).toBeLessThanOrEqual(POINT_BUDGET)
  expect(counts.planeCount).toBeLessThanOrEqual(PLANE_BUDGET)
  expect(counts.planeVertexCount).toBeLessThanOrEqual(PLANE_VERTEX_BUDGET)
  expect(counts.labelCount).toBeLessThanOrEqual(LABEL_BUDGET)
}

describe.each(Object.entries(VISUALIZATIONS))('%s', (id, visualization) => {
  it('is registered under its own id', () => {
    expect(visualization.id).toBe(id)
  })

  it('maps each property at most once by default', () => {
    const properties = visualization.defaultMappings.map(
      ({ property }) => property
    )
    expect(new Set(properties).size).toBe(properties.length)
  })

  describe.each(SCENE_STYLES)('in the %s style', (style) => {
    it.each(SOUNDS)('is finite and within budget for %s', (_, sound) => {
      expectValidScene(createScene(visualization, sound, { style }))
    })

    it('is finite and within budget with a layer', () => {
      expectValidScene(
        createScene(visualization, dialogue, { style, layer: music })
      )
    })

    it('compiles its shaders and records a frame', () => {
      const scene = createScene(visualization, dialogue, { style })
      const canvas = skia
        .PictureRecorder()
        .beginRecording(skia.XYWHRect(0, 0, 90, 160))
      const options = {
        viewport: { width: 90, height: 160 },
        grain: 0.2,
        bloom: 0.5,
      }
      expect(() =>
        renderer.drawFrame(
          canvas,
          scene,
          9_000,
          getDirectorCamera(scene, 9_000),
          options
        )
      ).not.toThrow()
      renderer.releaseScene(scene)
    })
  })

  it.each([dialogue, longSound])(
    'keeps the playhead in the frame for $durationMs ms',
    (sound) => {
      const { durationMs } = sound
      const scene = createScene(visualization, sound)
      const [object] = scene.objects
      const sizes = fc.constantFrom([720, 1280], [720, 720], [1280, 720])
      fc.assert(
        fc.property(fc.nat(durationMs), sizes, (timeMs, [width, height]) => {
          const camera = getDirectorCamera(scene, timeMs)
          const projection = createProjection(
            object,
            camera,
            { x: 0, y: 0, width, height },
            timeMs
          )
          const [x, y] = projectPoint(
            projection,
            samplePath(object.playheadPath, timeMs / durationMs)
          )
          return x > 0 && x < width && y > 0 && y < height
        }),
        { seed: 1, numRuns: 1_000 }
      )
    }
  )

  it('builds the same sculpture every time', () => {
    const [first, second] = [1, 2].map(() =>
      createScene(visualization, dialogue)
    )
    expect(getSceneDifference(first, second)).toBe(0)
  })

  it('builds different sculptures for different sounds of one speaker', () => {
    const [first, second] = [2, 3].map((seed) =>
      createScene(visualization, createSoundAnalysis({ speakerCount: 1, seed }))
    )
    expect(getSceneDifference(first, second)).toBeGreaterThan(
      MIN_SOUND_DIFFERENCE
    )
  })
})
