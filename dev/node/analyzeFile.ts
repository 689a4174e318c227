import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'

import { migrateDatabase } from '@/database/migrateDatabase'
import { createSuccess, type Result } from '@/domain/result'
import type { SoundAnalysis } from '@/domain/sound'
import { importFile } from '@/features/import/importFile'
import {
  type AppInstance,
  createAppInstance,
} from '@/features/launch/appInstance'
import {
  getAudioPath,
  resolveLibraryPath,
  SOUNDS_DIRECTORY,
} from '@/features/library/libraryPaths'
import { processSound } from '@/features/processing/processSound'

import { createNodeServices } from './nodeServices'

export interface AnalyzeOptions {
  skipTranscript?: boolean
  speakerCount?: number
  /** Receives the progress of processing, in [0, 1]. */
  onProgress?: (fraction: number) => void
}

export interface AnalyzedFile {
  analysis: SoundAnalysis
  featureCpuMs: number
  /** Inside the data directory. */
  wavPath: string
}

/** An app on the real engines, with a new library in `dataDirectory`. */
export async function createNodeApp(
  dataDirectory: string
): Promise<AppInstance> {
  const services = await createNodeServices(dataDirectory)
  // A new library needs none of launchApp's recovery, and no examples.
  await migrateDatabase(services.database)
  await services.fileSystem.createDirectory(
    resolveLibraryPath(services.fileSystem, SOUNDS_DIRECTORY)
  )
  return createAppInstance(services)
}

/**
 * Imports and processes `filePath` with the app's own code, in a new library
 * in `dataDirectory`. The caller removes that directory.
 */
export async function analyzeFile(
  filePath: string,
  dataDirectory: string,
  { onProgress, ...processingOptions }: AnalyzeOptions = {}
): Promise<Result<AnalyzedFile>> {
  const app = await createNodeApp(dataDirectory)
  const imported = await importFile(app, {
    uri: pathToFileURL(filePath).href,
    name: basename(filePath),
  })
  if (!imported.ok) return imported
  const soundId = imported.value

  app.processing.jobs.subscribe(({ [soundId]: job }) =>
    onProgress?.(job?.progress ?? 1)
  )
  const processed = await processSound(app, soundId, processingOptions)
  if (!processed.ok) return processed
  return createSuccess({
    ...processed.value,
    wavPath: resolveLibraryPath(app.services.fileSystem, getAudioPath(soundId)),
  })
}
