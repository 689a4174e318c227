import type { SoundAnalysis } from '@/domain/sound'
import type { VisualizationId } from '@/domain/viewState'

import { readAsset } from '../node/bundledAssets'
import { launchChromium } from '../node/chromium'
import { encodeAnalysis } from './analysisCodec'
import {
  bundleWithVisualizations,
  CANVASKIT_PATH,
  PAGE_BUILD_OPTIONS,
} from './bundle'
import { PAGE_ORIGIN, type FrameRequest } from './protocol'

export interface RenderSession {
  /** Returns the id by which a `FrameRequest` refers to `analysis`. */
  addSound(analysis: SoundAnalysis): string
  /** Resolves to one PNG of the frames, left to right in rows. */
  drawFrames(frames: FrameRequest[], maxRowWidth?: number): Promise<Buffer>
}

/** Runs `action` with a page that can draw the visualizations `ids`, then closes it. */
export async function withRenderSession<Value>(
  ids: VisualizationId[],
  action: (session: RenderSession) => Promise<Value>
): Promise<Value> {
  const script = await bundleWithVisualizations(
    'dev/render/page',
    'startPage',
    ids,
    PAGE_BUILD_OPTIONS
  )
  const sounds: Uint8Array[] = []
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(message.text())
    })
    await page.route(`${PAGE_ORIGIN}/**`, async (route) => {
      const [, directory, ...rest] = new URL(
        route.request().url()
      ).pathname.split('/')
      if (directory === 'canvaskit.wasm') {
        return route.fulfill({ path: CANVASKIT_PATH })
      }
      if (directory === 'sounds') {
        return route.fulfill({ body: Buffer.from(sounds[Number(rest[0])]) })
      }
      if (directory === 'assets') {
        return route.fulfill({
          body: Buffer.from(await readAsset(rest.join('/'))),
        })
      }
      return route.fulfill({
        contentType: 'text/html',
        body: '<!doctype html>',
      })
    })
    await page.goto(PAGE_ORIGIN)
    await page.evaluate(script)

    return await action({
      addSound: (analysis) => String(sounds.push(encodeAnalysis(analysis)) - 1),
      async drawFrames(frames, maxRowWidth = Number.MAX_SAFE_INTEGER) {
        const png = await page.evaluate(
          async (input) =>
            (await window.renderPage).drawFrames(
              input.frames,
              input.maxRowWidth
            ),
          { frames, maxRowWidth }
        )
        return Buffer.from(png, 'base64')
      },
    })
  } finally {
    await browser.close()
  }
}
