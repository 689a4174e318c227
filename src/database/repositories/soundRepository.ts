import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm'

import type { SoundSource, SoundStatus } from '@/domain/sound'
import type { ViewState } from '@/domain/viewState'
import type { Database } from '@/services/storage'

import { sounds, speakers, viewStates } from '../schema'

/** A `Sound` with the columns that only storage and processing use. */
export type StoredSound = typeof sounds.$inferSelect

export type NewSound = Omit<typeof sounds.$inferInsert, 'updatedAt'>

export interface SoundSummary {
  sound: StoredSound
  thumbnailSettings: Pick<ViewState, 'visualization' | 'paletteIndex' | 'style'>
  speakerColorIndexes: number[]
}

export function insertSound(
  database: Database,
  sound: NewSound,
  viewState: ViewState
): void {
  database.transaction((transaction) => {
    transaction
      .insert(sounds)
      .values({ ...sound, updatedAt: sound.createdAt })
      .run()
    transaction
      .insert(viewStates)
      .values({ ...viewState, soundId: sound.id })
      .run()
  })
}

export function findSound(
  database: Database,
  soundId: string
): StoredSound | undefined {
  return database.select().from(sounds).where(eq(sounds.id, soundId)).get()
}

/** Oldest first. `filter` selects by status or by source. */
export function listSounds(
  database: Database,
  filter: { statuses?: SoundStatus[]; source?: SoundSource } = {}
): StoredSound[] {
  return database
    .select()
    .from(sounds)
    .where(
      and(
        filter.statuses && inArray(sounds.status, filter.statuses),
        filter.source && eq(sounds.source, filter.source)
      )
    )
    .orderBy(sounds.createdAt)
    .all()
}

/** Newest first. With `soundId`, returns that sound only. */
export function listSoundSummaries(
  database: Database,
  soundId?: string
): SoundSummary[] {
  const { visualization, paletteIndex, style } = viewStates
  return database
    .select({
      sound: sounds,
      thumbnailSettings: { visualization, paletteIndex, style },
      speakerColorIndexes: sql`(
        select json_group_array(${speakers.colorIndex} order by ${speakers.index})
        from ${speakers} where ${speakers.soundId} = ${sounds.id}
      )`.mapWith((json: string): number[] => JSON.parse(json)),
    })
    .from(sounds)
    .innerJoin(viewStates, eq(viewStates.soundId, sounds.id))
    .where(soundId === undefined ? undefined : eq(sounds.id, soundId))
    .orderBy(desc(sounds.createdAt))
    .all()
}

export function updateSound(
  database: Database,
  soundId: string,
  changes: Partial<NewSound>
): void {
  database
    .update(sounds)
    .set({ ...changes, updatedAt: new Date() })
    .where(eq(sounds.id, soundId))
    .run()
}

/** Cascades to every row of the sound and frees it as a layer. */
export function deleteSoundRows(database: Database, soundId: string): void {
  database.delete(sounds).where(eq(sounds.id, soundId)).run()
}

export function deleteUserSoundRows(database: Database): void {
  database.delete(sounds).where(ne(sounds.source, 'example')).run()
}
