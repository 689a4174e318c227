import {
  getWavDurationMs,
  parseWavHeader,
  WAV_HEADER_READ_BYTE_COUNT,
} from '@/domain/wav'
import type { FileSystem } from '@/services/storage'

export async function readWavDurationMs(
  fileSystem: FileSystem,
  wavPath: string
): Promise<number> {
  const header = parseWavHeader(
    await fileSystem.readFileRange(wavPath, 0, WAV_HEADER_READ_BYTE_COUNT)
  )
  if (header === null) throw new Error(`No WAV header in ${wavPath}`)
  return getWavDurationMs(header)
}
