import { beforeAll, expect, test } from 'vitest'

import {
  importReadySound,
  launchTestApp,
  readSound,
  type TestApp,
} from '../../../test/support/testApp'
import { searchLibrary } from './searchLibrary'
import { correctLine } from './soundEditing'

let app: TestApp

beforeAll(async () => {
  app = await launchTestApp()
  const soundId = await importReadySound(app, 'Café.wav')
  const [, line] = (await readSound(app, soundId)).analysis.transcript.lines
  await correctLine(app, soundId, line.id, { text: "It's Ωμέγα" })
  app.services.controls.content = 'music'
  await importReadySound(app, '100% piano.wav')
})

test.each([
  ['a blank query', ' ', ['100% piano', 'Café']],
  ['part of a title', 'PIAN', ['100% piano']],
  ['a title without its accent', 'cafe', ['Café']],
  ['a word of the transcript', 'roof', ['Café']],
  ['words from both title and transcript', 'roof café', ['Café']],
  ['words from different sounds', 'roof piano', []],
  ['corrected text in another script', 'ΩΜΕΓΑ', ['Café']],
  ['text that a correction replaced', 'garden', []],
  ['a typographic apostrophe', 'it’s', ['Café']],
  ['a percent sign', '%', ['100% piano']],
  ['an underscore', '_', []],
  ['SQL syntax', "' or 1=1 --", []],
])('searching for %s', (_name, query, expectedTitles) => {
  const matches = searchLibrary(
    app.services.database,
    app.library.getState().items,
    query
  )

  expect(matches.map((item) => item.title)).toEqual(expectedTitles)
})
