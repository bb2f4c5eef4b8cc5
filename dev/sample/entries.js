/**
 * The sample journal's entries by dish, oldest first. The text files hold one note for each, in the same order.
 * `pictureCount` defaults to 1.
 */
export const SAMPLE_DISHES = {
  curry: {
    linkUrls: ['https://example.com/chicken-curry'],
    entries: [
      { daysAgo: 421, rating: 3, tags: ['weeknight'] },
      { daysAgo: 131, rating: 3, tags: ['weeknight', 'spicy'] },
      { daysAgo: 22, rating: 4, tags: ['weeknight', 'makeAhead'] },
      { daysAgo: 0, rating: 5, tags: ['weeknight', 'kids'], pictureCount: 3 },
    ],
  },
  gyoza: {
    linkUrls: ['https://example.com/how-to-fold-gyoza'],
    entries: [
      { daysAgo: 366, rating: 2, tags: ['weekend'] },
      { daysAgo: 29, rating: 4, tags: ['makeAhead'] },
      { daysAgo: 1, rating: 4, tags: ['kids', 'makeAhead'], pictureCount: 2 },
    ],
  },
  tart: {
    linkUrls: ['https://example.com/strawberry-tart', 'https://example.com/custard'],
    entries: [
      { daysAgo: 365, rating: 4, tags: ['birthday', 'baking'] },
      { daysAgo: 3, rating: 5, tags: ['birthday', 'baking'], pictureCount: 2 },
    ],
  },
  ramen: {
    entries: [
      { daysAgo: 25, rating: 3, tags: ['noodles'] },
      { daysAgo: 4, rating: 4, tags: ['noodles'], pictureCount: 2 },
    ],
  },
  salmon: {
    entries: [
      { daysAgo: 85, rating: 3, tags: ['weeknight'] },
      { daysAgo: 16, rating: 0, tags: ['bento'], pictureCount: 0 },
      { daysAgo: 6, rating: 4, tags: ['weeknight', 'bento'] },
    ],
  },
  pizza: {
    linkUrls: ['https://example.com/overnight-pizza-dough'],
    entries: [
      { daysAgo: 301, rating: 2, tags: ['baking', 'weekend'] },
      { daysAgo: 19, rating: 4, tags: ['baking'] },
      { daysAgo: 8, rating: 5, tags: ['baking', 'guests', 'kids'] },
    ],
  },
  mapoTofu: {
    entries: [
      { daysAgo: 158, rating: 3, tags: ['spicy'] },
      { daysAgo: 11, rating: 4, tags: ['spicy', 'weeknight'] },
    ],
  },
  pancakes: {
    entries: [
      { daysAgo: 398, rating: 3, tags: ['breakfast'] },
      { daysAgo: 104, rating: 4, tags: ['breakfast', 'weekend'] },
      { daysAgo: 13, rating: 5, tags: ['breakfast', 'kids'] },
    ],
  },
  omurice: {
    entries: [
      { daysAgo: 226, rating: 3, tags: ['weekend'] },
      { daysAgo: 33, rating: 5, tags: ['kids'] },
    ],
  },
  karaage: {
    entries: [
      { daysAgo: 190, rating: 3, tags: ['bento'] },
      { daysAgo: 37, rating: 5, tags: ['bento', 'kids', 'guests'] },
    ],
  },
  spaghetti: {
    entries: [
      { daysAgo: 262, rating: 3, tags: ['noodles'] },
      { daysAgo: 48, rating: 4, tags: ['noodles', 'makeAhead'] },
    ],
  },
  nikujaga: {
    entries: [
      { daysAgo: 364, rating: 3, tags: ['weeknight'] },
      { daysAgo: 66, rating: 5, tags: ['makeAhead'] },
    ],
  },
}
