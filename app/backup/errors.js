/**
 * A file that cannot be restored. `code` is `notBackup`, `damaged`, `encrypted`, `unsupportedCompression`,
 * `newerFormat`, `tooLarge`, `invalidJson` or `invalidRecord`. For the last two, `location` names the entry or field.
 */
export class BackupFormatError extends Error {
  name = 'BackupFormatError'

  constructor(code, message, { location, cause } = {}) {
    super(message, { cause })
    this.code = code
    this.location = location
  }
}

export class InsufficientSpaceError extends Error {
  name = 'InsufficientSpaceError'

  constructor(requiredBytes, freeBytes) {
    super(`Insufficient free space: expected at least ${requiredBytes} bytes, received ${freeBytes}`)
    this.missingBytes = requiredBytes - freeBytes
  }
}

/** A failure of the device's storage inside a zip.js call. It says nothing about the archive's integrity. */
export class FileAccessError extends Error {
  name = 'FileAccessError'

  constructor(cause) {
    super(cause.message, { cause })
  }
}
