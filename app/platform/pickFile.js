import { getDocumentAsync } from 'expo-document-picker'

export async function pickFile() {
  // Providers disagree on the media type of a zip file, and a copy of a backup can take gigabytes.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })
  return canceled ? null : { uri: assets[0].uri, name: assets[0].name }
}
