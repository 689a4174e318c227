import { z } from 'zod'

import type { SoundAnalysis } from '@/domain/sound'
import { ARCHETYPES, VOICE_WEIGHTS } from '@/domain/speaker'
import { TRANSCRIPT_STATUSES } from '@/domain/transcript'
import {
  ACOUSTIC_FEATURES,
  DEFAULT_VIEW_STATE,
  PALETTE_COUNT,
  SCENE_STYLES,
  VISUAL_PROPERTIES,
  VISUALIZATION_IDS,
  type ViewState,
} from '@/domain/viewState'

/** An analysis without its frames, which are stored in the features file. */
export type StoredAnalysis = Omit<SoundAnalysis, 'frames'>

const indexSchema = z.int().nonnegative()
const fractionSchema = z.number().min(0).max(1)
/** Several times faster on Hermes than `z.array(z.number())`. */
const numberArraySchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isFinite),
  'Expected an array of finite numbers'
)
const timeRangeSchema = z.object({ startMs: z.number(), endMs: z.number() })
const speakerRangeSchema = timeRangeSchema.extend({ speakerIndex: indexSchema })

const speakerSchema = z.object({
  index: indexSchema,
  label: z.string().nullable(),
  colorIndex: indexSchema,
  range: z.number(),
  texture: z.number(),
  rhythm: z.number(),
  contour: z.number(),
  roughness: z.number(),
  archetype: z.enum(ARCHETYPES),
  adjectives: z.tuple([z.string(), z.string(), z.string()]),
  metaphor: z.string(),
  weight: z.enum(VOICE_WEIGHTS),
  medianPitchHz: z.number().nullable(),
})

const transcriptLineSchema = speakerRangeSchema.extend({
  id: z.string(),
  text: z.string(),
  words: z.array(timeRangeSchema.extend({ text: z.string() })),
  embedding: numberArraySchema,
  isTextEdited: z.boolean(),
  isSpeakerEdited: z.boolean(),
  speakerAnchorMs: z
    .number()
    .nullish()
    .transform((timeMs) => timeMs ?? undefined),
})

export const storedAnalysisSchema: z.ZodType<StoredAnalysis> = z.object({
  durationMs: z.number(),
  onsetsMs: numberArraySchema,
  climaxMs: z.number(),
  hasSpeech: z.boolean(),
  requestedSpeakerCount: z.int().positive().nullable(),
  speakers: z.array(speakerSchema).min(1),
  segments: z.array(speakerRangeSchema),
  phrases: z.array(speakerRangeSchema),
  transcript: z.object({
    status: z.enum(TRANSCRIPT_STATUSES),
    lines: z.array(transcriptLineSchema),
  }),
})

export const labeledVoiceSchema = z.object({
  label: z.string(),
  ranges: z.array(timeRangeSchema),
})

/** A speaker's name with the time ranges in which that speaker talks. */
export type LabeledVoice = z.infer<typeof labeledVoiceSchema>

export const paletteIndexSchema = indexSchema
  .lt(PALETTE_COUNT)
  .catch(DEFAULT_VIEW_STATE.paletteIndex)

export const sceneStyleSchema = z
  .enum(SCENE_STYLES)
  .catch(DEFAULT_VIEW_STATE.style)

const mappingSchema = z.object({
  feature: z.enum(ACOUSTIC_FEATURES),
  property: z.enum(VISUAL_PROPERTIES),
})

/** An invalid field takes its default, so that the sound still opens. */
export const viewStateSchema: z.ZodType<ViewState> = z.object({
  visualization: z
    .enum(VISUALIZATION_IDS)
    .catch(DEFAULT_VIEW_STATE.visualization),
  layerSoundId: z.string().nullable().catch(null),
  paletteIndex: paletteIndexSchema,
  style: sceneStyleSchema,
  grain: fractionSchema.catch(DEFAULT_VIEW_STATE.grain),
  bloom: fractionSchema.catch(DEFAULT_VIEW_STATE.bloom),
  mappings: z
    .partialRecord(z.enum(VISUALIZATION_IDS), z.array(mappingSchema))
    .catch({}),
})
