import { useEffect, useMemo, useState } from 'react'

import type { Sound } from '@/domain/sound'

import type { LoadedSound } from '../library/loadedSounds'
import type { PlaybackStore } from '../playback/playbackStore'
import { usePlayback } from '../playback/usePlayback'
import type { CameraAngle, Viewpoint } from '../scene/userCamera'
import { useScene } from '../scene/useScene'
import { type Composition, createSubtitleTrack } from './framePainter'
import type { ExportOptions } from './videoFormat'

export interface ExportSession {
  sound: Sound
  wavPaths: string[]
  playback: PlaybackStore
  /** The angle that the user chose in the Viewer, if any. */
  userAngle: CameraAngle | null
  options: ExportOptions
  changeOptions(changes: Partial<ExportOptions>): void
  /** What `options` look like. */
  composition: Composition
}

/** Holds the choices of the Export screen; it opens on the Viewer's frame. */
export function useExportSession(
  { sound, analysis, viewState, wavPath }: LoadedSound,
  layer: LoadedSound | null,
  viewpoint: Viewpoint | undefined
): ExportSession {
  const scene = useScene({ sound: analysis, layer: layer?.analysis, viewState })
  const { durationMs } = scene
  const layerWavPath = layer?.wavPath
  const source = useMemo(
    () => ({
      wavPaths: layerWavPath ? [wavPath, layerWavPath] : [wavPath],
      durationMs,
    }),
    [wavPath, layerWavPath, durationMs]
  )
  const playback = usePlayback(source)
  const initialTimeMs = viewpoint?.timeMs ?? durationMs
  useEffect(
    () => playback.getState().seek(initialTimeMs),
    [playback, initialTimeMs]
  )

  const [options, setOptions] = useState<ExportOptions>({
    aspect: '9:16',
    resolution: 1080,
    fps: 30,
    trimStartMs: 0,
    trimEndMs: durationMs,
    subtitles: analysis.transcript.lines.length > 0,
    angle: null,
    hasEnding: false,
  })
  const {
    trimStartMs: startMs,
    trimEndMs: endMs,
    subtitles: hasSubtitles,
  } = options
  const subtitles = useMemo(
    () =>
      hasSubtitles ? createSubtitleTrack(scene, { startMs, endMs }) : null,
    [scene, hasSubtitles, startMs, endMs]
  )

  return {
    sound,
    wavPaths: source.wavPaths,
    playback,
    userAngle: viewpoint?.angle ?? null,
    options,
    changeOptions: (changes) =>
      setOptions((current) => ({ ...current, ...changes })),
    composition: {
      scene,
      grain: viewState.grain,
      bloom: viewState.bloom,
      angle: options.angle,
      subtitles,
      endingStartMs: options.hasEnding ? endMs : null,
    },
  }
}
