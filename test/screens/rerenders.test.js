import { act, screen } from '@testing-library/react-native'

import { AUTOSAVE_DELAY_MS } from '../../app/store/editor/DraftAutosave'
import { addDish, createMediaItem, editDish } from '../support/builders'
import { enterText, expectVisibleDishes, pressControl, renderApp } from '../support/renderApp'

const DISH_NAMES = ['Curry', 'Ramen', 'Toast']

let device

async function seedDishes(seedDevice) {
  for (const name of DISH_NAMES) {
    const media = [await createMediaItem(seedDevice)]
    await addDish(seedDevice, { id: name, name, tagNames: [name], linkUrls: ['https://example.com'], media })
  }
}

/** Reads queue behind one mutex, so this resolves after every query that the screens have started. */
function waitForQueries() {
  return act(() => device.database.read(() => {}))
}

function listNativeViews() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
}

/** Resolves to the label or test id of each native view, on any screen, that received new props during `action`. */
async function listRerenderedViews(action) {
  await waitForQueries()
  const previousProps = new Set(listNativeViews().map(view => view.props))
  await action()
  await waitForQueries()
  return listNativeViews()
    .filter(({ props }) => !previousProps.has(props))
    .flatMap(({ props }) => props.accessibilityLabel || props['aria-label'] || props.testID || [])
}

beforeEach(async () => {
  device = await renderApp({ seed: seedDishes })
  await expectVisibleDishes(DISH_NAMES)
})

test.each(['Dish name', 'Notes', 'Add a link'])('a keystroke in %s and its autosave re-render no list', async label => {
  await pressControl(/^Curry/)
  await pressControl('Edit')
  await screen.findByRole('button', { name: 'Add tag Ramen' })
  await screen.findByTestId('thumbnail-image')
  await enterText(label, 'a')

  const viewNames = await listRerenderedViews(async () => {
    await enterText(label, 'ab')
    await act(() => device.services.clock.advanceTime(AUTOSAVE_DELAY_MS))
  })

  expect(viewNames).toEqual([label])
})

test.each([
  ['an edit', () => editDish(device, 'Ramen', { rating: 5 })],
  [
    'a renamed tag',
    async () => device.tagStore.renameTag((await device.dishRepository.getDish('Ramen')).tags[0].id, 'Soup'),
  ],
])('%s of one dish re-renders one Journal row', async (_, changeDish) => {
  const viewNames = await listRerenderedViews(() => act(changeDish))

  const rowNames = viewNames.map(name => name.split(', ')[0]).filter(name => DISH_NAMES.includes(name))
  expect(rowNames).toEqual(['Ramen'])
})
