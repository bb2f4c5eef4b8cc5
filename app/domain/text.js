const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g
// Control characters except tab and line feed, the zero-width space, the byte order mark, and the object replacement
// character that iOS pastes in place of an image.
const INVISIBLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\ufeff\ufffc]/g

/** Returns typed or pasted `text` with a line feed for each line break, and without invisible characters. */
export function sanitizeText(text) {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(INVISIBLE_CHARACTER_PATTERN, '')
}
