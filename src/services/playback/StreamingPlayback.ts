import type { Playback, PlaybackStopReason } from '../media'
import type { Unsubscribe } from '../task'
import type { AudioOutput } from './audioOutput'
import { TrackStream } from './TrackStream'
import type { WavSource } from './wavSource'

/** Queued before the start, so that the first refill has time to arrive. */
const PREROLL_MS = 500
/** How long the JS thread may be blocked without an audible gap. */
const LOOKAHEAD_MS = 4_000
const REFILL_INTERVAL_MS = 50
/** Lets the audio thread receive every queue's start before it is due. */
const START_DELAY_SECONDS = 0.05

/** The interval from one `play` call to the next pause, seek or stop. */
interface Run {
  tracks: TrackStream[]
  /** The clock time of the start position; null during the preroll. */
  startSeconds: number | null
  refillTimer?: ReturnType<typeof setTimeout>
}

function getBufferedEndMs(run: Run): number {
  return Math.min(...run.tracks.map((track) => track.getBufferedEndMs()))
}

async function bufferChunks(run: Run, targetMs: number): Promise<void> {
  await Promise.all(run.tracks.map((track) => track.bufferChunk(targetMs)))
}

/** Starts every track at one clock time, which keeps them sample-locked. */
export class StreamingPlayback implements Playback {
  private readonly durationMs: number
  private readonly stopListeners = new Set<
    (reason: PlaybackStopReason) => void
  >()
  private readonly unsubscribeFromInterruption: Unsubscribe
  private startPositionMs = 0
  private run: Run | null = null
  private isClosed = false

  constructor(
    private readonly sources: WavSource[],
    private readonly output: AudioOutput
  ) {
    this.durationMs = Math.max(
      ...sources.map((source) => (source.frameCount * 1000) / source.sampleRate)
    )
    this.unsubscribeFromInterruption = output.subscribeToInterruption(() =>
      this.stopPlayback('interrupted')
    )
  }

  async play(positionMs: number): Promise<void> {
    if (this.isClosed) return
    this.endRun()
    const startMs = Math.min(Math.max(positionMs, 0), this.durationMs)
    const run: Run = {
      tracks: this.sources.map(
        (source) => new TrackStream(source, this.output, startMs)
      ),
      startSeconds: null,
    }
    this.startPositionMs = startMs
    this.run = run
    await this.advanceRun(run, () => this.startRun(run))
  }

  pause(): void {
    if (this.run === null) return
    this.endRun()
    void this.output.suspend()
  }

  getPositionMs(): number {
    const startSeconds = this.run?.startSeconds ?? null
    if (startSeconds === null) return this.startPositionMs
    const elapsedMs = (this.output.getClockSeconds() - startSeconds) * 1000
    return Math.min(
      this.startPositionMs + Math.max(elapsedMs, 0),
      this.durationMs
    )
  }

  subscribeToStop(listener: (reason: PlaybackStopReason) => void): Unsubscribe {
    this.stopListeners.add(listener)
    return () => this.stopListeners.delete(listener)
  }

  async close(): Promise<void> {
    if (this.isClosed) return
    this.isClosed = true
    this.endRun()
    this.unsubscribeFromInterruption()
    await this.output.close()
  }

  /** Runs `step`, then schedules the next refill unless `run` has ended. */
  private async advanceRun(run: Run, step: () => Promise<void>): Promise<void> {
    try {
      await step()
    } catch {
      // The output is held by a call, or the file was deleted.
      if (this.run === run) this.stopPlayback('interrupted')
    }
    if (this.run !== run) return
    run.refillTimer = setTimeout(
      () => void this.advanceRun(run, () => this.refillRun(run)),
      REFILL_INTERVAL_MS
    )
  }

  private async startRun(run: Run): Promise<void> {
    await this.output.resume()
    const prerollEndMs = this.startPositionMs + PREROLL_MS
    while (this.run === run && getBufferedEndMs(run) < prerollEndMs) {
      await bufferChunks(run, prerollEndMs)
    }
    if (this.run !== run) return
    run.startSeconds = this.output.getClockSeconds() + START_DELAY_SECONDS
    for (const track of run.tracks) track.start(run.startSeconds)
  }

  private async refillRun(run: Run): Promise<void> {
    const positionMs = this.getPositionMs()
    const bufferedEndMs = getBufferedEndMs(run)
    if (positionMs >= bufferedEndMs) {
      // An empty queue falls behind the clock, so all tracks start again.
      await this.play(bufferedEndMs)
    } else if (positionMs >= this.durationMs) {
      this.stopPlayback('ended')
    } else {
      await bufferChunks(run, positionMs + LOOKAHEAD_MS)
    }
  }

  private endRun(): void {
    if (this.run === null) return
    this.startPositionMs = this.getPositionMs()
    clearTimeout(this.run.refillTimer)
    for (const track of this.run.tracks) track.stop()
    this.run = null
  }

  private stopPlayback(reason: PlaybackStopReason): void {
    if (this.run === null) return
    this.pause()
    for (const listener of this.stopListeners) listener(reason)
  }
}
