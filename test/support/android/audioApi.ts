import type {
  AudioRecorderCallbackOptions,
  AudioRecorderFileOptions,
} from 'react-native-audio-api'

import { createWavHeader, getWavDataByteCount } from '@/domain/wav'

import { getFile, reactNativeFs } from './files'
import { phone } from './phone'

const SUCCESS = { status: 'success' }
const SAMPLE_VALUE = 0.25

/** The library's own mock writes no file and emits no event. */
class AudioRecorder {
  private path = ''
  private format = { sampleRate: 0, channelCount: 0 }
  private isPaused = false
  private reportAudio?: (durationMs: number) => void
  private unsubscribeFromClock?: () => void

  enableFileOutput(options: Required<AudioRecorderFileOptions>) {
    const { subDirectory, preset, channelCount } = options
    this.path = `${reactNativeFs.DocumentDirectoryPath}/${subDirectory}/recording_20260101_120000.wav`
    this.format = { sampleRate: preset.sampleRate, channelCount }
    return SUCCESS
  }

  onAudioReady(
    { sampleRate, bufferLength }: AudioRecorderCallbackOptions,
    listener: (event: object) => void
  ) {
    const samples = new Float32Array(bufferLength).fill(SAMPLE_VALUE)
    const buffer = { length: bufferLength, getChannelData: () => samples }
    this.reportAudio = (durationMs) => {
      const bufferCount = (durationMs * sampleRate) / 1000 / bufferLength
      for (let index = 0; index < bufferCount; index++) listener({ buffer })
    }
    return SUCCESS
  }

  /** Until it stops, miniaudio leaves the sizes in the header at 0. */
  async start() {
    if (phone.controls.failures.audioRecorder) {
      return { status: 'error', message: 'Failed to open audio stream' }
    }
    const file = getFile(this.path)
    file.write(createWavHeader(this.format, 0))
    this.unsubscribeFromClock = phone.controls.audioClock.subscribe(
      (durationMs) => {
        if (this.isPaused) return
        const byteCount = getWavDataByteCount(this.format, durationMs)
        file.write(new Uint8Array(byteCount), { append: true })
        this.reportAudio?.(durationMs)
      }
    )
    return SUCCESS
  }

  async stop() {
    this.unsubscribeFromClock?.()
    return SUCCESS
  }

  pause() {
    this.isPaused = true
  }

  resume() {
    this.isPaused = false
  }

  clearOnAudioReady() {
    this.reportAudio = undefined
  }

  onError() {}

  clearOnError() {}
}

/** The recording part of react-native-audio-api. */
export const audioApi = {
  AudioRecorder,
  BitDepth: {},
  FileDirectory: {},
  FileFormat: {},
  FilePreset: {},
  AudioManager: {
    setAudioSessionOptions() {},
    observeAudioInterruptions() {},
    async setAudioSessionActivity() {},
    addSystemEventListener: (
      _name: string,
      listener: (event: object) => void
    ) => ({
      remove: phone.controls.audioInterruption.subscribe(() =>
        listener({ type: 'began' })
      ),
    }),
  },
}
