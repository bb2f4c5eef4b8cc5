import { addDish, buildDish, createMediaItem, editDish, listDishNames, toDishInput } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

let device

beforeEach(async () => {
  device = await createTestDevice()
})

describe('saveDish', () => {
  test('stores every field and child in the order entered', async () => {
    const media = [await createMediaItem(device, { kind: 'video' }), await createMediaItem(device)]
    const fields = { name: '肉じゃが', cookedOn: '2025-03-01', rating: 4, notes: 'Less salt\n1½ cups' }

    const dish = await addDish(device, {
      ...fields,
      tagNames: ['Weeknight', 'Beef'],
      linkUrls: ['https://example.com/b', 'https://example.com/a'],
      media,
    })

    expect(dish).toMatchObject({
      ...fields,
      tags: [{ name: 'Weeknight' }, { name: 'Beef' }],
      links: [{ url: 'https://example.com/b' }, { url: 'https://example.com/a' }],
      media,
      cover: { id: media[0].id, localUri: `${media[0].id}.mp4` },
    })
  })

  test.each(["'; DROP TABLE dishes; --", '123', '["a"]', 'null', '🍛'])('stores the name %s as text', async name => {
    expect(await addDish(device, { name })).toMatchObject({ name })
  })

  test('writes one dish when the same input is saved twice', async () => {
    const input = buildDish({ media: [await createMediaItem(device)], linkUrls: ['https://example.com'] })

    await Promise.all([device.dishRepository.saveDish(input), device.dishRepository.saveDish(input)])

    expect(await listDishNames(device)).toEqual(['Curry'])
    expect(await device.dishRepository.getDish(input.id)).toMatchObject({ media: [{}], links: [{}] })
  })

  test.each([
    ['a blank name', { name: '　 ' }],
    ['a name of 122 UTF-16 units', { name: '🍛'.repeat(61) }],
    ['an impossible date', { cookedOn: '2027-02-29' }],
    ['a rating of 6', { rating: 6 }],
    ['a script link', { linkUrls: ['javascript:alert(1)'] }],
  ])('writes nothing for %s', async (_, fields) => {
    await expect(addDish(device, { tagNames: ['Spicy'], ...fields })).rejects.toThrow()

    expect(await listDishNames(device)).toEqual([])
    expect(await device.tagRepository.listTags()).toEqual([])
  })

  test('increases updatedAt when the clock has moved back', async () => {
    const dish = await addDish(device)
    await device.services.clock.advanceTime(-60_000)

    const editedDish = await editDish(device, dish.id, { rating: 5 })

    expect(editedDish.updatedAt).toBe(dish.updatedAt + 1)
  })

  test('removes the children that an edit leaves out', async () => {
    const media = [await createMediaItem(device)]
    const dish = await addDish(device, { tagNames: ['Spicy'], linkUrls: ['https://example.com'], media })

    const editedDish = await editDish(device, dish.id, { tagNames: [], linkUrls: [], media: [] })

    expect(editedDish).toMatchObject({ tags: [], links: [], media: [], cover: null })
  })

  test('keeps children that were added after the editor loaded the dish', async () => {
    const baseDish = await addDish(device)
    const media = [await createMediaItem(device)]
    await editDish(device, baseDish.id, { tagNames: ['Spicy'], linkUrls: ['https://example.com'], media })

    await device.dishRepository.saveDish({ ...toDishInput(baseDish), notes: 'Typed' }, baseDish)

    expect(await device.dishRepository.getDish(baseDish.id)).toMatchObject({
      notes: 'Typed',
      tags: [{ name: 'Spicy' }],
      links: [{ url: 'https://example.com' }],
      media,
    })
  })

  test('follows a tag that was renamed after the editor loaded the dish', async () => {
    const baseDish = await addDish(device, { tagNames: ['Spicy'] })
    await device.tagRepository.renameTag(baseDish.tags[0].id, 'Hot')

    await device.dishRepository.saveDish(toDishInput(baseDish), baseDish)

    expect(await device.tagRepository.listTags()).toMatchObject([{ name: 'Hot', dishCount: 1 }])
  })
})

describe('listDishes', () => {
  test('orders by date, then by time of entry, newest first', async () => {
    await addDish(device, { name: 'Lunch', cookedOn: '2027-01-08' })
    await device.services.clock.advanceTime(1)
    await addDish(device, { name: 'Dinner', cookedOn: '2027-01-08' })
    await addDish(device, { name: 'Yesterday', cookedOn: '2027-01-07' })

    expect(await listDishNames(device)).toEqual(['Dinner', 'Lunch', 'Yesterday'])
  })

  test('pages through dishes with equal dates and times without a gap or a repeat', async () => {
    for (const name of ['a', 'b', 'c']) await addDish(device, { id: name, name })

    const firstPage = await device.dishRepository.listDishes({}, { limit: 2 })
    const secondPage = await device.dishRepository.listDishes({}, { limit: 2, after: firstPage.at(-1) })

    expect([...firstPage, ...secondPage].map(dish => dish.name)).toEqual(['c', 'b', 'a'])
  })

  test('applies a minimum rating and a tag together', async () => {
    const { tags } = await addDish(device, { name: 'Both', rating: 4, tagNames: ['Spicy'] })
    await addDish(device, { name: 'Tag only', rating: 3, tagNames: ['Spicy'] })
    await addDish(device, { name: 'Rating only', rating: 5 })

    expect(await listDishNames(device, { minRating: 4, tagId: tags[0].id })).toEqual(['Both'])
  })

  test('omits a deleted dish', async () => {
    const dish = await addDish(device)

    await device.dishRepository.deleteDish(dish.id)

    expect(await listDishNames(device)).toEqual([])
  })
})

test('countDishesInMonth counts the first and last day of the month', async () => {
  for (const cookedOn of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']) await addDish(device, { cookedOn })

  expect(await device.dishRepository.countDishesInMonth({}, '2026-12')).toBe(2)
})
