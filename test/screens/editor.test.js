import { screen } from '@testing-library/react-native'

import { listDishNames } from '../support/builders'
import { enterText, pressControl, renderApp } from '../support/renderApp'

test('acceptance: name required', async () => {
  const device = await renderApp()
  await pressControl('New dish')
  await enterText('Dish name', '   ')
  await pressControl('Save')
  expect(await screen.findByText('Enter a dish name.')).toBeVisible()
  expect(await listDishNames(device)).toEqual([])
})
