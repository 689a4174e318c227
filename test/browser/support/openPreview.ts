import { randomUUID } from 'node:crypto'
import { join } from 'node:path'

import type { Page } from 'playwright-core'
import { expect, inject, onTestFinished } from 'vitest'

import { launchChromium } from '../../../dev/node/chromium'

/** Small, because WebGL runs on the CPU. */
const VIEWPORT = { width: 360, height: 640 }
const ACTION_TIMEOUT_MS = 60_000

export interface PreviewOptions {
  /** Keys of `SCENARIOS`. */
  scenarios?: string[]
  /** A WAV file that the microphone plays in a loop; a beep by default. */
  microphoneWavPath?: string
}

export interface Preview {
  page: Page
  /** Holds the app's `library/` and `cache/` directories. */
  dataDirectory: string
  /** Starts the app again on the same library, without the scenarios. */
  restartApp(): Promise<void>
}

/**
 * Opens the app on a new library. The test fails if the page throws or
 * requests another origin.
 */
export async function openPreview({
  scenarios = [],
  microphoneWavPath,
}: PreviewOptions = {}): Promise<Preview> {
  const browser = await launchChromium([
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    ...(microphoneWavPath
      ? [`--use-file-for-fake-audio-capture=${microphoneWavPath}`]
      : []),
  ])
  const page = await browser.newPage({ viewport: VIEWPORT, locale: 'en-US' })
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)

  const previewUrl = inject('previewUrl')
  const problems: string[] = []
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message))
  page.on('request', (request) => {
    const { origin } = new URL(request.url())
    if (![previewUrl, 'null'].includes(origin))
      problems.push(`Request to ${request.url()}`)
  })
  onTestFinished(async () => {
    await browser.close()
    expect(problems).toEqual([])
  })

  const library = randomUUID()
  const appUrl = `${previewUrl}/app.html?library=${library}`
  await page.goto(
    scenarios.length > 0 ? `${appUrl}&scenario=${scenarios.join(',')}` : appUrl
  )
  return {
    page,
    dataDirectory: join(inject('previewDataDirectory'), library),
    restartApp: async () => void (await page.goto(appUrl)),
  }
}

/** Presses the Library's Import button and picks `filePath`. */
export async function pickFileToImport(
  page: Page,
  filePath: string
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import' }).click(),
  ])
  await chooser.setFiles(filePath)
}
