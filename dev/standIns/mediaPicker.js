import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'

function toPickerResult({ canceled, assets }) {
  if (canceled) return { status: 'cancelled', assets: [] }
  const pickedAssets = assets.map(asset => ({
    uri: asset.uri,
    kind: asset.type === 'video' ? 'video' : 'photo',
    bytes: asset.fileSize,
    durationSec: asset.duration ?? null,
    takenOn: null,
  }))
  return { status: 'picked', assets: pickedAssets }
}

/** Returns a `MediaPicker` over the file chooser, which reports `duration` in seconds and reads no EXIF data. */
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
