import { autorun } from 'mobx'

import { DishHistoryRepository } from '../../app/database/DishHistoryRepository'
import { createBackupFile, restoreBackupFile } from '../support/backupHelpers'
import { addDish, editDish } from '../support/builders'
import { registerCleanup } from '../support/cleanup'
import { createSyncedPair, syncDevices } from '../support/syncHelpers'
import { createTestDevice } from '../support/testDevice'

const ENTRIES = [
  { id: 'september', name: 'Curry', cookedOn: '2026-09-01', rating: 2 },
  { id: 'november', name: 'Curry', cookedOn: '2026-11-01', rating: 5 },
  { id: 'january', name: 'Curry', cookedOn: '2027-01-05', rating: 4 },
]

const INITIAL_STATE = {
  historyIds: ['january', 'november'],
  monthCounts: { dishCount: 1, newDishCount: 0 },
  repeatIds: [],
  suggestionIds: ['january'],
}

const STATE_WITHOUT_LATEST_ENTRY = {
  historyIds: ['november'],
  monthCounts: { dishCount: 0, newDishCount: 0 },
  repeatIds: ['november'],
  suggestionIds: ['november'],
}

const CHANGES = [
  [
    'a date edit',
    device => editDish(device, 'january', { cookedOn: '2026-10-01' }),
    { ...STATE_WITHOUT_LATEST_ENTRY, historyIds: ['november', 'january'] },
  ],
  [
    'a rename',
    device => editDish(device, 'january', { name: 'Stew' }),
    { ...STATE_WITHOUT_LATEST_ENTRY, monthCounts: { dishCount: 1, newDishCount: 1 } },
  ],
  ['a deletion', device => device.dishRepository.deleteDish('january'), STATE_WITHOUT_LATEST_ENTRY],
]

const getIds = dishes => dishes.map(dish => dish.id)

async function addEntries(device) {
  for (const entry of ENTRIES) await addDish(device, entry)
}

/** Observes the queries as open screens would. Resolves to a function that reads them once their reloads have ended. */
async function observeDerivedState(device) {
  const { monthQuery, overviewQuery } = device.calendarStore
  const historyQuery = device.dishStore.createHistoryQuery('september')
  const queries = [monthQuery, overviewQuery, historyQuery]
  const reloadSpies = queries.map(query => jest.spyOn(query, 'reload'))
  registerCleanup(autorun(() => queries.map(query => query.value)))

  async function readState() {
    await Promise.all(reloadSpies.flatMap(spy => spy.mock.results.map(result => result.value)))
    const { dishCount, newDishCount } = monthQuery.value
    return {
      historyIds: getIds(historyQuery.value.dishes),
      monthCounts: { dishCount, newDishCount },
      repeatIds: getIds(overviewQuery.value.dishesToRepeat),
      suggestionIds: getIds(await new DishHistoryRepository(device).suggestDishes('cur', 5)),
    }
  }

  expect(await readState()).toEqual(INITIAL_STATE)
  return readState
}

describe.each(CHANGES)('history, counts and suggestions follow %s', (_, applyChange, expectedState) => {
  test('made on this phone', async () => {
    const device = await createTestDevice()
    await addEntries(device)
    const readState = await observeDerivedState(device)

    await applyChange(device)

    expect(await readState()).toEqual(expectedState)
  })

  test('pulled from another phone', async () => {
    const { deviceA: device, deviceB: otherDevice } = await createSyncedPair()
    await addEntries(otherDevice)
    await syncDevices(otherDevice, device)
    const readState = await observeDerivedState(device)

    await applyChange(otherDevice)
    await syncDevices(otherDevice, device)

    expect(await readState()).toEqual(expectedState)
  })

  test('restored from a backup', async () => {
    const [device, otherDevice] = [await createTestDevice(), await createTestDevice()]
    await addEntries(device)
    await addEntries(otherDevice)
    await applyChange(otherDevice)
    const readState = await observeDerivedState(device)

    await restoreBackupFile(device, await createBackupFile(otherDevice), 'replace')

    expect(await readState()).toEqual(expectedState)
  })
})
