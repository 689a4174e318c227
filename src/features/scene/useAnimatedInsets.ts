import { useCallback, useEffect, useState } from 'react'
import { Easing, withTiming } from 'react-native-reanimated'
import { createStore, type StoreApi } from 'zustand'

import type { SceneInsets } from './frameSource'
import { useAnimatedNumber } from './useAnimatedNumber'

const REFRAME_DURATION_MS = 320

/** Returns a store whose insets ease to the given ones without React renders. */
export function useAnimatedInsets({
  top,
  bottom,
}: SceneInsets): StoreApi<SceneInsets> {
  const [store] = useState(() => createStore(() => ({ top, bottom })))
  const animatedTop = useAnimatedNumber(
    useCallback((value) => store.setState({ top: value }), [store]),
    top
  )
  const animatedBottom = useAnimatedNumber(
    useCallback((value) => store.setState({ bottom: value }), [store]),
    bottom
  )

  useEffect(() => {
    const timing = {
      duration: REFRAME_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    }
    animatedTop.set(withTiming(top, timing))
    animatedBottom.set(withTiming(bottom, timing))
  }, [animatedTop, animatedBottom, top, bottom])

  return store
}
