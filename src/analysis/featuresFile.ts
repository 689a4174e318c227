/**
 * The features file, little-endian: the bytes "PHFT", the version (uint32),
 * `frameCount` (uint32), `levelGainDb` (float32), then each float32 series in
 * the order of `createFrameViews`. `FeaturesFile.cpp` writes the same layout.
 */
import { HARMONIC_COUNT, MFCC_COUNT, type FrameFeatures } from '@/domain/frames'
import { createFailure, createSuccess, type Result } from '@/domain/result'

export const FEATURES_FILE_VERSION = 1

const MAGIC = 0x54464850
const HEADER_BYTE_COUNT = 16
const SCALAR_SERIES_COUNT = 6
const FRAME_BYTE_COUNT =
  (SCALAR_SERIES_COUNT + MFCC_COUNT + 2 * HARMONIC_COUNT) *
  Float32Array.BYTES_PER_ELEMENT
const SILENT_LEVEL_DB = -100

type FrameSeries = Omit<FrameFeatures, 'frameCount' | 'levelGainDb'>

/** The returned series are views of `buffer`, not copies. */
export function readFeaturesFile(buffer: ArrayBuffer): Result<FrameFeatures> {
  const header = new DataView(buffer)
  if (
    buffer.byteLength < HEADER_BYTE_COUNT ||
    header.getUint32(0, true) !== MAGIC
  ) {
    return createFailure('damaged_file', 'Features file has no PHFT header')
  }
  const version = header.getUint32(4, true)
  if (version !== FEATURES_FILE_VERSION) {
    return createFailure(
      'unsupported_format',
      `Features file has version ${version}, expected ${FEATURES_FILE_VERSION}`
    )
  }
  const frameCount = header.getUint32(8, true)
  if (buffer.byteLength !== getByteCount(frameCount)) {
    return createFailure(
      'damaged_file',
      `Features file has ${buffer.byteLength} bytes, expected ${getByteCount(frameCount)}`
    )
  }
  return createSuccess({
    frameCount,
    levelGainDb: header.getFloat32(12, true),
    ...createFrameViews(buffer, frameCount),
  })
}

export function writeFeaturesFile(frames: FrameFeatures): ArrayBuffer {
  const buffer = new ArrayBuffer(getByteCount(frames.frameCount))
  const header = new DataView(buffer)
  header.setUint32(0, MAGIC, true)
  header.setUint32(4, FEATURES_FILE_VERSION, true)
  header.setUint32(8, frames.frameCount, true)
  header.setFloat32(12, frames.levelGainDb, true)

  const views = createFrameViews(buffer, frames.frameCount)
  for (const name of Object.keys(views) as (keyof FrameSeries)[]) {
    views[name].set(frames[name])
  }
  return buffer
}

/** Returns the frames of digital silence. */
export function createEmptyFrames(frameCount: number): FrameFeatures {
  const buffer = new ArrayBuffer(getByteCount(frameCount))
  const views = createFrameViews(buffer, frameCount)
  views.rmsDb.fill(SILENT_LEVEL_DB)
  return { frameCount, levelGainDb: 0, ...views }
}

function getByteCount(frameCount: number): number {
  return HEADER_BYTE_COUNT + frameCount * FRAME_BYTE_COUNT
}

function createFrameViews(
  buffer: ArrayBuffer,
  frameCount: number
): FrameSeries {
  let byteOffset = HEADER_BYTE_COUNT
  function createNextView(valuesPerFrame = 1): Float32Array {
    const view = new Float32Array(
      buffer,
      byteOffset,
      frameCount * valuesPerFrame
    )
    byteOffset += view.byteLength
    return view
  }
  return {
    rmsDb: createNextView(),
    pitchHz: createNextView(),
    spectralCentroid: createNextView(),
    flatness: createNextView(),
    roughness: createNextView(),
    onsetStrength: createNextView(),
    mfcc: createNextView(MFCC_COUNT),
    harmonicAmplitudes: createNextView(HARMONIC_COUNT),
    harmonicPhases: createNextView(HARMONIC_COUNT),
  }
}
