import { act, screen } from '@testing-library/react-native'

import { addDish } from '../support/builders'
import { pressControl, relaunchApp, renderApp } from '../support/renderApp'

async function selectJapanese() {
  await pressControl('Settings', 'tab')
  await pressControl(/^Language/)
  await pressControl('日本語', 'radio')
}

test('acceptance: language switch changes labels and dates at once', async () => {
  await renderApp({ seed: addDish })
  expect(await screen.findByText('Fri, Jan 8')).toBeOnTheScreen()

  await selectJapanese()

  expect(screen.getByRole('button', { name: '言語, 日本語' })).toBeOnTheScreen()
  await pressControl('記録', 'tab')
  expect(screen.getByText('1月8日(金)')).toBeOnTheScreen()
  expect(screen.getByText('2027年1月')).toBeOnTheScreen()
})

test('keeps the chosen language after a restart', async () => {
  const device = await renderApp()
  await selectJapanese()

  await relaunchApp(device)

  expect(screen.getByText('まだ記録がありません')).toBeVisible()
})

test('follows a change of the system language on return to the foreground', async () => {
  const { services } = await renderApp()

  services.localization.getLocales = () => [{ languageCode: 'ja', regionCode: 'JP' }]
  await act(() => services.appLifecycle.emit('foreground'))

  expect(screen.getByText('まだ記録がありません')).toBeVisible()
})

test('the privacy statement says that cloud data is not end-to-end encrypted', async () => {
  await renderApp()

  await pressControl('Settings', 'tab')
  await pressControl('Privacy')

  expect(screen.getByText(/not end-to-end encrypted/)).toBeVisible()
})
