/**
 * A failed request to the backend. `code` is one of:
 * - `unreachable`: no connection, a timeout or a server fault
 * - `refused`: the security rules or a function rejected the content
 * - `unauthenticated`: the session is missing, expired or revoked
 * - `accountDeleted`: the account was deleted, on any device
 * - `notFound`: no file has the requested key
 * - `invalidEmail`, `invalidCode`, `expiredCode`, `rateLimited`: sign-in only
 */
export class CloudError extends Error {
  name = 'CloudError'

  constructor(code, message, options) {
    super(message, options)
    this.code = code
  }
}
