import { AudioContext } from 'react-native-audio-api'

import type { WavFormat } from '@/domain/wav'

import type { AudioOutput, AudioQueue } from '../playback/audioOutput'
import { createSmoothClock } from '../playback/smoothClock'
import { startAudio, stopAudio, subscribeToAudioLoss } from './audioSession'
import { subscribeToUnpluggedHeadphones } from './headphones'

/** The lowest rate that an `AudioContext` accepts. */
const MIN_SAMPLE_RATE = 8_000

function createQueue(context: AudioContext, format: WavFormat): AudioQueue {
  const node = context.createBufferQueueSource()
  // A queue node ignores the sample rate of its buffers.
  node.playbackRate.value = format.sampleRate / context.sampleRate
  node.connect(context.destination)
  return {
    enqueueChunk(chunk) {
      const buffer = context.createBuffer(
        chunk.length,
        chunk[0].length,
        context.sampleRate
      )
      chunk.forEach((samples, index) => buffer.copyToChannel(samples, index))
      node.enqueueBuffer(buffer)
    },
    // The default offset is out of range.
    start: (startSeconds) => node.start(startSeconds, 0),
    stop() {
      node.stop()
      // A disconnected node is not rendered again, so it cannot free them itself.
      node.clearBuffers()
      node.disconnect()
    },
  }
}

/** The system converts `sampleRate` to that of the hardware. */
export function createAudioOutput(sampleRate: number): AudioOutput {
  const context = new AudioContext({
    sampleRate: Math.max(sampleRate, MIN_SAMPLE_RATE),
  })
  return {
    getClockSeconds: createSmoothClock(
      () => context.currentTime,
      () => performance.now() / 1000
    ),
    createQueue: (format) => createQueue(context, format),
    resume: () => startAudio(context, 'playback', () => context.resume()),
    suspend: () => stopAudio(context, () => context.suspend()),
    close: () => stopAudio(context, () => context.close()),
    subscribeToInterruption(listener) {
      const unsubscribeFromLoss = subscribeToAudioLoss(listener)
      const unsubscribeFromHeadphones = subscribeToUnpluggedHeadphones(listener)
      return () => {
        unsubscribeFromLoss()
        unsubscribeFromHeadphones()
      }
    },
  }
}
