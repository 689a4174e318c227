import { findPhrases } from '@/analysis/phrases'
import { reassignLines } from '@/analysis/transcript/editLines'
import {
  getAnalysis,
  replaceAnalysis,
} from '@/database/repositories/analysisRepository'
import {
  listUnassignedLabels,
  replaceUnassignedLabels,
} from '@/database/repositories/unassignedLabelRepository'
import type { FrameFeatures } from '@/domain/frames'
import { createSuccess, type Result } from '@/domain/result'
import type { Transcript } from '@/domain/transcript'
import type { Diarization, Transcriber } from '@/services/engines'
import type { TaskOptions } from '@/services/task'

import type { AppInstance } from '../launch/appInstance'
import {
  getAudioPath,
  getFeaturesPath,
  resolveLibraryPath,
} from '../library/libraryPaths'
import { commitSoundChange } from '../library/libraryStore'
import { readFrames, updateLoadedAnalysis } from '../library/loadedSounds'
import { saveTranscript } from '../library/soundEditing'
import { runStorageTask } from '../library/storageErrors'
import { callEngine } from './engineCall'
import { abortTasks, type ActiveTask, type Reanalysis } from './processingStore'
import { analyzeSpeakers } from './speakerAnalysis'
import { assignLabels, listLabeledVoices } from './speakerLabels'

/** Queues `task`, and shows its progress until the sound has no task left. */
function queueReanalysis(
  app: AppInstance,
  soundId: string,
  kind: Reanalysis['kind'],
  task: (wavPath: string, options: Required<TaskOptions>) => Promise<Result>
): Promise<Result> {
  const { fileSystem } = app.services
  const { engineQueue, reanalyses, reanalysisTasks } = app.processing
  const wavPath = resolveLibraryPath(fileSystem, getAudioPath(soundId))
  const controller = new AbortController()
  const { signal } = controller
  const getTasks = (): ActiveTask[] => reanalysisTasks.get(soundId) ?? []
  const onProgress = (progress: number): void => {
    if (getTasks()[0]?.controller === controller)
      reanalyses.setState({ [soundId]: { kind, progress } })
  }

  const result = engineQueue
    .runTask(() => {
      onProgress(0)
      return runStorageTask(fileSystem, () =>
        task(wavPath, { signal, onProgress })
      )
    }, signal)
    .then((outcome) => {
      reanalysisTasks.set(
        soundId,
        getTasks().filter((other) => other.controller !== controller)
      )
      if (getTasks().length === 0) reanalyses.setState({ [soundId]: undefined })
      return outcome
    })
  reanalysisTasks.set(soundId, [...getTasks(), { controller, result }])
  onProgress(0)
  return result
}

async function reassignTranscript(
  transcript: Transcript,
  { hasSpeech, segments }: Diarization,
  transcriber: Transcriber
): Promise<Transcript> {
  const hasCorrections = transcript.lines.some(
    (line) => line.isTextEdited || line.isSpeakerEdited
  )
  if (!hasSpeech && !hasCorrections) return { status: 'no_speech', lines: [] }
  if (transcript.status === 'ready') {
    return {
      status: 'ready',
      lines: await reassignLines(transcript.lines, segments, transcriber),
    }
  }
  return transcript.status === 'no_speech'
    ? { status: 'skipped', lines: [] }
    : transcript
}

async function storeDiarization(
  app: AppInstance,
  soundId: string,
  frames: FrameFeatures,
  diarization: Diarization,
  requestedSpeakerCount: number | null
): Promise<Result> {
  const { database, transcriber } = app.services
  const transcript = await reassignTranscript(
    getAnalysis(database, soundId).transcript,
    diarization,
    transcriber
  )
  // Read again, because a speaker may have been renamed during the await.
  const previous = getAnalysis(database, soundId)
  const speakerAnalysis = analyzeSpeakers(
    { frames, phrases: findPhrases(frames) },
    diarization
  )
  const { speakers, unassignedVoices } = assignLabels(
    [
      ...listLabeledVoices(previous.speakers, previous.segments),
      ...listUnassignedLabels(database, soundId),
    ],
    speakerAnalysis.speakers,
    diarization.segments
  )
  const analysis = {
    ...previous,
    ...speakerAnalysis,
    speakers,
    transcript,
    requestedSpeakerCount,
  }
  commitSoundChange(app, soundId, (transaction) => {
    replaceAnalysis(transaction, soundId, analysis, getFeaturesPath(soundId))
    replaceUnassignedLabels(transaction, soundId, unassignedVoices)
  })
  updateLoadedAnalysis(app, soundId, analysis)
  return createSuccess(undefined)
}

/**
 * Diarizes a ready sound again, with null for an automatic count, and keeps
 * its words, corrections and speaker names. A failure changes nothing.
 */
export function changeSpeakerCount(
  app: AppInstance,
  soundId: string,
  speakerCount: number | null
): Promise<Result> {
  const { diarizer, fileSystem } = app.services
  return queueReanalysis(app, soundId, 'speakers', async (wavPath, options) => {
    const diarization = await callEngine(
      'diarization_failed',
      options.signal,
      () => diarizer.diarizeAudio({ wavPath, speakerCount }, options)
    )
    if (!diarization.ok) return diarization
    const frames = await readFrames(fileSystem, soundId)
    if (!frames.ok) return frames
    return app.processing.transcriptQueue.runTask(
      () =>
        storeDiarization(
          app,
          soundId,
          frames.value,
          diarization.value,
          speakerCount
        ),
      options.signal
    )
  })
}

/** Transcribes a ready sound that has speech but no lines, even if transcription is off. */
export function transcribeSound(
  app: AppInstance,
  soundId: string
): Promise<Result> {
  const { database, transcriber } = app.services
  return queueReanalysis(
    app,
    soundId,
    'transcript',
    async (wavPath, options) => {
      const { hasSpeech, segments, transcript } = getAnalysis(database, soundId)
      if (!hasSpeech || transcript.lines.length > 0)
        return createSuccess(undefined)
      const result = await callEngine(
        'transcription_failed',
        options.signal,
        () => transcriber.transcribeAudio({ wavPath, segments }, options)
      )
      return result.ok
        ? createSuccess(saveTranscript(app, soundId, result.value))
        : result
    }
  )
}

export function cancelReanalysis(
  app: AppInstance,
  soundId: string
): Promise<void> {
  return abortTasks(app.processing.reanalysisTasks.get(soundId) ?? [])
}
