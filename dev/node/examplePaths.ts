import { join } from 'node:path'

import {
  getExampleAssetPaths,
  type ExampleName,
} from '@/features/launch/exampleFormat'

import { BUNDLED_ASSET_DIRECTORY } from './projectPaths'

type AssetKind = keyof ReturnType<typeof getExampleAssetPaths>

/** The absolute path of a file of an example in the repository. */
export function resolveExamplePath(name: ExampleName, kind: AssetKind): string {
  return join(BUNDLED_ASSET_DIRECTORY, getExampleAssetPaths(name)[kind])
}
