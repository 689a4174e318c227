import type { ReactElement } from 'react'
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

import { Icon, type IconName } from './Icon'
import {
  BUTTON_HEIGHT,
  type Colors,
  DISABLED_OPACITY,
  FIXED_COLORS,
  MIN_TARGET_SIZE,
  RADII,
} from './theme'
import { ThemedText } from './ThemedText'
import { useColors } from './useColors'
import { useIsTextLarge } from './useIsTextLarge'

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'neutral'
  | 'raised'
  | 'plain'
  | 'recording'
  | 'destructive'

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  /** Left out when text is large. */
  icon?: IconName
  isCompact?: boolean
  isDisabled?: boolean
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

type ButtonColors = [background: string, pressed: string, content: string]

function getButtonColors(variant: ButtonVariant, colors: Colors): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: [colors.accent, colors.accentPressed, colors.onAccent],
    secondary: [
      colors.accentSurface,
      colors.accentSurfacePressed,
      colors.accent,
    ],
    neutral: [colors.surface, colors.surfacePressed, colors.text],
    raised: [colors.surfaceSelected, colors.surfacePressed, colors.text],
    plain: ['transparent', colors.surface, colors.accent],
    recording: [
      colors.recordingSurface,
      colors.recordingSurfacePressed,
      colors.recording,
    ],
    destructive: [
      colors.recordingSolid,
      colors.recordingSolidPressed,
      FIXED_COLORS.white,
    ],
  }
  return colorsByVariant[variant]
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const [background, pressedBackground, content] = getButtonColors(
    variant,
    useColors()
  )
  const isTextLarge = useIsTextLarge()
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: pressed ? pressedBackground : background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={content} />}
      {!isBusy && !isTextLarge && icon && (
        <Icon name={icon} size={isCompact ? 18 : 21} tint={content} />
      )}
      <ThemedText
        variant={isCompact ? 'label' : 'headline'}
        isCentered
        style={[styles.label, { color: content }]}
      >
        {label}
      </ThemedText>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12, gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
})
