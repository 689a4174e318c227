import { createStore, type StoreApi } from 'zustand'

import type { Result } from '@/domain/result'
import type { ViewState } from '@/domain/viewState'

/** A slider writes to the database after this long without a change. */
export const SAVE_DELAY_MS = 300

export interface ViewStateEditor {
  viewState: ViewState
  /** True if the stored view state is older than `viewState`, after an error. */
  hasSaveFailed: boolean
  /** Shows and saves `changes`. */
  updateViewState(changes: Partial<ViewState>): void
  /** Shows `changes` at once and saves them after `SAVE_DELAY_MS`. */
  previewViewState(changes: Partial<ViewState>): void
  /** Saves pending changes, and retries a failed save. */
  flushViewState(): void
}

export type ViewStateStore = StoreApi<ViewStateEditor>

export function createViewStateStore(
  storedViewState: ViewState,
  saveViewState: (viewState: ViewState) => Result
): ViewStateStore {
  let savedViewState = storedViewState
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  return createStore<ViewStateEditor>((set, get) => ({
    viewState: storedViewState,
    hasSaveFailed: false,

    updateViewState(changes) {
      get().previewViewState(changes)
      get().flushViewState()
    },

    previewViewState(changes) {
      set({ viewState: { ...get().viewState, ...changes } })
      clearTimeout(saveTimer)
      saveTimer = setTimeout(get().flushViewState, SAVE_DELAY_MS)
    },

    flushViewState() {
      clearTimeout(saveTimer)
      const { viewState } = get()
      if (viewState === savedViewState) return
      const { ok } = saveViewState(viewState)
      if (ok) savedViewState = viewState
      set({ hasSaveFailed: !ok })
    },
  }))
}
