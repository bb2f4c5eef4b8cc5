import { Inflate } from 'pako'

/** Deflate expands at most about 1,000 times, so one slice yields at most 16 MB before zip.js checks the size. */
const SLICE_BYTES = 16 * 1024

function createSliceStream() {
  return new TransformStream({
    transform(bytes, controller) {
      for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
        controller.enqueue(bytes.subarray(offset, offset + SLICE_BYTES))
      }
    },
  })
}

function createPakoStream() {
  const inflater = new Inflate({ raw: true })
  return new TransformStream({
    start(controller) {
      inflater.onData = bytes => controller.enqueue(bytes)
    },
    transform(bytes) {
      if (!inflater.push(bytes)) throw new Error(`Invalid deflate stream: ${inflater.msg || 'data after its end'}`)
    },
    // zip.js detects a truncated stream by its size and CRC.
    flush() {
      inflater.push(new Uint8Array(0), true)
    },
  })
}

/**
 * A raw-deflate `DecompressionStream` for zip.js. The one in zip.js 2.8.36 loops forever, synchronously, when damage
 * makes the deflate stream end before its input does.
 */
export class InflateStream {
  constructor() {
    const sliceStream = createSliceStream()
    this.writable = sliceStream.writable
    this.readable = sliceStream.readable.pipeThrough(createPakoStream())
  }
}
