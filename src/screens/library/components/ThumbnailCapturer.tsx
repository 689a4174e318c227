import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'

import { useColors } from '@/components/useColors'
import type { SoundAnalysis } from '@/domain/sound'
import type { ViewState } from '@/domain/viewState'
import { useAppInstance } from '@/features/launch/appInstance'
import {
  useLoadedSound,
  useThumbnailRequest,
} from '@/features/library/libraryHooks'
import type { ThumbnailRequest } from '@/features/library/libraryStore'
import {
  THUMBNAIL_ASPECT_RATIO,
  THUMBNAIL_WIDTH,
  THUMBNAIL_ZOOM,
} from '@/features/library/thumbnailFrame'
import { skipThumbnail, storeThumbnail } from '@/features/library/thumbnails'
import { useIsScreenVisible } from '@/features/playback/usePlayback'
import { SceneStill } from '@/features/scene/SceneStill'
import { useScene } from '@/features/scene/useScene'
import { HOME_CAMERA } from '@/rendering'

const THUMBNAIL_CAMERA = { ...HOME_CAMERA, zoom: THUMBNAIL_ZOOM }
/** Covers the first draw of a canvas, which compiles its shaders. */
const PRESENTATION_DELAY_MS = 500

interface SculptureCaptureProps {
  request: ThumbnailRequest
  analysis: SoundAnalysis
  viewState: ViewState
}

function SculptureCapture({
  request,
  analysis,
  viewState,
}: SculptureCaptureProps): ReactElement {
  const app = useAppInstance()
  const view = useRef<View>(null)
  const scene = useScene({ sound: analysis, viewState })
  const [isRecorded, setIsRecorded] = useState(false)

  useEffect(() => {
    if (!isRecorded) return
    const timeout = setTimeout(() => {
      void storeThumbnail(app, request, (outputPath) =>
        app.services.viewCapturer.captureView(view, {
          outputPath,
          format: 'jpg',
        })
      )
    }, PRESENTATION_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [app, isRecorded, request])

  return (
    <View ref={view} collapsable={false} style={styles.capture}>
      <SceneStill
        scene={scene}
        camera={THUMBNAIL_CAMERA}
        grain={0}
        bloom={viewState.bloom}
        onFrame={() => setIsRecorded(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

function SoundCapture({
  request,
}: {
  request: ThumbnailRequest
}): ReactElement | null {
  const app = useAppInstance()
  const sound = useLoadedSound(request.soundId)

  useEffect(() => {
    if (sound.status === 'failed') skipThumbnail(app, request)
  }, [app, request, sound.status])

  if (sound.status !== 'ready') return null
  return (
    <SculptureCapture
      request={request}
      analysis={sound.analysis}
      viewState={sound.viewState}
    />
  )
}

/**
 * Draws and captures the finished sculpture of each sound that needs a
 * thumbnail. The system draws only views that are on screen, so the canvas is
 * hidden under an opaque cover.
 */
export function ThumbnailCapturer(): ReactElement | null {
  const app = useAppInstance()
  const colors = useColors()
  const request = useThumbnailRequest()
  const isVisible = useIsScreenVisible()
  if (request === null || !isVisible) return null
  return (
    <View aria-hidden style={styles.layer}>
      <ErrorBoundary
        key={`${request.soundId}/${request.thumbnailKey}`}
        fallback={null}
        onError={() => skipThumbnail(app, request)}
      >
        <SoundCapture request={request} />
      </ErrorBoundary>
      <View style={[styles.layer, { backgroundColor: colors.background }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  capture: { width: THUMBNAIL_WIDTH, aspectRatio: THUMBNAIL_ASPECT_RATIO },
})
