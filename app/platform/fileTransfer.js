import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'

import { rejectOnAbort } from './rejectOnAbort'
import { deleteTemporaryFile } from './temporaryFiles'

// iOS's default, a background session, waits for a connection instead of failing.
const SESSION_TYPE = 'foreground'

// A download rejects on an HTTP error, and reports the status only in the message.
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/

async function downloadCompleteFile(file, { url, headers, signal }) {
  let expectedBytes = 0
  // The last progress event is synthetic: it reports the file's size, not the Content-Length.
  const onProgress = ({ totalBytes }) => (expectedBytes = Math.max(expectedBytes, totalBytes))
  const task = File.createDownloadTask(url, file, { headers, signal, onProgress, sessionType: SESSION_TYPE })
  await rejectOnAbort(signal, () => task.downloadAsync())
  if (file.size < expectedBytes) {
    throw new Error(`Incomplete download: expected ${expectedBytes} bytes, received ${file.size}`)
  }
}

/** @type {import('../services/cloudServices').FileTransfer} */
export const fileTransfer = {
  async uploadFile({ uri, url, headers, signal }) {
    const response = await new File(uri).upload(url, { httpMethod: 'PUT', headers, signal, sessionType: SESSION_TYPE })
    return { status: response.status }
  },

  async downloadFile(request) {
    const file = new File(Paths.cache, `download-${randomUUID()}`)
    try {
      await downloadCompleteFile(file, request)
      return { status: 200, uri: file.uri }
    } catch (error) {
      await deleteTemporaryFile(file.uri)
      const statusMatch = HTTP_STATUS_PATTERN.exec(error.message)
      if (!statusMatch) throw error
      return { status: Number(statusMatch[1]), uri: null }
    }
  },
}
