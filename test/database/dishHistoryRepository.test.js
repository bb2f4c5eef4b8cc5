import fc from 'fast-check'

import { DishHistoryRepository } from '../../app/database/DishHistoryRepository'
import { storeRecords } from '../../app/database/recordWrites'
import { addDish, buildDish } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

async function createJournal(dishes) {
  const device = await createTestDevice()
  const dishIds = []
  for (const dish of dishes) dishIds.push(await device.dishRepository.saveDish(buildDish(dish)))
  return { dishIds, historyRepository: new DishHistoryRepository(device) }
}

describe('suggestDishes', () => {
  test('returns the latest entry of each folded name', async () => {
    const { historyRepository } = await createJournal([
      { name: 'カレー', cookedOn: '2025-03-01' },
      { name: 'ｶﾚｰ', cookedOn: '2025-01-01' },
      { name: '味噌汁', cookedOn: '2025-02-01' },
    ])

    expect(await historyRepository.suggestDishes('かれ', 5)).toMatchObject([{ name: 'カレー', cookedOn: '2025-03-01' }])
  })

  test('ranks an equal name, then prefix matches, then other matches', async () => {
    const { historyRepository } = await createJournal([
      { name: 'Curry', cookedOn: '2025-01-01' },
      { name: 'Curry udon', cookedOn: '2025-02-01' },
      { name: 'Beef curry', cookedOn: '2025-03-01' },
      { name: 'Green curry', cookedOn: '2025-04-01' },
    ])

    const suggestions = await historyRepository.suggestDishes(' CURRY ', 3)

    expect(suggestions.map(dish => dish.name)).toEqual(['Curry', 'Curry udon', 'Green curry'])
  })

  test.each(['', '　', '%', '_'])('returns nothing for %j', async text => {
    const { historyRepository } = await createJournal([{ name: 'Curry' }])

    expect(await historyRepository.suggestDishes(text, 5)).toEqual([])
  })
})

describe('getLatestEntryWithNotes', () => {
  test('skips later entries that have no notes', async () => {
    const { historyRepository } = await createJournal([
      { name: 'Curry', cookedOn: '2025-01-01', notes: 'Too salty' },
      { name: 'CURRY', cookedOn: '2025-02-01', notes: 'Half the salt' },
      { name: 'Curry', cookedOn: '2025-03-01', notes: '' },
    ])

    expect(await historyRepository.getLatestEntryWithNotes('Curry')).toMatchObject({
      cookedOn: '2025-02-01',
      notes: 'Half the salt',
    })
  })

  test('is null when only another dish has notes', async () => {
    const { historyRepository } = await createJournal([
      { name: 'Curry', notes: '' },
      { name: 'Curry udon', notes: 'Too salty' },
    ])

    expect(await historyRepository.getLatestEntryWithNotes('Curry')).toBeNull()
  })
})

describe('listOtherEntries', () => {
  test('lists the latest other entries of the same folded name, and counts all of them', async () => {
    const { dishIds, historyRepository } = await createJournal([
      { name: 'Mapo tofu', cookedOn: '2025-03-01' },
      { name: 'MAPO　TOFU', cookedOn: '2025-04-01' },
      { name: 'mapo  tofu', cookedOn: '2025-02-01' },
      { name: 'Mapo tofu', cookedOn: '2025-01-01' },
      { name: 'Mapo tofu rice', cookedOn: '2025-05-01' },
    ])

    expect(await historyRepository.listOtherEntries(dishIds[0], 2)).toMatchObject({
      dishes: [{ cookedOn: '2025-04-01' }, { cookedOn: '2025-02-01' }],
      totalCount: 3,
    })
  })

  test('is empty for an unknown entry', async () => {
    const { historyRepository } = await createJournal([{ name: 'Curry' }])

    expect(await historyRepository.listOtherEntries('unknown', 2)).toEqual({ dishes: [], totalCount: 0 })
  })
})

describe('dishNameIndex', () => {
  const EXPECTED_INDEX_SQL = `
    SELECT foldedName, entryCount, id AS dishId, cookedOn, createdAt, nullif(latestRating, 0) AS latestRating FROM (
      SELECT *, count(*) OVER (PARTITION BY foldedName) AS entryCount,
        first_value(rating) OVER (
          PARTITION BY foldedName ORDER BY rating > 0 DESC, cookedOn DESC, createdAt DESC, id DESC
        ) AS latestRating,
        row_number() OVER (PARTITION BY foldedName ORDER BY cookedOn DESC, createdAt DESC, id DESC) AS rowNumber
      FROM dishes WHERE deletedAt IS NULL
    ) WHERE rowNumber = 1 ORDER BY foldedName`

  const OPERATIONS = {
    save: addDish,
    softDelete: (device, { id }) => device.dishRepository.deleteDish(id),
    storeTombstone: (device, { id }) =>
      device.database.write(session => storeRecords(session, { dishes: [{ id, updatedAt: 1, deletedAt: 1 }] })),
    hardDelete: (device, { id }) =>
      device.database.write(session => session.runStatement('DELETE FROM dishes WHERE id = ?', [id])),
  }

  const stepArbitrary = fc.tuple(
    fc.oneof(fc.constant('save'), fc.constantFrom(...Object.keys(OPERATIONS))),
    fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      name: fc.constantFrom('Curry', 'CURRY', 'Stew'),
      cookedOn: fc.constantFrom('2026-01-01', '2026-01-02'),
      rating: fc.integer({ min: 0, max: 5 }),
    }),
  )

  test('equals a recomputation from the dishes after each of 500 random writes', async () => {
    const device = await createTestDevice()
    const selectRows = sql => device.database.read(session => session.selectRows(sql))

    for (const [operationName, dish] of fc.sample(stepArbitrary, { seed: 1, numRuns: 500 })) {
      await OPERATIONS[operationName](device, dish)

      const expectedRows = await selectRows(EXPECTED_INDEX_SQL)
      expect(await selectRows('SELECT * FROM dishNameIndex ORDER BY foldedName')).toEqual(expectedRows)
    }
  })
})
