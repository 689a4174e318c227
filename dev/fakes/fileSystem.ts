import type { DirectoryEntry, FileSystem } from '@/services/storage'

import type { FakeControls } from './controls'

const LIBRARY_DIRECTORY = '/container/library'
const CACHE_DIRECTORY = '/container/cache'

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'))
}

/** In memory. A write larger than `controls.freeByteCount` rejects. */
export function createFakeFileSystem(controls: FakeControls): FileSystem {
  const files = new Map<string, Uint8Array>()
  const directories = new Set([LIBRARY_DIRECTORY, CACHE_DIRECTORY])

  function getFile(path: string): Uint8Array {
    const bytes = files.get(path)
    if (!bytes) throw new Error(`ENOENT: no file at ${path}`)
    return bytes
  }

  function assertDirectory(path: string): void {
    if (!directories.has(path))
      throw new Error(`ENOENT: no directory at ${path}`)
  }

  function assertFreeSpace(byteCount: number): void {
    if (byteCount > controls.freeByteCount) {
      throw new Error(
        `ENOSPC: ${byteCount} bytes exceed freeByteCount ${controls.freeByteCount}`
      )
    }
  }

  function getEntry(path: string): DirectoryEntry {
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      isDirectory: directories.has(path),
      byteCount: files.get(path)?.length ?? 0,
    }
  }

  return {
    libraryDirectory: LIBRARY_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    async createDirectory(path) {
      for (let ancestor = path; ancestor; ancestor = getParentPath(ancestor)) {
        directories.add(ancestor)
      }
    },
    async listDirectory(path) {
      assertDirectory(path)
      return [...directories, ...files.keys()]
        .filter((entryPath) => getParentPath(entryPath) === path)
        .map(getEntry)
    },
    getFileSize: async (path) => files.get(path)?.length ?? null,
    readFile: async (path) => getFile(path).slice(),
    readFileRange: async (path, offset, length) =>
      getFile(path).slice(offset, offset + length),
    async writeFile(path, bytes) {
      assertDirectory(getParentPath(path))
      assertFreeSpace(bytes.length)
      files.set(path, new Uint8Array(bytes))
    },
    async writeFileRange(path, offset, bytes) {
      const previous = getFile(path)
      const next = new Uint8Array(
        Math.max(previous.length, offset + bytes.length)
      )
      assertFreeSpace(next.length - previous.length)
      next.set(previous)
      next.set(bytes, offset)
      files.set(path, next)
    },
    async moveFile(sourcePath, destinationPath) {
      const bytes = getFile(sourcePath)
      assertDirectory(getParentPath(destinationPath))
      files.delete(sourcePath)
      files.set(destinationPath, bytes)
    },
    async removePath(path) {
      for (const entryPath of [...directories, ...files.keys()]) {
        if (entryPath === path || entryPath.startsWith(`${path}/`)) {
          directories.delete(entryPath)
          files.delete(entryPath)
        }
      }
    },
    getFreeByteCount: async () => controls.freeByteCount,
  }
}
