import { CloudError } from '../domain/cloudError'

// Firestore's codes have no prefix.
const CODES_BY_FIREBASE_CODE = {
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
const CODES_BY_HTTP_STATUS = { 400: 'refused', 401: 'unauthenticated', 403: 'refused', 413: 'refused' }

export function toCloudError(error) {
  if (error instanceof CloudError) return error
  // The sign-in functions give the code in `details.reason`.
  const code = error.details?.reason ?? CODES_BY_FIREBASE_CODE[error.code] ?? 'unreachable'
  return new CloudError(code, error.message, { cause: error })
}

export function assertHttpSuccess(status, requestName) {
  if (status >= 200 && status < 300) return
  throw new CloudError(CODES_BY_HTTP_STATUS[status] ?? 'unreachable', `HTTP status ${status} for ${requestName}`)
}
