// The "native" build is plain JavaScript. The default one needs WebAssembly, which Hermes lacks.
import { configure, Reader, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.cjs'

import { FileAccessError } from './errors'
import { InflateStream } from './InflateStream'

// The Blob and Text variants need a `Response` that accepts a stream, which React Native's does not.
export { Uint8ArrayWriter } from '@zip.js/zip.js/index-native.cjs'

configure({
  useWebWorkers: false,
  useCompressionStream: false,
  DecompressionStreamZlib: InflateStream,
  // Larger chunks block the JavaScript thread for longer; smaller ones spend more time in the streams polyfill.
  chunkSize: 256 * 1024,
})

/** The longest read is that of the central directory. A damaged header can request gigabytes. */
const MAX_READ_BYTES = 128_000_000
/** bsdtar can pad an archive to a whole block. */
const MAX_PADDING_BYTES = 65_535

function throwFileAccessError(error) {
  throw new FileAccessError(error)
}

/** Gives zip.js random access to a `FileReader`. */
class FileSource extends Reader {
  constructor(fileReader) {
    super()
    this.fileReader = fileReader
    this.size = fileReader.size
  }

  async readUint8Array(offset, length) {
    const byteCount = Math.min(length, this.size - offset)
    if (offset < 0 || byteCount > MAX_READ_BYTES) throw new Error(`Invalid read: offset ${offset}, length ${length}`)
    return byteCount > 0 ? this.fileReader.read(offset, byteCount).catch(throwFileAccessError) : new Uint8Array(0)
  }
}

/** Calls `callback` with a `FileSource` for `uri`, and closes the file afterwards. */
export async function readFromFile(fileStorage, uri, callback) {
  const fileReader = await fileStorage.openReader(uri)
  try {
    return await callback(new FileSource(fileReader))
  } finally {
    await fileReader.close()
  }
}

/** Calls `callback` with a `WritableStream` to `path`, and closes the file afterwards. */
export async function writeToFile(fileStorage, path, callback) {
  const fileWriter = await fileStorage.openWriter(path).catch(throwFileAccessError)
  let lastWrite
  try {
    await callback(
      new WritableStream({ write: bytes => (lastWrite = fileWriter.write(bytes).catch(throwFileAccessError)) }),
    )
    // A pipe with `preventClose` ignores a write that fails after its source has ended.
    await lastWrite
  } finally {
    await fileWriter.close().catch(throwFileAccessError)
  }
}

/**
 * `checkSignature` verifies each entry's CRC. Names and the entry count have none, so `strict` cross-checks them.
 * Without `preventClose`, zip.js closes a stream that has failed, and that error replaces the original one.
 */
export function createZipReader(source, signal) {
  return new ZipReader(source, {
    checkSignature: true,
    strictness: 'strict',
    maxAppendedDataSize: MAX_PADDING_BYTES,
    preventClose: true,
    signal,
  })
}

/**
 * Entries are stored: JPEG and MP4 do not shrink, and deflating the JSON would block Hermes for seconds to save little.
 * Streaming unzip tools reject a stored entry that has a data descriptor. Without one, zip.js buffers one entry.
 */
export function createZipWriter(writable, options) {
  return new ZipWriter(writable, { level: 0, dataDescriptor: false, extendedTimestamp: false, ...options })
}
