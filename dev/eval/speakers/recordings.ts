import { computeRms } from '@/domain/loudness'

import type { Random } from '../../support/random'
import { concatenateSamples, decodeAudio, SAMPLES_PER_MS } from '../audio'
import { readTurns, type Reader, type Turn } from '../corpus'

const LEVEL_FRAME_SIZE = 20 * SAMPLES_PER_MS
/** An utterance's ends are trimmed where they are this far below its level. */
const SILENCE_THRESHOLD_DB = -20
const TURN_RANGE_MS = [2000, 5000] as const
const GAP_RANGE_MS = [100, 500] as const
/** A turn ends at the quietest frame within this time of its drawn length. */
const CUT_SEARCH_MS = 500

export interface Recording {
  samples: Float32Array
  /** Empty if the recording holds no speech. */
  turns: Turn[]
}

/** The speech of one speaker, concatenated. */
export interface Voice {
  speakerId: string
  samples: Float32Array
}

export function convertDbToAmplitude(decibels: number): number {
  return 10 ** (decibels / 20)
}

export function sliceSamples(
  samples: Float32Array,
  startMs: number,
  endMs: number
): Float32Array {
  return samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS)
}

function computeFrameLevels(samples: Float32Array): number[] {
  const frameCount = Math.floor(samples.length / LEVEL_FRAME_SIZE)
  return Array.from({ length: frameCount }, (_, index) =>
    computeRms(
      samples.subarray(index * LEVEL_FRAME_SIZE, (index + 1) * LEVEL_FRAME_SIZE)
    )
  )
}

function trimSilence(samples: Float32Array): Float32Array {
  const threshold =
    computeRms(samples) * convertDbToAmplitude(SILENCE_THRESHOLD_DB)
  const levels = computeFrameLevels(samples)
  return samples.subarray(
    levels.findIndex((level) => level > threshold) * LEVEL_FRAME_SIZE,
    (levels.findLastIndex((level) => level > threshold) + 1) * LEVEL_FRAME_SIZE
  )
}

export async function readRecording(audioPath: string): Promise<Recording> {
  return {
    samples: await decodeAudio(audioPath),
    turns: await readTurns(audioPath),
  }
}

export async function readVoice(reader: Reader): Promise<Voice> {
  const utterances = await Promise.all(reader.audioPaths.map(decodeAudio))
  return {
    speakerId: reader.speakerId,
    samples: concatenateSamples(utterances.map(trimSilence)),
  }
}

/** Concatenates each speaker's turns that overlap no other turn. */
export function extractVoices({ samples, turns }: Recording): Voice[] {
  const nonOverlappingTurns = turns.filter((turn) =>
    turns.every(
      (other) =>
        other === turn ||
        other.endMs <= turn.startMs ||
        other.startMs >= turn.endMs
    )
  )
  const speakerIds = new Set(nonOverlappingTurns.map((turn) => turn.speakerId))
  return [...speakerIds].map((speakerId) => ({
    speakerId,
    samples: concatenateSamples(
      nonOverlappingTurns
        .filter((turn) => turn.speakerId === speakerId)
        .map((turn) => sliceSamples(samples, turn.startMs, turn.endMs))
    ),
  }))
}

export function createMonologue({ speakerId, samples }: Voice): Recording {
  const endMs = samples.length / SAMPLES_PER_MS
  return { samples, turns: [{ speakerId, startMs: 0, endMs }] }
}

/** Returns the first `turnMs` or so of `samples`, ending between words. */
function sliceTurn(samples: Float32Array, turnMs: number): Float32Array {
  const searchStartMs = Math.round(turnMs) - CUT_SEARCH_MS
  const levels = computeFrameLevels(
    sliceSamples(samples, searchStartMs, searchStartMs + 2 * CUT_SEARCH_MS)
  )
  const frameIndex = levels.indexOf(Math.min(...levels))
  return samples.subarray(
    0,
    searchStartMs * SAMPLES_PER_MS + frameIndex * LEVEL_FRAME_SIZE
  )
}

/** Gives `voices` turns in rotation, all at one level, for `durationMs`. */
export function createDialogue(
  voices: Voice[],
  durationMs: number,
  random: Random
): Recording {
  const samples = new Float32Array(durationMs * SAMPLES_PER_MS)
  const unusedSamples = voices.map((voice) => voice.samples)
  const levels = unusedSamples.map(computeRms)
  const turns: Turn[] = []
  for (let startMs = 0; startMs < durationMs;) {
    const index = turns.length % voices.length
    const speech = sliceTurn(unusedSamples[index], random(...TURN_RANGE_MS))
    unusedSamples[index] = unusedSamples[index].subarray(speech.length)
    const gain = Math.min(...levels) / levels[index]
    const turnSamples = sliceSamples(speech, 0, durationMs - startMs)
    samples.set(
      turnSamples.map((sample) => sample * gain),
      startMs * SAMPLES_PER_MS
    )
    const endMs = startMs + turnSamples.length / SAMPLES_PER_MS
    turns.push({ speakerId: voices[index].speakerId, startMs, endMs })
    startMs = Math.round(endMs + random(...GAP_RANGE_MS))
  }
  return { samples, turns }
}
