import { open } from 'node:fs/promises'

import { execa } from 'execa'

import { createFailure, createSuccess, type Result } from '@/domain/result'
import { parseWavHeader, WAV_HEADER_READ_BYTE_COUNT } from '@/domain/wav'

import { createInputArguments, FFMPEG_LOG_ARGUMENTS } from './ffmpeg'

/** Programs that stream a WAV file declare at least this size, to mean "unknown". */
const UNKNOWN_WAV_DATA_BYTE_COUNT = 0x7fff0000
const MEDIA_SIGNATURE_PATTERN =
  /^(RIFF....WAVE|RF64|FORM|fLaC|OggS|ID3|caff|#!AMR|.Eß£|....ftyp(?!hei|mif|avif))/s

/** Audio shorter than this fraction of its declared length counts as truncated. */
export const MIN_COMPLETE_FRACTION = 0.9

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
}

async function readFileStart(
  path: string
): Promise<{ bytes: Buffer; fileByteCount: number }> {
  const file = await open(path)
  try {
    const { buffer, bytesRead } = await file.read(
      Buffer.alloc(WAV_HEADER_READ_BYTE_COUNT)
    )
    return {
      bytes: buffer.subarray(0, bytesRead),
      fileByteCount: (await file.stat()).size,
    }
  } finally {
    await file.close()
  }
}

/** ffmpeg reads a truncated WAV file without an error. */
function isTruncatedWav(bytes: Uint8Array, fileByteCount: number): boolean {
  const header = parseWavHeader(bytes)
  return (
    header !== null &&
    header.dataByteCount < UNKNOWN_WAV_DATA_BYTE_COUNT &&
    fileByteCount - header.dataOffset <
      header.dataByteCount * MIN_COMPLETE_FRACTION
  )
}

/** Describes the first audio track of `path`, or names why it has none to decode. */
export async function probeMedia(path: string): Promise<Result<MediaProbe>> {
  const start = await readFileStart(path).catch((error: Error) => error)
  if (start instanceof Error)
    return createFailure('unreadable_file', start.message)
  if (start.fileByteCount === 0) return createFailure('empty_file')
  if (isTruncatedWav(start.bytes, start.fileByteCount))
    return createFailure('damaged_file')

  const { failed, stdout, stderr } = await execa({
    reject: false,
  })`ffprobe ${FFMPEG_LOG_ARGUMENTS} ${createInputArguments(path)} -show_streams -show_format -of json`
  const hasSignature = MEDIA_SIGNATURE_PATTERN.test(
    start.bytes.toString('latin1')
  )
  const undecodableFailure = createFailure(
    hasSignature ? 'damaged_file' : 'unsupported_format',
    stderr
  )
  if (failed) return undecodableFailure

  const { streams, format } = JSON.parse(stdout) as {
    streams: ProbedStream[]
    format: { duration?: string }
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
  })
}
