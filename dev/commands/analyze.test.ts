import { once } from 'node:events'
import { readdir } from 'node:fs/promises'

import { execa } from 'execa'
import { expect, test } from 'vitest'

import {
  createTemporaryFile,
  generateToneFile,
} from '../../test/support/mediaFiles'
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'

const runCommand = execa({ reject: false })

test('prints one JSON object with the documented fields', async () => {
  const { stdout } =
    await runCommand`npm run -s analyze -- ${await generateToneFile('tone.wav', 1)} --no-transcript`
  const report = JSON.parse(stdout)

  expect(Object.keys(report)).toEqual([
    'durationMs',
    'climaxMs',
    'onsetsMs',
    'pitchHz',
    'speakers',
    'segments',
    'phrases',
    'lines',
    'featureCpuMs',
  ])
  expect(report.pitchHz).toHaveLength(100)
  expect(report.segments).toEqual([
    { speakerIndex: 0, startMs: 0, endMs: 1000 },
  ])
})

test('exits with 1 and an error code for a refused file', async () => {
  const result =
    await runCommand`npm run -s analyze -- ${await createTemporaryFile('empty.wav', '')}`
  expect(result).toMatchObject({
    exitCode: 1,
    stdout: '{"errorCode":"empty_file"}',
  })
})

test('leaves no temporary directory after Ctrl-C', async () => {
  const directory = await createTemporaryDirectory()
  const filePath = await generateToneFile('tone.wav', 60)
  const subprocess = runCommand({
    env: { TMPDIR: directory },
  })`node --import tsx dev/commands/analyze.ts ${filePath} --no-transcript`
  await once(subprocess.stderr, 'data')
  subprocess.kill('SIGINT')
  await subprocess

  expect(await readdir(directory)).not.toContainEqual(
    expect.stringMatching(/^phonolith-/)
  )
})
