import type { SkTypefaceFontProvider } from '@shopify/react-native-skia'

import type { BundledAssets } from '@/services/storage'

import type { FontName } from '../primitives'
import type { SkiaApi } from './skia'

/** Each family is the name of its file in `assets/bundled/fonts`. */
export const FONT_FAMILIES: Record<FontName, string> = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  monospace: 'JetBrainsMono-Regular',
}

/** On a phone, missing glyphs fall back to the system's fonts. */
export type SceneFonts = SkTypefaceFontProvider

export async function loadSceneFonts(
  skia: SkiaApi,
  bundledAssets: Pick<BundledAssets, 'readAsset'>
): Promise<SceneFonts> {
  const provider = skia.TypefaceFontProvider.Make()
  for (const family of Object.values(FONT_FAMILIES)) {
    const bytes = await bundledAssets.readAsset(`fonts/${family}.ttf`)
    const data = skia.Data.fromBytes(bytes)
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data)
    if (!typeface) throw new Error(`Cannot decode the font ${family}`)
    provider.registerFont(typeface, family)
  }
  return provider
}
