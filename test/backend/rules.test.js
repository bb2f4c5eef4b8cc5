import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing'
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore'

import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RATING,
  MAX_TAG_NAME_LENGTH,
  MAX_URL_LENGTH,
} from '../../app/domain/limits'
import { ENTITIES, RECORD_SCHEMAS } from '../../app/domain/records'
import { buildRecord, buildTombstone } from '../contracts/cloudHelpers'
import { PROJECT_ID } from './settings'
import { adminFirestore, markAccountDeleted } from './support/admin'

const COUNTER_PATH = 'users/owner/sync/state'

let testEnvironment
let clients

beforeAll(async () => {
  setLogLevel('silent')
  testEnvironment = await initializeTestEnvironment({ projectId: PROJECT_ID })
  const passwordClaims = { firebase: { sign_in_provider: 'password' } }
  clients = {
    owner: testEnvironment.authenticatedContext('owner').firestore(),
    otherUser: testEnvironment.authenticatedContext('other').firestore(),
    noUser: testEnvironment.unauthenticatedContext().firestore(),
    passwordSession: testEnvironment.authenticatedContext('owner', passwordClaims).firestore(),
  }
})

afterAll(() => testEnvironment.cleanup())

function getRecordPath(entity, record = buildRecord(entity)) {
  return `users/owner/${entity}/${record.id}`
}

function toDocument(record) {
  return { revision: 1, receivedAt: serverTimestamp(), ...record }
}

function writeRecord(entity, record, client = clients.owner) {
  return setDoc(doc(client, getRecordPath(entity, record)), toDocument(record))
}

function buildUrl(length) {
  return 'https://example.com/'.padEnd(length, 'a')
}

describe.each(ENTITIES)('%s', entity => {
  async function assertNoAccess(client) {
    await assertFails(getDoc(doc(client, getRecordPath(entity))))
    await assertFails(getDocs(collection(client, `users/owner/${entity}`)))
    await assertFails(getDocs(collectionGroup(client, entity)))
    await assertFails(writeRecord(entity, buildTombstone(entity), client))
    await assertFails(deleteDoc(doc(client, getRecordPath(entity))))
  }

  test('the owner creates, reads and updates a record', async () => {
    await assertSucceeds(writeRecord(entity, buildRecord(entity)))
    await assertSucceeds(getDocs(collection(clients.owner, `users/owner/${entity}`)))
    await assertSucceeds(writeRecord(entity, buildTombstone(entity)))
  })

  test.each(['otherUser', 'noUser', 'passwordSession'])('%s has no access', async clientName => {
    await assertFails(writeRecord(entity, buildRecord(entity), clients[clientName]))
    await writeRecord(entity, buildRecord(entity))

    await assertNoAccess(clients[clientName])
  })

  test('the owner of a deleted account has no access', async () => {
    await writeRecord(entity, buildRecord(entity))

    await markAccountDeleted('owner')

    await assertNoAccess(clients.owner)
  })

  test('the owner cannot hard-delete', async () => {
    await writeRecord(entity, buildRecord(entity))

    await assertFails(deleteDoc(doc(clients.owner, getRecordPath(entity))))
  })

  test('an older updatedAt is refused', async () => {
    await writeRecord(entity, buildRecord(entity, { updatedAt: 1_000 }))

    await assertFails(writeRecord(entity, buildRecord(entity, { updatedAt: 999 })))
  })

  test.each(['localUri', 'role', 'plan'])('the unknown field %s is refused', async field => {
    await assertFails(writeRecord(entity, buildRecord(entity, { [field]: 'value' })))
    await assertFails(writeRecord(entity, buildTombstone(entity, { [field]: 'value' })))
  })

  test('every field is required', async () => {
    for (const field of Object.keys(toDocument(buildRecord(entity)))) {
      const { [field]: omittedValue, ...otherFields } = toDocument(buildRecord(entity))
      await assertFails(setDoc(doc(clients.owner, getRecordPath(entity)), otherFields))
    }
  })

  test('every field has its type checked', async () => {
    const fields = toDocument(buildRecord(entity))
    for (const field of Object.keys(fields)) {
      await assertFails(setDoc(doc(clients.owner, getRecordPath(entity)), { ...fields, [field]: { plan: 'paid' } }))
    }
  })

  test('a record without content must be deleted', async () => {
    await assertFails(writeRecord(entity, buildTombstone(entity, { deletedAt: null })))
  })

  test("receivedAt must be the server's time", async () => {
    await assertFails(writeRecord(entity, buildRecord(entity, { receivedAt: new Date(0) })))
  })
})

