import { MAX_BLOCK_LENGTH, MAX_BLOCK_LINE_COUNT, splitIntoTextBlocks } from '../../app/domain/textBlocks'

const HALF_BLOCK = 'あ'.repeat(MAX_BLOCK_LENGTH / 2)

test('keeps text within the limits in one block', () => {
  const text = 'Two onions.\n\nNext time: less salt.'

  expect(splitIntoTextBlocks(text)).toEqual([text])
})

test.each([
  ['a line break', [HALF_BLOCK, `塩。${HALF_BLOCK}`], '\n'],
  ['the start of an empty line', [HALF_BLOCK, `\n${HALF_BLOCK}`], '\n'],
  ['the end of a sentence', [`${HALF_BLOCK}。`, HALF_BLOCK], ''],
  ['a code point boundary', ['🍛'.repeat(MAX_BLOCK_LENGTH), '🍛'], ''],
])('splits long text at %s', (_, expectedBlocks, separator) => {
  expect(splitIntoTextBlocks(expectedBlocks.join(separator))).toEqual(expectedBlocks)
})

test('splits text that has too many lines', () => {
  const fullBlock = Array(MAX_BLOCK_LINE_COUNT).fill('塩').join('\n')

  expect(splitIntoTextBlocks(`${fullBlock}\n砂糖`)).toEqual([fullBlock, '砂糖'])
})

test('leaves out a block that holds only line breaks', () => {
  const blocks = splitIntoTextBlocks(`塩${'\n'.repeat(2 * MAX_BLOCK_LENGTH)}砂糖`)

  expect(blocks.map(block => block.trim())).toEqual(['塩', '砂糖'])
})
