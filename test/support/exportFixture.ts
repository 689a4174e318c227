import uuid from 'react-native-uuid'

import { insertExportJob } from '@/database/repositories/exportJobRepository'
import type { ExportState } from '@/domain/exportJob'
import {
  getSoundCachePath,
  resolveCachePath,
} from '@/features/library/libraryPaths'
import type { Services } from '@/services/Services'

export const EXPORT_BYTE_COUNT = 1_000

/** Stores an export job in `state` with its video file. */
export async function addExport(
  { database, fileSystem }: Services,
  soundId: string,
  state: ExportState = 'done'
): Promise<void> {
  const id = uuid.v4()
  const directory = `${getSoundCachePath(soundId)}/${id}`
  const outputPath = `${directory}/video.mp4`
  await fileSystem.createDirectory(resolveCachePath(fileSystem, directory))
  await fileSystem.writeFile(
    resolveCachePath(fileSystem, outputPath),
    new Uint8Array(EXPORT_BYTE_COUNT)
  )
  insertExportJob(database, {
    id,
    soundId,
    state,
    outputPath,
    aspect: '9:16',
    resolution: 720,
    fps: 30,
    trimStartMs: 0,
    trimEndMs: 1_000,
    subtitles: false,
    progress: state === 'done' ? 1 : 0.4,
    savedToPhotos: false,
    errorCode: null,
  })
}
