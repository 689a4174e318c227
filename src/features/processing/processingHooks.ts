import { useStore } from 'zustand'

import { useAppInstance } from '../launch/appInstance'
import type { ProcessingJob } from './processingProgress'
import type { Reanalysis } from './processingStore'

/** Undefined once the sound is ready, or if it failed before this launch. */
export function useProcessingJob(soundId: string): ProcessingJob | undefined {
  return useStore(useAppInstance().processing.jobs, (jobs) => jobs[soundId])
}

export function useReanalysis(soundId: string): Reanalysis | undefined {
  return useStore(
    useAppInstance().processing.reanalyses,
    (reanalyses) => reanalyses[soundId]
  )
}
