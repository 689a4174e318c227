import type { WavFormat } from '@/domain/wav'

import type { Unsubscribe } from '../task'

/** One array of samples in [-1, 1] for each channel. */
export type AudioChunk = Float32Array<ArrayBuffer>[]

/** Plays chunks of one format back to back, resampled to the output's rate. */
export interface AudioQueue {
  /** The caller may reuse the arrays of `chunk` once this returns. */
  enqueueChunk(chunk: AudioChunk): void
  /** Starts the first chunk when the output's clock reaches `startSeconds`. */
  start(startSeconds: number): void
  /** Discards the queued chunks. A stopped queue cannot be started again. */
  stop(): void
}

/** A connection to the speaker, with the clock that schedules its queues. */
export interface AudioOutput {
  getClockSeconds(): number
  createQueue(format: WavFormat): AudioQueue
  /** Resolves after the clock has started. */
  resume(): Promise<void>
  /** Releases the audio hardware until the next `resume`. */
  suspend(): Promise<void>
  /** Reports a call or unplugged headphones. */
  subscribeToInterruption(listener: () => void): Unsubscribe
  close(): Promise<void>
}
