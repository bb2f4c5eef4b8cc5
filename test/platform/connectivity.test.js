import { DeviceEventEmitter, NativeModules } from 'react-native'

import { createConnectivity } from '../../app/platform/connectivity'

// The library's JavaScript runs over the preset's native module, which here, as on iOS, reports no reachability.
beforeAll(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true })
})

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
}

test('sends no reachability request', async () => {
  global.fetch = jest.fn(() => new Promise(() => {}))

  expect(await createConnectivity().isConnected()).toBe(true)

  expect(fetch).not.toHaveBeenCalled()
})

test('reports only changes of isConnected, and an unknown state as connected', async () => {
  const connectivity = createConnectivity()
  await connectivity.isConnected()
  const listener = jest.fn()
  const unsubscribe = connectivity.subscribe(listener)

  emitNetworkState({ type: 'cellular', isConnected: true })
  emitNetworkState({ type: 'none', isConnected: false })
  emitNetworkState({ type: 'unknown', isConnected: null })
  unsubscribe()
  emitNetworkState({ type: 'none', isConnected: false })

  expect(listener.mock.calls).toEqual([[true], [false], [true]])
})
