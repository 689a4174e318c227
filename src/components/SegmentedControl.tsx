import type { ReactElement } from 'react'
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import { MIN_TARGET_SIZE, PRESSED_OPACITY, RADII } from './theme'
import { ThemedText } from './ThemedText'
import { useColors } from './useColors'

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  style?: StyleProp<ViewStyle>
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surface }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceSelected },
              ]}
            >
              <ThemedText
                weight="medium"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
              >
                {option.label}
              </ThemedText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADII.button },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: { flexGrow: 1, borderRadius: 8, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
})
