import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { execa } from 'execa'

import { formatFileArgument } from '../../dev/node/ffmpeg'
import { createTemporaryDirectory } from './temporaryDirectory'

/** Writes `content` to a temporary file called `name` and returns its path. */
export async function createTemporaryFile(
  name: string,
  content: Uint8Array | string
): Promise<string> {
  const path = join(await createTemporaryDirectory(), name)
  await writeFile(path, content)
  return path
}

/** Runs ffmpeg with space-separated `argumentText` into a temporary file called `name`. */
export async function generateMediaFile(
  name: string,
  argumentText: string
): Promise<string> {
  const path = join(await createTemporaryDirectory(), name)
  await execa`ffmpeg -loglevel error ${argumentText.trim().split(/\s+/)} ${formatFileArgument(path)}`
  return path
}

/** A 220 Hz sine; `outputArgumentText` selects the codec and format. */
export function generateToneFile(
  name: string,
  durationSeconds: number,
  outputArgumentText = ''
): Promise<string> {
  return generateMediaFile(
    name,
    `-f lavfi -i sine=frequency=220:duration=${durationSeconds} ${outputArgumentText}`
  )
}

export async function truncateFile(path: string): Promise<string> {
  const bytes = await readFile(path)
  await writeFile(path, bytes.subarray(0, bytes.length / 2))
  return path
}

/** The fields of `ffprobe -show_streams` for each track of `path`. */
export async function probeStreams(
  path: string
): Promise<Record<string, string | number>[]> {
  const { stdout } =
    await execa`ffprobe -loglevel error -show_streams -of json ${formatFileArgument(path)}`
  return JSON.parse(stdout).streams
}
