import type { ErrorCode } from './result'

export const EXPORT_ASPECTS = ['9:16', '1:1', '16:9'] as const
export type ExportAspect = (typeof EXPORT_ASPECTS)[number]

/** The short side of the video, in pixels. */
export const EXPORT_RESOLUTIONS = [720, 1080] as const
export type ExportResolution = (typeof EXPORT_RESOLUTIONS)[number]

export const EXPORT_FRAME_RATES = [30, 60] as const
export type ExportFrameRate = (typeof EXPORT_FRAME_RATES)[number]

export const EXPORT_STATES = [
  'queued',
  'rendering',
  'done',
  'failed',
  'cancelled',
] as const
export type ExportState = (typeof EXPORT_STATES)[number]

export interface ExportSettings {
  aspect: ExportAspect
  resolution: ExportResolution
  fps: ExportFrameRate
  trimStartMs: number
  trimEndMs: number
  subtitles: boolean
}

export interface ExportJob extends ExportSettings {
  id: string
  soundId: string
  state: ExportState
  /** In [0, 1]. */
  progress: number
  /** Relative to the cache directory. */
  outputPath: string | null
  savedToPhotos: boolean
  errorCode: ErrorCode | null
}
