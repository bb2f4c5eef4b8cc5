// `hasSkippedRecord` marks a device-only row for which a pull skipped the account's live record with the same id.
export const ADD_SKIPPED_RECORD_COLUMNS = `
  ALTER TABLE dishes ADD COLUMN hasSkippedRecord INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX dishesToPullAgain ON dishes (hasSkippedRecord) WHERE hasSkippedRecord = 1 AND deletedAt IS NOT NULL;

  ALTER TABLE reminders ADD COLUMN hasSkippedRecord INTEGER NOT NULL DEFAULT 0;
`
