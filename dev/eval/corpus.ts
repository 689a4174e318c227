import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'

import type { TimeRange } from '@/domain/time'

export interface Turn extends TimeRange {
  speakerId: string
}

export interface Reader {
  speakerId: string
  /** Absolute paths of the reader's utterances. */
  audioPaths: string[]
}

export function getCorpusPath(...segments: string[]): string {
  const directory = process.env.CORPUS_DIRECTORY
  if (!directory) throw new Error('CORPUS_DIRECTORY is not set.')
  return path.resolve(directory, ...segments)
}

/** Returns the sorted absolute paths whose file names match `pattern`. */
export async function listCorpusFiles(
  directory: string,
  pattern: RegExp
): Promise<string[]> {
  const fileNames = await readdir(getCorpusPath(directory))
  return fileNames
    .filter((fileName) => pattern.test(fileName))
    .sort()
    .map((fileName) => getCorpusPath(directory, fileName))
}

/** Returns the fields of each line, including any header. */
export async function readTable(
  filePath: string,
  separator = '\t'
): Promise<string[][]> {
  const text = await readFile(filePath, 'utf8')
  return text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(separator))
}

/** Reads the RTTM file that sits beside `audioPath`. */
export async function readTurns(audioPath: string): Promise<Turn[]> {
  const rows = await readTable(audioPath.replace(/\.\w+$/, '.rttm'), ' ')
  return rows.map(([, , , start, duration, , , speakerId]) => ({
    speakerId,
    startMs: Math.round(Number(start) * 1000),
    endMs: Math.round((Number(start) + Number(duration)) * 1000),
  }))
}

export async function listReaders(): Promise<Reader[]> {
  const [, ...rows] = await readTable(getCorpusPath('utterances/speakers.tsv'))
  return Promise.all(
    rows.map(async ([speakerId]) => ({
      speakerId,
      audioPaths: await listCorpusFiles(`utterances/${speakerId}`, /\.flac$/),
    }))
  )
}
