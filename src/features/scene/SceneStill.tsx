import { type ReactElement, useMemo } from 'react'

import { type Camera, HOME_CAMERA } from '@/rendering'

import type { FrameSource } from './frameSource'
import { SceneCanvas, type SceneCanvasProps } from './SceneCanvas'

interface SceneStillProps extends Omit<SceneCanvasProps, 'frameSource'> {
  /** The default shows the finished sculpture. */
  timeMs?: number
  camera?: Camera
}

/** One frame of `scene`, drawn again only when a prop changes. */
export function SceneStill({
  timeMs,
  camera = HOME_CAMERA,
  ...canvasProps
}: SceneStillProps): ReactElement {
  const frameSource = useMemo<FrameSource>(
    () => ({
      readFrame: (scene) => ({ timeMs: timeMs ?? scene.durationMs, camera }),
    }),
    [timeMs, camera]
  )
  return <SceneCanvas {...canvasProps} frameSource={frameSource} />
}
