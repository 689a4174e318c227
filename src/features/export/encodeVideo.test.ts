import { expect, test, vi } from 'vitest'

import { createBlankGraphics } from '../../../dev/fakes/blankGraphics'
import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/fakes/fakeServices'
import { getValue } from '../../../dev/support/resultValue'
import { encodeVideo, type VideoRequest } from './encodeVideo'

const REQUEST: VideoRequest = {
  outputPath: '/cache/video.mp4',
  width: 8,
  height: 8,
  fps: 50,
  frameCount: 50,
  videoBitrate: 1_000_000,
  wavPaths: [],
  audioRange: { startMs: 2_000, endMs: 3_000 },
}
const FRAME_TIMES_MS = Array.from(
  { length: 50 },
  (_, index) => 2_000 + 20 * index
)

/** Starts the loop; `onPaint` runs before frame 20 is first read back. */
async function startLoop(
  onPaint: (
    services: FakeServices,
    controller: AbortController
  ) => void = () => {}
) {
  const services = await createFakeServices()
  services.graphics = createBlankGraphics(services.graphics)
  const controller = new AbortController()
  const timesMs: number[] = []
  const result = encodeVideo(
    services,
    {
      ...REQUEST,
      outputPath: `${services.fileSystem.cacheDirectory}/video.mp4`,
    },
    (_, timeMs) => {
      if (timesMs.push(timeMs) === 21) onPaint(services, controller)
    },
    { signal: controller.signal }
  )
  return { ...services.controls, controller, timesMs, result }
}

test('frame n shows the start of the trim plus n frame durations', async () => {
  const { result, timesMs } = await startLoop()
  getValue(await result)
  expect(timesMs).toEqual(FRAME_TIMES_MS)
})

test('nothing is drawn in the background', async () => {
  const { timesMs, calls } = await startLoop(({ controls }) =>
    controls.foreground.emit(false)
  )
  await vi.waitUntil(() => timesMs.length > 20)
  await new Promise((resolve) => setTimeout(resolve, 20))
  expect([timesMs.length, calls.encodings[0].appendedFrameCount]).toEqual([
    21, 20,
  ])
})

test('the frame that backgrounding overtook is drawn again on return', async () => {
  const { result, timesMs, foreground } = await startLoop(({ controls }) =>
    controls.foreground.emit(false)
  )
  await vi.waitUntil(() => timesMs.length > 20)
  foreground.emit(true)
  getValue(await result)
  expect(timesMs).toEqual([
    ...FRAME_TIMES_MS.slice(0, 21),
    ...FRAME_TIMES_MS.slice(20),
  ])
})

test('a paused loop can be cancelled', async () => {
  const { result, timesMs, controller } = await startLoop(({ controls }) =>
    controls.foreground.emit(false)
  )
  await vi.waitUntil(() => timesMs.length > 20)
  controller.abort()
  expect(await result).toMatchObject({ errorCode: 'cancelled' })
})

test('cancelling stops at the current frame', async () => {
  const { result, timesMs } = await startLoop((_, controller) =>
    controller.abort()
  )
  await result
  expect(timesMs).toHaveLength(21)
})

test('a drawing error is a failure, not a rejection', async () => {
  const { result } = await startLoop(() => {
    throw new Error('Out of GPU memory')
  })
  expect(await result).toMatchObject({ errorCode: 'encoding_failed' })
})

test('any number of frames passes through two buffers', async () => {
  const services = await createFakeServices()
  const buffers = new Set<Uint8Array>()
  const success = { ok: true, value: undefined } as const
  const session = {
    appendFrame: async (pixels: Uint8Array) => (buffers.add(pixels), success),
    finish: async () => success,
    cancel: async () => {},
  }
  services.graphics = createBlankGraphics(services.graphics)
  services.videoEncoder = {
    startEncoding: async () => ({ ok: true, value: session }),
  }
  getValue(
    await encodeVideo(services, { ...REQUEST, frameCount: 36_000 }, () => {})
  )
  expect(buffers.size).toBe(2)
})

test('a BGRA surface is read in BGRA', async () => {
  const services = await createFakeServices()
  const graphics = { ...services.graphics, surfacePixelFormat: 'bgra' as const }
  const canvas = { readPixels: vi.fn(() => new Uint8Array(8 * 8 * 4)) }
  vi.spyOn(graphics.skia.Surface, 'MakeOffscreen').mockReturnValueOnce({
    getCanvas: () => canvas,
    dispose() {},
  } as never)
  await encodeVideo(
    { ...services, graphics },
    { ...REQUEST, frameCount: 1 },
    () => {}
  )
  expect(services.controls.calls.encodings[0].pixelFormat).toBe('bgra')
  expect(canvas.readPixels).toHaveBeenCalledWith(
    0,
    0,
    expect.objectContaining({ colorType: 6 }),
    undefined
  )
})
