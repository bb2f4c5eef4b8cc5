import { format } from 'node:util'

import { configure } from '@testing-library/react-native'

configure({ asyncUtilTimeout: 15_000 })

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
jest.mock('expo-video', () => require('../fakes/expoVideo'))

// Jest lays nothing out, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  }
})

// The stores finish real database and file work on their own schedule, which React reports as an update outside act().
// Any other console error fails the test.
const consoleErrors = []
console.error = (...values) => {
  const message = format(...values)
  if (!message.includes('not wrapped in act(')) consoleErrors.push(message)
}

afterEach(() => {
  const messages = consoleErrors.splice(0)
  if (messages.length > 0) throw new Error(`Unexpected console.error: ${messages.join('\n')}`)
})

// Views have no native tags under Jest, about which Reanimated warns at each mount of a sortable list.
const printWarning = console.warn
console.warn = (...values) => {
  if (!format(...values).includes('animatedRef is not initialized')) printWarning(...values)
}
