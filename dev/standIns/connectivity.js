/** A `Connectivity` over the browser's online state. NetInfo ignores the `online` and `offline` events in Chromium. */
export const connectivity = {
  isConnected: async () => navigator.onLine,

  subscribe(listener) {
    const subscription = new AbortController()
    window.addEventListener('online', () => listener(true), { signal: subscription.signal })
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal })
    return () => subscription.abort()
  },
}
