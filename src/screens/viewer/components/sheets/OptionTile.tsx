import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'

import { PRESSED_OPACITY, RADII } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useServices } from '@/services/ServicesContext'

const MAX_LABEL_SCALE = 1.4

interface OptionTileProps {
  label: string
  /** Read by screen readers. */
  hint?: string
  isSelected: boolean
  onSelect: () => void
  /** Sets the width. */
  style: StyleProp<ViewStyle>
  /** The picture. */
  children: ReactNode
}

/** One choice of a radio group: a framed picture above its name. */
export function OptionTile({
  label,
  hint,
  isSelected,
  onSelect,
  style,
  children,
}: OptionTileProps): ReactElement {
  const { haptics } = useServices()
  const colors = useColors()
  const isTextLarge = useIsTextLarge()

  function selectOption(): void {
    if (isSelected) return
    haptics.playEffect('selection')
    onSelect()
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={selectOption}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed, style]}
    >
      <View style={styles.picture}>
        {children}
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            isSelected
              ? { borderWidth: 2.5, borderColor: colors.accent }
              : { borderWidth: 1, borderColor: colors.border },
          ]}
        />
      </View>
      <View style={!isTextLarge && styles.labelFrame}>
        <ThemedText
          variant="badge"
          weight="regular"
          color={isSelected ? 'accent' : 'text'}
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  tile: { gap: 5 },
  pressed: { opacity: PRESSED_OPACITY },
  picture: { borderRadius: RADII.thumbnail, overflow: 'hidden' },
  outline: { borderRadius: RADII.thumbnail },
  labelFrame: { marginHorizontal: -4 },
  label: {
    fontSize: 12,
    lineHeight: 15,
    letterSpacing: -0.2,
  },
})
