import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import { execa } from 'execa'

import { encodeWav } from '../support/wav'
import { withTemporaryDirectory } from '../node/temporaryDirectory'

const SAMPLE_RATE = 16_000
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000

/** Decodes any audio file to mono at `SAMPLE_RATE`. */
export async function decodeAudio(audioPath: string): Promise<Float32Array> {
  const { stdout } = await execa({
    encoding: 'buffer',
    stripFinalNewline: false,
  })`ffmpeg -v error -i ${audioPath} -ac 1 -ar ${SAMPLE_RATE} -f f32le -`
  return new Float32Array(new Uint8Array(stdout).buffer)
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(
    parts.reduce((sum, part) => sum + part.length, 0)
  )
  let offset = 0
  for (const part of parts) {
    samples.set(part, offset)
    offset += part.length
  }
  return samples
}

/** Calls `processWav` with a temporary WAV file that holds `samples`. */
export async function runWithWavFile<Value>(
  samples: Float32Array,
  processWav: (wavPath: string) => Promise<Value>
): Promise<Value> {
  return withTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, 'audio.wav')
    await writeFile(wavPath, encodeWav([samples], SAMPLE_RATE))
    return processWav(wavPath)
  })
}
