export const WAV_BYTES_PER_SAMPLE = 2

/** The size of the header that `createWavHeader` returns. */
export const WAV_HEADER_BYTE_COUNT = 44

/** Read this many bytes to parse a header that may contain metadata chunks. */
export const WAV_HEADER_READ_BYTE_COUNT = 8192

const RIFF_SIZE_OFFSET = 4
const FIRST_CHUNK_OFFSET = 12
const CHUNK_HEADER_BYTE_COUNT = 8
const FORMAT_CHUNK_BYTE_COUNT = 16
const PCM_FORMAT_TAG = 1
const EXTENSIBLE_FORMAT_TAG = 0xfffe
const BITS_PER_SAMPLE = 16

/** The format of 16-bit little-endian interleaved PCM. */
export interface WavFormat {
  sampleRate: number
  channelCount: number
}

export interface WavHeader extends WavFormat {
  /** The byte offset of the first sample. */
  dataOffset: number
  /** As declared by the header; stale after an interrupted recording. */
  dataByteCount: number
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4))
}

function writeTag(bytes: Uint8Array, offset: number, tag: string): void {
  bytes.set(
    Array.from(tag, (character) => character.charCodeAt(0)),
    offset
  )
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

function parseFormatChunk(view: DataView, offset: number): WavFormat | null {
  if (offset + FORMAT_CHUNK_BYTE_COUNT > view.byteLength) return null
  const formatTag = view.getUint16(offset, true)
  const channelCount = view.getUint16(offset + 2, true)
  const sampleRate = view.getUint32(offset + 4, true)
  const isSupported =
    (formatTag === PCM_FORMAT_TAG || formatTag === EXTENSIBLE_FORMAT_TAG) &&
    view.getUint16(offset + 14, true) === BITS_PER_SAMPLE &&
    channelCount > 0 &&
    sampleRate > 0
  return isSupported ? { sampleRate, channelCount } : null
}

/** Returns null unless `bytes` starts with a complete 16-bit PCM WAV header. */
export function parseWavHeader(bytes: Uint8Array): WavHeader | null {
  if (readTag(bytes, 0) !== 'RIFF' || readTag(bytes, 8) !== 'WAVE') return null
  const view = createDataView(bytes)
  let format: WavFormat | null = null
  let offset = FIRST_CHUNK_OFFSET
  while (offset + CHUNK_HEADER_BYTE_COUNT <= bytes.length) {
    const tag = readTag(bytes, offset)
    const chunkByteCount = view.getUint32(offset + 4, true)
    const dataOffset = offset + CHUNK_HEADER_BYTE_COUNT
    if (tag === 'data') {
      return format && { ...format, dataOffset, dataByteCount: chunkByteCount }
    }
    if (tag === 'fmt ') format = parseFormatChunk(view, dataOffset)
    // A chunk of odd size is followed by one padding byte.
    offset = dataOffset + chunkByteCount + (chunkByteCount % 2)
  }
  return null
}

/** The size of one sample of every channel. */
export function getWavFrameByteCount(format: WavFormat): number {
  return format.channelCount * WAV_BYTES_PER_SAMPLE
}

/** Rounded down to a whole millisecond. */
export function getWavDurationMs(header: WavHeader): number {
  const frameCount = header.dataByteCount / getWavFrameByteCount(header)
  return Math.floor((frameCount * 1000) / header.sampleRate)
}

/** The size of the samples of `durationMs`, in whole frames. */
export function getWavDataByteCount(
  format: WavFormat,
  durationMs: number
): number {
  const frameCount = Math.floor((durationMs * format.sampleRate) / 1000)
  return frameCount * getWavFrameByteCount(format)
}

function writeSizes(headerBytes: Uint8Array, dataByteCount: number): void {
  const view = createDataView(headerBytes)
  const riffByteCount =
    headerBytes.length - CHUNK_HEADER_BYTE_COUNT + dataByteCount
  view.setUint32(RIFF_SIZE_OFFSET, riffByteCount, true)
  view.setUint32(headerBytes.length - 4, dataByteCount, true)
}

export function createWavHeader(
  format: WavFormat,
  dataByteCount: number
): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT)
  const view = createDataView(bytes)
  const frameByteCount = getWavFrameByteCount(format)
  writeTag(bytes, 0, 'RIFF')
  writeTag(bytes, 8, 'WAVE')
  writeTag(bytes, 12, 'fmt ')
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true)
  view.setUint16(20, PCM_FORMAT_TAG, true)
  view.setUint16(22, format.channelCount, true)
  view.setUint32(24, format.sampleRate, true)
  view.setUint32(28, format.sampleRate * frameByteCount, true)
  view.setUint16(32, frameByteCount, true)
  view.setUint16(34, BITS_PER_SAMPLE, true)
  writeTag(bytes, 36, 'data')
  writeSizes(bytes, dataByteCount)
  return bytes
}

/**
 * Recomputes the sizes in the header of a file whose samples run to its end.
 * `bytes` is the start of the file. Returns the bytes to write at offset 0,
 * which declare every whole frame up to `maxDurationMs`, or null if `bytes`
 * holds no valid header.
 */
export function repairWavHeader(
  bytes: Uint8Array,
  fileByteCount: number,
  maxDurationMs: number
): { header: WavHeader; headerBytes: Uint8Array } | null {
  const header = parseWavHeader(bytes)
  if (header === null) return null
  const storedByteCount = Math.max(0, fileByteCount - header.dataOffset)
  const dataByteCount = Math.min(
    storedByteCount - (storedByteCount % getWavFrameByteCount(header)),
    getWavDataByteCount(header, maxDurationMs)
  )
  const headerBytes = new Uint8Array(bytes.subarray(0, header.dataOffset))
  writeSizes(headerBytes, dataByteCount)
  return { header: { ...header, dataByteCount }, headerBytes }
}
