import { eq } from 'drizzle-orm'

import type { ViewState } from '@/domain/viewState'
import type { Database } from '@/services/storage'

import { viewStateSchema } from '../domainSchemas'
import { viewStates } from '../schema'

/** Throws if no sound has `soundId`. */
export function getViewState(database: Database, soundId: string): ViewState {
  return viewStateSchema.parse(
    database
      .select()
      .from(viewStates)
      .where(eq(viewStates.soundId, soundId))
      .get()
  )
}

export function updateViewState(
  database: Database,
  soundId: string,
  viewState: ViewState
): void {
  database
    .update(viewStates)
    .set(viewState)
    .where(eq(viewStates.soundId, soundId))
    .run()
}
