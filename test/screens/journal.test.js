import { act, screen } from '@testing-library/react-native'

import { addDish, createMediaItem, createTagNames } from '../support/builders'
import { enterText, expectVisibleDishes, pressControl, renderApp } from '../support/renderApp'
import { createTestDevice } from '../support/testDevice'

async function seedDishes(device) {
  await addDish(device, {
    name: 'Mapo tofu',
    cookedOn: '2027-01-06',
    rating: 4,
    tagNames: ['Spicy', 'Tofu', 'Quick', 'Rice'],
  })
  await addDish(device, { name: 'Miso soup', cookedOn: '2027-01-05', rating: 2, tagNames: ['Tofu'] })
  await addDish(device, { name: 'Lasagna', cookedOn: '2026-12-31', rating: 5 })
}

describe('the Journal', () => {
  test('offers to add a dish when it is empty', async () => {
    await renderApp()

    expect(screen.getByText('No dishes yet')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Add a dish' })).toBeVisible()
  })

  test('shows the name, date, stars and first three tags of a dish', async () => {
    await renderApp({ seed: seedDishes })

    expect(
      await screen.findByRole('button', { name: 'Mapo tofu, Wed, Jan 6, #Spicy #Tofu #Quick, 4 stars' }),
    ).toBeOnTheScreen()
  })

  test('heads each month with its dish count', async () => {
    await renderApp({ seed: seedDishes })

    for (const text of ['January 2027', '2 dishes', 'December 2026', '1 dish']) {
      expect(await screen.findByText(text)).toBeOnTheScreen()
    }
  })

  test('filters by a minimum rating', async () => {
    await renderApp({ seed: seedDishes })

    await pressControl('Any rating')
    await pressControl('4 and up', 'radio')

    await expectVisibleDishes(['Mapo tofu', 'Lasagna'])
  })

  test('filters by a tag', async () => {
    await renderApp({ seed: seedDishes })

    await pressControl('Any tag')
    await pressControl('#Tofu', 'radio')

    await expectVisibleDishes(['Mapo tofu', 'Miso soup'])
  })

  test('says so when no tag matches the text in the tag filter', async () => {
    await renderApp({ seed: device => addDish(device, { tagNames: createTagNames(15) }) })

    await pressControl('Any tag')
    await enterText('Find a tag', 'Bread')

    expect(screen.getByText(/^No tag matches/)).toBeOnTheScreen()
  })

  test('finds a tag to filter by among many', async () => {
    await renderApp({ seed: device => addDish(device, { tagNames: [...createTagNames(14), 'パン'] }) })

    await pressControl('Any tag')
    await enterText('Find a tag', 'ぱん')

    expect(screen.getAllByRole('radio').map(option => option.props.accessibilityLabel)).toEqual(['Any tag', '#パン'])
  })

  test('offers to show all dishes when the filters match none', async () => {
    const device = await renderApp({ seed: seedDishes })
    const [tofuTag] = await device.tagRepository.listTags()
    await act(() => device.journalStore.setFilter({ minRating: 5, tagId: tofuTag.id }))

    await pressControl('Show all dishes')

    await expectVisibleDishes(['Mapo tofu', 'Miso soup', 'Lasagna'])
  })

  test('shows a placeholder in the row of a dish whose media files are missing', async () => {
    await renderApp({
      seed: async device => {
        await addDish(device, { media: [await createMediaItem(device)] })
        await device.services.fileStorage.deleteDirectory('.')
      },
    })

    expect(await screen.findByTestId('thumbnail-placeholder')).toBeOnTheScreen()
  })

  test('opens with every dish after a retry when the database fails to open', async () => {
    const device = await createTestDevice()
    await addDish(device)
    await device.stop()
    const openSqlConnection = jest
      .fn(device.services.openSqlConnection)
      .mockRejectedValueOnce(new Error('disk I/O error'))
    await renderApp({ services: { ...device.services, openSqlConnection } })
    expect(screen.getByText('Can’t open your journal')).toBeVisible()

    await pressControl('Try again')

    await expectVisibleDishes(['Curry'])
  })
})

describe('the Tags screen', () => {
  async function openTags() {
    await pressControl('Settings', 'tab')
    await pressControl(/^Tags/)
  }

  async function returnToJournal() {
    await pressControl('Back')
    await pressControl('Journal', 'tab')
  }

  beforeEach(async () => {
    await renderApp({ seed: seedDishes })
    await openTags()
  })

  test('opens the Journal filtered by the pressed tag', async () => {
    await pressControl('Tofu, 2 dishes')

    await expectVisibleDishes(['Mapo tofu', 'Miso soup'])
  })

  test('renames a tag', async () => {
    await pressControl('Rename Spicy')
    await enterText('Tag name', ' #Hot ')
    await pressControl('Save')

    expect(await screen.findByRole('button', { name: 'Hot, 1 dish' })).toBeOnTheScreen()
  })

  test.each([
    ['　', 'Enter a tag name.'],
    ['a'.repeat(31), 'A tag can have up to 30 characters.'],
  ])('refuses the name %j inline', async (name, expectedMessage) => {
    await pressControl('Rename Spicy')
    await enterText('Tag name', name)
    await pressControl('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
  })

  test('moves the Journal filter to the tag that its tag was merged with', async () => {
    await pressControl('Spicy, 1 dish')
    await openTags()

    await pressControl('Rename Spicy')
    await enterText('Tag name', 'tofu')
    await pressControl('Merge tags')
    await returnToJournal()

    expect(await screen.findByRole('button', { name: 'Remove filter: #Tofu' })).toBeOnTheScreen()
    await expectVisibleDishes(['Mapo tofu', 'Miso soup'])
  })

  test('clears the Journal filter when its tag is deleted, and keeps the dishes', async () => {
    await pressControl('Spicy, 1 dish')
    await openTags()

    await pressControl('Delete Spicy')
    await pressControl('Delete tag')
    await returnToJournal()

    await expectVisibleDishes(['Mapo tofu', 'Miso soup', 'Lasagna'])
  })
})
