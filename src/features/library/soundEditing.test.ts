import { beforeEach, expect, test } from 'vitest'

import { DEFAULT_VIEW_STATE, type ViewState } from '@/domain/viewState'

import {
  importDraft,
  importReadySound,
  launchTestApp,
  listTitles,
  readSound,
  relaunchApp,
  type TestApp,
} from '../../../test/support/testApp'
import {
  correctLine,
  renameSound,
  renameSpeaker,
  saveViewState,
} from './soundEditing'
import { MAX_TITLE_LENGTH } from './userText'

let app: TestApp
let soundId: string

beforeEach(async () => {
  app = await launchTestApp()
  soundId = await importReadySound(app)
})

async function readLines() {
  return (await readSound(app, soundId)).analysis.transcript.lines
}

test.each([
  ['  Kitchen\n talk ', 'Kitchen talk'],
  ["'); DROP TABLE sounds; --", "'); DROP TABLE sounds; --"],
  ['   ', 'Interview'],
  ['🎤'.repeat(200), '🎤'.repeat(MAX_TITLE_LENGTH)],
])(
  'a renamed sound keeps its title after a restart (%#)',
  async (title, expectedTitle) => {
    renameSound(app, soundId, title)

    expect(listTitles(await relaunchApp(app.services))).toEqual([expectedTitle])
  }
)

test('a blank speaker name restores the default', async () => {
  renameSpeaker(app, soundId, 0, 'Host')
  renameSpeaker(app, soundId, 1, 'Guest')
  renameSpeaker(app, soundId, 0, ' ')
  const { speakers } = (await readSound(app, soundId)).analysis

  expect(speakers.map((speaker) => speaker.label)).toEqual([null, 'Guest'])
})

test('a view state is restored after a restart', async () => {
  const viewState: ViewState = {
    visualization: 'ink',
    layerSoundId: await importReadySound(app),
    paletteIndex: 5,
    style: 'instrument',
    grain: 0.4,
    bloom: 0.1,
    mappings: { ink: [{ feature: 'pitchHz', property: 'height' }] },
  }
  saveViewState(app, soundId, viewState)

  expect(
    (await readSound(await relaunchApp(app.services), soundId)).viewState
  ).toEqual(viewState)
})

test('the next sound starts with the last chosen palette and style', async () => {
  const viewState: ViewState = {
    ...DEFAULT_VIEW_STATE,
    paletteIndex: 5,
    style: 'instrument',
  }
  saveViewState(app, soundId, viewState)
  const restartedApp = await relaunchApp(app.services)

  expect(
    (await readSound(restartedApp, await importReadySound(restartedApp)))
      .viewState
  ).toEqual(viewState)
})

test('a sound that is not ready is dropped as a layer', async () => {
  saveViewState(app, soundId, {
    ...DEFAULT_VIEW_STATE,
    layerSoundId: await importDraft(app),
  })

  expect((await readSound(app, soundId)).viewState.layerSoundId).toBeNull()
})

test('a corrected speaker is stored', async () => {
  const [line] = await readLines()
  await correctLine(app, soundId, line.id, { speakerIndex: 1 })

  expect((await readLines())[0]).toMatchObject({
    speakerIndex: 1,
    isSpeakerEdited: true,
    speakerAnchorMs: expect.any(Number),
  })
})

test('concurrent corrections are all stored', async () => {
  const lines = await readLines()
  await Promise.all(
    lines.map((line, index) =>
      correctLine(app, soundId, line.id, { text: `Line ${index}` })
    )
  )

  expect((await readLines()).map((line) => line.text)).toEqual([
    'Line 0',
    'Line 1',
    'Line 2',
  ])
})
