import { createRandom } from '../../support/random'
import { concatenateSamples, decodeAudio, SAMPLES_PER_MS } from '../audio'
import { getCorpusPath, listCorpusFiles, listReaders } from '../corpus'
import { addEcho, addMusic, attenuateRecording } from './distortions'
import {
  createDialogue,
  createMonologue,
  extractVoices,
  readRecording,
  readVoice,
  sliceSamples,
  type Recording,
  type Voice,
} from './recordings'

const DIALOGUE_COUNT = 60
const MIN_MONOLOGUE_MS = 10_000
const MAX_DURATION_MS = 600_000
const EXCERPT_MS = 10_000

export interface Condition {
  name: string
  recordings: Recording[]
}

async function readRecordings(
  directory: string,
  pattern: RegExp
): Promise<Recording[]> {
  const audioPaths = await listCorpusFiles(directory, pattern)
  return Promise.all(audioPaths.map(readRecording))
}

export async function decodeFiles(
  directory: string,
  pattern: RegExp
): Promise<Float32Array[]> {
  const audioPaths = await listCorpusFiles(directory, pattern)
  return Promise.all(audioPaths.map(decodeAudio))
}

/** Returns each sound whole and in consecutive excerpts of `EXCERPT_MS`. */
export function createExcerpts(sounds: Float32Array[]): Recording[] {
  return sounds
    .flatMap((samples) => [
      samples,
      ...Array.from(
        { length: Math.floor(samples.length / SAMPLES_PER_MS / EXCERPT_MS) },
        (_, index) =>
          sliceSamples(samples, index * EXCERPT_MS, (index + 1) * EXCERPT_MS)
      ),
    ])
    .map((samples) => ({ samples, turns: [] }))
}

function createDialogues(
  voices: Voice[],
  speakerCount: number,
  durationMs: number
): Recording[] {
  const random = createRandom(durationMs + speakerCount)
  return Array.from({ length: DIALOGUE_COUNT }, () => {
    const candidates = [...voices]
    const speakers = Array.from(
      { length: speakerCount },
      () => candidates.splice(Math.floor(random(0, candidates.length)), 1)[0]
    )
    return createDialogue(speakers, durationMs, random)
  })
}

/** Cuts or loops `voice` to `durationMs`. */
function resizeVoice(voice: Voice, durationMs: number): Voice {
  const repeatCount = (durationMs * SAMPLES_PER_MS) / voice.samples.length
  const looped = concatenateSamples(
    Array.from({ length: Math.ceil(repeatCount) }, () => voice.samples)
  )
  return { ...voice, samples: sliceSamples(looped, 0, durationMs) }
}

/** Yields the conditions that consist of corpus recordings as they are. */
export async function* generateRecordedConditions(): AsyncGenerator<Condition> {
  const long = await readRecording(getCorpusPath('long/ten_minutes.flac'))
  const dialogue = await readRecording(getCorpusPath('showcase/dialogue.flac'))
  const calls = await readRecordings('conversation', /^harper.*\.flac$/)
  const meetings = await readRecordings('conversation', /^ami.*\.flac$/)
  yield { name: 'spliced dialogues', recordings: [long, dialogue] }
  yield { name: 'telephone calls', recordings: calls }
  yield { name: 'meetings', recordings: meetings }

  const readers = extractVoices(long)
  yield { name: '1 voice, 150 s', recordings: readers.map(createMonologue) }
  yield {
    name: '1 voice, looped to 600 s',
    recordings: readers.map((voice) =>
      createMonologue(resizeVoice(voice, MAX_DURATION_MS))
    ),
  }
  yield {
    name: '1 voice, spontaneous',
    recordings: [...calls, ...meetings]
      .flatMap(extractVoices)
      .filter(
        ({ samples }) => samples.length >= MIN_MONOLOGUE_MS * SAMPLES_PER_MS
      )
      .map(createMonologue),
  }

  yield {
    name: 'instruments and animals',
    recordings: createExcerpts([
      ...(await decodeFiles('music', /^(?!vocadito).*\.(flac|ogg)$/)),
      ...(await decodeFiles('nature', /\.ogg$/)),
    ]),
  }
  yield {
    name: 'singing',
    recordings: createExcerpts(await decodeFiles('music', /^vocadito.*flac$/)),
  }
}

/**
 * Yields the conditions spliced from every second reader. Thresholds are
 * chosen on the development readers and checked on the held-out ones.
 */
export async function* generateSplicedConditions(
  split: 'development' | 'held-out'
): AsyncGenerator<Condition> {
  const voices: Voice[] = []
  for (const [index, reader] of (await listReaders()).entries()) {
    const isHeldOut = index % 2 === 1
    if (isHeldOut === (split === 'held-out')) {
      voices.push(await readVoice(reader))
    }
  }
  const music = await decodeFiles('music', /^(brahms|vibe|groove).*(ogg|flac)$/)
  const withMusic = (recording: Recording, index: number): Recording =>
    addMusic(recording, music[index % music.length])
  const createCondition = (
    name: string,
    recordings: Recording[]
  ): Condition => ({ name: `${name} (${split})`, recordings })

  const monologues = voices.map(createMonologue)
  yield createCondition(
    '1 voice, 10 s',
    voices.map((voice) => createMonologue(resizeVoice(voice, MIN_MONOLOGUE_MS)))
  )
  yield createCondition('1 voice, 25 s', monologues)
  yield createCondition('1 voice, 25 s, echo', monologues.map(addEcho))
  yield createCondition('1 voice, 25 s, music', monologues.map(withMusic))

  const pairs = createDialogues(voices, 2, 20_000)
  yield createCondition('2 voices, 10 s', createDialogues(voices, 2, 10_000))
  yield createCondition('2 voices, 20 s', pairs)
  yield createCondition('2 voices, 20 s, echo', pairs.map(addEcho))
  yield createCondition('2 voices, 20 s, music', pairs.map(withMusic))
  yield createCondition(
    '2 voices, 20 s, -50 dBFS',
    pairs.map(attenuateRecording)
  )
  yield createCondition('3 voices, 30 s', createDialogues(voices, 3, 30_000))
  yield createCondition('4 voices, 45 s', createDialogues(voices, 4, 45_000))
}
