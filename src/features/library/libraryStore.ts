import { createStore, type StoreApi } from 'zustand/vanilla'

import {
  listSoundSummaries,
  type SoundSummary,
} from '@/database/repositories/soundRepository'
import type { Sound } from '@/domain/sound'
import type { Services } from '@/services/Services'
import type { Database } from '@/services/storage'

import type { AppInstance } from '../launch/appInstance'
import { resolveLibraryPath } from './libraryPaths'
import { getSculptureKey, VIDEO_THUMBNAIL_KEY } from './thumbnailKey'

export interface ThumbnailRequest {
  soundId: string
  thumbnailKey: string
}

export interface LibraryItem extends Sound {
  thumbnailUri: string | null
  /** One per speaker; empty until the sound is ready. */
  speakerColorIndexes: number[]
  paletteIndex: number
  /** Set while the sound is ready and its thumbnail is absent or stale. */
  thumbnailRequest: ThumbnailRequest | null
}

export interface LibraryState {
  /** Newest first. An item keeps its identity until its sound changes. */
  items: LibraryItem[]
  /** Recordings that this launch recovered, until the notice is dismissed. */
  recoveredSoundIds: string[]
  /** Captures that failed; they are not repeated before the next launch. */
  skippedThumbnails: ThumbnailRequest[]
}

export type LibraryStore = StoreApi<LibraryState>

export function createLibraryStore(): LibraryStore {
  return createStore<LibraryState>(() => ({
    items: [],
    recoveredSoundIds: [],
    skippedThumbnails: [],
  }))
}

function createLibraryItem(
  { fileSystem, graphics }: Services,
  { sound, thumbnailSettings, speakerColorIndexes }: SoundSummary
): LibraryItem {
  const thumbnailKey = getSculptureKey(
    thumbnailSettings,
    speakerColorIndexes.length
  )
  const needsThumbnail =
    sound.status === 'ready' &&
    sound.thumbnailKey !== VIDEO_THUMBNAIL_KEY &&
    sound.thumbnailKey !== thumbnailKey
  return {
    ...sound,
    thumbnailUri:
      sound.thumbnailPath &&
      graphics.getImageUri(resolveLibraryPath(fileSystem, sound.thumbnailPath)),
    speakerColorIndexes,
    paletteIndex: thumbnailSettings.paletteIndex,
    thumbnailRequest: needsThumbnail
      ? { soundId: sound.id, thumbnailKey }
      : null,
  }
}

function readLibraryItems(services: Services, soundId?: string): LibraryItem[] {
  return listSoundSummaries(services.database, soundId).map((summary) =>
    createLibraryItem(services, summary)
  )
}

export function reloadLibrary(app: AppInstance): void {
  app.library.setState({ items: readLibraryItems(app.services) })
}

/**
 * Runs `write` in a transaction, then adds or replaces the item of `soundId`.
 * If it throws, neither the database nor the store has changed.
 */
export function commitSoundChange(
  app: AppInstance,
  soundId: string,
  write: (transaction: Database) => void
): void {
  const changedItems = app.services.database.transaction((transaction) => {
    write(transaction)
    return readLibraryItems({ ...app.services, database: transaction }, soundId)
  })
  app.library.setState(({ items }) => ({
    items: items.some((item) => item.id === soundId)
      ? items.flatMap((item) => (item.id === soundId ? changedItems : item))
      : [...changedItems, ...items],
  }))
}

/** Changes the item in memory only. */
export function patchLibraryItem(
  app: AppInstance,
  soundId: string,
  changes: Partial<Sound>
): void {
  app.library.setState(({ items }) => ({
    items: items.map((item) =>
      item.id === soundId ? { ...item, ...changes } : item
    ),
  }))
}

export function findLibraryItem(
  state: LibraryState,
  soundId: string
): LibraryItem | undefined {
  return state.items.find((item) => item.id === soundId)
}

export function dismissRecoveryNotice(app: AppInstance): void {
  app.library.setState({ recoveredSoundIds: [] })
}
