import { MAX_QUERY_LENGTH } from '../../app/domain/searchQuery'
import { PAGE_SIZE } from '../../app/store/PagedDishList'
import { addDish, editDish } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

async function createDeviceWithDishes(...dishes) {
  const device = await createTestDevice()
  for (const dish of dishes) await addDish(device, dish)
  return device
}

function getResultNames({ searchStore }) {
  expect(searchStore.list.status).toBe('ready')
  return searchStore.list.dishes.map(dish => dish.name).sort()
}

async function searchDishNames(device, text) {
  await device.searchStore.replaceInputText(text)
  return getResultNames(device)
}

describe('text', () => {
  test.each([
    ['鶏', '鶏の照り焼き'],
    ['照り', '鶏の照り焼き'],
    ['ｺﾞﾎﾞｳ', 'ゴボウサラダ'],
    ['ゴボウ', 'ごぼうサラダ'],
    ['ごぼう', 'ｺﾞﾎﾞｳサラダ'],
    ['2～3分', '2〜3分蒸し'],
    ['う゛', 'ヴィシソワーズ'],
    ['CREME', 'Crème brûlée'],
    ['しょうゆ', '醤油ラーメン'],
    ['玉葱スープ', 'たまねぎスープ'],
    ['しょうがやき', '豚の生姜焼き'],
    ['Curry #2', 'Curry #2'],
    ['\0stew', 'Stew'],
  ])('%s finds %s', async (query, name) => {
    const device = await createDeviceWithDishes({ name }, { name: 'Curry' })

    expect(await searchDishNames(device, query)).toEqual([name])
  })

  test.each([
    ['ハン', 'パン'],
    ['鯛', 'また食べたいカレー'],
    ['なすのみそ炒め', '茄子の炒め物と味噌汁'],
  ])('%s does not find %s', async (query, name) => {
    const device = await createDeviceWithDishes({ name })

    expect(await searchDishNames(device, query)).toEqual([])
  })

  test('matches names, notes and tag names', async () => {
    const device = await createDeviceWithDishes(
      { name: 'Lemon tart' },
      { name: 'Salmon', notes: 'Half a lemon' },
      { name: 'Sorbet', tagNames: ['Lemons'] },
      { name: 'Toast' },
    )

    expect(await searchDishNames(device, 'lemon')).toEqual(['Lemon tart', 'Salmon', 'Sorbet'])
  })

  test.each(['大根 味噌', '大根　味噌', ' 味噌\n大根 '])('%j requires both terms', async query => {
    const device = await createDeviceWithDishes(
      { name: 'ふろふき大根', notes: '味噌だれ' },
      { name: '大根サラダ' },
      { name: '味噌汁' },
    )

    expect(await searchDishNames(device, query)).toEqual(['ふろふき大根'])
  })

  test.each(['%', '_', "'", '*', '"', '\\', '(', '[', '?'])('treats %s as an ordinary character', async character => {
    const device = await createDeviceWithDishes({ name: 'Bread', notes: `72${character} water` }, { name: 'Toast' })

    expect(await searchDishNames(device, character)).toEqual(['Bread'])
  })
})

describe('tags', () => {
  const TAGGED_DISHES = [
    { name: 'Curry', notes: 'less salt', tagNames: ['Birthday', '和食'] },
    { name: 'Pizza', notes: 'cake flour', tagNames: ['Birthday', 'Kids loved it'] },
    { name: 'Sponge', notes: 'a pinch of salt', tagNames: ['Birthday cake', 'Kids loved it'] },
    { name: 'Toast', notes: 'salt, on my #Birthday', tagNames: ['Batch#1'] },
  ]

  test.each([
    ['#Birthday', ['Curry', 'Pizza']],
    ['＃ｂｉｒｔｈｄａｙ', ['Curry', 'Pizza']],
    ['# Birthday', ['Curry', 'Pizza']],
    ['#Birthday cake', ['Sponge']],
    ['#Birthday salt', ['Curry']],
    ['salt #Birthday', ['Curry']],
    ['#Birthday　cake salt', ['Sponge']],
    ['#Birthday #Kids loved it', ['Pizza']],
    ['#和食#Birthday', ['Curry']],
    ['#Bir', ['Curry', 'Pizza', 'Sponge']],
    ['#Bir salt', ['Curry', 'Sponge']],
    ['#Kids lov #Bir', ['Pizza', 'Sponge']],
    ['#Batch#1', ['Toast']],
    ['flour #', ['Pizza']],
    ['#salt', []],
  ])('%s finds %j', async (query, expectedNames) => {
    const device = await createDeviceWithDishes(...TAGGED_DISHES)

    expect(await searchDishNames(device, query)).toEqual(expectedNames)
  })

  test.each([
    ['#Birthday', []],
    ['Birthday', []],
    ['#Party', ['Curry']],
    ['Party', ['Curry']],
  ])('results for %s follow a rename of Birthday to Party', async (query, expectedNames) => {
    const device = await createTestDevice()
    const dish = await addDish(device, { tagNames: ['Birthday'] })
    await searchDishNames(device, query)

    await device.tagRepository.renameTag(dish.tags[0].id, 'Party')

    expect(getResultNames(device)).toEqual(expectedNames)
  })

  test('results follow a merge of two tags', async () => {
    const device = await createDeviceWithDishes({ name: 'Pizza', tagNames: ['Party'] })
    const dish = await addDish(device, { tagNames: ['Birthday'] })
    await searchDishNames(device, '#Party')

    await device.tagRepository.renameTag(dish.tags[0].id, 'Party')

    expect(getResultNames(device)).toEqual(['Curry', 'Pizza'])
  })

  test.each(['#Birthday', 'Birthday'])('results for %s follow the deletion of the tag', async query => {
    const device = await createTestDevice()
    const dish = await addDish(device, { tagNames: ['Birthday'] })
    await searchDishNames(device, query)

    await device.tagRepository.deleteTag(dish.tags[0].id)

    expect(getResultNames(device)).toEqual([])
  })
})

