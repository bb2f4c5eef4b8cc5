import { getDocumentAsync } from 'expo-document-picker'

function downloadFile(uri) {
  const link = document.createElement('a')
  link.href = uri
  link.download = uri.split('/').at(-1)
  link.click()
}

/** A `DocumentGateway` for which both sharing and saving are a download. */
export const documentGateway = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false })
    return canceled ? null : { uri: assets[0].uri }
  },

  async shareFile(uri) {
    downloadFile(uri)
  },

  async saveToDirectory(uri) {
    downloadFile(uri)
    return true
  },
}
