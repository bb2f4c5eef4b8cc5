import { screen } from '@testing-library/react-native'

import { createTestServices } from '../../support/testServices'
import { launchEntryPoint } from './launchEntryPoint'

test('index.js opens the Journal with every device service and no cloud when it has no Firebase settings', async () => {
  const services = await launchEntryPoint({ EXPO_PUBLIC_FIREBASE_PROJECT_ID: '', EXPO_PUBLIC_FIREBASE_API_KEY: '' })

  expect(await screen.findByText('No dishes yet')).toBeOnTheScreen()
  expect(Object.keys(services).sort()).toEqual([...Object.keys(createTestServices()), 'Pager'].sort())
  expect(services.cloud).toBeNull()
})
