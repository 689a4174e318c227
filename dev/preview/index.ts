import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'

const FONT_URLS = {
  'Inter-Regular': '/fonts/Inter-Regular.ttf',
  'Inter-Medium': '/fonts/Inter-Medium.ttf',
  'Inter-SemiBold': '/fonts/Inter-SemiBold.ttf',
  'Inter-Bold': '/fonts/Inter-Bold.ttf',
  'JetBrainsMono-Regular': '/fonts/JetBrainsMono-Regular.ttf',
  Lucide: '/packages/Lucide.ttf',
}

/** Uses a style sheet, because view capture clones the document without `document.fonts`. */
async function loadFont([family, url]: [string, string]): Promise<void> {
  const style = document.createElement('style')
  style.textContent = `@font-face { font-family: '${family}'; src: url(${url}) }`
  document.head.append(style)
  await document.fonts.load(`1em '${family}'`)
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
