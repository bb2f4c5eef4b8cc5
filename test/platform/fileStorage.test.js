import { Directory, File, Paths } from 'expo-file-system'

import { fileStorage } from '../../app/platform/fileStorage'
import { describeFileStorageContract } from '../contracts/fileStorageContract'
import { deleteAllFiles, writeCacheFile, writeFile } from './mocks/files'
import { getFreeDiskStorageAsync } from './mocks/legacyFileSystem'

jest.mock('expo-file-system/legacy', () => require('./mocks/legacyFileSystem'))

beforeEach(deleteAllFiles)

describeFileStorageContract(() => ({ fileStorage, createTemporaryFile: writeCacheFile }))

test('resolves a path against the current document directory', () => {
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents/'))

  const uri = fileStorage.getUri('media/a.jpg')

  documentGetter.mockRestore()
  expect(uri).toBe('file:///moved/Documents/journal/media/a.jpg')
})

test('counts the space that iOS can purge as free', async () => {
  const purgeableBytes = 8e9
  getFreeDiskStorageAsync.mockResolvedValueOnce(Paths.availableDiskSpace + purgeableBytes)

  expect(await fileStorage.getFreeBytes()).toBeGreaterThanOrEqual(purgeableBytes)
})

test.each(['file:///mock/cache/ImagePicker/a.jpg', 'file:///mock/tmp/a.mp4', 'file:///private/mock/tmp/Inbox/a.zip'])(
  'deletes the temporary file %s',
  async uri => {
    await fileStorage.deleteTemporaryFile(writeFile(uri, 'content'))

    expect(new File(uri).exists).toBe(false)
  },
)

test.each([
  'file:///mock/document/journal/media/a.jpg',
  'file:///mock/cache/../document/journal/media/a.jpg',
  'file:///mock/tmp-other/a.zip',
  'file:///storage/Download/a.zip',
])('does not delete %s as a temporary file', async uri => {
  writeFile(uri, 'content')

  await fileStorage.deleteTemporaryFile(uri)

  expect(new File(uri).exists).toBe(true)
})

test('lets a timer run during a long sequence of reads', async () => {
  const reader = await fileStorage.openReader(writeCacheFile('content'))
  const timerCallback = jest.fn()
  setTimeout(timerCallback, 0)
  const laterTime = performance.now() + 1_000
  jest.spyOn(performance, 'now').mockReturnValueOnce(laterTime)

  await reader.read(0, 1)

  expect(timerCallback).toHaveBeenCalled()
})
