import initSqlJs from 'sql.js'

import type { Services } from '@/services/Services'

import { createBundledAssets } from '../node/bundledAssets'
import { createNodeGraphics } from '../node/skia'
import { createFakeControls, type FakeControls } from './controls'
import { openMemoryDatabase } from './database'
import { createFakeFileSystem } from './fileSystem'
import { createPortableFakes } from './portableFakes'

export interface FakeServices extends Services {
  controls: FakeControls
}

/** Every service in memory, for Node. The database is empty and not migrated. */
export async function createFakeServices(
  overrides: Partial<Services> = {}
): Promise<FakeServices> {
  const controls = createFakeControls()
  const fileSystem = overrides.fileSystem ?? createFakeFileSystem(controls)
  return {
    ...createPortableFakes(controls, fileSystem),
    fileSystem,
    database: openMemoryDatabase(await initSqlJs()).database,
    bundledAssets: createBundledAssets(fileSystem),
    graphics: await createNodeGraphics(),
    ...overrides,
    controls,
  }
}
