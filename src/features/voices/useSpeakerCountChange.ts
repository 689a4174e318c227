import { useState } from 'react'

import { useAppInstance } from '../launch/appInstance'
import { useReanalysis } from '../processing/processingHooks'
import { cancelReanalysis, changeSpeakerCount } from '../processing/reanalysis'

export interface SpeakerCountChange {
  /** Null unless a change is running. */
  progress: number | null
  /** True while a change or a transcription of this sound is running. */
  isBusy: boolean
  /** Set if the last change failed; `speakerCount` is the one to retry. */
  failure: { speakerCount: number | null; isStorageLow: boolean } | null
  /** Null selects automatic counting. */
  startChange: (speakerCount: number | null) => Promise<void>
  cancelChange: () => Promise<void>
  dismissFailure: () => void
}

export function useSpeakerCountChange(soundId: string): SpeakerCountChange {
  const app = useAppInstance()
  const reanalysis = useReanalysis(soundId)
  const [failure, setFailure] = useState<SpeakerCountChange['failure']>(null)

  async function startChange(speakerCount: number | null): Promise<void> {
    setFailure(null)
    const result = await changeSpeakerCount(app, soundId, speakerCount)
    if (result.ok) {
      app.services.haptics.playEffect('success')
    } else if (result.errorCode !== 'cancelled') {
      const isStorageLow = result.errorCode === 'low_storage'
      setFailure({ speakerCount, isStorageLow })
    }
  }

  return {
    progress: reanalysis?.kind === 'speakers' ? reanalysis.progress : null,
    isBusy: reanalysis !== undefined,
    failure,
    startChange,
    cancelChange: () => cancelReanalysis(app, soundId),
    dismissFailure: () => setFailure(null),
  }
}
