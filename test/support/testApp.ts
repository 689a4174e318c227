import { writeFeaturesFile } from '@/analysis/featuresFile'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import { importFile } from '@/features/import/importFile'
import {
  createAppInstance,
  type AppInstance,
} from '@/features/launch/appInstance'
import {
  EXAMPLE_MANIFEST_PATH,
  getExampleAssetPaths,
  serializeExampleAnalysis,
  serializeExampleManifest,
  type ExampleName,
} from '@/features/launch/exampleFormat'
import { launchApp } from '@/features/launch/launchApp'
import {
  findLibraryItem,
  type LibraryItem,
} from '@/features/library/libraryStore'
import { loadSound, type LoadedSound } from '@/features/library/loadedSounds'
import { processSound } from '@/features/processing/processSound'
import type { BundledAssets, FileSystem } from '@/services/storage'

import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { readAsset } from '../../dev/node/bundledAssets'
import { getValue } from '../../dev/support/resultValue'
import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { createSilentWav, SILENT_WAV_SAMPLE_RATE } from '../../dev/support/wav'

export interface TestApp extends AppInstance {
  services: FakeServices
}

const EXAMPLE_DURATION_MS = 1_000

/** The bundled assets, with only the named examples, each one second long. */
export function createExampleAssets(
  fileSystem: FileSystem,
  names: ExampleName[],
  revision = '1'
): BundledAssets {
  const encodeText = (text: string) => new TextEncoder().encode(text)
  const examples = names.map((name) => ({
    name,
    revision,
    sampleRate: SILENT_WAV_SAMPLE_RATE,
    viewState: DEFAULT_VIEW_STATE,
  }))
  const assets = new Map<string, Uint8Array>([
    [EXAMPLE_MANIFEST_PATH, encodeText(serializeExampleManifest(examples))],
  ])
  for (const name of names) {
    const paths = getExampleAssetPaths(name)
    const analysis = createSoundAnalysis({ durationMs: EXAMPLE_DURATION_MS })
    assets.set(paths.audio, createSilentWav(EXAMPLE_DURATION_MS))
    assets.set(
      paths.features,
      new Uint8Array(writeFeaturesFile(analysis.frames))
    )
    assets.set(paths.analysis, encodeText(serializeExampleAnalysis(analysis)))
    assets.set(paths.thumbnail, encodeText('jpeg'))
  }
  return {
    readAsset: async (assetPath) =>
      assets.get(assetPath) ?? readAsset(assetPath),
    copyAsset: (assetPath, destinationPath) =>
      fileSystem.writeFile(destinationPath, assets.get(assetPath)!),
  }
}

/** Launches a new instance on `services`, as a restart of the app does. */
export async function relaunchApp(services: FakeServices): Promise<TestApp> {
  const app = { ...createAppInstance(services), services }
  getValue(await launchApp(app))
  return app
}

/** Launches an app on new fakes, with no examples unless some are named. */
export async function launchTestApp(
  exampleNames: ExampleName[] = []
): Promise<TestApp> {
  const services = await createFakeServices()
  services.bundledAssets = createExampleAssets(
    services.fileSystem,
    exampleNames
  )
  return relaunchApp(services)
}

export async function waitForProcessing(app: AppInstance): Promise<void> {
  await Promise.all(
    [...app.processing.jobTasks.values()].map((task) => task.result)
  )
}

export async function importDraft(
  app: AppInstance,
  name = 'Interview.m4a'
): Promise<string> {
  return getValue(
    await importFile(app, { uri: `file:///picked/${name}`, name })
  )
}

export async function importReadySound(
  app: AppInstance,
  name?: string
): Promise<string> {
  const soundId = await importDraft(app, name)
  getValue(await processSound(app, soundId))
  return soundId
}

export function getItem(
  app: AppInstance,
  soundId: string
): LibraryItem | undefined {
  return findLibraryItem(app.library.getState(), soundId)
}

export function listTitles(app: AppInstance): string[] {
  return app.library.getState().items.map((item) => item.title)
}

export async function readSound(
  app: AppInstance,
  soundId: string
): Promise<LoadedSound> {
  return getValue(await loadSound(app, soundId))
}

/** Returns the sorted path of every file under `directory`. */
export async function listFiles(
  fileSystem: FileSystem,
  directory = fileSystem.libraryDirectory
): Promise<string[]> {
  const paths = await Promise.all(
    (await fileSystem.listDirectory(directory)).map(({ name, isDirectory }) =>
      isDirectory
        ? listFiles(fileSystem, `${directory}/${name}`)
        : [`${directory}/${name}`]
    )
  )
  return paths.flat().sort()
}
