import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'

import type { AudioPlayer, Playback } from '@/services/media'
import { createStreamingPlayer } from '@/services/playback/createStreamingPlayer'
import type { FileSystem } from '@/services/storage'

import { createFakeAudioPlayer } from '../../dev/fakes/audio'
import { createFakeControls, type FakeControls } from '../../dev/fakes/controls'
import { createFakeFileSystem } from '../../dev/fakes/fileSystem'
import { createSilentWav } from '../../dev/support/wav'

const CLOCK_INTERVAL_MS = 10
/** The streaming player starts slightly after `play`. */
const START_TOLERANCE_MS = 100

/** The player of the phone and the preview, on an output that only has a clock. */
function createSilentStreamingPlayer(
  controls: FakeControls,
  fileSystem: FileSystem
): AudioPlayer {
  return createStreamingPlayer(fileSystem, () => ({
    getClockSeconds: () => Date.now() / 1000,
    createQueue: () => ({ enqueueChunk() {}, start() {}, stop() {} }),
    subscribeToInterruption: controls.audioInterruption.subscribe,
    async resume() {},
    async suspend() {},
    async close() {},
  }))
}

describe.each([
  ['fake', createFakeAudioPlayer],
  ['streaming', createSilentStreamingPlayer],
])('AudioPlayer: %s', (_name, createPlayer) => {
  let controls: FakeControls
  let playback: Playback
  let stopReasons: string[]

  function expectPositionNear(expectedMs: number) {
    expect(Math.abs(playback.getPositionMs() - expectedMs)).toBeLessThan(
      START_TOLERANCE_MS
    )
  }

  beforeEach(async () => {
    vi.useFakeTimers()
    controls = createFakeControls()
    setInterval(
      () => controls.audioClock.emit(CLOCK_INTERVAL_MS),
      CLOCK_INTERVAL_MS
    )
    const fileSystem = createFakeFileSystem(controls)
    const wavPaths = ['short', 'long'].map(
      (name) => `${fileSystem.libraryDirectory}/${name}.wav`
    )
    await fileSystem.writeFile(wavPaths[0], createSilentWav(2000))
    await fileSystem.writeFile(wavPaths[1], createSilentWav(5000))
    playback = await createPlayer(controls, fileSystem).openPlayback(wavPaths)
    stopReasons = []
    playback.subscribeToStop((reason) => stopReasons.push(reason))
    await playback.play(0)
    await vi.advanceTimersByTimeAsync(1000)
  })

  afterEach(() => void vi.useRealTimers())

  test('follows the clock', () => {
    expectPositionNear(1000)
  })

  test('seeks during playback', async () => {
    await playback.play(3000)
    await vi.advanceTimersByTimeAsync(500)
    expectPositionNear(3500)
  })

  test('holds its position while paused', async () => {
    playback.pause()
    await vi.advanceTimersByTimeAsync(1000)
    expectPositionNear(1000)
  })

  test('ends once, with the longest sound', async () => {
    await vi.advanceTimersByTimeAsync(5000)
    expect(stopReasons).toEqual(['ended'])
    expect(playback.getPositionMs()).toBe(5000)
  })

  test('reports an interruption', () => {
    controls.audioInterruption.emit()
    expect(stopReasons).toEqual(['interrupted'])
  })

  test('reports nothing after close', async () => {
    await playback.close()
    await vi.advanceTimersByTimeAsync(5000)
    expect(stopReasons).toEqual([])
  })
})
