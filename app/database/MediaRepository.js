import { JSON_LIST_SQL } from './Session'

export class MediaRepository {
  constructor({ database }) {
    this.database = database
  }

  /** Resolves to the Set of those `mediaIds` that have a live row. */
  async findLiveMediaIds(mediaIds) {
    const rows = await this.database.read(session =>
      session.selectRows(`SELECT id FROM media WHERE id IN ${JSON_LIST_SQL} AND deletedAt IS NULL`, [
        JSON.stringify(mediaIds),
      ]),
    )
    return new Set(rows.map(row => row.id))
  }
}
