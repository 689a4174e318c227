import type { EncodingRequest, EncodingSession } from '@/services/media'
import type { Services } from '@/services/Services'

import { createSilentWav } from '../../dev/support/wav'
import { getValue } from '../../dev/support/resultValue'

export interface TestEncoding {
  session: EncodingSession
  request: EncodingRequest
  /** Appends `frameCount` frames in which every pixel has the four bytes of `pixel`. */
  appendFrames(frameCount: number, pixel?: number[]): Promise<void>
}

/** Starts a small video of one second, in the cache directory. */
export async function startTestEncoding(
  { fileSystem, videoEncoder }: Services,
  overrides: Partial<EncodingRequest> = {}
): Promise<TestEncoding> {
  const wavPath = `${fileSystem.libraryDirectory}/silence.wav`
  await fileSystem.writeFile(wavPath, createSilentWav(2000))
  const request: EncodingRequest = {
    outputPath: `${fileSystem.cacheDirectory}/video.mp4`,
    width: 72,
    height: 128,
    fps: 30,
    frameCount: 30,
    videoBitrate: 1_000_000,
    pixelFormat: 'rgba',
    wavPaths: [wavPath],
    audioRange: { startMs: 0, endMs: 1000 },
    ...overrides,
  }
  const session = getValue(await videoEncoder.startEncoding(request))
  return {
    session,
    request,
    async appendFrames(frameCount, pixel = [0, 0, 0, 255]) {
      const pixels = Uint8Array.from(
        { length: request.width * request.height * 4 },
        (_, index) => pixel[index % 4]
      )
      for (let frame = 0; frame < frameCount; frame++)
        getValue(await session.appendFrame(pixels))
    },
  }
}
