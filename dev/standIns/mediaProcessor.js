import { compressPhoto, createPhotoThumbnail } from '../../app/platform/photoProcessing'
import { readBlob } from './readBlob'

/** Resolves to a video element that has decoded the first frame of `uri`. */
function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video')
    // A frame can be drawn only after a seek; at `loadeddata` it is sometimes still blank.
    video.onloadeddata = () => (video.currentTime = 0.001)
    video.onseeked = () => resolve(video)
    video.onerror = () => reject(new Error(`Cannot decode the video at ${uri}: ${video.error.message}`))
    video.preload = 'auto'
    video.src = uri
  })
}

async function captureFirstFrame(uri) {
  const video = await loadVideo(uri)
  const canvas = document.createElement('canvas')
  canvas.width = video.videoWidth
  canvas.height = video.videoHeight
  canvas.getContext('2d').drawImage(video, 0, 0)
  return canvas.toDataURL('image/jpeg')
}

/** A `MediaProcessor` that processes photos as on a phone, and copies a video that it can decode unchanged. */
export const mediaProcessor = {
  compressPhoto,

  async compressVideo(uri, { onProgress, signal }) {
    const [video, blob] = await Promise.all([loadVideo(uri), readBlob(uri)])
    signal.throwIfAborted()
    onProgress(1)
    return { uri: URL.createObjectURL(blob), width: video.videoWidth, height: video.videoHeight }
  },

  async createThumbnail(uri, kind) {
    return createPhotoThumbnail(kind === 'video' ? await captureFirstFrame(uri) : uri)
  },
}
