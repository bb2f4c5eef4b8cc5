// Without INDEXED BY, SQLite chooses dishesByFoldedName and reads every unrated entry of the name.
const getLatestEntryUpdateSql = row => `
  UPDATE dishNameIndex SET (dishId, cookedOn, createdAt) = (
    SELECT id, cookedOn, createdAt FROM dishes WHERE foldedName = ${row}.foldedName AND deletedAt IS NULL
    ORDER BY cookedOn DESC, createdAt DESC, id DESC LIMIT 1
  ), latestRating = (
    SELECT rating FROM dishes INDEXED BY ratedDishesByFoldedName
    WHERE foldedName = ${row}.foldedName AND deletedAt IS NULL AND rating > 0
    ORDER BY cookedOn DESC, createdAt DESC, id DESC LIMIT 1
  ) WHERE foldedName = ${row}.foldedName;`

const ADD_NEW_ENTRY_SQL = `
  INSERT INTO dishNameIndex (foldedName, entryCount) SELECT new.foldedName, 1 WHERE new.deletedAt IS NULL
  ON CONFLICT (foldedName) DO UPDATE SET entryCount = entryCount + 1;
  ${getLatestEntryUpdateSql('new')}`

const REMOVE_OLD_ENTRY_SQL = `
  UPDATE dishNameIndex SET entryCount = entryCount - 1 WHERE foldedName = old.foldedName AND old.deletedAt IS NULL;
  DELETE FROM dishNameIndex WHERE foldedName = old.foldedName AND entryCount = 0;
  ${getLatestEntryUpdateSql('old')}`

// dishNameIndex has one row for each folded name of a live dish; it holds the latest entry and the latest rating.
// Triggers maintain it, because only they see the previous name of a renamed, tombstoned or hard-deleted row.
export const CREATE_DISH_HISTORY_INDEXES = `
  CREATE INDEX dishesByFoldedName ON dishes (foldedName, cookedOn, createdAt, id) WHERE deletedAt IS NULL;
  CREATE INDEX ratedDishesByFoldedName ON dishes (foldedName, cookedOn, createdAt, id, rating)
    WHERE deletedAt IS NULL AND rating > 0;

  CREATE TABLE dishNameIndex (
    foldedName TEXT PRIMARY KEY,
    entryCount INTEGER NOT NULL,
    dishId TEXT,
    cookedOn TEXT,
    createdAt INTEGER,
    latestRating INTEGER
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX dishNamesByLatestEntry ON dishNameIndex (cookedOn, createdAt, dishId, latestRating);

  CREATE TRIGGER indexInsertedDishName AFTER INSERT ON dishes BEGIN ${ADD_NEW_ENTRY_SQL} END;
  CREATE TRIGGER indexDeletedDishName AFTER DELETE ON dishes BEGIN ${REMOVE_OLD_ENTRY_SQL} END;
  CREATE TRIGGER indexUpdatedDishName AFTER UPDATE OF foldedName, cookedOn, createdAt, rating, deletedAt ON dishes BEGIN
    ${REMOVE_OLD_ENTRY_SQL}
    ${ADD_NEW_ENTRY_SQL}
  END;
`
