import JSZip from 'jszip'

import { selectRecords } from '../../app/database/recordQueries'
import { ENTITIES } from '../../app/domain/records'
import { toSyncedRecord } from '../../app/domain/tombstones'
import { addDish, createMediaItem } from './builders'
import { readMediaContent } from './deviceFiles'
import { addReminder } from './reminderHelpers'

/** Creates a backup on `device`, saves it, and resolves to the file's content. */
export async function createBackupFile(device) {
  const { createFlow } = device.backupStore
  await createFlow.createBackup()
  if (createFlow.step?.name !== 'ready') {
    throw new Error(`Expected step ready, received ${JSON.stringify(createFlow.step)}`)
  }
  await createFlow.saveArchive()
  await createFlow.closeFlow()
  return device.services.documentGateway.savedFiles.at(-1).content
}

/** Picks a file with `content`, restores it if it is accepted, and resolves to the flow's last step. */
export async function restoreBackupFile(device, content, mode) {
  const { restoreFlow } = device.backupStore
  await restoreFlow.closeFlow()
  device.services.documentGateway.fileToPick = content
  await restoreFlow.pickBackup()
  if (restoreFlow.step?.name === 'choosing') await restoreFlow.restoreBackup(mode)
  return restoreFlow.step
}

/** Adds three dishes and a reminder that together use every entity, and resolves to the dishes. */
export async function addSampleJournal(device) {
  await addReminder(device, { id: 'reminder-1' })
  const curry = await addDish(device, {
    name: 'Curry',
    rating: 5,
    notes: 'Next time: less salt.',
    tagNames: ['Weeknight', 'Spicy'],
    linkUrls: ['https://example.jp/レシピ'],
    media: [await createMediaItem(device), await createMediaItem(device, { kind: 'video' })],
  })
  const teriyaki = await addDish(device, {
    name: '鶏の照り焼き',
    cookedOn: '2027-01-07',
    notes: 'しょうゆ 大さじ1½\n子どもがおかわりした🍚',
    tagNames: ['和食', 'Weeknight'],
    media: [await createMediaItem(device)],
  })
  return [curry, teriyaki, await addDish(device, { name: 'Toast', cookedOn: '2027-01-06' })]
}

/** Resolves to what two devices with the same journal have in common: live records, derived rows and media content. */
export function readJournal(device) {
  return device.database.read(async session => {
    const journal = {}
    for (const entity of ENTITIES) {
      const rows = await selectRecords(session, entity, 'deletedAt IS NULL ORDER BY id')
      journal[entity] = rows.map(row => toSyncedRecord(entity, row))
    }
    return {
      ...journal,
      searchIndex: await session.selectRows('SELECT * FROM dishSearchIndex'),
      tagCounts: await session.selectRows('SELECT id, dishCount FROM tags WHERE deletedAt IS NULL ORDER BY id'),
      mediaContents: journal.media.map(media => readMediaContent(device, media)),
    }
  })
}

/** Resolves to `{ entryName: Buffer }`, as read by jszip. */
export async function unzipEntries(content) {
  const zip = await JSZip.loadAsync(content, { checkCRC32: true })
  const entries = {}
  for (const file of Object.values(zip.files)) entries[file.name] = await file.async('nodebuffer')
  return entries
}

/** Resolves to a deflated archive of `{ entryName: content }`, as written by jszip. */
export function zipEntries(entries, options) {
  const zip = new JSZip()
  for (const [name, content] of Object.entries(entries)) zip.file(name, content)
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', ...options })
}

/** Resolves to a copy of an archive in which `editJson` has modified one JSON entry. */
export async function editArchiveJson(content, entryName, editJson) {
  const entries = await unzipEntries(content)
  const json = JSON.parse(entries[entryName])
  editJson(json)
  return zipEntries({ ...entries, [entryName]: JSON.stringify(json) })
}
