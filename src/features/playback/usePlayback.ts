import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'

import { useServices } from '@/services/ServicesContext'

import {
  createPlaybackStore,
  type PlaybackSource,
  type PlaybackStore,
} from './playbackStore'

/** False while another screen covers this one or the app is in background. */
export function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices()
  const isInForeground = useSyncExternalStore(
    appLifecycle.subscribeToForeground,
    appLifecycle.isInForeground
  )
  return useIsFocused() && isInForeground
}

/**
 * Returns a screen's playback store. The audio output is released whenever the
 * screen is not visible, and the display stays on during playback. `source`
 * must keep its identity between renders.
 */
export function usePlayback(
  source: PlaybackSource,
  { shouldAutoplay = false } = {}
): PlaybackStore {
  const { audioPlayer, display } = useServices()
  const [playback] = useState(() => createPlaybackStore(audioPlayer))
  const isVisible = useIsScreenVisible()
  const isPlaying = useStore(playback, ({ status }) => status === 'playing')

  useEffect(() => playback.getState().setSource(source), [playback, source])

  useEffect(() => {
    if (shouldAutoplay) playback.getState().play()
  }, [playback, shouldAutoplay])

  useEffect(() => {
    if (!isVisible) playback.getState().release()
  }, [playback, isVisible])

  useEffect(() => () => playback.getState().release(), [playback])

  useEffect(
    () => (isPlaying ? display.acquireWakeLock() : undefined),
    [display, isPlaying]
  )

  return playback
}
