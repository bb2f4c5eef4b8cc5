export default {
  en: {
    add: 'Add a dish',
    new: 'New dish',
    count: { one: '1 dish', other: '%{count} dishes' },
    rating: { zero: 'Not rated', one: '1 star', other: '%{count} stars' },
    deviceOnly: 'Only on this phone',
    syncError: 'Couldn’t sync',
  },
  ja: {
    add: '料理を記録する',
    new: '新しい記録',
    count: { other: '%{count}品' },
    rating: { zero: '評価なし', other: '星%{count}つ' },
    deviceOnly: 'この端末のみ',
    syncError: '同期できませんでした',
  },
}
