import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native'
import { StatusBar } from 'expo-status-bar'

import { getMediaPath, MEDIA_VARIANTS } from '../../app/domain/mediaPaths'
import { MAX_BLOCK_LINE_COUNT } from '../../app/domain/textBlocks'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import { listStoredMediaFiles } from '../support/deviceFiles'
import { enterText, expectVisibleDishes, pressControl, renderApp } from '../support/renderApp'
import { renderSignedInApp } from '../support/renderSignedInApp'
import { syncDevices } from '../support/syncHelpers'

const DISH_ID = '00000000-0000-4000-8000-000000000001'

function createMediaItems(device, mediaKinds) {
  return Promise.all(mediaKinds.map(kind => createMediaItem(device, { kind })))
}

/** Launches the app and opens today's Curry. `seed` runs after that dish is stored, and receives it. */
async function openDishDetail({ mediaKinds = [], language, seed, ...overrides } = {}) {
  const device = await renderApp({
    language,
    async seed(seedDevice) {
      const media = await createMediaItems(seedDevice, mediaKinds)
      const dish = await addDish(seedDevice, { id: DISH_ID, media, ...overrides })
      await seed?.(seedDevice, dish)
    },
  })
  await pressControl(/^Curry, (Fri, Jan 8|1月8日)/)
  await screen.findByRole('heading', { name: 'Curry' })
  return device
}

function swipeToPage(position) {
  return fireEventAsync(screen.getByTestId('media-pager'), 'pageSelected', { nativeEvent: { position } })
}

async function scrollToOffset(y) {
  await fireEventAsync(screen.getByTestId('media-pager'), 'layout', { nativeEvent: { layout: { height: 390 } } })
  await fireEventAsync.scroll(screen.getByTestId('dish-detail'), { nativeEvent: { contentOffset: { y } } })
}

async function playVideo() {
  await pressControl(/^Play video/)
  return screen.getByTestId('inline-video').props.player
}

function isStatusBarLight() {
  return screen.UNSAFE_getAllByType(StatusBar).some(statusBar => statusBar.props.style === 'light')
}

describe('Dish detail', () => {
  test('shows the date, stars and selectable notes', async () => {
    await openDishDetail({ rating: 4, notes: 'Next time: less salt.' })

    expect(screen.getByText('Friday, January 8, 2027')).toBeVisible()
    expect(screen.getByRole('img', { name: '4 stars' })).toBeVisible()
    expect(screen.getByText('Next time: less salt.')).toHaveProp('selectable', true)
  })

  test('splits notes of several hundred lines across text views', async () => {
    await openDishDetail({ notes: `${'salt\n'.repeat(6 * MAX_BLOCK_LINE_COUNT)}Last line` })

    expect(screen.getByText('Last line')).toBeVisible()
  })

  test('shows a link readably, and opens the stored URL', async () => {
    const url = 'https://www.example.jp/%E3%83%AC%E3%82%B7%E3%83%94'
    const device = await openDishDetail({ linkUrls: [url] })

    await pressControl('example.jp/レシピ', 'link')

    expect(device.services.linking.openedUrls).toEqual([url])
  })

  test('reports a link that cannot be opened', async () => {
    const device = await openDishDetail({ linkUrls: ['https://example.com'] })
    jest.spyOn(device.services.linking, 'openUrl').mockRejectedValue(new Error('No activity handles the intent'))

    await pressControl('example.com', 'link')

    expect(await screen.findByText(/^Couldn’t open the link/)).toBeOnTheScreen()
  })

  test('opens the Journal filtered by a tag', async () => {
    await openDishDetail({ tagNames: ['Spicy'], seed: device => addDish(device, { name: 'Toast' }) })

    await pressControl('#Spicy')

    await expectVisibleDishes(['Curry'])
  })

  test('keeps the status bar light only while it is over a photo', async () => {
    await openDishDetail({ mediaKinds: ['photo'] })
    await scrollToOffset(100)
    expect(isStatusBarLight()).toBe(true)

    await scrollToOffset(400)

    expect(isStatusBarLight()).toBe(false)
  })
})

