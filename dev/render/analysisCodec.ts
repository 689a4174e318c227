import { readFeaturesFile, writeFeaturesFile } from '@/analysis/featuresFile'
import type { SoundAnalysis } from '@/domain/sound'

const LENGTH_BYTE_COUNT = 4

/** The byte count of the JSON, the JSON without frames, then the features file. */
export function encodeAnalysis({ frames, ...rest }: SoundAnalysis): Uint8Array {
  const json = new TextEncoder().encode(JSON.stringify(rest))
  const features = new Uint8Array(writeFeaturesFile(frames))
  const bytes = new Uint8Array(
    LENGTH_BYTE_COUNT + json.length + features.length
  )
  new DataView(bytes.buffer).setUint32(0, json.length)
  bytes.set(json, LENGTH_BYTE_COUNT)
  bytes.set(features, LENGTH_BYTE_COUNT + json.length)
  return bytes
}

export function decodeAnalysis(bytes: Uint8Array): SoundAnalysis {
  const { buffer } = new Uint8Array(bytes)
  const jsonEnd = LENGTH_BYTE_COUNT + new DataView(buffer).getUint32(0)
  const json = new TextDecoder().decode(
    buffer.slice(LENGTH_BYTE_COUNT, jsonEnd)
  )
  const frames = readFeaturesFile(buffer.slice(jsonEnd))
  if (!frames.ok) throw new Error(`Invalid features file: ${frames.errorCode}`)
  return { ...JSON.parse(json), frames: frames.value }
}
