import type { Result } from '@/domain/result'
import type { AnalysisCore } from '@/services/analysisCore'
import type {
  AudioDecoder,
  EncodingRequest,
  VideoThumbnailer,
} from '@/services/media'
import type { BundledAssets, FileSystem } from '@/services/storage'
import type { TaskOptions } from '@/services/task'

export const SERVICE_SOCKET_PATH = '/services'
export const LIBRARY_FILES_PATH = '/files'

/** A library with this prefix is removed when its page closes. */
export const TEMPORARY_LIBRARY_PREFIX = 'temporary-'

/**
 * What the page can ask of the Node stand-ins. Every path is absolute, with
 * the data directory of the page's library as its root.
 */
export interface RemoteApi
  extends
    Omit<FileSystem, 'libraryDirectory' | 'cacheDirectory'>,
    BundledAssets,
    AudioDecoder,
    VideoThumbnailer,
    Omit<AnalysisCore, 'extractFeatures'> {
  extractFeatures(
    wavPath: string,
    options?: TaskOptions
  ): Promise<Result<{ featuresFile: Uint8Array; featureCpuMs: number }>>
  /** Resolves to the index of the encoding session. */
  startEncoding(request: EncodingRequest): Promise<Result<number>>
  appendFrame(sessionIndex: number, pixels: Uint8Array): Promise<Result>
  finishEncoding(sessionIndex: number): Promise<Result>
  cancelEncoding(sessionIndex: number): Promise<void>
}

export type RemoteMethod = keyof RemoteApi

/** Messages are MessagePack. The server appends `TaskOptions` to `parameters`. */
export type PageMessage =
  | {
      type: 'call'
      callId: number
      method: RemoteMethod
      parameters: unknown[]
    }
  | { type: 'abort'; callId: number }

export type ServerMessage =
  | { type: 'progress'; callId: number; fraction: number }
  | { type: 'return'; callId: number; value: unknown }
  | { type: 'throw'; callId: number; message: string }
