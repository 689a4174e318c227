/** Runs in Chromium: draws scenes with the app's renderer on WebGL. */
import type { SkCanvas } from '@shopify/react-native-skia'

import { createSubtitleTrack } from '@/features/export/framePainter'
import { i18n } from '@/i18n'
import { composeScene } from '@/rendering/composeScene'
import { getDirectorCamera } from '@/rendering/director'
import { createRenderer } from '@/rendering/draw/renderer'
import type { Scene } from '@/rendering/scene'
import { createSubtitleRenderer } from '@/rendering/subtitles/subtitleRenderer'
import type { Visualization } from '@/rendering/visualization'

import { fetchAnalysis, loadGraphics } from './pageEnvironment'
import type { FrameRequest, RenderPage } from './protocol'

const FRAME_GAP = 4

function layOutFrames(
  frames: FrameRequest[],
  maxRowWidth: number
): { origins: [number, number][]; width: number; height: number } {
  let [x, y, width, height] = [0, 0, 0, 0]
  const origins = frames.map((frame): [number, number] => {
    if (x > 0 && x + frame.width > maxRowWidth) [x, y] = [0, height + FRAME_GAP]
    const left = x
    x += frame.width + FRAME_GAP
    width = Math.max(width, left + frame.width)
    height = Math.max(height, y + frame.height)
    return [left, y]
  })
  return { origins, width, height }
}

async function createPage(
  visualizations: Visualization[]
): Promise<RenderPage> {
  const { skia, fonts } = await loadGraphics()
  const renderer = createRenderer(skia, fonts)
  const subtitleRenderer = createSubtitleRenderer(skia, fonts)
  const scenes = new Map<string, Scene>()

  async function loadScene({
    soundId,
    layerId,
    viewState,
  }: FrameRequest): Promise<Scene> {
    const visualization = visualizations.find(
      ({ id }) => id === viewState.visualization
    )
    if (!visualization)
      throw new Error(`${viewState.visualization} is not bundled`)
    const key = JSON.stringify([soundId, layerId, viewState])
    const scene =
      scenes.get(key) ??
      composeScene(visualization, {
        sound: await fetchAnalysis(soundId),
        layer: layerId ? await fetchAnalysis(layerId) : null,
        viewState,
        texts: i18n.getFixedT(null, 'scene'),
      })
    scenes.set(key, scene)
    return scene
  }

  function drawFrame(
    canvas: SkCanvas,
    scene: Scene,
    frame: FrameRequest
  ): void {
    const { timeMs = scene.durationMs, orbit, width, height, viewState } = frame
    const camera = { ...getDirectorCamera(scene, timeMs) }
    camera.yaw += orbit?.yaw ?? 0
    camera.pitch += orbit?.pitch ?? 0
    camera.zoom *= frame.zoom ?? 1
    renderer.drawFrame(canvas, scene, timeMs, camera, {
      viewport: { width, height },
      grain: viewState.grain,
      bloom: viewState.bloom,
    })
    if (frame.hasSubtitles) {
      const track = createSubtitleTrack(scene, {
        startMs: 0,
        endMs: scene.durationMs,
      })
      subtitleRenderer.drawSubtitles(canvas, scene, track, timeMs, {
        width,
        height,
      })
    }
  }

  return {
    async drawFrames(frames, maxRowWidth) {
      const { origins, width, height } = layOutFrames(frames, maxRowWidth)
      const surface = skia.Surface.MakeOffscreen(width, height)
      if (!surface)
        throw new Error(`Cannot create a ${width} x ${height} surface`)
      const canvas = surface.getCanvas()
      canvas.drawColor(skia.Color('#333333'))
      for (const [index, frame] of frames.entries()) {
        const scene = await loadScene(frame)
        canvas.save()
        canvas.translate(...origins[index])
        canvas.clipRect(
          skia.XYWHRect(0, 0, frame.width, frame.height),
          CanvasKit.ClipOp.Intersect.value,
          false
        )
        drawFrame(canvas, scene, frame)
        canvas.restore()
        surface.flush()
      }
      const png = surface.makeImageSnapshot().encodeToBase64()
      surface.dispose()
      return png
    },
  }
}

export function startPage(visualizations: Visualization[]): void {
  window.renderPage = createPage(visualizations)
}