describe("the limits equal those of the app's schemas", () => {
  test.each([
    ['dishes', 'name', 'あ'.repeat(MAX_NAME_LENGTH), 'あ'.repeat(MAX_NAME_LENGTH + 1)],
    ['dishes', 'name', '🍛'.repeat(MAX_NAME_LENGTH / 2), '🍛'.repeat(MAX_NAME_LENGTH / 2 + 1)],
    ['dishes', 'name', 'a', ' '],
    ['dishes', 'name', 'a\u3000b', '\u3000\u00a0\ufeff\v\u2028'],
    ['dishes', 'name', 'a\nb', ''],
    ['dishes', 'notes', 'あ'.repeat(MAX_NOTES_LENGTH), 'あ'.repeat(MAX_NOTES_LENGTH + 1)],
    ['dishes', 'rating', MAX_RATING, MAX_RATING + 1],
    ['dishes', 'rating', 0, -1],
    ['dishes', 'rating', 3, 3.5],
    ['dishes', 'cookedOn', '2028-02-29', '2028-13-01'],
    ['dishes', 'cookedOn', '2027-02-28', '2027-02-29'],
    ['dishes', 'cookedOn', '2000-02-29', '2100-02-29'],
    ['dishes', 'cookedOn', '0008-02-29', '2028-02-30'],
    ['dishes', 'cookedOn', '2027-12-31', '2027-11-31'],
    ['dishes', 'id', 'a'.repeat(64), 'a'.repeat(65)],
    ['dishes', 'updatedAt', Date.UTC(9999, 11, 31), Date.UTC(9999, 11, 31) + 1],
    ['tags', 'name', 'a'.repeat(MAX_TAG_NAME_LENGTH), 'a'.repeat(MAX_TAG_NAME_LENGTH + 1)],
    ['tags', 'mergedIntoTagId', 'tag-0', 'tag.0'],
    ['dishTags', 'position', 0, -1],
    ['dishTags', 'position', Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER + 1],
    ['dishLinks', 'url', buildUrl(MAX_URL_LENGTH), buildUrl(MAX_URL_LENGTH + 1)],
    ['dishLinks', 'url', 'HTTP://example.com', 'javascript:alert(1)'],
    ['dishLinks', 'url', 'https://例え.jp/レシピ?q=🍛', 'https://example.jp/a\u3000b'],
    ['dishLinks', 'url', 'https://a', 'https:///path'],
    ['media', 'durationSec', 60, Infinity],
    ['media', 'durationSec', 0.5, NaN],
    ['media', 'kind', 'photo', 'audio'],
    ['media', 'durationSec', null, -1],
    ['reminders', 'time', '23:59', '24:00'],
    ['reminders', 'weekdays', [1, 2, 3, 4, 5, 6, 7], [0]],
    ['reminders', 'weekdays', [7], []],
  ])('%s.%s, case %#', async (entity, field, validValue, invalidValue) => {
    const validRecord = buildRecord(entity, { [field]: validValue })
    const invalidRecord = buildRecord(entity, { [field]: invalidValue })

    await assertFails(writeRecord(entity, invalidRecord))
    await assertSucceeds(writeRecord(entity, validRecord))
    expect(RECORD_SCHEMAS[entity].safeParse(invalidRecord).success).toBe(false)
    expect(RECORD_SCHEMAS[entity].safeParse(validRecord).success).toBe(true)
  })
})

test("a dishTag's id must consist of its dishId and tagId", async () => {
  await assertFails(writeRecord('dishTags', buildRecord('dishTags', { tagId: 'tag-2' })))
})

describe('the revision counter', () => {
  test('is read and written by the owner', async () => {
    await assertSucceeds(setDoc(doc(clients.owner, COUNTER_PATH), { revisionCounter: 1 }))
    await assertSucceeds(getDoc(doc(clients.owner, COUNTER_PATH)))
  })

  test.each(['otherUser', 'noUser'])('is closed to %s', async clientName => {
    await assertFails(setDoc(doc(clients[clientName], COUNTER_PATH), { revisionCounter: 1 }))
    await assertFails(getDoc(doc(clients[clientName], COUNTER_PATH)))
  })

  test.each([{ revisionCounter: '1' }, { revisionCounter: 1, role: 'admin' }, { revisionCounter: 1, plan: 'paid' }])(
    'refuses %j',
    async fields => {
      await assertFails(setDoc(doc(clients.owner, COUNTER_PATH), fields))
    },
  )

  test('cannot be deleted', async () => {
    await assertFails(deleteDoc(doc(clients.owner, COUNTER_PATH)))
  })
})

test.each([
  'users/owner',
  'users/owner/sync/plan',
  'users/owner/roles/admin',
  'users/owner/dishes/dish-1/media/media-1',
  'accountDeletions/owner',
  'signInCodes/owner',
  'signInCallers/owner',
  'plans/owner',
])('only the server reads %s or writes a role or plan to it', async documentPath => {
  const reference = doc(clients.owner, documentPath)
  await assertFails(setDoc(reference, { role: 'admin' }))

  await adminFirestore.doc(documentPath).set({ role: 'member', plan: 'free' })

  await assertFails(updateDoc(reference, { plan: 'paid' }))
  await assertFails(getDoc(reference))
  await assertFails(deleteDoc(reference))
})
