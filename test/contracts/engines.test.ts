import { beforeEach, describe, expect, test } from 'vitest'

import { HARMONIC_COUNT, MFCC_COUNT } from '@/domain/frames'
import type { Services } from '@/services/Services'

import { createSilentWav } from '../../dev/support/wav'
import { getValue } from '../../dev/support/resultValue'
import { expectValidProgress } from '../support/progress'
import { SERVICE_IMPLEMENTATIONS } from '../support/serviceImplementations'

const DURATION_MS = 3000
const WHOLE_SOUND = { speakerIndex: 0, startMs: 0, endMs: DURATION_MS }

describe.each(SERVICE_IMPLEMENTATIONS)(
  'engines: %s',
  (_name, createServices) => {
    let services: Services
    let wavPath: string
    const abortedOptions = { signal: AbortSignal.abort() }

    beforeEach(async () => {
      const fakeServices = await createServices()
      fakeServices.controls.content = 'silence'
      services = fakeServices
      wavPath = `${services.fileSystem.libraryDirectory}/silence.wav`
      await services.fileSystem.writeFile(wavPath, createSilentWav(DURATION_MS))
    })

    describe('AudioAnalyzer', () => {
      test('returns one frame per 10 ms', async () => {
        const { frames } = getValue(
          await services.audioAnalyzer.analyzeAudio(wavPath)
        )
        expect(frames.frameCount).toBe(300)
        expect(frames.rmsDb).toHaveLength(300)
        expect(frames.mfcc).toHaveLength(300 * MFCC_COUNT)
        expect(frames.harmonicPhases).toHaveLength(300 * HARMONIC_COUNT)
      })

      test('finds no onset or phrase in silence', async () => {
        expect(
          getValue(await services.audioAnalyzer.analyzeAudio(wavPath))
        ).toMatchObject({ onsetsMs: [], phrases: [] })
      })

      test('reports non-decreasing progress', async () => {
        const fractions: number[] = []
        await services.audioAnalyzer.analyzeAudio(wavPath, {
          onProgress: (fraction) => fractions.push(fraction),
        })
        expectValidProgress(fractions)
      })

      test('resolves to cancelled when aborted', async () => {
        expect(
          await services.audioAnalyzer.analyzeAudio(wavPath, abortedOptions)
        ).toMatchObject({ errorCode: 'cancelled' })
      })
    })

    describe('Diarizer', () => {
      test('returns one whole segment for a sound without speech', async () => {
        const result = await services.diarizer.diarizeAudio({
          wavPath,
          speakerCount: null,
        })
        expect(getValue(result)).toEqual({
          hasSpeech: false,
          segments: [WHOLE_SOUND],
        })
      })

      test('resolves to cancelled when aborted', async () => {
        const result = await services.diarizer.diarizeAudio(
          { wavPath, speakerCount: null },
          abortedOptions
        )
        expect(result).toMatchObject({ errorCode: 'cancelled' })
      })
    })

    describe('Transcriber', () => {
      test('returns embeddings of one length', async () => {
        const [first, second] = await services.transcriber.embedTexts([
          'rain on the roof',
          '',
        ])
        expect(first.some((value) => value !== 0)).toBe(true)
        expect(second).toEqual(first.map(() => 0))
      })

      test('resolves to cancelled when aborted', async () => {
        const result = await services.transcriber.transcribeAudio(
          { wavPath, segments: [WHOLE_SOUND] },
          abortedOptions
        )
        expect(result).toMatchObject({ errorCode: 'cancelled' })
      })
    })
  }
)
