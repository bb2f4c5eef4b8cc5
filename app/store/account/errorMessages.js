import { getFailureMessageKey } from '../ToastStore'

const EXPLAINED_ERROR_CODES = ['unreachable', 'invalidEmail', 'invalidCode', 'expiredCode', 'rateLimited']

/** Returns the key of the message that tells the user what to do about `error`, a `CloudError` or a storage error. */
export function getAccountErrorMessageKey(error) {
  return EXPLAINED_ERROR_CODES.includes(error.code) ? `account.errors.${error.code}` : getFailureMessageKey(error)
}
