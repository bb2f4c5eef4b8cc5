import { openNodeSqlConnection } from '../fakes/sqlConnection'
import { registerCleanup } from '../support/cleanup'

/** Resolves to a `SqlConnection` in memory. It ignores `closeAsync`, so that its data outlast a restart of the app. */
export async function openMemoryConnection() {
  const connection = await openNodeSqlConnection(':memory:')
  registerCleanup(connection.closeAsync)
  return { ...connection, closeAsync: async () => {} }
}
