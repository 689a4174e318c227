import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { beforeAll, expect, test } from 'vitest'

import { readFeaturesFile } from '@/analysis/featuresFile'
import { HARMONIC_COUNT, MFCC_COUNT } from '@/domain/frames'

import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'
import { getValue } from '../support/resultValue'
import { createSilentWav, encodeWav } from '../support/wav'
import { createAnalysisCore } from './analysisCore'
import { buildHostExecutable } from './hostBuild'

const BUILD_TIMEOUT_MS = 600_000

const core = createAnalysisCore()

beforeAll(async () => {
  await buildHostExecutable()
}, BUILD_TIMEOUT_MS)

async function writeWav(bytes: Uint8Array) {
  const wavPath = path.join(await createTemporaryDirectory(), 'audio.wav')
  await writeFile(wavPath, bytes)
  return wavPath
}

test('TypeScript reads each series where C++ wrote it', async () => {
  const tone = Float32Array.from(
    { length: 16_000 },
    (_, index) =>
      Math.SQRT2 * 0.5 * Math.sin((2 * Math.PI * 400 * index) / 16_000)
  )
  const { featuresFile } = getValue(
    await core.extractFeatures(await writeWav(encodeWav([tone], 16_000)))
  )

  const frames = getValue(readFeaturesFile(featuresFile))

  expect(frames.levelGainDb).toBeCloseTo(-14, 1)
  expect(frames.rmsDb[50]).toBeCloseTo(-20, 1)
  expect(frames.pitchHz[50]).toBeCloseTo(400, 0)
  expect(frames.spectralCentroid[50]).toBeCloseTo(400, -1)
  expect(frames.onsetStrength[0]).toBeGreaterThan(1)
  expect(frames.mfcc[50 * MFCC_COUNT]).toBeCloseTo(Math.log(0.01))
  expect(frames.harmonicAmplitudes[50 * HARMONIC_COUNT]).toBeCloseTo(0.1414)
})

test('a failure keeps its error code and a path with special characters', async () => {
  const wavPath = path.join(await createTemporaryDirectory(), 'a "b" \\ 🎤.wav')

  expect(await core.extractFeatures(wavPath)).toEqual({
    ok: false,
    errorCode: 'unreadable_file',
    detail: `Cannot open ${wavPath}`,
  })
})

test('an abort during extraction resolves to cancelled', async () => {
  const controller = new AbortController()

  const result = await core.extractFeatures(
    await writeWav(createSilentWav(120_000)),
    {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }
  )

  expect(result).toMatchObject({ errorCode: 'cancelled' })
})
