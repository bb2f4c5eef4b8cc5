import NetInfo from '@react-native-community/netinfo'

// `isConnected` is null while the system does not know. A request is then worth attempting.
const isConnectedState = state => state.isConnected !== false

/** @returns {import('../services/deviceServices').Connectivity} */
export function createConnectivity() {
  // On iOS, NetInfo would otherwise poll a Google address from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    isConnected: async () => isConnectedState(await NetInfo.fetch()),

    subscribe(listener) {
      let wasConnected = null
      // NetInfo also reports other changes, such as signal strength.
      return NetInfo.addEventListener(state => {
        const isConnected = isConnectedState(state)
        if (isConnected === wasConnected) return
        wasConnected = isConnected
        listener(isConnected)
      })
    },
  }
}
