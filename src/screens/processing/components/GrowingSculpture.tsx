import { type ReactElement, useMemo } from 'react'
import { StyleSheet } from 'react-native'

import type { SoundAnalysis } from '@/domain/sound'
import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import type { LibraryItem } from '@/features/library/libraryStore'
import { analyzeSpeakers } from '@/features/processing/speakerAnalysis'
import { SceneStill } from '@/features/scene/SceneStill'
import { useScene } from '@/features/scene/useScene'
import type { AudioAnalysis, Diarization } from '@/services/engines'

/** Limits redraws, which compete with the engines for the processor. */
const GROWTH_STEP_COUNT = 50

interface GrowingSculptureProps {
  item: LibraryItem
  audioAnalysis: AudioAnalysis
  diarization: Diarization
  /** The part of the sculpture to show, in [0, 1]. */
  fraction: number
}

/** The sound's sculpture, from the stages that have finished. */
export function GrowingSculpture({
  item: { durationMs, paletteIndex },
  audioAnalysis,
  diarization,
  fraction,
}: GrowingSculptureProps): ReactElement {
  const sound = useMemo<SoundAnalysis>(
    () => ({
      ...audioAnalysis,
      ...analyzeSpeakers(audioAnalysis, diarization),
      durationMs,
      requestedSpeakerCount: null,
      transcript: { status: 'skipped', lines: [] },
    }),
    [audioAnalysis, diarization, durationMs]
  )
  const viewState = { ...DEFAULT_VIEW_STATE, paletteIndex }
  const scene = useScene({ sound, viewState })
  const stepIndex = Math.ceil(fraction * GROWTH_STEP_COUNT)
  return (
    <SceneStill
      scene={scene}
      timeMs={(scene.durationMs * stepIndex) / GROWTH_STEP_COUNT}
      grain={viewState.grain}
      bloom={viewState.bloom}
      style={StyleSheet.absoluteFill}
    />
  )
}
