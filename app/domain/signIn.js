import { z } from 'zod'

// functions/signInRequests.js applies the same rules. It is deployed alone, so it cannot import this file.
const emailSchema = z.email().max(254)
const SIGN_IN_CODE_PATTERN = /^\d{6}$/

export function normalizeEmail(text) {
  return text.normalize('NFKC').trim().toLowerCase()
}

/** Accepts `text` as typed. */
export function isValidEmail(text) {
  return emailSchema.safeParse(normalizeEmail(text)).success
}

/** Returns the digits of typed or pasted `text`, in half width. */
export function normalizeSignInCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '')
}

/** Accepts `text` as typed. */
export function isValidSignInCode(text) {
  return SIGN_IN_CODE_PATTERN.test(normalizeSignInCode(text))
}
