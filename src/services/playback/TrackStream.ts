import type { AudioOutput, AudioQueue } from './audioOutput'
import type { WavSource } from './wavSource'

/** Short enough that converting one chunk does not delay a video frame. */
const CHUNK_SECONDS = 0.25

/** Feeds one sound, from a position onwards, into one queue. */
export class TrackStream {
  private readonly queue: AudioQueue
  private nextFrameIndex: number
  private isStopped = false

  constructor(
    private readonly source: WavSource,
    output: AudioOutput,
    startMs: number
  ) {
    this.queue = output.createQueue(source)
    this.nextFrameIndex = Math.round((startMs * source.sampleRate) / 1000)
  }

  /** The position at which the queue runs empty; Infinity at the end of file. */
  getBufferedEndMs(): number {
    return this.nextFrameIndex >= this.source.frameCount
      ? Infinity
      : (this.nextFrameIndex * 1000) / this.source.sampleRate
  }

  /** Enqueues one chunk unless the queue already reaches `targetMs`. */
  async bufferChunk(targetMs: number): Promise<void> {
    if (this.getBufferedEndMs() >= targetMs) return
    const frameCount = Math.min(
      Math.round(CHUNK_SECONDS * this.source.sampleRate),
      this.source.frameCount - this.nextFrameIndex
    )
    const chunk = await this.source.readChunk(this.nextFrameIndex, frameCount)
    if (this.isStopped) return
    this.queue.enqueueChunk(chunk)
    this.nextFrameIndex += frameCount
  }

  start(startSeconds: number): void {
    this.queue.start(startSeconds)
  }

  stop(): void {
    this.isStopped = true
    this.queue.stop()
  }
}
