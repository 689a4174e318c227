import { rm } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

import { execa } from 'execa'

import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'
import type {
  AudioDecoder,
  DecodedAudio,
  DecodeRequest,
} from '@/services/media'
import type { TaskOptions } from '@/services/task'

import { buildModuleExecutable } from './cmakeBuild'
import { createInputArguments, FFMPEG_LOG_ARGUMENTS } from './ffmpeg'
import { MIN_COMPLETE_FRACTION, probeMedia } from './mediaProbe'

/** The output of `write-wav`; see `modules/media/host/main.cpp`. */
type WriterOutput =
  | { result: { durationMs: number; sampleRate: number } }
  | { errorCode: ErrorCode }

async function decodeToWav(
  { sourceUri, wavPath, maxDurationMs }: DecodeRequest,
  { onProgress, signal }: TaskOptions
): Promise<Result<DecodedAudio>> {
  const sourcePath = fileURLToPath(sourceUri)
  const probe = await probeMedia(sourcePath)
  if (!probe.ok) return probe
  const { sampleRate, channelCount, hasVideo, declaredDurationMs } = probe.value
  const executable = await buildModuleExecutable('media')
  if (signal?.aborted) return createFailure('cancelled')

  const run = execa({ reject: false, cancelSignal: signal })
  const decoder = run({
    buffer: { stdout: false },
  })`ffmpeg -nostdin ${FFMPEG_LOG_ARGUMENTS}
    ${createInputArguments(sourcePath)} -map 0:a:0 -ar ${sampleRate} -ac ${channelCount} -f f32le -`
  const writer = run`${executable} write-wav ${wavPath} ${sampleRate} ${channelCount} ${maxDurationMs}`
  decoder.stdout.pipe(writer.stdin)

  const bytesPerMs =
    (sampleRate * channelCount * Float32Array.BYTES_PER_ELEMENT) / 1000
  const expectedByteCount =
    Math.min(declaredDurationMs || maxDurationMs, maxDurationMs) * bytesPerMs
  let byteCount = 0
  let reportedPercent = 0
  decoder.stdout.on('data', (chunk: Buffer) => {
    byteCount += chunk.length
    const percent = Math.min(
      99,
      Math.floor((100 * byteCount) / expectedByteCount)
    )
    if (percent > reportedPercent)
      onProgress?.((reportedPercent = percent) / 100)
  })

  // The writer exits as soon as it passes maxDurationMs; ffmpeg must stop with it.
  const { stdout, stderr: writerLog } = await writer
  decoder.stdout.destroy()
  const { stderr: decoderLog } = await decoder

  if (signal?.aborted) return createFailure('cancelled')
  if (byteCount === 0 && decoderLog)
    return createFailure('damaged_file', decoderLog)
  if (!stdout) return createFailure('storage_failed', writerLog)
  const output = JSON.parse(stdout) as WriterOutput
  if ('errorCode' in output) return createFailure(output.errorCode, writerLog)
  if (
    decoderLog &&
    !probe.value.isDurationEstimated &&
    output.result.durationMs < declaredDurationMs * MIN_COMPLETE_FRACTION
  ) {
    return createFailure('damaged_file', decoderLog)
  }
  onProgress?.(1)
  return createSuccess({ ...output.result, hasVideo })
}

/** ffmpeg stands in for the platform's codecs; the phone's own C++ writes the file. */
export function createAudioDecoder(): AudioDecoder {
  return {
    async decodeAudio(request, options = {}) {
      const result = await decodeToWav(request, options)
      if (!result.ok) await rm(request.wavPath, { force: true })
      return result
    },
  }
}
