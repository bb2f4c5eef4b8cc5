import { STAGING_DIRECTORY } from '../backup/BackupRestorer'
import { ARCHIVE_DIRECTORY } from '../backup/BackupWriter'
import { BackupRepository } from '../database/BackupRepository'
import { CreateBackupFlow } from './backup/CreateBackupFlow'
import { RestoreFlow } from './backup/RestoreFlow'
import { LiveQuery } from './LiveQuery'

/** The Journal suggests a backup once this many dishes are in none. */
export const NOTICE_DISH_COUNT = 20

export class BackupStore {
  constructor(dependencies) {
    const { database, accountStore, fileStorage } = dependencies
    const backupRepository = new BackupRepository(dependencies)
    this.backupRepository = backupRepository
    this.accountStore = accountStore
    this.fileStorage = fileStorage
    this.createFlow = new CreateBackupFlow({ ...dependencies, backupRepository })
    this.restoreFlow = new RestoreFlow({ ...dependencies, backupRepository })
    this.stateQuery = new LiveQuery(
      database,
      () => backupRepository.getBackupState(NOTICE_DISH_COUNT),
      ({ tables }) => tables.has('dishes') || tables.has('backupState'),
    )
    // This one reads every dish, and runs only while the Backup screen observes it.
    this.sizeQuery = new LiveQuery(
      database,
      () => backupRepository.getJournalSize(),
      ({ tables }) => tables.has('dishes') || tables.has('media'),
    )
  }

  /** `null` if there has been none, and `undefined` until that is known. */
  get lastBackupAt() {
    return this.stateQuery.value?.lastBackupAt
  }

  get isNoticeVisible() {
    const state = this.stateQuery.value
    if (!state || this.accountStore.isSignedIn) return false
    return !state.isNoticeDismissed && state.dishWithoutBackupCount >= NOTICE_DISH_COUNT
  }

  start() {
    // The launch does not wait for this. A failure only wastes space, and the next launch repeats the deletion.
    Promise.allSettled([
      this.fileStorage.deleteDirectory(ARCHIVE_DIRECTORY),
      this.fileStorage.deleteDirectory(STAGING_DIRECTORY),
      this.restoreFlow.deleteStalePickedFile(),
    ])
  }

  stop() {
    this.createFlow.cancelTask()
    this.restoreFlow.cancelTask()
  }

  dismissNotice() {
    return this.backupRepository.dismissNotice()
  }
}
