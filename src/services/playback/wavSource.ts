import {
  getWavFrameByteCount,
  WAV_BYTES_PER_SAMPLE,
  type WavFormat,
} from '@/domain/wav'

import { readWavHeader } from '../readWavHeader'
import type { FileSystem } from '../storage'
import type { AudioChunk } from './audioOutput'

const INT16_FULL_SCALE = 32_768

export type FileReader = Pick<FileSystem, 'readFileRange'>

/** Random access to the samples of a WAV file. */
export interface WavSource extends WavFormat {
  frameCount: number
  /** Frames that the header declares but the file lacks are silent. */
  readChunk(firstFrameIndex: number, frameCount: number): Promise<AudioChunk>
}

function deinterleaveSamples(
  bytes: Uint8Array,
  channelCount: number,
  frameCount: number
): AudioChunk {
  // An Int16Array needs an even offset, which a pooled buffer may not have.
  const alignedBytes =
    bytes.byteOffset % WAV_BYTES_PER_SAMPLE === 0
      ? bytes
      : new Uint8Array(bytes)
  const samples = new Int16Array(
    alignedBytes.buffer,
    alignedBytes.byteOffset,
    Math.floor(alignedBytes.length / WAV_BYTES_PER_SAMPLE)
  )
  const storedFrameCount = Math.floor(samples.length / channelCount)
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(frameCount)
    for (let index = 0; index < storedFrameCount; index++) {
      channel[index] =
        samples[index * channelCount + channelIndex] / INT16_FULL_SCALE
    }
    return channel
  })
}

export async function openWavSource(
  fileReader: FileReader,
  wavPath: string
): Promise<WavSource> {
  const header = await readWavHeader(fileReader, wavPath)
  if (header === null) {
    throw new Error(`wavPath is not a 16-bit PCM WAV file: ${wavPath}`)
  }
  const frameByteCount = getWavFrameByteCount(header)
  return {
    sampleRate: header.sampleRate,
    channelCount: header.channelCount,
    frameCount: Math.floor(header.dataByteCount / frameByteCount),
    async readChunk(firstFrameIndex, frameCount) {
      const bytes = await fileReader.readFileRange(
        wavPath,
        header.dataOffset + firstFrameIndex * frameByteCount,
        frameCount * frameByteCount
      )
      return deinterleaveSamples(bytes, header.channelCount, frameCount)
    },
  }
}
