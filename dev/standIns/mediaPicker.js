import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'

import { parseExifDate } from '../../app/platform/exifDate'

const MAX_EXIF_BYTES = 65_536
const EXIF_TIMESTAMP_PATTERN = /\d{4}:\d{2}:\d{2} \d{2}:\d{2}:\d{2}/g

/** In a browser the picker reads no EXIF data. Its timestamps are plain text, and the earliest is that of the capture. */
async function readCaptureDate(file) {
  const timestamps = (await file.slice(0, MAX_EXIF_BYTES).text()).match(EXIF_TIMESTAMP_PATTERN)
  return parseExifDate(timestamps?.sort()[0])
}

async function toPickedAsset({ uri, type, file, duration }) {
  const isVideo = type === 'video'
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    bytes: file.size,
    durationSec: isVideo ? duration : null,
    takenOn: isVideo ? null : await readCaptureDate(file),
  }
}

async function toPickerResult({ canceled, assets }) {
  if (canceled) return { status: 'cancelled', assets: [] }
  return { status: 'picked', assets: await Promise.all(assets.map(toPickedAsset)) }
}

/** Returns a `MediaPicker` over the file chooser, which reports `duration` in seconds. */
export function createMediaPicker(systemSettings) {
  return {
    async pickFromLibrary() {
      const options = { mediaTypes: ['images', 'videos'], allowsMultipleSelection: true }
      return toPickerResult(await launchImageLibraryAsync(options))
    },

    async captureWithCamera(kind) {
      if (systemSettings.arePermissionsDenied) return { status: 'permissionDenied', assets: [] }
      return toPickerResult(await launchCameraAsync({ mediaTypes: [kind === 'video' ? 'videos' : 'images'] }))
    },

    getPendingAssets: async () => [],
  }
}
