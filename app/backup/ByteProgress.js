/** Turns the progress of consecutive zip entries into a fraction of `totalBytes`. */
export class ByteProgress {
  #completedBytes = 0

  constructor(totalBytes, onProgress) {
    this.totalBytes = totalBytes
    this.onProgress = onProgress
  }

  /** Returns zip.js's `onprogress` callback for the next entry, which has `entryBytes` bytes. */
  trackEntry(entryBytes) {
    const precedingBytes = this.#completedBytes
    this.#completedBytes += entryBytes
    return (processedBytes, inputBytes) => {
      if (entryBytes === 0) return
      const completedEntryBytes = (entryBytes * processedBytes) / inputBytes
      this.onProgress((precedingBytes + completedEntryBytes) / this.totalBytes)
    }
  }
}
