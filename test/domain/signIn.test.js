import { isValidEmail, isValidSignInCode, normalizeEmail, normalizeSignInCode } from '../../app/domain/signIn'

test.each([' Cook@Example.com\n', 'ｃｏｏｋ＠ｅｘａｍｐｌｅ．ｃｏｍ　'])(
  'accepts and normalizes the address %j',
  text => {
    expect(isValidEmail(text)).toBe(true)
    expect(normalizeEmail(text)).toBe('cook@example.com')
  },
)

test.each(['', 'cook', 'cook@example', 'a@example.com, b@example.com', `${'a'.repeat(250)}@example.com`])(
  'refuses the address %j',
  text => {
    expect(isValidEmail(text)).toBe(false)
  },
)

test.each(['012345', '０１２３４５', ' 012 345\n', 'Code: 012-345'])('accepts and normalizes the code %j', text => {
  expect(isValidSignInCode(text)).toBe(true)
  expect(normalizeSignInCode(text)).toBe('012345')
})

test.each(['', '12345', '1234567', 'abcdef'])('refuses the code %j', text => {
  expect(isValidSignInCode(text)).toBe(false)
})
