import { rename, rm } from 'node:fs/promises'
import type { Writable } from 'node:stream'

import { execa } from 'execa'

import {
  createFailure,
  createSuccess,
  type Failure,
  type Result,
} from '@/domain/result'
import type {
  EncodingRequest,
  EncodingSession,
  VideoEncoder,
} from '@/services/media'

import { buildModuleExecutable } from './cmakeBuild'
import { FFMPEG_LOG_ARGUMENTS, formatFileArgument } from './ffmpeg'

const BT709_ARGUMENTS =
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv'.split(
    ' '
  )

function createEncodingFailure(detail: string): Failure {
  return createFailure(
    detail.includes('No space left') ? 'low_storage' : 'encoding_failed',
    detail
  )
}

function writeBytes(
  stream: Writable,
  bytes: Uint8Array
): Promise<Error | null | undefined> {
  return new Promise((resolve) => stream.write(bytes, resolve))
}

function createSession(
  executable: string,
  request: EncodingRequest,
  mixPath: string
): EncodingSession {
  const { outputPath, width, height, fps, frameCount } = request
  // A cap on a constant quality: an average bitrate leaves the first frames coarse.
  const bitrate = Math.round(request.videoBitrate)
  const partialPath = `${outputPath}.partial`
  const controller = new AbortController()
  const run = execa({
    reject: false,
    cancelSignal: controller.signal,
    killSignal: 'SIGKILL',
    buffer: { stdout: false },
  })

  const converter = run`${executable} convert-pixels ${width} ${height} ${request.pixelFormat}`
  // The input carries the same tags as the output, so that ffmpeg converts no color.
  const encoder = run`ffmpeg ${FFMPEG_LOG_ARGUMENTS} -y
    -f rawvideo -pixel_format yuv420p -video_size ${width}x${height} -framerate ${fps} ${BT709_ARGUMENTS} -i -
    -i ${formatFileArgument(mixPath)}
    -c:v libx264 -preset veryfast -crf 8 -maxrate ${bitrate} -bufsize ${bitrate} ${BT709_ARGUMENTS}
    -c:a aac -b:a 192k -movflags +faststart -f mp4 ${formatFileArgument(partialPath)}`
  converter.stdout.pipe(encoder.stdin)
  void encoder.then(() => converter.kill())
  let appendedFrameCount = 0

  async function releaseResources(): Promise<void> {
    controller.abort()
    converter.stdout.destroy()
    await Promise.all([converter, encoder])
    await Promise.all(
      [mixPath, partialPath].map((path) => rm(path, { force: true }))
    )
  }

  async function abortEncoding(detail: string): Promise<Failure> {
    await releaseResources()
    return createEncodingFailure(`${detail} ${(await encoder).stderr}`)
  }

  return {
    async appendFrame(pixels) {
      if (pixels.length !== width * height * 4) {
        return abortEncoding(
          `pixels has ${pixels.length} bytes for ${width} x ${height}.`
        )
      }
      const error = await writeBytes(converter.stdin, pixels)
      if (error) return abortEncoding(error.message)
      appendedFrameCount++
      return createSuccess(undefined)
    },
    async finish() {
      if (appendedFrameCount !== frameCount) {
        return abortEncoding(
          `${appendedFrameCount} of ${frameCount} frames were appended.`
        )
      }
      converter.stdin.end()
      if ((await encoder).failed) return abortEncoding('ffmpeg failed.')
      await rename(partialPath, outputPath)
      await releaseResources()
      return createSuccess(undefined)
    },
    async cancel() {
      await releaseResources()
      await rm(outputPath, { force: true })
    },
  }
}

async function startEncoding(
  request: EncodingRequest
): Promise<Result<EncodingSession>> {
  const { outputPath, audioRange, frameCount, fps, wavPaths } = request
  const executable = await buildModuleExecutable('media')
  const mixPath = `${outputPath}.wav`
  const mix = await execa({ reject: false })`${executable} mix-audio ${mixPath}
    ${audioRange.startMs} ${audioRange.endMs} ${(frameCount * 1000) / fps} ${wavPaths}`
  if (!mix.failed)
    return createSuccess(createSession(executable, request, mixPath))
  await rm(mixPath, { force: true })
  return createEncodingFailure(mix.stderr)
}

/** ffmpeg stands in for the platform's codecs; the phone's own C++ converts pixels and mixes audio. */
export function createVideoEncoder(): VideoEncoder {
  return { startEncoding }
}
