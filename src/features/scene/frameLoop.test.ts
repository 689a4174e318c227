import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFrameLoop, IDLE_TIMEOUT_MS, MIN_DETAIL } from './frameLoop'

const FRAME_60_HZ_MS = 1000 / 60

let pendingCallback: FrameRequestCallback | null
let nowMs: number

function runDisplayFrames(frameCount: number, intervalMs = FRAME_60_HZ_MS) {
  for (let index = 0; index < frameCount; index += 1) {
    const callback = pendingCallback
    pendingCallback = null
    nowMs += intervalMs
    callback?.(nowMs)
  }
}

function runUntilIdle() {
  runDisplayFrames(IDLE_TIMEOUT_MS / FRAME_60_HZ_MS + 3)
}

function startLoop(isAnimating: boolean) {
  const loop = createFrameLoop()
  const drawFrame = vi.fn<(detail: number) => boolean>(() => isAnimating)
  loop.start(drawFrame)
  return { loop, drawFrame }
}

beforeEach(() => {
  pendingCallback = null
  nowMs = 0
  vi.stubGlobal('requestAnimationFrame', (callback: FrameRequestCallback) => {
    pendingCallback = callback
    return 1
  })
  vi.stubGlobal('cancelAnimationFrame', () => (pendingCallback = null))
})
afterEach(() => void vi.unstubAllGlobals())

describe('frame loop', () => {
  it('draws a still picture once and then stops', () => {
    const { drawFrame } = startLoop(false)
    runUntilIdle()
    expect(drawFrame).toHaveBeenCalledOnce()
    expect(pendingCallback).toBeNull()
  })

  it('merges the requests of one display frame', () => {
    const { loop, drawFrame } = startLoop(false)
    runUntilIdle()
    loop.requestFrame()
    loop.requestFrame()
    runUntilIdle()
    expect(drawFrame).toHaveBeenCalledTimes(2)
  })

  it('ignores requests after stop', () => {
    const { loop, drawFrame } = startLoop(true)
    loop.stop()
    loop.requestFrame()
    runDisplayFrames(5)
    expect(drawFrame).not.toHaveBeenCalled()
  })

  it('draws 60 frames a second on a 120 Hz display', () => {
    const { drawFrame } = startLoop(true)
    runDisplayFrames(120, 1000 / 120)
    expect(drawFrame).toHaveBeenCalledTimes(60)
  })

  it('lowers detail while frames run late', () => {
    const { drawFrame } = startLoop(true)
    runDisplayFrames(30, 40)
    expect(drawFrame).toHaveBeenLastCalledWith(MIN_DETAIL)
  })

  it('restores detail once frames are on time', () => {
    const { drawFrame } = startLoop(true)
    runDisplayFrames(30, 40)
    runDisplayFrames(400)
    expect(drawFrame).toHaveBeenLastCalledWith(1)
  })

  it('does not count idle time as a late frame', () => {
    const { loop, drawFrame } = startLoop(false)
    runUntilIdle()
    loop.requestFrame()
    runDisplayFrames(1)
    expect(drawFrame).toHaveBeenLastCalledWith(1)
  })

  it('redraws in full detail when the picture becomes still', () => {
    const { drawFrame } = startLoop(true)
    runDisplayFrames(30, 40)
    drawFrame.mockReturnValue(false)
    runUntilIdle()
    expect(drawFrame).toHaveBeenLastCalledWith(1)
  })
})
