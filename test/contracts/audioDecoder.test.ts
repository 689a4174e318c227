import { pathToFileURL } from 'node:url'
import { describe, expect, test } from 'vitest'

import type { TaskOptions } from '@/services/task'

import { readWavDurationMs } from '../../dev/support/wavDuration'
import { generateToneFile } from '../support/mediaFiles'
import { getValue } from '../../dev/support/resultValue'
import { expectValidProgress } from '../support/progress'
import { LOCAL_IMPLEMENTATIONS } from '../support/serviceImplementations'

const DURATION_MS = 3000

describe.each(LOCAL_IMPLEMENTATIONS)(
  'AudioDecoder: %s',
  (_name, createServices) => {
    async function decodeTone(maxDurationMs: number, options?: TaskOptions) {
      const { audioDecoder, controls, fileSystem } = await createServices()
      controls.media.durationMs = DURATION_MS
      const sourceUri = pathToFileURL(
        await generateToneFile('tone.flac', DURATION_MS / 1000)
      ).href
      const wavPath = `${fileSystem.libraryDirectory}/tone.wav`
      const result = await audioDecoder.decodeAudio(
        { sourceUri, wavPath, maxDurationMs },
        options
      )
      return { result, fileSystem, wavPath }
    }

    test('writes a sound of exactly maxDurationMs', async () => {
      const { result, fileSystem, wavPath } = await decodeTone(DURATION_MS)
      expect(getValue(result)).toMatchObject({
        durationMs: DURATION_MS,
        hasVideo: false,
      })
      expect(await readWavDurationMs(fileSystem, wavPath)).toBe(DURATION_MS)
    })

    test('refuses a longer sound and leaves no file', async () => {
      const { result, fileSystem, wavPath } = await decodeTone(DURATION_MS - 1)
      expect(result).toMatchObject({ errorCode: 'too_long' })
      expect(await fileSystem.getFileSize(wavPath)).toBeNull()
    })

    test('reports non-decreasing progress', async () => {
      const fractions: number[] = []
      await decodeTone(DURATION_MS, {
        onProgress: (fraction) => fractions.push(fraction),
      })
      expectValidProgress(fractions)
    })

    test('leaves no file when aborted during decoding', async () => {
      const controller = new AbortController()
      const { result, fileSystem, wavPath } = await decodeTone(DURATION_MS, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      })
      expect(result).toMatchObject({ errorCode: 'cancelled' })
      expect(await fileSystem.getFileSize(wavPath)).toBeNull()
    })
  }
)
