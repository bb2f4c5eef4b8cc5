/**
 * The behavior of every `FileStorage`. `createSubject` returns an empty `fileStorage`, and `createTemporaryFile`, which
 * writes its argument to the cache and returns the file's URI.
 */
export function describeFileStorageContract(createSubject) {
  describe('FileStorage', () => {
    let fileStorage, createTemporaryFile

    beforeEach(() => {
      const subject = createSubject()
      fileStorage = subject.fileStorage
      createTemporaryFile = subject.createTemporaryFile
    })

    const storeFile = (path, content = 'content') => fileStorage.importFile(createTemporaryFile(content), path)

    async function readText(uri) {
      const reader = await fileStorage.openReader(uri)
      const bytes = await reader.read(0, reader.size)
      await reader.close()
      return new TextDecoder().decode(bytes)
    }

    const readStoredText = path => readText(fileStorage.getUri(path))

    test('moves an imported file out of the cache', async () => {
      const temporaryUri = createTemporaryFile('photo')

      await fileStorage.importFile(temporaryUri, 'media/a.jpg')

      expect(await readStoredText('media/a.jpg')).toBe('photo')
      await expect(fileStorage.importFile(temporaryUri, 'media/b.jpg')).rejects.toThrow()
    })

    test('replaces the destination of a move', async () => {
      await storeFile('media/a.jpg', 'old')
      await storeFile('staging/a.jpg', 'new')

      await fileStorage.moveFile('staging/a.jpg', 'media/a.jpg')

      expect(await readStoredText('media/a.jpg')).toBe('new')
      expect(await fileStorage.listFileNames('staging')).toEqual([])
    })

    test('keeps the destination when the source of a move is missing', async () => {
      await storeFile('media/a.jpg', 'old')

      await expect(fileStorage.moveFile('staging/a.jpg', 'media/a.jpg')).rejects.toThrow(/staging.a\.jpg/)

      expect(await readStoredText('media/a.jpg')).toBe('old')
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

    test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async method => {
      await expect(fileStorage[method]('missing/path')).resolves.toBeUndefined()
    })

    test('deleteTemporaryFile accepts a file that has been imported', async () => {
      const temporaryUri = createTemporaryFile('photo')
      await fileStorage.importFile(temporaryUri, 'media/a.jpg')

      await expect(fileStorage.deleteTemporaryFile(temporaryUri)).resolves.toBeUndefined()
    })

    test('deleteTemporaryFile keeps a stored file', async () => {
      await storeFile('media/a.jpg', 'photo')

      await fileStorage.deleteTemporaryFile(fileStorage.getUri('media/a.jpg'))

      expect(await readStoredText('media/a.jpg')).toBe('photo')
    })

    test('replaces a file with the chunks that are written to it', async () => {
      await storeFile('backups/a.zip', 'an earlier and longer file')

      const writer = await fileStorage.openWriter('backups/a.zip')
      await writer.write(new TextEncoder().encode('abc'))
      await writer.write(new TextEncoder().encode('def'))
      await writer.close()

      expect(await readStoredText('backups/a.zip')).toBe('abcdef')
    })

    test('reads concurrent ranges, and fewer bytes at the end of the file', async () => {
      const reader = await fileStorage.openReader(createTemporaryFile(Uint8Array.of(1, 2, 3, 4, 5)))

      const ranges = await Promise.all([reader.read(3, 10), reader.read(0, 2)])
      await reader.close()

      expect(reader.size).toBe(5)
      expect(ranges).toEqual([Uint8Array.of(4, 5), Uint8Array.of(1, 2)])
    })
  })
}
