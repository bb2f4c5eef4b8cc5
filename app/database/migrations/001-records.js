// Content columns are nullable because a tombstone keeps only its id and timestamps.
// No foreign key joins two synced tables, because a pull can deliver a child before its parent.
// `ownerId` is the account that a row belongs to; it outlasts a sign-out.
export const CREATE_RECORD_TABLES = `
  CREATE TABLE dishes (
    id TEXT PRIMARY KEY,
    name TEXT,
    foldedName TEXT,
    cookedOn TEXT,
    rating INTEGER,
    createdAt INTEGER,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT,
    notes TEXT
  ) STRICT;
  CREATE INDEX dishesByJournalOrder ON dishes (cookedOn, createdAt, id, rating) WHERE deletedAt IS NULL;

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT,
    nameKey TEXT,
    mergedIntoTagId TEXT,
    dishCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT
  ) STRICT;
  CREATE INDEX tagsByNameKey ON tags (nameKey) WHERE deletedAt IS NULL;
  CREATE INDEX tagsByMergeTarget ON tags (mergedIntoTagId) WHERE mergedIntoTagId IS NOT NULL;

  CREATE TABLE dishTags (
    id TEXT PRIMARY KEY,
    dishId TEXT,
    tagId TEXT,
    position INTEGER,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT
  ) STRICT;
  CREATE INDEX dishTagsByDish ON dishTags (dishId, position) WHERE deletedAt IS NULL;
  CREATE INDEX dishTagsByTag ON dishTags (tagId, ownerId) WHERE deletedAt IS NULL;

  CREATE TABLE dishLinks (
    id TEXT PRIMARY KEY,
    dishId TEXT,
    url TEXT,
    position INTEGER,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT
  ) STRICT;
  CREATE INDEX dishLinksByDish ON dishLinks (dishId, position) WHERE deletedAt IS NULL;

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    dishId TEXT,
    kind TEXT,
    width INTEGER,
    height INTEGER,
    durationSec REAL,
    bytes INTEGER,
    position INTEGER,
    localUri TEXT,
    uploadState TEXT NOT NULL,
    uploadAttempts INTEGER NOT NULL DEFAULT 0,
    uploadNextTryAt INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT
  ) STRICT;
  CREATE INDEX mediaByDish ON media (dishId, position) WHERE deletedAt IS NULL;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    time TEXT,
    weekdays TEXT,
    enabled INTEGER,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    ownerId TEXT
  ) STRICT;
`
