import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { createWavHeader, type WavFormat } from '@/domain/wav'

import type { AudioChunk, AudioOutput } from './audioOutput'
import { createStreamingPlayer } from './createStreamingPlayer'

interface Sound extends WavFormat {
  seconds: number
}

interface RecordedQueue {
  chunks: AudioChunk[]
  startSeconds: number | null
  isStopped: boolean
}

const VOICE = { sampleRate: 8_000, channelCount: 1, seconds: 20 }
const LAYER = { sampleRate: 11_025, channelCount: 2, seconds: 3 }
const START_DELAY_MS = 50

/** Each sample is its index in the file, modulo the 16-bit range. */
function createWav(sound: Sound) {
  const sampleCount = sound.seconds * sound.sampleRate * sound.channelCount
  const samples = Int16Array.from({ length: sampleCount }, (_, index) => index)
  return Buffer.concat([
    createWavHeader(sound, samples.byteLength),
    new Uint8Array(samples.buffer),
  ])
}

async function openPlayback(sounds: Sound[]) {
  const files = sounds.map(createWav)
  const queues: RecordedQueue[] = []
  const output = {
    getClockSeconds: () => Date.now() / 1000,
    createQueue() {
      const queue: RecordedQueue = {
        chunks: [],
        startSeconds: null,
        isStopped: false,
      }
      queues.push(queue)
      return {
        enqueueChunk: (chunk) => queue.chunks.push(chunk),
        start: (startSeconds) => (queue.startSeconds = startSeconds),
        stop: () => (queue.isStopped = true),
      }
    },
    resume: vi.fn(async () => {}),
    suspend: vi.fn(async () => {}),
    close: vi.fn(async () => {}),
    subscribeToInterruption: vi.fn(
      (listener: () => void) => () => void listener
    ),
  } satisfies AudioOutput
  const readFileRange = vi.fn(
    async (path: string, offset: number, length: number) =>
      files[Number(path)].subarray(offset, offset + length)
  )
  const playback = await createStreamingPlayer(
    { readFileRange },
    () => output
  ).openPlayback(files.map((_, index) => String(index)))
  const onStop = vi.fn()
  playback.subscribeToStop(onStop)
  return { playback, output, queues, onStop, readFileRange }
}

function getSamples({ chunks }: RecordedQueue, channelIndex = 0) {
  return chunks.flatMap((chunk) =>
    Array.from(chunk[channelIndex], (sample) => sample * 32_768)
  )
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }))
afterEach(() => void vi.useRealTimers())

test('enqueues every sample once and in order', async () => {
  const { playback, queues } = await openPlayback([
    { ...VOICE, seconds: 3.125 },
  ])
  await playback.play(0)
  await vi.advanceTimersByTimeAsync(4_000)
  expect(getSamples(queues[0])).toEqual(
    Array.from({ length: 25_000 }, (_, index) => index)
  )
})

test('separates the channels', async () => {
  const { playback, queues } = await openPlayback([LAYER])
  await playback.play(0)
  expect(getSamples(queues[0], 1).slice(0, 3)).toEqual([1, 3, 5])
})

test('starts a layer with another rate at the same position and clock time', async () => {
  const { playback, queues } = await openPlayback([VOICE, LAYER])
  await playback.play(1_000)
  expect(
    queues.map((queue) => [queue.startSeconds, getSamples(queue)[0]])
  ).toEqual([
    [0.05, VOICE.sampleRate],
    [0.05, LAYER.sampleRate * LAYER.channelCount],
  ])
})

test('queues about four seconds ahead and no more', async () => {
  const { playback, queues } = await openPlayback([VOICE])
  await playback.play(0)
  await vi.advanceTimersByTimeAsync(5_000)
  expect(getSamples(queues[0]).length / VOICE.sampleRate).toBe(9)
})

test('reads its position from the audio clock', async () => {
  const { playback } = await openPlayback([VOICE])
  await playback.play(2_000)
  await vi.advanceTimersByTimeAsync(START_DELAY_MS + 1_234)
  expect(playback.getPositionMs()).toBeCloseTo(3_234)
})

test('holds its position while paused', async () => {
  const { playback } = await openPlayback([VOICE])
  await playback.play(0)
  await vi.advanceTimersByTimeAsync(START_DELAY_MS + 1_000)
  playback.pause()
  await vi.advanceTimersByTimeAsync(5_000)
  expect(playback.getPositionMs()).toBeCloseTo(1_000)
})

test('ends once, when the longer sound ends', async () => {
  const { playback, onStop } = await openPlayback([LAYER, VOICE])
  await playback.play(0)
  await vi.advanceTimersByTimeAsync(19_900)
  expect(onStop).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1_000)
  expect(onStop.mock.calls).toEqual([['ended']])
})

test('starts only the last of two overlapping seeks', async () => {
  const { playback, queues } = await openPlayback([VOICE])
  await Promise.all([playback.play(1_000), playback.play(2_000)])
  expect(queues).toMatchObject([
    { startSeconds: null, isStopped: true },
    { startSeconds: 0.05, isStopped: false },
  ])
})

test('does not start if it is paused during the preroll', async () => {
  const { playback, queues } = await openPlayback([VOICE])
  const start = playback.play(0)
  playback.pause()
  await start
  expect(queues[0].startSeconds).toBeNull()
})

test('continues from the last queued sample after an underrun', async () => {
  const { playback, queues } = await openPlayback([VOICE])
  await playback.play(0)
  vi.setSystemTime(6_000)
  await vi.advanceTimersByTimeAsync(100)
  expect(getSamples(queues[1])[0]).toBe(getSamples(queues[0]).length)
})

test('stops when the headphones are unplugged', async () => {
  const { playback, output, queues, onStop } = await openPlayback([VOICE])
  await playback.play(0)
  const [reportInterruption] = output.subscribeToInterruption.mock.calls[0]
  reportInterruption()
  expect(onStop.mock.calls).toEqual([['interrupted']])
  expect(queues[0].isStopped).toBe(true)
})

test('reports an interruption if a call holds the output', async () => {
  const { playback, output, onStop } = await openPlayback([VOICE])
  output.resume.mockRejectedValue(new Error('Session activation failed'))
  await playback.play(0)
  expect(onStop.mock.calls).toEqual([['interrupted']])
})

test('reports an interruption if the file becomes unreadable', async () => {
  const { playback, onStop, readFileRange } = await openPlayback([VOICE])
  await playback.play(0)
  readFileRange.mockRejectedValue(new Error('ENOENT'))
  await vi.advanceTimersByTimeAsync(100)
  expect(onStop.mock.calls).toEqual([['interrupted']])
})

test('leaves no timer after it is closed', async () => {
  const { playback } = await openPlayback([VOICE])
  await playback.play(0)
  await playback.close()
  expect(vi.getTimerCount()).toBe(0)
})
