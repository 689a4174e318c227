import uuid from 'react-native-uuid'

import { createFailure, createSuccess, type Result } from '@/domain/result'
import { MAX_DURATION_MS, MIN_DURATION_MS } from '@/domain/sound'
import type { DecodedAudio } from '@/services/media'
import type { Services } from '@/services/Services'
import type { ExternalFile } from '@/services/system'
import type { TaskOptions } from '@/services/task'

import type { AppInstance } from '../launch/appInstance'
import { discardLibraryFiles, writeLibraryFile } from '../library/libraryFiles'
import { createThumbnailPath, getAudioPath } from '../library/libraryPaths'
import { createDraft } from '../library/soundCreation'
import { isStorageLow, runStorageTask } from '../library/storageErrors'
import { VIDEO_THUMBNAIL_KEY } from '../library/thumbnailKey'
import { getImportTitle } from './importTitle'

/** The first frames of a video are often black. */
const THUMBNAIL_TIME_FRACTION = 0.25

async function decodeFile(
  { audioDecoder, fileSystem }: Services,
  sourceUri: string,
  wavPath: string,
  options: TaskOptions
): Promise<Result<DecodedAudio>> {
  if (await isStorageLow(fileSystem)) return createFailure('low_storage')
  const result = await audioDecoder.decodeAudio(
    { sourceUri, wavPath, maxDurationMs: MAX_DURATION_MS },
    options
  )
  if (!result.ok) return result
  if (result.value.durationMs < MIN_DURATION_MS)
    return createFailure('too_short')
  if (await isStorageLow(fileSystem)) return createFailure('low_storage')
  return result
}

/** On a failure the sound gets a thumbnail of its sculpture instead. */
async function extractVideoFrame(
  { fileSystem, videoThumbnailer }: Services,
  sourceUri: string,
  durationMs: number,
  thumbnailPath: string
): Promise<boolean> {
  const timeMs = Math.round(durationMs * THUMBNAIL_TIME_FRACTION)
  const result = await runStorageTask(fileSystem, () =>
    writeLibraryFile(fileSystem, thumbnailPath, (outputPath) =>
      videoThumbnailer.writeThumbnail({ sourceUri, timeMs, outputPath })
    )
  )
  return result.ok
}

/**
 * Decodes `file` into a draft and resolves to its ID, for `processSound`. A
 * failure leaves the library unchanged. `file` is released in either case.
 */
export async function importFile(
  app: AppInstance,
  file: ExternalFile,
  options: TaskOptions = {}
): Promise<Result<string>> {
  const { services } = app
  const { externalFiles, fileSystem } = services
  const soundId = uuid.v4()
  const audioPath = getAudioPath(soundId)
  const thumbnailPath = createThumbnailPath(soundId)

  const result = await runStorageTask(fileSystem, async () => {
    const decoded = await writeLibraryFile(fileSystem, audioPath, (wavPath) =>
      decodeFile(services, file.uri, wavPath, options)
    )
    if (!decoded.ok) return decoded
    const { durationMs, sampleRate, hasVideo } = decoded.value
    const hasFrame =
      hasVideo &&
      (await extractVideoFrame(services, file.uri, durationMs, thumbnailPath))
    if (options.signal?.aborted) return createFailure('cancelled')
    createDraft(app, {
      id: soundId,
      title: getImportTitle(file.name),
      source: 'import',
      durationMs: Math.round(durationMs),
      sampleRate,
      ...(hasFrame && { thumbnailPath, thumbnailKey: VIDEO_THUMBNAIL_KEY }),
    })
    return createSuccess(soundId)
  })

  if (!result.ok)
    await discardLibraryFiles(fileSystem, [audioPath, thumbnailPath])
  // The system also removes its temporary copies, so a failure here is harmless.
  await externalFiles.releaseFile(file).catch(() => undefined)
  return result
}
