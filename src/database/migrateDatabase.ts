import { sql } from 'drizzle-orm'
// eslint-disable-next-line no-restricted-imports -- Imports no device library.
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'

import type { Database } from '@/services/storage'

import migrationBundle from './migrations/bundle.json'

/** Applies pending migrations in one transaction and enables foreign keys. */
export async function migrateDatabase(database: Database): Promise<void> {
  // A migration that rebuilds a table would otherwise cascade its DROP TABLE.
  database.run(sql`PRAGMA foreign_keys = OFF`)
  // This migrator takes SQL as strings and runs on any synchronous driver.
  await migrate(database as Parameters<typeof migrate>[0], migrationBundle)
  database.run(sql`PRAGMA foreign_keys = ON`)
}
