import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'

import { MAX_VIDEO_DURATION_SEC } from '../domain/limits'
import { parseExifDate } from './exifDate'

const CAMERA_OPTIONS = {
  photo: { mediaTypes: ['images'] },
  video: { mediaTypes: ['videos'], videoMaxDuration: MAX_VIDEO_DURATION_SEC },
}
const LIBRARY_OPTIONS = {
  mediaTypes: ['images', 'videos'],
  allowsMultipleSelection: true,
  orderedSelection: true,
  exif: true,
}
const PERMISSION_DENIED_RESULT = { status: 'permissionDenied', assets: [] }

function toPickedAsset({ uri, type, duration, exif }) {
  const isVideo = type === 'video'
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    // The asset's `fileSize` is null when its provider does not report one.
    bytes: new File(uri).size,
    durationSec: isVideo ? duration / 1_000 : null,
    takenOn: parseExifDate(exif?.DateTimeOriginal),
  }
}

function toPickerResult({ canceled, assets }) {
  return canceled ? { status: 'cancelled', assets: [] } : { status: 'picked', assets: assets.map(toPickedAsset) }
}

/** @type {import('../services/deviceServices').MediaPicker} */
export const mediaPicker = {
  // The system's picker runs in its own process, and needs no permission.
  async pickFromLibrary({ selectionLimit }) {
    // The picker treats 0 as unlimited.
    if (selectionLimit < 1) throw new RangeError(`selectionLimit must be at least 1, received ${selectionLimit}`)
    return toPickerResult(await ImagePicker.launchImageLibraryAsync({ ...LIBRARY_OPTIONS, selectionLimit }))
  },

  async captureWithCamera(kind) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) return PERMISSION_DENIED_RESULT
    try {
      return toPickerResult(await ImagePicker.launchCameraAsync(CAMERA_OPTIONS[kind]))
    } catch (error) {
      // Before Android 10, launching the camera also asks for the storage permission.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return PERMISSION_DENIED_RESULT
      throw error
    }
  },

  async getPendingAssets() {
    const result = await ImagePicker.getPendingResultAsync()
    return result?.assets?.map(toPickedAsset) ?? []
  },
}
