import {
  correctLineSpeaker,
  correctLineText,
} from '@/analysis/transcript/editLines'
import {
  replaceTranscript,
  updateSpeakerLabel,
} from '@/database/repositories/analysisRepository'
import { updateSound } from '@/database/repositories/soundRepository'
import {
  getViewState,
  updateViewState,
} from '@/database/repositories/viewStateRepository'
import { createSuccess, type Result } from '@/domain/result'
import type { Transcript } from '@/domain/transcript'
import type { ViewState } from '@/domain/viewState'

import type { AppInstance } from '../launch/appInstance'
import { updatePreferences } from '../settings/preferences'
import {
  findLibraryItem,
  patchLibraryItem,
  commitSoundChange,
} from './libraryStore'
import {
  getCurrentAnalysis,
  updateLoadedAnalysis,
  updateLoadedSound,
} from './loadedSounds'
import { runDatabaseTask, runStorageTask } from './storageErrors'
import {
  MAX_SPEAKER_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
  normalizeName,
} from './userText'

export interface LineCorrection {
  /** Blank text removes the line. */
  text?: string
  speakerIndex?: number
}

/** A blank `newTitle` keeps the current title. */
export function renameSound(
  app: AppInstance,
  soundId: string,
  newTitle: string
): Result {
  const title = normalizeName(newTitle, MAX_TITLE_LENGTH)
  if (title === '') return createSuccess(undefined)
  return runDatabaseTask(() => {
    updateSound(app.services.database, soundId, { title })
    patchLibraryItem(app, soundId, { title })
    updateLoadedSound(app, soundId, ({ sound }) => ({
      sound: { ...sound, title },
    }))
  })
}

/** A blank or null `newLabel` restores the default label. */
export function renameSpeaker(
  app: AppInstance,
  soundId: string,
  speakerIndex: number,
  newLabel: string | null
): Result {
  const label = normalizeName(newLabel ?? '', MAX_SPEAKER_LABEL_LENGTH) || null
  return runDatabaseTask(() => {
    updateSpeakerLabel(app.services.database, soundId, speakerIndex, label)
    updateLoadedSound(app, soundId, ({ analysis }) => ({
      analysis: {
        ...analysis,
        speakers: analysis.speakers.map((speaker) =>
          speaker.index === speakerIndex ? { ...speaker, label } : speaker
        ),
      },
    }))
  })
}

function isValidLayer(
  app: AppInstance,
  soundId: string,
  layerSoundId: string
): boolean {
  const layer = findLibraryItem(app.library.getState(), layerSoundId)
  return layerSoundId !== soundId && layer?.status === 'ready'
}

/**
 * Drops a layer that is not another ready sound. A changed palette or style
 * becomes the default for new sounds.
 */
export function saveViewState(
  app: AppInstance,
  soundId: string,
  newViewState: ViewState
): Result {
  const { database } = app.services
  const { layerSoundId, paletteIndex, style } = newViewState
  const viewState =
    layerSoundId === null || isValidLayer(app, soundId, layerSoundId)
      ? newViewState
      : { ...newViewState, layerSoundId: null }
  return runDatabaseTask(() => {
    const previous = getViewState(database, soundId)
    commitSoundChange(app, soundId, (transaction) =>
      updateViewState(transaction, soundId, viewState)
    )
    updateLoadedSound(app, soundId, () => ({ viewState }))
    if (paletteIndex !== previous.paletteIndex)
      void updatePreferences(app, { lastPalette: paletteIndex })
    if (style !== previous.style)
      void updatePreferences(app, { lastStyle: style })
  })
}

/** Throws if the write fails. */
export function saveTranscript(
  app: AppInstance,
  soundId: string,
  transcript: Transcript
): void {
  replaceTranscript(app.services.database, soundId, transcript)
  updateLoadedAnalysis(app, soundId, { transcript })
}

export function correctLine(
  app: AppInstance,
  soundId: string,
  lineId: string,
  { text, speakerIndex }: LineCorrection
): Promise<Result> {
  const { fileSystem, transcriber } = app.services
  return app.processing.transcriptQueue.runTask(() =>
    runStorageTask(fileSystem, async () => {
      let { lines } = getCurrentAnalysis(app, soundId).transcript
      if (speakerIndex !== undefined)
        lines = correctLineSpeaker(lines, lineId, speakerIndex)
      if (text !== undefined)
        lines = await correctLineText(lines, lineId, text, transcriber)
      saveTranscript(app, soundId, {
        status: lines.length > 0 ? 'ready' : 'no_words',
        lines,
      })
      return createSuccess(undefined)
    })
  )
}
