import { act, fireEventAsync, screen } from '@testing-library/react-native'

import { addDish, addDishes } from '../support/builders'
import { enterText, expectVisibleDishes, pressControl, renderApp } from '../support/renderApp'

const LABELS = {
  en: { tab: 'Search', input: 'Search dishes', noMatches: 'No matches', clear: 'Clear search', count: '2 dishes' },
  ja: { tab: '検索', input: '料理を検索', noMatches: '見つかりませんでした', clear: '検索をクリア', count: '2品' },
}

async function seedDishes(device) {
  await addDish(device, { name: 'Curry', notes: 'Two onions.\nNext time: less salt.', tagNames: ['Birthday'] })
  await addDish(device, { name: 'Sponge', notes: 'For a birthday', tagNames: ['Birthday cake'] })
  await addDish(device, { name: 'きんぴら', notes: 'ｺﾞﾎﾞｳ½本と人参を細切り', tagNames: ['和食'] })
  await addDish(device, { name: 'にんじんしりしり', cookedOn: '2026-11-14', tagNames: ['和食'] })
}

async function openSearch({ language = 'en', seed = seedDishes } = {}) {
  const device = await renderApp({ language, seed })
  await pressControl(LABELS[language].tab, 'tab')
  return device
}

test('acceptance: search by tag or notes', async () => {
  await openSearch()

  await enterText('Search dishes', 'salt')
  await expectVisibleDishes(['Curry'])

  await enterText('Search dishes', 'Birthday')
  await expectVisibleDishes(['Curry', 'Sponge'])

  await enterText('Search dishes', '#Birthday')
  await expectVisibleDishes(['Curry'])
})

describe.each(['en', 'ja'])('in language %s', language => {
  const labels = LABELS[language]

  test('offers the most used tags first, before typing', async () => {
    await openSearch({ language })

    const chips = await screen.findAllByRole('button', { name: /^#[^,]+$/ })

    expect(chips.map(chip => chip.props.accessibilityLabel)).toEqual(['#和食', '#Birthday', '#Birthday cake'])
  })

  test('searches for an offered tag', async () => {
    await openSearch({ language })

    await pressControl('#和食')

    await expectVisibleDishes(['きんぴら', 'にんじんしりしり'])
    expect(screen.getByLabelText(labels.input)).toHaveDisplayValue('#和食 ')
  })

  test('finds and counts the other spellings of an ingredient', async () => {
    await openSearch({ language })

    await enterText(labels.input, 'ニンジン')

    await expectVisibleDishes(['きんぴら', 'にんじんしりしり'])
    expect(screen.getByText(labels.count)).toBeOnTheScreen()
  })

  test.each([
    ['SALT', 'Next time: less salt.', 'salt'],
    ['にんじん', 'ｺﾞﾎﾞｳ½本と人参を細切り', '人参'],
  ])('shows the line that matches %s, with the match marked', async (query, expectedLine, expectedMatch) => {
    await openSearch({ language })

    await enterText(labels.input, query)

    expect(await screen.findByText(expectedLine)).toBeOnTheScreen()
    expect(screen.getByTestId('search-match')).toHaveTextContent(expectedMatch)
  })

  test('offers to clear a search that has no matches', async () => {
    await openSearch({ language })
    await enterText(labels.input, 'saffron')
    await screen.findByText(labels.noMatches)

    await pressControl(labels.clear)

    expect(screen.queryByText(labels.noMatches)).toBeNull()
    expect(screen.getByLabelText(labels.input)).toHaveDisplayValue('')
  })
})

test('completes a partly typed tag', async () => {
  await openSearch()
  await enterText('Search dishes', '#Bir')
  await expectVisibleDishes(['Curry', 'Sponge'])

  await fireEventAsync.press(screen.getByLabelText('#Birthday cake'))

  await expectVisibleDishes(['Sponge'])
})

test('returns to the tags when the text is cleared', async () => {
  await openSearch()
  await enterText('Search dishes', 'salt')
  await expectVisibleDishes(['Curry'])

  await pressControl('Clear text')

  expect(await screen.findByText('Your most used tags')).toBeOnTheScreen()
})

test('follows a tag rename while results are shown', async () => {
  const { tagRepository } = await openSearch()
  await enterText('Search dishes', '#Japanese')
  await screen.findByText('No matches')
  const [mostUsedTag] = await tagRepository.listTags()

  await act(() => tagRepository.renameTag(mostUsedTag.id, 'Japanese'))

  await expectVisibleDishes(['きんぴら', 'にんじんしりしり'])
})

test('shows the year only on results from another year', async () => {
  await openSearch()

  await enterText('Search dishes', '#和食')

  expect(await screen.findByText('Nov 14, 2026')).toBeOnTheScreen()
  expect(screen.getByText('Fri, Jan 8')).toBeOnTheScreen()
})

test('shows a lower bound as the count when there is another page', async () => {
  await openSearch({ seed: device => addDishes(device, 31) })

  await enterText('Search dishes', 'curry')

  expect(await screen.findByText('30+ dishes')).toBeOnTheScreen()
})

test('names the limit when the text is too long', async () => {
  await openSearch()

  await enterText('Search dishes', 'salt '.repeat(10_000))

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 characters/)
})

test('explains what can be searched when there are no tags', async () => {
  await openSearch({ seed: addDish })

  expect(await screen.findByText('Find a dish again')).toBeOnTheScreen()
})
