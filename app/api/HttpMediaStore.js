import { CloudError } from '../domain/cloudError'
import { assertHttpSuccess } from './errorMapping'

/** The `MediaStore` service, over the `media` function. */
export class HttpMediaStore {
  constructor({ mediaUrl, client, fileTransfer, timeouts }) {
    this.mediaUrl = mediaUrl
    this.client = client
    this.fileTransfer = fileTransfer
    this.timeouts = timeouts
  }

  upload(localUri, key, { signal } = {}) {
    return this.#runMediaRequest(key, { signal, timeoutMs: this.timeouts.transferMs }, async request => {
      const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' }
      const { status } = await this.fileTransfer.uploadFile({ ...request, headers, uri: localUri })
      assertHttpSuccess(status, `PUT ${key}`)
    })
  }

  download(key, { signal } = {}) {
    return this.#runMediaRequest(key, { signal, timeoutMs: this.timeouts.transferMs }, async request => {
      const { status, uri } = await this.fileTransfer.downloadFile(request)
      if (status === 404) throw new CloudError('notFound', `No file has media key ${key}`)
      assertHttpSuccess(status, `GET ${key}`)
      return uri
    })
  }

  remove(key) {
    return this.#runMediaRequest(key, {}, async ({ url, headers, signal }) => {
      const { status } = await fetch(url, { method: 'DELETE', headers, signal })
      assertHttpSuccess(status, `DELETE ${key}`)
    })
  }

  #runMediaRequest(key, options, sendRequest) {
    const url = `${this.mediaUrl}/${encodeURIComponent(key)}`
    return this.client.runUserRequest(
      ({ idToken, signal }) => sendRequest({ url, headers: { Authorization: `Bearer ${idToken}` }, signal }),
      options,
    )
  }
}
