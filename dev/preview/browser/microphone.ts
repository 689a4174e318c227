import { computeRms } from '@/domain/loudness'
import { createFailure, createSuccess } from '@/domain/result'
import {
  createWavHeader,
  getWavDurationMs,
  WAV_HEADER_BYTE_COUNT,
} from '@/domain/wav'
import type {
  AudioRecorder,
  Recording,
  RecordingListener,
} from '@/services/media'
import type { FileSystem } from '@/services/storage'

import { encodePcm } from '../../support/wav'

const RECORDING_FORMAT = { sampleRate: 48_000, channelCount: 1 }

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  })
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop())
}

/** A missing microphone counts as granted, so that `startRecording` reports it. */
export async function requestMicrophonePermission(): Promise<boolean> {
  try {
    closeMicrophone(await openMicrophone())
    return true
  } catch (error) {
    return (error as DOMException).name !== 'NotAllowedError'
  }
}

async function recordMicrophone(
  fileSystem: FileSystem,
  wavPath: string,
  listener: RecordingListener
): Promise<Recording> {
  const stream = await openMicrophone()
  const context = new AudioContext({ sampleRate: RECORDING_FORMAT.sampleRate })
  await context.audioWorklet.addModule('/recorderProcessor.js')
  const processor = new AudioWorkletNode(context, 'recorder', {
    numberOfOutputs: 0,
  })

  let dataByteCount = 0
  let isPaused = false
  let pendingStop: Promise<void> | undefined
  let lastWrite = fileSystem.writeFile(
    wavPath,
    createWavHeader(RECORDING_FORMAT, 0)
  )

  function enqueueWrite(offset: number, bytes: Uint8Array): void {
    lastWrite = lastWrite
      .then(() => fileSystem.writeFileRange(wavPath, offset, bytes))
      .catch(() => listener.onInterruption())
  }

  async function stopRecording(): Promise<void> {
    processor.port.close()
    closeMicrophone(stream)
    await context.close()
    enqueueWrite(0, createWavHeader(RECORDING_FORMAT, dataByteCount))
    await lastWrite
  }

  processor.port.onmessage = ({
    data: samples,
  }: MessageEvent<Float32Array>) => {
    if (isPaused) return
    const pcm = encodePcm([samples])
    enqueueWrite(WAV_HEADER_BYTE_COUNT + dataByteCount, pcm)
    dataByteCount += pcm.length
    listener.onLevel(
      Math.min(1, computeRms(samples)),
      getWavDurationMs({
        ...RECORDING_FORMAT,
        dataOffset: WAV_HEADER_BYTE_COUNT,
        dataByteCount,
      })
    )
  }
  stream.getAudioTracks()[0].onended = () => listener.onInterruption()
  context.createMediaStreamSource(stream).connect(processor)

  return {
    pause: () => void (isPaused = true),
    resume: () => void (isPaused = false),
    stop: () => (pendingStop ??= stopRecording()),
  }
}

export function createWebAudioRecorder(fileSystem: FileSystem): AudioRecorder {
  return {
    startRecording: (outputDirectory, listener) =>
      recordMicrophone(
        fileSystem,
        `${outputDirectory}/recording.wav`,
        listener
      ).then(createSuccess, (error) =>
        createFailure('microphone_unavailable', String(error))
      ),
  }
}
