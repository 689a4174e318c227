import type { ExportAspect, ExportSettings } from '@/domain/exportJob'
import type { TimeRange } from '@/domain/time'

import type { CameraAngle } from '../scene/userCamera'

export const ENDING_DURATION_MS = 3_000
const FREE_SPACE_FACTOR = 1.5

/**
 * Bits per second at 1080 x 1920, by frame rate: 1.5 times the usual upload
 * rates, because thin lines and grain compress worse than camera footage.
 */
const FULL_HD_BITRATES = { 30: 12_000_000, 60: 18_000_000 }
const FULL_HD_PIXEL_COUNT = 1080 * 1920
/** A smaller frame holds the same lines, so it needs more bits per pixel. */
const PIXEL_COUNT_EXPONENT = 0.75
const AUDIO_BITRATE = 192_000

export interface ExportOptions extends ExportSettings {
  /** Null selects the director's camera. */
  angle: CameraAngle | null
  /** Appends `ENDING_DURATION_MS` of the finished sculpture turning. */
  hasEnding: boolean
}

export interface FrameSize {
  width: number
  height: number
}

export interface VideoFormat extends FrameSize {
  fps: number
  frameCount: number
  videoBitrate: number
}

export function getFrameSize(
  aspect: ExportAspect,
  shortSide: number
): FrameSize {
  const [width, height] = aspect.split(':').map(Number)
  const scale = shortSide / Math.min(width, height)
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  }
}

export function getTrim({
  trimStartMs,
  trimEndMs,
}: Pick<ExportSettings, 'trimStartMs' | 'trimEndMs'>): TimeRange {
  return { startMs: trimStartMs, endMs: trimEndMs }
}

export function getVideoDurationMs(options: ExportOptions): number {
  const endingMs = options.hasEnding ? ENDING_DURATION_MS : 0
  return options.trimEndMs - options.trimStartMs + endingMs
}

export function getVideoFormat(options: ExportOptions): VideoFormat {
  const { aspect, resolution, fps } = options
  const { width, height } = getFrameSize(aspect, resolution)
  const sizeFactor =
    ((width * height) / FULL_HD_PIXEL_COUNT) ** PIXEL_COUNT_EXPONENT
  return {
    width,
    height,
    fps,
    // Rounded up, so that the last frame outlasts the audio's fade.
    frameCount: Math.ceil((getVideoDurationMs(options) * fps) / 1000),
    videoBitrate: Math.round(FULL_HD_BITRATES[fps] * sizeFactor),
  }
}

export function estimateByteCount(options: ExportOptions): number {
  const { frameCount, fps, videoBitrate } = getVideoFormat(options)
  return Math.round(((videoBitrate + AUDIO_BITRATE) * frameCount) / fps / 8)
}

/** The free space without which an export is refused. */
export function getRequiredByteCount(options: ExportOptions): number {
  return Math.ceil(estimateByteCount(options) * FREE_SPACE_FACTOR)
}

/** Lowers the frame rate first, then the resolution; null at the lowest. */
export function getLowerQuality({
  resolution,
  fps,
}: ExportSettings): Pick<ExportSettings, 'resolution' | 'fps'> | null {
  if (fps === 60) return { resolution, fps: 30 }
  return resolution === 1080 ? { resolution: 720, fps } : null
}
