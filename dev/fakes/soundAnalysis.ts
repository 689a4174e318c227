import type { SoundAnalysis } from '@/domain/sound'
import type { Speaker } from '@/domain/speaker'
import type { SpeakerRange } from '@/domain/time'

import { createFrameFeatures, type SoundEvent } from './frameFeatures'
import { createRandom, type Random } from '../support/random'
import { createSpeakers } from './speakers'
import { createTranscriptLines } from './transcript'

export type SoundContent = 'speech' | 'music' | 'silence'

export interface SoundAnalysisOptions {
  durationMs?: number
  /** 1 to 4; music and silence always have one speaker. */
  speakerCount?: number
  content?: SoundContent
  /** Also makes line ids unique: use one seed per stored sound. */
  seed?: number
}

const CLIMAX_FRACTION = 0.68
const MIN_PHRASE_MS = 400
const NOTE_DURATION_MS = 250
const PENTATONIC_SEMITONES = [0, 3, 5, 7, 10, 12, 15, 17]

function roundToFrame(timeMs: number): number {
  return Math.round(timeMs / 10) * 10
}

/** Speakers take turns in order; the first round is short enough for all. */
function createPhrases(
  durationMs: number,
  speakerCount: number,
  random: Random
): SpeakerRange[] {
  const phrases: SpeakerRange[] = []
  const timeScale = Math.min(1, durationMs / (speakerCount * 4500))
  let startMs = roundToFrame(300 * timeScale)
  let speakerIndex = 0
  while (startMs + MIN_PHRASE_MS * timeScale < durationMs) {
    const endMs = Math.min(
      durationMs,
      startMs + roundToFrame(random(1600, 3400) * timeScale)
    )
    phrases.push({ speakerIndex, startMs, endMs })
    const isSpeakerChange = phrases.length < speakerCount || random() < 0.6
    if (isSpeakerChange) speakerIndex = (speakerIndex + 1) % speakerCount
    const pauseMs = isSpeakerChange ? random(400, 1100) : random(300, 500)
    startMs = endMs + roundToFrame(pauseMs * timeScale)
  }
  return phrases
}

function mergeTurns(phrases: SpeakerRange[]): SpeakerRange[] {
  const turns: SpeakerRange[] = []
  for (const phrase of phrases) {
    const lastTurn = turns[turns.length - 1]
    if (lastTurn?.speakerIndex === phrase.speakerIndex)
      lastTurn.endMs = phrase.endMs
    else turns.push({ ...phrase })
  }
  return turns
}

function createSyllables(
  phrase: SpeakerRange,
  speaker: Speaker,
  random: Random
): SoundEvent[] {
  const syllables: SoundEvent[] = []
  const medianPitchHz = speaker.medianPitchHz ?? 160
  let pitchHz = medianPitchHz * 1.1
  for (let startMs = phrase.startMs; startMs < phrase.endMs;) {
    const lengthMs = roundToFrame(
      random(130, 260) * (1.4 - 0.6 * speaker.rhythm)
    )
    const fraction =
      (startMs - phrase.startMs) / (phrase.endMs - phrase.startMs)
    const stress = random(-1, 1)
    const semitones = 2 - 4 * fraction + 6 * speaker.range * stress
    const endPitchHz = medianPitchHz * 2 ** (semitones / 12)
    syllables.push({
      speakerIndex: phrase.speakerIndex,
      startMs,
      endMs: Math.min(phrase.endMs, startMs + lengthMs),
      peakDb: -19 + 4 * stress - 3 * fraction,
      startPitchHz: pitchHz,
      endPitchHz,
      consonantMs: random() < 0.45 ? random(30, 70) : 0,
      timbre: random(),
      roughness: speaker.roughness,
    })
    pitchHz = endPitchHz
    startMs += lengthMs
  }
  return syllables
}

function createNotes(phrase: SpeakerRange, random: Random): SoundEvent[] {
  const notes: SoundEvent[] = []
  for (let startMs = phrase.startMs; startMs < phrase.endMs;) {
    const lengthMs = NOTE_DURATION_MS * (random() < 0.3 ? 2 : 1)
    const degree = Math.floor(random(0, PENTATONIC_SEMITONES.length))
    const pitchHz = 196 * 2 ** (PENTATONIC_SEMITONES[degree] / 12)
    notes.push({
      speakerIndex: 0,
      startMs,
      endMs: Math.min(phrase.endMs, startMs + lengthMs),
      peakDb: random(-21, -15),
      startPitchHz: pitchHz,
      endPitchHz: pitchHz,
      consonantMs: 0,
      timbre: degree / PENTATONIC_SEMITONES.length,
      roughness: 0.15,
    })
    startMs += lengthMs
  }
  return notes
}

/** A deterministic analysis with the statistics of speech, music or silence. */
export function createSoundAnalysis({
  durationMs = 20_000,
  speakerCount = 2,
  content = 'speech',
  seed = 1,
}: SoundAnalysisOptions = {}): SoundAnalysis {
  const random = createRandom(seed)
  const hasSpeech = content === 'speech'
  const speakers = createSpeakers(hasSpeech ? speakerCount : 1)
  const phrases =
    content === 'silence'
      ? []
      : createPhrases(durationMs, speakers.length, random)
  const climaxMs =
    content === 'silence' ? 0 : roundToFrame(durationMs * CLIMAX_FRACTION)

  const events = phrases.flatMap((phrase) =>
    hasSpeech
      ? createSyllables(phrase, speakers[phrase.speakerIndex], random)
      : createNotes(phrase, random)
  )
  for (const event of events) {
    event.peakDb += 7 * Math.exp(-(((event.startMs - climaxMs) / 2500) ** 2))
  }

  return {
    durationMs,
    frames: createFrameFeatures(durationMs, events, random),
    onsetsMs: events.map((event) => event.startMs),
    climaxMs,
    hasSpeech,
    requestedSpeakerCount: null,
    speakers:
      content === 'silence'
        ? [{ ...speakers[0], medianPitchHz: null }]
        : speakers,
    segments: hasSpeech
      ? mergeTurns(phrases)
      : [{ speakerIndex: 0, startMs: 0, endMs: durationMs }],
    phrases,
    transcript: hasSpeech
      ? {
          status: 'ready',
          lines: createTranscriptLines(phrases, `line-${seed}`),
        }
      : { status: 'no_speech', lines: [] },
  }
}
