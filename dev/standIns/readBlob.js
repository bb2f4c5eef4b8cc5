/** Resolves to the content of `uri`. In the preview, the URI of every file is an object URL. */
export async function readBlob(uri) {
  const response = await fetch(uri)
  return response.blob()
}
