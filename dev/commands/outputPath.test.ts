import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { expect, test } from 'vitest'

import { createTemporaryFile } from '../../test/support/mediaFiles'
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'
import { prepareOutputPath } from './outputPath'

const FAILURE = { errorCode: 'storage_failed' }

test('creates a missing directory', async () => {
  const directory = join(await createTemporaryDirectory(), 'videos')
  prepareOutputPath(join(directory, 'out.mp4'), [])
  expect(existsSync(directory)).toBe(true)
})

test('accepts an existing file', async () => {
  const path = await createTemporaryFile('out.mp4', '')
  expect(prepareOutputPath(path, ['missing.wav']).ok).toBe(true)
})

test('refuses an input file', async () => {
  const path = await createTemporaryFile('clip.mp4', '')
  expect(prepareOutputPath(path, [path])).toMatchObject(FAILURE)
})

test('refuses a directory', async () => {
  const directory = await createTemporaryDirectory()
  expect(prepareOutputPath(directory, [])).toMatchObject(FAILURE)
})

test('refuses a path below a file', async () => {
  const path = join(await createTemporaryFile('talk.wav', ''), 'out.mp4')
  expect(prepareOutputPath(path, [])).toMatchObject(FAILURE)
})
