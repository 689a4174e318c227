import { drizzle } from 'drizzle-orm/sql-js'
import type { Database as Connection, SqlJsStatic } from 'sql.js'

import type { Database } from '@/services/storage'

export interface MemoryDatabase {
  database: Database
  /** Returns the bytes of an SQLite file, or null if no row changed since the last call. */
  exportChanges(): Uint8Array | null
}

function enableForeignKeys(connection: Connection): void {
  connection.run('PRAGMA foreign_keys = ON')
}

/** Opens sql.js through drizzle, on the SQLite file `bytes` if given. */
export function openMemoryDatabase(
  sqlJs: SqlJsStatic,
  bytes?: Uint8Array,
  onQuery: () => void = () => {}
): MemoryDatabase {
  const connection = new sqlJs.Database(bytes)
  enableForeignKeys(connection)
  return {
    database: drizzle(connection, { logger: { logQuery: onQuery } }),
    exportChanges() {
      const [{ values }] = connection.exec('SELECT total_changes()')
      if (values[0][0] === 0) return null
      // export() reopens the connection, which resets total_changes() and every pragma.
      const exportedBytes = connection.export()
      enableForeignKeys(connection)
      return exportedBytes
    },
  }
}
