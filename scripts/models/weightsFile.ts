/**
 * Writer of the format that modules/analysis/cpp/speakers/WeightsFile.hpp reads
 * and documents.
 */

const MAGIC = 'PHWT'
const FORMAT_VERSION = 1
const ENCODING_CODES = { float32: 0, int8: 1 }
const INT8_MAX = 127

export interface Matrix {
  rowCount: number
  /** Row-major. */
  values: Float32Array
}

export interface Tensor extends Matrix {
  name: string
  encoding: keyof typeof ENCODING_CODES
}

/** Copies little-endian float32 values, which need not be aligned. */
export function decodeFloats(bytes: Uint8Array): Float32Array {
  return new Float32Array(Uint8Array.from(bytes).buffer)
}

export function createVectorTensor(name: string, values: Float32Array): Tensor {
  return { name, rowCount: 1, values, encoding: 'float32' }
}

function getBytes(values: Float32Array | Uint32Array | Int8Array): Buffer {
  return Buffer.from(values.buffer, values.byteOffset, values.byteLength)
}

function quantizeRow(row: Float32Array): Buffer[] {
  const scale = Math.max(...row.map(Math.abs)) / INT8_MAX
  return [
    getBytes(Float32Array.of(scale)),
    getBytes(Int8Array.from(row, (value) => Math.round(value / scale))),
  ]
}

function encodeTensor({ name, rowCount, values, encoding }: Tensor): Buffer[] {
  const columnCount = values.length / rowCount
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    values.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  )
  return [
    getBytes(Uint32Array.of(name.length)),
    Buffer.from(name, 'ascii'),
    getBytes(Uint32Array.of(rowCount, columnCount, ENCODING_CODES[encoding])),
    ...(encoding === 'int8' ? rows.flatMap(quantizeRow) : rows.map(getBytes)),
  ]
}

export function encodeWeightsFile(tensors: Tensor[]): Buffer {
  return Buffer.concat([
    Buffer.from(MAGIC, 'ascii'),
    getBytes(Uint32Array.of(FORMAT_VERSION, tensors.length)),
    ...tensors.flatMap(encodeTensor),
  ])
}
