import { randomInt, randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { CloudError } from '../../app/domain/cloudError'
import { MAX_STORED_FILE_BYTES } from '../../app/domain/limits'
import { getRemoteKey, MEDIA_VARIANTS } from '../../app/domain/mediaPaths'
import { isValidEmail, normalizeEmail, normalizeSignInCode } from '../../app/domain/signIn'
import { DELETED_CONTENT_RETENTION_MS } from '../../app/domain/tombstones'
import { MINUTE_MS } from '../../functions/durations'
import { isMediaKey } from '../../functions/objectKeys'
import { createTemporaryDirectory } from '../support/cleanup'
import { FakeAuth } from './FakeAuth'
import { FakeClock } from './FakeClock'
import { FakeNetwork } from './FakeNetwork'
import { FakeRecordServer } from './FakeRecordServer'

const CODE_LIFETIME_MS = 10 * MINUTE_MS

/** The backend in memory, with its media files in a directory. Any number of devices can share one. */
export class FakeBackend {
  /** Each is `{ email, language, code }`. */
  sentMails = []
  #signInCodes = new Map()
  #uidsByEmail = new Map()
  #deletedUids = new Set()
  #recordServers = new Map()

  constructor({ clock = new FakeClock() } = {}) {
    this.clock = clock
    this.mediaDirectory = createTemporaryDirectory()
  }

  /** Returns one device's `Cloud`. Its `network` is a `FakeNetwork`, which counts requests and injects faults. */
  createCloud = ({ connectivity, clock, fileStorage }) => {
    const network = new FakeNetwork({ connectivity, clock })
    const auth = new FakeAuth(this, network)
    return {
      network,
      auth,
      recordStore: this.#createRecordStore(network, auth),
      mediaStore: this.#createMediaStore(network, auth, fileStorage),
    }
  }

  getLastSignInCode(email) {
    return this.sentMails.findLast(mail => mail.email === normalizeEmail(email)).code
  }

  getRecordServer(uid) {
    if (!this.#recordServers.has(uid)) this.#recordServers.set(uid, new FakeRecordServer(this.clock))
    return this.#recordServers.get(uid)
  }

  listRecords(uid, entity) {
    return this.getRecordServer(uid).listRecords(entity)
  }

  listMediaKeys(uid) {
    const directory = path.join(this.mediaDirectory, uid)
    return fs.existsSync(directory) ? fs.readdirSync(directory).sort() : []
  }

  sendSignInCode({ email: typedEmail, language }) {
    const email = normalizeEmail(typedEmail)
    if (!isValidEmail(email)) throw new CloudError('invalidEmail', `Invalid email: ${email}`)
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    this.#signInCodes.set(email, { code, expiresAt: this.clock.now() + CODE_LIFETIME_MS })
    this.sentMails.push({ email, language, code })
  }

  verifySignInCode({ email: typedEmail, code }) {
    const email = normalizeEmail(typedEmail)
    const signInCode = this.#signInCodes.get(email)
    if (!(signInCode?.expiresAt > this.clock.now())) throw new CloudError('expiredCode', `No valid code for ${email}`)
    if (signInCode.code !== normalizeSignInCode(code)) throw new CloudError('invalidCode', `Wrong code for ${email}`)
    this.#signInCodes.delete(email)
    if (!this.#uidsByEmail.has(email)) this.#uidsByEmail.set(email, randomUUID())
    return { uid: this.#uidsByEmail.get(email), email }
  }

  deleteAccount(uid) {
    this.#deletedUids.add(uid)
    this.#recordServers.delete(uid)
    this.#uidsByEmail = new Map([...this.#uidsByEmail].filter(([, otherUid]) => otherUid !== uid))
    fs.rmSync(path.join(this.mediaDirectory, uid), { recursive: true, force: true })
  }

  isAccountDeleted(uid) {
    return this.#deletedUids.has(uid)
  }

  /** Does what the scheduled function does, at the time of `clock`. */
  purgeDeletedRecords() {
    for (const [uid, recordServer] of this.#recordServers) {
      const mediaIds = recordServer.purgeDeletedRecords(this.clock.now() - DELETED_CONTENT_RETENTION_MS)
      const keys = mediaIds.flatMap(id => MEDIA_VARIANTS.map(variant => getRemoteKey({ id }, variant)))
      for (const key of keys) fs.rmSync(path.join(this.mediaDirectory, uid, key), { force: true })
    }
  }

  #getAuthorizedUid({ user }) {
    if (!user) throw new CloudError('unauthenticated', 'No user is signed in')
    if (this.#deletedUids.has(user.uid)) throw new CloudError('accountDeleted', `Account ${user.uid} was deleted`)
    return user.uid
  }

  #createRecordStore(network, auth) {
    const callServer = (requestName, uid, handler) =>
      network.sendRequest(requestName, () => {
        if (uid !== this.#getAuthorizedUid(auth)) throw new CloudError('refused', `The user does not own ${uid}`)
        return handler(this.getRecordServer(uid))
      })
    return {
      pushRecords: (uid, items) => callServer('pushRecords', uid, server => server.pushRecords(items)),
      getRevisionCounter: uid => callServer('getRevisionCounter', uid, server => server.revisionCounter),
      listChangedRecords: (uid, entity, range) =>
        callServer('listChangedRecords', uid, server => server.listChangedRecords(entity, range)),
    }
  }

  #createMediaStore(network, auth, fileStorage) {
    const getFilePath = key => {
      if (!isMediaKey(key)) throw new CloudError('refused', `Invalid key: ${key}`)
      return path.join(this.mediaDirectory, this.#getAuthorizedUid(auth), key)
    }
    const storeFile = (localUri, key) => {
      const filePath = getFilePath(key)
      const content = fs.readFileSync(fileURLToPath(localUri))
      if (content.length === 0 || content.length > MAX_STORED_FILE_BYTES) {
        throw new CloudError('refused', `${key} has ${content.length} bytes`)
      }
      fs.mkdirSync(path.dirname(filePath), { recursive: true })
      fs.writeFileSync(filePath, content)
    }
    const copyToTemporaryFile = key => {
      if (!fs.existsSync(getFilePath(key))) throw new CloudError('notFound', `No file has the key ${key}`)
      return fileStorage.createTemporaryFile(fs.readFileSync(getFilePath(key)))
    }
    return {
      upload: (localUri, key, options) =>
        network.sendRequest('upload', () => storeFile(localUri, key), options?.signal),
      download: (key, options) => network.sendRequest('download', () => copyToTemporaryFile(key), options?.signal),
      remove: key => network.sendRequest('remove', () => fs.rmSync(getFilePath(key), { force: true })),
    }
  }
}
