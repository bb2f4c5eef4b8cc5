import { autorun, when } from 'mobx'

import { addDish, createLinkUrls, createMediaItem, createTagNames, listDishNames } from '../support/builders'
import { registerCleanup } from '../support/cleanup'
import { openNewDish, saveSession } from '../support/editorHelpers'
import { createTestDevice } from '../support/testDevice'

function getFormErrors({ form }) {
  return [form.nameError, form.notesError, form.tagError, form.linkError].filter(Boolean)
}

describe('validation', () => {
  test.each([
    ['a name of full-width spaces', 'name', '　　', 'nameRequired'],
    ['a name of invisible characters', 'name', '\u200b\u0000', 'nameRequired'],
    ['a name of 121 characters', 'name', 'a'.repeat(121), 'nameTooLong'],
    ['notes of 20,001 characters', 'notes', 'a'.repeat(20_001), 'notesTooLong'],
    ['a typed tag of 31 characters', 'tagText', 'a'.repeat(31), 'tagTooLong'],
    ['a typed link that is a word', 'linkText', 'curry', 'linkInvalid'],
    ['a typed javascript link', 'linkText', 'javascript:alert(1)', 'linkInvalid'],
    ['a typed ftp link', 'linkText', 'ftp://example.com', 'linkInvalid'],
    ['a typed link of 2,049 characters', 'linkText', 'https://example.com/'.padEnd(2_049, 'a'), 'linkTooLong'],
  ])('refuses to save %s, and keeps the text', async (_, field, text, expectedError) => {
    const { device, session } = await openNewDish()
    session.form.setValue(field, text)

    expect(await saveSession(device, session)).toBeNull()
    expect(getFormErrors(session)).toEqual([expectedError])
    expect(session.form.values[field]).toBe(text)
  })

  test.each([
    ['a 16th tag', { tagNames: createTagNames(15), tagText: 'Extra' }, 'tooManyTags'],
    ['an 11th link', { linkUrls: createLinkUrls(10), linkText: 'https://example.org' }, 'tooManyLinks'],
  ])('refuses %s, and keeps everything entered', async (_, values, expectedError) => {
    const { device, session } = await openNewDish()
    for (const [field, value] of Object.entries(values)) session.form.setValue(field, value)

    expect(await saveSession(device, session)).toBeNull()
    expect(getFormErrors(session)).toEqual([expectedError])
    expect(session.form.values).toMatchObject(values)
  })

  test('does not ask for a name before the first attempt to save', async () => {
    const { session } = await openNewDish()

    await session.setName('')

    expect(getFormErrors(session)).toEqual([])
  })

  test('names the topmost invalid field', async () => {
    const { session } = await openNewDish()
    session.form.setValue('linkText', 'curry')
    session.form.setValue('notes', 'a'.repeat(20_001))

    await session.saveDish()

    expect(session.firstInvalidField).toBe('notes')
  })
})

describe('saved text', () => {
  test.each([
    ['a name of 120 characters', 'name', 'a'.repeat(120), 'a'.repeat(120)],
    ['a name pasted with a line break', 'name', '\ufeff Chicken\r\n\tcurry\u0000 ', 'Chicken curry'],
    ['a name with a full-width space and an emoji sequence', 'name', '鶏　カレー👩‍🍳', '鶏　カレー👩‍🍳'],
    [
      'notes pasted with CRLF and control characters',
      'notes',
      ' 1½ cups\r\n\tsalt\u0007\rdone\n',
      ' 1½ cups\n\tsalt\ndone',
    ],
    ['notes that fit only without their CR', 'notes', 'a\r\n'.repeat(10_000), 'a\n'.repeat(10_000).trimEnd()],
  ])('stores %s', async (_, field, text, expectedText) => {
    const { device, session } = await openNewDish()
    session.form.setValue(field, text)

    expect(await saveSession(device, session)).toMatchObject({ [field]: expectedText })
  })

  test('includes a tag and a link that are typed but not yet added', async () => {
    const { device, session } = await openNewDish()
    session.form.setValue('tagText', ' ＃和食')
    session.form.setValue('linkText', 'Best curry\r\nhttps://example.jp/レシピ')

    expect(await saveSession(device, session)).toMatchObject({
      tags: [{ name: '和食' }],
      links: [{ url: 'https://example.jp/レシピ' }],
    })
  })
})

