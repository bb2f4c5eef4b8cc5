export function deleteDraftRow(session, draftId) {
  return session.runStatement('DELETE FROM drafts WHERE id = ?', [draftId])
}

/**
 * Erases the copies that drafts hold of the dishes whose ids `idQuerySql` selects. A draft that edits such a dish is
 * deleted with its media; one that repeats it loses the previous notes.
 */
export async function removeDishesFromDrafts(session, idQuerySql, parameters) {
  const deletedRows = await session.selectRows(
    `DELETE FROM drafts WHERE content ->> 'dishId' IN (${idQuerySql}) RETURNING content -> 'media' AS media`,
    parameters,
  )
  session.change.deletedMedia.push(...deletedRows.flatMap(row => JSON.parse(row.media)))
  await session.runStatement(
    `UPDATE drafts SET content = json_set(content, '$.sourceDish', NULL)
     WHERE content ->> '$.sourceDish.id' IN (${idQuerySql})`,
    parameters,
  )
}

/**
 * Takes the media that a draft uses out of `session.change.deletedMedia`. Saving the draft undeletes its dish, and no
 * other copy of the files may exist. Discarding the draft deletes them.
 */
export async function preserveDraftFiles(session) {
  const rows = await session.selectRows("SELECT value ->> 'id' AS id FROM drafts, json_each(content, '$.media')")
  const draftMediaIds = new Set(rows.map(row => row.id))
  session.change.deletedMedia = session.change.deletedMedia.filter(media => !draftMediaIds.has(media.id))
}
