import { and, eq, sql } from 'drizzle-orm'

import { FRAME_HOP_MS } from '@/domain/frames'
import type { Transcript, TranscriptLine } from '@/domain/transcript'
import type { Database } from '@/services/storage'

import { storedAnalysisSchema, type StoredAnalysis } from '../domainSchemas'
import {
  analyses,
  segments,
  sounds,
  speakers,
  transcriptLines,
} from '../schema'
import { normalizeSearchText } from '../searchText'

/** Increment when the meaning of a stored analysis value changes. */
const ANALYSIS_VERSION = 1

function createSearchText(transcript: Transcript): string {
  return normalizeSearchText(
    transcript.lines.map((line) => line.text).join(' ')
  )
}

function addSoundId<Row>(
  rows: Row[],
  soundId: string
): (Row & { soundId: string })[] {
  return rows.map((row) => ({ ...row, soundId }))
}

/** On Hermes, building one statement with every row takes several times as long. */
function insertLines(
  database: Database,
  soundId: string,
  lines: TranscriptLine[]
): void {
  const statement = database
    .insert(transcriptLines)
    .values({
      soundId,
      id: sql.placeholder('id'),
      speakerIndex: sql.placeholder('speakerIndex'),
      startMs: sql.placeholder('startMs'),
      endMs: sql.placeholder('endMs'),
      text: sql.placeholder('text'),
      isTextEdited: sql.placeholder('isTextEdited'),
      isSpeakerEdited: sql.placeholder('isSpeakerEdited'),
      speakerAnchorMs: sql.placeholder('speakerAnchorMs'),
      words: sql.placeholder('words'),
      embedding: sql.placeholder('embedding'),
    })
    .prepare()
  for (const line of lines)
    statement.run({ ...line, speakerAnchorMs: line.speakerAnchorMs ?? null })
}

/** Replaces the lines and the transcript status in one transaction. */
export function replaceTranscript(
  database: Database,
  soundId: string,
  transcript: Transcript
): void {
  database.transaction((transaction) => {
    transaction
      .delete(transcriptLines)
      .where(eq(transcriptLines.soundId, soundId))
      .run()
    insertLines(transaction, soundId, transcript.lines)
    transaction
      .update(analyses)
      .set({
        transcriptStatus: transcript.status,
        searchText: createSearchText(transcript),
      })
      .where(eq(analyses.soundId, soundId))
      .run()
  })
}

/** Replaces the analysis, speakers, segments and lines in one transaction. */
export function replaceAnalysis(
  database: Database,
  soundId: string,
  analysis: StoredAnalysis,
  featuresPath: string
): void {
  database.transaction((transaction) => {
    transaction.delete(analyses).where(eq(analyses.soundId, soundId)).run()
    transaction
      .insert(analyses)
      .values({
        soundId,
        version: ANALYSIS_VERSION,
        frameHopMs: FRAME_HOP_MS,
        featuresPath,
        climaxMs: analysis.climaxMs,
        hasSpeech: analysis.hasSpeech,
        requestedSpeakerCount: analysis.requestedSpeakerCount,
        transcriptStatus: analysis.transcript.status,
        searchText: '',
        onsetsMs: analysis.onsetsMs,
        phrases: analysis.phrases,
      })
      .run()
    transaction
      .insert(speakers)
      .values(addSoundId(analysis.speakers, soundId))
      .run()
    if (analysis.segments.length > 0) {
      transaction
        .insert(segments)
        .values(addSoundId(analysis.segments, soundId))
        .run()
    }
    replaceTranscript(transaction, soundId, analysis.transcript)
  })
}

/** Throws if the sound has no analysis or a stored value is invalid. */
export function getAnalysis(
  database: Database,
  soundId: string
): StoredAnalysis {
  const row = database
    .select({ analysis: analyses, durationMs: sounds.durationMs })
    .from(analyses)
    .innerJoin(sounds, eq(sounds.id, analyses.soundId))
    .where(eq(analyses.soundId, soundId))
    .get()
  if (row === undefined) {
    throw new Error(`No analysis has soundId "${soundId}"`)
  }
  return storedAnalysisSchema.parse({
    ...row.analysis,
    durationMs: row.durationMs,
    speakers: database
      .select()
      .from(speakers)
      .where(eq(speakers.soundId, soundId))
      .orderBy(speakers.index)
      .all(),
    segments: database
      .select()
      .from(segments)
      .where(eq(segments.soundId, soundId))
      .orderBy(segments.startMs)
      .all(),
    transcript: {
      status: row.analysis.transcriptStatus,
      lines: database
        .select()
        .from(transcriptLines)
        .where(eq(transcriptLines.soundId, soundId))
        .orderBy(transcriptLines.startMs)
        .all(),
    },
  })
}

export function hasAnalysis(database: Database, soundId: string): boolean {
  const row = database
    .select({ soundId: analyses.soundId })
    .from(analyses)
    .where(eq(analyses.soundId, soundId))
    .get()
  return row !== undefined
}

export function listFeaturesPaths(database: Database): string[] {
  return database
    .select({ featuresPath: analyses.featuresPath })
    .from(analyses)
    .all()
    .map((row) => row.featuresPath)
}

export function updateSpeakerLabel(
  database: Database,
  soundId: string,
  speakerIndex: number,
  label: string | null
): void {
  database
    .update(speakers)
    .set({ label })
    .where(and(eq(speakers.soundId, soundId), eq(speakers.index, speakerIndex)))
    .run()
}

/** `term` is a literal substring, already passed to `normalizeSearchText`. */
export function findSoundIdsByTranscript(
  database: Database,
  term: string
): string[] {
  return database
    .select({ soundId: analyses.soundId })
    .from(analyses)
    .where(sql`instr(${analyses.searchText}, ${term}) > 0`)
    .all()
    .map((row) => row.soundId)
}
