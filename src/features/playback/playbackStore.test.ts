import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import type { Playback, PlaybackStopReason } from '@/services/media'

import { createPlaybackStore } from './playbackStore'

const SOURCE = { wavPaths: ['/a.wav'], durationMs: 10_000 }
const LAYERED_SOURCE = { wavPaths: ['/a.wav', '/b.wav'], durationMs: 20_000 }

/** A playback whose clock moves only when a test sets `positionMs`. */
class ManualPlayback implements Playback {
  positionMs = 0
  isPlaying = false
  isClosed = false
  emitStop: (reason: PlaybackStopReason) => void = () => {}
  constructor(readonly wavPaths: string[]) {}
  async play(positionMs: number) {
    await new Promise((resolve) => setTimeout(resolve, 5))
    this.positionMs = positionMs
    this.isPlaying = true
  }
  pause() {
    this.isPlaying = false
  }
  getPositionMs() {
    return this.positionMs
  }
  subscribeToStop(listener: (reason: PlaybackStopReason) => void) {
    this.emitStop = listener
    return () => {}
  }
  async close() {
    this.isPlaying = false
    this.isClosed = true
  }
}

function createFixture() {
  const outputs: ManualPlayback[] = []
  const openPlayback = vi.fn(async (wavPaths: string[]) => {
    outputs.push(new ManualPlayback(wavPaths))
    return outputs[outputs.length - 1]
  })
  const { getState } = createPlaybackStore({ openPlayback })
  getState().setSource(SOURCE)
  return { getState, outputs, openPlayback }
}

async function createPlayingFixture(positionMs: number) {
  const fixture = createFixture()
  fixture.getState().play()
  await advanceTime()
  fixture.outputs[0].positionMs = positionMs
  return fixture
}

const advanceTime = (durationMs = 100) =>
  vi.advanceTimersByTimeAsync(durationMs)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('playback store', () => {
  it('follows the audio clock', async () => {
    const { getState } = await createPlayingFixture(1234)
    await advanceTime()
    expect(getState()).toMatchObject({ status: 'playing', positionMs: 1234 })
  })

  it('runs no timer while paused', async () => {
    const { getState } = await createPlayingFixture(1234)
    getState().pause()
    expect(vi.getTimerCount()).toBe(0)
  })

  it('stays silent if paused while audio is starting', async () => {
    const { getState, outputs } = createFixture()
    getState().play()
    await advanceTime(1)
    getState().pause()
    await advanceTime()
    expect(outputs[0].isPlaying).toBe(false)
  })

  it('reports the target of a seek before audio restarts', async () => {
    const { getState } = await createPlayingFixture(1000)
    getState().seek(7000)
    expect(getState().readClockMs()).toBe(7000)
  })

  it('restarts from 0 after the end', async () => {
    const { getState, outputs } = await createPlayingFixture(9990)
    outputs[0].emitStop('ended')
    getState().play()
    await advanceTime()
    expect(outputs[0]).toMatchObject({ isPlaying: true, positionMs: 0 })
  })

  it('pauses at the position of an interruption', async () => {
    const { getState, outputs } = await createPlayingFixture(4000)
    outputs[0].emitStop('interrupted')
    expect(getState()).toMatchObject({ status: 'paused', positionMs: 4000 })
  })

  it('resumes where a scrub during playback ends', async () => {
    const { getState, outputs } = await createPlayingFixture(1000)
    getState().scrub(3000)
    getState().scrub(6000)
    getState().endScrub()
    await advanceTime()
    expect(outputs[0]).toMatchObject({ isPlaying: true, positionMs: 6000 })
  })

  it('ends when a scrub passes the duration', () => {
    const { getState } = createFixture()
    getState().scrub(12_000)
    getState().endScrub()
    expect(getState()).toMatchObject({ status: 'ended', positionMs: 10_000 })
  })

  it('continues at the same position when a layer is added', async () => {
    const { getState, outputs } = await createPlayingFixture(4000)
    getState().setSource(LAYERED_SOURCE)
    await advanceTime()
    expect(outputs).toMatchObject([
      { isClosed: true },
      { wavPaths: LAYERED_SOURCE.wavPaths, isPlaying: true, positionMs: 4000 },
    ])
  })

  it('keeps the finished sculpture when a longer layer is added', () => {
    const { getState } = createFixture()
    getState().seek(SOURCE.durationMs)
    getState().setSource(LAYERED_SOURCE)
    expect(getState()).toMatchObject({ status: 'ended', positionMs: 20_000 })
  })

  it('closes an output that opens after release', async () => {
    const { getState, outputs } = createFixture()
    getState().play()
    getState().release()
    await advanceTime()
    expect(outputs).toMatchObject([{ isClosed: true, isPlaying: false }])
  })

  it('opens a new output to play after release', async () => {
    const { getState, outputs } = await createPlayingFixture(4000)
    getState().release()
    getState().play()
    await advanceTime()
    expect(outputs[1]).toMatchObject({ isPlaying: true, positionMs: 4000 })
  })

  it('reports an output that fails to open', async () => {
    const { getState, openPlayback } = createFixture()
    openPlayback.mockRejectedValueOnce(new Error('No audio session'))
    getState().play()
    await advanceTime()
    expect(getState()).toMatchObject({ status: 'paused', hasFailed: true })
  })

  it('plays on the attempt after a failure', async () => {
    const { getState, openPlayback, outputs } = createFixture()
    openPlayback.mockRejectedValueOnce(new Error('No audio session'))
    getState().play()
    await advanceTime()
    getState().play()
    await advanceTime()
    expect(outputs[0].isPlaying).toBe(true)
  })
})
