import { act, screen, waitFor } from '@testing-library/react-native'

import { MAX_BLOCK_LINE_COUNT } from '../../app/domain/textBlocks'
import { addDish, editDish, listDishNames } from '../support/builders'
import { listStoredMediaFiles } from '../support/deviceFiles'
import { enterText, expectVisibleDishes, pressControl } from '../support/renderApp'
import { DISH_ID, renderDishDetail } from '../support/renderDishDetail'
import { renderSignedInApp } from '../support/renderSignedInApp'
import { syncDevices } from '../support/syncHelpers'

describe('Dish detail', () => {
  test('shows the date, stars and selectable notes', async () => {
    await renderDishDetail({ rating: 4, notes: 'Next time: less salt.' })

    expect(screen.getByText('Friday, January 8, 2027')).toBeVisible()
    expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible()
    expect(screen.getByText('Next time: less salt.')).toHaveProp('selectable', true)
  })

  test('splits notes of several hundred lines across text views', async () => {
    await renderDishDetail({ notes: `${'salt\n'.repeat(6 * MAX_BLOCK_LINE_COUNT)}Last line` })

    expect(screen.getByText('Last line')).toBeVisible()
  })

  test('shows a link readably, and opens the stored URL', async () => {
    const url = 'https://www.example.jp/%E3%83%AC%E3%82%B7%E3%83%94'
    const device = await renderDishDetail({ linkUrls: [url] })

    await pressControl('example.jp/レシピ', 'link')

    expect(device.services.linking.openedUrls).toEqual([url])
  })

  test('reports a link that cannot be opened', async () => {
    const device = await renderDishDetail({ linkUrls: ['https://example.com'] })
    jest.spyOn(device.services.linking, 'openUrl').mockRejectedValue(new Error('No activity handles the intent'))

    await pressControl('example.com', 'link')

    expect(await screen.findByText(/^Couldn’t open the link/)).toBeOnTheScreen()
  })

  test('opens the Journal filtered by a tag', async () => {
    await renderDishDetail({ tagNames: ['Spicy'], seed: device => addDish(device, { name: 'Toast' }) })

    await pressControl('#Spicy')

    await expectVisibleDishes(['Curry'])
  })
})

describe('deleting a dish', () => {
  test('acceptance: delete removes a dish from the Journal and Search, and its photos from storage', async () => {
    const device = await renderDishDetail({
      mediaKinds: ['photo', 'photo'],
      seed: seedDevice => addDish(seedDevice, { name: 'Curry udon' }),
    })
    expect(await listStoredMediaFiles(device.services)).toHaveLength(4)

    await pressControl('Delete')
    await pressControl('Delete dish')

    await screen.findByText('Dish deleted')
    expect(await listStoredMediaFiles(device.services)).toEqual([])
    await expectVisibleDishes(['Curry udon'])
    await pressControl('Search', 'tab')
    await enterText('Search dishes', 'curry')
    await expectVisibleDishes(['Curry udon'])
  })

  test('keeps the dish when the confirmation is cancelled', async () => {
    const device = await renderDishDetail()

    await pressControl('Delete')
    await pressControl('Cancel')

    expect(screen.getByRole('heading', { name: 'Curry' })).toBeVisible()
    expect(await listDishNames(device)).toEqual(['Curry'])
  })

  test('reports a failure and keeps the dish', async () => {
    const device = await renderDishDetail()
    jest.spyOn(device.dishRepository, 'deleteDish').mockRejectedValue(new Error('disk I/O error'))

    await pressControl('Delete')
    await pressControl('Delete dish')

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen()
    await expectVisibleDishes(['Curry'])
  })

  test('reports that a pull deleted the open dish', async () => {
    const { device, otherDevice } = await renderSignedInApp()
    await pressControl(/^Curry/)
    await screen.findByRole('heading', { name: 'Curry' })

    await otherDevice.dishRepository.deleteDish(otherDevice.journalStore.list.dishes[0].id)
    await act(() => syncDevices(otherDevice, device))

    expect(await screen.findByText('This dish was deleted')).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull()
  })
})

describe('dish history', () => {
  async function seedEarlierEntries(device) {
    await addDish(device, { name: 'ＣＵＲＲＹ', cookedOn: '2026-11-14', rating: 3, notes: 'Too salty.' })
    await addDish(device, { name: 'curry', cookedOn: '2025-03-01' })
    await addDish(device, { name: 'Curry udon', cookedOn: '2026-12-01' })
  }

  test.each([
    ['en', 'Cooked 3 times', 'Nov 14, 2026, 3 stars'],
    ['ja', '3回作りました', '2026年11月14日, 星3つ'],
  ])('in %s, counts the entries of a dish and opens another one', async (language, heading, entryLabel) => {
    await renderDishDetail({ language, seed: seedEarlierEntries })
    expect(await screen.findByRole('heading', { name: heading })).toBeVisible()

    await pressControl(entryLabel)

    expect(await screen.findByText('Too salty.')).toBeVisible()
  })

  test('disappears when the entry is renamed to a new dish', async () => {
    const device = await renderDishDetail({ seed: seedEarlierEntries })
    await screen.findByText('Cooked 3 times')

    await act(() => editDish(device, DISH_ID, { name: 'Stew' }))

    await waitFor(() => expect(screen.queryByText(/^Cooked/)).toBeNull())
  })
})
