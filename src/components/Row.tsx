import type { ReactElement, ReactNode } from 'react'
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { type ColorName, DISABLED_OPACITY, SCREEN_MARGIN } from './theme'
import { ThemedText } from './ThemedText'
import { useColors } from './useColors'

export interface RowProps {
  title: string
  description?: string
  icon?: IconName
  color?: ColorName
  /** Content at the trailing edge. */
  children?: ReactNode
}

function RowContent({
  title,
  description,
  icon,
  color,
  children,
}: RowProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={20} color={color} />}
      <View style={styles.texts}>
        <ThemedText color={color}>{title}</ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" color="textMuted">
            {description}
          </ThemedText>
        )}
      </View>
      {children}
    </>
  )
}

/** A line of a `Card` that only shows information. */
export function Row(props: RowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowContent {...props} />
    </View>
  )
}

interface PressableRowProps
  extends RowProps, Pick<PressableProps, 'role' | 'aria-checked'> {
  onPress: () => void
  isDisabled?: boolean
}

export function PressableRow({
  onPress,
  isDisabled = false,
  role = 'button',
  'aria-checked': isChecked,
  ...contentProps
}: PressableRowProps): ReactElement {
  const colors = useColors()
  return (
    <Pressable
      role={role}
      aria-label={contentProps.title}
      aria-checked={isChecked}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.surfacePressed },
        isDisabled && styles.disabled,
      ]}
    >
      <RowContent {...contentProps} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
  disabled: { opacity: DISABLED_OPACITY },
})
