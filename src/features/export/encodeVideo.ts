import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { EncodingRequest, EncodingSession } from '@/services/media'
import type { Services } from '@/services/Services'
import type { AppLifecycle } from '@/services/system'
import type { TaskOptions } from '@/services/task'

import type { PaintFrame } from './framePainter'
import { createSurface, readPixels } from './frameSurface'

/** A timer waits for the next display frame, so the loop yields only periodically. */
const YIELD_INTERVAL_MS = 200

export type EncodingServices = Pick<
  Services,
  'appLifecycle' | 'graphics' | 'videoEncoder'
>

/** Frame `n` shows the time `audioRange.startMs + n * 1000 / fps`. */
export type VideoRequest = Omit<EncodingRequest, 'pixelFormat'>

/** Also resolves when `signal` aborts. */
function waitForForeground(
  appLifecycle: AppLifecycle,
  signal: AbortSignal | undefined
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribeToForeground(stopWaiting)
    signal?.addEventListener('abort', stopWaiting)
    function stopWaiting(): void {
      unsubscribe()
      signal?.removeEventListener('abort', stopWaiting)
      resolve()
    }
  })
}

/** Draws each frame while the encoder consumes the previous one. */
async function appendFrames(
  { appLifecycle, graphics }: EncodingServices,
  session: EncodingSession,
  { width, height, fps, frameCount, audioRange }: VideoRequest,
  paintFrame: PaintFrame,
  { onProgress, signal }: TaskOptions
): Promise<Result> {
  const size = { width, height }
  const surface = createSurface(graphics, size)
  const canvas = surface.getCanvas()
  const buffers: Uint8Array[] = []
  let appending: Promise<Result> = Promise.resolve(createSuccess(undefined))
  let nextYieldMs = 0
  try {
    for (let index = 0; index < frameCount;) {
      if (signal?.aborted) return createFailure('cancelled')
      if (!appLifecycle.isInForeground()) {
        await waitForForeground(appLifecycle, signal)
        continue
      }
      paintFrame(canvas, audioRange.startMs + (index * 1000) / fps, size)
      const pixels = readPixels(graphics, canvas, size, buffers[index % 2])
      buffers[index % 2] = pixels

      const appended = await appending
      if (!appended.ok) return appended
      // iOS discards GPU work in the background, so this frame is drawn again.
      if (!appLifecycle.isInForeground()) continue
      appending = session.appendFrame(pixels)
      onProgress?.(index / frameCount)
      index++

      if (performance.now() >= nextYieldMs) {
        await new Promise((resolve) => setTimeout(resolve))
        nextYieldMs = performance.now() + YIELD_INTERVAL_MS
      }
    }
    return await appending
  } finally {
    // The session accepts no other call until the pending frame is consumed.
    await appending.catch(() => undefined)
    surface.dispose()
  }
}

/**
 * The export loop. It pauses while the app is in the background, never
 * rejects, and leaves no file unless it succeeds.
 */
export async function encodeVideo(
  services: EncodingServices,
  request: VideoRequest,
  paintFrame: PaintFrame,
  options: TaskOptions = {}
): Promise<Result> {
  let session: EncodingSession | undefined
  let result: Result
  try {
    const started = await services.videoEncoder.startEncoding({
      ...request,
      pixelFormat: services.graphics.surfacePixelFormat,
    })
    if (!started.ok) return started
    session = started.value
    result = await appendFrames(services, session, request, paintFrame, options)
    if (result.ok) result = await session.finish()
  } catch (error) {
    result = createFailure('encoding_failed', String(error))
  }
  if (options.signal?.aborted) result = createFailure('cancelled')
  if (result.ok) options.onProgress?.(1)
  else await session?.cancel().catch(() => undefined)
  return result
}
