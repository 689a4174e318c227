import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { vi } from 'vitest'

// Jest's preset imports this official mock by path too; the package does not export it.
import { PROJECT_ROOT } from '../../../dev/node/projectPaths'
import * as expoMock from '../../../node_modules/expo-file-system/mocks/FileSystem'

// The mock extends a class that Expo's runtime installs.
vi.hoisted(() => vi.stubGlobal('expo', { SharedObject: class {} }))

const ASSET_SCHEME = 'asset:///'

function readApkAsset(assetPath: string): Uint8Array {
  return new Uint8Array(readFileSync(join(PROJECT_ROOT, 'assets', assetPath)))
}

/** The official mock, which keys files by URI, with the APK's assets added. */
export const expoFileSystemModule = {
  ...expoMock,
  FileSystemFile: class extends expoMock.FileSystemFile {
    override async bytes() {
      return this.uri.startsWith(ASSET_SCHEME)
        ? readApkAsset(this.uri.slice(ASSET_SCHEME.length))
        : super.bytes()
    }
  },
}

export const resetFiles = expoMock.__resetMockFileSystem

function getUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`
}

export function getFile(path: string) {
  return new expoMock.FileSystemFile(getUri(path))
}

function getDirectory(path: string) {
  return new expoMock.FileSystemDirectory(getUri(path))
}

function describeEntry(path: string) {
  const file = getFile(path)
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    size: file.size,
    isFile: () => file.exists,
    isDirectory: () => !file.exists,
  }
}

/** As `new File(Uri.parse(uri).getPath())` does. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname)
}

/** react-native-fs on the files of expo-file-system's mock. */
export const reactNativeFs = {
  DocumentDirectoryPath: '/mock/document',
  CachesDirectoryPath: '/mock/cache',
  exists: async (path: string) =>
    getFile(path).exists || getDirectory(path).exists,
  stat: async (path: string) => describeEntry(path),
  mkdir: async (path: string) =>
    getDirectory(path).create({ intermediates: true, idempotent: true }),
  readDir: async (path: string) =>
    getDirectory(path)
      .listAsRecords()
      .map(({ uri }) => describeEntry(parseFileUri(uri).replace(/\/$/, ''))),
  unlink: async (path: string) =>
    (getFile(path).exists ? getFile(path) : getDirectory(path)).delete(),
  async moveFile(sourcePath: string, destinationPath: string) {
    getFile(destinationPath).write(getFile(sourcePath).bytesSync())
    getFile(sourcePath).delete()
  },
  copyFileAssets: async (assetPath: string, destinationPath: string) =>
    getFile(destinationPath).write(readApkAsset(assetPath)),
}
