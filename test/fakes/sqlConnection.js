import BetterSqlite from 'better-sqlite3'

/** Rethrows as a plain Error, because Jest does not recognize errors that a native module created. */
async function callSqlite(operation) {
  try {
    return operation()
  } catch (error) {
    throw new Error(error.message, { cause: error })
  }
}

/** Opens a real SQLite file as a `SqlConnection`. */
export function openNodeSqlConnection(filePath) {
  return callSqlite(() => {
    const sqlite = new BetterSqlite(filePath)
    return {
      execAsync: sql => callSqlite(() => void sqlite.exec(sql)),
      runAsync: (sql, parameters) => callSqlite(() => sqlite.prepare(sql).run(parameters)),
      getAllAsync: (sql, parameters) => callSqlite(() => sqlite.prepare(sql).all(parameters)),
      closeAsync: () => callSqlite(() => void sqlite.close()),
    }
  })
}
