import {
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'

import {
  EXPORT_ASPECTS,
  EXPORT_STATES,
  type ExportFrameRate,
  type ExportResolution,
} from '@/domain/exportJob'
import { ERROR_CODES } from '@/domain/result'
import { SOUND_SOURCES, SOUND_STATUSES } from '@/domain/sound'
import { ARCHETYPES, VOICE_WEIGHTS } from '@/domain/speaker'
import { TRANSCRIPT_STATUSES } from '@/domain/transcript'
import { SCENE_STYLES, VISUALIZATION_IDS } from '@/domain/viewState'

// JSON columns are typed `unknown`; the repositories validate them with zod.

export const sounds = sqliteTable('sounds', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  source: text('source', { enum: SOUND_SOURCES }).notNull(),
  durationMs: integer('duration_ms').notNull(),
  sampleRate: integer('sample_rate').notNull(),
  audioPath: text('audio_path').notNull(),
  thumbnailPath: text('thumbnail_path'),
  /** Identifies what the thumbnail shows; null if it is absent or stale. */
  thumbnailKey: text('thumbnail_key'),
  status: text('status', { enum: SOUND_STATUSES }).notNull(),
  errorCode: text('error_code', { enum: ERROR_CODES }),
  /** Processing runs started since the user last requested one. */
  attemptCount: integer('attempt_count').notNull().default(0),
  /** The manifest revision that an example was installed from. */
  exampleRevision: text('example_revision'),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  updatedAt: integer('updated_at', { mode: 'timestamp_ms' }).notNull(),
})

export const analyses = sqliteTable('analyses', {
  soundId: text('sound_id')
    .primaryKey()
    .references(() => sounds.id, { onDelete: 'cascade' }),
  version: integer('version').notNull(),
  frameHopMs: integer('frame_hop_ms').notNull(),
  featuresPath: text('features_path').notNull(),
  climaxMs: integer('climax_ms').notNull(),
  hasSpeech: integer('has_speech', { mode: 'boolean' }).notNull(),
  requestedSpeakerCount: integer('requested_speaker_count'),
  transcriptStatus: text('transcript_status', {
    enum: TRANSCRIPT_STATUSES,
  }).notNull(),
  /** The whole transcript after `normalizeSearchText`. */
  searchText: text('search_text').notNull(),
  onsetsMs: text('onsets_ms', { mode: 'json' }).notNull(),
  phrases: text('phrases', { mode: 'json' }).notNull(),
})

export const speakers = sqliteTable(
  'speakers',
  {
    soundId: text('sound_id')
      .notNull()
      .references(() => analyses.soundId, { onDelete: 'cascade' }),
    index: integer('index').notNull(),
    label: text('label'),
    colorIndex: integer('color_index').notNull(),
    range: real('range').notNull(),
    texture: real('texture').notNull(),
    rhythm: real('rhythm').notNull(),
    contour: real('contour').notNull(),
    roughness: real('roughness').notNull(),
    archetype: text('archetype', { enum: ARCHETYPES }).notNull(),
    adjectives: text('adjectives', { mode: 'json' }).notNull(),
    metaphor: text('metaphor').notNull(),
    weight: text('weight', { enum: VOICE_WEIGHTS }).notNull(),
    medianPitchHz: real('median_pitch_hz'),
  },
  (table) => [primaryKey({ columns: [table.soundId, table.index] })]
)

const speakerRangeColumns = {
  soundId: text('sound_id').notNull(),
  speakerIndex: integer('speaker_index').notNull(),
  startMs: integer('start_ms').notNull(),
  endMs: integer('end_ms').notNull(),
}

export const segments = sqliteTable(
  'segments',
  { id: integer('id').primaryKey(), ...speakerRangeColumns },
  (table) => [
    index('segments_speaker').on(table.soundId, table.speakerIndex),
    foreignKey({
      columns: [table.soundId, table.speakerIndex],
      foreignColumns: [speakers.soundId, speakers.index],
    }).onDelete('cascade'),
  ]
)

export const transcriptLines = sqliteTable(
  'transcript_lines',
  {
    id: text('id').notNull(),
    ...speakerRangeColumns,
    text: text('text').notNull(),
    isTextEdited: integer('is_text_edited', { mode: 'boolean' }).notNull(),
    isSpeakerEdited: integer('is_speaker_edited', {
      mode: 'boolean',
    }).notNull(),
    speakerAnchorMs: integer('speaker_anchor_ms'),
    words: text('words', { mode: 'json' }).notNull(),
    embedding: text('embedding', { mode: 'json' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.soundId, table.id] }),
    foreignKey({
      columns: [table.soundId, table.speakerIndex],
      foreignColumns: [speakers.soundId, speakers.index],
    }).onDelete('cascade'),
  ]
)

/** Speaker names that a lower speaker count left without a speaker. */
export const unassignedLabels = sqliteTable('unassigned_labels', {
  soundId: text('sound_id')
    .primaryKey()
    .references(() => sounds.id, { onDelete: 'cascade' }),
  labels: text('labels', { mode: 'json' }).notNull(),
})

export const viewStates = sqliteTable(
  'view_states',
  {
    soundId: text('sound_id')
      .primaryKey()
      .references(() => sounds.id, { onDelete: 'cascade' }),
    visualization: text('visualization', { enum: VISUALIZATION_IDS }).notNull(),
    layerSoundId: text('layer_sound_id').references(() => sounds.id, {
      onDelete: 'set null',
    }),
    paletteIndex: integer('palette_index').notNull(),
    style: text('style', { enum: SCENE_STYLES }).notNull(),
    grain: real('grain').notNull(),
    bloom: real('bloom').notNull(),
    mappings: text('mappings', { mode: 'json' }).notNull(),
  },
  (table) => [index('view_states_layer').on(table.layerSoundId)]
)

export const exportJobs = sqliteTable(
  'export_jobs',
  {
    id: text('id').primaryKey(),
    soundId: text('sound_id')
      .notNull()
      .references(() => sounds.id, { onDelete: 'cascade' }),
    aspect: text('aspect', { enum: EXPORT_ASPECTS }).notNull(),
    resolution: integer('resolution').$type<ExportResolution>().notNull(),
    fps: integer('fps').$type<ExportFrameRate>().notNull(),
    trimStartMs: integer('trim_start_ms').notNull(),
    trimEndMs: integer('trim_end_ms').notNull(),
    subtitles: integer('subtitles', { mode: 'boolean' }).notNull(),
    state: text('state', { enum: EXPORT_STATES }).notNull(),
    progress: real('progress').notNull(),
    outputPath: text('output_path'),
    savedToPhotos: integer('saved_to_photos', { mode: 'boolean' }).notNull(),
    errorCode: text('error_code', { enum: ERROR_CODES }),
  },
  (table) => [index('export_jobs_sound').on(table.soundId)]
)
