import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native'
import { spy } from 'mobx'
import { DeviceEventEmitter, Platform } from 'react-native'

import { FakeClock } from '../fakes/FakeClock'
import { addDish, createMediaItem, listDishNames } from '../support/builders'
import { registerCleanup } from '../support/cleanup'
import { createLinkUrls, createTagNames } from '../support/editorHelpers'
import { enterText, expectVisibleDishes, pressControl, relaunchApp, renderApp } from '../support/renderApp'
import { fillDatabaseStorage } from '../support/storageLimit'
import { setTimeZone } from '../support/timeZone'

async function openNewDish(options) {
  const device = await renderApp(options)
  await pressControl('New dish')
  await screen.findByLabelText('Dish name')
  return device
}

async function openExistingDish({ photoCount = 0, ...fields } = {}) {
  const seed = async seedDevice => {
    const media = await Promise.all(Array.from({ length: photoCount }, () => createMediaItem(seedDevice)))
    await addDish(seedDevice, { ...fields, media })
  }
  const device = await renderApp({ seed })
  await pressControl(/^Curry/)
  await pressControl('Edit')
  await screen.findByLabelText('Dish name')
  return device
}

async function pickFromLibrary(device, assetOptions) {
  device.services.mediaPicker.queueSelection(assetOptions)
  await pressControl('Add a photo or video')
  await pressControl('Choose from library')
}

/** Presses Save, waits for Dish detail, and resolves to the latest dish. */
async function saveDish({ dishRepository }) {
  await pressControl('Save')
  await screen.findByRole('button', { name: 'Cook again' })
  const [{ id }] = await dishRepository.listDishes({}, { limit: 1 })
  return dishRepository.getDish(id)
}

async function submitText(label, text) {
  await fireEventAsync(await enterText(label, text), 'submitEditing')
}

