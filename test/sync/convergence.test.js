import { createHash } from 'node:crypto'

import fc from 'fast-check'

import { selectRecords } from '../../app/database/recordQueries'
import { ENTITIES } from '../../app/domain/records'
import { getTagKey } from '../../app/domain/tag'
import { toSyncedRecord } from '../../app/domain/tombstones'
import { FakeBackend } from '../fakes/FakeBackend'
import { addDish } from '../support/builders'
import { runCleanups } from '../support/cleanup'
import { createSignedInDevice, DEFAULT_EMAIL, signInDevice, syncDevices } from '../support/syncHelpers'
import { DEVICE_COUNT, EDIT_STEPS, historyArbitrary, SYSTEM_STEPS } from './historySteps'
import { openMemoryConnection } from './memoryDatabase'

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 30)
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 20270108)
const TIMEOUT_PER_HISTORY_MS = 5_000
const MAX_SYNC_ROUNDS = 6

async function createCluster() {
  const backend = new FakeBackend()
  let idCount = 0
  // The ids are repeatable, and their order is unrelated to the order of creation.
  const generateId = () => createHash('sha256').update(String(idCount++)).digest('hex').slice(0, 12)
  const devices = []
  while (devices.length < DEVICE_COUNT) {
    const connection = await openMemoryConnection()
    const openSqlConnection = async () => connection
    devices.push(await createSignedInDevice(backend, DEFAULT_EMAIL, { generateId, openSqlConnection }))
  }
  return { backend, devices, server: backend.getRecordServer(devices[0].accountStore.accountId) }
}

/** Maps `entity/id` to each record. A deleted record's content is left out, because each side purges it separately. */
async function indexRecords(listRecords) {
  const records = {}
  for (const entity of ENTITIES) {
    for (const record of await listRecords(entity)) {
      const { id, updatedAt, deletedAt, mergedIntoTagId } = record
      records[`${entity}/${id}`] = deletedAt === null ? record : { updatedAt, deletedAt, mergedIntoTagId }
    }
  }
  return records
}

function readDeviceRecords({ database }) {
  return indexRecords(async entity => {
    const rows = await database.read(session => selectRecords(session, entity, 'ownerId IS NOT NULL'))
    return rows.map(row => toSyncedRecord(entity, row))
  })
}

function expectEditsToSupersede(previousRecords, records) {
  const staleKeys = Object.keys(previousRecords)
    .filter(key => JSON.stringify(records[key]) !== JSON.stringify(previousRecords[key]))
    .filter(key => records[key].updatedAt <= previousRecords[key].updatedAt)
  expect(staleKeys).toEqual([])
}

async function runStep(cluster, step) {
  const device = cluster.devices[step.deviceIndex]
  if (step.type in EDIT_STEPS) {
    const previousRecords = await readDeviceRecords(device)
    await EDIT_STEPS[step.type](device, step)
    expectEditsToSupersede(previousRecords, await readDeviceRecords(device))
  } else {
    await SYSTEM_STEPS[step.type](device, step, cluster)
    device.services.cloud.network.clearFaults()
  }
}

/** Returns a function that resolves to the greatest `updatedAt` that any of `devices` has stored for each record. */
async function trackGreatestUpdatedAt(devices) {
  const triggers = ENTITIES.flatMap(entity =>
    ['INSERT', 'UPDATE'].map(
      event => `CREATE TRIGGER log_${entity}_${event} AFTER ${event} ON ${entity} WHEN new.ownerId IS NOT NULL BEGIN
        INSERT INTO versionLog VALUES ('${entity}/' || new.id, new.updatedAt);
      END;`,
    ),
  )
  const connections = await Promise.all(devices.map(device => device.services.openSqlConnection()))
  for (const connection of connections) {
    await connection.execAsync(`CREATE TABLE versionLog (key, updatedAt); ${triggers.join('')}`)
  }
  return async () => {
    const logs = await Promise.all(
      connections.map(connection => connection.getAllAsync('SELECT * FROM versionLog', [])),
    )
    const versions = logs.flat().sort((first, second) => first.updatedAt - second.updatedAt)
    return Object.fromEntries(versions.map(({ key, updatedAt }) => [key, updatedAt]))
  }
}

async function syncUntilStable({ devices, server }) {
  for (let round = 0; round < MAX_SYNC_ROUNDS; round++) {
    const { revisionCounter } = server
    await syncDevices(...devices)
    if (server.revisionCounter === revisionCounter) return
  }
  throw new Error(`The devices still write after ${MAX_SYNC_ROUNDS} rounds of syncs`)
}

async function readJournalView({ dishRepository, tagRepository, syncStore }) {
  const summaries = await dishRepository.listDishes({}, { limit: 100 })
  const dishes = summaries.map(({ cover, ...dish }) => ({ ...dish, coverId: cover?.id }))
  return { dishes, tags: await tagRepository.listTags(), status: syncStore.status }
}

async function expectConvergence(history) {
  const cluster = await createCluster()
  const getGreatestUpdatedAt = await trackGreatestUpdatedAt(cluster.devices)

  for (const step of history) await runStep(cluster, step)
  await syncUntilStable(cluster)

  const serverRecords = await indexRecords(entity => cluster.server.listRecords(entity))
  const journal = await readJournalView(cluster.devices[0])
  for (const device of cluster.devices) {
    expect(await readDeviceRecords(device)).toEqual(serverRecords)
    expect(await readJournalView(device)).toEqual({ ...journal, status: 'synced' })
  }
  const finalVersions = Object.entries(serverRecords).map(([key, record]) => [key, record.updatedAt])
  expect(Object.fromEntries(finalVersions)).toEqual(await getGreatestUpdatedAt())
  expect(new Set(journal.tags.map(tag => getTagKey(tag.name))).size).toBe(journal.tags.length)
  const refersToMergedTag = ({ tagId }) => serverRecords[`tags/${tagId}`]?.mergedIntoTagId
  expect(Object.values(serverRecords).filter(refersToMergedTag)).toEqual([])
}

/** The first device only syncs and restarts, so any change to its device-only dish comes from sync. */
async function expectDeviceOnlyDishUntouched(history) {
  const cluster = await createCluster()
  await cluster.devices[0].accountStore.signOut({ shouldKeepCopy: false })
  await addDish(cluster.devices[0], { id: 'device-only', tagNames: ['hot', 'mild', 'device-only'] })
  await signInDevice(cluster.devices[0], cluster.backend, { shouldMerge: false })

  for (const step of history) {
    const isAllowed = step.deviceIndex !== 0 || ['interruptPull', 'restartApp', 'purgeAfter31Days'].includes(step.type)
    await runStep(cluster, isAllowed ? step : { ...step, type: 'runSync' })
  }
  await syncUntilStable(cluster)

  const { tags } = await cluster.devices[0].dishRepository.getDish('device-only')
  expect(tags.map(tag => getTagKey(tag.name))).toEqual(['hot', 'mild', 'device-only'])
  expect(JSON.stringify(ENTITIES.map(entity => cluster.server.listRecords(entity)))).not.toContain('device-only')
}

test.each([
  ["three devices converge on each record's greatest updatedAt", expectConvergence],
  ['a device-only dish is neither changed nor uploaded', expectDeviceOnlyDishUntouched],
])(
  '%s',
  async (_, expectProperty) => {
    const property = fc.asyncProperty(historyArbitrary, expectProperty).afterEach(runCleanups)
    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT })
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
)
