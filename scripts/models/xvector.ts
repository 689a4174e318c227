import { createVectorTensor, decodeFloats } from './weightsFile'
import type { Matrix, Tensor } from './weightsFile'

const FRAME_LAYER_NAMES = ['tdnn1', 'tdnn2', 'tdnn3', 'tdnn4', 'tdnn5']
const BATCH_NORM_EPSILON = 1e-3
/** Kaldi writes an integer as one size byte and four value bytes. */
const KALDI_INTEGER_BYTE_COUNT = 5

export interface XvectorSources {
  /** final.ext.raw: a binary nnet3 model. */
  network: Buffer
  /** mean.vec: a text vector. */
  mean: Buffer
  /** transform.mat: a binary matrix. */
  transform: Buffer
  /** A square matrix of raw little-endian float32 values. */
  whitening: Buffer
}

function seekPast(bytes: Buffer, token: string): Buffer {
  const offset = bytes.indexOf(token)
  if (offset < 0) throw new Error(`The Kaldi file has no token "${token}".`)
  return bytes.subarray(offset + token.length)
}

/** Reads a length and that many float32 values for each of `rowCount` rows. */
function readRows(bytes: Buffer, rowCount: number): Float32Array {
  const byteCount =
    rowCount * bytes.readInt32LE(1) * Float32Array.BYTES_PER_ELEMENT
  return decodeFloats(
    bytes.subarray(KALDI_INTEGER_BYTE_COUNT).subarray(0, byteCount)
  )
}

function readVector(bytes: Buffer, token: string): Float32Array {
  return readRows(seekPast(bytes, `${token} FV `), 1)
}

function readMatrix(bytes: Buffer): Matrix {
  const matrix = seekPast(bytes, 'FM ')
  const rowCount = matrix.readInt32LE(1)
  return {
    rowCount,
    values: readRows(matrix.subarray(KALDI_INTEGER_BYTE_COUNT), rowCount),
  }
}

function parseTextVector(bytes: Buffer): Float32Array {
  const fields = bytes.toString().replace(/[[\]]/g, '').trim().split(/\s+/)
  return Float32Array.from(fields, Number)
}

function convertAffine(network: Buffer, name: string): Tensor[] {
  const component = seekPast(network, `<ComponentName> ${name}.affine `)
  const weight = readMatrix(seekPast(component, '<LinearParams>'))
  return [
    { name: `${name}.weight`, ...weight, encoding: 'int8' },
    createVectorTensor(`${name}.bias`, readVector(component, '<BiasParams>')),
  ]
}

/** Rewrites batch normalization as `value * scale + offset`. */
function convertBatchNorm(network: Buffer, name: string): Tensor[] {
  const component = seekPast(network, `<ComponentName> ${name}.batchnorm `)
  const scale = readVector(component, '<StatsVar>').map(
    (variance) => 1 / Math.sqrt(variance + BATCH_NORM_EPSILON)
  )
  const offset = readVector(component, '<StatsMean>').map(
    (mean, index) => -mean * scale[index]
  )
  return [
    createVectorTensor(`${name}.scale`, scale),
    createVectorTensor(`${name}.offset`, offset),
  ]
}

function convertLinear(name: string, weight: Matrix): Tensor[] {
  return [
    { name: `${name}.weight`, ...weight, encoding: 'float32' },
    createVectorTensor(`${name}.bias`, new Float32Array(weight.rowCount)),
  ]
}

/** Returns the tensors that XvectorModel.cpp reads. */
export function convertXvector(sources: XvectorSources): Tensor[] {
  const mean = parseTextVector(sources.mean)
  const [weight, bias] = convertAffine(sources.network, 'tdnn6')
  return [
    ...FRAME_LAYER_NAMES.flatMap((name) => [
      ...convertAffine(sources.network, name),
      ...convertBatchNorm(sources.network, name),
    ]),
    weight,
    { ...bias, values: bias.values.map((value, index) => value - mean[index]) },
    ...convertLinear('transform', readMatrix(sources.transform)),
    ...convertLinear('whitening', {
      rowCount: mean.length,
      values: decodeFloats(sources.whitening),
    }),
  ]
}
