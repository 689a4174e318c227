import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { buildScene, type Scene, type SceneInput } from '@/rendering'

type SceneRequest = Omit<SceneInput, 'texts'>

/** The result keeps its identity until a value that affects the geometry changes. */
function useSceneInput({
  sound,
  layer = null,
  viewState: { visualization, paletteIndex, style, mappings },
}: SceneRequest): SceneInput {
  const { t: texts } = useTranslation('scene')
  return useMemo(
    () => ({
      sound,
      layer,
      viewState: { visualization, paletteIndex, style, mappings },
      texts,
    }),
    [sound, layer, visualization, paletteIndex, style, mappings, texts]
  )
}

export function useScene(request: SceneRequest): Scene {
  const input = useSceneInput(request)
  return useMemo(() => buildScene(input), [input])
}

/**
 * After a change, first renders with the previous scene and `isBuildingScene`,
 * so that a native indicator is on screen while the build blocks the JS thread.
 */
export function useDeferredScene(request: SceneRequest): {
  scene: Scene
  isBuildingScene: boolean
} {
  const input = useSceneInput(request)
  const deferredInput = useDeferredValue(input)
  return {
    scene: useMemo(() => buildScene(deferredInput), [deferredInput]),
    isBuildingScene: deferredInput !== input,
  }
}
