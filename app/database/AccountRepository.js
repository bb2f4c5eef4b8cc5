import { DISH_CHILD_ENTITIES, ENTITIES } from '../domain/records'
import { removeDishesFromDrafts } from './draftWrites'
import { enqueueUploads } from './mediaWrites'
import { selectRecords } from './recordQueries'
import { storeLocalEdits } from './recordWrites'
import { addUsedTagsToAccount, mergeDuplicateTags } from './tagMerge'

const IS_DEVICE_ONLY_SQL = 'deletedAt IS NULL AND ownerId IS NOT ?'
const HAS_DEVICE_ONLY_DISH_SQL = `deletedAt IS NULL AND dishId IN (SELECT id FROM dishes WHERE ${IS_DEVICE_ONLY_SQL})`

function countDeviceOnlyDishes(session, accountId) {
  // Unlike IS NOT, the three ranges skip the account's own entries in dishesByOwner.
  return session.selectRow(
    `SELECT count(*) AS dishCount, count(ownerId) AS otherAccountDishCount FROM (
       SELECT ownerId FROM dishes WHERE ownerId IS NULL AND deletedAt IS NULL
       UNION ALL SELECT ownerId FROM dishes WHERE ownerId < ? AND deletedAt IS NULL
       UNION ALL SELECT ownerId FROM dishes WHERE ownerId > ? AND deletedAt IS NULL
     )`,
    [accountId, accountId],
  )
}

/** In push order. Each `conditionSql` takes `accountId` as its parameter. */
const DEVICE_ONLY_SELECTIONS = [
  {
    entity: 'tags',
    conditionSql: IS_DEVICE_ONLY_SQL,
    dishIdSql: '(SELECT dishId FROM dishTags WHERE tagId = tags.id AND deletedAt IS NULL)',
  },
  // A dish precedes its children, which the server's purge would take for orphans if it holds the dish's tombstone.
  { entity: 'dishes', conditionSql: IS_DEVICE_ONLY_SQL, dishIdSql: 'id' },
  ...DISH_CHILD_ENTITIES.map(entity => ({ entity, conditionSql: HAS_DEVICE_ONLY_DISH_SQL, dishIdSql: 'dishId' })),
  { entity: 'reminders', conditionSql: IS_DEVICE_ONLY_SQL, dishIdSql: 'NULL' },
]

async function addDeviceOnlyRowsToAccount(session, accountId) {
  for (const { entity, conditionSql, dishIdSql } of DEVICE_ONLY_SELECTIONS) {
    await session.runStatement(
      `INSERT INTO outbox (entity, entityId, ownerId, dishId)
       SELECT ?, id, ?, ${dishIdSql} FROM ${entity} WHERE ${conditionSql}
       ON CONFLICT DO UPDATE SET ownerId = excluded.ownerId, dishId = excluded.dishId, attempts = 0, nextTryAt = 0`,
      [entity, accountId, accountId],
    )
  }
  // Children are selected through their dish's owner, so they change before the dishes.
  for (const { entity, conditionSql } of [...DEVICE_ONLY_SELECTIONS].reverse()) {
    await session.runStatement(`UPDATE ${entity} SET ownerId = ? WHERE ${conditionSql}`, [accountId, accountId])
    session.change.tables.add(entity).add('outbox')
  }
}

/** Leaves no tombstone, so that the next sign-in pulls everything again. */
async function removeAccountRows(session, accountId) {
  session.change.deletedMedia = await session.selectRows(
    'SELECT id, kind FROM media WHERE ownerId = ? AND deletedAt IS NULL',
    [accountId],
  )
  await removeDishesFromDrafts(session, 'SELECT id FROM dishes WHERE ownerId = ?', [accountId])
  await session.runStatement(
    `UPDATE tags SET ownerId = NULL
     WHERE ownerId = ? AND EXISTS (SELECT 1 FROM dishTags WHERE tagId = tags.id AND ${IS_DEVICE_ONLY_SQL})`,
    [accountId, accountId],
  )
  for (const entity of ENTITIES) {
    await session.runStatement(`DELETE FROM ${entity} WHERE ownerId = ?`, [accountId])
    session.change.tables.add(entity)
  }
}

/** Which account is signed in, and which rows belong to it. */
export class AccountRepository {
  constructor({ database, clock }) {
    this.database = database
    this.clock = clock
  }

  /** @returns {Promise<{ accountId, email, isMergeChoicePending, lastSyncAt } | null>} */
  async getAccount() {
    const row = await this.database.read(session =>
      session.selectRow('SELECT accountId, email, isMergeChoicePending, lastSyncAt FROM syncAccount'),
    )
    return row && { ...row, isMergeChoicePending: row.isMergeChoicePending === 1 }
  }

  /** @returns {Promise<{ dishCount: number, otherAccountDishCount: number }>} */
  countDeviceOnlyDishes(accountId) {
    return this.database.read(session => countDeviceOnlyDishes(session, accountId))
  }

  /** @param {import('../services/cloudServices').User} user */
  addAccount({ uid, email }) {
    return this.#changeAccount(async session => {
      const { dishCount } = await countDeviceOnlyDishes(session, uid)
      await session.runStatement('INSERT INTO syncAccount (accountId, email, isMergeChoicePending) VALUES (?, ?, ?)', [
        uid,
        email,
        Number(dishCount > 0),
      ])
      await addUsedTagsToAccount(session, uid)
      if (dishCount > 0) return
      // With no dish there is no merge choice, so its default applies to the reminders.
      const reminders = await selectRecords(session, 'reminders', 'deletedAt IS NULL AND ownerId IS NULL')
      await storeLocalEdits(session, { reminders: reminders.map(reminder => ({ ...reminder, ownerId: uid })) })
    })
  }

  /** Adds every live row to the account. Deleted rows stay out, so a merge deletes nothing in the account. */
  mergeDeviceOnlyRows(accountId) {
    return this.#changeAccount(async session => {
      const media = await session.selectRows(`SELECT id FROM media WHERE ${HAS_DEVICE_ONLY_DISH_SQL}`, [accountId])
      const mediaIds = media.map(item => item.id)
      await enqueueUploads(session, mediaIds)
      await addDeviceOnlyRowsToAccount(session, accountId)
      // Earlier pulls skipped the records that share an id with a device-only dish.
      await session.runStatement('UPDATE syncAccount SET isMergeChoicePending = 0, pullCursor = 0')
    })
  }

  declineMerge() {
    return this.#changeAccount(session => session.runStatement('UPDATE syncAccount SET isMergeChoicePending = 0'))
  }

  /** A kept copy retains its owner and its outbox, so that it rejoins the same account. */
  removeAccount(accountId, { shouldKeepCopy }) {
    return this.#changeAccount(async session => {
      // An unfinished pull can leave two tags with one name.
      await mergeDuplicateTags(session, this.clock.now())
      await session.runStatement('DELETE FROM syncAccount')
      if (shouldKeepCopy) return
      await session.runStatement('DELETE FROM outbox WHERE ownerId = ?', [accountId])
      await removeAccountRows(session, accountId)
    })
  }

  #changeAccount(callback) {
    return this.database.write(async session => {
      await callback(session)
      session.change.tables.add('syncAccount')
      session.change.affectsAllDishes = true
    })
  }
}
