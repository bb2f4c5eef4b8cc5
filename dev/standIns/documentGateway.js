import { pickFile } from '../../app/platform/pickFile'

function downloadFile(uri) {
  const link = document.createElement('a')
  link.href = uri
  link.download = uri.split('/').at(-1)
  link.click()
}

/** A `DocumentGateway` for which both sharing and saving are a download. */
export const documentGateway = {
  pickFile,

  async shareFile(uri) {
    downloadFile(uri)
  },

  async saveToDirectory(uri) {
    downloadFile(uri)
    return true
  },
}
