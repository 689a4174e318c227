import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import type { BundledAssets, FileSystem } from '@/services/storage'

import { BUNDLED_ASSET_DIRECTORY } from './projectPaths'

export async function readAsset(assetPath: string): Promise<Uint8Array> {
  return new Uint8Array(
    await readFile(join(BUNDLED_ASSET_DIRECTORY, assetPath))
  )
}

/** Reads `assets/bundled/` from the repository and copies into `fileSystem`. */
export function createBundledAssets(fileSystem: FileSystem): BundledAssets {
  return {
    readAsset,
    copyAsset: async (assetPath, destinationPath) =>
      fileSystem.writeFile(destinationPath, await readAsset(assetPath)),
  }
}
