import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { readAsset } from '../../../dev/node/bundledAssets'
import { loadSkia } from '../../../dev/node/skia'
import {
  createScene,
  getRelativeDifference,
} from '../../../test/support/scenes'
import { HOME_CAMERA } from '../camera'
import type { Geometry } from '../primitives'
import type { Scene } from '../scene'
import { packColor, packOpaqueColor } from '../toolkit/colors'
import {
  createGridMesh,
  createPath,
  createRibbonBuilder,
  createSpriteBuilder,
  setMeshPoint,
} from '../toolkit/points'
import { createRectangle } from '../toolkit/shapes'
import { soundRings } from '../visualizations/soundRings'
import { loadSceneFonts } from './fonts'
import { createRenderer, type FrameOptions } from './renderer'

const SIZE = 96
const CENTER = SIZE / 2
const RED = packColor([1, 0, 0], 1.5)
const BIRTH_MS = 2_000
const END_MS = 10_000

const skia = await loadSkia()
const renderer = createRenderer(skia, await loadSceneFonts(skia, { readAsset }))
const silence = createSoundAnalysis({ durationMs: END_MS, content: 'silence' })

function createGeometryScene(
  geometry: Geometry,
  { hasPaperBackground = false, sound = silence } = {}
) {
  const sculpture = {
    ...geometry,
    view: { yaw: 0, pitch: 0, roll: 0, distance: 10 },
    playheadPath: createPath(2, () => [-0.8, 0.8, 0]),
    previewGain: 0,
  }
  return createScene(
    { ...soundRings, hasPaperBackground, buildSculpture: () => sculpture },
    sound
  )
}

function drawPixels(
  scene: Scene,
  timeMs: number,
  options: Partial<FrameOptions> = {},
  camera = HOME_CAMERA
) {
  const surface = skia.Surface.Make(SIZE, SIZE)!
  const viewport = { width: SIZE, height: SIZE }
  renderer.drawFrame(surface.getCanvas(), scene, timeMs, camera, {
    viewport,
    grain: 0,
    bloom: 0,
    ...options,
  })
  const pixels = surface.makeImageSnapshot().readPixels()!
  surface.dispose()
  return pixels
}

function getPixel(pixels: ArrayLike<number>, x = CENTER, y = CENTER) {
  const i = 4 * (y * SIZE + x)
  return { red: pixels[i], green: pixels[i + 1], blue: pixels[i + 2] }
}

function createSquare(
  z: number,
  shape = createRectangle([-1, -1, 1, 1], RED, { birthMs: BIRTH_MS })
): Geometry {
  return {
    planes: [
      {
        origin: [0, 0, z],
        xAxis: [1, 0, 0],
        yAxis: [0, 1, 0],
        shapes: [shape],
      },
    ],
  }
}

function createRibbon(): Geometry {
  const builder = createRibbonBuilder()
  for (const x of [-1, -0.5, 0.5, 1])
    builder.addPoint(x, 0, 0, 6, RED, BIRTH_MS + x)
  return { ribbons: [builder.buildRibbons()] }
}

function createSprites(): Geometry {
  const builder = createSpriteBuilder()
  for (const x of [-1, 0, 1]) builder.addPoint(x, 0, 0, 20, RED, BIRTH_MS)
  return { sprites: [builder.buildSprites()] }
}

function createMesh(): Geometry {
  const mesh = createGridMesh(3, 3, {
    lighting: 'fold',
    isolinesPerStrip: 1,
    isolineShare: 0,
    sheen: 0,
  })
  for (let i = 0; i < 9; i++)
    setMeshPoint(mesh, i, (i % 3) - 1, Math.floor(i / 3) - 1, 0, RED, BIRTH_MS)
  return { meshes: [mesh] }
}

describe.each(
  Object.entries({
    ribbon: createRibbon(),
    sprite: createSprites(),
    mesh: createMesh(),
    plane: createSquare(0),
  })
)('a %s', (_, geometry) => {
  const scene = createGeometryScene(geometry)

  it('is hidden before its birth time', () => {
    expect(getPixel(drawPixels(scene, BIRTH_MS - 100)).red).toBeLessThan(20)
  })

  it('is visible after its birth time', () => {
    expect(getPixel(drawPixels(scene, BIRTH_MS + 100)).red).toBeGreaterThan(40)
  })
})

describe('drawFrame', () => {
  const square = createGeometryScene(createSquare(0))

  it('draws the same pixels whatever was drawn before', () => {
    const scene = createGeometryScene(createMesh(), {
      sound: createSoundAnalysis(),
    })
    const expected = drawPixels(scene, 5_000, { grain: 1 })
    drawPixels(scene, 9_000, { detail: 0.5 }, { ...HOME_CAMERA, yaw: 1 })
    expect(drawPixels(scene, 5_000, { grain: 1 })).toEqual(expected)
  })

  it('draws a scene again after releaseScene', () => {
    const expected = drawPixels(square, END_MS)
    renderer.releaseScene(square)
    expect(drawPixels(square, END_MS)).toEqual(expected)
  })

  it('frames the sculpture in the subject rectangle', () => {
    const pixels = drawPixels(square, END_MS, {
      subject: { x: 0, y: 0, width: SIZE, height: CENTER },
    })
    expect(getPixel(pixels, CENTER, 24).red).toBeGreaterThan(150)
    expect(getPixel(pixels, CENTER, 60).red).toBeLessThan(20)
  })

  it('spreads light past the geometry with bloom', () => {
    const [without, withBloom] = [0, 1].map(
      (bloom) => getPixel(drawPixels(square, END_MS, { bloom }), 5).red
    )
    expect(withBloom).toBeGreaterThan(without + 10)
  })

  it('draws the nearer opaque plane from either side', () => {
    const planes = (
      [
        [1, 0, 0],
        [0, 0, 1],
      ] as [number, number, number][]
    ).flatMap(
      (color, i) =>
        createSquare(
          0.2 - 0.4 * i,
          createRectangle([-1, -1, 1, 1], packOpaqueColor(color), {
            isOpaque: true,
          })
        ).planes!
    )
    const scene = createGeometryScene({ planes })
    expect(getPixel(drawPixels(scene, END_MS)).red).toBe(255)
    expect(
      getPixel(drawPixels(scene, END_MS, {}, { ...HOME_CAMERA, yaw: Math.PI }))
        .blue
    ).toBe(255)
  })

  it('absorbs light on paper', () => {
    const pixel = getPixel(
      drawPixels(
        createGeometryScene(createSquare(0), { hasPaperBackground: true }),
        END_MS
      )
    )
    expect(pixel.red).toBeLessThan(100)
    expect(pixel.green).toBeGreaterThan(200)
  })

  it('shows one loud frame of a ten-minute sound at the playhead', () => {
    const [quiet, loud] = [-100, -20].map((levelDb) => {
      const sound = createSoundAnalysis({
        durationMs: 600_000,
        content: 'silence',
      })
      sound.frames.rmsDb[30_000] = levelDb
      const geometry = createSquare(0, createRectangle([-1, -1, 1, 1], 0))
      return drawPixels(
        createGeometryScene(geometry, { sound }),
        300_000
      ).filter((_, i) => i % 4 === 0)
    })
    expect(getRelativeDifference(quiet, loud)).toBeGreaterThan(0.01)
  })
})
