import { formatLinkUrl, parseLinkUrl } from '../../app/domain/link'

test.each([
  ['https://example.com/curry', 'https://example.com/curry'],
  ['  HTTP://example.com/Curry?a=1&b=2#top\n', 'http://example.com/Curry?a=1&b=2#top'],
  ['Best curry | Example\nhttps://example.com/curry', 'https://example.com/curry'],
  ['「肉じゃが」のレシピhttps://example.jp/1。おすすめ', 'https://example.jp/1'],
  ['レシピ:https://example.jp/1', 'https://example.jp/1'],
  ['See this (https://example.com/curry).', 'https://example.com/curry'],
  ['https://example.com/Curry_(dish)', 'https://example.com/Curry_(dish)'],
  ['https://example.jp/レシピ', 'https://example.jp/レシピ'],
  ['https://example.jp/レシピ１', 'https://example.jp/レシピ１'],
  ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com'],
  ['www.example.com/curry', 'https://www.example.com/curry'],
])('parseLinkUrl reads %j as %s', (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl)
})

test.each(['', 'curry', 'javascript:alert(1)', 'ftp://example.com', 'https://', 'https:///curry', 'https://[curry'])(
  'parseLinkUrl refuses %j',
  text => {
    expect(parseLinkUrl(text)).toBeNull()
  },
)

test('parseLinkUrl refuses a URL of 2,049 characters', () => {
  expect(parseLinkUrl('https://example.com/'.padEnd(2_049, 'a'))).toBeNull()
})

test.each([
  ['https://www.example.com/', 'example.com'],
  ['https://example.jp/%E3%83%AC%E3%82%B7%E3%83%94', 'example.jp/レシピ'],
  ['https://example.jp/%83%8C', 'example.jp/%83%8C'],
  ['https://trusted.example@example.com/curry', 'example.com/curry'],
])('formatLinkUrl shows %s as %s', (url, expectedText) => {
  expect(formatLinkUrl(url)).toBe(expectedText)
})
