import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import { MIN_TARGET_SIZE } from '@/components/theme'
import { useColors } from '@/components/useColors'

interface PillProps {
  /** Read by screen readers. */
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A small rounded button over the scene. */
export function Pill({
  label,
  onPress,
  style,
  children,
}: PillProps): ReactElement {
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            {
              backgroundColor: pressed ? colors.surfacePressed : colors.surface,
              borderColor: colors.border,
            },
          ]}
        >
          {children}
        </View>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
})
