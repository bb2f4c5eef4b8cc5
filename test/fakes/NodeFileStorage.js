import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

function createParentDirectory(filePath) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true })
  return filePath
}

/** A `FileStorage` over real files under `rootDirectory`. */
export class NodeFileStorage {
  constructor(rootDirectory) {
    this.rootDirectory = rootDirectory
    this.storageDirectory = path.join(rootDirectory, 'documents')
    this.cacheDirectory = path.join(rootDirectory, 'cache')
    fs.mkdirSync(this.cacheDirectory, { recursive: true })
  }

  /** For tests and fakes: writes `content` to a new file in the cache, and returns its URI. */
  createTemporaryFile(content) {
    const filePath = path.join(this.cacheDirectory, randomUUID())
    fs.writeFileSync(filePath, content)
    return pathToFileURL(filePath).href
  }

  /** For tests and fakes. */
  getAbsolutePath(storagePath) {
    return path.join(this.storageDirectory, storagePath)
  }

  getUri(storagePath) {
    return pathToFileURL(this.getAbsolutePath(storagePath)).href
  }

  async getFileSize(storagePath) {
    return fs.statSync(this.getAbsolutePath(storagePath), { throwIfNoEntry: false })?.size ?? null
  }

  async importFile(temporaryUri, storagePath) {
    fs.renameSync(fileURLToPath(temporaryUri), createParentDirectory(this.getAbsolutePath(storagePath)))
  }

  async moveFile(sourcePath, destinationPath) {
    fs.renameSync(this.getAbsolutePath(sourcePath), createParentDirectory(this.getAbsolutePath(destinationPath)))
  }

  async deleteFile(storagePath) {
    fs.rmSync(this.getAbsolutePath(storagePath), { force: true })
  }

  async deleteDirectory(storagePath) {
    fs.rmSync(this.getAbsolutePath(storagePath), { force: true, recursive: true })
  }

  async deleteTemporaryFile(temporaryUri) {
    const filePath = fileURLToPath(temporaryUri)
    if (filePath.startsWith(this.cacheDirectory)) fs.rmSync(filePath, { force: true })
  }

  async listFileNames(storagePath) {
    const directory = this.getAbsolutePath(storagePath)
    if (!fs.existsSync(directory)) return []
    const entries = fs.readdirSync(directory, { withFileTypes: true })
    return entries.filter(entry => entry.isFile()).map(entry => entry.name)
  }

  async getFreeBytes() {
    const { bavail, bsize } = fs.statfsSync(this.rootDirectory)
    return bavail * bsize
  }

  async openReader(uri) {
    const descriptor = fs.openSync(fileURLToPath(uri), 'r')
    return {
      size: fs.fstatSync(descriptor).size,
      read: async (offset, length) => {
        const bytes = new Uint8Array(length)
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset))
      },
      close: async () => fs.closeSync(descriptor),
    }
  }

  async openWriter(storagePath) {
    const descriptor = fs.openSync(createParentDirectory(this.getAbsolutePath(storagePath)), 'w')
    return {
      write: async bytes => fs.writeFileSync(descriptor, bytes),
      close: async () => fs.closeSync(descriptor),
    }
  }
}
