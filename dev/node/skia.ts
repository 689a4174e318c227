import { createRequire } from 'node:module'

import type { Graphics } from '@/services/system'

// The package's entry point imports React Native; these two modules do not.
const requireModule = createRequire(import.meta.url)
const LIBRARY_PATH = '@shopify/react-native-skia/lib/commonjs'

/** Skia on CanvasKit's raster back end. CanvasKit loads once per process. */
export async function loadSkia(): Promise<Graphics['skia']> {
  await requireModule(`${LIBRARY_PATH}/web/LoadSkiaWeb`).LoadSkiaWeb()
  return requireModule(`${LIBRARY_PATH}/skia/web`).JsiSkApi(CanvasKit)
}

export async function createNodeGraphics(): Promise<Graphics> {
  return {
    skia: await loadSkia(),
    surfacePixelFormat: 'rgba',
    getImageUri: (path) => `file://${path}`,
  }
}
