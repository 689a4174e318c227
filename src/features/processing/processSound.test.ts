import { beforeEach, expect, test, vi } from 'vitest'

import { getValue } from '../../../dev/support/resultValue'
import {
  getItem,
  importDraft,
  importReadySound,
  launchTestApp,
  listFiles,
  readSound,
  type TestApp,
} from '../../../test/support/testApp'
import { createCaptureSession } from '../capture/captureSession'
import { updatePreferences } from '../settings/preferences'
import { PROCESSING_STAGES, type ProcessingJob } from './processingProgress'
import { cancelProcessing, processSound } from './processSound'

let app: TestApp

beforeEach(async () => {
  app = await launchTestApp()
  app.services.controls.media.durationMs = 8_000
})

async function collectJobUpdates() {
  const soundId = await importDraft(app)
  const updates: ProcessingJob[] = []
  app.processing.jobs.subscribe(
    (jobs) => jobs[soundId] && updates.push(jobs[soundId])
  )
  await processSound(app, soundId)
  return updates
}

async function failTranscription() {
  const soundId = await importDraft(app)
  app.services.controls.failures.transcriber = 'speech_model_unavailable'
  await processSound(app, soundId)
  return soundId
}

async function startProcessingRecording() {
  const session = createCaptureSession(app)
  await session.start()
  app.services.controls.audioClock.emit(2_000)
  app.services.controls.taskDurationMs = 60_000
  await session.stop()
  return session.store.getState().soundId!
}

test('the stored analysis equals the computed one', async () => {
  const soundId = await importDraft(app)
  const { analysis } = getValue(await processSound(app, soundId))

  expect((await readSound(app, soundId)).analysis).toEqual(analysis)
})

test('the stages run in order', async () => {
  const runningStages = (await collectJobUpdates()).flatMap((job) =>
    PROCESSING_STAGES.filter((stage) => job.stages[stage].status === 'running')
  )

  expect([...new Set(runningStages)]).toEqual(PROCESSING_STAGES)
})

test.each(['speech', 'music'] as const)(
  'overall progress rises from 0 to 1 for %s',
  async (content) => {
    app.services.controls.content = content
    const values = (await collectJobUpdates()).map((job) => job.progress)

    expect(values).toEqual(values.toSorted((left, right) => left - right))
    expect([values[0], values.at(-1)]).toEqual([0, 1])
  }
)

test('the voice count is known while the transcript is written', async () => {
  const update = (await collectJobUpdates()).find(
    (job) => job.stages.transcript.status === 'running'
  )

  expect(update?.speakerCount).toBe(2)
})

test('music has one speaker and no transcript', async () => {
  app.services.controls.content = 'music'
  const { analysis } = await readSound(app, await importReadySound(app))

  expect(analysis.speakers).toHaveLength(1)
  expect(analysis.transcript).toEqual({ status: 'no_speech', lines: [] })
})

test('the transcript is skipped when transcription is off', async () => {
  await updatePreferences(app, { transcriptionEnabled: false })
  const { analysis } = await readSound(app, await importReadySound(app))

  expect(analysis.transcript).toEqual({ status: 'skipped', lines: [] })
})

test('a requested speaker count reaches the diarizer', async () => {
  const { analysis } = getValue(
    await processSound(app, await importDraft(app), { speakerCount: 1 })
  )

  expect(analysis.speakers).toHaveLength(1)
})

test('an engine failure marks the sound and its stage as failed', async () => {
  const soundId = await failTranscription()

  expect(getItem(app, soundId)).toMatchObject({
    status: 'failed',
    errorCode: 'speech_model_unavailable',
  })
  expect(
    app.processing.jobs.getState()[soundId]?.stages.transcript.status
  ).toBe('failed')
})

test('an engine that rejects fails with the code of its stage', async () => {
  vi.spyOn(app.services.diarizer, 'diarizeAudio').mockRejectedValue(
    new Error('Out of memory')
  )

  expect(await processSound(app, await importDraft(app))).toMatchObject({
    errorCode: 'diarization_failed',
  })
})

test('a retry makes a failed sound ready', async () => {
  const soundId = await failTranscription()
  app.services.controls.failures = {}
  await processSound(app, soundId)

  expect(getItem(app, soundId)).toMatchObject({
    status: 'ready',
    errorCode: null,
  })
})

test('continuing without a transcript repeats no finished stage', async () => {
  const soundId = await failTranscription()
  Object.assign(app.services.controls.failures, {
    audioAnalyzer: 'analysis_failed',
    diarizer: 'diarization_failed',
  })
  await processSound(app, soundId, { skipTranscript: true })

  expect((await readSound(app, soundId)).analysis.transcript.status).toBe(
    'skipped'
  )
})

test('a second job starts after the first is ready', async () => {
  const [firstId, secondId] = [await importDraft(app), await importDraft(app)]
  const firstStatuses = new Set()
  app.processing.jobs.subscribe(
    (jobs) =>
      jobs[secondId]?.progress &&
      firstStatuses.add(getItem(app, firstId)?.status)
  )
  await Promise.all([processSound(app, firstId), processSound(app, secondId)])

  expect([...firstStatuses]).toEqual(['ready'])
})

test('a second call joins the running job', async () => {
  const soundId = await importDraft(app)

  expect(processSound(app, soundId)).toBe(processSound(app, soundId))
})

test('cancel deletes an imported draft and its files', async () => {
  const soundId = await importDraft(app)
  app.services.controls.taskDurationMs = 60_000
  void processSound(app, soundId)
  await cancelProcessing(app, soundId)

  expect(getItem(app, soundId)).toBeUndefined()
  expect(await listFiles(app.services.fileSystem)).toEqual([])
})

test('cancel of a queued job does not wait for the running job', async () => {
  const queuedId = await importDraft(app)
  const runningId = await startProcessingRecording()
  void processSound(app, queuedId)
  await cancelProcessing(app, queuedId)

  expect(getItem(app, runningId)?.status).toBe('processing')
  await cancelProcessing(app, runningId)
})

test('an unconfirmed cancel keeps a recording', async () => {
  const soundId = await startProcessingRecording()
  await cancelProcessing(app, soundId)

  expect(getItem(app, soundId)).toMatchObject({
    status: 'failed',
    errorCode: 'cancelled',
  })
})

test('a confirmed cancel deletes a recording', async () => {
  const soundId = await startProcessingRecording()
  await cancelProcessing(app, soundId, { isDeletionConfirmed: true })

  expect(getItem(app, soundId)).toBeUndefined()
})

test('an unconfirmed cancel keeps a sound that has become ready', async () => {
  const soundId = await importReadySound(app)
  await cancelProcessing(app, soundId)

  expect(getItem(app, soundId)?.status).toBe('ready')
})
