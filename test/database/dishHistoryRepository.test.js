import { DishHistoryRepository } from '../../app/database/DishHistoryRepository'
import { buildDish } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

async function createJournal(dishes) {
  const device = await createTestDevice()
  const dishIds = []
  for (const dish of dishes) dishIds.push(await device.dishRepository.saveDish(buildDish(dish)))
  return { device, dishIds, historyRepository: new DishHistoryRepository(device) }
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
