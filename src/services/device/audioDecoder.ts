import { createMediaDecoder } from 'phonolith-media'

import { createFailure } from '@/domain/result'

import type { AudioDecoder } from '../media'
import { fileSystem } from './fileSystem'
import { convertStatus } from './mediaStatus'

export const audioDecoder: AudioDecoder = {
  async decodeAudio(request, { onProgress, signal } = {}) {
    if (signal?.aborted) return createFailure('cancelled')
    const decoder = createMediaDecoder()
    const cancelDecoding = (): void => decoder.cancelDecoding()
    signal?.addEventListener('abort', cancelDecoding)
    const { status, ...audio } = await decoder
      .decodeAudio(request, (fraction) => onProgress?.(fraction))
      .finally(() => signal?.removeEventListener('abort', cancelDecoding))

    if (signal?.aborted) {
      // The decoder may have finished before it saw the request.
      await fileSystem.removePath(request.wavPath)
      return createFailure('cancelled')
    }
    return convertStatus(status, audio)
  },
}
