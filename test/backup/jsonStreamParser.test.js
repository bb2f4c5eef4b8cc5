import fc from 'fast-check'

import { JsonStreamParser } from '../../app/backup/JsonStreamParser'

function parseInChunks(text, chunkLength) {
  const elements = []
  const parser = new JsonStreamParser((key, value, index) => elements.push({ key, value, index }))
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    parser.writeText(text.slice(offset, offset + chunkLength))
  }
  const object = parser.finishParsing()
  for (const { key, value, index } of elements) object[key][index] = value
  return object
}

test('gives the result of JSON.parse, wherever the chunks end', () => {
  const text = fc.string({ unit: fc.constantFrom(...'{}[],:"\\ a味🍚\n') })
  const value = fc.anything({ key: text, values: [text, fc.integer(), fc.constant(null)], maxDepth: 2 })
  const object = fc.dictionary(text, fc.oneof(fc.array(value), value))

  const property = fc.property(
    object,
    fc.nat(2),
    fc.integer({ min: 1, max: 50 }),
    (input, indentation, chunkLength) => {
      const json = JSON.stringify(input, null, indentation)
      expect(parseInChunks(json, chunkLength)).toEqual(JSON.parse(json))
    },
  )

  fc.assert(property, { seed: 20270108, numRuns: 200 })
})

test.each([
  '',
  '{"a":[1,]}',
  '{"a":[,1]}',
  '{"a":[1 2]}',
  '{"a":[1}}',
  '{"a":[1',
  '{"a":["b]}',
  '{"a"[1]}',
  '{"a":[{]]}',
  '{"a":[1]}}',
  '{"a":[1]}{}',
  '{"a":[1]"b":2}',
])('refuses the text %j', text => {
  expect(() => parseInChunks(text, 3)).toThrow(SyntaxError)
})
