import { act, fireEventAsync, screen, within } from '@testing-library/react-native'
import { StatusBar } from 'expo-status-bar'

import { getMediaPath, MEDIA_VARIANTS } from '../../app/domain/mediaPaths'
import { editDish } from '../support/builders'
import { pressControl } from '../support/renderApp'
import { DISH_ID, renderDishDetail } from '../support/renderDishDetail'
import { renderSignedInApp } from '../support/renderSignedInApp'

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

describe('the carousel', () => {
  test('loads only the current page and its neighbors', async () => {
    await renderDishDetail({ mediaKinds: Array(6).fill('photo') })

    await swipeToPage(3)

    const labels = screen.getAllByRole('button', { name: /^Photo/ }).map(page => page.props.accessibilityLabel)
    expect(labels).toEqual(['Photo 3 of 6', 'Photo 4 of 6', 'Photo 5 of 6'])
  })

  test('returns to the first page when an edit removes the current one', async () => {
    const device = await renderDishDetail({ mediaKinds: Array(4).fill('photo') })
    await swipeToPage(3)
    const { media } = await device.dishRepository.getDish(DISH_ID)

    await act(() => editDish(device, DISH_ID, { media: media.slice(0, 1) }))

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeVisible()
  })

  test.each([
    ['photo', 'The full photo isn’t on this phone'],
    ['video', 'The video isn’t on this phone'],
  ])('shows a placeholder for a %s whose files are missing', async (kind, expectedText) => {
    await renderDishDetail({
      mediaKinds: [kind],
      async seed({ services }, dish) {
        for (const variant of MEDIA_VARIANTS)
          await services.fileStorage.deleteFile(getMediaPath(dish.media[0], variant))
      },
    })

    expect(await screen.findByText(expectedText)).toBeVisible()
  })

  test('shows a placeholder for a photo that cannot be decoded', async () => {
    await renderDishDetail({ mediaKinds: ['photo'] })

    await fireEventAsync(await screen.findByTestId('full-photo'), 'error', { nativeEvent: { error: 'Invalid JPEG' } })

    expect(screen.getByText('The full photo isn’t on this phone')).toBeVisible()
  })

  test('shows a placeholder for a video that cannot be decoded', async () => {
    await renderDishDetail({ mediaKinds: ['video'] })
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
    await renderDishDetail({ mediaKinds: ['video', 'photo'] })
    const player = await playVideo()
    expect(player).toMatchObject({ playing: true, uri: expect.stringMatching(/\.mp4$/) })

    await hideVideo()

    expect(player.playing).toBe(false)
  })

  test('keeps the status bar light only while it is over a photo', async () => {
    await renderDishDetail({ mediaKinds: ['photo'] })
    await scrollToOffset(100)
    expect(isStatusBarLight()).toBe(true)

    await scrollToOffset(400)

    expect(isStatusBarLight()).toBe(false)
  })
})

describe('the photo viewer', () => {
  test('opens at the pressed photo and leaves out videos', async () => {
    await renderDishDetail({ mediaKinds: ['photo', 'video', 'photo'] })
    await swipeToPage(2)

    await pressControl('Photo 3 of 3')

    expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen()
  })

  test('closes when its dish is deleted', async () => {
    const device = await renderDishDetail({ mediaKinds: ['photo'] })
    await pressControl('Photo 1 of 1')
    await screen.findByRole('img', { name: 'Photo 1 of 1' })

    await act(() => device.dishRepository.deleteDish(DISH_ID))

    expect(await screen.findByText('This dish was deleted')).toBeVisible()
  })
})

describe('a photo from another phone', () => {
  test('shows the thumbnail while the full photo downloads', async () => {
    const { network } = await renderSignedInApp()
    await screen.findByTestId('thumbnail-image')
    const { releaseReplies } = network.delayReplies('download')

    await pressControl(/^Curry/)
    const page = within(await screen.findByRole('button', { name: 'Photo 1 of 1' }))

    expect(await page.findByTestId('thumbnail-image')).toBeVisible()
    expect(page.queryByTestId('full-photo')).toBeNull()
    releaseReplies()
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
})
