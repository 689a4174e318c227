import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Result } from '@/domain/result'

import type { AppInstance } from '../launch/appInstance'
import type { ProcessingOutput } from './pipeline'
import type { ProcessingJob } from './processingProgress'
import { createTaskQueue, type TaskQueue } from './taskQueue'

/** A change of speaker count, or a transcription, of a ready sound. */
export interface Reanalysis {
  kind: 'speakers' | 'transcript'
  /** In [0, 1]. */
  progress: number
}

export interface ActiveTask<Value = void> {
  controller: AbortController
  result: Promise<Result<Value>>
}

/** Every store and map is keyed by sound ID. */
export interface ProcessingStore {
  jobs: StoreApi<Partial<Record<string, ProcessingJob>>>
  reanalyses: StoreApi<Partial<Record<string, Reanalysis>>>
  jobTasks: Map<string, ActiveTask<ProcessingOutput>>
  reanalysisTasks: Map<string, ActiveTask[]>
  /** One engine call at a time keeps a single speech model in memory. */
  engineQueue: TaskQueue
  /** Orders the edits that read a transcript, await and write it back. */
  transcriptQueue: TaskQueue
}

export function createProcessingStore(): ProcessingStore {
  return {
    jobs: createStore(() => ({})),
    reanalyses: createStore(() => ({})),
    jobTasks: new Map(),
    reanalysisTasks: new Map(),
    engineQueue: createTaskQueue(),
    transcriptQueue: createTaskQueue(),
  }
}

/** Resolves after the engines have released the sound's files. */
export async function abortTasks(
  tasks: (ActiveTask<unknown> | undefined)[]
): Promise<void> {
  tasks.forEach((task) => task?.controller.abort())
  await Promise.all(tasks.map((task) => task?.result))
}

/** Aborts all work on the sound and drops its job. */
export async function stopSoundTasks(
  app: AppInstance,
  soundId: string
): Promise<void> {
  const { jobs, jobTasks, reanalysisTasks } = app.processing
  await abortTasks([
    jobTasks.get(soundId),
    ...(reanalysisTasks.get(soundId) ?? []),
  ])
  if (jobs.getState()[soundId]) jobs.setState({ [soundId]: undefined })
}
