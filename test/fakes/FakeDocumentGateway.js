import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

/** A `DocumentGateway` that picks `fileToPick`, and records what was shared and saved. */
export class FakeDocumentGateway {
  /** The content of the file that the user picks, or `null` if they cancel. */
  fileToPick = null
  shouldCancelSave = false
  sharedUris = []
  /** @type {{ name: string, content: Buffer }[]} */
  savedFiles = []

  constructor(fileStorage) {
    this.fileStorage = fileStorage
  }

  async pickFile() {
    if (this.fileToPick === null) return null
    return { uri: this.fileStorage.createTemporaryFile(this.fileToPick) }
  }

  async shareFile(uri) {
    this.sharedUris.push(uri)
  }

  async saveToDirectory(uri) {
    if (this.shouldCancelSave) return false
    const filePath = fileURLToPath(uri)
    this.savedFiles.push({ name: path.basename(filePath), content: fs.readFileSync(filePath) })
    return true
  }
}
