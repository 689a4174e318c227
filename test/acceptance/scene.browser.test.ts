import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { PALETTES } from '@/rendering/palettes'

import { openPreview, pressControl } from '../browser/support/openPreview'
import {
  getColorFraction,
  getLitFraction,
  isSameImage,
  type SceneImage,
  waitForScene,
  waitForStillScene,
} from './support/sceneImage'
import {
  dragScene,
  getScrubber,
  openPausedSound,
  playToEnd,
  seekTo,
  selectOptions,
} from './support/viewerPage'

const FIFTH_PALETTE = PALETTES[4]
const MIN_SCULPTURE_FRACTION = 0.03
const MIN_COLOR_FRACTION = 0.003
/** The early frame is a close-up, so it is already well lit. */
const MIN_GROWTH_RATIO = 1.3

async function waitForDifferentScene(page: Page, previous: SceneImage) {
  await waitForScene(
    page,
    'has changed',
    (image) => !isSameImage(image, previous)
  )
  return waitForStillScene(page)
}

function hasColor(image: SceneImage, color: string) {
  return getColorFraction(image, color) > MIN_COLOR_FRACTION
}

// openPreview fails any test that connects to another origin.
test('check 1: a fresh install shows three examples, and one plays offline', async () => {
  const { page } = await openPreview()

  await page.getByText('No sounds yet').waitFor()
  const examples = page.getByRole('button', { name: ', Example,' })
  expect(await examples.count()).toBe(3)

  await examples.first().click()
  await page.getByRole('button', { name: 'Pause' }).waitFor()
  await getScrubber(page).getByText('0:00').waitFor({ state: 'detached' })
  const firstImage = await waitForScene(
    page,
    'is lit',
    (image) => getLitFraction(image) > 0
  )
  await waitForScene(page, 'moves', (image) => !isSameImage(image, firstImage))
})

test('check 7: Sound Rings grows, stays after the end and can be orbited', async () => {
  const { page } = await openPreview()
  await openPausedSound(page, 'Two voices')
  await selectOptions(page, /^Visualization/, 'Sound Rings')
  await seekTo(page, 0.1)
  const earlyImage = await waitForStillScene(page)

  await playToEnd(page)
  const finishedImage = await waitForDifferentScene(page, earlyImage)
  expect(getLitFraction(finishedImage)).toBeGreaterThan(
    MIN_GROWTH_RATIO * getLitFraction(earlyImage)
  )

  await dragScene(page, 80, 80)
  const orbitedImage = await waitForDifferentScene(page, finishedImage)
  expect(getLitFraction(orbitedImage)).toBeGreaterThan(MIN_SCULPTURE_FRACTION)
})

test('check 8: palette 5, Instrument and pitch to height show in the scene and are restored', async () => {
  const { page, restartApp } = await openPreview()
  await openPausedSound(page, 'Night piano')
  await selectOptions(page, /^Visualization/, 'Sound Rings')
  await playToEnd(page)
  const [paletteColor] = FIFTH_PALETTE.speakerColors
  expect(hasColor(await waitForStillScene(page), paletteColor)).toBe(false)

  await selectOptions(page, 'Look', 'Gilt')
  const glowImage = await waitForStillScene(page)
  expect(hasColor(glowImage, paletteColor)).toBe(true)

  await selectOptions(page, 'Look', 'Instrument')
  const instrumentImage = await waitForDifferentScene(page, glowImage)

  await pressControl(page, 'Mappings')
  await page
    .getByRole('combobox', { name: 'Feature that drives Height' })
    .selectOption('Pitch')
  await pressControl(page, 'Done')
  const mappedImage = await waitForDifferentScene(page, instrumentImage)

  await pressControl(page, 'Back')
  await restartApp()
  await openPausedSound(page, 'Night piano')
  await playToEnd(page)
  await waitForScene(page, 'is restored', (image) =>
    isSameImage(image, mappedImage)
  )
})

test('check 9: a layer animates in its own colors until it is removed', async () => {
  const { page } = await openPreview()
  await openPausedSound(page, 'Night piano')
  await selectOptions(page, /^Visualization/, 'Sound Rings')
  await selectOptions(page, 'Look', 'Gilt')
  const [soundColor] = FIFTH_PALETTE.speakerColors
  const [layerColor] = FIFTH_PALETTE.layerColors

  // Selecting a layer starts playback.
  await selectOptions(page, 'Layer', 'Read aloud')
  await pressControl(page, 'Pause')
  await seekTo(page, 0.01)
  const startImage = await waitForStillScene(page)
  await pressControl(page, 'Play')
  await waitForScene(page, 'grows in both colors', (image) =>
    [soundColor, layerColor].every(
      (color) =>
        getColorFraction(image, color) >
        getColorFraction(startImage, color) + MIN_COLOR_FRACTION
    )
  )

  await pressControl(page, 'Layer on')
  await pressControl(page, 'Remove layer')
  await waitForScene(
    page,
    'has only the color of the sound',
    (image) => hasColor(image, soundColor) && !hasColor(image, layerColor)
  )
})
