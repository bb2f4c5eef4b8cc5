const { HttpsError } = require('firebase-functions/https')

// The app signs out on `unauthenticated`. The Admin SDK reports a failure to fetch Google's public keys with the code of
// a malformed token, so that code must not end a session.
const STATUSES_BY_AUTH_ERROR_CODE = {
  'auth/argument-error': 'permission-denied',
  'auth/id-token-expired': 'unauthenticated',
  'auth/id-token-revoked': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
}

function rethrowAsHttpsError(error) {
  const status = STATUSES_BY_AUTH_ERROR_CODE[error.code]
  throw status ? new HttpsError(status, `The ID token was refused: ${error.code}`) : error
}

/** Resolves to the uid of the request's ID token. Rejects unless that is a valid token from a sign-in by code. */
async function authenticateRequest({ auth }, httpRequest) {
  const idToken = httpRequest.get('Authorization')?.match(/^Bearer (.+)$/)?.[1]
  if (!idToken) throw new HttpsError('unauthenticated', 'Expected an ID token in the Authorization header')
  const claims = await auth.verifyIdToken(idToken, /* checkRevoked */ true).catch(rethrowAsHttpsError)
  const provider = claims.firebase.sign_in_provider
  if (provider !== 'custom') {
    throw new HttpsError('unauthenticated', `Expected sign_in_provider custom, received ${provider}`)
  }
  return claims.uid
}

module.exports = { authenticateRequest }
