import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { buildScene, type Scene, type SceneInput } from '@/rendering'

/** Rebuilds only when an input that affects the geometry changes. */
export function useScene({
  sound,
  layer = null,
  viewState: { visualization, paletteIndex, style, mappings },
}: Omit<SceneInput, 'texts'>): Scene {
  const { t: texts } = useTranslation('scene')
  return useMemo(
    () =>
      buildScene({
        sound,
        layer,
        viewState: { visualization, paletteIndex, style, mappings },
        texts,
      }),
    [sound, layer, visualization, paletteIndex, style, mappings, texts]
  )
}