describe('tags', () => {
  async function openFormWithExistingTags(tagNames) {
    const { device, session } = await openNewDish()
    await addDish(device, { tagNames })
    registerCleanup(autorun(() => device.tagStore.tags))
    await when(() => device.tagStore.tags.length > 0)
    return session.form
  }

  test('suggests prefix matches before substring matches, without the added tags', async () => {
    const form = await openFormWithExistingTags(['Early bird', 'Birthday', 'Birria', 'Spicy'])
    form.addTag('Birria')

    form.setValue('tagText', 'BIR')

    expect(form.suggestedTags.map(tag => tag.name)).toEqual(['Birthday', 'Early bird'])
  })

  test.each([
    ['CAFÉ', 'café'],
    ['＃和食', '和食'],
    ['ﾊﾟﾝ', 'パン'],
  ])('adds %s as the existing tag %s, once', async (text, existingName) => {
    const form = await openFormWithExistingTags([existingName])

    form.addTag(text)
    form.addTag(text)

    expect(form.values.tagNames).toEqual([existingName])
  })

  test.each([
    ['#bir', 'bir'],
    ['birthday', null],
    ['# ', null],
  ])('for the text "%s", offers to create %s', async (text, expectedName) => {
    const form = await openFormWithExistingTags(['Birthday'])

    form.setValue('tagText', text)

    expect(form.newTagName).toBe(expectedName)
  })
})

describe('repeating a dish', () => {
  const SOURCE_FIELDS = {
    name: 'Chicken curry',
    cookedOn: '2026-12-01',
    rating: 5,
    notes: 'Less salt',
    tagNames: ['Weeknight'],
    linkUrls: ['https://example.com/curry'],
  }

  test('saves a new entry for today with only the name, tags and links', async () => {
    const device = await createTestDevice()
    const source = await addDish(device, { ...SOURCE_FIELDS, media: [await createMediaItem(device)] })
    const session = await device.editorStore.openSession({ sourceDishId: source.id })

    expect(await saveSession(device, session)).toMatchObject({
      cookedOn: '2027-01-08',
      rating: 0,
      notes: '',
      media: [],
      tags: [{ name: 'Weeknight' }],
      links: [{ url: 'https://example.com/curry' }],
    })
    expect(await listDishNames(device)).toEqual(['Chicken curry', 'Chicken curry'])
  })

  describe('of an entry without notes', () => {
    async function addEntries(device) {
      await addDish(device, { ...SOURCE_FIELDS, cookedOn: '2026-11-01' })
      return addDish(device, { ...SOURCE_FIELDS, cookedOn: '2026-12-01', notes: '' })
    }

    test('shows the notes of an earlier entry when it starts from Dish detail', async () => {
      const device = await createTestDevice()

      const { form } = await device.editorStore.openSession({ sourceDishId: (await addEntries(device)).id })

      expect(form.sourceDish).toMatchObject({ cookedOn: '2026-11-01', notes: 'Less salt' })
    })

    test('shows the notes of an earlier entry when it starts from a name suggestion', async () => {
      const { device, session } = await openNewDish()

      await session.applySuggestion((await addEntries(device)).id)

      expect(session.form.sourceDish).toMatchObject({ cookedOn: '2026-11-01', notes: 'Less salt' })
    })
  })

  test('keeps what was entered when a name suggestion is applied', async () => {
    const { device, session } = await openNewDish()
    const source = await addDish(device, SOURCE_FIELDS)
    session.form.setValue('notes', 'With beef')
    session.form.setValue('rating', 3)
    session.form.addTag('Spicy')

    await session.applySuggestion(source.id)

    expect(session.form.values).toMatchObject({
      name: 'Chicken curry',
      notes: 'With beef',
      rating: 3,
      tagNames: ['Spicy', 'Weeknight'],
    })
  })

  test('drops the tags and links of one suggestion when another is applied', async () => {
    const { device, session } = await openNewDish()
    session.form.addTag('Spicy')
    await session.applySuggestion((await addDish(device, SOURCE_FIELDS)).id)

    await session.applySuggestion((await addDish(device, { name: 'Ramen', tagNames: ['Noodles'] })).id)

    expect(session.form.values).toMatchObject({ name: 'Ramen', tagNames: ['Spicy', 'Noodles'], linkUrls: [] })
  })

  test('adds no tag of a suggestion beyond the limit', async () => {
    const { device, session } = await openNewDish()
    const source = await addDish(device, SOURCE_FIELDS)
    session.form.setValue('tagNames', createTagNames(15))

    await session.applySuggestion(source.id)

    expect(session.form.values.tagNames).toEqual(createTagNames(15))
  })

  test('copies the previous notes below those already typed', async () => {
    const device = await createTestDevice()
    const source = await addDish(device, SOURCE_FIELDS)
    const { form } = await device.editorStore.openSession({ sourceDishId: source.id })
    form.setValue('notes', 'With beef\n')

    form.copySourceNotes()

    expect(form.values.notes).toBe('With beef\n\nLess salt')
  })

  test('suggests no dish while an existing entry is renamed', async () => {
    const device = await createTestDevice()
    const dish = await addDish(device, SOURCE_FIELDS)
    const session = await device.editorStore.openSession({ dishId: dish.id })

    await session.setName('Chicken')

    expect(session.nameSuggestions.dishes).toEqual([])
  })
})
