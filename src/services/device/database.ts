import { drizzle } from 'drizzle-orm/expo-sqlite'
import { openDatabaseSync } from 'expo-sqlite'

import type { Database } from '../storage'

/** The file is in the `SQLite` subdirectory of the documents directory. */
export function openDatabase(): Database {
  return drizzle(openDatabaseSync('phonolith.db'))
}
