import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createFailure, createSuccess, type Result } from '@/domain/result'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'

import { createViewStateStore, SAVE_DELAY_MS } from './viewStateStore'

function createFixture() {
  const saveViewState = vi.fn((): Result => createSuccess(undefined))
  const { getState } = createViewStateStore(DEFAULT_VIEW_STATE, saveViewState)
  return { getState, saveViewState }
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('view state store', () => {
  it('saves a slider drag once, with its last value', () => {
    const { getState, saveViewState } = createFixture()
    for (const grain of [0.3, 0.4, 0.5]) getState().previewViewState({ grain })
    vi.advanceTimersByTime(SAVE_DELAY_MS)
    expect(saveViewState.mock.calls).toEqual([
      [{ ...DEFAULT_VIEW_STATE, grain: 0.5 }],
    ])
  })

  it('writes nothing when nothing changed', () => {
    const { getState, saveViewState } = createFixture()
    getState().flushViewState()
    expect(saveViewState).not.toHaveBeenCalled()
  })

  it('keeps a change whose save failed', () => {
    const { getState, saveViewState } = createFixture()
    saveViewState.mockReturnValueOnce(createFailure('storage_failed'))
    getState().updateViewState({ paletteIndex: 4 })
    expect(getState()).toMatchObject({
      hasSaveFailed: true,
      viewState: { paletteIndex: 4 },
    })
  })

  it('retries a failed save on the next flush', () => {
    const { getState, saveViewState } = createFixture()
    saveViewState.mockReturnValueOnce(createFailure('storage_failed'))
    getState().updateViewState({ paletteIndex: 4 })
    getState().flushViewState()
    expect(getState().hasSaveFailed).toBe(false)
  })
})
