const KATAKANA_TO_HIRAGANA_OFFSET = 0x60

// Keyboards disagree on these characters, and NFKC leaves them distinct.
const EQUIVALENT_CHARACTERS = { '〜': '~', '‘': "'", '’': "'", '“': '"', '”': '"', '⁄': '/', ς: 'σ' }
const EQUIVALENT_CHARACTER_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`, 'g')

/** Folds width, case, Latin accents and katakana, so that equal text compares equal however it was typed. */
export function foldSearchText(text) {
  return (
    text
      // Normalization would put a space before a standalone voicing mark; the combining form joins the preceding kana.
      .replace(/゛/g, '\u3099')
      .replace(/゜/g, '\u309a')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .replace(/[ァ-ヶヽヾ]/g, katakana => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
      .replace(EQUIVALENT_CHARACTER_PATTERN, character => EQUIVALENT_CHARACTERS[character])
      // SQLite's pattern matching stops at a NUL.
      .replaceAll('\0', ' ')
      .normalize('NFC')
  )
}

/** Entries whose names have the same folded form are the same dish. */
export function foldDishName(name) {
  return foldSearchText(name).replace(/\s+/g, ' ').trim()
}
