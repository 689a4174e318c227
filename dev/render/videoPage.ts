/** Runs in Chromium: the app's export loop on WebGL, with the encoder in Node. */

import { createSuccess, type Result } from '@/domain/result'
import {
  type EncodingServices,
  encodeVideo,
} from '@/features/export/encodeVideo'
import {
  createSubtitleTrack,
  withFramePainter,
} from '@/features/export/framePainter'
import { i18n } from '@/i18n'
import { buildScene } from '@/rendering'
import type { VideoEncoder } from '@/services/media'

import { fetchAnalysis, loadGraphics } from './pageEnvironment'
import type { VideoTask } from './videoProtocol'

/** Unlike a buffer, a `Blob` is not copied through the DevTools protocol. */
async function callEncoder(name: string, body?: Uint8Array): Promise<Result> {
  const response = await fetch(`/encoder/${name}`, {
    method: 'POST',
    body: body && new Blob([body as Uint8Array<ArrayBuffer>]),
  })
  return response.json()
}

/** The server has started the session already. */
const videoEncoder: VideoEncoder = {
  startEncoding: async () =>
    createSuccess({
      appendFrame: (pixels) => callEncoder('frame', pixels),
      finish: () => callEncoder('finish'),
      cancel: async () => {},
    }),
}

async function renderVideo({
  request,
  viewState,
  hasSubtitles,
}: VideoTask): Promise<Result> {
  const { skia, fonts } = await loadGraphics()
  const services: EncodingServices = {
    videoEncoder,
    graphics: { skia, surfacePixelFormat: 'rgba', getImageUri: String },
    appLifecycle: {
      isInForeground: () => true,
      subscribeToForeground: () => () => {},
    },
  }
  const [sound, layer] = await Promise.all(
    request.wavPaths.map((_, index) => fetchAnalysis(String(index)))
  )
  const scene = buildScene({
    sound,
    layer,
    viewState,
    texts: i18n.getFixedT(null, 'scene'),
  })
  const composition = {
    scene,
    grain: viewState.grain,
    bloom: viewState.bloom,
    angle: null,
    subtitles: hasSubtitles
      ? createSubtitleTrack(scene, request.audioRange)
      : null,
    endingStartMs: null,
  }
  return withFramePainter(skia, fonts, composition, (paintFrame) =>
    encodeVideo(services, request, paintFrame)
  )
}

window.renderVideo = renderVideo
