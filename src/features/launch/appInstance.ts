import { createContext, use } from 'react'

import type { Services } from '@/services/Services'

import { createLibraryStore, type LibraryStore } from '../library/libraryStore'
import {
  createLoadedSoundStore,
  type LoadedSoundStore,
} from '../library/loadedSounds'
import {
  createProcessingStore,
  type ProcessingStore,
} from '../processing/processingStore'
import { createTaskQueue, type TaskQueue } from '../processing/taskQueue'
import {
  createPreferencesStore,
  type PreferencesStore,
} from '../settings/preferencesStore'

/** The services of one running app and all state built on them. */
export interface AppInstance {
  services: Services
  preferences: PreferencesStore
  library: LibraryStore
  loadedSounds: LoadedSoundStore
  processing: ProcessingStore
  /** Phones have few hardware encoders, so exports run one at a time. */
  exportQueue: TaskQueue
}

/** Performs no I/O; the stores are empty until `launchApp` resolves. */
export function createAppInstance(services: Services): AppInstance {
  return {
    services,
    preferences: createPreferencesStore(services.preferenceStorage),
    library: createLibraryStore(),
    loadedSounds: createLoadedSoundStore(),
    processing: createProcessingStore(),
    exportQueue: createTaskQueue(),
  }
}

export const AppInstanceContext = createContext<AppInstance | null>(null)

export function useAppInstance(): AppInstance {
  const app = use(AppInstanceContext)
  if (app === null) {
    throw new Error('useAppInstance requires an AppInstanceContext provider')
  }
  return app
}
