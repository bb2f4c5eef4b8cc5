// Each exported function uses the browser's encoders, and resolves to a file for Playwright's `setFiles`.
import { encodeExifSegment } from './exifSegment'

const JPEG_START_MARKER_BYTES = 2

/** Encodes an image of `color` whose top left quarter is white, so that a rotation is detectable. */
async function encodeImage(page, mimeType, { width = 800, height = 600, color = '#d97757' }) {
  const dataUrl = await page.evaluate(
    image => {
      const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height })
      const context = canvas.getContext('2d')
      context.fillStyle = image.color
      context.fillRect(0, 0, image.width, image.height)
      context.fillStyle = 'white'
      context.fillRect(0, 0, image.width / 2, image.height / 2)
      return canvas.toDataURL(image.mimeType)
    },
    { width, height, color, mimeType },
  )
  return Buffer.from(dataUrl.split(',')[1], 'base64')
}

/** `exif` takes the options of `encodeExifSegment`. Without it the file has no EXIF data. */
export async function createJpegFile(page, { name = 'photo.jpg', exif, ...imageOptions } = {}) {
  const jpeg = await encodeImage(page, 'image/jpeg', imageOptions)
  const buffer = Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_BYTES),
    exif ? encodeExifSegment(exif) : Buffer.alloc(0),
    jpeg.subarray(JPEG_START_MARKER_BYTES),
  ])
  return { name, mimeType: 'image/jpeg', buffer }
}

export async function createPngFile(page, { name = 'photo.png', ...imageOptions } = {}) {
  return { name, mimeType: 'image/png', buffer: await encodeImage(page, 'image/png', imageOptions) }
}

/** Records a 320×180 MP4 of 60 animation frames, which is about one second. */
export async function createVideoFile(page, { name = 'video.mp4' } = {}) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 })
    const context = canvas.getContext('2d')
    const drawFrame = hue => {
      context.fillStyle = `hsl(${hue} 60% 60%)`
      context.fillRect(0, 0, canvas.width, canvas.height)
      return new Promise(requestAnimationFrame)
    }
    // Every Chromium build has VP9, and only some have H.264.
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4;codecs=vp9' })
    const recording = new Promise(resolve => (recorder.ondataavailable = event => resolve(event.data.arrayBuffer())))
    let hasEncoderStarted = false
    recorder.onstart = () => (hasEncoderStarted = true)

    recorder.start()
    for (let frameIndex = 0; frameIndex < 60 || !hasEncoderStarted; frameIndex++) await drawFrame(frameIndex)
    recorder.stop()
    return new Uint8Array(await recording)
  })
  return { name, mimeType: 'video/mp4', buffer: Buffer.from(bytes) }
}
