import fs from 'node:fs/promises'
import { fileURLToPath } from 'node:url'

/** A `FileTransfer` over Node's `fetch`. */
export class NodeFileTransfer {
  constructor(fileStorage) {
    this.fileStorage = fileStorage
  }

  async uploadFile({ uri, url, headers, signal }) {
    const body = await fs.readFile(fileURLToPath(uri))
    const { status } = await fetch(url, { method: 'PUT', headers, body, signal })
    return { status }
  }

  async downloadFile({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal })
    const body = Buffer.from(await response.arrayBuffer())
    return { status: response.status, uri: response.status === 200 ? this.fileStorage.createTemporaryFile(body) : null }
  }
}
