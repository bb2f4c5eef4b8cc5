import { action, computed, makeObservable, observable, reaction } from 'mobx'

import { buildDishInput, hasUnsavedChanges } from '../../domain/draft'
import { DishForm } from './DishForm'
import { DraftAutosave } from './DraftAutosave'
import { DraftMediaList } from './DraftMediaList'
import { loadSourceDish } from './loadSourceDish'
import { NameSuggestions } from './NameSuggestions'

/** One open editor, from its initial draft until it is saved or discarded. */
export class EditorSession {
  /** @type {'editing' | 'saving' | 'saved' | 'discarded'} */
  status = 'editing'
  #disposers = []

  /** @param {import('../../domain/draft').Draft} initialDraft */
  constructor(dependencies, initialDraft) {
    this.dishRepository = dependencies.dishRepository
    this.draftRepository = dependencies.draftRepository
    this.historyRepository = dependencies.historyRepository
    this.toastStore = dependencies.toastStore
    this.initialDraft = initialDraft
    this.dishId = initialDraft.dishId
    this.isNewDish = initialDraft.baseDish === null
    this.form = new DishForm(dependencies, initialDraft)
    this.mediaList = new DraftMediaList(dependencies, initialDraft.media)
    this.nameSuggestions = new NameSuggestions(dependencies)
    // A draft without changes is kept while the picker is open, so that the next launch knows which dish it was for.
    this.autosave = new DraftAutosave(dependencies, initialDraft.id, () =>
      this.hasUnsavedChanges || this.mediaList.isPicking ? this.draft : null,
    )
    makeObservable(this, {
      status: observable,
      draft: computed,
      hasUnsavedChanges: computed,
      photoDate: computed,
      setStatus: action,
    })
  }

  get draft() {
    const { values, sourceDish } = this.form
    return { ...this.initialDraft, values: { ...values }, sourceDish, media: this.mediaList.items }
  }

  get isOpen() {
    return this.status === 'editing' || this.status === 'saving'
  }

  get hasUnsavedChanges() {
    return this.isOpen && hasUnsavedChanges(this.draft)
  }

  /** The date of a new dish's first photo if it differs from the dish's date, or `null`. */
  get photoDate() {
    const takenOn = this.mediaList.items.find(item => item.kind === 'photo')?.takenOn
    return this.isNewDish && takenOn && takenOn !== this.form.values.cookedOn ? takenOn : null
  }

  /** @returns {'name' | 'media' | 'notes' | 'tags' | 'links' | undefined} */
  get firstInvalidField() {
    const { nameError, notesError, tagError, linkError } = this.form
    const [mediaError] = this.mediaList.errors
    const errors = { name: nameError, media: mediaError, notes: notesError, tags: tagError, links: linkError }
    return Object.keys(errors).find(field => errors[field])
  }

  start() {
    this.#startAutosave()
    this.mediaList.importPendingItems()
  }

  /** Ends the session when its screen unmounts. A draft with unsaved changes stays stored for the next launch. */
  close() {
    return this.hasUnsavedChanges ? this.#stopAutosave() : this.discardDraft()
  }

  setStatus(status) {
    this.status = status
  }

  async setName(text) {
    this.form.setValue('name', text)
    if (this.isNewDish) await this.nameSuggestions.loadDishes(text)
  }

  /** Makes this entry a repeat of a suggested dish, and keeps what was already entered. */
  async applySuggestion(dishId) {
    const { dishRepository, historyRepository } = this
    const dish = await loadSourceDish({ dishRepository, historyRepository }, dishId)
    if (dish) this.form.applySourceDish(dish)
    await this.nameSuggestions.clearDishes()
  }

  async pickMedia(source) {
    await this.mediaList.pickItems(source, () => this.autosave.writeDraft())
    // A slow selection can arrive after the editor was cancelled.
    if (this.status === 'discarded') await this.mediaList.releaseItems(this.mediaList.items)
  }

  /** Validates, waits for running imports and saves. On success `status` becomes `saved`. Never rejects. */
  async saveDish() {
    if (this.status !== 'editing') return
    this.mediaList.clearMessages()
    if (!this.form.validate()) return
    this.setStatus('saving')
    await this.toastStore.reportFailure(this.#writeDish())
    if (this.status === 'saving') this.setStatus('editing')
  }

  async discardDraft() {
    if (!this.isOpen) return
    this.setStatus('discarded')
    await Promise.all([this.#deleteDraft(), this.mediaList.releaseItems(this.mediaList.items)])
  }

  async #writeDish() {
    await this.mediaList.waitForImports()
    // The user can keep typing while a video is compressing, and its import can fail.
    if (!this.form.validate() || this.mediaList.errors.length > 0) return
    const { draft } = this
    const storedDish = this.isNewDish ? null : await this.dishRepository.getDish(this.dishId)
    if (this.status === 'discarded') return
    // Saving an unchanged dish would make it win over an edit from another device that has not synced yet.
    await (this.isNewDish || hasUnsavedChanges(draft) ? this.#commitDraft(draft, storedDish) : this.#deleteDraft())
    this.setStatus('saved')
  }

  async #commitDraft(draft, storedDish) {
    // An autosave queued behind the transaction would store the deleted draft again.
    this.#stopAutosave()
    try {
      await this.dishRepository.saveDish(buildDishInput(draft, storedDish), draft.baseDish, draft.id)
    } catch (error) {
      if (this.isOpen) this.#startAutosave()
      throw error
    }
  }

  async #deleteDraft() {
    this.#stopAutosave()
    // A row that remains is offered at the next launch, where it can be discarded again.
    await Promise.allSettled([this.draftRepository.deleteDraft(this.initialDraft.id)])
  }

  #startAutosave() {
    this.autosave.start()
    this.#disposers = [
      reaction(
        () => this.draft,
        () => this.autosave.scheduleWrite(),
        { fireImmediately: this.hasUnsavedChanges },
      ),
      // A photo from the camera exists nowhere else, so a change to the media is written without delay.
      reaction(
        () => this.mediaList.items,
        () => this.autosave.writeDraft(),
      ),
    ]
  }

  #stopAutosave() {
    for (const dispose of this.#disposers) dispose()
    this.autosave.stop()
  }
}
