import type { SkCanvas } from '@shopify/react-native-skia'

import type { TimeRange } from '@/domain/time'
import {
  type Camera,
  createRenderer,
  getDirectorCamera,
  type Scene,
  type SceneFonts,
} from '@/rendering'
import type { SkiaApi } from '@/rendering/draw/skia'
import { smoothstep } from '@/rendering/math'
import { createSubtitleCues } from '@/rendering/subtitles/cues'
import {
  createSubtitleRenderer,
  type SubtitleTrack,
} from '@/rendering/subtitles/subtitleRenderer'

import { type CameraAngle, getUserCamera } from '../scene/userCamera'
import { darkenForPaper } from '../viewer/readableColors'
import { ENDING_DURATION_MS, type FrameSize } from './videoFormat'

const UNSPOKEN_COLORS = { dark: '#B4B5C4', paper: '#5F5D66' }
/** Radians; flat sculptures would vanish edge-on during a wider turn. */
const ENDING_YAW = 0.9
const DISSOLVE_MS = 500

/** Everything that determines the picture of an export. */
export interface Composition {
  scene: Scene
  grain: number
  bloom: number
  /** Null selects the director's camera. */
  angle: CameraAngle | null
  subtitles: SubtitleTrack | null
  /** The time from which the finished sculpture turns; null for no ending. */
  endingStartMs: number | null
}

/** Covers `size` with the frame at `timeMs` from the start of the sound. */
export type PaintFrame = (
  canvas: SkCanvas,
  timeMs: number,
  size: FrameSize
) => void

export function getExportCamera(
  scene: Scene,
  timeMs: number,
  angle: CameraAngle | null
): Camera {
  return angle
    ? getUserCamera(scene, timeMs, angle)
    : getDirectorCamera(scene, timeMs)
}

/** The words of the scene's main sound within `trim`; a layer has none. */
export function createSubtitleTrack(
  { objects: [{ sound, colors }], hasPaperBackground, backgroundColor }: Scene,
  trim: TimeRange
): SubtitleTrack {
  return {
    cues: createSubtitleCues(sound.transcript.lines, trim),
    spokenColors: sound.speakers.map(({ index }) =>
      hasPaperBackground
        ? darkenForPaper(colors.getHexColor(index), backgroundColor)
        : colors.getHexColor(index)
    ),
    unspokenColor: UNSPOKEN_COLORS[hasPaperBackground ? 'paper' : 'dark'],
  }
}

/** Runs `task` with a painter of `composition`, then frees its Skia objects. */
export async function withFramePainter<Value>(
  skia: SkiaApi,
  fonts: SceneFonts,
  { scene, grain, bloom, angle, subtitles, endingStartMs }: Composition,
  task: (paintFrame: PaintFrame) => Promise<Value>
): Promise<Value> {
  const renderer = createRenderer(skia, fonts)
  const subtitleRenderer = createSubtitleRenderer(skia, fonts)
  const dissolvePaint = skia.Paint()

  const paintPlayback: PaintFrame = (canvas, timeMs, viewport) => {
    const camera = getExportCamera(scene, timeMs, angle)
    renderer.drawFrame(canvas, scene, timeMs, camera, {
      viewport,
      grain,
      bloom,
    })
    if (subtitles) {
      subtitleRenderer.drawSubtitles(canvas, scene, subtitles, timeMs, viewport)
    }
  }

  function paintEnding(
    canvas: SkCanvas,
    elapsedMs: number,
    viewport: FrameSize
  ): void {
    const timeMs = scene.durationMs + elapsedMs
    const camera = getExportCamera(scene, timeMs, angle)
    const turn = ENDING_YAW * smoothstep(0, ENDING_DURATION_MS, elapsedMs)
    renderer.drawFrame(
      canvas,
      scene,
      timeMs,
      { ...camera, yaw: camera.yaw + turn },
      { viewport, grain, bloom }
    )
  }

  const paintFrame: PaintFrame = (canvas, timeMs, size) => {
    if (endingStartMs === null || timeMs < endingStartMs) {
      return paintPlayback(canvas, timeMs, size)
    }
    const elapsedMs = timeMs - endingStartMs
    paintEnding(canvas, elapsedMs, size)
    // A trim that stops early dissolves; running ahead would flash every strike.
    if (endingStartMs < scene.durationMs && elapsedMs < DISSOLVE_MS) {
      dissolvePaint.setAlphaf(smoothstep(DISSOLVE_MS, 0, elapsedMs))
      canvas.saveLayer(dissolvePaint)
      paintPlayback(canvas, endingStartMs - 1, size)
      canvas.restore()
    }
  }

  try {
    return await task(paintFrame)
  } finally {
    dissolvePaint.dispose()
    subtitleRenderer.dispose()
    renderer.dispose()
  }
}
