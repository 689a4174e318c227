import onnxProto from 'onnx-proto'

import { createVectorTensor, decodeFloats } from './weightsFile'
import type { Matrix, Tensor } from './weightsFile'

/** The graph holds one branch per sample rate; this is the 16 kHz one. */
const BRANCH_NAME = 'then_branch'
const ENCODER_LAYER_INDEXES = [0, 1, 2, 3]
const KERNEL_SIZE = 3

function readConstant(model: onnxProto.onnx.ModelProto, name: string): Matrix {
  const tensor = model.graph?.node
    ?.flatMap((node) => node.attribute ?? [])
    .find((attribute) => attribute.name === BRANCH_NAME)
    ?.g?.node?.find((node) => node.output?.[0].endsWith(`__${name}`))
    ?.attribute?.[0].t
  if (!tensor?.rawData || !tensor.dims) {
    throw new Error(`The ONNX model has no constant "${name}".`)
  }
  return {
    rowCount: Number(tensor.dims[0]),
    values: decodeFloats(tensor.rawData),
  }
}

/** Reorders [output][channel][tap] to [output][tap][channel]. */
function groupByTap({ rowCount, values }: Matrix): Matrix {
  const columnCount = values.length / rowCount
  const channelCount = columnCount / KERNEL_SIZE
  return {
    rowCount,
    values: values.map((_, index) => {
      const column = index % columnCount
      const tap = Math.floor(column / channelCount)
      const channel = column % channelCount
      return values[index - column + channel * KERNEL_SIZE + tap]
    }),
  }
}

/** Returns the tensors that VoiceActivityModel.cpp reads. */
export function convertSilero(onnxFile: Uint8Array): Tensor[] {
  const model = onnxProto.onnx.ModelProto.decode(onnxFile)

  function convertLayer(
    name: string,
    weight: Matrix,
    biasName?: string
  ): Tensor[] {
    const bias = biasName
      ? readConstant(model, biasName).values
      : new Float32Array(weight.rowCount)
    return [
      { name: `${name}.weight`, ...weight, encoding: 'float32' },
      createVectorTensor(`${name}.bias`, bias),
    ]
  }

  return [
    ...convertLayer('stft', readConstant(model, 'stft.forward_basis_buffer')),
    ...ENCODER_LAYER_INDEXES.flatMap((index) =>
      convertLayer(
        `encoder${index}`,
        groupByTap(readConstant(model, `encoder.${index}.reparam_conv.weight`)),
        `encoder.${index}.reparam_conv.bias`
      )
    ),
    ...convertLayer(
      'lstm_input',
      readConstant(model, 'decoder.rnn.weight_ih'),
      'decoder.rnn.bias_ih'
    ),
    ...convertLayer(
      'lstm_hidden',
      readConstant(model, 'decoder.rnn.weight_hh'),
      'decoder.rnn.bias_hh'
    ),
    ...convertLayer(
      'decoder',
      readConstant(model, 'decoder.decoder.2.weight'),
      'decoder.decoder.2.bias'
    ),
  ]
}
