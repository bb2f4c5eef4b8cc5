const CANCELLED_RESULT = { status: 'cancelled', assets: [] }

/** A `MediaPicker` that returns the selections that a test has queued, and is cancelled when there is none. */
export class FakeMediaPicker {
  isCameraDenied = false
  /** `{ source: 'library', selectionLimit }` or `{ source: 'camera', kind }` for each time that it was opened. */
  requests = []
  #selections = []
  #pendingAssets = []

  constructor(fileStorage) {
    this.fileStorage = fileStorage
  }

  /** Returns a `PickedAsset` whose temporary file holds `content`. */
  createAsset({ kind = 'photo', content = `${kind} content`, ...overrides } = {}) {
    const uri = this.fileStorage.createTemporaryFile(content)
    return { uri, kind, bytes: content.length, durationSec: kind === 'video' ? 12 : null, takenOn: null, ...overrides }
  }

  /** Sets what the user picks next. Each of `assetOptions` is passed to `createAsset`. */
  queueSelection(assetOptions) {
    this.#selections.push(assetOptions.map(options => this.createAsset(options)))
  }

  /** Sets what the user picked while Android had killed the app. */
  setPendingAssets(assetOptions) {
    this.#pendingAssets = assetOptions.map(options => this.createAsset(options))
  }

  async pickFromLibrary({ selectionLimit }) {
    if (selectionLimit < 1) throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`)
    this.requests.push({ source: 'library', selectionLimit })
    return this.#dequeueResult()
  }

  async captureWithCamera(kind) {
    this.requests.push({ source: 'camera', kind })
    return this.isCameraDenied ? { status: 'permissionDenied', assets: [] } : this.#dequeueResult()
  }

  async getPendingAssets() {
    return this.#pendingAssets.splice(0)
  }

  #dequeueResult() {
    const assets = this.#selections.shift()
    return assets ? { status: 'picked', assets } : CANCELLED_RESULT
  }
}
