import { act } from '@testing-library/react-native'

import { addDish, createMediaItem } from './builders'
import { renderApp } from './renderApp'
import { createSyncedPair, syncDevices, waitUntilIdle } from './syncHelpers'

/** Renders the app on the second device of an account. It has pulled "Curry", whose photo is only in the cloud. */
export async function renderSignedInApp() {
  const { backend, deviceA: otherDevice, deviceB, uid } = await createSyncedPair()
  await addDish(otherDevice, { name: 'Curry', media: [await createMediaItem(otherDevice)] })
  await syncDevices(otherDevice, deviceB)
  await deviceB.stop()
  const device = await renderApp({ services: deviceB.services })
  await act(() => waitUntilIdle(device))
  return { backend, device, otherDevice, uid, network: device.services.cloud.network }
}
