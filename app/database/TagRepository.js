import { isLive, markDeleted, markEdited, RECORD_SCHEMAS } from '../domain/records'
import { getTagKey, normalizeTagName } from '../domain/tag'
import { getRecord, selectRecords } from './recordQueries'
import { storeLocalEdits } from './recordWrites'
import { getMergeTargets, mergeDuplicateTags } from './tagMerge'

export class TagRepository {
  constructor({ database, clock }) {
    this.database = database
    this.clock = clock
  }

  /** @returns {Promise<{ id: string, name: string, dishCount: number }[]>} The most used tag first. */
  listTags() {
    return this.database.read(session =>
      session.selectRows(
        'SELECT id, name, dishCount FROM tags WHERE deletedAt IS NULL ORDER BY dishCount DESC, nameKey',
      ),
    )
  }

  /** Resolves to the id of the live tag that `tagId` is or was merged into, or to `null` if there is none. */
  resolveTagId(tagId) {
    return this.database.read(async session => {
      const targetIds = await getMergeTargets(session)
      const tag = await getRecord(session, 'tags', targetIds.get(tagId) ?? tagId)
      return isLive(tag) ? tag.id : null
    })
  }

  /** If another tag already has the name, the two are merged and keep that tag's spelling. */
  renameTag(tagId, text) {
    return this.database.write(async session => {
      const name = RECORD_SCHEMAS.tags.shape.name.parse(normalizeTagName(text))
      const tag = await getRecord(session, 'tags', tagId)
      if (!isLive(tag)) return
      const [sameNameTag] = await selectRecords(session, 'tags', 'nameKey = ? AND id != ? AND deletedAt IS NULL', [
        getTagKey(name),
        tagId,
      ])
      const now = this.clock.now()
      await storeLocalEdits(session, { tags: [markEdited({ ...tag, name: sameNameTag?.name ?? name }, now)] })
      await mergeDuplicateTags(session, now)
    })
  }

  /** Removes the tag from its dishes, and keeps the dishes. */
  deleteTag(tagId) {
    return this.database.write(async session => {
      const tag = await getRecord(session, 'tags', tagId)
      if (!isLive(tag)) return
      const dishTags = await selectRecords(session, 'dishTags', 'tagId = ? AND deletedAt IS NULL', [tagId])
      const now = this.clock.now()
      await storeLocalEdits(session, {
        tags: [markDeleted(tag, now)],
        dishTags: dishTags.map(dishTag => markDeleted(dishTag, now)),
      })
    })
  }
}
