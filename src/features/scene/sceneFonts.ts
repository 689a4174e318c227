import { loadSceneFonts, type SceneFonts } from '@/rendering'
import type { Services } from '@/services/Services'

const fontsByServices = new WeakMap<Services, Promise<SceneFonts>>()

/** Loads the fonts once, for every renderer of the app. */
export function getSceneFonts(services: Services): Promise<SceneFonts> {
  const fonts =
    fontsByServices.get(services) ??
    loadSceneFonts(services.graphics.skia, services.bundledAssets).catch(
      (error: unknown) => {
        fontsByServices.delete(services)
        throw error
      }
    )
  fontsByServices.set(services, fonts)
  return fonts
}
