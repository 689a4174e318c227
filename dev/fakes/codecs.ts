import { createFailure, createSuccess } from '@/domain/result'
import type {
  AudioDecoder,
  EncodingRequest,
  EncodingSession,
  VideoEncoder,
  VideoThumbnailer,
} from '@/services/media'
import type { FileSystem } from '@/services/storage'

import type { FakeControls } from './controls'
import { runFakeTask, runUnlessFailing } from './task'
import { createSilentWav, SILENT_WAV_SAMPLE_RATE } from '../support/wav'

export const STUB_FILE_BYTES = new TextEncoder().encode('stub')

export function createFakeAudioDecoder(
  controls: FakeControls,
  fileSystem: FileSystem
): AudioDecoder {
  return {
    async decodeAudio({ wavPath, maxDurationMs }, options) {
      const { durationMs, hasVideo } = controls.media
      if (durationMs > maxDurationMs) return createFailure('too_long')
      const wav = createSilentWav(durationMs)
      if (wav.length > controls.freeByteCount)
        return createFailure('low_storage')
      return runFakeTask(controls, 'audioDecoder', options, async () => {
        await fileSystem.writeFile(wavPath, wav)
        return { durationMs, hasVideo, sampleRate: SILENT_WAV_SAMPLE_RATE }
      })
    },
  }
}

export function createFakeVideoEncoder(
  controls: FakeControls,
  fileSystem: FileSystem
): VideoEncoder {
  function createSession(request: EncodingRequest): EncodingSession {
    const encoding = { ...request, appendedFrameCount: 0 }
    controls.calls.encodings.push(encoding)
    return {
      async appendFrame(pixels) {
        if (pixels.length !== request.width * request.height * 4) {
          return createFailure(
            'encoding_failed',
            `pixels has ${pixels.length} bytes`
          )
        }
        return runUnlessFailing(controls, 'videoEncoder', async () => {
          encoding.appendedFrameCount++
        })
      },
      async finish() {
        if (encoding.appendedFrameCount !== request.frameCount) {
          return createFailure(
            'encoding_failed',
            `${encoding.appendedFrameCount} of ${request.frameCount} frames were appended`
          )
        }
        await fileSystem.writeFile(request.outputPath, STUB_FILE_BYTES)
        return createSuccess(undefined)
      },
      cancel: () => fileSystem.removePath(request.outputPath),
    }
  }

  return {
    startEncoding: (request) =>
      runUnlessFailing(controls, 'videoEncoder', async () =>
        createSession(request)
      ),
  }
}

export function createFakeVideoThumbnailer(
  controls: FakeControls,
  fileSystem: FileSystem
): VideoThumbnailer {
  return {
    writeThumbnail: ({ outputPath }) =>
      runUnlessFailing(controls, 'videoThumbnailer', () =>
        fileSystem.writeFile(outputPath, STUB_FILE_BYTES)
      ),
  }
}
