import type { FlatListProps } from 'react-native'
import { afterEach, beforeAll, vi } from 'vitest'

// Skia's canvas needs a GPU surface, so here it is a host element. Screens
// draw with `services.graphics.skia`, which is real, and still record pictures.
vi.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Picture: 'Picture',
  useCanvasRef: () => ({ current: null }),
}))

// vitest-native's preset predates Reanimated's CSS animations, and its `modify`
// discards the modifier's result.
vi.mock('react-native-reanimated', async (importOriginal) => {
  const preset =
    await importOriginal<typeof import('react-native-reanimated')>()
  return {
    ...preset,
    css: {
      keyframes: (keyframes: object) => keyframes,
      create: (styles: object) => styles,
    },
    useSharedValue(initialValue: unknown) {
      const sharedValue = preset.useSharedValue(initialValue)
      return Object.assign(sharedValue, { modify: sharedValue.set })
    },
  }
})

// The preset's gesture builders lack most options and cannot be performed.
vi.mock('react-native-gesture-handler', async (importOriginal) => {
  const { createGestureBuilder } = await import('./gestures')
  return {
    ...(await importOriginal<object>()),
    Gesture: new Proxy({}, { get: () => createGestureBuilder }),
  }
})

// FlashList renders rows only after a native measurement, so here it is a
// FlatList that renders them all and does not scroll.
vi.mock('@shopify/flash-list', async () => {
  const { createElement } = await import('react')
  const { FlatList } = await import('react-native')
  return {
    FlashList: (props: FlatListProps<unknown>) =>
      createElement(FlatList, {
        ...props,
        ref: undefined,
        initialScrollIndex: undefined,
        initialNumToRender: props.data?.length,
      }),
  }
})

// These two are native views with no JavaScript behavior of their own.
vi.mock('@react-native-community/slider', () => ({ default: 'Slider' }))
vi.mock('@react-native-picker/picker', async () => {
  const { createElement } = await import('react')
  const Picker = (props: object) => createElement('Picker', props)
  return { Picker: Object.assign(Picker, { Item: 'PickerItem' }) }
})

// Imported late, because vitest-native's own set-up file runs after this one.
afterEach(async () => (await import('@testing-library/react-native')).cleanup())

// The default of one second is too short on a busy machine.
beforeAll(async () => {
  const { configure } = await import('@testing-library/react-native')
  configure({ asyncUtilTimeout: 45_000 })
})
