import {
  createFailure,
  createSuccess,
  type ErrorCode,
  type Result,
} from '@/domain/result'
import type { SoundAnalysis } from '@/domain/sound'
import type { Transcript } from '@/domain/transcript'
import { readWavHeader } from '@/services/readWavHeader'
import type { Services } from '@/services/Services'
import type { FileSystem } from '@/services/storage'
import type { TaskOptions } from '@/services/task'

import { callEngine } from './engineCall'
import {
  QUEUED_JOB,
  setStageState,
  type ProcessingJob,
  type ProcessingStage,
  type StageState,
} from './processingProgress'
import { analyzeSpeakers, countSpeakers } from './speakerAnalysis'

export interface PipelineRequest {
  wavPath: string
  durationMs: number
  speakerCount: number | null
  skipTranscript: boolean
  /** A failed run of the same sound, whose finished stages are reused. */
  previousJob?: ProcessingJob
  signal: AbortSignal
  onUpdate: (job: ProcessingJob) => void
}

export interface ProcessingOutput {
  analysis: SoundAnalysis
  featureCpuMs: number
}

const STAGE_ERROR_CODES: Record<ProcessingStage, ErrorCode> = {
  decode: 'unreadable_file',
  features: 'analysis_failed',
  speakers: 'diarization_failed',
  transcript: 'transcription_failed',
  profiles: 'analysis_failed',
}

const SKIPPED_STAGE: StageState = { status: 'skipped', progress: 0 }

/** Import and capture have already written the WAV file; this confirms it. */
async function verifyWavFile(
  fileSystem: FileSystem,
  wavPath: string
): Promise<Result> {
  return (await readWavHeader(fileSystem, wavPath))
    ? createSuccess(undefined)
    : createFailure('damaged_file', `No WAV header in ${wavPath}`)
}

/** Runs every stage on one WAV file, and stores nothing. Never rejects. */
export async function runPipeline(
  services: Services,
  request: PipelineRequest
): Promise<Result<ProcessingOutput>> {
  const { audioAnalyzer, diarizer, fileSystem, transcriber } = services
  const { wavPath, speakerCount, skipTranscript, previousJob, signal } = request
  let job = QUEUED_JOB

  function reportStage(stage: ProcessingStage, state: StageState): void {
    job = setStageState(job, stage, state)
    request.onUpdate(job)
  }

  async function runStage<Value>(
    stage: ProcessingStage,
    call: (options: TaskOptions) => Promise<Result<Value>>
  ): Promise<Result<Value>> {
    const onProgress = (progress: number): void => {
      // A native progress event can arrive after the call has resolved.
      if (job.stages[stage].status === 'running')
        reportStage(stage, { status: 'running', progress })
    }
    reportStage(stage, { status: 'running', progress: 0 })
    const result = await callEngine(STAGE_ERROR_CODES[stage], signal, () =>
      call({ signal, onProgress })
    )
    reportStage(
      stage,
      result.ok
        ? { status: 'done', progress: 1 }
        : { ...job.stages[stage], status: 'failed' }
    )
    return result
  }

  if (skipTranscript) reportStage('transcript', SKIPPED_STAGE)

  const verified = await runStage('decode', () =>
    verifyWavFile(fileSystem, wavPath)
  )
  if (!verified.ok) return verified

  const audio = await runStage('features', async (options) =>
    previousJob?.audioAnalysis
      ? createSuccess(previousJob.audioAnalysis)
      : audioAnalyzer.analyzeAudio(wavPath, options)
  )
  if (!audio.ok) return audio
  job = { ...job, audioAnalysis: audio.value }

  const diarization = await runStage('speakers', async (options) =>
    previousJob?.diarization && speakerCount === null
      ? createSuccess(previousJob.diarization)
      : diarizer.diarizeAudio({ wavPath, speakerCount }, options)
  )
  if (!diarization.ok) return diarization
  const { hasSpeech, segments } = diarization.value
  job = {
    ...job,
    diarization: diarization.value,
    speakerCount: hasSpeech ? countSpeakers(segments) : 0,
  }

  let transcript: Transcript = {
    status: hasSpeech ? 'skipped' : 'no_speech',
    lines: [],
  }
  if (hasSpeech && !skipTranscript) {
    const transcribed = await runStage('transcript', (options) =>
      transcriber.transcribeAudio({ wavPath, segments }, options)
    )
    if (!transcribed.ok) return transcribed
    transcript = transcribed.value
  } else {
    reportStage('transcript', SKIPPED_STAGE)
  }

  const { frames, onsetsMs, climaxMs, featureCpuMs } = audio.value
  return runStage('profiles', async () =>
    createSuccess({
      featureCpuMs,
      analysis: {
        ...analyzeSpeakers(audio.value, diarization.value),
        durationMs: request.durationMs,
        frames,
        onsetsMs,
        climaxMs,
        requestedSpeakerCount: speakerCount,
        transcript,
      },
    })
  )
}
