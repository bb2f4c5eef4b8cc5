import { AppState } from 'react-native'

import { systemServices } from '../../app/platform/systemServices'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }))

afterEach(jest.useRealTimers)

test('reports foreground and background, and ignores the inactive state', () => {
  const listener = jest.fn()
  systemServices.appLifecycle.subscribe(listener)
  const [, emitAppState] = AppState.addEventListener.mock.lastCall

  for (const state of ['inactive', 'background', 'active']) emitAppState(state)

  expect(listener.mock.calls).toEqual([['background'], ['foreground']])
})

test('runs only the timers that are not cancelled', () => {
  jest.useFakeTimers()
  const firedTimers = []
  systemServices.clock.startTimer(() => firedTimers.push('first'), 1_000)
  const cancelTimer = systemServices.clock.startTimer(() => firedTimers.push('second'), 1_000)

  cancelTimer()
  jest.advanceTimersByTime(1_000)

  expect(firedTimers).toEqual(['first'])
})
