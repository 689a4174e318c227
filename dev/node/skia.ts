import { createRequire } from 'node:module'

import type { Graphics } from '@/services/system'

// The package's entry point imports React Native; these two modules do not.
const requireModule = createRequire(import.meta.url)
const LIBRARY_PATH = '@shopify/react-native-skia/lib/commonjs'

/** Skia's enums and drawing components, without its views. */
export function requireHeadlessSkia(): {
  getSkiaExports(): { Skia: Graphics['skia'] }
} {
  return requireModule(`${LIBRARY_PATH}/headless`)
}

/** Skia on CanvasKit's raster back end. CanvasKit loads once per process. */
export async function loadSkia(): Promise<Graphics['skia']> {
  await requireModule(`${LIBRARY_PATH}/web/LoadSkiaWeb`).LoadSkiaWeb()
  return requireHeadlessSkia().getSkiaExports().Skia
}

export async function createNodeGraphics(): Promise<Graphics> {
  return {
    skia: await loadSkia(),
    surfacePixelFormat: 'rgba',
    getImageUri: (path) => `file://${path}`,
  }
}
