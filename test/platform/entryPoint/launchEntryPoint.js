import { renderAsync } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }))
jest.mock('expo-crypto', () => require('node:crypto'))
jest.mock('expo-image-manipulator', () => require('../mocks/imageManipulator'))
jest.mock('expo-notifications', () => require('../mocks/notifications'))
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }))
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: () => require('../../fakes/sqlConnection').openNodeSqlConnection(':memory:'),
}))
jest.mock('react-native-blob-util', () => ({ default: { ios: { excludeFromBackupKey: async () => {} } } }))
jest.mock('react-native-compressor', () => ({ Video: {} }))

// The app's modules load inside the test, which takes long when Babel's cache is empty.
jest.setTimeout(300_000)

/**
 * Runs index.js with `environment`, renders the component that it registers, and resolves to its `Services`. A module
 * runs once in a test file, so each launch has a file of its own.
 */
export async function launchEntryPoint(environment) {
  Object.assign(process.env, environment)
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  require('../../../index')
  const [, getRootComponent] = registerComponent.mock.lastCall
  const RootComponent = getRootComponent()
  const view = await renderAsync(<RootComponent />)
  return view.UNSAFE_root.find(node => 'services' in node.props).props.services
}
