import {
  insertSound,
  type NewSound,
} from '@/database/repositories/soundRepository'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'

import type { AppInstance } from '../launch/appInstance'
import { getAudioPath } from './libraryPaths'
import { commitSoundChange } from './libraryStore'

export type DraftSound = Omit<NewSound, 'audioPath' | 'status' | 'createdAt'>

/** Adds a sound whose WAV file is complete. Throws if the write fails. */
export function createDraft(app: AppInstance, draft: DraftSound): void {
  const { lastPalette, lastStyle } = app.preferences.getState()
  commitSoundChange(app, draft.id, (transaction) =>
    insertSound(
      transaction,
      {
        ...draft,
        audioPath: getAudioPath(draft.id),
        status: 'draft',
        createdAt: new Date(),
      },
      { ...DEFAULT_VIEW_STATE, paletteIndex: lastPalette, style: lastStyle }
    )
  )
}
