import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

const app = initializeApp(undefined, 'tests')

/** Admin SDK clients, to which the security rules do not apply. */
export const adminAuth = getAuth(app)
export const adminFirestore = getFirestore(app)

export function closeAdminApp() {
  return deleteApp(app)
}

/** Resolves to the fields of the document at `documentPath`, or `undefined`. */
export async function readDocument(documentPath) {
  return (await adminFirestore.doc(documentPath).get()).data()
}

/** Resolves to the path of every document under `parent`, which is the whole database by default. */
export async function listDocumentPaths(parent = adminFirestore) {
  const paths = []
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      if ((await reference.get()).exists) paths.push(reference.path)
      paths.push(...(await listDocumentPaths(reference)))
    }
  }
  return paths
}

/** Updates each document of `query` with what `getChanges` returns for its fields. */
export async function updateDocuments(query, getChanges) {
  const { docs } = await query.get()
  await Promise.all(docs.map(snapshot => snapshot.ref.update(getChanges(snapshot.data()))))
}

/** Simulates an account deletion that was interrupted after its first step. */
export async function markAccountDeleted(uid, requestedAt = Date.now()) {
  await adminFirestore.doc(`accountDeletions/${uid}`).set({ requestedAt })
}
