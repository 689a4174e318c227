import initSqlJs from 'sql.js'

import {
  EXAMPLE_MANIFEST_PATH,
  serializeExampleManifest,
} from '@/features/launch/exampleFormat'
import type { Services } from '@/services/Services'

import { createBundledAssets, readAsset } from '../node/bundledAssets'
import { createNodeGraphics } from '../node/skia'
import { createFakeControls, type FakeControls } from './controls'
import { openMemoryDatabase } from './database'
import { createFakeFileSystem } from './fileSystem'
import { createPortableFakes } from './portableFakes'

export interface FakeServices extends Services {
  controls: FakeControls
}

async function readAssetWithoutExamples(
  assetPath: string
): Promise<Uint8Array> {
  return assetPath === EXAMPLE_MANIFEST_PATH
    ? new TextEncoder().encode(serializeExampleManifest([]))
    : readAsset(assetPath)
}

/**
 * Every service in memory, for Node. The database is empty and not migrated,
 * and a launch installs no examples.
 */
export async function createFakeServices(
  overrides: Partial<Services> = {}
): Promise<FakeServices> {
  const controls = createFakeControls()
  const fileSystem = overrides.fileSystem ?? createFakeFileSystem(controls)
  return {
    ...createPortableFakes(controls, fileSystem),
    fileSystem,
    database: openMemoryDatabase(await initSqlJs()).database,
    bundledAssets: {
      ...createBundledAssets(fileSystem),
      readAsset: readAssetWithoutExamples,
    },
    graphics: await createNodeGraphics(),
    ...overrides,
    controls,
  }
}
