import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { dirname } from 'node:path'
import { buffer } from 'node:stream/consumers'

import { build } from 'esbuild'
import express from 'express'

import type { Result } from '@/domain/result'
import type { SoundAnalysis } from '@/domain/sound'
import type { EncodingSession } from '@/services/media'

import { launchChromium } from '../node/chromium'
import { BUNDLED_ASSET_DIRECTORY, PROJECT_ROOT } from '../node/projectPaths'
import { createVideoEncoder } from '../node/videoEncoder'
import { encodeAnalysis } from './analysisCodec'
import { CANVASKIT_PATH, PAGE_BUILD_OPTIONS } from './bundle'
import type { VideoTask } from './videoProtocol'

async function bundlePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['dev/render/videoPage.ts'],
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    write: false,
    ...PAGE_BUILD_OPTIONS,
  })
  return outputFiles[0].text
}

/** Serves the page its inputs and `session`, on a free loopback port. */
async function startServer(
  analyses: SoundAnalysis[],
  session: EncodingSession,
  onFrame: () => void
): Promise<Server> {
  const server = express()
    .get('/', (_, response) => response.send('<!doctype html>'))
    .get('/sounds/:index', ({ params }, response) =>
      response.send(encodeAnalysis(analyses[Number(params.index)]))
    )
    .post('/encoder/frame', async (request, response) => {
      response.json(await session.appendFrame(await buffer(request)))
      onFrame()
    })
    .post('/encoder/finish', async (_, response) =>
      response.json(await session.finish())
    )
    .use('/assets', express.static(BUNDLED_ASSET_DIRECTORY))
    .use(express.static(dirname(CANVASKIT_PATH)))
    .listen(0, '127.0.0.1')
  await once(server, 'listening')
  return server
}

async function runPage(server: Server, task: VideoTask): Promise<Result> {
  const script = await bundlePage()
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    await page.goto(
      `http://127.0.0.1:${(server.address() as AddressInfo).port}`
    )
    await page.evaluate(script)
    return await page.evaluate((input) => window.renderVideo(input), task)
  } finally {
    await browser.close()
  }
}

/** `analyses` match `task.request.wavPaths`. A failure leaves no file. */
export async function renderVideo(
  analyses: SoundAnalysis[],
  task: VideoTask,
  onProgress: (fraction: number) => void = () => {}
): Promise<Result> {
  const started = await createVideoEncoder().startEncoding({
    ...task.request,
    pixelFormat: 'rgba',
  })
  if (!started.ok) return started
  let frameCount = 0
  const server = await startServer(analyses, started.value, () =>
    onProgress(++frameCount / task.request.frameCount)
  )
  let result: Result | undefined
  try {
    result = await runPage(server, task)
    return result
  } finally {
    server.close()
    if (!result?.ok) await started.value.cancel()
  }
}
