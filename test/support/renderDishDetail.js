import { screen } from '@testing-library/react-native'

import { addDish, createMediaItem } from './builders'
import { pressControl, renderApp } from './renderApp'

export const DISH_ID = '00000000-0000-4000-8000-000000000001'

function createMediaItems(device, mediaKinds) {
  return Promise.all(mediaKinds.map(kind => createMediaItem(device, { kind })))
}

/** Launches the app and opens today's Curry. `seed` runs after that dish is stored, and receives it. */
export async function renderDishDetail({ mediaKinds = [], language, seed, ...overrides } = {}) {
  const device = await renderApp({
    language,
    async seed(seedDevice) {
      const media = await createMediaItems(seedDevice, mediaKinds)
      const dish = await addDish(seedDevice, { id: DISH_ID, media, ...overrides })
      await seed?.(seedDevice, dish)
    },
  })
  await pressControl(/^Curry, (Fri, Jan 8|1月8日)/)
  await screen.findByRole('heading', { name: 'Curry' })
  return device
}
