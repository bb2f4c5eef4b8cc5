/**
 * What one transaction changed. The code that writes fills it in; subscribers receive it after the commit.
 * @typedef {object} Change
 * @property {Set<string>} tables
 * @property {Set<string>} dishIds The dishes whose row or detail would now look different.
 * @property {boolean} affectsAllDishes Set in place of `dishIds` by a change to the whole journal.
 * @property {{ id: string, kind: string }[]} deletedMedia The media whose files can now be deleted.
 */

/** Matches a column against a list passed as one JSON parameter: `WHERE id IN ${JSON_LIST_SQL}`. */
export const JSON_LIST_SQL = '(SELECT value FROM json_each(?))'

/** Exclusive access to the connection, valid during one `Database.read` or `Database.write` callback. */
export class Session {
  /** @type {Change} */
  change = { tables: new Set(), dishIds: new Set(), affectsAllDishes: false, deletedMedia: [] }

  constructor(connection) {
    this.connection = connection
  }

  selectRows(sql, parameters = []) {
    return this.connection.getAllAsync(sql, parameters)
  }

  async selectRow(sql, parameters = []) {
    const [row] = await this.selectRows(sql, parameters)
    return row ?? null
  }

  runStatement(sql, parameters = []) {
    return this.connection.runAsync(sql, parameters)
  }
}
