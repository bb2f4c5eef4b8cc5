import { Mutex } from 'async-mutex'
import { action, makeObservable, observable, runInAction, when } from 'mobx'

import { createPendingMediaItem } from '../../domain/draft'
import { MAX_MEDIA_COUNT } from '../../domain/limits'
import { isStorageFullError } from '../../domain/storageError'
import { importPickedAsset, MediaLimitError } from '../../media/importPickedAsset'

function getImportErrorCode(error, kind) {
  if (error instanceof MediaLimitError) return error.code
  if (isStorageFullError(error)) return 'mediaStorageFull'
  return kind === 'video' ? 'videoUnreadable' : 'photoUnreadable'
}

/** The editor's photos and videos: picking, importing, ordering and removal. */
export class DraftMediaList {
  /** Why items of the latest selection were not added, as keys under `editor.errors`. */
  errors = []
  /** Stays true after the picker has closed, while the system copies the selection or downloads it from the cloud. */
  isPicking = false
  isPermissionDenied = false
  /** The compression progress, from 0 to 1, of each video by media id. */
  progressById = new Map()
  #abortControllersById = new Map()
  // Photos are imported in turn, so that each tile fills without waiting for the whole selection to be compressed.
  #photoMutex = new Mutex()

  /** @param {import('../../domain/draft').DraftMediaItem[]} items */
  constructor({ mediaPicker, mediaProcessor, mediaLibrary, fileStorage, generateId }, items) {
    this.mediaPicker = mediaPicker
    this.mediaLibrary = mediaLibrary
    this.importServices = { fileStorage, mediaProcessor }
    this.generateId = generateId
    this.items = items
    makeObservable(this, {
      items: observable.ref,
      errors: observable.ref,
      isPicking: observable,
      isPermissionDenied: observable,
      progressById: observable,
      moveItem: action,
      removeItem: action,
      clearMessages: action,
    })
  }

  get remainingCapacity() {
    return Math.max(0, MAX_MEDIA_COUNT - this.items.length)
  }

  /** Returns whether another item can be added, and shows the limit if not. */
  checkCapacity() {
    if (this.remainingCapacity === 0) this.#addError('tooManyMedia')
    return this.remainingCapacity > 0
  }

  /**
   * Adds what the user picks, and resolves once it is imported. Never rejects.
   * @param {'library' | 'photo' | 'video'} source The last two use the camera.
   * @param {() => Promise<void>} storeDraft Awaited first, because Android may kill the app behind the picker.
   */
  async pickItems(source, storeDraft) {
    if (this.isPicking || !this.checkCapacity()) return
    this.clearMessages()
    runInAction(() => (this.isPicking = true))
    await storeDraft()
    const assets = await this.#openPicker(source)

    const { remainingCapacity } = this
    const newItems = assets.slice(0, remainingCapacity).map(asset => createPendingMediaItem(this.generateId(), asset))
    const excessAssets = assets.slice(remainingCapacity)
    if (excessAssets.length > 0) this.#addError('tooManyMedia')
    runInAction(() => {
      this.items = [...this.items, ...newItems]
      this.isPicking = false
    })
    await Promise.allSettled([
      this.importPendingItems(),
      ...excessAssets.map(asset => this.importServices.fileStorage.deleteTemporaryFile(asset.uri)),
    ])
  }

  /** Starts the import of each item that still needs one, such as an item that a kill interrupted. */
  importPendingItems() {
    const pendingItems = this.items.filter(item => item.asset && !this.#abortControllersById.has(item.id))
    return Promise.all(pendingItems.map(item => this.#importItem(item)))
  }

  waitForImports() {
    return when(() => !this.isPicking && this.items.every(item => !item.asset))
  }

  moveItem(id, toIndex) {
    const movedItem = this.items.find(item => item.id === id)
    const otherItems = this.items.filter(item => item !== movedItem)
    // A failed import can remove an item while it is being dragged.
    if (movedItem) this.items = [...otherItems.slice(0, toIndex), movedItem, ...otherItems.slice(toIndex)]
  }

  /** The files of an item that the saved dish has are kept until the removal is saved. */
  removeItem(removedItem) {
    this.items = this.items.filter(item => item.id !== removedItem.id)
    return this.releaseItems([removedItem])
  }

  /** Cancels the imports of `items` and deletes those of their files that no dish uses. */
  async releaseItems(items) {
    for (const { id } of items) this.#abortControllersById.get(id)?.abort()
    // The clean-up after the next launch deletes any file that this leaves.
    await Promise.allSettled([this.mediaLibrary.deleteUnusedFiles(items)])
  }

  clearMessages() {
    this.errors = []
    this.isPermissionDenied = false
  }

  async #openPicker(source) {
    try {
      const { status, assets } = await (source === 'library'
        ? this.mediaPicker.pickFromLibrary({ selectionLimit: this.remainingCapacity })
        : this.mediaPicker.captureWithCamera(source))
      runInAction(() => (this.isPermissionDenied = status === 'permissionDenied'))
      return assets
    } catch (error) {
      this.#addError(isStorageFullError(error) ? 'mediaStorageFull' : 'pickerFailed')
      return []
    }
  }

  async #importItem(pendingItem) {
    const { id, kind, takenOn, asset } = pendingItem
    const controller = new AbortController()
    const { signal } = controller
    const onProgress = action(fraction => this.progressById.set(id, fraction))
    this.#abortControllersById.set(id, controller)
    this.mediaLibrary.protectFiles([id])
    try {
      const runImport = () => importPickedAsset(this.importServices, asset, { id, onProgress, signal })
      const importedItem = await (kind === 'photo' ? this.#photoMutex.runExclusive(runImport) : runImport())
      // Only video compression can be cancelled, so a removed photo's files arrive after its removal.
      if (signal.aborted) return await this.removeItem(pendingItem)
      runInAction(() => (this.items = this.items.map(item => (item.id === id ? { ...importedItem, takenOn } : item))))
    } catch (error) {
      if (!signal.aborted) this.#addError(getImportErrorCode(error, kind))
      await this.removeItem(pendingItem)
    }
  }

  #addError(code) {
    if (!this.errors.includes(code)) runInAction(() => (this.errors = [...this.errors, code]))
  }
}
