import { Database } from '../../app/database/Database'
import { MIGRATIONS } from '../../app/database/migrations'
import { addDish, listDishNames } from '../support/builders'
import { createTestDevice, restartDevice } from '../support/testDevice'

function failAfterDeletingDishes(database) {
  return database.write(async session => {
    await session.runStatement('DELETE FROM dishes')
    throw new Error('Injected failure')
  })
}

test('keeps dishes across a restart', async () => {
  const device = await createTestDevice()
  await addDish(device)

  expect(await listDishNames(await restartDevice(device))).toEqual(['Curry'])
})

test('rolls back a write whose callback throws', async () => {
  const device = await createTestDevice()
  await addDish(device)

  await expect(failAfterDeletingDishes(device.database)).rejects.toThrow('Injected failure')

  expect(await listDishNames(device)).toEqual(['Curry'])
})

test('hides uncommitted rows from a concurrent read', async () => {
  const device = await createTestDevice()
  await addDish(device)

  const [, readResult] = await Promise.allSettled([failAfterDeletingDishes(device.database), listDishNames(device)])

  expect(readResult.value).toEqual(['Curry'])
})

test('tells subscribers which dishes a tag rename changed', async () => {
  const device = await createTestDevice()
  const taggedDish = await addDish(device, { tagNames: ['Spicy'] })
  await addDish(device)
  const listener = jest.fn()
  device.database.subscribe(listener)

  await device.tagRepository.renameTag(taggedDish.tags[0].id, 'Hot')

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ dishIds: new Set([taggedDish.id]) }))
})

test('reports a committed write as successful when a subscriber throws', async () => {
  const device = await createTestDevice()
  device.database.subscribe(() => {
    throw new Error('Injected failure')
  })

  expect(await addDish(device)).toMatchObject({ name: 'Curry' })
})

test('refuses a database from a later version', async () => {
  const device = await createTestDevice()
  await device.database.write(session => session.runStatement(`PRAGMA user_version = ${MIGRATIONS.length + 1}`))
  await device.stop()

  await expect(new Database(device.services.openSqlConnection).open()).rejects.toThrow('Unsupported user_version')
})
