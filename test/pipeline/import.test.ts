import { appendFile, readFile, rename, writeFile } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { describe, expect, test } from 'vitest'

import { importFile } from '@/features/import/importFile'

import { getValue } from '../../dev/support/resultValue'
import { createNodeServices } from '../../dev/node/nodeServices'
import {
  createTemporaryFile,
  generateMediaFile,
  generateToneFile,
  truncateFile,
} from '../support/mediaFiles'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import {
  createExampleAssets,
  getItem,
  listFiles,
  listTitles,
  relaunchApp,
} from '../support/testApp'

const VIDEO_INPUT = '-f lavfi -i testsrc=size=64x64:duration=2'

async function importPath(path: string) {
  const services = await createNodeServices(await createTemporaryDirectory())
  services.bundledAssets = createExampleAssets(services.fileSystem, [])
  const app = await relaunchApp(services)
  const result = await importFile(app, {
    uri: pathToFileURL(path).href,
    name: basename(path),
  })
  return { app, result }
}

async function importItem(path: string) {
  const { app, result } = await importPath(path)
  return getItem(app, getValue(result))!
}

describe('duration', () => {
  test('is the decoded length of a VBR MP3 with no Xing header and a silent start', async () => {
    const path = await generateMediaFile(
      'vbr.mp3',
      '-f lavfi -i anoisesrc=duration=280:sample_rate=16000 -af adelay=20000 -q:a 0 -compression_level 9 -write_xing 0'
    )
    expect(
      Math.abs((await importItem(path)).durationMs - 300_000)
    ).toBeLessThan(200)
  })

  test('is the decoded length of a fragmented MP4 whose header claims 39 hours', async () => {
    const path = await generateToneFile(
      'fragmented.mp4',
      2,
      '-movflags frag_keyframe+empty_moov'
    )
    const bytes = await readFile(path)
    const timescaleOffset = bytes.indexOf('mvhd') + 16
    bytes.writeUInt32BE(
      39 * 3600 * bytes.readUInt32BE(timescaleOffset),
      timescaleOffset + 4
    )
    await writeFile(path, bytes)
    expect(Math.abs((await importItem(path)).durationMs - 2000)).toBeLessThan(
      100
    )
  })

  test('is the decoded length of a WAV file that was written to a pipe', async () => {
    const path = await generateToneFile('streamed.wav', 2, '-seekable 0')
    const bytes = await readFile(path)
    bytes.writeUInt32LE(0xffffffff, bytes.indexOf('data') + 4)
    await writeFile(path, bytes)
    expect((await importItem(path)).durationMs).toBe(2000)
  })
})

test.each([
  ['VOICE.WAV', 'VOICE'],
  ['no extension', 'no extension'],
  ['wrong.mp3', 'wrong'],
  ['take #2 at 100%.wav', 'take #2 at 100%'],
  ['%20 🎤 live.wav', '%20 🎤 live'],
  ['-i.wav', '-i'],
  ['concat:10:30.wav', 'concat:10:30'],
])('a WAV file called "%s" imports as "%s"', async (name, title) => {
  const tonePath = await generateToneFile('tone.wav', 1)
  const path = join(dirname(tonePath), name)
  await rename(tonePath, path)
  expect((await importItem(path)).title).toBe(title)
})

test('a video gets one of its frames as thumbnail', async () => {
  const path = await generateMediaFile(
    'clip.mp4',
    `${VIDEO_INPUT} -f lavfi -i sine=duration=2`
  )
  const thumbnail = await readFile(
    new URL((await importItem(path)).thumbnailUri!)
  )
  expect(thumbnail.subarray(0, 2).toString('hex')).toBe('ffd8')
})

test.each([
  ['an empty file', 'empty_file', () => createTemporaryFile('empty.wav', '')],
  [
    'a missing file',
    'unreadable_file',
    async () => join(await createTemporaryDirectory(), 'missing.wav'),
  ],
  [
    'a text file',
    'unsupported_format',
    () => createTemporaryFile('notes.mp3', 'A shopping list'),
  ],
  [
    'a picture',
    'unsupported_format',
    () => generateMediaFile('photo.png', `${VIDEO_INPUT} -frames:v 1`),
  ],
  [
    'a playlist',
    'unsupported_format',
    () =>
      createTemporaryFile('list.txt', 'ffconcat version 1.0\nfile other.wav\n'),
  ],
  [
    'a truncated file',
    'damaged_file',
    () => generateToneFile('tone.flac', 4).then(truncateFile),
  ],
  [
    'a video without audio',
    'no_audio_track',
    () => generateMediaFile('mute.mp4', VIDEO_INPUT),
  ],
  ['a sound of 0.99 s', 'too_short', () => generateToneFile('short.wav', 0.99)],
  [
    'a sound of 11 minutes',
    'too_long',
    () =>
      generateMediaFile(
        'long.flac',
        '-f lavfi -i anullsrc=r=8000:cl=mono:d=660'
      ),
  ],
])(
  '%s is refused as %s and leaves the library unchanged',
  async (_description, errorCode, createFile) => {
    const { app, result } = await importPath(await createFile())
    expect(result).toMatchObject({ errorCode })
    expect(listTitles(app)).toEqual([])
    expect(await listFiles(app.services.fileSystem)).toEqual([])
  }
)

test('an MP3 file with trailing padding is imported whole', async () => {
  const path = await generateToneFile('tone.mp3', 4)
  await appendFile(path, new Uint8Array(60_000))
  const { durationMs } = await importItem(path)
  expect(Math.abs(durationMs - 4000)).toBeLessThan(100)
})

describe.each([
  ['WAV', 'tone.wav', ''],
  ['AIFF', 'tone.aiff', ''],
  ['FLAC', 'tone.flac', ''],
  ['M4A with its index last', 'tone.m4a', ''],
  ['M4A with its index first', 'tone.m4a', '-movflags faststart'],
  ['constant bitrate MP3', 'tone.mp3', ''],
  ['variable bitrate stereo MP3', 'tone.mp3', '-q:a 4 -ac 2'],
  ['Ogg Vorbis', 'tone.ogg', ''],
  ['Ogg Opus', 'tone.opus', ''],
])('%s', (_description, name, outputArguments) => {
  test('is imported whole', async () => {
    const { durationMs } = await importItem(
      await generateToneFile(name, 4, outputArguments)
    )
    expect(Math.abs(durationMs - 4000)).toBeLessThan(50)
  })

  test('is refused as damaged_file when truncated', async () => {
    const path = await generateToneFile(name, 4, outputArguments).then(
      truncateFile
    )
    expect((await importPath(path)).result).toMatchObject({
      errorCode: 'damaged_file',
    })
  })
})
