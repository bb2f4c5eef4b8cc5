import { CloudError } from '../domain/cloudError'

/** The `CloudError` code of each Firebase error code. Firestore's codes have no prefix. */
const CLOUD_ERROR_CODES = {
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  unauthenticated: 'unauthenticated',
  'functions/invalid-argument': 'refused',
  'functions/unauthenticated': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
}

export function toCloudError(error) {
  if (error instanceof CloudError) return error
  // The sign-in functions give the code in `details.reason`.
  const code = error.details?.reason ?? CLOUD_ERROR_CODES[error.code] ?? 'unreachable'
  return new CloudError(code, error.message, { cause: error })
}
