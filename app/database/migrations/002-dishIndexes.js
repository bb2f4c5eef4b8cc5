// Both tables are derived from live rows by refreshDishIndexes. They are clustered in journal order, so that a search
// or a tag filter reads sequentially and stops after one page.
export const CREATE_DISH_INDEX_TABLES = `
  CREATE TABLE dishSearchIndex (
    cookedOn TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    dishId TEXT NOT NULL UNIQUE REFERENCES dishes (id) ON DELETE CASCADE,
    foldedText TEXT NOT NULL,
    PRIMARY KEY (cookedOn, createdAt, dishId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE dishTagIndex (
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    cookedOn TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    dishId TEXT NOT NULL REFERENCES dishes (id) ON DELETE CASCADE,
    rating INTEGER NOT NULL,
    PRIMARY KEY (tagId, cookedOn, createdAt, dishId),
    UNIQUE (dishId, tagId)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER incrementTagDishCount AFTER INSERT ON dishTagIndex BEGIN
    UPDATE tags SET dishCount = dishCount + 1 WHERE id = new.tagId;
  END;
  CREATE TRIGGER decrementTagDishCount AFTER DELETE ON dishTagIndex BEGIN
    UPDATE tags SET dishCount = dishCount - 1 WHERE id = old.tagId;
  END;
`
