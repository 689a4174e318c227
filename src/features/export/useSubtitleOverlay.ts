import { useEffect, useMemo, useState } from 'react'

import {
  createSubtitleRenderer,
  type SubtitleRenderer,
} from '@/rendering/subtitles/subtitleRenderer'
import { useServices } from '@/services/ServicesContext'

import type { SceneCanvasProps } from '../scene/SceneCanvas'
import { getSceneFonts } from '../scene/sceneFonts'
import type { Composition } from './framePainter'

/** Returns the `drawOverlay` with which a `SceneCanvas` shows the subtitles. */
export function useSubtitleOverlay({
  scene,
  subtitles,
}: Composition): SceneCanvasProps['drawOverlay'] {
  const services = useServices()
  const [renderer, setRenderer] = useState<SubtitleRenderer>()

  useEffect(() => {
    const creation = getSceneFonts(services).then(
      (fonts) => createSubtitleRenderer(services.graphics.skia, fonts),
      // The canvas needs the same fonts, and reports the error.
      () => undefined
    )
    void creation.then(setRenderer)
    return () => void creation.then((created) => created?.dispose())
  }, [services])

  return useMemo(() => {
    if (!renderer || !subtitles) return undefined
    return (canvas, timeMs, viewport) =>
      renderer.drawSubtitles(canvas, scene, subtitles, timeMs, viewport)
  }, [renderer, scene, subtitles])
}
