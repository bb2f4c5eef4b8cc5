import { screen, waitFor } from '@testing-library/react-native'

import { addDish } from '../support/builders'
import { enterText, pressControl, renderApp } from '../support/renderApp'

const LINK_URL = 'https://example.com/curry'

const ENGLISH = {
  language: 'en',
  dish: { name: 'Chicken curry', notes: 'Less salt next time', tagNames: ['Weeknight'] },
  partialName: 'CUR',
  text: {
    newDish: 'New dish',
    name: 'Dish name',
    notes: 'Notes',
    save: 'Save',
    cookAgain: 'Cook again',
    cookedTwice: 'Cooked 2 times',
    previousNotes: 'Last time’s notes · Dec 1, 2026',
    copyNotes: 'Copy to notes',
    suggestion: 'Cook again: Chicken curry, Dec 1, 2026',
    addMedia: 'Add a photo or video',
    library: 'Choose from library',
    photoDate: 'Use photo’s date: Jan 2, 2027',
    selectedDate: 'Choose a date, Jan 2, 2027',
  },
}

const JAPANESE = {
  language: 'ja',
  dish: { name: 'チキンカレー', notes: '次は塩を少なめに', tagNames: ['平日ごはん'] },
  partialName: 'かれ',
  text: {
    newDish: '新しい記録',
    name: '料理名',
    notes: 'メモ',
    save: '保存',
    cookAgain: 'もう一度作る',
    cookedTwice: '2回作りました',
    previousNotes: '前回のメモ（2026年12月1日）',
    copyNotes: 'メモにコピー',
    suggestion: 'もう一度作る：チキンカレー、2026年12月1日',
    addMedia: '写真・動画を追加',
    library: 'ライブラリから選ぶ',
    photoDate: '撮影日（2027年1月2日）にする',
    selectedDate: '日付を選ぶ、2027年1月2日',
  },
}

describe.each([ENGLISH, JAPANESE])('in $language', ({ language, dish, partialName, text }) => {
  function renderJournal() {
    const seed = device => addDish(device, { ...dish, cookedOn: '2026-12-01', linkUrls: [LINK_URL] })
    return renderApp({ language, seed })
  }

  async function openDishDetail() {
    const device = await renderJournal()
    await pressControl(new RegExp(`^${dish.name}`))
    return device
  }

  /** Presses Save, waits for the new entry's detail screen, and resolves to that entry. */
  async function saveRepeatedDish({ dishRepository }) {
    await pressControl(text.save)
    await screen.findByText(text.cookedTwice)
    const [{ id }] = await dishRepository.listDishes({}, { limit: 1 })
    return dishRepository.getDish(id)
  }

  test('two taps on Dish detail log the dish for today with its tags and links', async () => {
    const device = await openDishDetail()

    await pressControl(text.cookAgain)

    expect(await saveRepeatedDish(device)).toMatchObject({
      name: dish.name,
      cookedOn: '2027-01-08',
      tags: [{ name: dish.tagNames[0] }],
      links: [{ url: LINK_URL }],
    })
  })

  test('the previous notes are shown outside the notes field', async () => {
    await openDishDetail()

    await pressControl(text.cookAgain)

    expect(await screen.findByText(text.previousNotes)).toBeVisible()
    expect(screen.getByText(dish.notes)).toBeVisible()
    expect(screen.getByLabelText(text.notes)).toHaveDisplayValue('')
  })

  test('the copy button puts the previous notes in the notes field', async () => {
    await openDishDetail()
    await pressControl(text.cookAgain)

    await pressControl(text.copyNotes)

    expect(screen.getByLabelText(text.notes)).toHaveDisplayValue(dish.notes)
  })

  test('a name suggestion fills in the earlier dish and keeps the typed notes', async () => {
    const device = await renderJournal()
    await pressControl(text.newDish)
    await enterText(text.notes, '200 g')
    await enterText(text.name, partialName)

    await pressControl(text.suggestion)

    await waitFor(() => expect(screen.getByLabelText(text.name)).toHaveDisplayValue(dish.name))
    expect(screen.getByText(text.previousNotes)).toBeVisible()
    expect(await saveRepeatedDish(device)).toMatchObject({ notes: '200 g', links: [{ url: LINK_URL }] })
  })

  test('a chip sets the date to that of the first photo', async () => {
    const { services } = await renderJournal()
    services.mediaPicker.queueSelection([{ takenOn: '2027-01-02' }])
    await pressControl(text.newDish)
    await pressControl(text.addMedia)
    await pressControl(text.library)

    await pressControl(text.photoDate)

    expect(screen.getByRole('button', { name: text.selectedDate })).toBeVisible()
  })
})
