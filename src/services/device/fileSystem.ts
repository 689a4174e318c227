import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs'
import { File, type FileHandle, FileMode } from 'expo-file-system'
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy'
import { Platform } from 'react-native'

import type { FileSystem } from '../storage'
import { convertPathToUri } from './fileUri'

/** Bytes go through expo-file-system, since react-native-fs uses base64. */
function getFile(path: string): File {
  return new File(convertPathToUri(path))
}

function accessRange<Value>(
  path: string,
  mode: FileMode,
  offset: number,
  access: (handle: FileHandle) => Value
): Value {
  const handle = getFile(path).open(mode)
  try {
    handle.offset = offset
    return access(handle)
  } finally {
    handle.close()
  }
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path)
}

export const fileSystem: FileSystem = {
  libraryDirectory: `${DocumentDirectoryPath}/library`,
  cacheDirectory: CachesDirectoryPath,
  createDirectory: (path) => mkdir(path),
  async listDirectory(path) {
    return (await readDir(path)).map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteCount: entry.isDirectory() ? 0 : entry.size,
    }))
  },
  async getFileSize(path) {
    if (!(await exists(path))) return null
    const entry = await stat(path)
    return entry.isFile() ? entry.size : null
  },
  readFile: async (path) => getFile(path).bytes(),
  readFileRange: async (path, offset, length) =>
    accessRange(path, FileMode.ReadOnly, offset, (handle) =>
      handle.readBytes(length)
    ),
  writeFile: async (path, bytes) => getFile(path).write(bytes),
  writeFileRange: async (path, offset, bytes) =>
    accessRange(path, FileMode.ReadWrite, offset, (handle) =>
      handle.writeBytes(bytes)
    ),
  async moveFile(sourcePath, destinationPath) {
    // A move replaces the destination on Android, and fails on iOS.
    if (Platform.OS === 'ios' && (await exists(sourcePath))) {
      await removePath(destinationPath)
    }
    await moveFile(sourcePath, destinationPath)
  },
  removePath,
  // Only this API counts what iOS purges on demand, as its Settings app does.
  getFreeByteCount: getFreeDiskStorageAsync,
}
