import { useEffect, useRef, useState } from 'react'

import { createFailure, type ErrorCode } from '@/domain/result'

import { useAppInstance } from '../launch/appInstance'
import { getSceneFonts } from '../scene/sceneFonts'
import { exportVideo, type VideoSource } from './exportVideo'
import { type Composition, withFramePainter } from './framePainter'
import { createRemainingTimeEstimator } from './remainingTime'
import { listStoredVideos, type StoredVideo } from './storedVideos'

/** React renders on the thread that draws the frames. */
const PROGRESS_INTERVAL_MS = 400

type VideoExportState =
  | { phase: 'editing' }
  | { phase: 'rendering'; fraction: number; remainingMs: number | null }
  | { phase: 'done'; video: StoredVideo }
  | { phase: 'failed'; errorCode: ErrorCode }

export interface VideoExport {
  state: VideoExportState
  /** The sound's video from an earlier export, if the cache still holds it. */
  lastVideo: StoredVideo | undefined
  startExport(
    source: Omit<VideoSource, 'paintFrame'>,
    composition: Composition
  ): Promise<void>
  /** Cancels a running export. */
  returnToEditing(): void
}

/** Unmounting cancels a running export. */
export function useVideoExport(soundId: string): VideoExport {
  const app = useAppInstance()
  const { services } = app
  const [state, setState] = useState<VideoExportState>({ phase: 'editing' })
  const [lastVideo, setLastVideo] = useState<StoredVideo>()
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  useEffect(() => {
    if (state.phase !== 'editing') return
    listStoredVideos(services).then(
      (videos) =>
        setLastVideo(videos.findLast(({ job }) => job.soundId === soundId)),
      () => setLastVideo(undefined)
    )
  }, [services, soundId, state.phase])

  const startExport: VideoExport['startExport'] = async (
    source,
    composition
  ) => {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    const estimateRemainingMs = createRemainingTimeEstimator()
    let nextReportMs = 0

    function onProgress(fraction: number): void {
      const nowMs = performance.now()
      if (nowMs < nextReportMs || signal.aborted) return
      nextReportMs = nowMs + PROGRESS_INTERVAL_MS
      setState({
        phase: 'rendering',
        fraction,
        remainingMs: estimateRemainingMs(fraction, nowMs),
      })
    }

    setState({ phase: 'rendering', fraction: 0, remainingMs: null })
    const result = await getSceneFonts(services)
      .then((fonts) =>
        withFramePainter(
          services.graphics.skia,
          fonts,
          composition,
          (paintFrame) =>
            exportVideo(app, { ...source, paintFrame }, { onProgress, signal })
        )
      )
      .catch((error: unknown) =>
        createFailure('encoding_failed', String(error))
      )
    if (signal.aborted) return
    if (!result.ok)
      return setState({ phase: 'failed', errorCode: result.errorCode })
    services.haptics.playEffect('success')
    setState({ phase: 'done', video: result.value })
  }

  return {
    state,
    lastVideo,
    startExport,
    returnToEditing() {
      controllerRef.current?.abort()
      setState({ phase: 'editing' })
    },
  }
}
