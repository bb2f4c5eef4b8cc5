/**
 * Parses the text of a JSON object a chunk at a time. Each element of a member that is an array goes to
 * `onElement(key, value, index)` and is not kept. This class only finds the delimiters: `JSON.parse` reads all the text
 * between them, and throws the `SyntaxError` of invalid text.
 */
export class JsonStreamParser {
  #depth = 0
  #isInString = false
  #isEscaped = false
  /** The text since the last delimiter of the object or of one of its arrays. */
  #segment = ''
  /** The text so far, without the elements of the arrays. */
  #objectText = ''
  /** @type {{ key: string, elementCount: number } | null} */
  #openArray = null

  constructor(onElement) {
    this.onElement = onElement
  }

  writeText(text) {
    let startIndex = 0
    for (let index = 0; index < text.length; index++) {
      if (!this.#readCharacter(text[index])) continue
      const segment = this.#segment + text.slice(startIndex, index)
      if (this.#openArray) this.#endElement(segment, text[index])
      else this.#endObjectSegment(segment, text[index])
      this.#segment = ''
      startIndex = index + 1
    }
    this.#segment += text.slice(startIndex)
  }

  /** Returns the object, in which each member that is an array is empty. */
  finishParsing() {
    return JSON.parse(this.#objectText + this.#segment)
  }

  /** Returns whether `character` is a delimiter of the object or of one of its arrays. */
  #readCharacter(character) {
    if (this.#isEscaped) this.#isEscaped = false
    else if (character === '\\') this.#isEscaped = true
    else if (character === '"') this.#isInString = !this.#isInString
    else if (!this.#isInString && '{[,]}'.includes(character)) return this.#readDelimiter(character)
    return false
  }

  #readDelimiter(delimiter) {
    if (delimiter === '{' || delimiter === '[') this.#depth += 1
    const isArrayDelimiter = this.#depth === 2 && (delimiter === '[' || this.#openArray !== null)
    const isObjectDelimiter = this.#depth === 1
    if (delimiter === '}' || delimiter === ']') this.#depth -= 1
    return isObjectDelimiter || isArrayDelimiter
  }

  #endObjectSegment(segment, delimiter) {
    this.#objectText += segment + delimiter
    if (delimiter !== '[') return
    const [key] = Object.keys(JSON.parse(`{${segment}[]}`))
    this.#openArray = { key, elementCount: 0 }
  }

  #endElement(segment, delimiter) {
    const { key, elementCount } = this.#openArray
    const isEmptyArray = delimiter === ']' && elementCount === 0 && segment.trim() === ''
    if (!isEmptyArray) this.onElement(key, JSON.parse(segment), elementCount)
    if (delimiter === ',') {
      this.#openArray.elementCount += 1
    } else {
      this.#objectText += delimiter
      this.#openArray = null
    }
  }
}
