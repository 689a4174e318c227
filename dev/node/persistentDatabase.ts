import type { SqlJsStatic } from 'sql.js'

import type { Database, FileSystem } from '@/services/storage'

import { openMemoryDatabase } from '../fakes/database'

export interface PersistentDatabase {
  database: Database
  /** Resolves after every change so far is in the file. */
  flush(): Promise<void>
}

/**
 * Opens sql.js on a file in the library directory, and replaces that file
 * after each task that changed a row. Runs in Node and in a browser.
 */
export async function openPersistentDatabase(
  sqlJs: SqlJsStatic,
  fileSystem: FileSystem
): Promise<PersistentDatabase> {
  const path = `${fileSystem.libraryDirectory}/library.sqlite`
  const temporaryPath = `${path}.tmp`
  const hasFile = (await fileSystem.getFileSize(path)) !== null
  const bytes = hasFile ? await fileSystem.readFile(path) : undefined
  let lastSave = Promise.resolve()

  const { database, exportChanges } = openMemoryDatabase(sqlJs, bytes, () => {
    // Transactions are synchronous, so none is open when this callback runs.
    lastSave = lastSave.then(saveChanges).catch(console.error)
  })

  async function saveChanges(): Promise<void> {
    const changedBytes = exportChanges()
    if (changedBytes === null) return
    await fileSystem.writeFile(temporaryPath, changedBytes)
    await fileSystem.moveFile(temporaryPath, path)
  }

  return { database, flush: () => lastSave }
}
