import { createMediaEncoder } from 'phonolith-media'

import type { EncodingSession, VideoEncoder } from '../media'
import { convertStatus } from './mediaStatus'

/** Copies only if `bytes` is a view of part of its buffer. */
function getExactBuffer(bytes: Uint8Array): ArrayBuffer {
  const exactBytes =
    bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)
  return exactBytes.buffer as ArrayBuffer
}

export const videoEncoder: VideoEncoder = {
  async startEncoding({ pixelFormat, audioRange, wavPaths, ...request }) {
    const encoder = createMediaEncoder()
    const session: EncodingSession = {
      appendFrame: async (pixels) =>
        convertStatus(
          await encoder.appendFrame(getExactBuffer(pixels)),
          undefined
        ),
      finish: async () =>
        convertStatus(await encoder.finishEncoding(), undefined),
      cancel: () => encoder.cancelEncoding(),
    }
    const status = await encoder.startEncoding(
      {
        ...request,
        isBgra: pixelFormat === 'bgra',
        audioStartMs: audioRange.startMs,
        audioEndMs: audioRange.endMs,
      },
      wavPaths
    )
    return convertStatus(status, session)
  },
}
