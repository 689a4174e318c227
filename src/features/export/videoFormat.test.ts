import { expect, test } from 'vitest'

import { EXPORT_FRAME_RATES } from '@/domain/exportJob'

import { SMALLEST_OPTIONS } from '../../../test/support/videoSource'
import {
  estimateByteCount,
  type ExportOptions,
  getLowerQuality,
  getRequiredByteCount,
  getVideoFormat,
} from './videoFormat'

const FULL_HD_OPTIONS: ExportOptions = {
  ...SMALLEST_OPTIONS,
  aspect: '9:16',
  resolution: 1080,
  fps: 60,
  trimStartMs: 10_000,
  trimEndMs: 25_000,
}
const SIZES = [
  { aspect: '9:16', resolution: 720, width: 720, height: 1280 },
  { aspect: '1:1', resolution: 720, width: 720, height: 720 },
  { aspect: '16:9', resolution: 720, width: 1280, height: 720 },
  { aspect: '9:16', resolution: 1080, width: 1080, height: 1920 },
  { aspect: '1:1', resolution: 1080, width: 1080, height: 1080 },
  { aspect: '16:9', resolution: 1080, width: 1920, height: 1080 },
] as const

test.each(
  SIZES.flatMap((size) => EXPORT_FRAME_RATES.map((fps) => ({ ...size, fps })))
)(
  '15 s at $aspect, $resolution, $fps fps has its exact size and frame count',
  ({ aspect, resolution, fps, width, height }) => {
    const format = getVideoFormat({
      ...FULL_HD_OPTIONS,
      aspect,
      resolution,
      fps,
    })
    expect(format).toMatchObject({ width, height, fps, frameCount: 15 * fps })
  }
)

test('a duration between two frames is rounded up', () => {
  expect(
    getVideoFormat({ ...SMALLEST_OPTIONS, trimEndMs: 1_001 }).frameCount
  ).toBe(31)
})

test('the ending adds three seconds', () => {
  expect(
    getVideoFormat({ ...SMALLEST_OPTIONS, hasEnding: true }).frameCount
  ).toBe(120)
})

test('the estimate covers video and audio', () => {
  expect(estimateByteCount(FULL_HD_OPTIONS)).toBe(34_110_000)
})

test('the required space is 1.5 times the estimate', () => {
  expect(getRequiredByteCount(FULL_HD_OPTIONS)).toBe(51_165_000)
})

test.each([
  [
    { resolution: 1080, fps: 60 },
    { resolution: 1080, fps: 30 },
  ],
  [
    { resolution: 1080, fps: 30 },
    { resolution: 720, fps: 30 },
  ],
  [{ resolution: 720, fps: 30 }, null],
] as const)('the quality below %o is %o', (quality, expected) => {
  expect(getLowerQuality({ ...SMALLEST_OPTIONS, ...quality })).toEqual(expected)
})
