import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { FakeClock } from '../fakes/FakeClock'
import { addDish, createLinkUrls, createTagNames, listDishNames } from '../support/builders'
import { fillDatabaseStorage } from '../support/failureInjection'
import { enterText, expectVisibleDishes, pressControl, relaunchApp } from '../support/renderApp'
import { pickFromLibrary, pressSave, renderExistingDishEditor, renderNewDishEditor } from '../support/renderEditor'
import { setTimeZone } from '../support/timeZone'

async function submitText(label, text) {
  await fireEventAsync(await enterText(label, text), 'submitEditing')
}

const navigateBackNatively = Platform.select({
  ios: element => fireEventAsync(element, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
  android: () => act(async () => DeviceEventEmitter.emit('hardwareBackPress')),
})

describe('a new dish', () => {
  test('acceptance: minimal entry gives one row dated today, with no stars and a placeholder', async () => {
    const device = await renderNewDishEditor()

    await enterText('Dish name', 'Curry')
    await pressSave(device)
    await pressControl('Back')

    await expectVisibleDishes(['Curry'])
    const row = screen.getByRole('button', { name: 'Curry, Fri, Jan 8, Not rated' })
    expect(within(row).getByTestId('thumbnail-placeholder')).toBeOnTheScreen()
  })

  test('acceptance: name required refuses a name of spaces with an inline error', async () => {
    const device = await renderNewDishEditor()

    await enterText('Dish name', '   ')
    await pressControl('Save')

    expect(await screen.findByRole('alert', { name: 'Enter a dish name.' })).toBeVisible()
    expect(await listDishNames(device)).toEqual([])
  })

  test('acceptance: tag reuse suggests Birthday for "bir" and creates no duplicate', async () => {
    const device = await renderNewDishEditor({ seed: seedDevice => addDish(seedDevice, { tagNames: ['Birthday'] }) })
    await enterText('Dish name', 'Cake')

    await enterText('Add a tag', 'bir')
    await pressControl('Add tag Birthday')
    await pressSave(device)

    expect(await device.tagRepository.listTags()).toMatchObject([{ name: 'Birthday', dishCount: 2 }])
  })

  test('is saved with every field', async () => {
    const device = await renderNewDishEditor()

    await enterText('Dish name', 'Curry')
    await pickFromLibrary(device, [{}, { kind: 'video' }])
    await pressControl('Yesterday', 'radio')
    await pressControl('4 stars', 'radio')
    await enterText('Notes', 'Less salt')
    await submitText('Add a tag', 'Weeknight')
    await submitText('Add a tag', 'Kids loved it')
    await submitText('Add a link', 'https://example.com/curry')

    expect(await pressSave(device)).toMatchObject({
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
    const device = await renderNewDishEditor({ clock: new FakeClock(Date.parse(localTime)) })

    await enterText('Dish name', 'Curry')

    expect(screen.getByText('Mar 1, 2025')).toBeVisible()
    expect(await pressSave(device)).toMatchObject({ cookedOn: '2025-03-01' })
    expect(screen.getByText('Saturday, March 1, 2025')).toBeVisible()
  })

  test('takes a date in another year from the calendar', async () => {
    const device = await renderNewDishEditor()
    await enterText('Dish name', 'Curry')

    await pressControl('Choose a date, Jan 8, 2027')
    await pressControl('January 2027')
    await pressControl('Previous year')
    await pressControl('March 2026', 'radio')
    await pressControl('Sunday, March 1, 2026', 'radio')

    expect(await pressSave(device)).toMatchObject({ cookedOn: '2026-03-01' })
  })

  test('is unrated after its selected star is pressed again', async () => {
    await renderNewDishEditor()

    await pressControl('4 stars', 'radio')
    await pressControl('4 stars', 'radio')

    expect(screen.queryByRole('radio', { name: /star/, checked: true })).toBeNull()
  })

  test('shows a Japanese link readably', async () => {
    await renderNewDishEditor()

    await submitText('Add a link', encodeURI('https://example.jp/レシピ'))

    expect(screen.getByText('example.jp/レシピ')).toBeVisible()
  })

  test('stays in the editor with a message when storage is full, and saves once there is space', async () => {
    const device = await renderNewDishEditor()
    const notes = 'a'.repeat(20_000)
    await enterText('Dish name', 'Curry')
    await enterText('Notes', notes)
    const freeStorage = await fillDatabaseStorage(device)

    await pressControl('Save')

    expect(await screen.findByText('Your phone is out of space. Free some up, then try again.')).toBeOnTheScreen()
    await freeStorage()
    expect(await pressSave(device)).toMatchObject({ name: 'Curry', notes })
  })
})

describe('an existing dish', () => {
  test('returns to its one detail screen after a save', async () => {
    const device = await renderExistingDishEditor()

    await enterText('Dish name', 'Beef curry')
    await pressSave(device)
    await pressControl('Back')

    await expectVisibleDishes(['Beef curry'])
  })

  test('loses the photo, tag and link that are removed', async () => {
    const device = await renderExistingDishEditor({
      photoCount: 1,
      tagNames: ['Spicy'],
      linkUrls: ['https://example.com'],
    })

    await pressControl('Remove Photo 1')
    await pressControl('Remove tag Spicy')
    await pressControl('Remove link example.com')

    expect(await pressSave(device)).toMatchObject({ media: [], tags: [], links: [] })
  })

  test.each([
    ['A dish name can have up to 120 characters.', 'Dish name', 'a'.repeat(121)],
    ['Notes can have up to 20,000 characters.', 'Notes', 'a'.repeat(20_001)],
    ['A dish can have up to 15 tags.', 'Add a tag', 'Extra'],
    ['A dish can have up to 10 links.', 'Add a link', 'https://example.org'],
  ])('shows "%s" and keeps the text', async (expectedMessage, label, text) => {
    await renderExistingDishEditor({ tagNames: createTagNames(15), linkUrls: createLinkUrls(10) })

    const input = await enterText(label, text)
    await pressControl('Save')

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible()
    expect(input).toHaveDisplayValue(text)
  })

  test('gives an input its current text as the default on blur, when its font can change', async () => {
    await renderExistingDishEditor()

    const input = await enterText('Dish name', 'Curry カレー')
    await fireEventAsync(input, 'blur')

    expect(input).toHaveProp('defaultValue', 'Curry カレー')
  })
})

describe('Cancel', () => {
  test('closes an unchanged editor without a question', async () => {
    await renderNewDishEditor()

    await pressControl('Cancel')

    expect(await screen.findByText('No dishes yet')).toBeVisible()
  })

  test('keeps the text when the user chooses to keep editing', async () => {
    await renderNewDishEditor()
    await enterText('Dish name', 'Curry')

    await pressControl('Cancel')
    await pressControl('Keep editing')

    expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('Curry')
  })

  test('saves nothing when the user discards the changes', async () => {
    await renderNewDishEditor()
    await enterText('Dish name', 'Curry')

    await pressControl('Cancel')
    await pressControl('Discard')

    expect(await screen.findByText('No dishes yet')).toBeVisible()
  })

  test('shares its question with Android’s back button and the iOS dismiss gesture', async () => {
    await renderNewDishEditor()
    const input = await enterText('Dish name', 'Curry')

    await navigateBackNatively(input)

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
  })
})

test('a sheet is hidden from screen readers while another covers it', async () => {
  await renderNewDishEditor()
  await pressControl('Choose a date, Jan 8, 2027')

  await pressControl('January 2027')

  expect(screen.getByRole('heading')).toHaveTextContent('Choose a month')
})

describe('after the app was killed in the editor', () => {
  const PROMPT_TITLE = 'Pick up where you left off?'

  async function leaveDraftInBackground() {
    const device = await renderNewDishEditor()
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
