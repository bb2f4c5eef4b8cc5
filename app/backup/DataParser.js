import { ENTITIES, mapEntities } from '../domain/records'
import { BackupFormatError } from './errors'
import {
  createInvalidJsonError,
  createInvalidRecordError,
  DATA_ENTRY_NAME,
  parseLiveRecord,
  parseSettings,
  resolveReferences,
} from './format'
import { JsonStreamParser } from './JsonStreamParser'

/** Validates data.json while it is read, so that only its records are in memory and the interface stays responsive. */
export class DataParser {
  #decoder = new TextDecoder('utf-8', { fatal: true })
  #jsonParser = new JsonStreamParser((key, value, index) => this.#addRecord(key, value, index))
  #recordMaps = mapEntities(() => new Map())
  #firstError = null

  /** An error waits for `finishParsing`, because a failed CRC check at the end of the entry is the better cause. */
  writeBytes(bytes) {
    if (this.#firstError) return
    try {
      this.#jsonParser.writeText(this.#decoder.decode(bytes, { stream: true }))
    } catch (error) {
      this.#firstError = error
    }
  }

  /** @returns {{ records: Record<string, object[]>, language?: string }} The live records by entity. */
  finishParsing(exportedAt) {
    const settings = parseSettings(this.#finishJson())
    const records = mapEntities(entity => [...this.#recordMaps[entity].values()])
    return { records: resolveReferences(records, exportedAt), language: settings?.language }
  }

  #finishJson() {
    try {
      if (this.#firstError) throw this.#firstError
      this.#jsonParser.writeText(this.#decoder.decode())
      return this.#jsonParser.finishParsing()
    } catch (error) {
      throw error instanceof BackupFormatError ? error : createInvalidJsonError(DATA_ENTRY_NAME, error)
    }
  }

  #addRecord(entity, value, index) {
    const record = ENTITIES.includes(entity) ? parseLiveRecord(entity, value, index) : null
    if (!record) return
    const recordsById = this.#recordMaps[entity]
    if (recordsById.has(record.id)) throw createInvalidRecordError([entity, index, 'id'], `duplicate id ${record.id}`)
    recordsById.set(record.id, record)
  }
}
