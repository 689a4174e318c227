import fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  createWavHeader,
  getWavDurationMs,
  parseWavHeader,
  repairWavHeader,
} from './wav'

const STEREO = { sampleRate: 44_100, channelCount: 2 }
const SECOND_BYTE_COUNT = 176_400

test('a created header parses to its format and size', () => {
  expect(parseWavHeader(createWavHeader(STEREO, 400))).toEqual({
    ...STEREO,
    dataOffset: 44,
    dataByteCount: 400,
  })
})

test('parsing skips a padded metadata chunk', () => {
  const header = createWavHeader(STEREO, 400)
  const listChunk = [
    ...new TextEncoder().encode('LIST'),
    3,
    0,
    0,
    0,
    1,
    2,
    3,
    0,
  ]
  const bytes = Uint8Array.from([
    ...header.subarray(0, 36),
    ...listChunk,
    ...header.subarray(36),
  ])

  expect(parseWavHeader(bytes)?.dataOffset).toBe(56)
})

test('parsing refuses 24-bit samples', () => {
  const header = createWavHeader(STEREO, 400)
  header[34] = 24

  expect(parseWavHeader(header)).toBeNull()
})

test('parsing refuses every truncated header', () => {
  const header = createWavHeader(STEREO, 400)
  for (let length = 0; length < header.length; length++) {
    expect(parseWavHeader(header.subarray(0, length))).toBeNull()
  }
})

test('a repaired header with any corrupt byte stays within the file', () => {
  fc.assert(
    fc.property(fc.nat(43), fc.nat(255), (offset, value) => {
      const bytes = createWavHeader(STEREO, 0)
      bytes[offset] = value
      expect(
        repairWavHeader(bytes, 1_044, 1_000)?.header.dataByteCount ?? 0
      ).toBeLessThanOrEqual(1_000)
    }),
    { seed: 1, numRuns: 1_000 }
  )
})

test('repair declares the whole frames that follow a stale header', () => {
  const repaired = repairWavHeader(
    createWavHeader(STEREO, 0),
    44 + SECOND_BYTE_COUNT + 3,
    600_000
  )

  expect(repaired?.headerBytes).toEqual(
    createWavHeader(STEREO, SECOND_BYTE_COUNT)
  )
})

test('repair caps the duration', () => {
  const repaired = repairWavHeader(
    createWavHeader(STEREO, 0),
    601 * SECOND_BYTE_COUNT,
    600_000
  )

  expect(getWavDurationMs(repaired!.header)).toBe(600_000)
})
