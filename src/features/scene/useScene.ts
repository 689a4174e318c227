import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { buildScene, type Scene, type SceneInput } from '@/rendering'

type SceneRequest = Omit<SceneInput, 'texts'>

/**
 * Unlike `useMemo`, this outlives a deferred render that React discards, as it
 * does whenever the playhead moves before the render commits.
 */
const scenesByInput = new WeakMap<SceneInput, Scene>()

function getScene(input: SceneInput): Scene {
  const scene = scenesByInput.get(input) ?? buildScene(input)
  scenesByInput.set(input, scene)
  return scene
}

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
  return getScene(useSceneInput(request))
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
    scene: getScene(deferredInput),
    isBuildingScene: deferredInput !== input,
  }
}
