import {
  FRAME_HOP_MS,
  HARMONIC_COUNT,
  MFCC_COUNT,
  type FrameFeatures,
} from '@/domain/frames'
import type { SpeakerRange } from '@/domain/time'

import type { Random } from '../support/random'

/** A syllable or a note. */
export interface SoundEvent extends SpeakerRange {
  peakDb: number
  startPitchHz: number
  endPitchHz: number
  /** Duration of the unvoiced start. */
  consonantMs: number
  /** In [0, 1]; selects the spectral shape, as a vowel does. */
  timbre: number
  roughness: number
}

const SILENCE_DB = -100
const ROOM_TONE_DB = -62

function createSilentFrames(durationMs: number): FrameFeatures {
  const frameCount = Math.ceil(durationMs / FRAME_HOP_MS)
  return {
    frameCount,
    levelGainDb: 0,
    rmsDb: new Float32Array(frameCount).fill(SILENCE_DB),
    pitchHz: new Float32Array(frameCount),
    spectralCentroid: new Float32Array(frameCount),
    flatness: new Float32Array(frameCount),
    roughness: new Float32Array(frameCount),
    onsetStrength: new Float32Array(frameCount),
    mfcc: new Float32Array(frameCount * MFCC_COUNT),
    harmonicAmplitudes: new Float32Array(frameCount * HARMONIC_COUNT),
    harmonicPhases: new Float32Array(frameCount * HARMONIC_COUNT),
  }
}

function writeRoomTone(frames: FrameFeatures, random: Random): void {
  for (let frame = 0; frame < frames.frameCount; frame++) {
    frames.rmsDb[frame] = ROOM_TONE_DB + random(-2, 2)
    frames.spectralCentroid[frame] = random(1800, 2400)
    frames.flatness[frame] = random(0.4, 0.55)
    frames.onsetStrength[frame] = random(0, 0.03)
    frames.mfcc[frame * MFCC_COUNT] = frames.rmsDb[frame]
  }
}

function writeEvent(
  frames: FrameFeatures,
  event: SoundEvent,
  random: Random
): void {
  const firstFrame = Math.ceil(event.startMs / FRAME_HOP_MS)
  for (let frame = firstFrame; frame * FRAME_HOP_MS < event.endMs; frame++) {
    const elapsedMs = frame * FRAME_HOP_MS - event.startMs
    const fraction = elapsedMs / (event.endMs - event.startMs)
    const envelope = Math.sin(Math.PI * (0.1 + 0.85 * fraction) ** 0.7)
    const isVoiced = elapsedMs >= event.consonantMs
    const levelDb = event.peakDb - 22 * (1 - envelope) - (isVoiced ? 0 : 7)
    const timbre = event.timbre + 0.15 * fraction

    frames.rmsDb[frame] = levelDb + random(-0.6, 0.6)
    frames.spectralCentroid[frame] = isVoiced
      ? 600 + 1100 * timbre + 2 * event.startPitchHz
      : random(3400, 4600)
    frames.flatness[frame] = isVoiced ? random(0.02, 0.1) : random(0.45, 0.7)
    frames.roughness[frame] = event.roughness * random(0.6, 1)
    frames.onsetStrength[frame] +=
      10 ** ((event.peakDb + 14) / 40) * Math.exp(-elapsedMs / 25)

    frames.mfcc[frame * MFCC_COUNT] = levelDb
    for (let order = 1; order < MFCC_COUNT; order++) {
      const shape = Math.cos(order * (isVoiced ? 2.4 * timbre : 3))
      const voiceOffset = Math.sin(order * (event.speakerIndex + 1) * 1.7)
      frames.mfcc[frame * MFCC_COUNT + order] =
        (14 * shape * envelope + 8 * voiceOffset + random(-1, 1)) /
        Math.sqrt(order)
    }
    if (!isVoiced) continue

    const glideHz = (event.endPitchHz - event.startPitchHz) * fraction
    frames.pitchHz[frame] =
      (event.startPitchHz + glideHz) * random(0.995, 1.005)
    for (let harmonic = 0; harmonic < HARMONIC_COUNT; harmonic++) {
      const index = frame * HARMONIC_COUNT + harmonic
      const formantGain = Math.exp(-((harmonic - 3 * timbre) ** 2) / 3)
      frames.harmonicAmplitudes[index] =
        (10 ** (levelDb / 20) * (0.5 + formantGain)) / (harmonic + 1)
      frames.harmonicPhases[index] =
        Math.PI * Math.sin(harmonic * (0.6 + timbre))
    }
  }
}

/** Without events the result is digital silence; otherwise gaps hold room tone. */
export function createFrameFeatures(
  durationMs: number,
  events: SoundEvent[],
  random: Random
): FrameFeatures {
  const frames = createSilentFrames(durationMs)
  if (events.length > 0) writeRoomTone(frames, random)
  for (const event of events) writeEvent(frames, event, random)
  return frames
}
