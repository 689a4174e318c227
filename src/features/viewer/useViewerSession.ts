import { useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'

import type { Scene } from '@/rendering'

import { useAppInstance } from '../launch/appInstance'
import type { LoadedSound } from '../library/loadedSounds'
import { saveViewState } from '../library/soundEditing'
import type { PlaybackStore } from '../playback/playbackStore'
import { useIsScreenVisible, usePlayback } from '../playback/usePlayback'
import { type CameraStore, createCameraStore } from '../scene/cameraStore'
import { useDeferredScene } from '../scene/useScene'
import { useLayer } from './useLayer'
import { createViewStateStore, type ViewStateEditor } from './viewStateStore'

export interface ViewerSession extends ViewStateEditor {
  scene: Scene
  /** True from a change until `scene` follows it; the build blocks the JS thread. */
  isBuildingScene: boolean
  playback: PlaybackStore
  camera: CameraStore
  /** Null without a layer, and if it failed to load. */
  layer: LoadedSound | null
  hasLayerFailed: boolean
}

/** Holds the state of one open sound, and starts its playback. */
export function useViewerSession({
  sound,
  analysis,
  viewState: storedViewState,
  wavPath,
}: LoadedSound): ViewerSession {
  const app = useAppInstance()
  const [camera] = useState(createCameraStore)
  const [viewStateStore] = useState(() =>
    createViewStateStore(storedViewState, (viewState) =>
      saveViewState(app, sound.id, viewState)
    )
  )
  const editor = useStore(viewStateStore)
  const { viewState, flushViewState } = editor

  // The cleanup runs on backgrounding too, after which the app may be killed.
  const isVisible = useIsScreenVisible()
  useEffect(() => flushViewState, [flushViewState, isVisible])

  const layerState = useLayer(viewState.layerSoundId)
  const layer = layerState?.status === 'ready' ? layerState : null
  const layerWavPath = layer?.wavPath
  const durationMs = Math.max(
    analysis.durationMs,
    layer?.analysis.durationMs ?? 0
  )
  const source = useMemo(
    () => ({
      wavPaths: layerWavPath ? [wavPath, layerWavPath] : [wavPath],
      durationMs,
    }),
    [wavPath, layerWavPath, durationMs]
  )
  const playback = usePlayback(source, { shouldAutoplay: true })

  const { scene, isBuildingScene } = useDeferredScene({
    sound: analysis,
    layer: layer?.analysis,
    viewState,
  })

  return {
    ...editor,
    scene,
    isBuildingScene,
    playback,
    camera,
    layer,
    hasLayerFailed: layerState?.status === 'failed',
  }
}