describe('deleting a dish', () => {
  test('acceptance: delete removes a dish from the Journal and Search, and its photos from storage', async () => {
    const device = await openDishDetail({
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
    const device = await openDishDetail()

    await pressControl('Delete')
    await pressControl('Cancel')

    expect(screen.getByRole('heading', { name: 'Curry' })).toBeVisible()
    expect(await listDishNames(device)).toEqual(['Curry'])
  })

  test('reports a failure and keeps the dish', async () => {
    const device = await openDishDetail()
    jest.spyOn(device.dishRepository, 'deleteDish').mockRejectedValue(new Error('disk I/O error'))

    await pressControl('Delete')
    await pressControl('Delete dish')

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen()
    await expectVisibleDishes(['Curry'])
  })
})

describe('the carousel', () => {
  test('loads only the current page and its neighbors', async () => {
    await openDishDetail({ mediaKinds: Array(6).fill('photo') })

    await swipeToPage(3)

    const labels = screen.getAllByRole('button', { name: /^Photo/ }).map(page => page.props.accessibilityLabel)
    expect(labels).toEqual(['Photo 3 of 6', 'Photo 4 of 6', 'Photo 5 of 6'])
  })

  test('returns to the first page when an edit removes the current one', async () => {
    const device = await openDishDetail({ mediaKinds: Array(4).fill('photo') })
    await swipeToPage(3)
    const { media } = await device.dishRepository.getDish(DISH_ID)

    await act(() => editDish(device, DISH_ID, { media: media.slice(0, 1) }))

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeVisible()
  })

  test.each([
    ['photo', 'The full photo isn’t on this phone'],
    ['video', 'The video isn’t on this phone'],
  ])('shows a placeholder for a %s whose files are missing', async (kind, expectedText) => {
    await openDishDetail({
      mediaKinds: [kind],
      async seed({ services }, dish) {
        for (const variant of MEDIA_VARIANTS)
          await services.fileStorage.deleteFile(getMediaPath(dish.media[0], variant))
      },
    })

    expect(await screen.findByText(expectedText)).toBeVisible()
  })

  test('shows a placeholder for a photo that cannot be decoded', async () => {
    await openDishDetail({ mediaKinds: ['photo'] })

    await fireEventAsync(await screen.findByTestId('full-photo'), 'error', { nativeEvent: { error: 'Invalid JPEG' } })

    expect(screen.getByText('The full photo isn’t on this phone')).toBeVisible()
  })

  test('shows a placeholder for a video that cannot be decoded', async () => {
    await openDishDetail({ mediaKinds: ['video'] })
    const player = await playVideo()

    await act(() => player.events.statusChange.emit({ status: 'error' }))

    expect(screen.getByText('The video isn’t on this phone')).toBeVisible()
  })

  test.each([
    ['another page is selected', () => swipeToPage(1)],
    ['it scrolls away', () => scrollToOffset(400)],
    ['another screen covers it', () => pressControl('Edit')],
    ['the screen closes', () => pressControl('Back')],
  ])('stops a playing video when %s', async (_, hideVideo) => {
    await openDishDetail({ mediaKinds: ['video', 'photo'] })
    const player = await playVideo()
    expect(player).toMatchObject({ playing: true, uri: expect.stringMatching(/\.mp4$/) })

    await hideVideo()

    expect(player.playing).toBe(false)
  })
})

describe('the photo viewer', () => {
  test('opens at the pressed photo and leaves out videos', async () => {
    await openDishDetail({ mediaKinds: ['photo', 'video', 'photo'] })
    await swipeToPage(2)

    await pressControl('Photo 3 of 3')

    expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen()
  })

  test('closes when its dish is deleted', async () => {
    const device = await openDishDetail({ mediaKinds: ['photo'] })
    await pressControl('Photo 1 of 1')
    await screen.findByRole('img', { name: 'Photo 1 of 1' })

    await act(() => device.dishRepository.deleteDish(DISH_ID))

    expect(await screen.findByText('This dish was deleted')).toBeVisible()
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
    await openDishDetail({ language, seed: seedEarlierEntries })
    expect(await screen.findByRole('heading', { name: heading })).toBeVisible()

    await pressControl(entryLabel)

    expect(await screen.findByText('Too salty.')).toBeVisible()
  })

  test('disappears when the entry is renamed to a new dish', async () => {
    const device = await openDishDetail({ seed: seedEarlierEntries })
    await screen.findByText('Cooked 3 times')

    await act(() => editDish(device, DISH_ID, { name: 'Stew' }))

    await waitFor(() => expect(screen.queryByText(/^Cooked/)).toBeNull())
  })
})

describe('a dish from another phone', () => {
  test('shows the thumbnail while the full photo downloads', async () => {
    const { network } = await renderSignedInApp()
    await screen.findByTestId('thumbnail-image')
    let finishDownload
    const downloadGate = new Promise(resolve => (finishDownload = resolve))
    network.interceptRequests('download', handleRequest => downloadGate.then(handleRequest))

    await pressControl(/^Curry/)
    const page = within(await screen.findByRole('button', { name: 'Photo 1 of 1' }))

    expect(await page.findByTestId('thumbnail-image')).toBeVisible()
    expect(page.queryByTestId('full-photo')).toBeNull()
    finishDownload()
    expect(await page.findByTestId('full-photo')).toBeVisible()
  })

  test.each([
    ['the carousel', [/^Curry/]],
    ['the viewer', [/^Curry/, 'Photo 1 of 1']],
  ])('retries a failed download in %s', async (_, controlNames) => {
    const { network } = await renderSignedInApp()
    network.failRequests('download')
    for (const name of controlNames) await pressControl(name)
    await screen.findByText('Couldn’t download this photo')
    network.clearFaults()

    await pressControl('Try again')

    expect(await screen.findByTestId('full-photo')).toBeOnTheScreen()
  })

  test('says so when a pull deletes the open dish', async () => {
    const { device, otherDevice } = await renderSignedInApp()
    await pressControl(/^Curry/)
    await screen.findByRole('heading', { name: 'Curry' })

    await otherDevice.dishRepository.deleteDish(otherDevice.journalStore.list.dishes[0].id)
    await act(() => syncDevices(otherDevice, device))

    expect(await screen.findByText('This dish was deleted')).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull()
  })
})
