const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex') // Big-endian, with the first directory at offset 8.
const APP1_MARKER = 0xffe1
const ENTRY_BYTES = 12
const TYPES = { ascii: 2, short: 3, long: 4, rational: 5 }
const TAGS = {
  orientation: 0x0112,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  dateTimeOriginal: 0x9003,
  gpsLatitudeRef: 0x0001,
  gpsLatitude: 0x0002,
}

const encodeUint16 = value => Buffer.from([value >> 8, value])
const encodeUint32 = value => Buffer.from([value >> 24, value >> 16, value >> 8, value])
const getDirectoryBytes = entryCount => 2 + entryCount * ENTRY_BYTES + 4

/** Each entry is `[tag, type, count, value]`, where `value` is at most 4 bytes: the value itself, or its offset. */
function encodeDirectory(entries) {
  const encodedEntries = entries.map(([tag, type, count, value]) =>
    Buffer.concat([encodeUint16(tag), encodeUint16(type), encodeUint32(count), value], ENTRY_BYTES),
  )
  return Buffer.concat([encodeUint16(entries.length), ...encodedEntries], getDirectoryBytes(entries.length))
}

/** Returns a JPEG APP1 segment. `gpsLatitude` is in whole degrees north. */
export function encodeExifSegment({ orientation = 1, dateTimeOriginal = '2025:03:01 19:30:00', gpsLatitude = 35 }) {
  const dateTime = Buffer.from(`${dateTimeOriginal}\0`)
  const exifOffset = TIFF_HEADER.length + getDirectoryBytes(3)
  const gpsOffset = exifOffset + getDirectoryBytes(1)
  const dateTimeOffset = gpsOffset + getDirectoryBytes(2)
  const latitudeOffset = dateTimeOffset + dateTime.length

  const content = Buffer.concat([
    Buffer.from('Exif\0\0'),
    TIFF_HEADER,
    encodeDirectory([
      [TAGS.orientation, TYPES.short, 1, encodeUint16(orientation)],
      [TAGS.exifDirectory, TYPES.long, 1, encodeUint32(exifOffset)],
      [TAGS.gpsDirectory, TYPES.long, 1, encodeUint32(gpsOffset)],
    ]),
    encodeDirectory([[TAGS.dateTimeOriginal, TYPES.ascii, dateTime.length, encodeUint32(dateTimeOffset)]]),
    encodeDirectory([
      [TAGS.gpsLatitudeRef, TYPES.ascii, 2, Buffer.from('N\0')],
      [TAGS.gpsLatitude, TYPES.rational, 3, encodeUint32(latitudeOffset)],
    ]),
    dateTime,
    // Degrees, minutes and seconds, each as a numerator and a denominator.
    ...[gpsLatitude, 1, 0, 1, 0, 1].map(encodeUint32),
  ])
  return Buffer.concat([encodeUint16(APP1_MARKER), encodeUint16(content.length + 2), content])
}
