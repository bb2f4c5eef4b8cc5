// The interfaces of the backend's services. This file has no runtime code.
// Every request has a timeout, and rejects with the `CloudError` of app/domain/cloudError.js.

/**
 * While no user is signed in, only `requestSignInCode`, `signInWithCode` and `isAccountDeleted` send a request; the
 * stores reject with `unauthenticated`.
 * @typedef {{ auth: Auth, recordStore: RecordStore, mediaStore: MediaStore }} Cloud
 */

/**
 * @typedef {object} Auth
 * @property {(listener: (user: User | null) => void) => () => void} subscribe Calls `listener` once the stored session
 *   is loaded, and after each change. Loading checks the session with the server, so it can take a minute on a silent
 *   network. A session that the server rejects ends by itself. Returns the function that unsubscribes.
 * @property {(request: { email: string, language: 'en' | 'ja' }) => Promise<void>} requestSignInCode
 * @property {(request: { email: string, code: string }) => Promise<User>} signInWithCode
 * @property {() => Promise<void>} signOut Works offline.
 * @property {() => Promise<void>} deleteAccount Deletes the cloud data and the Auth user, which the server may finish
 *   after this resolves. The caller then signs out.
 * @property {(uid: string) => Promise<boolean>} isAccountDeleted Tells why a session ended by itself. Needs no session,
 *   and is `false` for any uid but the one that last signed in on this device.
 *
 * @typedef {{ uid: string, email: string }} User
 */

/**
 * An account's records. `entity` is one of `ENTITIES` and `record` is a full record or a tombstone, as defined in
 * app/domain/records.js, without server fields such as `revision`.
 * @typedef {object} RecordStore
 * @property {(uid: string, items: { entity: string, record: object }[]) => Promise<PushReply>} pushRecords Writes the
 *   strictly newer records in one transaction. One invalid record refuses the whole call.
 * @property {(uid: string) => Promise<number>} getRevisionCounter One read. 0 for an empty account.
 * @property {(uid: string, entity: string, range: RevisionRange) => Promise<RecordPage>} listChangedRecords
 *
 * @typedef {object} PushReply
 * @property {number | null} revision The revision of the written records, or `null` if none was written.
 * @property {({ isWritten: true, hasReplacedDeletion: boolean } | { isWritten: false, record: object })[]} results In
 *   the order of `items`. `hasReplacedDeletion` is true when a live record replaced a deleted one or a tombstone.
 *   `record` is the server's version.
 *
 * @typedef {object} RevisionRange Selects `afterRevision < revision <= upToRevision`, by revision and then id.
 * @property {number} afterRevision
 * @property {number} upToRevision
 * @property {number} pageSize
 * @property {unknown} pageToken `null` for the first page.
 *
 * @typedef {{ records: object[], nextPageToken: unknown }} RecordPage `nextPageToken` is `null` on the last page.
 *   Invalid documents are left out, so any page can be short or empty.
 */

/**
 * The signed-in user's files. `key` comes from `getRemoteKey` in app/domain/mediaPaths.js.
 * @typedef {object} MediaStore
 * @property {(localUri: string, key: string, options?: { signal: AbortSignal }) => Promise<void>} upload
 * @property {(key: string, options?: { signal: AbortSignal }) => Promise<string>} download Resolves to the URI of a
 *   complete temporary file.
 * @property {(key: string) => Promise<void>} remove Accepts a missing key.
 */

/**
 * One native HTTP transfer a call; the production `MediaStore` receives it. Both methods resolve for every HTTP status
 * and reject on a network failure or an abort.
 * @typedef {object} FileTransfer
 * @property {(request: { uri: string, url: string, headers: object, signal: AbortSignal }) =>
 *   Promise<{ status: number }>} uploadFile Sends the file as the body of a PUT.
 * @property {(request: { url: string, headers: object, signal: AbortSignal }) =>
 *   Promise<{ status: number, uri: string | null }>} downloadFile `uri` is a complete temporary file if `status` is 200.
 */
