export const CREATE_DISH_HISTORY_INDEXES = `
  CREATE INDEX dishesByFoldedName ON dishes (foldedName, cookedOn, createdAt, id) WHERE deletedAt IS NULL;
`
