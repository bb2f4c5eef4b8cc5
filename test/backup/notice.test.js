import { NOTICE_DISH_COUNT } from '../../app/store/BackupStore'
import { FakeBackend } from '../fakes/FakeBackend'
import { createBackupFile, restoreBackupFile } from '../support/backupHelpers'
import { addDishes } from '../support/builders'
import { createSignedInDevice } from '../support/syncHelpers'
import { createTestDevice, restartDevice } from '../support/testDevice'

let device, dishes

async function isNoticeVisible({ backupStore }) {
  await backupStore.stateQuery.reload()
  return backupStore.isNoticeVisible
}

beforeEach(async () => {
  device = await createTestDevice()
  dishes = await addDishes(device, NOTICE_DISH_COUNT)
})

test('shows with 20 dishes that are in no backup', async () => {
  expect(await isNoticeVisible(device)).toBe(true)
})

test('does not count a deleted dish', async () => {
  await device.dishRepository.deleteDish(dishes[0].id)

  expect(await isNoticeVisible(device)).toBe(false)
})

test('does not count the dishes in a backup', async () => {
  await createBackupFile(device)

  await addDishes(device, NOTICE_DISH_COUNT - 1)

  expect(await isNoticeVisible(device)).toBe(false)
})

test('does not count the dishes that came from a backup', async () => {
  const newDevice = await createTestDevice()

  await restoreBackupFile(newDevice, await createBackupFile(device), 'merge')

  expect(await isNoticeVisible(newDevice)).toBe(false)
})

test('stays dismissed after more dishes and a restart', async () => {
  await device.backupStore.dismissNotice()

  await addDishes(device, NOTICE_DISH_COUNT)

  expect(await isNoticeVisible(await restartDevice(device))).toBe(false)
})

test('shows again with 20 dishes after the next backup', async () => {
  await device.backupStore.dismissNotice()
  await createBackupFile(device)

  await addDishes(device, NOTICE_DISH_COUNT)

  expect(await isNoticeVisible(device)).toBe(true)
})

test('does not show while signed in', async () => {
  const signedInDevice = await createSignedInDevice(new FakeBackend())

  await addDishes(signedInDevice, NOTICE_DISH_COUNT)

  expect(await isNoticeVisible(signedInDevice)).toBe(false)
})
