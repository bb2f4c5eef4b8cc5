import { RootStore } from '../../app/store/RootStore'
import { registerCleanup } from './cleanup'
import { createTestServices } from './testServices'

/** Launches the app's core on `services`, and resolves to its `RootStore`. */
export async function launchDevice(services) {
  const device = new RootStore(services)
  registerCleanup(() => device.stop())
  await device.start()
  if (device.status === 'failed') throw device.launchError
  return device
}

/** Resolves to the `RootStore` of a fresh install. `options` are those of `createTestServices`. */
export function createTestDevice(options) {
  return launchDevice(createTestServices(options))
}

/** Ends `device` and resolves to a new launch on the same database, files and fakes. */
export async function restartDevice(device) {
  await device.stop()
  return launchDevice(device.services)
}
