// An outbox operation has no payload: a push sends the row as it then is. `dishId` groups a dish with its children.
// An operation or an upload is due when its next try is at 0. syncAccount has one row while an account is signed in,
// and none otherwise. The purge indexes hold the deleted rows that still have content.
export const CREATE_SYNC_TABLES = `
  CREATE TABLE outbox (
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    dishId TEXT,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextTryAt INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (entity, entityId)
  ) STRICT;
  CREATE INDEX outboxByDish ON outbox (dishId);
  CREATE INDEX outboxByNextTry ON outbox (ownerId, nextTryAt);

  CREATE TABLE syncAccount (
    accountId TEXT PRIMARY KEY,
    email TEXT,
    isMergeChoicePending INTEGER NOT NULL DEFAULT 0,
    pullCursor INTEGER NOT NULL DEFAULT 0,
    lastSyncAt INTEGER
  ) STRICT;

  CREATE INDEX dishesByOwner ON dishes (ownerId, deletedAt);
  CREATE INDEX mediaByUploadOrder ON media (ownerId, uploadNextTryAt, bytes)
    WHERE uploadState IN ('queued', 'uploading', 'failed');

  CREATE INDEX dishesByDeletion ON dishes (deletedAt) WHERE deletedAt IS NOT NULL;
  CREATE INDEX tagsToPurge ON tags (deletedAt) WHERE deletedAt IS NOT NULL AND name IS NOT NULL;
  CREATE INDEX dishTagsToPurge ON dishTags (deletedAt) WHERE deletedAt IS NOT NULL AND dishId IS NOT NULL;
  CREATE INDEX dishLinksToPurge ON dishLinks (deletedAt) WHERE deletedAt IS NOT NULL AND dishId IS NOT NULL;
  CREATE INDEX mediaToPurge ON media (deletedAt) WHERE deletedAt IS NOT NULL AND dishId IS NOT NULL;
  CREATE INDEX remindersToPurge ON reminders (deletedAt) WHERE deletedAt IS NOT NULL AND time IS NOT NULL;
`
