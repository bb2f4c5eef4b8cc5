import { deleteDraftRow } from './draftWrites'

export class DraftRepository {
  constructor({ database }) {
    this.database = database
  }

  /** @returns {Promise<import('../domain/draft').Draft[]>} The most recently saved first. */
  async listDrafts() {
    const rows = await this.database.read(session =>
      session.selectRows('SELECT content FROM drafts ORDER BY rowid DESC'),
    )
    return rows.map(row => JSON.parse(row.content))
  }

  saveDraft(draft) {
    // REPLACE gives the row a new greatest rowid, which orders the drafts without relying on the clock.
    return this.database.write(session =>
      session.runStatement('REPLACE INTO drafts (id, content) VALUES (?, ?)', [draft.id, JSON.stringify(draft)]),
    )
  }

  deleteDraft(draftId) {
    return this.database.write(session => deleteDraftRow(session, draftId))
  }
}
