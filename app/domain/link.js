import { MAX_URL_LENGTH } from './limits'

// A URL in shared text ends at white space, a quotation mark or Japanese punctuation.
const EMBEDDED_URL_PATTERN = /\b(https?:\/\/[^\s<>"“”「」『』【】、。]+)/i
const WWW_ADDRESS_PATTERN = /^www\.\S+\.\S+$/i
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/i
const OPENING_BRACKETS = { ')': '(', '）': '（', ']': '[' }

export function isHttpUrl(text) {
  return HTTP_URL_PATTERN.test(text) && URL.canParse(text)
}

/** Removes the punctuation of a surrounding sentence. A bracket that the URL itself opened is kept. */
function trimTrailingPunctuation(url) {
  const trimmedUrl = url.replace(/[.,;!！]$/, '')
  const openingBracket = OPENING_BRACKETS[trimmedUrl.at(-1)]
  return openingBracket && !trimmedUrl.includes(openingBracket) ? trimmedUrl.slice(0, -1) : trimmedUrl
}

/** Returns the first http(s) URL in `text`, whatever its length, or `null`. */
export function findLinkUrl(text) {
  // Width is normalized only when the scheme itself is full-width, because a path may contain full-width characters.
  const halfWidthText = text.normalize('NFKC').trim()
  const textWithScheme = WWW_ADDRESS_PATTERN.test(halfWidthText) ? `https://${halfWidthText}` : halfWidthText
  const match = EMBEDDED_URL_PATTERN.exec(text) ?? EMBEDDED_URL_PATTERN.exec(textWithScheme)
  if (!match) return null
  // Android opens a link only if its scheme is in lower case.
  const url = trimTrailingPunctuation(match[1]).replace(/^https?/i, scheme => scheme.toLowerCase())
  return isHttpUrl(url) ? url : null
}

/** Returns the URL to store for typed or pasted `text`, or `null` if it holds no valid http(s) URL. */
export function parseLinkUrl(text) {
  const url = findLinkUrl(text)
  return url && url.length <= MAX_URL_LENGTH ? url : null
}

function decodePercentEscapes(text) {
  try {
    return decodeURI(text)
  } catch {
    // The escapes are not UTF-8; older Japanese sites use Shift_JIS.
    return text
  }
}

/** Returns `url` for display: no scheme, `www.`, credentials or trailing slash, and with escapes decoded. */
export function formatLinkUrl(url) {
  return decodePercentEscapes(url.replace(/^https?:\/\/([^/?#]*@)?(www\.)?/i, '').replace(/\/$/, ''))
}