describe('results', () => {
  test('gain a dish that is edited to match', async () => {
    const device = await createTestDevice()
    const dish = await addDish(device)
    await searchDishNames(device, 'salt')

    await editDish(device, dish.id, { notes: 'Salt' })

    expect(device.searchStore.list.dishes).toMatchObject([{ id: dish.id, excerpt: [{ text: 'Salt', isMatch: true }] }])
  })

  test('lose a deleted dish', async () => {
    const device = await createTestDevice()
    const dish = await addDish(device)
    await searchDishNames(device, 'curry')

    await device.dishRepository.deleteDish(dish.id)

    expect(getResultNames(device)).toEqual([])
  })

  test.each(['curry', '#Quick', '#Qui'])('for %s are paged, newest first', async query => {
    const dates = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `${2026 - index}-01-01`)
    const device = await createDeviceWithDishes(...dates.map(cookedOn => ({ cookedOn, tagNames: ['Quick', 'Quiet'] })))
    expect(await searchDishNames(device, query)).toHaveLength(PAGE_SIZE)

    await device.searchStore.list.loadNextPage()

    expect(device.searchStore.list.dishes.map(dish => dish.cookedOn)).toEqual(dates)
  })

  test('belong to the later of two overlapping searches', async () => {
    const device = await createDeviceWithDishes({ tagNames: ['Quick'] }, { name: 'Toast' })

    await Promise.all(['#Quick', 'toast'].map(text => device.searchStore.replaceInputText(text)))

    expect(getResultNames(device)).toEqual(['Toast'])
  })
})

describe('input', () => {
  afterEach(() => jest.useRealTimers())

  test('is searched for 250 ms after the last keystroke', async () => {
    const { searchStore } = await createTestDevice()
    jest.useFakeTimers()

    searchStore.setInputText('sal')
    await jest.advanceTimersByTimeAsync(200)
    searchStore.setInputText('salt')
    await jest.advanceTimersByTimeAsync(249)
    expect(searchStore.criteria).toBeNull()

    await jest.advanceTimersByTimeAsync(1)
    expect(searchStore.criteria.terms).toEqual(['salt'])
  })

  test('over the limit runs no query', async () => {
    const { searchStore, database } = await createTestDevice()
    const readSpy = jest.spyOn(database, 'read')

    await searchStore.replaceInputText('#人参 '.repeat(250_000))

    expect(searchStore.isQueryTooLong).toBe(true)
    expect(readSpy).not.toHaveBeenCalled()
  })

  test.each([
    ['one term of table words', () => '醤油卵'],
    ['many terms with many spellings', index => `醤油卵鮭${index} `],
    ['the most terms', index => `${String.fromCharCode(0x4e00 + index)} `],
  ])('at the limit, as %s, stays within what SQLite accepts', async (_description, createPart) => {
    const parts = Array.from({ length: MAX_QUERY_LENGTH }, (_, index) => createPart(index))
    const text = parts.join('').slice(0, MAX_QUERY_LENGTH)
    const device = await createDeviceWithDishes({ notes: text })

    expect(await searchDishNames(device, text)).toEqual(['Curry'])
  })
})
