import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File } from 'expo-file-system'

import { documentGateway } from '../../app/platform/documentGateway'
import { createCodedError } from './mocks/codedError'
import { deleteAllFiles, listCacheUris, writeFile } from './mocks/files'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const ARCHIVE_URI = 'file:///mock/document/journal/backups/okawari.zip'
const CONTENT_URI = 'content://downloads/document/42'

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync')

function pickDocument(uri) {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: writeFile(uri, 'archive'), name: 'a.zip' }],
  })
  return documentGateway.pickFile()
}

beforeEach(deleteAllFiles)

test("returns iOS's copy of a picked document", async () => {
  const uri = 'file:///private/mock/tmp/Inbox/a.zip'

  expect(await pickDocument(uri)).toEqual({ uri })
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false })
})

test('copies an Android document to the cache, in place of an earlier copy', async () => {
  await pickDocument(CONTENT_URI)

  const { uri } = await pickDocument(CONTENT_URI)

  expect(listCacheUris()).toEqual([uri])
  expect(new File(uri).textSync()).toBe('archive')
})

test('deletes a partial copy when storage is full', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async destination => {
    destination.write('arch')
    throw new Error('ENOSPC')
  })

  await expect(pickDocument(CONTENT_URI)).rejects.toThrow('ENOSPC')

  expect(listCacheUris()).toEqual([])
})

test('resolves to null when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null })

  expect(await documentGateway.pickFile()).toBeNull()
})

test('copies a file into the chosen directory under its own name', async () => {
  const directory = new Directory('file:///storage/Backups')
  directory.create({ intermediates: true })
  pickDirectory.mockResolvedValueOnce(directory)

  expect(await documentGateway.saveToDirectory(writeFile(ARCHIVE_URI, 'archive'))).toBe(true)

  expect(new File(directory, 'okawari.zip').textSync()).toBe('archive')
})

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('reads %s as a cancelled save', async code => {
  pickDirectory.mockRejectedValueOnce(createCodedError(code))

  expect(await documentGateway.saveToDirectory(ARCHIVE_URI)).toBe(false)
})

test('rejects when the chosen directory cannot be written', async () => {
  pickDirectory.mockResolvedValueOnce(new Directory('file:///storage/Unmounted'))

  await expect(documentGateway.saveToDirectory(writeFile(ARCHIVE_URI, 'archive'))).rejects.toThrow()
})

test('deletes only the truncated copy when saving to a directory fails', async () => {
  const directory = new Directory('file:///storage/Full')
  writeFile('file:///storage/Full/earlier.zip', 'archive')
  pickDirectory.mockResolvedValueOnce(directory)
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
    writeFile('file:///storage/Full/okawari.zip', 'arc')
    throw new Error('ENOSPC')
  })
  const archiveUri = writeFile(ARCHIVE_URI, 'archive')

  await expect(documentGateway.saveToDirectory(archiveUri)).rejects.toThrow('ENOSPC')

  expect(directory.list().map(entry => entry.name)).toEqual(['earlier.zip'])
})
