import { createVoiceProfiles } from '@/analysis/profiles/createVoiceProfiles'
import {
  measureVoice,
  type VoiceMeasurements,
} from '@/analysis/profiles/measurements'
import { estimatePercentiles } from '@/analysis/statistics'
import {
  ARCHETYPES,
  TRAIT_NAMES,
  VOICE_WEIGHTS,
  type VoiceProfile,
} from '@/domain/speaker'

import { analyzeSamples, decodeReader } from './analyzeSamples'
import { SAMPLES_PER_MS } from './audio'
import { listReaders } from './corpus'
import { formatPercent, type ReportRow } from './report'
import { createExcerpts, decodeFiles } from './speakers/conditions'

interface Voice {
  profile: VoiceProfile
  measurements: VoiceMeasurements
}

export async function evaluateProfiles(): Promise<ReportRow[]> {
  const voices: Voice[] = []
  let stableCount = 0
  for (const reader of await listReaders()) {
    const samples = await decodeReader(reader)
    const middle = Math.floor(samples.length / 2)
    voices.push(await profileSamples(samples))
    const first = await profileSamples(samples.subarray(0, middle))
    const second = await profileSamples(samples.subarray(middle))
    if (first.profile.archetype === second.profile.archetype) stableCount++
  }

  return [
    ...reportDistribution(voices.map((voice) => voice.profile)),
    {
      measure: 'halves with the same archetype',
      value: formatPercent(stableCount / voices.length),
    },
    ...reportCalibration(voices.map((voice) => voice.measurements)),
    ...(await evaluateMusicProfiles()),
  ]
}

async function evaluateMusicProfiles(): Promise<ReportRow[]> {
  const sounds: Voice[] = []
  for (const { samples } of createExcerpts([
    ...(await decodeFiles('music', /\.(flac|ogg)$/)),
    ...(await decodeFiles('nature', /\.ogg$/)),
  ])) {
    sounds.push(await profileSamples(samples, false))
  }
  return [
    { measure: 'recordings', value: sounds.length },
    ...reportDistribution(sounds.map((sound) => sound.profile)),
    ...reportCalibration(sounds.map((sound) => sound.measurements)),
  ].map((row) => ({ ...row, measure: `music: ${row.measure}` }))
}

async function profileSamples(
  samples: Float32Array,
  hasSpeech = true
): Promise<Voice> {
  const { frames } = await analyzeSamples(samples)
  const endMs = samples.length / SAMPLES_PER_MS
  const segments = [{ speakerIndex: 0, startMs: 0, endMs }]
  return {
    profile: createVoiceProfiles({ frames, segments, hasSpeech })[0],
    measurements: measureVoice(frames, segments).measurements,
  }
}

function reportDistribution(profiles: VoiceProfile[]): ReportRow[] {
  const shares = [...ARCHETYPES, ...VOICE_WEIGHTS].map((name) => {
    const matches = profiles.filter(
      ({ archetype, weight }) => archetype === name || weight === name
    )
    return {
      measure: name,
      value: formatPercent(matches.length / profiles.length),
    }
  })
  const quartiles = TRAIT_NAMES.map((name) => {
    const scores = profiles.map((profile) => profile[name])
    return {
      measure: `${name}: minimum, quartiles, maximum`,
      value: estimatePercentiles(scores, [0, 0.25, 0.5, 0.75, 1])
        .map((score) => score.toFixed(2))
        .join(' '),
    }
  })
  const metaphors = new Set(profiles.map((profile) => profile.metaphor))
  const adjectiveSets = new Set(
    profiles.map((profile) => [...profile.adjectives].sort().join())
  )
  return [
    ...shares,
    ...quartiles,
    { measure: 'distinct metaphors', value: metaphors.size },
    { measure: 'distinct adjective sets', value: adjectiveSets.size },
  ]
}

function reportCalibration(voices: VoiceMeasurements[]): ReportRow[] {
  const names = Object.keys(voices[0]) as (keyof VoiceMeasurements)[]
  return names.map((name) => {
    const values = voices.map((voice) => voice[name])
    const mean = values.reduce((sum, value) => sum + value) / values.length
    const deviation =
      Math.hypot(...values.map((value) => value - mean)) /
      Math.sqrt(values.length)
    return {
      measure: `${name}: mean, deviation`,
      value: `${mean.toPrecision(4)} ${deviation.toPrecision(3)}`,
    }
  })
}
