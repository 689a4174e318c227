import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

const FADE_IN_MS = 160
const FADE_OUT_MS = 320

/** Keeps its layout while hidden. Only its children receive touches. */
export function FadingView({
  isVisible,
  style,
  ...viewProps
}: ViewProps & { isVisible: boolean }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isVisible
      ? withTiming(1, { duration: FADE_IN_MS })
      : withTiming(0, { duration: FADE_OUT_MS }),
  }))
  return (
    <Animated.View
      {...viewProps}
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[style, fadeStyle]}
    />
  )
}
