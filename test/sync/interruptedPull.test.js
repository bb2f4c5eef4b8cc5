import { ENTITIES } from '../../app/domain/records'
import { addDish, createMediaItem, editDish } from '../support/builders'
import { createSyncedPair, shiftClock, syncDevices } from '../support/syncHelpers'

let deviceA, deviceB

beforeEach(async () => {
  ;({ deviceA, deviceB } = await createSyncedPair())
})

/** Device B applies the entities that precede `entity`, and then loses its connection. */
async function interruptPullBefore(entity) {
  const { network } = deviceB.services.cloud
  await syncDevices(deviceA)
  network.failRequestsAfter('listChangedRecords', ENTITIES.indexOf(entity))
  await deviceB.syncStore.syncNow()
  network.clearFaults()
}

test.each(['dishTags', 'dishLinks', 'media'])('an edit made before the %s arrive loses no child', async entity => {
  const children = { tagNames: ['Spicy'], linkUrls: ['https://example.com/'], media: [await createMediaItem(deviceA)] }
  const dish = await addDish(deviceA, children)
  await interruptPullBefore(entity)

  await editDish(deviceB, dish.id, { rating: 5 })
  await syncDevices(deviceB, deviceA)

  const { rating, tags, links, media } = await deviceA.dishRepository.getDish(dish.id)
  expect(rating).toBe(5)
  expect(tags).toHaveLength(1)
  expect(links).toHaveLength(1)
  expect(media).toHaveLength(1)
})

test('an edit keeps a tag that the end of the pull undeletes', async () => {
  const { tags } = await addDish(deviceB, { tagNames: ['Spicy'] })
  await syncDevices(deviceB, deviceA)
  await deviceB.tagRepository.deleteTag(tags[0].id)
  shiftClock(deviceA, 1_000)
  const dish = await addDish(deviceA, { tagNames: ['Spicy'] })
  await interruptPullBefore('media')

  await editDish(deviceB, dish.id, { rating: 5 })
  await syncDevices(deviceB, deviceA)

  expect(await deviceA.dishRepository.getDish(dish.id)).toMatchObject({ rating: 5, tags: [{ name: 'Spicy' }] })
})

test('an open editor keeps a tag whose merge has arrived without its links', async () => {
  await addDish(deviceB, { tagNames: ['Hot', 'Spicy'] })
  await syncDevices(deviceB, deviceA)
  const tags = await deviceA.tagRepository.listTags()
  const [targetTag, mergedTag] = tags.sort((first, second) => (first.id < second.id ? -1 : 1))
  await deviceA.tagRepository.renameTag(mergedTag.id, targetTag.name)
  const dish = await addDish(deviceB, { tagNames: [mergedTag.name] })
  const session = await deviceB.editorStore.openSession({ dishId: dish.id })
  session.form.setValue('notes', 'Less salt')
  await interruptPullBefore('dishes')

  await session.saveDish()
  await syncDevices(deviceB)

  expect(await deviceB.dishRepository.getDish(dish.id)).toMatchObject({
    notes: 'Less salt',
    tags: [{ id: targetTag.id }],
  })
})

test('a sign-out leaves no two tags with one name', async () => {
  await addDish(deviceA, { tagNames: ['Spicy'] })
  await addDish(deviceB, { tagNames: ['Spicy'] })
  await interruptPullBefore('media')

  await deviceB.accountStore.signOut({ shouldKeepCopy: true, shouldSkipChecks: true })

  expect(await deviceB.tagRepository.listTags()).toMatchObject([{ name: 'Spicy', dishCount: 2 }])
})
