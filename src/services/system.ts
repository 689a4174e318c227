import type { Skia } from '@shopify/react-native-skia'
import type { RefObject } from 'react'
import type { View } from 'react-native'

import type { Result } from '@/domain/result'

import type { PixelFormat } from './media'
import type { Unsubscribe } from './task'

export type PermissionName = 'microphone' | 'photos'

export interface Permissions {
  /** Prompts if the system still allows it; resolves to true if granted. */
  requestPermission(name: PermissionName): Promise<boolean>
  openSystemSettings(): Promise<void>
}

/** An audio or video file outside the library. */
export interface ExternalFile {
  uri: string
  /** The display name, with its extension if it has one. */
  name: string
}

export interface ExternalFiles {
  /** Opens the system picker; resolves to `cancelled` if it is dismissed. */
  pickFile(): Promise<Result<ExternalFile>>
  /** Reports files shared from other apps, including at launch. */
  subscribeToSharedFiles(listener: (file: ExternalFile) => void): Unsubscribe
  /** Removes the temporary copy that the system made of `file`, if any. */
  releaseFile(file: ExternalFile): Promise<void>
}

export interface PhotoLibrary {
  saveMedia(path: string, mediaType: 'photo' | 'video'): Promise<Result>
}

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  /** `path` is inside `FileSystem.cacheDirectory`. */
  shareFile(path: string, mimeType: string): Promise<void>
  shareText(text: string): Promise<void>
}

export interface ViewCapturer {
  /** Writes a picture of the mounted `view` to `outputPath`. */
  captureView(
    view: RefObject<View | null>,
    options: { outputPath: string; format: 'jpg' | 'png' }
  ): Promise<Result>
}

export type HapticEffect = 'selection' | 'strike' | 'success'

export interface Haptics {
  playEffect(effect: HapticEffect): void
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void
  hideSplashScreen(): void
}

export interface AppLifecycle {
  isInForeground(): boolean
  subscribeToForeground(
    listener: (isInForeground: boolean) => void
  ): Unsubscribe
}

export interface Localization {
  /** A BCP 47 tag, for dates and numbers. */
  readonly languageTag: string
  readonly uses24HourClock: boolean
}

export interface Graphics {
  readonly skia: typeof Skia
  /** The byte order of an offscreen surface. */
  readonly surfacePixelFormat: PixelFormat
  /** Converts a file path to a URI that an `Image` can load. */
  getImageUri(path: string): string
}
