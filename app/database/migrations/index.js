import { CREATE_RECORD_TABLES } from './001-records'
import { CREATE_DISH_INDEX_TABLES } from './002-dishIndexes'
import { CREATE_SYNC_TABLES } from './003-sync'
import { CREATE_DISH_HISTORY_INDEXES } from './004-dishHistory'
import { CREATE_DRAFT_TABLE } from './005-drafts'
import { CREATE_BACKUP_TABLES } from './006-backup'
import { ADD_SKIPPED_RECORD_COLUMNS } from './007-skippedRecords'

/** `user_version` is the number of migrations applied. Append to this list; never change a released entry. */
export const MIGRATIONS = [
  CREATE_RECORD_TABLES,
  CREATE_DISH_INDEX_TABLES,
  CREATE_SYNC_TABLES,
  CREATE_DISH_HISTORY_INDEXES,
  CREATE_DRAFT_TABLE,
  CREATE_BACKUP_TABLES,
  ADD_SKIPPED_RECORD_COLUMNS,
]
