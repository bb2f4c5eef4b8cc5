import { action, makeObservable, observable, runInAction } from 'mobx'

import { DishHistoryRepository } from '../database/DishHistoryRepository'
import { DraftRepository } from '../database/DraftRepository'
import {
  createBlankDraft,
  createDraftFromDish,
  createEditDraft,
  createPendingMediaItem,
  hasUnsavedChanges,
} from '../domain/draft'
import { MAX_MEDIA_COUNT } from '../domain/limits'
import { EditorSession } from './editor/EditorSession'
import { loadSourceDish } from './editor/loadSourceDish'

/** Opens editors, and recovers the drafts of editors that an earlier launch left open. */
export class EditorStore {
  /** The stored drafts that have not been resumed or dismissed in this launch, the latest first. */
  recoveredDrafts = []

  constructor(dependencies) {
    this.draftRepository = new DraftRepository(dependencies)
    const historyRepository = new DishHistoryRepository(dependencies)
    this.sessionDependencies = { ...dependencies, draftRepository: this.draftRepository, historyRepository }
    this.dishRepository = dependencies.dishRepository
    this.mediaLibrary = dependencies.mediaLibrary
    this.mediaPicker = dependencies.mediaPicker
    this.fileStorage = dependencies.fileStorage
    this.dateStore = dependencies.dateStore
    this.toastStore = dependencies.toastStore
    this.generateId = dependencies.generateId
    makeObservable(this, { recoveredDrafts: observable.ref, dismissRecoveredDraft: action })
  }

  async start() {
    const drafts = await this.#attachPendingAssets(await this.draftRepository.listDrafts())
    const changedDrafts = drafts.filter(hasUnsavedChanges)
    this.mediaLibrary.protectFiles(changedDrafts.flatMap(draft => draft.media.map(item => item.id)))
    runInAction(() => (this.recoveredDrafts = changedDrafts))
    // The next launch repeats a deletion that fails.
    const unchangedDrafts = drafts.filter(draft => !changedDrafts.includes(draft))
    await Promise.allSettled(unchangedDrafts.map(draft => this.draftRepository.deleteDraft(draft.id)))
  }

  // Each session is closed by its screen.
  stop() {}

  /** Resolves to the started `EditorSession` for the editor route's `params`, or to `null` if its dish is deleted. */
  async openSession(params = {}) {
    const draft = await this.#loadDraft(params)
    if (!draft) return null
    this.dismissRecoveredDraft(draft.id)
    this.mediaLibrary.protectFiles(draft.media.map(item => item.id))
    const session = new EditorSession(this.sessionDependencies, draft)
    session.start()
    return session
  }

  /** Stops offering a draft in this launch. It stays stored. */
  dismissRecoveredDraft(draftId) {
    this.recoveredDrafts = this.recoveredDrafts.filter(draft => draft.id !== draftId)
  }

  async deleteRecoveredDraft(draft) {
    await this.draftRepository.deleteDraft(draft.id)
    this.dismissRecoveredDraft(draft.id)
    await this.mediaLibrary.deleteUnusedFiles(draft.media)
    for (const { asset } of draft.media) {
      if (asset) await this.fileStorage.deleteTemporaryFile(asset.uri)
    }
  }

  async #loadDraft({ draftId, dishId, sourceDishId, cookedOn = this.dateStore.today }) {
    if (draftId) return this.recoveredDrafts.find(draft => draft.id === draftId)
    const options = { id: this.generateId(), cookedOn }
    if (dishId) {
      const dish = await this.dishRepository.getDish(dishId)
      return dish && createEditDraft(dish, options)
    }
    if (sourceDishId) {
      const sourceDish = await loadSourceDish(this.sessionDependencies, sourceDishId)
      return sourceDish && createDraftFromDish(sourceDish, options)
    }
    return createBlankDraft(options)
  }

  /** Resolves to `drafts`, with the result of a picker behind which Android killed the app added to the latest one. */
  async #attachPendingAssets(drafts) {
    const assets = await this.mediaPicker.getPendingAssets().catch(() => {
      this.toastStore.showToast('editor.errors.pickerFailed')
      return []
    })
    if (assets.length === 0) return drafts
    const latestDraft = drafts[0] ?? (await this.#loadDraft({}))
    const pendingItems = assets.map(asset => createPendingMediaItem(this.generateId(), asset))
    const draft = { ...latestDraft, media: [...latestDraft.media, ...pendingItems].slice(0, MAX_MEDIA_COUNT) }
    await this.toastStore.reportFailure(this.draftRepository.saveDraft(draft))
    return [draft, ...drafts.slice(1)]
  }
}
