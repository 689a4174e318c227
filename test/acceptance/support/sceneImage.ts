/** Reads the Viewer's canvas in the browser. */
import { converter, type Hsv } from 'culori'
import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { expect } from 'vitest'

import { getRelativeDifference } from '../../support/scenes'

/** Downsampling averages out grain and the renderer's level of detail. */
const IMAGE_WIDTH = 60
const HIDE_CONTROLS_STYLE =
  '* { visibility: hidden !important } canvas { visibility: visible !important }'
const MIN_LIT_VALUE = 0.2
const MIN_COLORED_SATURATION = 0.3
const MAX_HUE_DIFFERENCE_DEGREES = 20
/** Images whose relative difference is below this show the same picture. */
const SAME_IMAGE_DIFFERENCE = 0.03
const POLL_OPTIONS = { timeout: 60_000, interval: 100 }

const convertToHsv = converter('hsv')

/** RGB bytes, row by row. */
export type SceneImage = Uint8Array

async function captureScene(page: Page): Promise<SceneImage> {
  const png = await page.screenshot({ style: HIDE_CONTROLS_STYLE })
  return sharp(png).resize(IMAGE_WIDTH).removeAlpha().raw().toBuffer()
}

/** Resolves to the first capture for which `isExpected` is true. */
export async function waitForScene(
  page: Page,
  description: string,
  isExpected: (image: SceneImage) => boolean
): Promise<SceneImage> {
  let image: SceneImage = new Uint8Array()
  await expect
    .poll(async () => isExpected((image = await captureScene(page))), {
      ...POLL_OPTIONS,
      message: `Expected a scene that ${description}`,
    })
    .toBe(true)
  return image
}

/** Resolves when three consecutive captures show the same lit picture. */
export function waitForStillScene(page: Page): Promise<SceneImage> {
  const images: SceneImage[] = []
  return waitForScene(page, 'is lit and still', (image) => {
    images.unshift(image)
    return (
      images.length >= 3 &&
      getLitFraction(image) > 0 &&
      images.slice(1, 3).every((previous) => isSameImage(previous, image))
    )
  })
}

export function isSameImage(a: SceneImage, b: SceneImage): boolean {
  return getRelativeDifference(a, b) < SAME_IMAGE_DIFFERENCE
}

function listPixels(image: SceneImage): Hsv[] {
  return Array.from({ length: image.length / 3 }, (_, index) => {
    const [r, g, b] = image.subarray(3 * index, 3 * index + 3)
    return convertToHsv({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 })
  })
}

/** The fraction of pixels that are clearly brighter than a dark background. */
export function getLitFraction(image: SceneImage): number {
  const pixels = listPixels(image)
  return pixels.filter(({ v }) => v > MIN_LIT_VALUE).length / pixels.length
}

/** The fraction of pixels that are lit and have the hue of `color`. */
export function getColorFraction(image: SceneImage, color: string): number {
  const expectedHue = convertToHsv(color)!.h!
  const pixels = listPixels(image)
  const matches = pixels.filter(
    ({ h = 0, s, v }) =>
      v > MIN_LIT_VALUE &&
      s > MIN_COLORED_SATURATION &&
      180 - Math.abs(Math.abs(h - expectedHue) - 180) <
        MAX_HUE_DIFFERENCE_DEGREES
  )
  return matches.length / pixels.length
}
