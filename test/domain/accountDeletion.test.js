import { isDeletionKeyword } from '../../app/domain/accountDeletion'

test.each(['DELETE', ' DELETE ', '　ＤＥＬＥＴＥ　', 'Delete'])('accepts "%s" as the deletion keyword', text => {
  expect(isDeletionKeyword(text)).toBe(true)
})

test.each(['', 'DELET', 'DELETED', 'DO NOT DELETE'])('refuses "%s" as the deletion keyword', text => {
  expect(isDeletionKeyword(text)).toBe(false)
})
