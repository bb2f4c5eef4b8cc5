import { MAX_SOURCE_VIDEO_BYTES } from '../domain/limits'
import { BackupFormatError, InsufficientSpaceError } from './errors'

export const MAX_ENTRY_COUNT = 500_000
// A restore keeps the records of data.json in memory.
export const MAX_JSON_BYTES = 250_000_000
export const MAX_MEDIA_ENTRY_BYTES = MAX_SOURCE_VIDEO_BYTES
export const MAX_TOTAL_BYTES = 1_000_000_000_000

/** Left free, so that the journal can still be saved to afterwards. */
const RESERVED_BYTES = 20_000_000

export function assertWithinLimit(valueName, value, limit) {
  if (value <= limit) return
  throw new BackupFormatError('tooLarge', `Unsupported ${valueName}: expected at most ${limit}, received ${value}`)
}

export async function assertFreeSpace(fileStorage, byteCount) {
  const requiredBytes = byteCount + RESERVED_BYTES
  const freeBytes = await fileStorage.getFreeBytes()
  if (freeBytes < requiredBytes) throw new InsufficientSpaceError(requiredBytes, freeBytes)
}
