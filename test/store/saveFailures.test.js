import { getMediaPath, MEDIA_VARIANTS } from '../../app/domain/mediaPaths'
import { CLEANUP_DELAY_MS } from '../../app/media/MediaLibrary'
import { addDish, createMediaItem } from '../support/builders'
import { listStoredMediaFiles, readMediaContent } from '../support/deviceFiles'
import { pickAssets, resumeLatestDraft } from '../support/editorHelpers'
import { failEachOperation, snapshotBeforeEachOperation } from '../support/failureInjection'
import { createTestDevice, launchDevice, restartDevice } from '../support/testDevice'

const CURRY = { name: 'curry', tagNames: ['hot'], mediaContents: ['curry 1', 'curry 2'] }
const SOUP = { name: 'soup', tagNames: ['spicy'], mediaContents: ['soup'] }
const TOAST = { name: 'toast', tagNames: ['hot', 'quick'], mediaContents: ['toast photo', 'toast video'] }
const ORIGINAL_DISHES = [CURRY, SOUP]

async function createDeviceWithDishes() {
  const device = await createTestDevice()
  for (const { name, tagNames, mediaContents } of ORIGINAL_DISHES) {
    const media = await Promise.all(mediaContents.map(content => createMediaItem(device, { content })))
    await addDish(device, { id: name, name, tagNames, media })
  }
  return device
}

/** Resolves to the dishes in the form of `CURRY`, after checking that the indexes and the files agree with them. */
async function readConsistentDishes(device) {
  const { database, dishRepository, tagRepository, services } = device
  const summaries = await dishRepository.listDishes({}, { limit: 10 })
  const dishes = await Promise.all(summaries.map(({ id }) => dishRepository.getDish(id)))
  dishes.sort((first, second) => first.name.localeCompare(second.name))
  const getTagNames = dish => dish.tags.map(tag => tag.name)

  const searchRows = await database.read(session => session.selectRows('SELECT foldedText FROM dishSearchIndex'))
  expect(searchRows.map(row => row.foldedText).sort()).toEqual(
    dishes.map(dish => [dish.name, dish.notes, ...getTagNames(dish)].join('\n')),
  )
  const countedTagNames = (await tagRepository.listTags()).flatMap(tag => Array(tag.dishCount).fill(tag.name))
  expect(countedTagNames.sort()).toEqual(dishes.flatMap(getTagNames).sort())

  await services.clock.advanceTime(CLEANUP_DELAY_MS)
  const usedMedia = [...dishes, ...device.editorStore.recoveredDrafts].flatMap(({ media }) => media)
  const usedPaths = usedMedia.flatMap(media => MEDIA_VARIANTS.map(variant => getMediaPath(media, variant)))
  expect(new Set(await listStoredMediaFiles(services))).toEqual(new Set(usedPaths))

  return dishes.map(dish => ({
    name: dish.name,
    tagNames: getTagNames(dish),
    mediaContents: dish.media.map(media => readMediaContent(device, media)),
  }))
}

function pickToastMedia(device, session) {
  return pickAssets(device, session, [{ content: 'toast photo' }, { kind: 'video', content: 'toast video' }])
}

// Each `prepare` function resolves to the action that writes the change.

async function prepareNewDish(device) {
  const session = await device.editorStore.openSession()
  await session.setName(TOAST.name)
  for (const tagName of TOAST.tagNames) session.form.addTag(tagName)
  await pickToastMedia(device, session)
  return () => session.saveDish()
}

async function prepareMediaRemoval({ editorStore }) {
  const session = await editorStore.openSession({ dishId: CURRY.name })
  await session.mediaList.removeItem(session.mediaList.items[0])
  return () => session.saveDish()
}

async function prepareDeletion({ dishStore, toastStore }) {
  return () => toastStore.reportFailure(dishStore.deleteDish(CURRY.name))
}

async function prepareTagMerge({ dishRepository, tagStore, toastStore }) {
  const { tags } = await dishRepository.getDish(CURRY.name)
  return () => toastStore.reportFailure(tagStore.renameTag(tags[0].id, 'spicy'))
}

const EDITOR_CASES = [
  ['saving a new dish with media', prepareNewDish, [CURRY, SOUP, TOAST]],
  ['saving an edit that removes a photo', prepareMediaRemoval, [{ ...CURRY, mediaContents: ['curry 2'] }, SOUP]],
]

test.each([
  ...EDITOR_CASES,
  ['deleting a dish', prepareDeletion, [SOUP]],
  ['merging two tags', prepareTagMerge, [{ ...CURRY, tagNames: ['spicy'] }, SOUP]],
])(
  '%s completes, or changes nothing and tells the user, whichever operation fails',
  async (_, prepareAction, changedDishes) => {
    const operationCount = await failEachOperation(async runWithFailure => {
      const device = await createDeviceWithDishes()

      await runWithFailure(device, await prepareAction(device))

      const expectedDishes = device.toastStore.toast ? ORIGINAL_DISHES : changedDishes
      expect(await readConsistentDishes(await restartDevice(device))).toEqual(expectedDishes)
    })

    expect(operationCount).toBeGreaterThan(10)
  },
  180_000,
)

test('an import keeps the other item and gives the reason, whichever operation fails', async () => {
  const operationCount = await failEachOperation(async runWithFailure => {
    const device = await createTestDevice()
    const session = await device.editorStore.openSession()
    await session.setName(TOAST.name)

    await runWithFailure(device, () => pickToastMedia(device, session))
    const errorCount = session.mediaList.errors.length
    await session.saveDish()

    const [dish] = await readConsistentDishes(await restartDevice(device))
    expect(dish.mediaContents).toHaveLength(TOAST.mediaContents.length - errorCount)
  })

  expect(operationCount).toBeGreaterThan(10)
}, 180_000)

test.each(EDITOR_CASES)(
  '%s leaves either the draft or the saved dish, whichever operation the app is killed before',
  async (_, prepareAction, changedDishes) => {
    const device = await createDeviceWithDishes()

    const snapshots = await snapshotBeforeEachOperation(device, await prepareAction(device))

    expect(snapshots.length).toBeGreaterThan(5)
    for (const services of snapshots) {
      const nextDevice = await launchDevice(services)
      const hasDraft = nextDevice.editorStore.recoveredDrafts.length > 0
      expect(await readConsistentDishes(nextDevice)).toEqual(hasDraft ? ORIGINAL_DISHES : changedDishes)
      if (hasDraft) await (await resumeLatestDraft(nextDevice)).saveDish()
      expect(await readConsistentDishes(nextDevice)).toEqual(changedDishes)
    }
  },
  180_000,
)
