import { sql } from 'drizzle-orm'
import initSqlJs from 'sql.js'
import { expect, test } from 'vitest'

import { createFakeControls } from '../fakes/controls'
import { createFakeFileSystem } from '../fakes/fileSystem'
import { openPersistentDatabase } from './persistentDatabase'

async function saveOneRow() {
  const fileSystem = createFakeFileSystem(createFakeControls())
  const { database, flush } = await openPersistentDatabase(
    await initSqlJs(),
    fileSystem
  )
  database.run(sql`CREATE TABLE notes (text)`)
  database.run(sql`INSERT INTO notes VALUES ('kept')`)
  await flush()
  return { database, fileSystem }
}

test('a row is in the database when it is opened again', async () => {
  const { fileSystem } = await saveOneRow()
  const { database } = await openPersistentDatabase(
    await initSqlJs(),
    fileSystem
  )
  expect(database.values(sql`SELECT text FROM notes`)).toEqual([['kept']])
})

test('foreign keys stay on after a save', async () => {
  const { database } = await saveOneRow()
  expect(database.values(sql`PRAGMA foreign_keys`)).toEqual([[1]])
})
