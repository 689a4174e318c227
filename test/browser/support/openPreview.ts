import { randomUUID } from 'node:crypto'
import { join } from 'node:path'

import type { Page, Request, WebSocket } from 'playwright-core'
import { expect, inject, onTestFinished } from 'vitest'

import { launchChromium } from '../../../dev/node/chromium'

/** Small, because WebGL runs on the CPU. */
const VIEWPORT = { width: 360, height: 640 }
const DEVICE_SCALE_FACTOR = 0.5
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
 * Opens the app on a new library. It reports a screen reader, so that the
 * Viewer's controls never hide. The test fails if the page throws or connects
 * to another origin.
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
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    locale: 'en-US',
  })
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)

  const previewUrl = inject('previewUrl')
  const problems: string[] = []
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message))
  function checkOrigin(connection: Request | WebSocket): void {
    const { origin } = new URL(connection.url().replace(/^ws/, 'http'))
    if (![previewUrl, 'null'].includes(origin))
      problems.push(`Request to ${connection.url()}`)
  }
  page.on('request', checkOrigin)
  page.on('websocket', checkOrigin)
  onTestFinished(async () => {
    await browser.close()
    expect(problems).toEqual([])
  })

  const library = randomUUID()
  const appUrl = `${previewUrl}/app.html?screen-reader&library=${library}`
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

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button'
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click()
}
