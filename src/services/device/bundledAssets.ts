import {
  copyFile,
  copyFileAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'

import type { BundledAssets } from '../storage'
import { fileSystem } from './fileSystem'

const apkAssets: BundledAssets = {
  readAsset: async (assetPath) =>
    new File(`asset:///bundled/${assetPath}`).bytes(),
  copyAsset: (assetPath, destinationPath) =>
    copyFileAssets(`bundled/${assetPath}`, destinationPath),
}

const mainBundleAssets: BundledAssets = {
  readAsset: (assetPath) =>
    fileSystem.readFile(`${MainBundlePath}/bundled/${assetPath}`),
  async copyAsset(assetPath, destinationPath) {
    await fileSystem.removePath(destinationPath)
    await copyFile(`${MainBundlePath}/bundled/${assetPath}`, destinationPath)
  },
}

export const bundledAssets =
  Platform.OS === 'android' ? apkAssets : mainBundleAssets
