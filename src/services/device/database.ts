import { drizzle } from 'drizzle-orm/expo-sqlite'
import {
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite'

import type { Database } from '../storage'

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync()
  } catch {
    // SQLite frees a failed statement and repeats the error that its query threw.
  }
}

/**
 * The file is in the `SQLite` subdirectory of the documents directory.
 *
 * drizzle prepares a statement for each query, and neither it nor garbage
 * collection frees it. Queries are synchronous, so a microtask can.
 */
export function openDatabase(): Database {
  const connection = openDatabaseSync('phonolith.db')
  const client: Pick<SQLiteDatabase, 'prepareSync'> = {
    prepareSync(source) {
      const statement = connection.prepareSync(source)
      queueMicrotask(() => finalizeStatement(statement))
      return statement
    },
  }
  return drizzle(client as SQLiteDatabase)
}
