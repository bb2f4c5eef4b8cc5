import { addDish, listDishNames } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

let device

beforeEach(async () => {
  device = await createTestDevice()
})

test.each([
  ['Birthday', 'birthday'],
  ['CAFÉ', 'café'],
  ['和食', '＃和食'],
  ['パン', 'ﾊﾟﾝ'],
  ['Kids loved it', ' #kids　loved it '],
])('reuses the tag %s when %s is entered', async (firstName, secondName) => {
  await addDish(device, { tagNames: [firstName] })

  await addDish(device, { tagNames: [secondName] })

  expect(await device.tagRepository.listTags()).toMatchObject([{ name: firstName, dishCount: 2 }])
})

test('does not count a deleted dish', async () => {
  const dish = await addDish(device, { tagNames: ['Spicy'] })

  await device.dishRepository.deleteDish(dish.id)

  expect(await device.tagRepository.listTags()).toMatchObject([{ name: 'Spicy', dishCount: 0 }])
})

test('renames a tag to another case of its own name', async () => {
  const { tags } = await addDish(device, { tagNames: ['spicy'] })

  await device.tagRepository.renameTag(tags[0].id, 'Spicy')

  expect(await device.tagRepository.listTags()).toMatchObject([{ id: tags[0].id, name: 'Spicy' }])
})

test('merges two tags when one is renamed to the name of the other', async () => {
  const { tags } = await addDish(device, { tagNames: ['Hot', 'Spicy'] })
  await addDish(device, { tagNames: ['Hot'] })
  await addDish(device, { tagNames: ['Spicy'] })

  await device.tagRepository.renameTag(tags[0].id, '#spicy')

  expect(await device.tagRepository.listTags()).toMatchObject([{ name: 'Spicy', dishCount: 3 }])
})

test('resolves the id of a merged tag to the lowest id', async () => {
  const { tags } = await addDish(device, { tagNames: ['Hot', 'Spicy'] })
  const [lowestId, highestId] = tags.map(tag => tag.id).sort()

  await device.tagRepository.renameTag(tags[0].id, 'Spicy')

  expect(await device.tagRepository.resolveTagId(highestId)).toBe(lowestId)
})

test('deleting a tag removes it from its dishes and keeps them', async () => {
  const dish = await addDish(device, { tagNames: ['Spicy', 'Tofu'] })

  await device.tagRepository.deleteTag(dish.tags[0].id)

  expect(await device.dishRepository.getDish(dish.id)).toMatchObject({ tags: [{ name: 'Tofu' }] })
  expect(await listDishNames(device, { tagId: dish.tags[0].id })).toEqual([])
})
