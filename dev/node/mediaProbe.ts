import { open } from 'node:fs/promises'

import { execa } from 'execa'

import { createFailure, createSuccess, type Result } from '@/domain/result'

import { buildModuleExecutable } from './cmakeBuild'
import { createInputArguments, FFMPEG_LOG_ARGUMENTS } from './ffmpeg'

const SIGNATURE_BYTE_COUNT = 12
const MEDIA_SIGNATURE_PATTERN =
  /^(RIFF....WAVE|RF64|FORM|fLaC|OggS|ID3|caff|#!AMR|.Eß£|....ftyp(?!hei|mif|avif))/s

/** Audio shorter than this fraction of its declared length counts as truncated. */
export const MIN_COMPLETE_FRACTION = 0.9

/** ffprobe may estimate the duration of these formats from the file size. */
const ESTIMATED_DURATION_FORMATS = ['aac', 'ac3', 'eac3', 'mp3']

interface ProbedStream {
  codec_type: string
  sample_rate?: string
  channels?: number
  disposition: { attached_pic: number }
}

export interface MediaProbe {
  sampleRate: number
  channelCount: number
  hasVideo: boolean
  /** From the header, so it may be wrong; 0 if there is none. */
  declaredDurationMs: number
  isDurationEstimated: boolean
}

async function inspectFile(
  path: string,
  executable: string
): Promise<{ signature: string; isTruncated: boolean }> {
  const file = await open(path)
  try {
    const { buffer, bytesRead } = await file.read(
      Buffer.alloc(SIGNATURE_BYTE_COUNT)
    )
    // execa's types list only single-digit descriptors.
    const { stdout } = await execa({
      stdin: file.fd as 3,
    })`${executable} detect-truncation`
    return {
      signature: buffer.toString('latin1', 0, bytesRead),
      isTruncated: stdout === 'true',
    }
  } finally {
    await file.close()
  }
}

/** Describes the first audio track of `path`, or names why it has none to decode. */
export async function probeMedia(path: string): Promise<Result<MediaProbe>> {
  const executable = await buildModuleExecutable('media')
  const file = await inspectFile(path, executable).catch(
    (error: Error) => error
  )
  if (file instanceof Error)
    return createFailure('unreadable_file', file.message)
  if (file.signature === '') return createFailure('empty_file')
  if (file.isTruncated) return createFailure('damaged_file')

  const { failed, stdout, stderr } = await execa({
    reject: false,
  })`ffprobe ${FFMPEG_LOG_ARGUMENTS} ${createInputArguments(path)} -show_streams -show_format -of json`
  const hasSignature = MEDIA_SIGNATURE_PATTERN.test(file.signature)
  const undecodableFailure = createFailure(
    hasSignature ? 'damaged_file' : 'unsupported_format',
    stderr
  )
  if (failed) return undecodableFailure

  const { streams, format } = JSON.parse(stdout) as {
    streams: ProbedStream[]
    format: { duration?: string; format_name: string }
  }
  const audio = streams.find((stream) => stream.codec_type === 'audio')
  const hasVideo = streams.some(
    (stream) =>
      stream.codec_type === 'video' && !stream.disposition.attached_pic
  )
  if (!audio && hasVideo) return createFailure('no_audio_track')
  if (!audio?.channels || !Number(audio.sample_rate)) return undecodableFailure

  return createSuccess({
    sampleRate: Number(audio.sample_rate),
    channelCount: audio.channels,
    hasVideo,
    declaredDurationMs: Number(format.duration ?? 0) * 1000,
    isDurationEstimated: ESTIMATED_DURATION_FORMATS.includes(
      format.format_name
    ),
  })
}
