import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { screen } from '@testing-library/react-native'

import { pressControl, relaunchApp } from '../support/renderApp'
import { pickFromLibrary, pressSave, renderExistingDishEditor, renderNewDishEditor } from '../support/renderEditor'

test.each([
  ['Take a photo', 'photo', 'Photo 1, Cover'],
  ['Record a video', 'video', 'Video 1, Cover, 0:12'],
])('"%s" adds a %s from the camera', async (actionName, kind, expectedTileName) => {
  const { mediaPicker } = (await renderNewDishEditor()).services
  mediaPicker.queueSelection([{ kind }])

  await pressControl('Add a photo or video')
  await pressControl(actionName)

  expect(await screen.findByRole('button', { name: expectedTileName })).toBeOnTheScreen()
  expect(mediaPicker.requests).toEqual([{ source: 'camera', kind }])
})

test('a compressing video shows its progress', async () => {
  const device = await renderNewDishEditor()
  device.services.mediaProcessor.pauseVideoCompression()

  await pickFromLibrary(device, [{ kind: 'video' }])

  expect(await screen.findByRole('progressbar', { name: 'Preparing Video 1' })).toHaveAccessibilityValue({ now: 50 })
})

test('a compressing photo is announced as progress', async () => {
  const device = await renderNewDishEditor()
  jest.spyOn(device.services.mediaProcessor, 'compressPhoto').mockReturnValue(new Promise(() => {}))

  await pickFromLibrary(device, [{}])

  expect(await screen.findByRole('progressbar', { name: 'Preparing Photo 1' })).toBeOnTheScreen()
})

test('each refused video is named with its limit', async () => {
  const device = await renderNewDishEditor()

  await pickFromLibrary(device, [
    { kind: 'video', durationSec: 61 },
    { kind: 'video', bytes: 201_000_000 },
  ])

  expect(await screen.findByText(/longer than 60 seconds.*larger than 200 MB/)).toBeVisible()
})

test('a 21st photo is refused with the limit', async () => {
  await renderExistingDishEditor({ photoCount: 20 })

  await pressControl('Add a photo or video')

  expect(await screen.findByText('A dish can have up to 20 photos and videos.')).toBeVisible()
})

test.each([
  ['Use as cover', 'Photo 3', [3, 1, 2]],
  ['Move earlier', 'Photo 3', [1, 3, 2]],
  ['Move later', 'Photo 1, Cover', [2, 1, 3]],
])('"%s" reorders without dragging', async (actionName, tileName, expectedByteCounts) => {
  const device = await renderExistingDishEditor()
  await pickFromLibrary(device, [{ content: '1' }, { content: '22' }, { content: '333' }])

  await pressControl(tileName)
  await pressControl(actionName)

  const { media } = await pressSave(device)
  expect(media.map(item => item.bytes)).toEqual(expectedByteCounts)
})

test('a denied camera is explained with a link to settings', async () => {
  const { services } = await renderNewDishEditor()
  services.mediaPicker.isCameraDenied = true

  await pressControl('Add a photo or video')
  await pressControl('Take a photo')

  expect(await screen.findByRole('alert', { name: /isn’t allowed to use your camera/ })).toBeVisible()
  await pressControl('Open settings')
  expect(services.linking.openSettingsCallCount).toBe(1)
})

test('a photo still shows after the app’s directory has moved', async () => {
  const device = await renderExistingDishEditor()
  const { fileStorage } = device.services
  await pickFromLibrary(device, [{ content: 'curry photo' }])
  await pressSave(device)
  const movedDirectory = path.join(fileStorage.rootDirectory, 'moved')

  fs.renameSync(fileStorage.storageDirectory, movedDirectory)
  fileStorage.storageDirectory = movedDirectory
  await relaunchApp(device)

  const [{ uri }] = (await screen.findByTestId('thumbnail-image')).props.source
  expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('curry photo')
})
