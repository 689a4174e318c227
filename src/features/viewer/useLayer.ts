import { useState } from 'react'

import { useLoadedSound } from '../library/libraryHooks'
import type { SoundLoadState } from '../library/loadedSounds'

/** Like `useLoadedSound`, but keeps the previous layer while the next loads. */
export function useLayer(layerSoundId: string | null): SoundLoadState | null {
  const state = useLoadedSound(layerSoundId)
  const [settledState, setSettledState] = useState(state)
  if (state?.status === 'loading') return settledState
  if (state !== settledState) setSettledState(state)
  return state
}
