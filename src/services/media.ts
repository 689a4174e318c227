import type { Result } from '@/domain/result'
import type { TimeRange } from '@/domain/time'

import type { TaskOptions, Unsubscribe } from './task'

export interface DecodeRequest {
  /** A `file://` or `content://` URI. */
  sourceUri: string
  wavPath: string
  /** Decoding stops with `too_long` as soon as the output exceeds this. */
  maxDurationMs: number
}

export interface DecodedAudio {
  durationMs: number
  sampleRate: number
  /** True if the source has a video track other than cover art. */
  hasVideo: boolean
}

export interface AudioDecoder {
  /**
   * Writes 16-bit PCM WAV at the source rate, at most 48 kHz stereo. A failure
   * leaves no file at `wavPath`.
   */
  decodeAudio(
    request: DecodeRequest,
    options?: TaskOptions
  ): Promise<Result<DecodedAudio>>
}

export interface RecordingListener {
  /** `level` is the linear RMS of the latest buffer, in [0, 1]. */
  onLevel(level: number, recordedMs: number): void
  /** A call, a lost input or a write error ended the input; call `stop`. */
  onInterruption(): void
}

export interface Recording {
  pause(): void
  resume(): void
  /** Idempotent; resolves after the file is closed. */
  stop(): Promise<void>
}

export interface AudioRecorder {
  /**
   * Writes one 16-bit PCM WAV file into the empty `outputDirectory` while
   * recording. After a kill, the sizes in its header are stale.
   */
  startRecording(
    outputDirectory: string,
    listener: RecordingListener
  ): Promise<Result<Recording>>
}

export type PlaybackStopReason = 'ended' | 'interrupted'

/** Plays several sounds aligned at time 0, until the longest ends. */
export interface Playback {
  /** Starts at `positionMs`; during playback it seeks. */
  play(positionMs: number): Promise<void>
  pause(): void
  /** Reads the audio clock; cheap enough to call on every frame. */
  getPositionMs(): number
  /** `interrupted` is a call or unplugged headphones. */
  subscribeToStop(listener: (reason: PlaybackStopReason) => void): Unsubscribe
  close(): Promise<void>
}

export interface AudioPlayer {
  openPlayback(wavPaths: string[]): Promise<Playback>
}

export type PixelFormat = 'rgba' | 'bgra'

export interface EncodingRequest {
  outputPath: string
  width: number
  height: number
  fps: number
  frameCount: number
  videoBitrate: number
  pixelFormat: PixelFormat
  /** Mixed with both aligned at time 0. */
  wavPaths: string[]
  /** The audio to use; silence follows it until the last frame. */
  audioRange: TimeRange
}

export interface EncodingSession {
  /** `pixels` holds `width * height * 4` bytes, reusable once this resolves. */
  appendFrame(pixels: Uint8Array): Promise<Result>
  finish(): Promise<Result>
  /** Idempotent; resolves after the codec is released and the file removed. */
  cancel(): Promise<void>
}

export interface VideoEncoder {
  /** Opens an MP4 file with H.264 video and AAC audio. */
  startEncoding(request: EncodingRequest): Promise<Result<EncodingSession>>
}

export interface VideoThumbnailer {
  /** Writes a JPEG of the frame at `timeMs` to `outputPath`. */
  writeThumbnail(request: {
    sourceUri: string
    timeMs: number
    outputPath: string
  }): Promise<Result>
}
