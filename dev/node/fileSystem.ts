import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises'
import { join } from 'node:path'

import type { FileSystem } from '@/services/storage'

async function getFileSize(path: string): Promise<number | null> {
  try {
    const stats = await stat(path)
    return stats.isFile() ? stats.size : null
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
    throw error
  }
}

async function readFileRange(
  path: string,
  offset: number,
  length: number
): Promise<Uint8Array> {
  const file = await open(path, 'r')
  try {
    const { buffer, bytesRead } = await file.read(
      new Uint8Array(length),
      0,
      length,
      offset
    )
    return buffer.subarray(0, bytesRead)
  } finally {
    await file.close()
  }
}

async function writeFileRange(
  path: string,
  offset: number,
  bytes: Uint8Array
): Promise<void> {
  const file = await open(path, 'r+')
  try {
    await file.write(bytes, 0, bytes.length, offset)
  } finally {
    await file.close()
  }
}

/** Creates `library/` and `cache/` in `dataDirectory`. */
export async function createNodeFileSystem(
  dataDirectory: string
): Promise<FileSystem> {
  const fileSystem: FileSystem = {
    libraryDirectory: join(dataDirectory, 'library'),
    cacheDirectory: join(dataDirectory, 'cache'),
    createDirectory: async (path) =>
      void (await mkdir(path, { recursive: true })),
    async listDirectory(path) {
      const entries = await readdir(path, { withFileTypes: true })
      return Promise.all(
        entries.map(async (entry) => ({
          name: entry.name,
          isDirectory: entry.isDirectory(),
          byteCount: (await getFileSize(join(path, entry.name))) ?? 0,
        }))
      )
    },
    getFileSize,
    readFile: async (path) => new Uint8Array(await readFile(path)),
    readFileRange,
    writeFile: (path, bytes) => writeFile(path, bytes),
    writeFileRange,
    moveFile: rename,
    removePath: (path) => rm(path, { recursive: true, force: true }),
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(dataDirectory)
      return bavail * bsize
    },
  }
  await fileSystem.createDirectory(fileSystem.libraryDirectory)
  await fileSystem.createDirectory(fileSystem.cacheDirectory)
  return fileSystem
}
