import { beforeEach, describe, expect, test } from 'vitest'

import { migrateDatabase } from '@/database/migrateDatabase'
import {
  deleteSoundRows,
  findSound,
  insertSound,
  listSounds,
} from '@/database/repositories/soundRepository'
import { viewStates } from '@/database/schema'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import type { Database } from '@/services/storage'

import { createAndroidServices } from '../support/android/androidServices'
import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'
import { phone } from '../support/android/phone'

const SOUND = {
  id: 'sound',
  title: `Anna's "100%" 🎧; --`,
  source: 'recording',
  status: 'draft',
  durationMs: 1_000,
  sampleRate: 48_000,
  audioPath: 'sounds/sound.wav',
  thumbnailPath: null,
  createdAt: new Date('2026-03-01T12:00:00.123Z'),
} as const

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'Database: %s',
  (_name, createServices) => {
    let database: Database

    beforeEach(async () => {
      database = (await createServices()).database
      await migrateDatabase(database)
      insertSound(database, SOUND, DEFAULT_VIEW_STATE)
    })

    test('returns the text, numbers, nulls and dates that were stored', () => {
      expect(findSound(database, SOUND.id)).toMatchObject(SOUND)
    })

    test('keeps its rows when it is migrated again', async () => {
      await migrateDatabase(database)
      expect(listSounds(database)).toHaveLength(1)
    })

    test('cascades a deletion', () => {
      deleteSoundRows(database, SOUND.id)
      expect(database.select().from(viewStates).all()).toEqual([])
    })

    test('rolls back a transaction in which a nested one fails', () => {
      const insertDuplicate = () =>
        database.transaction((transaction) => {
          insertSound(
            transaction,
            { ...SOUND, id: 'other' },
            DEFAULT_VIEW_STATE
          )
          insertSound(transaction, SOUND, DEFAULT_VIEW_STATE)
        })
      expect(insertDuplicate).toThrow()
      expect(listSounds(database)).toHaveLength(1)
    })
  }
)

test('the Android adapter frees the statement of every query', async () => {
  const { database } = await createAndroidServices()
  await migrateDatabase(database)
  listSounds(database)
  await Promise.resolve()
  expect(phone.openStatementCount).toBe(0)
})
