import { readBlob } from './readBlob'

/** A `FileTransfer` over `fetch`. */
export const fileTransfer = {
  async uploadFile({ uri, url, headers, signal }) {
    const { status } = await fetch(url, { method: 'PUT', headers, body: await readBlob(uri), signal })
    return { status }
  },

  async downloadFile({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal })
    const uri = response.status === 200 ? URL.createObjectURL(await response.blob()) : null
    return { status: response.status, uri }
  },
}
