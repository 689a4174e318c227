import { expect, test } from 'vitest'

import { createSmoothClock } from './smoothClock'

const FRAME_SECONDS = 1 / 60
const BUFFER_SECONDS = 1024 / 44_100

/** Reads the clock on every frame of ten seconds, and drops the first second. */
function readClock(getAudioSeconds: (systemSeconds: number) => number) {
  let systemSeconds = 0
  const getSeconds = createSmoothClock(
    () => getAudioSeconds(systemSeconds),
    () => systemSeconds
  )
  return Array.from({ length: 600 }, (_, frameIndex) => {
    systemSeconds = frameIndex * FRAME_SECONDS
    return getSeconds()
  }).slice(60)
}

function getSteps(readings: number[]) {
  return readings.slice(1).map((reading, index) => reading - readings[index])
}

test('advances within 1 ms of a frame although the audio clock steps by 23 ms', () => {
  const readings = readClock((seconds) => seconds - (seconds % BUFFER_SECONDS))
  const errors = getSteps(readings).map((step) =>
    Math.abs(step - FRAME_SECONDS)
  )
  expect(Math.max(...errors)).toBeLessThan(0.001)
})

test('follows an audio clock that drifts', () => {
  expect(readClock((seconds) => seconds * 0.99).at(-1)).toBeCloseTo(
    599 * FRAME_SECONDS * 0.99,
    2
  )
})

test('stops within 60 ms when the audio clock stops', () => {
  expect(
    readClock((seconds) => Math.min(seconds, 5)).at(-1)
  ).toBeLessThanOrEqual(5.06)
})

test('never runs backwards', () => {
  const steps = getSteps(readClock((seconds) => Math.min(seconds, 5)))
  expect(Math.min(...steps)).toBe(0)
})
