import { beforeEach, describe, expect, test, vi } from 'vitest'

import { MAX_DURATION_MS } from '@/domain/sound'
import { getWavDurationMs, repairWavHeader } from '@/domain/wav'

import type { FakeServices } from '../../dev/fakes/fakeServices'
import { getValue } from '../../dev/support/resultValue'
import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'AudioRecorder: %s',
  (_name, createServices) => {
    const listener = { onLevel: vi.fn(), onInterruption: vi.fn() }
    let services: FakeServices
    let outputDirectory: string

    beforeEach(async () => {
      vi.clearAllMocks()
      services = await createServices()
      outputDirectory = `${services.fileSystem.libraryDirectory}/recordings/id`
      await services.fileSystem.createDirectory(outputDirectory)
    })

    async function startRecording() {
      return getValue(
        await services.audioRecorder.startRecording(outputDirectory, listener)
      )
    }

    /** Reads the duration of each file, as the recovery at launch does. */
    async function readDurationsMs() {
      const { fileSystem } = services
      const durationsMs = []
      for (const { name } of await fileSystem.listDirectory(outputDirectory)) {
        const bytes = await fileSystem.readFile(`${outputDirectory}/${name}`)
        const { header } = repairWavHeader(
          bytes,
          bytes.length,
          MAX_DURATION_MS
        )!
        durationsMs.push(getWavDurationMs(header))
      }
      return durationsMs
    }

    test('has one recoverable file in outputDirectory before it stops', async () => {
      await startRecording()
      services.controls.audioClock.emit(1_500)
      expect(await readDurationsMs()).toEqual([1_500])
    })

    test('reports the recorded time without the pauses', async () => {
      const { audioClock } = services.controls
      const recording = await startRecording()
      audioClock.emit(1_000)
      recording.pause()
      audioClock.emit(5_000)
      recording.resume()
      audioClock.emit(500)
      expect(listener.onLevel).toHaveBeenLastCalledWith(
        expect.any(Number),
        1_500
      )
    })

    test('reports a level in (0, 1] for a sound', async () => {
      await startRecording()
      services.controls.audioClock.emit(100)
      expect(listener.onLevel.mock.lastCall![0]).toSatisfy(
        (level: number) => level > 0 && level <= 1
      )
    })

    test('reports a call as an interruption', async () => {
      await startRecording()
      services.controls.audioInterruption.emit()
      expect(listener.onInterruption).toHaveBeenCalledOnce()
    })

    test('reports no interruption after it has stopped', async () => {
      await (await startRecording()).stop()
      services.controls.audioInterruption.emit()
      expect(listener.onInterruption).not.toHaveBeenCalled()
    })

    test('writes nothing after two overlapping stops', async () => {
      const recording = await startRecording()
      services.controls.audioClock.emit(1_000)
      await Promise.all([recording.stop(), recording.stop()])
      services.controls.audioClock.emit(1_000)
      expect(await readDurationsMs()).toEqual([1_000])
    })

    test('resolves to microphone_unavailable if the input does not open', async () => {
      services.controls.failures.audioRecorder = 'microphone_unavailable'
      expect(
        await services.audioRecorder.startRecording(outputDirectory, listener)
      ).toMatchObject({ errorCode: 'microphone_unavailable' })
    })
  }
)
