import { getMediaFileName } from '../domain/mediaPaths'
import { postponeEntries, UPLOAD_QUEUE } from './backoff'
import { updateMedia } from './mediaWrites'
import { HAS_LIVE_DISH_SQL } from './syncState'

// A file follows its record and its dish, so that the server never stores a file that its purge cannot find.
const IS_DUE_SQL = `
  ${UPLOAD_QUEUE.conditionSql} AND uploadNextTryAt = 0 AND ${HAS_LIVE_DISH_SQL}
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = 'media' AND entityId = media.id)
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity = 'dishes' AND entityId = media.dishId)`

/** The state of one account's uploads and downloads. */
export class TransferRepository {
  constructor({ database, accountId, clock }) {
    this.database = database
    this.accountId = accountId
    this.clock = clock
  }

  async countDueUploads() {
    const { uploadCount } = await this.database.read(session =>
      session.selectRow(`SELECT count(*) AS uploadCount FROM media WHERE ${IS_DUE_SQL}`, [this.accountId]),
    )
    return uploadCount
  }

  /** Resolves to the smallest due media item, so that a video that times out blocks no photo, or to `null`. */
  async startNextUpload() {
    const [media] = await this.#updateMedia(
      "uploadState = 'uploading'",
      `id = (SELECT id FROM media WHERE ${IS_DUE_SQL} ORDER BY bytes LIMIT 1)`,
      [this.accountId],
    )
    return media ?? null
  }

  /** Has no effect if the item was queued again or deleted during the upload. */
  completeUpload(mediaId, uploadState) {
    return this.#updateMedia('uploadState = ?, uploadAttempts = 0', "id = ? AND uploadState = 'uploading'", [
      uploadState,
      mediaId,
    ])
  }

  requeueInterruptedUploads() {
    return this.#updateMedia("uploadState = 'queued'", `${UPLOAD_QUEUE.conditionSql} AND uploadState = 'uploading'`, [
      this.accountId,
    ])
  }

  postponeUpload(mediaId) {
    return this.#postponeUploads({ sql: 'id = ?', parameters: [mediaId] })
  }

  postponeDueUploads({ shouldRestartCount }) {
    return this.#postponeUploads({ sql: IS_DUE_SQL, parameters: [this.accountId] }, shouldRestartCount)
  }

  /** Resolves to the `id` and `kind` of every media item of the account's live dishes. */
  listAccountMedia() {
    return this.database.read(session =>
      session.selectRows(
        `SELECT id, kind FROM media WHERE ownerId = ? AND deletedAt IS NULL AND ${HAS_LIVE_DISH_SQL}`,
        [this.accountId],
      ),
    )
  }

  async isAccountMedia(mediaId) {
    const row = await this.database.read(session =>
      session.selectRow('SELECT ownerId FROM media WHERE id = ? AND deletedAt IS NULL', [mediaId]),
    )
    return row?.ownerId === this.accountId
  }

  saveLocalUri(media) {
    return this.#updateMedia('localUri = ?', 'id = ?', [getMediaFileName(media), media.id])
  }

  #updateMedia(assignmentsSql, conditionSql, parameters) {
    return this.database.write(session => updateMedia(session, assignmentsSql, conditionSql, parameters))
  }

  #postponeUploads(selection, shouldRestartCount) {
    return this.database.write(async session => {
      await updateMedia(session, "uploadState = 'failed'", selection.sql, selection.parameters)
      await postponeEntries(session, UPLOAD_QUEUE, selection, { now: this.clock.now(), shouldRestartCount })
    })
  }
}
