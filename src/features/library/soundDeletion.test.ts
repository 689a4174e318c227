import { sql } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'

import { getValue } from '../../../dev/support/resultValue'
import {
  addExport,
  EXPORT_BYTE_COUNT,
} from '../../../test/support/exportFixture'
import {
  importReadySound,
  launchTestApp,
  listFiles,
  listTitles,
  readSound,
  type TestApp,
} from '../../../test/support/testApp'
import { deleteAllSounds, deleteSound } from './soundDeletion'
import { saveViewState } from './soundEditing'
import { getStorageUsage } from './storageUsage'

let app: TestApp
let soundId: string

beforeEach(async () => {
  app = await launchTestApp(['solo'])
  app.services.controls.media.hasVideo = true
  soundId = await importReadySound(app)
  await addExport(app.services, soundId)
})

test('deleting removes the files and exports of the sound', async () => {
  const { fileSystem } = app.services
  await deleteSound(app, soundId)
  const paths = [
    ...(await listFiles(fileSystem)),
    ...(await listFiles(fileSystem, fileSystem.cacheDirectory)),
  ]

  expect(paths.filter((path) => path.includes(soundId))).toEqual([])
})

test.each([
  'analyses',
  'speakers',
  'segments',
  'transcript_lines',
  'view_states',
  'export_jobs',
])('deleting cascades to %s', async (table) => {
  const readRows = () =>
    app.services.database.all(
      sql`select 1 from ${sql.identifier(table)} where sound_id = ${soundId}`
    )
  expect(readRows()).not.toEqual([])

  await deleteSound(app, soundId)
  expect(readRows()).toEqual([])
})

test('a sound whose layer is deleted opens alone', async () => {
  saveViewState(app, 'example-solo', {
    ...DEFAULT_VIEW_STATE,
    layerSoundId: soundId,
  })
  await deleteSound(app, soundId)

  expect(
    (await readSound(app, 'example-solo')).viewState.layerSoundId
  ).toBeNull()
})

test('an example cannot be deleted', async () => {
  expect((await deleteSound(app, 'example-solo')).ok).toBe(false)
  expect(listTitles(app)).toContain('Read aloud')
})

test('deleting all keeps only the examples', async () => {
  await deleteAllSounds(app)

  expect(listTitles(app)).toEqual(['Read aloud'])
})

test('storage used counts sounds and videos apart', async () => {
  const usage = getValue(await getStorageUsage(app))

  expect(usage.soundByteCount).toBeGreaterThan(320_000)
  expect(usage.videoByteCount).toBe(EXPORT_BYTE_COUNT)
})

test('storage used is zero after deleting all', async () => {
  await addExport(app.services, 'example-solo')
  await deleteAllSounds(app)

  expect(getValue(await getStorageUsage(app))).toEqual({
    soundByteCount: 0,
    videoByteCount: 0,
  })
})
