import { expectEveryRequestToFail } from './cloudHelpers'

/** `createSignedInCloud` is as for `describeRecordStoreContract`. */
export function describeAuthContract(createSignedInCloud) {
  describe('Auth', () => {
    test('makes the stores reject with unauthenticated after a sign-out', async () => {
      const cloud = await createSignedInCloud()

      await cloud.auth.signOut()

      await expectEveryRequestToFail(cloud, 'unauthenticated')
    })

    test('makes the stores reject with accountDeleted after a deletion', async () => {
      const cloud = await createSignedInCloud()

      await cloud.auth.deleteAccount()

      await expectEveryRequestToFail(cloud, 'accountDeleted')
    })

    test('accepts a repeated deletion', async () => {
      const { auth } = await createSignedInCloud()
      await auth.deleteAccount()

      await expect(auth.deleteAccount()).resolves.toBeUndefined()
    })

    test('reports a deleted account without a session', async () => {
      const { auth, uid } = await createSignedInCloud()
      await auth.deleteAccount()
      await auth.signOut()

      expect(await auth.isAccountDeleted(uid)).toBe(true)
    })

    test('does not report an existing account as deleted after a sign-out', async () => {
      const { auth, uid } = await createSignedInCloud()
      await auth.signOut()

      expect(await auth.isAccountDeleted(uid)).toBe(false)
    })
  })
}
