import { expect, test } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'
import {
  createRenderer,
  getDirectorCamera,
  loadSceneFonts,
  type Scene,
} from '@/rendering'
import { VISUALIZATIONS } from '@/rendering/visualizations/registry'

import { createRandom } from '../../dev/support/random'
import { getValue } from '../../dev/support/resultValue'
import { encodeWav } from '../../dev/support/wav'
import { analyzeFile } from '../../dev/node/analyzeFile'
import { readAsset } from '../../dev/node/bundledAssets'
import { loadSkia } from '../../dev/node/skia'
import { getFlashingFraction } from '../support/flashes'
import { createTemporaryFile } from '../support/mediaFiles'
import { createScene } from '../support/scenes'
import { createTemporaryDirectory } from '../support/temporaryDirectory'

const SAMPLE_RATE = 16_000
/** Over twice the rate of the hits. */
const FRAME_RATE = 24
const START_MS = 6_000
/** Each pixel is one sample point of the screen. */
const VIEWPORT = { width: 18, height: 32 }
/** WCAG's 0.006 steradians are 5.4 cm² at 30 cm, of a 7 x 15 cm screen. */
const MAX_FLASHING_FRACTION = 0.05

const skia = await loadSkia()
const renderer = createRenderer(skia, await loadSceneFonts(skia, { readAsset }))
let drumAnalysis: SoundAnalysis | undefined

/** Ten seconds of ten hits a second, each a decaying tone with noise. */
async function analyzeDrumHits() {
  const random = createRandom(1)
  const samples = new Float32Array(10 * SAMPLE_RATE).map((_, index) => {
    const ageSeconds = (index / SAMPLE_RATE) % 0.1
    const tone = Math.sin(2 * Math.PI * 180 * ageSeconds)
    return 0.4 * Math.exp(-ageSeconds / 0.015) * (tone + random(-1, 1))
  })
  const path = await createTemporaryFile(
    'drums.wav',
    encodeWav([samples], SAMPLE_RATE)
  )
  return getValue(
    await analyzeFile(path, await createTemporaryDirectory(), {
      skipTranscript: true,
    })
  ).analysis
}

function drawOneSecond(scene: Scene) {
  const surface = skia.Surface.Make(VIEWPORT.width, VIEWPORT.height)!
  const frames = Array.from({ length: FRAME_RATE + 1 }, (_, index) => {
    const timeMs = START_MS + (1000 * index) / FRAME_RATE
    renderer.drawFrame(
      surface.getCanvas(),
      scene,
      timeMs,
      getDirectorCamera(scene, timeMs),
      {
        viewport: VIEWPORT,
        grain: 0,
        bloom: 1,
      }
    )
    return surface.makeImageSnapshot().readPixels()!
  })
  surface.dispose()
  renderer.releaseScene(scene)
  return frames
}

test.each([
  [3, 0],
  [5, 1],
])(
  'a strobe of %i flashes a second has a flashing fraction of %i',
  (flashRate, expected) => {
    const frames = Array.from({ length: FRAME_RATE + 1 }, (_, index) =>
      new Uint8Array(4).fill(
        Math.floor((2 * flashRate * index) / FRAME_RATE) % 2 ? 120 : 0
      )
    )
    expect(getFlashingFraction(frames)).toBe(expected)
  }
)

test.each(Object.entries(VISUALIZATIONS))(
  '%s flashes at most three times a second on ten drum hits a second',
  async (_id, visualization) => {
    drumAnalysis ??= await analyzeDrumHits()

    const frames = drawOneSecond(createScene(visualization, drumAnalysis))

    expect(frames[0]).not.toEqual(frames[FRAME_RATE])
    expect(getFlashingFraction(frames)).toBeLessThan(MAX_FLASHING_FRACTION)
  }
)
