import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'

/**
 * A synchronous SQLite connection; the app applies its migrations at launch.
 * A query made with `prepare()` is valid only until the next `await`.
 */
export type Database = BaseSQLiteDatabase<'sync', unknown>

export interface DirectoryEntry {
  name: string
  isDirectory: boolean
  byteCount: number
}

/** Paths are absolute and are not URIs. I/O errors reject. */
export interface FileSystem {
  /** Persistent and excluded from backups; absent before the first launch. */
  readonly libraryDirectory: string
  /** The system may clear it. Only files in it can be shared. */
  readonly cacheDirectory: string
  /** Creates missing parents; an existing directory is not an error. */
  createDirectory(path: string): Promise<void>
  listDirectory(path: string): Promise<DirectoryEntry[]>
  /** Null if no file is at `path`. */
  getFileSize(path: string): Promise<number | null>
  readFile(path: string): Promise<Uint8Array>
  /** Returns fewer than `length` bytes at the end of the file. */
  readFileRange(
    path: string,
    offset: number,
    length: number
  ): Promise<Uint8Array>
  writeFile(path: string, bytes: Uint8Array): Promise<void>
  /** Overwrites bytes of an existing file. */
  writeFileRange(path: string, offset: number, bytes: Uint8Array): Promise<void>
  /** Replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>
  /** Recursive; a missing path is not an error. */
  removePath(path: string): Promise<void>
  getFreeByteCount(): Promise<number>
}

/** Read-only files of `assets/bundled/`, addressed relative to it. */
export interface BundledAssets {
  readAsset(assetPath: string): Promise<Uint8Array>
  copyAsset(assetPath: string, destinationPath: string): Promise<void>
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}
