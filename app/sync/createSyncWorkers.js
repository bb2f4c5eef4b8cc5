import { SyncRepository } from '../database/SyncRepository'
import { TransferRepository } from '../database/TransferRepository'
import { MediaDownloader } from './MediaDownloader'
import { MediaUploader } from './MediaUploader'
import { PendingChangeCounter } from './PendingChangeCounter'
import { RecordPuller } from './RecordPuller'
import { RecordPusher } from './RecordPusher'

/** Returns a view of `database` that rejects once `signal` is aborted, so that a late reply changes nothing. */
function createAbortableDatabase(database, signal) {
  const guardCallback = callback => session => {
    if (signal.aborted) throw new Error('The sync engine is stopped')
    return callback(session)
  }
  return {
    read: callback => database.read(guardCallback(callback)),
    write: callback => database.write(guardCallback(callback)),
  }
}

/** Creates the parts of a `SyncEngine`. They work for one account, until `signal` is aborted. */
export function createSyncWorkers(dependencies, signal) {
  const scope = { ...dependencies, signal, database: createAbortableDatabase(dependencies.database, signal) }
  const repositories = { syncRepository: new SyncRepository(scope), transferRepository: new TransferRepository(scope) }
  const context = { ...scope, ...repositories }
  const puller = new RecordPuller(context)
  return {
    ...repositories,
    puller,
    pusher: new RecordPusher({ ...context, onRevision: revision => puller.addOwnRevision(revision) }),
    uploader: new MediaUploader(context),
    downloader: new MediaDownloader(context),
    pendingChangeCounter: new PendingChangeCounter(context),
  }
}
