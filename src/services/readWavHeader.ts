import {
  parseWavHeader,
  WAV_HEADER_READ_BYTE_COUNT,
  type WavHeader,
} from '@/domain/wav'

import type { FileSystem } from './storage'

/** Resolves to null if `wavPath` is not a 16-bit PCM WAV file. */
export async function readWavHeader(
  fileSystem: Pick<FileSystem, 'readFileRange'>,
  wavPath: string
): Promise<WavHeader | null> {
  return parseWavHeader(
    await fileSystem.readFileRange(wavPath, 0, WAV_HEADER_READ_BYTE_COUNT)
  )
}
