import { Directory, File, Paths } from 'expo-file-system'
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy'

import { fileStorage } from '../../app/platform/fileStorage'
import { deleteAllFiles, listCacheUris, writeCacheFile, writeFile } from './mocks/files'

const storeFile = (path, content = 'content') => fileStorage.importFile(writeCacheFile(content), path)
const readStoredText = path => new File(fileStorage.getUri(path)).textSync()

beforeAll(() => {
  // The presets stub the legacy API. These implementations connect it to the in-memory file system.
  readDirectoryAsync.mockImplementation(async uri => new Directory(uri).list().map(entry => entry.name))
  deleteAsync.mockImplementation(async (uri, { idempotent }) => {
    const { exists, isDirectory } = Paths.info(uri)
    const entry = isDirectory ? new Directory(uri) : new File(uri)
    if (exists || !idempotent) entry.delete()
  })
})

beforeEach(deleteAllFiles)

test('moves an imported file from the cache to the document directory', async () => {
  await storeFile('media/a.jpg', 'photo')

  expect(new File(Paths.document, 'journal/media/a.jpg').textSync()).toBe('photo')
  expect(listCacheUris()).toEqual([])
})

test('resolves a path against the current document directory', () => {
  const documentGetter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/Documents/'))

  const uri = fileStorage.getUri('media/a.jpg')

  documentGetter.mockRestore()
  expect(uri).toBe('file:///moved/Documents/journal/media/a.jpg')
})

test('replaces the destination of a move', async () => {
  await storeFile('media/a.jpg', 'old')
  await storeFile('staging/a.jpg', 'new')

  await fileStorage.moveFile('staging/a.jpg', 'media/a.jpg')

  expect(readStoredText('media/a.jpg')).toBe('new')
  expect(await fileStorage.listFileNames('staging')).toEqual([])
})

test('keeps the destination when the source of a move is missing', async () => {
  await storeFile('media/a.jpg', 'old')

  await expect(fileStorage.moveFile('staging/a.jpg', 'media/a.jpg')).rejects.toThrow('sourceUri does not exist')

  expect(readStoredText('media/a.jpg')).toBe('old')
})

test('distinguishes an empty file from a missing one', async () => {
  await storeFile('media/empty.jpg', '')

  expect(await fileStorage.getFileSize('media/empty.jpg')).toBe(0)
  expect(await fileStorage.getFileSize('media/missing.jpg')).toBeNull()
})

test('deletes one file', async () => {
  await storeFile('media/a.jpg')
  await storeFile('media/b.jpg')

  await fileStorage.deleteFile('media/a.jpg')

  expect(await fileStorage.listFileNames('media')).toEqual(['b.jpg'])
})

test('deletes a directory recursively', async () => {
  await storeFile('staging/media/a.jpg')

  await fileStorage.deleteDirectory('staging')

  expect(await fileStorage.listFileNames('staging/media')).toEqual([])
})

test.each([
  ['deleteFile', 'media/missing.jpg'],
  ['deleteDirectory', 'missing'],
  ['deleteTemporaryFile', 'file:///mock/cache/missing.jpg'],
])('%s accepts a missing entry', async (method, target) => {
  await expect(fileStorage[method](target)).resolves.toBeUndefined()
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

test('replaces a file with the chunks that are written to it', async () => {
  await storeFile('backups/a.zip', 'an earlier and longer file')

  const writer = await fileStorage.openWriter('backups/a.zip')
  await writer.write(new TextEncoder().encode('abc'))
  await writer.write(new TextEncoder().encode('def'))
  await writer.close()

  expect(readStoredText('backups/a.zip')).toBe('abcdef')
})

test('reads concurrent ranges, and fewer bytes at the end of the file', async () => {
  const reader = await fileStorage.openReader(writeCacheFile(Uint8Array.of(1, 2, 3, 4, 5)))

  const ranges = await Promise.all([reader.read(3, 10), reader.read(0, 2)])

  expect(reader.size).toBe(5)
  expect(ranges).toEqual([Uint8Array.of(4, 5), Uint8Array.of(1, 2)])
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
