import { describe, expect, test } from 'vitest'

import { FRAME_HOP_MS } from '@/domain/frames'
import { TRAIT_NAMES, type TraitName } from '@/domain/speaker'

import { createEmptyFrames } from '../featuresFile'
import { OPPOSITE_ARCHETYPES } from './archetypes'
import { createVoiceProfiles } from './createVoiceProfiles'

const TURN_FRAME_COUNT = 400

const AVERAGE_VOICE = {
  pitchHz: 200,
  swingSemitones: 5,
  swingsPerSecond: 1.5,
  centroidHz: 1_000,
  pulsesPerSecond: 5,
  roughness: 0.19,
}
type VoiceOverrides = Partial<typeof AVERAGE_VOICE>

/** Gives each speaker one turn of synthetic frames. */
function createRecording(...speakers: VoiceOverrides[]) {
  const frames = createEmptyFrames(speakers.length * TURN_FRAME_COUNT)
  for (let index = 0; index < frames.frameCount; index++) {
    const voice = {
      ...AVERAGE_VOICE,
      ...speakers[Math.floor(index / TURN_FRAME_COUNT)],
    }
    const seconds = (index * FRAME_HOP_MS) / 1000
    const swing = Math.sin(2 * Math.PI * voice.swingsPerSecond * seconds)
    frames.rmsDb[index] =
      -20 + 5 * Math.sin(2 * Math.PI * voice.pulsesPerSecond * seconds)
    frames.pitchHz[index] =
      voice.pitchHz * 2 ** ((voice.swingSemitones * swing) / 12)
    frames.spectralCentroid[index] = voice.centroidHz
    frames.roughness[index] = voice.roughness
  }
  const turnMs = TURN_FRAME_COUNT * FRAME_HOP_MS
  const segments = speakers.map((_, speakerIndex) => ({
    speakerIndex,
    startMs: speakerIndex * turnMs,
    endMs: (speakerIndex + 1) * turnMs,
  }))
  return { frames, segments }
}

function profileVoices(...speakers: VoiceOverrides[]) {
  return createVoiceProfiles({
    ...createRecording(...speakers),
    hasSpeech: true,
  })
}

test.each<[TraitName, VoiceOverrides, VoiceOverrides]>([
  ['range', { swingSemitones: 3 }, { swingSemitones: 8 }],
  ['texture', { centroidHz: 1_500 }, { centroidHz: 650 }],
  ['rhythm', { pulsesPerSecond: 3 }, { pulsesPerSecond: 7 }],
  ['contour', { swingsPerSecond: 1 }, { swingsPerSecond: 2 }],
  ['roughness', { roughness: 0.1 }, { roughness: 0.4 }],
])('%s is low for %o and high for %o', (trait, low, high) => {
  expect(profileVoices(low)[0][trait]).toBeLessThan(0.2)
  expect(profileVoices(high)[0][trait]).toBeGreaterThan(0.8)
})

test('music at a pace that is slow for speech scores above average on rhythm', () => {
  const recording = createRecording({ pulsesPerSecond: 4.6 })
  const [profile] = createVoiceProfiles({ ...recording, hasSpeech: false })

  expect(profile.rhythm).toBeGreaterThan(0.5)
})

test('each speaker is measured in its own turns', () => {
  const [first, second] = profileVoices({ pitchHz: 110 }, { pitchHz: 220 })

  expect(first.medianPitchHz).toBeCloseTo(110)
  expect(second.medianPitchHz).toBeCloseTo(220)
})

test('two identical voices get opposite archetypes', () => {
  const [first, second] = profileVoices({}, {})

  expect(second.archetype).toBe(OPPOSITE_ARCHETYPES[first.archetype])
})

describe('four identical voices', () => {
  const profiles = profileVoices({}, {}, {}, {})

  test('share an archetype', () => {
    expect(new Set(profiles.map((profile) => profile.archetype)).size).toBe(1)
  })

  test('get different metaphors', () => {
    expect(new Set(profiles.map((profile) => profile.metaphor)).size).toBe(4)
  })
})

test.each([
  [164, 700, 'heavy'],
  [166, 700, 'light'],
  [110, 1_400, 'light'],
])(
  'a voice at %i Hz with a centroid of %i Hz is %s',
  (pitchHz, centroidHz, weight) => {
    expect(profileVoices({ pitchHz, centroidHz })[0].weight).toBe(weight)
  }
)

test('a dark unpitched sound has no median pitch and is light', () => {
  expect(profileVoices({ pitchHz: 0, centroidHz: 500 })[0]).toMatchObject({
    medianPitchHz: null,
    weight: 'light',
  })
})

test('silence gets one profile with scores in [0, 1]', () => {
  const profiles = createVoiceProfiles({
    frames: createEmptyFrames(100),
    segments: [],
    hasSpeech: false,
  })

  expect(profiles).toHaveLength(1)
  for (const name of TRAIT_NAMES) {
    expect(profiles[0][name]).toBeGreaterThanOrEqual(0)
    expect(profiles[0][name]).toBeLessThanOrEqual(1)
  }
})
