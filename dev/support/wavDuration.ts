import { getWavDurationMs } from '@/domain/wav'
import { readWavHeader } from '@/services/readWavHeader'
import type { FileSystem } from '@/services/storage'

export async function readWavDurationMs(
  fileSystem: FileSystem,
  wavPath: string
): Promise<number> {
  const header = await readWavHeader(fileSystem, wavPath)
  if (header === null) throw new Error(`No WAV header in ${wavPath}`)
  return getWavDurationMs(header)
}
