import { Canvas, Picture, type SkCanvas } from '@shopify/react-native-skia'
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react'
import {
  type LayoutRectangle,
  PixelRatio,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import type { Scene, Viewport } from '@/rendering'

import { createFrameLoop } from './frameLoop'
import type { FrameSource, FrameState } from './frameSource'
import { usePicture } from './usePicture'
import { useRenderer } from './useRenderer'

const NO_INSETS = { top: 0, bottom: 0 }
/** A sheet that covers nearly everything overlaps the sculpture instead. */
const MIN_SUBJECT_HEIGHT = 80

export interface SceneCanvasProps {
  scene: Scene
  /** Must keep its identity between renders. */
  frameSource: FrameSource
  grain: number
  bloom: number
  /** If false, the last frame stays and nothing is drawn. */
  isActive?: boolean
  /** Called after each frame is recorded; the display shows it a frame later. */
  onFrame?: (frame: FrameState) => void
  /** Draws over each frame; must keep its identity between renders. */
  drawOverlay?: (canvas: SkCanvas, timeMs: number, viewport: Viewport) => void
  /** Gives the canvas its size. */
  style?: StyleProp<ViewStyle>
}

/** Draws `scene` on demand. A drawing error goes to the error boundary. */
export function SceneCanvas({
  scene,
  frameSource,
  grain,
  bloom,
  isActive = true,
  onFrame,
  drawOverlay,
  style,
}: SceneCanvasProps): ReactElement {
  const [error, setError] = useState<unknown>(null)
  const [{ width, height }, setLayout] = useState<
    Pick<LayoutRectangle, 'width' | 'height'>
  >({ width: 0, height: 0 })
  const [frameLoop] = useState(createFrameLoop)
  const [picture, replacePicture] = usePicture()
  const renderer = useRenderer(setError)
  const reportFrame = useEffectEvent((frame: FrameState) => onFrame?.(frame))

  useEffect(() => {
    if (!isActive || !renderer || width === 0 || height === 0) return
    const viewport = { width, height, pixelRatio: PixelRatio.get() }

    frameLoop.start((detail) => {
      try {
        const frame = frameSource.readFrame(scene)
        const { top, bottom } = frame.insets ?? NO_INSETS
        const subjectHeight = Math.max(
          height - top - bottom,
          Math.min(height, MIN_SUBJECT_HEIGHT)
        )
        const subject = { x: 0, y: top, width, height: subjectHeight }
        replacePicture((canvas) => {
          renderer.drawFrame(canvas, scene, frame.timeMs, frame.camera, {
            viewport,
            subject,
            detail,
            grain,
            bloom,
          })
          drawOverlay?.(canvas, frame.timeMs, viewport)
        })
        reportFrame(frame)
        return frame.isAnimating === true
      } catch (drawingError) {
        setError(drawingError)
        return false
      }
    })
    return frameLoop.stop
  }, [
    bloom,
    drawOverlay,
    frameLoop,
    frameSource,
    grain,
    height,
    isActive,
    renderer,
    replacePicture,
    scene,
    width,
  ])

  useEffect(
    () => frameSource.subscribe?.(frameLoop.requestFrame),
    [frameLoop, frameSource]
  )

  useEffect(() => () => renderer?.releaseScene(scene), [renderer, scene])

  // A render of Canvas reads `picture` on the JS thread; it happens only once.
  const canvas = useMemo(
    () => (
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    ),
    [picture]
  )

  if (error !== null) throw error

  return (
    <View
      testID="scene-canvas"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: scene.backgroundColor }, style]}
    >
      {canvas}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  canvas: { flex: 1 },
})
