// Each editor has its own row, so that a new editor cannot overwrite a draft that is waiting to be recovered.
// `content` is a `Draft` as JSON. Drafts are neither synced nor backed up.
export const CREATE_DRAFT_TABLE = `
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    content TEXT NOT NULL
  ) STRICT;
`