const navigateBackNatively = Platform.select({
  ios: element => fireEventAsync(element, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
  android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
})

describe('a new dish', () => {
  test('acceptance: minimal entry gives one row dated today, with no stars and a placeholder', async () => {
    const device = await openNewDish()

    await enterText('Dish name', 'Curry')
    await saveDish(device)
    await pressControl('Back')

    await expectVisibleDishes(['Curry'])
    const row = screen.getByRole('button', { name: 'Curry, Fri, Jan 8, Not rated' })
    expect(within(row).getByTestId('thumbnail-placeholder')).toBeOnTheScreen()
  })

  test('acceptance: name required refuses a name of spaces with an inline error', async () => {
    const device = await openNewDish()

    await enterText('Dish name', '   ')
    await pressControl('Save')

    expect(await screen.findByRole('alert', { name: 'Enter a dish name.' })).toBeVisible()
    expect(await listDishNames(device)).toEqual([])
  })

  test('acceptance: tag reuse suggests Birthday for "bir" and creates no duplicate', async () => {
    const device = await openNewDish({ seed: seedDevice => addDish(seedDevice, { tagNames: ['Birthday'] }) })
    await enterText('Dish name', 'Cake')

    await enterText('Add a tag', 'bir')
    await pressControl('Add tag Birthday')
    await saveDish(device)

    expect(await device.tagRepository.listTags()).toMatchObject([{ name: 'Birthday', dishCount: 2 }])
  })

  test('is saved with every field', async () => {
    const device = await openNewDish()

    await enterText('Dish name', 'Curry')
    await pickFromLibrary(device, [{}, { kind: 'video' }])
    await pressControl('Yesterday', 'radio')
    await pressControl('4 stars', 'radio')
    await enterText('Notes', 'Less salt')
    await submitText('Add a tag', 'Weeknight')
    await submitText('Add a tag', 'Kids loved it')
    await submitText('Add a link', 'https://example.com/curry')

    expect(await saveDish(device)).toMatchObject({
      name: 'Curry',
      media: [{ kind: 'photo' }, { kind: 'video' }],
      cookedOn: '2027-01-07',
      rating: 4,
      notes: 'Less salt',
      tags: [{ name: 'Weeknight' }, { name: 'Kids loved it' }],
      links: [{ url: 'https://example.com/curry' }],
    })
  })

  test.each([
    ['00:30 in Tokyo', 'Asia/Tokyo', '2025-03-01T00:30:00+09:00'],
    ['23:30 in Los Angeles', 'America/Los_Angeles', '2025-03-01T23:30:00-08:00'],
  ])('logged on 1 March at %s is stored and shown as 1 March', async (_, timeZone, localTime) => {
    setTimeZone(timeZone)
    const device = await openNewDish({ clock: new FakeClock(Date.parse(localTime)) })

    await enterText('Dish name', 'Curry')

    expect(screen.getByText('Mar 1, 2025')).toBeVisible()
    expect(await saveDish(device)).toMatchObject({ cookedOn: '2025-03-01' })
    expect(screen.getByText('Saturday, March 1, 2025')).toBeVisible()
  })

  test('is unrated after its selected star is pressed again', async () => {
    await openNewDish()

    await pressControl('4 stars', 'radio')
    await pressControl('4 stars', 'radio')

    expect(screen.queryByRole('radio', { name: /star/, checked: true })).toBeNull()
  })

  test('shows a Japanese link readably', async () => {
    await openNewDish()

    await submitText('Add a link', encodeURI('https://example.jp/レシピ'))

    expect(screen.getByText('example.jp/レシピ')).toBeVisible()
  })

  test('stays in the editor with a message when storage is full, and saves once there is space', async () => {
    const device = await openNewDish()
    const notes = 'a'.repeat(20_000)
    await enterText('Dish name', 'Curry')
    await enterText('Notes', notes)
    const freeStorage = await fillDatabaseStorage(device)

    await pressControl('Save')

    expect(await screen.findByText('Your phone is out of space. Free some up, then try again.')).toBeOnTheScreen()
    await freeStorage()
    expect(await saveDish(device)).toMatchObject({ name: 'Curry', notes })
  })

  test.each(['Dish name', 'Notes', 'Add a link'])('re-renders no observer on a keystroke in %s', async label => {
    await openNewDish({ seed: seedDevice => addDish(seedDevice, { name: 'Ramen', tagNames: ['Spicy'] }) })
    await screen.findByRole('button', { name: 'Add tag Spicy' })
    await enterText(label, 'C')
    const reactionNames = []
    registerCleanup(spy(event => event.type === 'reaction' && reactionNames.push(event.name)))

    await enterText(label, 'Cu')
    await pressControl('4 stars', 'radio')

    expect(reactionNames.filter(name => name.startsWith('observer'))).toEqual(['observerRatingField'])
  })
})

describe('an existing dish', () => {
  test('returns to its one detail screen after a save', async () => {
    const device = await openExistingDish()

    await enterText('Dish name', 'Beef curry')
    await saveDish(device)
    await pressControl('Back')

    await expectVisibleDishes(['Beef curry'])
  })

  test('loses the photo, tag and link that are removed', async () => {
    const device = await openExistingDish({ photoCount: 1, tagNames: ['Spicy'], linkUrls: ['https://example.com'] })

    await pressControl('Remove Photo 1')
    await pressControl('Remove tag Spicy')
    await pressControl('Remove link example.com')

    expect(await saveDish(device)).toMatchObject({ media: [], tags: [], links: [] })
  })

  test.each([
    ['A dish name can have up to 120 characters.', 'Dish name', 'a'.repeat(121)],
    ['Notes can have up to 20,000 characters.', 'Notes', 'a'.repeat(20_001)],
    ['A dish can have up to 15 tags.', 'Add a tag', 'Extra'],
    ['A dish can have up to 10 links.', 'Add a link', 'https://example.org'],
  ])('shows "%s" and keeps the text', async (expectedMessage, label, text) => {
    await openExistingDish({ tagNames: createTagNames(15), linkUrls: createLinkUrls(10) })

    const input = await enterText(label, text)
    await pressControl('Save')

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible()
    expect(input).toHaveDisplayValue(text)
  })

  test('gives an input its current text as the default on blur, when its font can change', async () => {
    await openExistingDish()

    const input = await enterText('Dish name', 'Curry カレー')
    await fireEventAsync(input, 'blur')

    expect(input).toHaveProp('defaultValue', 'Curry カレー')
  })
})

describe('media', () => {
  test.each([
    ['Take a photo', 'photo', 'Photo 1, Cover'],
    ['Record a video', 'video', 'Video 1, Cover, 0:12'],
  ])('"%s" adds a %s from the camera', async (actionName, kind, expectedTileName) => {
    const { mediaPicker } = (await openNewDish()).services
    mediaPicker.queueSelection([{ kind }])

    await pressControl('Add a photo or video')
    await pressControl(actionName)

    expect(await screen.findByRole('button', { name: expectedTileName })).toBeOnTheScreen()
    expect(mediaPicker.requests).toEqual([{ source: 'camera', kind }])
  })

  test('a compressing video shows its progress', async () => {
    const device = await openNewDish()
    device.services.mediaProcessor.pauseVideoCompression()

    await pickFromLibrary(device, [{ kind: 'video' }])

    expect(await screen.findByRole('progressbar', { name: 'Preparing Video 1' })).toHaveAccessibilityValue({ now: 50 })
  })

  test('each refused video is named with its limit', async () => {
    const device = await openNewDish()

    await pickFromLibrary(device, [
      { kind: 'video', durationSec: 61 },
      { kind: 'video', bytes: 201_000_000 },
    ])

    expect(await screen.findByText(/longer than 60 seconds.*larger than 200 MB/)).toBeVisible()
  })

  test('a 21st photo is refused with the limit', async () => {
    await openExistingDish({ photoCount: 20 })

    await pressControl('Add a photo or video')

    expect(await screen.findByText('A dish can have up to 20 photos and videos.')).toBeVisible()
  })

  test.each([
    ['Use as cover', 'Photo 3', [3, 1, 2]],
    ['Move earlier', 'Photo 3', [1, 3, 2]],
    ['Move later', 'Photo 1, Cover', [2, 1, 3]],
  ])('"%s" reorders without dragging', async (actionName, tileName, expectedByteCounts) => {
    const device = await openExistingDish()
    await pickFromLibrary(device, [{ content: '1' }, { content: '22' }, { content: '333' }])

    await pressControl(tileName)
    await pressControl(actionName)

    const { media } = await saveDish(device)
    expect(media.map(item => item.bytes)).toEqual(expectedByteCounts)
  })

  test('a denied camera is explained with a link to settings', async () => {
    const { services } = await openNewDish()
    services.mediaPicker.isCameraDenied = true

    await pressControl('Add a photo or video')
    await pressControl('Take a photo')

    expect(await screen.findByRole('alert', { name: /isn’t allowed to use your camera/ })).toBeVisible()
    await pressControl('Open settings')
    expect(services.linking.openSettingsCallCount).toBe(1)
  })

  test('a photo still shows after the app’s directory has moved', async () => {
    const device = await openExistingDish()
    const { fileStorage } = device.services
    await pickFromLibrary(device, [{ content: 'curry photo' }])
    await saveDish(device)
    const movedDirectory = path.join(fileStorage.rootDirectory, 'moved')

    fs.renameSync(fileStorage.storageDirectory, movedDirectory)
    fileStorage.storageDirectory = movedDirectory
    await relaunchApp(device)

    const [{ uri }] = (await screen.findByTestId('thumbnail-image')).props.source
    expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('curry photo')
  })
})

describe('Cancel', () => {
  test('closes an unchanged editor without a question', async () => {
    await openNewDish()

    await pressControl('Cancel')

    expect(await screen.findByText('No dishes yet')).toBeVisible()
  })

  test('keeps the text when the user chooses to keep editing', async () => {
    await openNewDish()
    await enterText('Dish name', 'Curry')

    await pressControl('Cancel')
    await pressControl('Keep editing')

    expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('Curry')
  })

  test('saves nothing when the user discards the changes', async () => {
    await openNewDish()
    await enterText('Dish name', 'Curry')

    await pressControl('Cancel')
    await pressControl('Discard')

    expect(await screen.findByText('No dishes yet')).toBeVisible()
  })

  test('shares its question with Android’s back button and the iOS dismiss gesture', async () => {
    await openNewDish()
    const input = await enterText('Dish name', 'Curry')

    await navigateBackNatively(input)

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('after the app was killed in the editor', () => {
  const PROMPT_TITLE = 'Pick up where you left off?'

  async function leaveDraftInBackground() {
    const device = await openNewDish()
    await pickFromLibrary(device, [{}])
    await screen.findByTestId('thumbnail-image')
    await enterText('Dish name', 'Curry')
    await enterText('Add a tag', 'Week')
    await act(() => device.services.appLifecycle.emit('background'))
    return device
  }

  test('the draft continues with its text and photo', async () => {
    await relaunchApp(await leaveDraftInBackground())

    await pressControl('Continue editing')

    expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('Curry')
    expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue('Week')
    expect(await screen.findByTestId('thumbnail-image')).toBeOnTheScreen()
  })

  test.each([
    ['Ask me next time', 1],
    ['Discard draft', 0],
  ])('"%s" leaves %i prompt for the next launch', async (answer, expectedPromptCount) => {
    const device = await relaunchApp(await leaveDraftInBackground())

    await pressControl(answer)
    await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).toBeNull())
    await relaunchApp(device)

    expect(screen.queryAllByText(PROMPT_TITLE)).toHaveLength(expectedPromptCount)
  })

  test('a launch from a reminder opens a blank editor, and offers the draft once that is closed', async () => {
    const device = await leaveDraftInBackground()
    await screen.unmountAsync()
    device.services.notifier.tapNotification()

    await relaunchApp(device)

    expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('')
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull()
    await pressControl('Cancel')
    expect(await screen.findByText(/closed before “Curry” was saved/)).toBeOnTheScreen()
  })
})
