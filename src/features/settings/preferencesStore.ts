import { z } from 'zod'
import { createJSONStorage, persist } from 'zustand/middleware'
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla'

import { paletteIndexSchema, sceneStyleSchema } from '@/database/domainSchemas'
import type { KeyValueStorage } from '@/services/storage'

/** A missing or invalid field takes its default. */
const preferencesSchema = z.object({
  transcriptionEnabled: z.boolean().catch(true),
  lastPalette: paletteIndexSchema,
  lastStyle: sceneStyleSchema,
})

export type Preferences = z.infer<typeof preferencesSchema>

export type PreferencesStore = Mutate<
  StoreApi<Preferences>,
  [['zustand/persist', unknown]]
>

/** Holds the defaults until `persist.rehydrate()` resolves. */
export function createPreferencesStore(
  storage: KeyValueStorage
): PreferencesStore {
  return createStore<Preferences>()(
    persist(() => preferencesSchema.parse({}), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (stored, current) =>
        preferencesSchema.catch(current).parse(stored),
    })
  )
}
