const { HttpsError } = require('firebase-functions/https')
const { z } = require('zod')

const STATUSES_BY_REASON = {
  invalidEmail: 'invalid-argument',
  invalidCode: 'invalid-argument',
  expiredCode: 'failed-precondition',
  rateLimited: 'resource-exhausted',
}

// app/domain/signIn.js applies the same rules in the sign-in form.
const emailSchema = z.string().normalize('NFKC').trim().toLowerCase().max(254).pipe(z.email())
const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/\D/g, ''))
  .length(6)

/** `reason` becomes the code of the app's `CloudError`. */
function createSignInError(reason) {
  return new HttpsError(STATUSES_BY_REASON[reason], `Sign-in refused: ${reason}`, { reason })
}

function parseEmail(request) {
  const { success, data } = emailSchema.safeParse(request.data?.email)
  if (!success) throw createSignInError('invalidEmail')
  return data
}

function parseCode(request) {
  const { success, data } = codeSchema.safeParse(request.data?.code)
  if (!success) throw createSignInError('invalidCode')
  return data
}

function getIpv6Prefix(address) {
  const [leadingGroups, trailingGroups = []] = address.split('::').map(part => part.split(':').filter(Boolean))
  const omittedGroups = Array.from({ length: 8 - leadingGroups.length - trailingGroups.length }, () => '0')
  return [...leadingGroups, ...omittedGroups, ...trailingGroups].slice(0, 4).join(':')
}

/** Returns the caller's IPv4 address, or the /64 prefix of its IPv6 address, all of which one subscriber holds. */
function getCallerAddress(request) {
  // Google's front end appends the peer address. Earlier entries come from the caller, and can be forged.
  const forwardedAddresses = request.rawRequest.get('X-Forwarded-For') ?? ''
  const address = forwardedAddresses.split(',').at(-1).trim()
  return address.includes('.') ? address : getIpv6Prefix(address)
}

module.exports = { createSignInError, getCallerAddress, parseCode, parseEmail }
