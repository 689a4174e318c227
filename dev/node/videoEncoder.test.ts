import { execa } from 'execa'
import { expect, test } from 'vitest'

import type { EncodingRequest } from '@/services/media'

import { startTestEncoding } from '../../test/support/encoding'
import { probeStreams } from '../../test/support/mediaFiles'
import { getValue } from '../support/resultValue'
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'
import { createNodeServices } from './nodeServices'

async function encodeVideo(
  overrides: Partial<EncodingRequest>,
  pixel?: number[]
) {
  const services = await createNodeServices(await createTemporaryDirectory())
  const { session, request, appendFrames } = await startTestEncoding(
    services,
    overrides
  )
  await appendFrames(request.frameCount, pixel)
  getValue(await session.finish())
  return request.outputPath
}

test('writes exactly frameCount frames of BT.709 H.264', async () => {
  const [video] = await probeStreams(
    await encodeVideo({ fps: 60, frameCount: 61 })
  )
  expect(video).toMatchObject({
    codec_name: 'h264',
    nb_frames: '61',
    avg_frame_rate: '60/1',
    color_range: 'tv',
    color_space: 'bt709',
    color_primaries: 'bt709',
    color_transfer: 'bt709',
  })
})

test('pads the AAC track to the last frame', async () => {
  const [, audio] = await probeStreams(await encodeVideo({ frameCount: 60 }))
  expect(audio.codec_name).toBe('aac')
  expect(Number(audio.duration)).toBeCloseTo(2, 1)
})

test.each([
  ['rgba', [230, 120, 40, 255]],
  ['bgra', [40, 120, 230, 255]],
] as const)('keeps a %s color within 3 of 255', async (pixelFormat, pixel) => {
  const path = await encodeVideo({ pixelFormat }, [...pixel])
  const { stdout } = await execa({
    encoding: 'buffer',
  })`ffmpeg -i ${path} -frames:v 1 -f rawvideo -pix_fmt rgb24 -`
  const errors = [230, 120, 40].map((expected, channel) =>
    Math.abs(stdout[channel] - expected)
  )
  expect(Math.max(...errors)).toBeLessThanOrEqual(3)
})
