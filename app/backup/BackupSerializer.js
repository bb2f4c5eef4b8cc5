import { ENTITIES, mapEntities, RECORD_SCHEMAS } from '../domain/records'
import { BACKUP_FORMAT } from './format'

function encodeText(text) {
  return new TextEncoder().encode(text)
}

/** Leaves out what belongs to one device or account. */
function toBackupRecords(entity, rows) {
  const fields = Object.keys(RECORD_SCHEMAS[entity].shape).filter(field => field !== 'mergedIntoTagId')
  return rows.map(row => {
    const record = {}
    for (const field of fields) {
      record[field] = field === 'createdAt' || field === 'updatedAt' ? new Date(row[field]).toISOString() : row[field]
    }
    return record
  })
}

/** Returns a zip.js source that releases each of `chunks` once it has been read. */
function createSource(chunks) {
  const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0)
  const pull = controller => (chunks.length > 0 ? controller.enqueue(chunks.shift()) : controller.close())
  return { size, readable: new ReadableStream({ pull }) }
}

/** Encodes manifest.json and data.json a page of rows at a time, so that the journal is in memory only as bytes. */
export class BackupSerializer {
  #chunksByEntity = mapEntities(() => [])
  #counts = mapEntities(() => 0)

  addRows(entity, rows) {
    if (rows.length === 0) return
    const separator = this.#counts[entity] > 0 ? ',' : ''
    const arrayContent = JSON.stringify(toBackupRecords(entity, rows)).slice(1, -1)
    this.#chunksByEntity[entity].push(encodeText(separator + arrayContent))
    this.#counts[entity] += rows.length
  }

  createManifestSource({ exportedAt, appVersion }) {
    const counts = { ...this.#counts, settings: 1 }
    const manifest = { format: BACKUP_FORMAT, exportedAt: new Date(exportedAt).toISOString(), appVersion, counts }
    return createSource([encodeText(JSON.stringify(manifest))])
  }

  /** Moves the encoded rows into the source, so it can be called only once. */
  createDataSource(settings) {
    const entityChunks = ENTITIES.flatMap(entity => [
      encodeText(`"${entity}":[`),
      ...this.#chunksByEntity[entity].splice(0),
      encodeText('],'),
    ])
    return createSource([encodeText('{'), ...entityChunks, encodeText(`"settings":${JSON.stringify(settings)}}`)])
  }
}
