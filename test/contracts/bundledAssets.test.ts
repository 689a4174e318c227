import { describe, expect, test } from 'vitest'

import { ANDROID_IMPLEMENTATION } from '../support/android/implementations'
import { SERVICE_IMPLEMENTATIONS } from '../support/serviceImplementations'

const ASSET_PATH = 'fonts/Inter-Regular.ttf'

describe.each([...SERVICE_IMPLEMENTATIONS, ANDROID_IMPLEMENTATION])(
  'BundledAssets: %s',
  (_name, createServices) => {
    test('copies an asset into the file system', async () => {
      const { bundledAssets, fileSystem } = await createServices()
      const path = `${fileSystem.libraryDirectory}/font`
      await bundledAssets.copyAsset(ASSET_PATH, path)
      expect(await fileSystem.getFileSize(path)).toBe(
        (await bundledAssets.readAsset(ASSET_PATH)).length
      )
    })

    test('rejects a missing asset', async () => {
      const { bundledAssets } = await createServices()
      await expect(bundledAssets.readAsset('missing')).rejects.toThrow('ENOENT')
    })
  }
)
