/** Operates the Viewer in the browser. */
import type { Locator, Page } from 'playwright-core'

import { pressControl } from '../../browser/support/openPreview'

export function getScrubber(page: Page): Locator {
  return page.getByRole('slider', { name: 'Playback position' })
}

/** Opens a sound from the Library and pauses it. */
export async function openPausedSound(
  page: Page,
  title: string
): Promise<void> {
  await pressControl(page, new RegExp(`^${title},`))
  await pressControl(page, 'Pause')
}

/** Clicks the scrubber at `fraction` of its width. */
export async function seekTo(page: Page, fraction: number): Promise<void> {
  const scrubber = getScrubber(page)
  const { width, height } = (await scrubber.boundingBox())!
  await scrubber.click({ position: { x: fraction * width, y: height / 2 } })
}

/** Plays the last moment of a paused sound. */
export async function playToEnd(page: Page): Promise<void> {
  await seekTo(page, 0.97)
  await pressControl(page, 'Play')
  await page.getByRole('button', { name: 'Replay' }).waitFor()
}

/** Opens a sheet, selects `optionNames` in it and closes it. */
export async function selectOptions(
  page: Page,
  sheetName: string | RegExp,
  ...optionNames: string[]
): Promise<void> {
  await pressControl(page, sheetName)
  for (const name of optionNames) await pressControl(page, name, 'radio')
  await pressControl(page, 'Done')
}

export async function dragScene(
  page: Page,
  distanceX: number,
  distanceY: number
): Promise<void> {
  const { width, height } = page.viewportSize()!
  await page.mouse.move(width / 2, height / 2)
  await page.mouse.down()
  await page.mouse.move(width / 2 + distanceX, height / 2 + distanceY, {
    steps: 4,
  })
  await page.mouse.up()
}
