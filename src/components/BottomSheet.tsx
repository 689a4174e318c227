import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { MIN_TARGET_SIZE, RADII, SCREEN_MARGIN } from './theme'
import { ThemedText } from './ThemedText'
import { useAnnouncement } from './useAnnouncement'
import { useBottomMargin } from './useBottomMargin'
import { useColors } from './useColors'
import { useIsTextLarge } from './useIsTextLarge'

const SLIDE_DURATION_MS = 240
const DISMISS_DISTANCE = 90
const DISMISS_VELOCITY = 800

interface BottomSheetProps {
  title: string
  subtitle?: string
  /** Controls at the trailing edge of the title. */
  actions?: ReactNode
  onClose: () => void
  /** Reports the height that the sheet covers. */
  onHeightChange?: (height: number) => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/**
 * A sheet at the bottom of its parent, open while it is mounted. It leaves the
 * content above it interactive; dragging its header down closes it.
 */
export function BottomSheet({
  title,
  subtitle,
  actions,
  onClose,
  onHeightChange,
  style,
  children,
}: BottomSheetProps): ReactElement {
  const colors = useColors()
  const paddingBottom = useBottomMargin()
  const isTextLarge = useIsTextLarge()
  // Screen readers stay where they were when a sheet opens.
  useAnnouncement(title)
  const dragOffset = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }))
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onClose()
      } else {
        dragOffset.set(withTiming(0))
      }
    })

  const subtitleText = subtitle !== undefined && (
    <ThemedText
      variant="caption"
      color="textMuted"
      style={isTextLarge && styles.wideSubtitle}
    >
      {subtitle}
    </ThemedText>
  )

  return (
    <Animated.View
      entering={SlideInDown.duration(SLIDE_DURATION_MS)}
      exiting={SlideOutDown.duration(SLIDE_DURATION_MS)}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      onAccessibilityEscape={onClose}
      style={[styles.container, style]}
    >
      <Animated.View
        style={[
          styles.sheet,
          {
            paddingBottom,
            backgroundColor: colors.elevated,
            borderColor: colors.border,
          },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.track }]} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <ThemedText role="heading" variant="headline" numberOfLines={2}>
                  {title}
                </ThemedText>
                {!isTextLarge && subtitleText}
              </View>
              {actions}
            </View>
            {isTextLarge && subtitleText}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '85%',
  },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    alignSelf: 'center',
  },
  header: {
    minHeight: MIN_TARGET_SIZE,
    marginBottom: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wideSubtitle: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  titles: { flex: 1, paddingVertical: 4, gap: 2 },
})
