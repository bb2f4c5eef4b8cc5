import { autorun, when } from 'mobx'

import { LiveQuery } from '../../app/store/LiveQuery'
import { addDish, listDishNames } from '../support/builders'
import { registerCleanup } from '../support/cleanup'
import { createTestDevice } from '../support/testDevice'

let device
let loadValue
let query

beforeEach(async () => {
  device = await createTestDevice()
  loadValue = jest.fn(() => listDishNames(device))
  query = new LiveQuery(device.database, loadValue, change => change.tables.has('dishes'))
})

async function observeQuery() {
  const stopObserving = autorun(() => query.value)
  registerCleanup(stopObserving)
  await when(() => query.status !== 'loading')
  return stopObserving
}

test('loads again after a relevant write', async () => {
  await observeQuery()

  await addDish(device)

  await when(() => query.value.length > 0)
  expect(query.value).toEqual(['Curry'])
})

test('does not load once nothing observes it', async () => {
  const stopObserving = await observeQuery()
  stopObserving()

  await addDish(device)

  expect(loadValue).toHaveBeenCalledTimes(1)
})

test('keeps the identity of a value that a reload leaves equal', async () => {
  await observeQuery()
  const previousValue = query.value

  await query.reload()

  expect(query.value).toBe(previousValue)
})

test('has the failed status when the load rejects', async () => {
  loadValue.mockRejectedValueOnce(new Error('Injected failure'))

  await observeQuery()

  expect(query.status).toBe('failed')
})
