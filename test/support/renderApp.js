import { act, fireEvent, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native'

import App from '../../App'
import { FakePager } from '../fakes/FakePager'
import { registerCleanup } from './cleanup'
import { launchDevice } from './testDevice'
import { createTestServices } from './testServices'

/**
 * Renders the whole app and resolves to its `RootStore` once the launch has succeeded or failed.
 * @param {object} [options] Those of `createTestServices`, and:
 * @param {(device: object) => Promise<unknown>} [options.seed] Runs in an earlier launch on the same phone.
 * @param {object} [options.services] The services of an existing phone.
 */
export async function renderApp({ seed, services: existingServices, ...overrides } = {}) {
  const services = existingServices ?? createTestServices(overrides)
  if (seed) {
    const seedDevice = await launchDevice(services)
    await seed(seedDevice)
    await seedDevice.stop()
  }
  const view = await renderAsync(<App services={{ Pager: FakePager, ...services }} />)
  const { rootStore } = view.UNSAFE_root.find(node => 'rootStore' in node.props).props
  registerCleanup(() => closeApp(view, rootStore))
  await waitFor(() => expect(rootStore.status).not.toBe('loading'))
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0))
  return rootStore
}

async function closeApp(view, rootStore) {
  await view.unmountAsync()
  await rootStore.stop()
}

/** Ends the running app, and launches it again on the same phone. */
export async function relaunchApp(device) {
  await closeApp(screen, device)
  return renderApp({ services: device.services })
}

/** Waits for the control with this screen reader label, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  // The handler's promise is not returned, so that a test can inspect the screen while the action is in progress.
  await act(async () => {
    fireEvent.press(control)
  })
}

/** Replaces the text of the input with this screen reader label, and resolves to the input. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label)
  await fireEventAsync.changeText(input, text)
  return input
}

/** Returns the dish name of each visible row. FlashList recycles rows, so their order in the tree means nothing. */
function getVisibleDishNames() {
  return screen
    .queryAllByTestId('dish-row')
    .map(row => row.props.accessibilityLabel.split(', ')[0])
    .sort()
}

/** Waits until the visible rows are those of `expectedNames`, in any order. */
export function expectVisibleDishes(expectedNames) {
  return waitFor(() => expect(getVisibleDishNames()).toEqual([...expectedNames].sort()))
}
