import { useStore } from 'zustand'

import { createSuccess, type Result } from '@/domain/result'

import { useAppInstance, type AppInstance } from '../launch/appInstance'
import { runStorageTask } from '../library/storageErrors'
import type { Preferences } from './preferencesStore'

export function usePreferences(): Preferences {
  return useStore(useAppInstance().preferences)
}

/** Applies `changes` at once; the result says whether they were also stored. */
export function updatePreferences(
  app: AppInstance,
  changes: Partial<Preferences>
): Promise<Result> {
  return runStorageTask(app.services.fileSystem, async () => {
    await app.preferences.setState(changes)
    return createSuccess(undefined)
  })
}
