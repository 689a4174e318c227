import { expect, test } from 'vitest'

import type { TranscriptLine } from '@/domain/transcript'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { createWords } from '../../../test/support/transcriptWords'
import { loadSceneFonts } from '../draw/fonts'
import { getLegendHeight } from '../draw/overlay'
import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from '../draw/skia'
import type { Scene } from '../scene'
import { createSubtitleCues } from './cues'
import { createSubtitleRenderer } from './subtitleRenderer'

/** Frames are drawn at a third of their reference size. */
const SCALE = 1 / 3
const PORTRAIT = { width: 720, height: 1280 }
const SENTENCE = 'Fewer words than before but with the same music'
const THIRTY_WORDS =
  'Whenever somebody mumbles, we would welcome many more wonderful memories '
    .repeat(3)
    .trim()
const [RED, GREEN] = [0, 1]

const {
  graphics: { skia },
  bundledAssets,
} = await createFakeServices()
const fonts = await loadSceneFonts(skia, bundledAssets)

/** Spoken words are red and the others green. Returns the pixels of a channel, in reference units. */
function drawText(
  text: string,
  timeMs: number,
  frame = PORTRAIT,
  legendEntryCount = 0
) {
  const [width, height] = [frame.width * SCALE, frame.height * SCALE].map(
    Math.round
  )
  const scene = {
    backgroundColor: '#000000',
    style: 'glow',
    overlay: legendEntryCount > 0 ? { legend: Array(legendEntryCount) } : null,
  } as Scene
  const line = { words: createWords(text), speakerIndex: 1 } as TranscriptLine
  const cues = createSubtitleCues([line], { startMs: 0, endMs: 60_000 })
  const surface = skia.Surface.Make(width, height)!
  const canvas = surface.getCanvas()
  canvas.clear(skia.Color('#000000'))
  const track = {
    cues,
    spokenColors: ['#0000FF', '#FF0000'],
    unspokenColor: '#00FF00',
  }
  createSubtitleRenderer(skia, fonts).drawSubtitles(
    canvas,
    scene,
    track,
    timeMs,
    { width, height }
  )
  const pixels = canvas.readPixels(0, 0, {
    width,
    height,
    colorType: COLOR_RGBA_8888,
    alphaType: ALPHA_PREMULTIPLIED,
  })!
  surface.dispose()
  return (...channels: number[]) =>
    Array.from({ length: width * height }, (_, index) => index)
      .filter((index) =>
        channels.some((channel) => pixels[4 * index + channel] > 80)
      )
      .map((index) => ({
        x: (index % width) / SCALE,
        y: Math.floor(index / width) / SCALE,
      }))
}

function getBounds(points: { x: number; y: number }[]) {
  expect(points).not.toEqual([])
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)]
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  }
}

test.each([
  { width: 720, height: 1280, side: 100, bottom: 310 },
  { width: 720, height: 720, side: 72, bottom: 56 },
  { width: 1280, height: 720, side: 72, bottom: 56 },
])('thirty words stay inside the safe margins of $width x $height', (frame) => {
  for (const timeMs of [100, 3_000, 6_000, 8_900]) {
    const { left, right, bottom } = getBounds(
      drawText(THIRTY_WORDS, timeMs, frame)(RED, GREEN)
    )
    expect(Math.min(left, frame.width - right)).toBeGreaterThanOrEqual(
      frame.side - 1 / SCALE
    )
    expect(frame.height - bottom).toBeGreaterThanOrEqual(frame.bottom)
  }
})

test('one long word is broken inside the margins', () => {
  const { left, right } = getBounds(drawText('W'.repeat(50), 100)(RED))
  expect(Math.min(left, 720 - right)).toBeGreaterThanOrEqual(100 - 1 / SCALE)
})

test('two rows have similar widths', () => {
  const points = drawText(SENTENCE, 100)(RED, GREEN)
  const [upper, lower] = [
    points.filter(({ y }) => y < 930),
    points.filter(({ y }) => y >= 930),
  ].map(getBounds)
  expect(Math.abs(upper.left - lower.left)).toBeLessThan(50)
})

test("spoken words take their speaker's color", () => {
  const getPoints = drawText('first second', 100)
  expect(getBounds(getPoints(RED)).right).toBeLessThan(
    getBounds(getPoints(GREEN)).left
  )
})

test('nothing is written after the last cue', () => {
  expect(drawText('hello', 5_000)(RED, GREEN)).toEqual([])
})

test('the text clears an Instrument legend of eight entries', () => {
  const { bottom } = getBounds(
    drawText(SENTENCE, 100, { width: 720, height: 720 }, 8)(RED, GREEN)
  )
  expect(bottom).toBeLessThan(720 - getLegendHeight(8, 720))
})

test('an Arabic line starts on the right', () => {
  const getPoints = drawText('حديث في Paris', 400)
  expect(getBounds(getPoints(RED)).left).toBeGreaterThan(
    getBounds(getPoints(GREEN)).right
  )
})
