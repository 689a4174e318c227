import { readFile, writeFile } from 'node:fs/promises'

import { describe, expect, test } from 'vitest'

import { TRAIT_NAMES } from '@/domain/speaker'
import type { SoundAnalysis } from '@/domain/sound'

import { createRandom } from '../../dev/support/random'
import { getValue } from '../../dev/support/resultValue'
import { encodeWav } from '../../dev/support/wav'
import { analyzeFile } from '../../dev/node/analyzeFile'
import { resolveExamplePath } from '../../dev/node/examplePaths'
import {
  createTemporaryFile,
  generateMediaFile,
  generateToneFile,
  probeStreams,
} from '../support/mediaFiles'
import { createTemporaryDirectory } from '../support/temporaryDirectory'

const SAMPLE_RATE = 22_050
const VOICE_PITCH_HZ = 150

async function analyzePath(path: string) {
  return getValue(
    await analyzeFile(path, await createTemporaryDirectory(), {
      skipTranscript: true,
    })
  ).analysis
}

async function analyzeChannels(...channels: Float32Array[]) {
  return analyzePath(
    await createTemporaryFile('signal.wav', encodeWav(channels, SAMPLE_RATE))
  )
}

function createSignal(
  durationSeconds: number,
  getSample: (seconds: number) => number
) {
  return new Float32Array(durationSeconds * SAMPLE_RATE).map((_, index) =>
    getSample(index / SAMPLE_RATE)
  )
}

/** Harmonic syllables of 300 ms, twice a second, with an RMS near `levelDb` and by default noise 30 dB below. */
function createVoice(levelDb: number, noiseRatio = 0.05) {
  const random = createRandom(1)
  const amplitude = 10 ** (levelDb / 20)
  return createSignal(4, (seconds) => {
    const syllableSeconds = (seconds % 0.5) - 0.2
    if (syllableSeconds < 0) return amplitude * noiseRatio * random(-1, 1)
    const harmonics = [1, 2, 3, 4, 5].map(
      (order) =>
        Math.sin(2 * Math.PI * VOICE_PITCH_HZ * order * seconds) / order
    )
    const envelope = Math.min(
      1,
      syllableSeconds / 0.01,
      (0.3 - syllableSeconds) / 0.1
    )
    return amplitude * envelope * harmonics.reduce((sum, value) => sum + value)
  })
}

function getMedianPitchHz({ frames }: SoundAnalysis) {
  const voicedPitchesHz = frames.pitchHz.filter((pitchHz) => pitchHz > 0).sort()
  return voicedPitchesHz[voicedPitchesHz.length >> 1]
}

test('the last onset of ten minutes of clicks at 22,050 Hz is within 10 ms', async () => {
  const clicks = new Float32Array(600 * SAMPLE_RATE)
  for (let second = 0; second < 600; second++) {
    const index = (second + 0.5) * SAMPLE_RATE
    clicks.fill(0.8, index, index + 10)
  }
  const { onsetsMs } = await analyzeChannels(clicks)
  expect(onsetsMs).toHaveLength(600)
  expect(Math.abs(onsetsMs[599] - 599_500)).toBeLessThanOrEqual(10)
})

test.each([
  ['mono 48 kHz AAC', 'tone.m4a', '-ar 48000 -ac 1'],
  ['5.1 AC-3', 'tone.ac3', '-ar 48000 -ac 6'],
  ['8 kHz', 'tone.wav', '-ar 8000'],
  ['24-bit 96 kHz', 'tone.wav', '-ar 96000 -c:a pcm_s24le'],
  ['float', 'tone.wav', '-c:a pcm_f32le'],
  ['Opus whose header names 8 kHz', 'tone.opus', '-ar 8000'],
])(
  '%s keeps its speed and pitch',
  async (_description, name, outputArguments) => {
    const analysis = await analyzePath(
      await generateToneFile(name, 2, outputArguments)
    )
    expect(Math.abs(analysis.durationMs - 2000)).toBeLessThan(50)
    expect(getMedianPitchHz(analysis)).toBeCloseTo(220, 0)
  }
)

