import type { AudioPlayer } from '../media'
import type { AudioOutput } from './audioOutput'
import { StreamingPlayback } from './StreamingPlayback'
import { type FileReader, openWavSource } from './wavSource'

/** Creates a player whose memory use is independent of a sound's duration. */
export function createStreamingPlayer(
  fileReader: FileReader,
  createOutput: (sampleRate: number) => AudioOutput
): AudioPlayer {
  return {
    async openPlayback(wavPaths) {
      const sources = await Promise.all(
        wavPaths.map((wavPath) => openWavSource(fileReader, wavPath))
      )
      const sampleRate = Math.max(...sources.map((source) => source.sampleRate))
      return new StreamingPlayback(sources, createOutput(sampleRate))
    },
  }
}
