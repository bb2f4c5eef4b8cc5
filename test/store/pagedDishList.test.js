import { addCalendarDays } from '../../app/domain/calendarDate'
import { PAGE_SIZE, PagedDishList } from '../../app/store/PagedDishList'
import { addDish, editDish } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

const DISH_COUNT = PAGE_SIZE + 2

let device
let list

beforeEach(async () => {
  device = await createTestDevice()
  for (let index = 0; index < DISH_COUNT; index++) {
    await addDish(device, { name: `Dish ${index}`, cookedOn: addCalendarDays('2027-01-07', -index) })
  }
  list = new PagedDishList()
  device.database.subscribe(change => list.applyChange(change))
  await list.setSource(pageRequest => device.dishRepository.listDishes({}, pageRequest))
})

test('loads one page first', () => {
  expect(list.dishes).toHaveLength(PAGE_SIZE)
  expect(list.hasMore).toBe(true)
})

test('loads each dish once when the next page is requested twice', async () => {
  await Promise.all([list.loadNextPage(), list.loadNextPage()])

  expect(list.dishes).toHaveLength(DISH_COUNT)
  expect(list.hasMore).toBe(false)
})

test('replaces only the object of an edited dish', async () => {
  const previousDishes = list.dishes

  await editDish(device, previousDishes[3].id, { rating: 5 })

  expect(list.dishes.filter(dish => !previousDishes.includes(dish))).toMatchObject([{ name: 'Dish 3', rating: 5 }])
})

test('inserts a new dish in journal order', async () => {
  await addDish(device, { name: 'Today' })

  expect(list.dishes[0].name).toBe('Today')
})

test('skips no dish when one is added beyond the loaded pages', async () => {
  await addDish(device, { name: 'Oldest', cookedOn: '2020-01-01' })

  await list.loadNextPage()

  expect(list.dishes).toHaveLength(DISH_COUNT + 1)
})

test('shows the latest source when two are set in a row', async () => {
  await Promise.all([list.setSource(async () => [{ id: 'first' }]), list.setSource(async () => [{ id: 'second' }])])

  expect(list.dishes).toEqual([{ id: 'second' }])
})

test('has the failed status when a page cannot be loaded', async () => {
  await list.setSource(() => Promise.reject(new Error('Injected failure')))

  expect(list.status).toBe('failed')
})
