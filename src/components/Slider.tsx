import NativeSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE } from './theme'
import { ThemedText } from './ThemedText'
import { useColors } from './useColors'

interface SliderProps {
  label: string
  /** In [0, 1]. */
  value: number
  /** `value` as the user reads it. */
  valueText: string
  onChange: (value: number) => void
}

export function Slider({
  label,
  value,
  valueText,
  onChange,
}: SliderProps): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <ThemedText aria-hidden style={styles.label}>
        {label}
      </ThemedText>
      <NativeSlider
        accessibilityLabel={label}
        // Only core components translate `aria-*` props.
        accessibilityValue={{ text: valueText }}
        value={value}
        step={0.01}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        onValueChange={onChange}
        style={styles.slider}
      />
      <ThemedText aria-hidden variant="caption" color="textMuted" isTabular>
        {valueText}
      </ThemedText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { minWidth: 52 },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
})