test('HE-AAC, which decodes to twice the rate in its header, keeps its speed and pitch', async () => {
  // ffmpeg encodes only the AAC-LC core. The last byte of its AudioSpecificConfig
  // is replaced to signal spectral band replication to 48 kHz.
  const path = await generateToneFile('tone.m4a', 2, '-ar 24000')
  const bytes = await readFile(path)
  bytes[bytes.indexOf('130856e500', 'hex') + 4] = 0x98
  await writeFile(path, bytes)
  expect(await probeStreams(path)).toMatchObject([{ sample_rate: '48000' }])

  const analysis = await analyzePath(path)

  expect(Math.abs(analysis.durationMs - 2000)).toBeLessThan(50)
  expect(getMedianPitchHz(analysis)).toBeCloseTo(220, 0)
})

test.each([
  [
    'one voice looped for ten minutes',
    1,
    `-stream_loop -1 -i ${resolveExamplePath('solo', 'audio')} -t 600`,
  ],
  [
    'two voices looped for five minutes',
    2,
    `-stream_loop -1 -i ${resolveExamplePath('dialogue', 'audio')} -t 300`,
  ],
  [
    'two voices with echo',
    2,
    `-i ${resolveExamplePath('dialogue', 'audio')} -af aecho=0.6:0.8:37|83|140|230:0.5|0.4|0.3|0.2`,
  ],
  [
    'two voices over music',
    2,
    `-i ${resolveExamplePath('dialogue', 'audio')} -i ${resolveExamplePath('music', 'audio')} -filter_complex [1]volume=-7dB[music];[0][music]amix=duration=shortest`,
  ],
])(
  '%s has a speaker count of %i',
  async (_description, speakerCount, argumentText) => {
    const analysis = await analyzePath(
      await generateMediaFile('voices.wav', argumentText)
    )

    expect(analysis.hasSpeech).toBe(true)
    expect(analysis.speakers).toHaveLength(speakerCount)
  }
)

test.each([
  ['inverted', -1],
  ['silent', 0],
])('the voice is found when one channel is %s', async (_description, gain) => {
  const voice = createVoice(-20)
  const analysis = await analyzeChannels(
    voice.map((sample) => gain * sample),
    voice
  )
  expect(getMedianPitchHz(analysis)).toBeCloseTo(VOICE_PITCH_HZ, 0)
})

describe.each([
  ['digital silence', 3, 0],
  ['room tone', 3, 0.001],
  ['a clip of 1 s', 1, 0.001],
])('%s', (_description, durationSeconds, amplitude) => {
  async function analyzeNoise() {
    const random = createRandom(1)
    const wav = encodeWav(
      [createSignal(durationSeconds, () => random(-amplitude, amplitude))],
      SAMPLE_RATE
    )
    return getValue(
      await analyzeFile(
        await createTemporaryFile('noise.wav', wav),
        await createTemporaryDirectory()
      )
    ).analysis
  }

  test('has only finite values', async () => {
    const { frames, speakers, climaxMs } = await analyzeNoise()
    const series = Object.values(frames).filter(
      (value) => value instanceof Float32Array
    )
    const values = [
      climaxMs,
      ...TRAIT_NAMES.map((name) => speakers[0][name]),
      ...series.flatMap((array) => [...array]),
    ]
    expect(values.filter((value) => !Number.isFinite(value))).toEqual([])
  })

  test('has no onsets and no words', async () => {
    expect(await analyzeNoise()).toMatchObject({
      onsetsMs: [],
      transcript: { status: 'no_speech', lines: [] },
    })
  })
})

test.each([
  ['noise', 0.05],
  ['digital silence', 0],
])(
  'a voice at -50 dBFS with %s between syllables has the onsets and phrases of one at -20 dBFS',
  async (_, noiseRatio) => {
    const loud = await analyzeChannels(createVoice(-20, noiseRatio))
    const quiet = await analyzeChannels(createVoice(-50, noiseRatio))
    expect(loud.onsetsMs.length).toBeGreaterThanOrEqual(8)
    expect(quiet.onsetsMs).toEqual(loud.onsetsMs)
    expect(quiet.phrases).toEqual(loud.phrases)
  }
)
