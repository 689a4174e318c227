import type { WavFormat } from '@/domain/wav'
import type { AudioOutput, AudioQueue } from '@/services/playback/audioOutput'

function createQueue(context: AudioContext, format: WavFormat): AudioQueue {
  const output = new GainNode(context)
  output.connect(context.destination)
  const unscheduledBuffers: AudioBuffer[] = []
  let nextStartSeconds: number | null = null

  function scheduleBuffers(): void {
    if (nextStartSeconds === null) return
    for (const buffer of unscheduledBuffers.splice(0)) {
      const source = new AudioBufferSourceNode(context, { buffer })
      const lateSeconds = Math.max(0, context.currentTime - nextStartSeconds)
      source.connect(output)
      source.start(nextStartSeconds, lateSeconds)
      nextStartSeconds += buffer.duration
    }
  }

  return {
    enqueueChunk(chunk) {
      const buffer = context.createBuffer(
        chunk.length,
        chunk[0].length,
        format.sampleRate
      )
      chunk.forEach((samples, channel) =>
        buffer.copyToChannel(samples, channel)
      )
      unscheduledBuffers.push(buffer)
      scheduleBuffers()
    },
    start(startSeconds) {
      nextStartSeconds = startSeconds
      scheduleBuffers()
    },
    stop: () => output.disconnect(),
  }
}

export function createWebAudioOutput(sampleRate: number): AudioOutput {
  const context = new AudioContext({ sampleRate })
  return {
    getClockSeconds: () => context.currentTime,
    createQueue: (format) => createQueue(context, format),
    resume: () => context.resume(),
    suspend: () => context.suspend(),
    // A browser reports neither calls nor unplugged headphones.
    subscribeToInterruption: () => () => {},
    close: () => context.close(),
  }
}
