import { beforeAll, describe, expect, it } from 'vitest'

import { getWavDurationMs, parseWavHeader } from '@/domain/wav'
import {
  EXAMPLE_NAMES,
  type ExampleName,
} from '@/features/launch/exampleFormat'
import {
  EXAMPLE_ID_PREFIX,
  getAudioPath,
  resolveLibraryPath,
} from '@/features/library/libraryPaths'
import type { LoadedSound } from '@/features/library/loadedSounds'
import { findThumbnailRequest } from '@/features/library/thumbnails'
import { i18n } from '@/i18n'
import { buildScene } from '@/rendering'

import { createFakeServices } from '../../dev/fakes/fakeServices'
import { createBundledAssets } from '../../dev/node/bundledAssets'
import { DIALOGUE_LINES } from '../../scripts/examples/dialogue'
import {
  listTitles,
  readSound,
  relaunchApp,
  type TestApp,
} from '../support/testApp'

let app: TestApp
const sounds = {} as Record<ExampleName, LoadedSound>

beforeAll(async () => {
  const services = await createFakeServices()
  services.bundledAssets = createBundledAssets(services.fileSystem)
  app = await relaunchApp(services)
  for (const name of EXAMPLE_NAMES) {
    sounds[name] = await readSound(app, EXAMPLE_ID_PREFIX + name)
  }
})

describe('the shipped examples', () => {
  it('are in the library after the first launch', () => {
    expect(listTitles(app)).toEqual(['Two voices', 'Read aloud', 'Night piano'])
  })

  it('need no thumbnail drawn on the phone', () => {
    expect(findThumbnailRequest(app.library.getState())).toBeNull()
  })

  it('each have their own visualization', () => {
    const visualizations = EXAMPLE_NAMES.map(
      (name) => sounds[name].viewState.visualization
    )

    expect(new Set(visualizations).size).toBe(3)
  })

  it('each have their own palette', () => {
    const paletteIndexes = EXAMPLE_NAMES.map(
      (name) => sounds[name].viewState.paletteIndex
    )

    expect(new Set(paletteIndexes).size).toBe(3)
  })

  it.each(EXAMPLE_NAMES)('%s has the analysis of its audio', async (name) => {
    const { fileSystem } = app.services
    const wav = await fileSystem.readFile(
      resolveLibraryPath(fileSystem, getAudioPath(EXAMPLE_ID_PREFIX + name))
    )
    const header = parseWavHeader(wav)!

    expect(sounds[name].analysis.durationMs).toBeCloseTo(
      getWavDurationMs(header, header.dataByteCount),
      -1
    )
  })

  it.each(EXAMPLE_NAMES)('%s opens as a scene with strikes', (name) => {
    const { analysis, viewState } = sounds[name]

    const scene = buildScene({
      sound: analysis,
      viewState,
      texts: i18n.getFixedT(null, 'scene'),
    })

    expect(scene.strikes.length).toBeGreaterThan(0)
  })
})

describe('the dialogue', () => {
  it('lasts at least 50 s', () => {
    expect(sounds.dialogue.analysis.durationMs).toBeGreaterThanOrEqual(50_000)
  })

  it('has a light and a heavy voice', () => {
    const { speakers } = sounds.dialogue.analysis

    expect(speakers.map(({ weight }) => weight)).toEqual(['light', 'heavy'])
  })

  it('has its script as its transcript, by the right speakers', () => {
    const { speakers, transcript } = sounds.dialogue.analysis

    const lines = transcript.lines.map(({ speakerIndex, text }) => [
      speakers[speakerIndex].weight,
      text,
    ])

    expect(lines).toEqual(
      DIALOGUE_LINES.map(([voice, text]) => [
        voice,
        text.replace(/[,.?!]/g, ''),
      ])
    )
  })

  it('has a line that starts at 0:42', () => {
    const startSeconds = sounds.dialogue.analysis.transcript.lines.map(
      ({ startMs }) => Math.floor(startMs / 1000)
    )

    expect(startSeconds).toContain(42)
  })
})

describe('the solo', () => {
  it('has one speaker', () => {
    expect(sounds.solo.analysis.speakers).toHaveLength(1)
  })

  it('has a transcript', () => {
    expect(sounds.solo.analysis.transcript.status).toBe('ready')
  })
})

describe('the music', () => {
  it('has no speech', () => {
    expect(sounds.music.analysis.hasSpeech).toBe(false)
  })

  it('has its climax in bar 11, the loudest of the score', () => {
    const { climaxMs } = sounds.music.analysis

    expect(climaxMs).toBeGreaterThan(24_000)
    expect(climaxMs).toBeLessThan(27_000)
  })
})
