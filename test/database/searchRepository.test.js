import fc from 'fast-check'

import { SearchRepository } from '../../app/database/SearchRepository'
import { foldSearchText } from '../../app/domain/search'
import { parseSearchQuery } from '../../app/domain/searchQuery'
import { SPELLING_GROUPS } from '../../app/domain/spellingTable'
import { addDish } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

test('the spelling table only adds results to the folded substring match', async () => {
  const device = await createTestDevice()
  const searchRepository = new SearchRepository(device)
  const words = fc.constantFrom(...SPELLING_GROUPS.flat(), 'の', 'ニンジン', 'ｺﾞﾏ', 'Salt')
  const allNotes = fc.sample(fc.string({ unit: words, minLength: 8, maxLength: 16 }), { numRuns: 150, seed: 1 })
  const dishes = await Promise.all(allNotes.map(notes => addDish(device, { notes })))
  const substrings = fc
    .tuple(fc.constantFrom(...allNotes), fc.nat(7), fc.integer({ min: 1, max: 16 }))
    .map(([notes, start, length]) => notes.slice(start, start + length))

  await fc.assert(
    fc.asyncProperty(substrings, async term => {
      const substringMatches = dishes.filter(dish => foldSearchText(dish.notes).includes(foldSearchText(term)))

      const results = await searchRepository.searchDishes(parseSearchQuery(term, []), { limit: dishes.length })

      expect(results.map(dish => dish.id)).toEqual(expect.arrayContaining(substringMatches.map(dish => dish.id)))
    }),
    { numRuns: 300, seed: 1 },
  )
})
