import { File } from 'expo-file-system'

import { fileTransfer } from '../../app/platform/fileTransfer'
// The native tasks' mocks, which the presets load and the package does not export.
import { FileSystemDownloadTask, FileSystemUploadTask } from '../../node_modules/expo-file-system/mocks/FileSystem'
import { deleteAllFiles, listCacheUris, writeCacheFile } from './mocks/files'

jest.mock('expo-crypto', () => require('node:crypto'))

const MEDIA_URL = 'https://media.example/a.full'
const HEADERS = { Authorization: 'Bearer token' }

const startUpload = jest.spyOn(FileSystemUploadTask.prototype, 'start')
const startDownload = jest.spyOn(FileSystemDownloadTask.prototype, 'start')

function buildRequest(overrides) {
  return { url: MEDIA_URL, headers: HEADERS, signal: new AbortController().signal, ...overrides }
}

/** Makes the native task write `content`, and then settle as `finish` does. */
function mockDownload({ content, contentLength = content.length, finish = file => file.uri }) {
  startDownload.mockImplementationOnce(async function (url, file) {
    file.write(content)
    this.emit('progress', { bytesWritten: content.length, totalBytes: contentLength })
    return finish(file)
  })
}

beforeEach(deleteAllFiles)

test('uploads a file with PUT in a foreground session', async () => {
  const uri = writeCacheFile('photo')

  await fileTransfer.uploadFile(buildRequest({ uri }))

  expect(startUpload).toHaveBeenLastCalledWith(
    MEDIA_URL,
    expect.objectContaining({ uri }),
    expect.objectContaining({ httpMethod: 'PUT', headers: HEADERS, sessionType: 'foreground' }),
  )
})

test('resolves to the status of a refused upload', async () => {
  startUpload.mockResolvedValueOnce({ status: 413, body: '', headers: {} })

  expect(await fileTransfer.uploadFile(buildRequest({ uri: writeCacheFile('video') }))).toEqual({ status: 413 })
})

test.each([5, -1])('downloads a response with a content length of %d to a temporary file', async contentLength => {
  mockDownload({ content: 'photo', contentLength })

  const { status, uri } = await fileTransfer.downloadFile(buildRequest())

  expect({ status, content: new File(uri).textSync() }).toEqual({ status: 200, content: 'photo' })
  expect(startDownload).toHaveBeenLastCalledWith(MEDIA_URL, expect.any(File), {
    headers: HEADERS,
    sessionType: 'foreground',
  })
})

test.each([
  ['iOS', 'Unable to download a file: server returned HTTP 404'],
  ['Android', 'Unable to download a file: Unable to download a file: HTTP 404'],
])("reads the status of a refused download from %s's error", async (_, message) => {
  startDownload.mockRejectedValueOnce(new Error(message))

  expect(await fileTransfer.downloadFile(buildRequest())).toEqual({ status: 404, uri: null })
})

test.each([
  ['Connection reset', { finish: () => Promise.reject(new Error('Connection reset')) }],
  ['Incomplete download', { contentLength: 5 }],
])('rejects with "%s" and deletes the partial file', async (expectedMessage, response) => {
  mockDownload({ content: 'pho', ...response })

  await expect(fileTransfer.downloadFile(buildRequest())).rejects.toThrow(expectedMessage)

  expect(listCacheUris()).toEqual([])
})

test('rejects an aborted download whose native promise never settles', async () => {
  mockDownload({ content: 'pho', finish: () => new Promise(() => {}) })
  const controller = new AbortController()
  const download = fileTransfer.downloadFile(buildRequest({ signal: controller.signal }))

  controller.abort()

  await expect(download).rejects.toMatchObject({ name: 'AbortError' })
  expect(listCacheUris()).toEqual([])
})
