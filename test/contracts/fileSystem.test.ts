import { beforeEach, describe, expect, test } from 'vitest'

import type { FileSystem } from '@/services/storage'

import { ANDROID_IMPLEMENTATION } from '../support/android/implementations'
import { SERVICE_IMPLEMENTATIONS } from '../support/serviceImplementations'

const BYTES = Uint8Array.of(1, 2, 3, 4)
const MISSING_PATH_PATTERN = /ENOENT|does not exist/

describe.each([...SERVICE_IMPLEMENTATIONS, ANDROID_IMPLEMENTATION])(
  'FileSystem: %s',
  (_name, createServices) => {
    let fileSystem: FileSystem
    let directory: string
    let path: string

    beforeEach(async () => {
      fileSystem = (await createServices()).fileSystem
      directory = `${fileSystem.libraryDirectory}/parent/child`
      path = `${directory}/a #1 100% 🎧.bin`
      await fileSystem.createDirectory(directory)
      await fileSystem.writeFile(path, BYTES)
    })

    test('reads the bytes that were written', async () => {
      expect(await fileSystem.readFile(path)).toEqual(BYTES)
    })

    test('shortens a range at the end of the file', async () => {
      expect(await fileSystem.readFileRange(path, 2, 10)).toEqual(
        Uint8Array.of(3, 4)
      )
    })

    test('overwrites only the given range', async () => {
      await fileSystem.writeFileRange(path, 1, Uint8Array.of(9, 9))
      expect(await fileSystem.readFile(path)).toEqual(Uint8Array.of(1, 9, 9, 4))
    })

    test('lists the direct entries of a directory', async () => {
      await fileSystem.createDirectory(`${directory}/nested/deeper`)
      expect(new Set(await fileSystem.listDirectory(directory))).toEqual(
        new Set([
          { name: 'a #1 100% 🎧.bin', isDirectory: false, byteCount: 4 },
          { name: 'nested', isDirectory: true, byteCount: 0 },
        ])
      )
    })

    test('keeps the files of a directory that is created again', async () => {
      await fileSystem.createDirectory(directory)
      expect(await fileSystem.getFileSize(path)).toBe(4)
    })

    test('has no size for a directory', async () => {
      expect(await fileSystem.getFileSize(directory)).toBeNull()
    })

    test('replaces the destination of a move', async () => {
      await fileSystem.writeFile(`${directory}/old`, Uint8Array.of(7))
      await fileSystem.moveFile(path, `${directory}/old`)
      expect(await fileSystem.listDirectory(directory)).toEqual([
        { name: 'old', isDirectory: false, byteCount: 4 },
      ])
    })

    test('removes a directory recursively', async () => {
      await fileSystem.removePath(`${fileSystem.libraryDirectory}/parent`)
      expect(await fileSystem.getFileSize(path)).toBeNull()
    })

    test('accepts the removal of a missing path', async () => {
      await expect(
        fileSystem.removePath(`${directory}/missing`)
      ).resolves.toBeUndefined()
    })

    test.each(['readFile', 'listDirectory'] as const)(
      '%s rejects a missing path',
      async (method) => {
        await expect(
          fileSystem[method](`${directory}/missing`)
        ).rejects.toThrow(MISSING_PATH_PATTERN)
      }
    )

    test('rejects a write into a missing directory', async () => {
      await expect(
        fileSystem.writeFile(`${directory}/missing/file`, BYTES)
      ).rejects.toThrow(MISSING_PATH_PATTERN)
    })
  }
)
