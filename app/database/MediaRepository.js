import { JSON_LIST } from './Session'

export class MediaRepository {
  constructor({ database }) {
    this.database = database
  }

  /** Resolves to the Set of those `mediaIds` that have a live row. */
  async findLiveMediaIds(mediaIds) {
    const rows = await this.database.read(session =>
      session.selectRows(`SELECT id FROM media WHERE id IN ${JSON_LIST} AND deletedAt IS NULL`, [
        JSON.stringify(mediaIds),
      ]),
    )
    return new Set(rows.map(row => row.id))
  }
}
