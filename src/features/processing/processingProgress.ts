import type { AudioAnalysis, Diarization } from '@/services/engines'

export const PROCESSING_STAGES = [
  'decode',
  'features',
  'speakers',
  'transcript',
  'profiles',
] as const
export type ProcessingStage = (typeof PROCESSING_STAGES)[number]

export interface StageState {
  status: 'pending' | 'running' | 'done' | 'skipped' | 'failed'
  /** In [0, 1]. */
  progress: number
}

/** The state of a sound that is queued, processing or failed in this launch. */
export interface ProcessingJob {
  /** In [0, 1], over all stages. */
  progress: number
  stages: Record<ProcessingStage, StageState>
  /** The number of voices once the speakers stage is done; 0 for music. */
  speakerCount: number | null
  /** Results of finished stages, for the preview and for a retry to reuse. */
  audioAnalysis: AudioAnalysis | null
  diarization: Diarization | null
}

/** Shares of the overall bar; `decode` also covers the decoding of an import. */
const STAGE_WEIGHTS: Record<ProcessingStage, number> = {
  decode: 12,
  features: 11,
  speakers: 23,
  transcript: 50,
  profiles: 4,
}

const PENDING_STAGE: StageState = { status: 'pending', progress: 0 }

export const QUEUED_JOB: ProcessingJob = {
  progress: 0,
  stages: {
    decode: PENDING_STAGE,
    features: PENDING_STAGE,
    speakers: PENDING_STAGE,
    transcript: PENDING_STAGE,
    profiles: PENDING_STAGE,
  },
  speakerCount: null,
  audioAnalysis: null,
  diarization: null,
}

/** Skipped stages have no weight in the overall progress. */
export function setStageState(
  job: ProcessingJob,
  stage: ProcessingStage,
  state: StageState
): ProcessingJob {
  const stages = { ...job.stages, [stage]: state }
  let totalWeight = 0
  let completedWeight = 0
  for (const name of PROCESSING_STAGES) {
    if (stages[name].status === 'skipped') continue
    totalWeight += STAGE_WEIGHTS[name]
    completedWeight += STAGE_WEIGHTS[name] * stages[name].progress
  }
  return { ...job, stages, progress: completedWeight / totalWeight }
}
