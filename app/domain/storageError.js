// SQLite, POSIX and Foundation each word this error differently, and the native modules pass on only the text.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i

export function isStorageFullError(error) {
  return STORAGE_FULL_PATTERN.test(error.message)
}
