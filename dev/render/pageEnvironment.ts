/** Runs in Chromium: the set-up that the still page and the video page share. */
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'

import type { SoundAnalysis } from '@/domain/sound'
import { loadSceneFonts, type SceneFonts } from '@/rendering/draw/fonts'
import type { SkiaApi } from '@/rendering/draw/skia'

import { decodeAnalysis } from './analysisCodec'

async function fetchBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(path)).arrayBuffer())
}

export async function fetchAnalysis(soundId: string): Promise<SoundAnalysis> {
  return decodeAnalysis(await fetchBytes(`/sounds/${soundId}`))
}

export async function loadGraphics(): Promise<{
  skia: SkiaApi
  fonts: SceneFonts
}> {
  await LoadSkiaWeb({ locateFile: (name: string) => `/${name}` })
  // This build's type declarations lack the typed-array form of MakeVertices.
  const skia = JsiSkApi(CanvasKit) as unknown as SkiaApi
  const fonts = await loadSceneFonts(skia, {
    readAsset: (assetPath) => fetchBytes(`/assets/${assetPath}`),
  })
  return { skia, fonts }
}
