/** Mutates valid files. FUZZ_SECONDS replaces the fixed run count with a time limit. */
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import {
  createEmptyFrames,
  readFeaturesFile,
  writeFeaturesFile,
} from '@/analysis/featuresFile'
import {
  getWavDurationMs,
  getWavFrameByteCount,
  parseWavHeader,
  repairWavHeader,
} from '@/domain/wav'
import { openWavSource } from '@/services/playback/wavSource'

import { encodeWav } from '../../dev/support/wav'

const FUZZ_MS = 1000 * Number(process.env.FUZZ_SECONDS ?? 0)
const FUZZ_PARAMETERS =
  FUZZ_MS > 0
    ? {
        seed: 1,
        numRuns: Number.MAX_SAFE_INTEGER,
        interruptAfterTimeLimit: FUZZ_MS,
      }
    : { seed: 1, numRuns: 2_000 }
const MAX_DURATION_MS = 10
const MUTATED_BYTE_COUNT = 64

vi.setConfig({ testTimeout: FUZZ_MS + 60_000 })

const samples = new Float32Array(100).map(Math.sin)
const plainWav = encodeWav([samples, samples], 8_000)
const ODD_CHUNK = [...Buffer.from('LIST'), 3, 0, 0, 0, 1, 2, 3, 0]
const taggedWav = Uint8Array.of(
  ...plainWav.subarray(0, 36),
  ...ODD_CHUNK,
  ...plainWav.subarray(36)
)

/** One of `files` with a few bytes of its start replaced, and sometimes another length. */
function createMutations(...files: Uint8Array[]) {
  const change = fc.tuple(
    fc.nat(MUTATED_BYTE_COUNT - 1),
    fc.oneof(fc.constantFrom(0, 1, 127, 128, 255), fc.nat(255))
  )
  return fc
    .tuple(
      fc.constantFrom(...files),
      fc.array(change, { maxLength: 6 }),
      fc.option(fc.nat(1_000), { freq: 2 })
    )
    .map(([file, changes, byteCount]) => {
      const bytes = new Uint8Array(byteCount ?? file.length)
      bytes.set(file.subarray(0, bytes.length))
      for (const [offset, value] of changes) bytes[offset] = value
      return bytes
    })
}

test('a features file is refused, or has whole series', () => {
  const files = [0, 1, 3].map(
    (frameCount) =>
      new Uint8Array(writeFeaturesFile(createEmptyFrames(frameCount)))
  )
  fc.assert(
    fc.property(createMutations(...files), (bytes) => {
      const result = readFeaturesFile(bytes.buffer)
      if (!result.ok) return
      expect(result.value.rmsDb).toHaveLength(result.value.frameCount)
      expect(writeFeaturesFile(result.value).byteLength).toBe(bytes.length)
    }),
    FUZZ_PARAMETERS
  )
})

test('a WAV header is refused, or is repaired to whole frames within the file and the maximum duration', () => {
  fc.assert(
    fc.property(createMutations(plainWav, taggedWav), (bytes) => {
      const repair = repairWavHeader(bytes, bytes.length, MAX_DURATION_MS)
      if (repair === null) return
      const { header, headerBytes } = repair
      expect(parseWavHeader(headerBytes)).toEqual(header)
      expect(header.dataOffset + header.dataByteCount).toBeLessThanOrEqual(
        bytes.length
      )
      expect(header.dataByteCount % getWavFrameByteCount(header)).toBe(0)
      expect(getWavDurationMs(header)).toBeLessThanOrEqual(MAX_DURATION_MS)
    }),
    FUZZ_PARAMETERS
  )
})

test('a WAV file with a valid header plays samples within full scale', async () => {
  await fc.assert(
    fc.asyncProperty(
      createMutations(plainWav, taggedWav),
      fc.nat(200),
      async (bytes, firstFrameIndex) => {
        if (parseWavHeader(bytes) === null) return
        const readFileRange = async (
          _path: string,
          offset: number,
          byteCount: number
        ) => bytes.subarray(offset, offset + byteCount)
        const source = await openWavSource({ readFileRange }, 'mutated.wav')

        const channels = await source.readChunk(firstFrameIndex, 8)

        expect(channels).toHaveLength(source.channelCount)
        expect(
          channels.every(
            (channel) =>
              channel.length === 8 &&
              channel.every((sample) => Math.abs(sample) <= 1)
          )
        ).toBe(true)
      }
    ),
    FUZZ_PARAMETERS
  )
})
