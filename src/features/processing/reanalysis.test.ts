import { beforeEach, expect, test, vi } from 'vitest'

import { createSuccess } from '@/domain/result'

import { getValue } from '../../../dev/support/resultValue'
import {
  getItem,
  importReadySound,
  launchTestApp,
  readSound,
  type TestApp,
} from '../../../test/support/testApp'
import { deleteSound } from '../library/soundDeletion'
import { correctLine, renameSpeaker } from '../library/soundEditing'
import { updatePreferences } from '../settings/preferences'
import {
  cancelReanalysis,
  changeSpeakerCount,
  transcribeSound,
} from './reanalysis'

let app: TestApp
let soundId: string

beforeEach(async () => {
  app = await launchTestApp()
  soundId = await importReadySound(app)
})

async function readAnalysis() {
  return (await readSound(app, soundId)).analysis
}

async function readLabels() {
  return (await readAnalysis()).speakers.map((speaker) => speaker.label)
}

test('a new count reassigns segments, phrases and lines without transcribing', async () => {
  app.services.controls.failures.transcriber = 'transcription_failed'
  getValue(await changeSpeakerCount(app, soundId, 1))
  const { segments, phrases, transcript, requestedSpeakerCount } =
    await readAnalysis()

  for (const ranges of [segments, phrases, transcript.lines]) {
    expect(new Set(ranges.map((range) => range.speakerIndex))).toEqual(
      new Set([0])
    )
  }
  expect(requestedSpeakerCount).toBe(1)
})

test('a new count changes the speaker dots', async () => {
  await changeSpeakerCount(app, soundId, 3)

  expect(getItem(app, soundId)?.speakerColorIndexes).toEqual([0, 1, 2])
})

test('a correction made while the diarizer runs survives', async () => {
  const [line] = (await readAnalysis()).transcript.lines
  app.services.controls.taskDurationMs = 20
  const change = changeSpeakerCount(app, soundId, 1)
  await correctLine(app, soundId, line.id, { text: 'Corrected words' })
  getValue(await change)

  expect((await readAnalysis()).transcript.lines[0].text).toBe(
    'Corrected words'
  )
})

test('a name follows its voice when the speakers are renumbered', async () => {
  renameSpeaker(app, soundId, 0, 'Host')
  const segments = (await readAnalysis()).segments.map((segment) => ({
    ...segment,
    speakerIndex: 1 - segment.speakerIndex,
  }))
  vi.spyOn(app.services.diarizer, 'diarizeAudio').mockResolvedValue(
    createSuccess({ hasSpeech: true, segments })
  )
  await changeSpeakerCount(app, soundId, 2)

  expect(await readLabels()).toEqual([null, 'Host'])
})

test('both names return after a change to one voice and back', async () => {
  renameSpeaker(app, soundId, 0, 'Host')
  renameSpeaker(app, soundId, 1, 'Guest')
  await changeSpeakerCount(app, soundId, 1)
  await changeSpeakerCount(app, soundId, null)

  expect(await readLabels()).toEqual(['Host', 'Guest'])
})

test('music in which a requested count finds speech can be transcribed', async () => {
  app.services.controls.content = 'music'
  soundId = await importReadySound(app)
  app.services.controls.content = 'speech'
  await changeSpeakerCount(app, soundId, 1)
  await transcribeSound(app, soundId)

  expect((await readAnalysis()).transcript.status).toBe('ready')
})

test('a sound that becomes music loses its uncorrected transcript', async () => {
  app.services.controls.content = 'music'
  await changeSpeakerCount(app, soundId, null)

  expect((await readAnalysis()).transcript).toEqual({
    status: 'no_speech',
    lines: [],
  })
})

test('a sound that becomes music keeps a corrected transcript', async () => {
  const [line] = (await readAnalysis()).transcript.lines
  await correctLine(app, soundId, line.id, { text: 'Corrected words' })
  app.services.controls.content = 'music'
  await changeSpeakerCount(app, soundId, null)

  expect((await readAnalysis()).transcript.lines[0].text).toBe(
    'Corrected words'
  )
})

test('a cancelled change leaves the analysis as it was', async () => {
  app.services.controls.taskDurationMs = 60_000
  const change = changeSpeakerCount(app, soundId, 1)
  await cancelReanalysis(app, soundId)

  expect(await change).toMatchObject({ errorCode: 'cancelled' })
  expect(await readLabels()).toHaveLength(2)
})

test('deleting the sound cancels its reanalysis', async () => {
  app.services.controls.taskDurationMs = 60_000
  const change = changeSpeakerCount(app, soundId, 1)
  await deleteSound(app, soundId)

  expect(await change).toMatchObject({ errorCode: 'cancelled' })
})

test('progress is shown until the change ends', async () => {
  const change = changeSpeakerCount(app, soundId, 1)
  expect(app.processing.reanalyses.getState()[soundId]).toEqual({
    kind: 'speakers',
    progress: 0,
  })

  await change
  expect(app.processing.reanalyses.getState()[soundId]).toBeUndefined()
})

test('a skipped transcript can be written while transcription is off', async () => {
  await updatePreferences(app, { transcriptionEnabled: false })
  soundId = await importReadySound(app)
  await transcribeSound(app, soundId)

  expect((await readAnalysis()).transcript.lines).toHaveLength(3)
})

test('transcribing never overwrites existing lines', async () => {
  const [line] = (await readAnalysis()).transcript.lines
  await correctLine(app, soundId, line.id, { text: 'Corrected words' })
  await transcribeSound(app, soundId)

  expect((await readAnalysis()).transcript.lines[0].text).toBe(
    'Corrected words'
  )
})
