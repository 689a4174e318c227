import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { Icon, type IconName } from './Icon'
import { type ColorName, DISABLED_OPACITY, MIN_TARGET_SIZE } from './theme'
import { useColors } from './useColors'

interface IconButtonProps {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  color?: ColorName
  size?: number
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.surfacePressed },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={size} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
})
