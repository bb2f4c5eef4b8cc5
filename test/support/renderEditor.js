import { screen } from '@testing-library/react-native'

import { addDish, createPhotos } from './builders'
import { pressControl, renderApp } from './renderApp'

export async function renderNewDishEditor(options) {
  const device = await renderApp(options)
  await pressControl('New dish')
  await screen.findByLabelText('Dish name')
  return device
}

export async function renderExistingDishEditor({ photoCount = 0, ...fields } = {}) {
  const seed = async seedDevice => {
    const media = await createPhotos(seedDevice, photoCount)
    await addDish(seedDevice, { ...fields, media })
  }
  const device = await renderApp({ seed })
  await pressControl(/^Curry/)
  await pressControl('Edit')
  await screen.findByLabelText('Dish name')
  return device
}

export async function pickFromLibrary(device, assetOptions) {
  device.services.mediaPicker.queueSelection(assetOptions)
  await pressControl('Add a photo or video')
  await pressControl('Choose from library')
}

/** Presses Save, waits for Dish detail, and resolves to the latest dish. */
export async function pressSave({ dishRepository }) {
  await pressControl('Save')
  await screen.findByRole('button', { name: 'Cook again' })
  const [{ id }] = await dishRepository.listDishes({}, { limit: 1 })
  return dishRepository.getDish(id)
}
