import {
  generateSQLiteDrizzleJson,
  generateSQLiteMigration,
} from 'drizzle-kit/api'
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'

import bundle from './migrations/bundle.json'
import journal from './migrations/meta/_journal.json'
import * as schema from './schema'

function readMigrationFile(path: string) {
  return readFileSync(new URL(`./migrations/${path}`, import.meta.url), 'utf8')
}

test('the bundle holds the SQL of every generated migration', () => {
  expect(bundle.journal).toEqual(journal)
  expect(Object.values(bundle.migrations)).toEqual(
    journal.entries.map(({ tag }) => readMigrationFile(`${tag}.sql`))
  )
})

test('the schema has no change without a migration', async () => {
  const prefix = journal.entries.at(-1)!.tag.slice(0, 4)
  const snapshot = JSON.parse(readMigrationFile(`meta/${prefix}_snapshot.json`))

  expect(
    await generateSQLiteMigration(
      snapshot,
      await generateSQLiteDrizzleJson(schema)
    )
  ).toEqual([])
})
