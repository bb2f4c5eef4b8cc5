import { assertHttpSuccess } from './errorMapping'

function decodeTimestamp(value) {
  return value?.integerValue === undefined ? null : Number(value.integerValue)
}

/**
 * Resolves to `{ updatedAt, deletedAt }` for each of `documentPaths`, or `undefined` for a missing document. It calls
 * Firestore's REST API, because the client SDK spends one request on each document that it gets.
 */
export async function fetchRecordVersions({ firestoreUrl, projectId }, documentPaths, { idToken, signal }) {
  const rootName = `projects/${projectId}/databases/(default)/documents`
  const documentNames = documentPaths.map(documentPath => `${rootName}/${documentPath}`)
  const response = await fetch(`${firestoreUrl}/v1/${rootName}:batchGet`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ documents: documentNames, mask: { fieldPaths: ['updatedAt', 'deletedAt'] } }),
    signal,
  })
  assertHttpSuccess(response.status, 'batchGet')

  const versionsByName = new Map()
  for (const { found } of await response.json()) {
    if (!found) continue
    const { updatedAt, deletedAt } = found.fields ?? {}
    versionsByName.set(found.name, { updatedAt: decodeTimestamp(updatedAt), deletedAt: decodeTimestamp(deletedAt) })
  }
  return documentNames.map(name => versionsByName.get(name))
}
