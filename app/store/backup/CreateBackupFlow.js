import { BackupWriter } from '../../backup/BackupWriter'
import { BackupFlow, getFailureCause } from './BackupFlow'

/**
 * Its phases are `syncing`, `downloading` and `writing`. Its own steps are `downloadsFailed` and `ready`. A ready archive
 * has the actions `share` and `save`: the step holds the `pendingAction`, the `completedActions` and the `cause` of a
 * failed one.
 */
export class CreateBackupFlow extends BackupFlow {
  #archive = null

  constructor(dependencies) {
    super(dependencies)
    const { backupRepository, settingsStore, toastStore, documentGateway, fileStorage } = dependencies
    this.backupWriter = new BackupWriter(dependencies)
    this.backupRepository = backupRepository
    this.settingsStore = settingsStore
    this.toastStore = toastStore
    this.documentGateway = documentGateway
    this.fileStorage = fileStorage
  }

  createBackup({ shouldSkipDownloads = false } = {}) {
    return this.runTask(async signal => {
      // An unfinished pull leaves dishes without their media, and a replace from such a backup would delete those.
      const hasSyncFailed = this.syncStore.isEnabled && !(await this.syncRecords(signal))
      if (signal.aborted) return null
      this.setProgress('writing', 0)
      const failedCount = shouldSkipDownloads ? 0 : await this.#downloadMissingMedia(signal)
      if (signal.aborted) return null
      if (failedCount > 0) return { name: 'downloadsFailed', failedCount }

      this.#archive = await this.backupWriter.writeArchive({
        language: this.settingsStore.languageSetting,
        onProgress: fraction => this.setProgress('writing', fraction),
        signal,
      })
      const { dishIds, size, missingFileCount } = this.#archive
      return { name: 'ready', dishCount: dishIds.length, size, missingFileCount, hasSyncFailed, completedActions: [] }
    })
  }

  shareArchive = () =>
    this.#exportArchive('share', async uri => {
      await this.documentGateway.shareFile(uri)
      return true
    })

  saveArchive = () => this.#exportArchive('save', uri => this.documentGateway.saveToDirectory(uri))

  /** The app that received a shared archive may read it later, so that one stays until the next launch. */
  closeFlow = async () => {
    const isArchiveUnused = this.step?.name === 'ready' && !this.step.completedActions.includes('share')
    this.setStep(null)
    // If the deletion fails, the next launch repeats it.
    if (isArchiveUnused) await Promise.allSettled([this.fileStorage.deleteFile(this.#archive.path)])
  }

  async #downloadMissingMedia(signal) {
    const onProgress = ({ completedCount, totalCount }) => this.setProgress('downloading', completedCount / totalCount)
    const { failedCount } = await this.syncStore.downloadMissingMedia({ onProgress, signal })
    return failedCount
  }

  /** A backup is recorded only once it has left the app. `exportFile` resolves to `false` if the user cancelled. */
  #exportArchive(actionName, exportFile) {
    return this.runTask(async () => {
      const step = { ...this.step, cause: null }
      this.setStep({ ...step, pendingAction: actionName })
      try {
        if (!(await exportFile(this.fileStorage.getUri(this.#archive.path)))) return step
      } catch (error) {
        return { ...step, cause: getFailureCause(error) }
      }
      await this.toastStore.reportFailure(this.backupRepository.recordBackup(this.#archive))
      return { ...step, completedActions: [...step.completedActions, actionName] }
    })
  }
}
