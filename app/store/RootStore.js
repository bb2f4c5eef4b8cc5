import { Mutex } from 'async-mutex'
import { action, makeObservable, observable } from 'mobx'

import { Database } from '../database/Database'
import { DishRepository } from '../database/DishRepository'
import { TagRepository } from '../database/TagRepository'
import { MediaLibrary } from '../media/MediaLibrary'
import { AccountStore } from './AccountStore'
import { BackupStore } from './BackupStore'
import { CalendarStore } from './CalendarStore'
import { DateStore } from './DateStore'
import { DishStore } from './DishStore'
import { EditorStore } from './EditorStore'
import { JournalStore } from './JournalStore'
import { MediaFileStore } from './MediaFileStore'
import { ReminderStore } from './ReminderStore'
import { SearchStore } from './SearchStore'
import { SettingsStore } from './SettingsStore'
import { SyncStore } from './SyncStore'
import { TagStore } from './TagStore'
import { ToastStore } from './ToastStore'

/** The whole app below its screens. */
export class RootStore {
  /** @type {'loading' | 'ready' | 'failed'} */
  status = 'loading'
  launchError = null
  #lifecycleMutex = new Mutex()

  /** @param {import('../services/deviceServices').Services} services */
  constructor(services) {
    this.services = services
    // Each constructor takes what it needs from the services and from the objects created before it.
    const createMember = MemberClass => new MemberClass({ ...services, ...this })

    this.database = new Database(services.openSqlConnection)
    this.dishRepository = createMember(DishRepository)
    this.tagRepository = createMember(TagRepository)
    this.mediaLibrary = createMember(MediaLibrary)

    this.settingsStore = createMember(SettingsStore)
    this.toastStore = createMember(ToastStore)
    this.dateStore = createMember(DateStore)
    this.syncStore = createMember(SyncStore)
    this.accountStore = createMember(AccountStore)
    this.mediaFileStore = createMember(MediaFileStore)
    this.tagStore = createMember(TagStore)
    this.dishStore = createMember(DishStore)
    this.journalStore = createMember(JournalStore)
    this.searchStore = createMember(SearchStore)
    this.calendarStore = createMember(CalendarStore)
    this.editorStore = createMember(EditorStore)
    this.reminderStore = createMember(ReminderStore)
    this.backupStore = createMember(BackupStore)

    makeObservable(this, { status: observable, setStatus: action })
  }

  /** The members that have `start` and `stop`, in start order. `stop` must be safe without a prior `start`. */
  get #lifecycleMembers() {
    return [
      this.settingsStore,
      this.dateStore,
      this.journalStore,
      this.searchStore,
      this.editorStore,
      this.mediaLibrary,
      this.syncStore,
      this.accountStore,
      this.reminderStore,
      this.backupStore,
    ]
  }

  /** Opens the journal. A failure sets `status` to `failed`, after which this can be called again. */
  start() {
    return this.#lifecycleMutex.runExclusive(async () => {
      if (this.status === 'ready') return
      this.setStatus('loading')
      try {
        await this.settingsStore.loadSettings()
        await this.database.open()
        for (const member of this.#lifecycleMembers) await member.start()
        this.setStatus('ready')
      } catch (error) {
        await this.#stopMembers()
        this.launchError = error
        this.setStatus('failed')
      }
    })
  }

  stop() {
    return this.#lifecycleMutex.runExclusive(() => {
      this.setStatus('loading')
      return this.#stopMembers()
    })
  }

  setStatus(status) {
    this.status = status
  }

  async #stopMembers() {
    for (const member of this.#lifecycleMembers.reverse()) await member.stop()
    await this.database.close()
  }
}
