import { act, screen } from '@testing-library/react-native'

import { ERROR_ATTEMPT_COUNT, MAX_RETRY_DELAY_MS } from '../../app/domain/retry'
import { DAY_MS } from '../../functions/durations'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, createMediaItem } from '../support/builders'
import { enterText, expectVisibleDishes, pressControl } from '../support/renderApp'
import { renderSignedInApp } from '../support/renderSignedInApp'
import { syncDevices } from '../support/syncHelpers'

test('acceptance: offline creation is pending until the network returns, then its photo is uploaded', async () => {
  const { device } = await renderSignedInApp()
  const { connectivity, mediaPicker } = device.services
  await act(() => connectivity.setOnline(false))
  await pressControl('New dish')
  await enterText('Dish name', 'Gyoza')
  mediaPicker.queueSelection([{}])
  await pressControl('Add a photo or video')
  await pressControl('Choose from library')
  await pressControl('Save')
  await screen.findByRole('heading', { name: 'Gyoza' })
  await pressControl('Back')
  expect(await screen.findByRole('button', { name: 'Pending 1' })).toBeOnTheScreen()

  await act(() => connectivity.setOnline(true))

  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen()
  const { id } = device.journalStore.list.dishes.find(dish => dish.name === 'Gyoza')
  expect(await device.dishRepository.getDish(id)).toMatchObject({ media: [{ uploadState: 'uploaded' }] })
})

test('"Sync now" brings the dishes of another phone', async () => {
  const { otherDevice } = await renderSignedInApp()
  await addDish(otherDevice, { name: 'Gyoza' })
  await syncDevices(otherDevice)

  await pressControl('Synced')
  await pressControl('Sync now')
  await screen.findByText('Sync finished')
  await pressControl('Back')

  await expectVisibleDishes(['Curry', 'Gyoza'])
})

test('an unreachable backend shows the error state and its cause', async () => {
  const { device, network } = await renderSignedInApp()
  network.failRequests(ALL_REQUESTS)

  await act(() => device.services.appLifecycle.emit('foreground'))
  await pressControl('Sync error')

  expect(screen.getByText(/Can’t connect/)).toBeOnTheScreen()
})

test('a dish is marked after five failed attempts', async () => {
  const { device, network } = await renderSignedInApp()
  network.failRequests('pushRecords', 'refused')
  await act(() => addDish(device, { name: 'Gyoza' }))

  for (let attemptCount = 0; attemptCount < ERROR_ATTEMPT_COUNT; attemptCount++) {
    await act(() => device.services.clock.advanceTime(MAX_RETRY_DELAY_MS))
  }

  expect(await screen.findByRole('button', { name: /^Gyoza.*Couldn’t sync/ })).toBeOnTheScreen()
})

test.each([
  [1, /^Last synced yesterday at 7:24\sPM$/],
  [2, /^Last synced Jan 8, 2027 at 7:24\sPM$/],
])('after %i days offline, Account shows when it last synced', async (dayCount, expectedText) => {
  const { device } = await renderSignedInApp()
  await act(() => device.services.connectivity.setOnline(false))

  await act(() => device.services.clock.advanceTime(dayCount * DAY_MS))
  await pressControl('Offline')

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('a long sync shows its progress and leaves the journal usable', async () => {
  const { device, network } = await renderSignedInApp()
  const media = [await createMediaItem(device), await createMediaItem(device)]
  await act(() => addDish(device, { name: 'Gyoza', media }))
  network.delayReplies('upload')

  await pressControl('Pending 1')
  await pressControl('Sync now')

  expect(await screen.findByRole('progressbar', { name: 'Sending photos and videos: 0 of 2' })).toBeOnTheScreen()
  await pressControl('Back')
  await expectVisibleDishes(['Curry', 'Gyoza'])
})

describe('a sign-out during a long sync', () => {
  beforeEach(async () => {
    const { device, network } = await renderSignedInApp()
    const media = [await createMediaItem(device), await createMediaItem(device)]
    await act(() => addDish(device, { name: 'Gyoza', media }))
    network.delayReplies('upload')
    await pressControl('Pending 1')
    await pressControl('Sign out')
  })

  test('says that a change is not in the account yet', async () => {
    expect(await screen.findByText(/^1 change isn’t in your account yet/)).toBeOnTheScreen()
  })

  test('shows the progress of the uploads that removing the copy waits for', async () => {
    await pressControl('Remove it from this phone')

    expect(await screen.findByRole('progressbar', { name: 'Signing out…' })).toBeOnTheScreen()
  })
})

test('a photo that fails to download shows a placeholder, and loads on retry', async () => {
  const { network } = await renderSignedInApp()
  network.failRequests('download')
  await pressControl(/^Curry/)
  expect(await screen.findByText('Couldn’t download this photo')).toBeOnTheScreen()

  network.clearFaults()
  await pressControl('Try again')

  expect(await screen.findByTestId('full-photo')).toBeOnTheScreen()
})
