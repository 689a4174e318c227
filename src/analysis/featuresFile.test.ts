import { expect, test } from 'vitest'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { getValue } from '../../dev/support/resultValue'
import {
  createEmptyFrames,
  FEATURES_FILE_VERSION,
  readFeaturesFile,
  writeFeaturesFile,
} from './featuresFile'

test('written frames are read back unchanged', () => {
  const frames = {
    ...createSoundAnalysis({ durationMs: 2_000 }).frames,
    levelGainDb: 12.5,
  }

  expect(getValue(readFeaturesFile(writeFeaturesFile(frames)))).toEqual(frames)
})

test('the series are views of the file', () => {
  const file = writeFeaturesFile(createEmptyFrames(3))

  expect(getValue(readFeaturesFile(file)).mfcc.buffer).toBe(file)
})

test.each([0, 15, 16, 100])(
  'a file truncated to %i bytes is damaged',
  (byteCount) => {
    const file = writeFeaturesFile(createEmptyFrames(3)).slice(0, byteCount)

    expect(readFeaturesFile(file)).toMatchObject({ errorCode: 'damaged_file' })
  }
)

test('a file of zeros is damaged', () => {
  expect(readFeaturesFile(new ArrayBuffer(16))).toMatchObject({
    errorCode: 'damaged_file',
  })
})

test('a file of a later version is unsupported', () => {
  const file = writeFeaturesFile(createEmptyFrames(3))
  new DataView(file).setUint32(4, FEATURES_FILE_VERSION + 1, true)

  expect(readFeaturesFile(file)).toMatchObject({
    errorCode: 'unsupported_format',
  })
})
