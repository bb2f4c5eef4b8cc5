import { compressPhoto, createPhotoThumbnail } from './photoProcessing'
import { compressVideo, createVideoThumbnail } from './videoProcessing'

/** @type {import('../services/deviceServices').MediaProcessor} */
export const mediaProcessor = {
  compressPhoto,
  compressVideo,
  createThumbnail: (uri, kind) => (kind === 'video' ? createVideoThumbnail(uri) : createPhotoThumbnail(uri)),
}
