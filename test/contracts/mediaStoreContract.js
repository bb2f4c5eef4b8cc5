import { randomBytes } from 'node:crypto'

import { MAX_STORED_FILE_BYTES } from '../../app/domain/limits'
import { downloadBytes, expectCloudError, uploadContent } from './cloudHelpers'

const MEDIA_KEY = 'media-1.full'

/** `createSignedInCloud` is as for `describeRecordStoreContract`. */
export function describeMediaStoreContract(createSignedInCloud) {
  describe('MediaStore', () => {
    let cloud

    beforeEach(async () => {
      cloud = await createSignedInCloud()
    })

    test.each([1, MAX_STORED_FILE_BYTES])('returns an uploaded file of %i bytes unchanged', async byteCount => {
      const content = randomBytes(byteCount)

      await uploadContent(cloud, MEDIA_KEY, content)

      expect(content.equals(await downloadBytes(cloud, MEDIA_KEY))).toBe(true)
    })

    test.each([0, MAX_STORED_FILE_BYTES + 1])('refuses a file of %i bytes', async byteCount => {
      await expectCloudError(uploadContent(cloud, MEDIA_KEY, Buffer.alloc(byteCount)), 'refused')

      await expectCloudError(cloud.mediaStore.download(MEDIA_KEY), 'notFound')
    })

    test('replaces the file when a key is uploaded again', async () => {
      await uploadContent(cloud, MEDIA_KEY, 'first')

      await uploadContent(cloud, MEDIA_KEY, 'second')

      expect(String(await downloadBytes(cloud, MEDIA_KEY))).toBe('second')
    })

    test('removes only the given key', async () => {
      await uploadContent(cloud, MEDIA_KEY)
      await uploadContent(cloud, 'media-1.thumbnail', 'thumbnail')

      await cloud.mediaStore.remove(MEDIA_KEY)

      await expectCloudError(cloud.mediaStore.download(MEDIA_KEY), 'notFound')
      expect(String(await downloadBytes(cloud, 'media-1.thumbnail'))).toBe('thumbnail')
    })

    test('accepts the removal of a missing key', async () => {
      await expect(cloud.mediaStore.remove(MEDIA_KEY)).resolves.toBeUndefined()
    })

    test.each(['media-1', 'media-1.jpg', '../media-1.full'])('refuses the key %s', async key => {
      await expectCloudError(uploadContent(cloud, key), 'refused')
    })

    test('isolates the files of two accounts that use the same key', async () => {
      const otherCloud = await createSignedInCloud()
      await uploadContent(cloud, MEDIA_KEY, 'own file')

      await expectCloudError(otherCloud.mediaStore.download(MEDIA_KEY), 'notFound')
      await uploadContent(otherCloud, MEDIA_KEY, 'other file')
      await otherCloud.mediaStore.remove(MEDIA_KEY)

      expect(String(await downloadBytes(cloud, MEDIA_KEY))).toBe('own file')
    })

    test('rejects a transfer that is aborted', async () => {
      await uploadContent(cloud, MEDIA_KEY)
      const controller = new AbortController()

      const download = cloud.mediaStore.download(MEDIA_KEY, { signal: controller.signal })
      controller.abort()

      await expectCloudError(download, 'unreachable')
    })
  })
}
