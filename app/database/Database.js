import { Mutex } from 'async-mutex'

import { MIGRATIONS } from './migrations'
import { Session } from './Session'

async function runTransaction(connection, callback) {
  try {
    await connection.execAsync('BEGIN IMMEDIATE')
    const result = await callback()
    await connection.execAsync('COMMIT')
    return result
  } catch (error) {
    // SQLite rolls back by itself when the disk is full. ROLLBACK then fails, and must not hide the first error.
    await Promise.allSettled([connection.execAsync('ROLLBACK')])
    throw error
  }
}

async function migrateSchema(connection) {
  const [{ user_version: schemaVersion }] = await connection.getAllAsync('PRAGMA user_version', [])
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(`Unsupported user_version: expected at most ${MIGRATIONS.length}, received ${schemaVersion}`)
  }
  if (schemaVersion === MIGRATIONS.length) return
  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await connection.execAsync(migration)
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`)
  })
}

/**
 * One SQLite connection behind one mutex. Reads take the mutex too, because on a shared connection they would
 * otherwise see another caller's uncommitted rows.
 */
export class Database {
  #mutex = new Mutex()
  #listeners = new Set()
  #openSqlConnection
  #connection = null

  constructor(openSqlConnection) {
    this.#openSqlConnection = openSqlConnection
  }

  /** Opens and migrates the database. It can be called again after a failure. */
  open() {
    return this.#mutex.runExclusive(async () => {
      if (this.#connection) return
      const connection = await this.#openSqlConnection()
      try {
        await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON')
        await migrateSchema(connection)
      } catch (error) {
        await connection.closeAsync()
        throw error
      }
      this.#connection = connection
    })
  }

  close() {
    return this.#mutex.runExclusive(async () => {
      await this.#connection?.closeAsync()
      this.#connection = null
    })
  }

  /** Calls `callback` with a `Session`. The callback must not call `read` or `write`, which would deadlock. */
  read(callback) {
    return this.#mutex.runExclusive(() => {
      if (!this.#connection) throw new Error('The database is not open')
      return callback(new Session(this.#connection))
    })
  }

  /** Like `read`, in one transaction. Resolves after the commit and after every subscriber has finished. */
  async write(callback) {
    const { result, change } = await this.read(async session => ({
      result: await runTransaction(session.connection, () => callback(session)),
      change: session.change,
    }))
    // The transaction is committed, so a subscriber's failure must not be reported as a failed write.
    await Promise.allSettled([...this.#listeners].map(async listener => listener(change)))
    return result
  }

  /** Calls `listener` with the `Change` of each committed write. Returns the function that unsubscribes. */
  subscribe(listener) {
    this.#listeners.add(listener)
    return () => this.#listeners.delete(listener)
  }
}
