import { findSound } from '@/database/repositories/soundRepository'
import { createFailure, createSuccess, type Result } from '@/domain/result'
import { MAX_DURATION_MS, MIN_DURATION_MS } from '@/domain/sound'
import {
  getWavDurationMs,
  repairWavHeader,
  WAV_HEADER_READ_BYTE_COUNT,
  type WavHeader,
} from '@/domain/wav'
import { i18n } from '@/i18n'
import type { FileSystem } from '@/services/storage'

import type { AppInstance } from '../launch/appInstance'
import { discardPath, listOrCreateDirectory } from '../library/libraryFiles'
import {
  getAudioPath,
  getRecordingPath,
  RECORDINGS_DIRECTORY,
  resolveLibraryPath,
} from '../library/libraryPaths'
import type { LibraryItem } from '../library/libraryStore'
import { createDraft } from '../library/soundCreation'
import { runStorageTask } from '../library/storageErrors'

function createRecordingTitle(items: LibraryItem[]): string {
  const titles = new Set(items.map((item) => item.title))
  const recordingCount = items.filter(
    (item) => item.source === 'recording'
  ).length
  for (let number = recordingCount + 1; ; number++) {
    const title = i18n.t('titles:recording', { number })
    if (!titles.has(title)) return title
  }
}

/** Returns null if no WAV file is at `wavPath`. */
async function repairWavFile(
  fileSystem: FileSystem,
  wavPath: string
): Promise<WavHeader | null> {
  const byteCount = await fileSystem.getFileSize(wavPath)
  if (!byteCount) return null
  const bytes = await fileSystem.readFileRange(
    wavPath,
    0,
    WAV_HEADER_READ_BYTE_COUNT
  )
  const repaired = repairWavHeader(bytes, byteCount, MAX_DURATION_MS)
  if (repaired === null) return null
  await fileSystem.writeFileRange(wavPath, 0, repaired.headerBytes)
  return repaired.header
}

async function hasSamples(
  fileSystem: FileSystem,
  wavPath: string
): Promise<boolean> {
  const byteCount = (await fileSystem.getFileSize(wavPath)) ?? 0
  return byteCount > WAV_HEADER_READ_BYTE_COUNT
}

/**
 * Turns the recording directory of `soundId` into a draft. The directory is
 * removed last and every step can be repeated, so the next launch completes a
 * call that failed or was killed.
 */
export function saveRecording(
  app: AppInstance,
  soundId: string
): Promise<Result> {
  const { fileSystem } = app.services
  const recordingDirectory = resolveLibraryPath(
    fileSystem,
    getRecordingPath(soundId)
  )
  const wavPath = resolveLibraryPath(fileSystem, getAudioPath(soundId))
  return runStorageTask(fileSystem, async () => {
    const file = (await fileSystem.listDirectory(recordingDirectory)).find(
      (entry) => /\.wav$/i.test(entry.name)
    )
    if (file)
      await fileSystem.moveFile(`${recordingDirectory}/${file.name}`, wavPath)

    const header = await repairWavFile(fileSystem, wavPath)
    if (header === null && (await hasSamples(fileSystem, wavPath))) {
      // The file stays until all sounds are deleted, and each launch tries again.
      return createFailure('damaged_file', `No WAV header in ${wavPath}`)
    }
    if (header === null || getWavDurationMs(header) < MIN_DURATION_MS) {
      await discardPath(fileSystem, wavPath)
      await discardPath(fileSystem, recordingDirectory)
      return createFailure('too_short')
    }

    createDraft(app, {
      id: soundId,
      title: createRecordingTitle(app.library.getState().items),
      source: 'recording',
      durationMs: getWavDurationMs(header),
      sampleRate: header.sampleRate,
    })
    await discardPath(fileSystem, recordingDirectory)
    return createSuccess(undefined)
  })
}

/** Returns the IDs of the recordings that are not completely saved. */
export async function listUnsavedRecordingIds(
  fileSystem: FileSystem
): Promise<string[]> {
  const entries = await listOrCreateDirectory(
    fileSystem,
    resolveLibraryPath(fileSystem, RECORDINGS_DIRECTORY)
  )
  return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name)
}

/** Saves the recordings that an earlier run left, and announces them. */
export async function recoverRecordings(app: AppInstance): Promise<void> {
  const { database, fileSystem } = app.services
  for (const soundId of await listUnsavedRecordingIds(fileSystem)) {
    if (findSound(database, soundId)) {
      await discardPath(
        fileSystem,
        resolveLibraryPath(fileSystem, getRecordingPath(soundId))
      )
    } else if ((await saveRecording(app, soundId)).ok) {
      app.library.setState(({ recoveredSoundIds }) => ({
        recoveredSoundIds: [...recoveredSoundIds, soundId],
      }))
    }
  }
}
