import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'

const FONT_URLS = {
  'Inter-Regular': '/fonts/Inter-Regular.ttf',
  'Inter-Medium': '/fonts/Inter-Medium.ttf',
  'Inter-SemiBold': '/fonts/Inter-SemiBold.ttf',
  'Inter-Bold': '/fonts/Inter-Bold.ttf',
  'JetBrainsMono-Regular': '/fonts/JetBrainsMono-Regular.ttf',
  Lucide: '/packages/Lucide.ttf',
}

async function loadFont([family, url]: [string, string]): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load())
}

async function startPreview(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => '/packages/canvaskit.wasm' }),
    ...Object.entries(FONT_URLS).map(loadFont),
  ])
  // Skia's entry point reads CanvasKit on import, so the app is imported last.
  const { renderPreview } = await import('./browser/renderPreview')
  await renderPreview(new URLSearchParams(location.search))
}

startPreview().catch((error: unknown) => {
  console.error(error)
  document.body.textContent = String(error)
})
