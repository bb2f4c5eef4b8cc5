import { isStorageFullError } from '../../domain/storageError'

const EXPLAINED_ERROR_CODES = ['unreachable', 'invalidEmail', 'invalidCode', 'expiredCode', 'rateLimited']

/** Returns the key of the message that tells the user what to do about `error`, a `CloudError` or a storage error. */
export function getErrorMessageKey(error) {
  if (EXPLAINED_ERROR_CODES.includes(error.code)) return `account.errors.${error.code}`
  return isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed'
}
