import initSqlJs, { type SqlValue, type Statement } from 'sql.js'

import { phone } from './phone'

const sqlJs = await initSqlJs()

class NativeDatabase {
  readonly connection = new sqlJs.Database()

  initSync() {}

  prepareSync(nativeStatement: NativeStatement, source: string) {
    nativeStatement.statement = this.connection.prepare(source)
    phone.openStatementCount++
  }
}

class NativeStatement {
  statement!: Statement
  private stepError: unknown

  runSync(database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters))
    const firstRowValues = this.stepSync() ?? []
    return { changes: database.connection.getRowsModified(), firstRowValues }
  }

  stepSync() {
    try {
      return this.statement.step() ? this.statement.get() : null
    } catch (error) {
      this.stepError = error
      throw error
    }
  }

  getAllSync() {
    const rows = []
    for (let row = this.stepSync(); row; row = this.stepSync()) rows.push(row)
    return rows
  }

  getColumnNamesSync() {
    return this.statement.getColumnNames()
  }

  /** Repeats the error of a failed step, as `sqlite3_finalize` does. */
  finalizeSync() {
    this.statement.free()
    phone.openStatementCount--
    if (this.stepError) throw this.stepError
  }
}

/** The native module of expo-sqlite, on sql.js. */
export const expoSqliteModule = {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsSync() {},
  NativeDatabase,
  NativeStatement,
}
