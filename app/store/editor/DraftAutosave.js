/** The longest time for which typed text is only in memory. */
export const AUTOSAVE_DELAY_MS = 500

/** Keeps one draft's row current. */
export class DraftAutosave {
  #isRunning = false
  #hasReportedFailure = false
  #cancelTimer = null
  #unsubscribe = null

  /** @param {() => import('../../domain/draft').Draft | null} getDraft Returns `null` if there is nothing to keep. */
  constructor({ draftRepository, appLifecycle, clock, toastStore }, draftId, getDraft) {
    this.draftRepository = draftRepository
    this.appLifecycle = appLifecycle
    this.clock = clock
    this.toastStore = toastStore
    this.draftId = draftId
    this.getDraft = getDraft
  }

  start() {
    this.#isRunning = true
    this.#unsubscribe = this.appLifecycle.subscribe(state => (state === 'background' ? this.writeDraft() : undefined))
  }

  stop() {
    this.#isRunning = false
    this.#unsubscribe?.()
    this.#clearTimer()
  }

  scheduleWrite() {
    this.#cancelTimer ??= this.clock.startTimer(() => this.writeDraft(), AUTOSAVE_DELAY_MS)
  }

  /** Never rejects. The first failure is shown to the user; repeating it would interrupt every keystroke. */
  async writeDraft() {
    this.#clearTimer()
    if (!this.#isRunning) return
    const draft = this.getDraft()
    try {
      await (draft ? this.draftRepository.saveDraft(draft) : this.draftRepository.deleteDraft(this.draftId))
    } catch {
      if (!this.#hasReportedFailure) this.toastStore.showToast('editor.autosaveFailed')
      this.#hasReportedFailure = true
    }
  }

  #clearTimer() {
    this.#cancelTimer?.()
    this.#cancelTimer = null
  }
}
