export class MediaFileStore {
  constructor({ mediaLibrary, syncStore }) {
    this.mediaLibrary = mediaLibrary
    this.syncStore = syncStore
  }

  /** @returns {Promise<{ status: 'ready' | 'missing' | 'failed', uri: string | null }>} Never rejects. */
  async loadFile(media, variant, signal) {
    try {
      const uri =
        (await this.mediaLibrary.findLocalUri(media, variant)) ??
        (await this.syncStore.downloadMediaFile(media, variant, { signal }))
      return { status: uri === null ? 'missing' : 'ready', uri }
    } catch {
      return { status: 'failed', uri: null }
    }
  }
}
