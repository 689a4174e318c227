import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'

import { PressableRow, type RowProps } from './Row'
import { FIXED_COLORS } from './theme'
import { useColors } from './useColors'

const THUMB_TRAVEL = 20

interface SwitchRowProps extends Omit<RowProps, 'children'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors()
  return (
    <PressableRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? colors.accent : colors.track },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 150,
            },
          ]}
        />
      </View>
    </PressableRow>
  )
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 2, borderRadius: 14 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: FIXED_COLORS.white,
  },
})
