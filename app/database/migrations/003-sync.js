// An outbox operation has no payload: a push sends the row as it then is. `dishId` groups a dish with its children.
// syncAccount has one row while an account is signed in, and none otherwise.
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

  CREATE TABLE syncAccount (
    accountId TEXT PRIMARY KEY,
    pullCursor INTEGER NOT NULL DEFAULT 0,
    lastSyncAt INTEGER
  ) STRICT;
`
