import { join } from 'node:path'

import { execa } from 'execa'
import { expect, test } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import { encodeVideo, type VideoRequest } from '@/features/export/encodeVideo'
import {
  type PaintFrame,
  withFramePainter,
} from '@/features/export/framePainter'
import { createSurface, readPixels } from '@/features/export/frameSurface'
import { getVideoFormat } from '@/features/export/videoFormat'
import { getSceneFonts } from '@/features/scene/sceneFonts'
import { i18n } from '@/i18n'
import { buildScene, PALETTES } from '@/rendering'

import { createFakeServices } from '../../dev/fakes/fakeServices'
import { getValue } from '../../dev/support/resultValue'
import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { createSilentWav, encodeWav } from '../../dev/support/wav'
import { analyzeFile } from '../../dev/node/analyzeFile'
import { createVideoEncoder } from '../../dev/node/videoEncoder'
import { createTemporaryFile } from '../support/mediaFiles'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import { SMALLEST_OPTIONS } from '../support/videoSource'

const SAMPLE_RATE = 48_000
const services = await createFakeServices({
  videoEncoder: createVideoEncoder(),
})
const { graphics } = services
const { skia } = graphics
const texts = i18n.getFixedT(null, 'scene')

/** Runs the app's loop into ffmpeg; by default three frames of 720 x 720. */
async function exportFile(
  paintFrame: PaintFrame,
  changes: Partial<VideoRequest> = {}
) {
  const outputPath = join(await createTemporaryDirectory(), 'video.mp4')
  const request = {
    ...getVideoFormat(SMALLEST_OPTIONS),
    frameCount: 3,
    outputPath,
    wavPaths: [
      await createTemporaryFile('silence.wav', createSilentWav(1_000)),
    ],
    audioRange: { startMs: 0, endMs: 100 },
    ...changes,
  }
  getValue(await encodeVideo(services, request, paintFrame))
  return outputPath
}

async function decodeFile(path: string, argumentText: string) {
  const { stdout } = await execa({
    encoding: 'buffer',
  })`ffmpeg -i ${path} ${argumentText.split(' ')} -`
  return stdout
}

function decodeFirstFrame(path: string) {
  return decodeFile(
    path,
    '-frames:v 1 -sws_flags accurate_rnd+full_chroma_int -f rawvideo -pix_fmt rgba'
  )
}

/** The largest difference of a channel of the pixel at `index` from `color`. */
function getColorError(pixels: Uint8Array, index: number, color: string) {
  const expected = [...skia.Color(color)]
  return Math.max(
    ...expected.map((value, channel) =>
      Math.abs(pixels[4 * index + channel] - 255 * value)
    )
  )
}

test('a click and its strike stay within one frame under a trim', async () => {
  const samples = new Float32Array(4 * SAMPLE_RATE)
  for (let i = 0; i < 240; i++)
    samples[2 * SAMPLE_RATE + i] = 0.8 * Math.cos(i / 3) * Math.exp(-i / 60)
  const filePath = await createTemporaryFile(
    'click.wav',
    encodeWav([samples], SAMPLE_RATE)
  )
  const { analysis, wavPath } = getValue(
    await analyzeFile(filePath, await createTemporaryDirectory(), {
      skipTranscript: true,
    })
  )
  const [strike] = buildScene({
    sound: analysis,
    viewState: DEFAULT_VIEW_STATE,
    texts,
  }).strikes

  const path = await exportFile(
    (canvas, timeMs) =>
      canvas.clear(skia.Color(timeMs >= strike.timeMs ? 'white' : 'black')),
    {
      width: 16,
      height: 16,
      fps: 60,
      frameCount: 60,
      wavPaths: [wavPath],
      audioRange: { startMs: 1_300, endMs: 2_300 },
    }
  )

  const levels = await decodeFile(
    path,
    '-vf scale=1:1 -f rawvideo -pix_fmt gray'
  )
  const audio = await decodeFile(path, `-ac 1 -ar ${SAMPLE_RATE} -f u8`)
  const strikeFrame = levels.findIndex((level) => level > 128)
  const clickFrame =
    (audio.findIndex((sample) => Math.abs(sample - 128) > 30) / SAMPLE_RATE) *
    60
  expect(clickFrame).toBeCloseTo(42, 0)
  expect(Math.abs(strikeFrame - Math.round(clickFrame))).toBeLessThanOrEqual(1)
})

test('every palette color survives within 3 of 255', async () => {
  const colors = PALETTES.flatMap((palette) => [
    palette.background,
    ...palette.speakerColors,
    ...palette.layerColors,
  ])
  const size = { width: 16 * colors.length, height: 16 }
  const paint = skia.Paint()
  const path = await exportFile((canvas) => {
    colors.forEach((color, index) => {
      paint.setColor(skia.Color(color))
      canvas.drawRect(skia.XYWHRect(16 * index, 0, 16, 16), paint)
    })
  }, size)

  const pixels = await decodeFirstFrame(path)
  const errors = colors.map((color, index) =>
    getColorError(pixels, 8 * size.width + 16 * index + 8, color)
  )
  expect(Math.round(Math.max(...errors))).toBeLessThanOrEqual(3)
})

test('a dark glow without grain gains no bands', async () => {
  const size = { width: 128, height: 128 }
  const sound = createSoundAnalysis({ durationMs: 4_000, content: 'silence' })
  const scene = buildScene({ sound, viewState: DEFAULT_VIEW_STATE, texts })
  const composition = {
    scene,
    grain: 0,
    bloom: 1,
    angle: null,
    subtitles: null,
    endingStartMs: null,
  }
  const surface = createSurface(graphics, size)
  // A part of a 720 x 720 frame, with its share of the bitrate.
  surface.getCanvas().translate(-120, -296)
  await withFramePainter(
    skia,
    await getSceneFonts(services),
    composition,
    async (paintFrame) =>
      paintFrame(surface.getCanvas(), 2_000, { width: 720, height: 720 })
  )
  const source = readPixels(graphics, surface.getCanvas(), size, undefined)
  const { videoBitrate } = getVideoFormat(SMALLEST_OPTIONS)
  const path = await exportFile(
    (canvas) => canvas.drawImage(surface.makeImageSnapshot(), 0, 0),
    {
      ...size,
      videoBitrate: videoBitrate * (128 / 720) ** 2,
    }
  )

  // A band is an area whose mean is off, whereas dither averages out.
  const decoded = await decodeFirstFrame(path)
  const blockErrors = new Float32Array(16 * 16)
  for (let index = 0; index < 128 * 128; index++) {
    const block =
      16 * Math.floor(index / 128 / 8) + Math.floor((index % 128) / 8)
    blockErrors[block] += (decoded[4 * index + 1] - source[4 * index + 1]) / 64
  }
  expect(Math.max(...blockErrors.map(Math.abs))).toBeLessThan(1)
})

test('1080 x 1080 has no discolored edge', async () => {
  const path = await exportFile(
    (canvas) => canvas.clear(skia.Color('#402060')),
    { width: 1080, height: 1080 }
  )

  const pixels = await decodeFirstFrame(path)
  const edgeIndexes = Array.from({ length: 1080 }, (_, i) => [
    1080 * i + 1079,
    1080 * 1079 + i,
  ]).flat()
  expect(pixels).toHaveLength(1080 * 1080 * 4)
  expect(
    Math.max(
      ...edgeIndexes.map((index) => getColorError(pixels, index, '#402060'))
    )
  ).toBeLessThanOrEqual(3)
})
