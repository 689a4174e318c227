import {
  EXAMPLE_MANIFEST_PATH,
  serializeExampleManifest,
} from '@/features/launch/exampleFormat'
import {
  getRecordingPath,
  resolveLibraryPath,
} from '@/features/library/libraryPaths'
import type { Services } from '@/services/Services'

import { createSilentWav } from '../support/wav'

const RECORDING_DURATION_MS = 12_000

/** Writes the file that a kill during a recording leaves. */
export async function addUnsavedRecording(
  services: Services
): Promise<Services> {
  const { fileSystem } = services
  const directory = resolveLibraryPath(fileSystem, getRecordingPath('unsaved'))
  await fileSystem.createDirectory(directory)
  await fileSystem.writeFile(
    `${directory}/recording.wav`,
    createSilentWav(RECORDING_DURATION_MS)
  )
  return services
}

export function removeExamples(services: Services): Services {
  const { bundledAssets } = services
  const readAsset = async (path: string): Promise<Uint8Array> =>
    path === EXAMPLE_MANIFEST_PATH
      ? new TextEncoder().encode(serializeExampleManifest([]))
      : bundledAssets.readAsset(path)
  return { ...services, bundledAssets: { ...bundledAssets, readAsset } }
}

/** Opening a sound calls `readFeatures` in place of reading its features file. */
export function replaceFeaturesReading(
  services: Services,
  readFeatures: () => Promise<Uint8Array>
): Services {
  const { fileSystem } = services
  const readFile = (path: string): Promise<Uint8Array> =>
    path.endsWith('.features') ? readFeatures() : fileSystem.readFile(path)
  return { ...services, fileSystem: { ...fileSystem, readFile } }
}

export function rejectDirectoryCreation(services: Services): Services {
  const createDirectory = (path: string): Promise<void> =>
    Promise.reject(new Error(`EROFS: cannot create "${path}"`))
  return {
    ...services,
    fileSystem: { ...services.fileSystem, createDirectory },
  }
}
