import { makeObservable, observable, runInAction } from 'mobx'

import { BackupReader } from '../../backup/BackupReader'
import { BackupRestorer } from '../../backup/BackupRestorer'
import { BackupFlow } from './BackupFlow'

const PICKED_URI_KEY = 'pickedBackupUri'

/**
 * Its phases are `reading`, `syncing`, `restoring` and `committing`. Its own steps are `picking`, `choosing` and
 * `restored`.
 */
export class RestoreFlow extends BackupFlow {
  /** The number of restores in this launch. A file that was missing may exist after one. */
  restoreCount = 0
  #pickedUri = null
  #backup = null

  constructor(dependencies) {
    super(dependencies)
    const { accountStore, settingsStore, toastStore, documentGateway, fileStorage, settingsStorage } = dependencies
    this.backupReader = new BackupReader(dependencies)
    this.backupRestorer = new BackupRestorer({ ...dependencies, backupReader: this.backupReader })
    this.accountStore = accountStore
    this.settingsStore = settingsStore
    this.toastStore = toastStore
    this.documentGateway = documentGateway
    this.fileStorage = fileStorage
    this.settingsStorage = settingsStorage
    makeObservable(this, { restoreCount: observable })
  }

  pickBackup = () =>
    this.#runFileTask(async signal => {
      this.setStep({ name: 'picking' })
      const file = await this.documentGateway.pickFile()
      if (!file) return null
      this.#pickedUri = file.uri
      await this.settingsStorage.setItem(PICKED_URI_KEY, file.uri)
      const onProgress = fraction => this.setProgress('reading', fraction)
      this.#backup = await this.backupReader.readBackup(file.uri, { onProgress, signal })
      return this.#getChoosingStep()
    })

  /** @param {import('../../backup/restorePlan').RestoreMode} mode */
  restoreBackup = mode =>
    this.#runFileTask(async signal => {
      // A replace can remove from the account only the records that this device has.
      const mustSync = mode === 'replace' && this.accountStore.isSignedIn
      if (mustSync && !(await this.syncRecords(signal))) {
        return signal.aborted ? null : { name: 'failed', cause: 'syncFailed' }
      }
      const backup = this.#backup
      this.setProgress('restoring', 0)
      const summary = await this.backupRestorer.restoreBackup(backup, mode, {
        onProgress: fraction => this.setProgress('restoring', fraction),
        onCommit: () => this.setProgress('committing', 1),
        signal,
      })
      runInAction(() => {
        this.restoreCount += 1
      })
      if (mode === 'replace' && backup.language) {
        await this.toastStore.reportFailure(this.settingsStore.setLanguageSetting(backup.language))
      }
      return { name: 'restored', summary }
    })

  retryRestore = () => (this.#backup ? this.setStep(this.#getChoosingStep()) : this.pickBackup())

  closeFlow = () => {
    this.setStep(null)
    return this.#releaseFile()
  }

  /** Deletes the picked copy that a kill during an earlier launch's restore has left. */
  async deleteStalePickedFile() {
    const uri = await this.settingsStorage.getItem(PICKED_URI_KEY)
    if (uri) await this.fileStorage.deleteTemporaryFile(uri)
  }

  #getChoosingStep() {
    return { name: 'choosing', dishCount: this.#backup.records.dishes.length, exportedAt: this.#backup.exportedAt }
  }

  /** The picked copy can take gigabytes, so it is deleted as soon as the step offers nothing that reads it. */
  async #runFileTask(task) {
    await this.runTask(task)
    if (!this.#isFileNeeded) await this.#releaseFile()
  }

  get #isFileNeeded() {
    const { step } = this
    if (step === null || step.name === 'refused') return false
    // `retryRestore` reuses a backup that has been read.
    if (step.name === 'failed') return this.#backup !== null
    // The result offers an `undelete` of the skipped dishes.
    if (step.name === 'restored') return step.summary.deletedCount > 0
    return true
  }

  async #releaseFile() {
    const uri = this.#pickedUri
    this.#pickedUri = null
    this.#backup = null
    // If the deletion fails, the next launch repeats it.
    if (uri) await Promise.allSettled([this.fileStorage.deleteTemporaryFile(uri)])
  }
}
