import uuid from 'react-native-uuid'

import type { FileSystem } from '@/services/storage'

/** Flat, so that one listing finds every orphan and the storage used. */
export const SOUNDS_DIRECTORY = 'sounds'

/** Holds one directory per recording that has no row yet. */
export const RECORDINGS_DIRECTORY = 'recordings'

/** Relative to the cache directory; holds one directory per sound. */
export const EXPORTS_DIRECTORY = 'exports'

/** Starts the ID, and so every file name, of an example. */
export const EXAMPLE_ID_PREFIX = 'example-'

export function getAudioPath(soundId: string): string {
  return `${SOUNDS_DIRECTORY}/${soundId}.wav`
}

export function getFeaturesPath(soundId: string): string {
  return `${SOUNDS_DIRECTORY}/${soundId}.features`
}

/** Unique per call, because `Image` caches by URI. */
export function createThumbnailPath(soundId: string): string {
  return `${SOUNDS_DIRECTORY}/${soundId}.${uuid.v4()}.jpg`
}

export function getRecordingPath(soundId: string): string {
  return `${RECORDINGS_DIRECTORY}/${soundId}`
}

/** Relative to the cache directory; removed with the sound. */
export function getSoundCachePath(soundId: string): string {
  return `${EXPORTS_DIRECTORY}/${soundId}`
}

export function resolveLibraryPath(
  fileSystem: FileSystem,
  relativePath: string
): string {
  return `${fileSystem.libraryDirectory}/${relativePath}`
}

export function resolveCachePath(
  fileSystem: FileSystem,
  relativePath: string
): string {
  return `${fileSystem.cacheDirectory}/${relativePath}`
}
