import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'
import {
  AudioRecorder as NativeRecorder,
  BitDepth,
  FileDirectory,
  FileFormat,
  FilePreset,
} from 'react-native-audio-api'

import { computeRms } from '@/domain/loudness'
import { createFailure, createSuccess } from '@/domain/result'

import type { AudioRecorder, RecordingListener } from '../media'
import { startAudio, stopAudio, subscribeToAudioLoss } from './audioSession'

const SAMPLE_RATE = 48_000
/** Twenty readings a second. */
const METER_FORMAT = { sampleRate: 16_000, bufferLength: 800, channelCount: 1 }

function throwOnError(result: { status: string; message?: string }): void {
  if (result.status === 'error') throw new Error(result.message)
}

/** The library writes only below the documents or the cache directory. */
function getDocumentsSubdirectory(outputDirectory: string): string {
  const prefix = `${DocumentDirectoryPath}/`
  if (!outputDirectory.startsWith(prefix)) {
    throw new Error(`outputDirectory ${outputDirectory} is not in ${prefix}`)
  }
  return outputDirectory.slice(prefix.length)
}

async function startRecorder(
  recorder: NativeRecorder,
  outputDirectory: string,
  listener: RecordingListener
): Promise<void> {
  throwOnError(
    recorder.enableFileOutput({
      directory: FileDirectory.Document,
      subDirectory: getDocumentsSubdirectory(outputDirectory),
      format: FileFormat.Wav,
      channelCount: 1,
      preset: {
        ...FilePreset.High,
        sampleRate: SAMPLE_RATE,
        bitDepth: BitDepth.Bit16,
      },
    })
  )
  // getCurrentDuration takes a lock, and the recorder drops input while it is held.
  let meterFrameCount = 0
  throwOnError(
    recorder.onAudioReady(METER_FORMAT, ({ buffer }) => {
      meterFrameCount += buffer.length
      listener.onLevel(
        Math.min(1, computeRms(buffer.getChannelData(0))),
        (meterFrameCount * 1000) / METER_FORMAT.sampleRate
      )
    })
  )
  recorder.onError(() => listener.onInterruption())
  throwOnError(await recorder.start())
}

export const audioRecorder: AudioRecorder = {
  async startRecording(outputDirectory, listener) {
    const recorder = new NativeRecorder()
    const unsubscribeFromLoss = subscribeToAudioLoss(() =>
      listener.onInterruption()
    )
    let pendingStop: Promise<void> | undefined

    async function stopRecorder(): Promise<void> {
      unsubscribeFromLoss()
      recorder.clearOnAudioReady()
      recorder.clearOnError()
      // An error result means that the recorder had already stopped.
      await stopAudio(recorder, () => recorder.stop())
    }

    try {
      await startAudio(recorder, 'recording', () =>
        startRecorder(recorder, outputDirectory, listener)
      )
    } catch (error) {
      await stopRecorder()
      return createFailure('microphone_unavailable', String(error))
    }
    return createSuccess({
      pause: () => recorder.pause(),
      resume: () => recorder.resume(),
      stop: () => (pendingStop ??= stopRecorder()),
    })
  },
}
