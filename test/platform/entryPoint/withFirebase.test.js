import { screen } from '@testing-library/react-native'

import { launchEntryPoint } from './launchEntryPoint'

test('index.js opens the Journal signed out and sends no request when it has Firebase settings', async () => {
  global.fetch = jest.fn()
  global.XMLHttpRequest = jest.fn()

  const { cloud } = await launchEntryPoint({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-okawari',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'demo-api-key',
    EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: '',
  })

  expect(await screen.findByText('No dishes yet')).toBeOnTheScreen()
  expect(await new Promise(resolve => cloud.auth.subscribe(resolve))).toBeNull()
  expect(fetch).not.toHaveBeenCalled()
  expect(XMLHttpRequest).not.toHaveBeenCalled()
})
