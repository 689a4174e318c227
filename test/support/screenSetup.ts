import { afterEach, vi } from 'vitest'

// Skia's canvas needs a GPU surface, so here it is a host element. Screens
// draw with `services.graphics.skia`, which is real, and still record pictures.
vi.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Picture: 'Picture',
  useCanvasRef: () => ({ current: null }),
}))

// vitest-native's preset predates Reanimated's CSS animations.
vi.mock('react-native-reanimated', async (importOriginal) => ({
  ...(await importOriginal<object>()),
  css: {
    keyframes: (keyframes: object) => keyframes,
    create: (styles: object) => styles,
  },
}))

// Imported late, because vitest-native's own set-up file runs after this one.
afterEach(async () => (await import('@testing-library/react-native')).cleanup())
