import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { useAppInstance } from '../launch/appInstance'
import {
  findLibraryItem,
  type LibraryItem,
  type ThumbnailRequest,
} from './libraryStore'
import { LOADING_STATE, retainSound, type SoundLoadState } from './loadedSounds'
import { searchLibrary } from './searchLibrary'
import { findThumbnailRequest } from './thumbnails'

/** Newest first, examples included. */
export function useLibraryItems(): LibraryItem[] {
  return useStore(useAppInstance().library, (state) => state.items)
}

export function useLibraryItem(soundId: string): LibraryItem | undefined {
  return useStore(useAppInstance().library, (state) =>
    findLibraryItem(state, soundId)
  )
}

/** A blank `query` matches every item. */
export function useLibrarySearch(query: string): LibraryItem[] {
  const { database } = useAppInstance().services
  const items = useLibraryItems()
  return useMemo(
    () => searchLibrary(database, items, query),
    [database, items, query]
  )
}

export function useRecoveredSoundIds(): string[] {
  return useStore(
    useAppInstance().library,
    useShallow((state) =>
      state.recoveredSoundIds.filter((soundId) =>
        findLibraryItem(state, soundId)
      )
    )
  )
}

/** The next sculpture to capture; answer with `storeThumbnail` or `skipThumbnail`. */
export function useThumbnailRequest(): ThumbnailRequest | null {
  return useStore(useAppInstance().library, useShallow(findThumbnailRequest))
}

/** Follows every stored change; a field keeps its identity until it changes. */
export function useLoadedSound(soundId: string): SoundLoadState
export function useLoadedSound(soundId: string | null): SoundLoadState | null
export function useLoadedSound(soundId: string | null): SoundLoadState | null {
  const app = useAppInstance()
  useEffect(
    () => (soundId === null ? undefined : retainSound(app, soundId)),
    [app, soundId]
  )
  return useStore(app.loadedSounds, (sounds) =>
    soundId === null ? null : (sounds[soundId]?.state ?? LOADING_STATE)
  )
}
