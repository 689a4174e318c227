import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'

import { type ColorName, FONTS } from './theme'
import { useColors } from './useColors'

/** As in the system's own text styles, text that starts larger grows less. */
const MAX_FONT_SCALES: Record<keyof typeof variantStyles, number> = {
  timer: 1.4,
  display: 1.4,
  brand: 1.5,
  title: 1.6,
  headline: 1.8,
  label: 2,
  body: 2,
  caption: 2,
  badge: 1.6,
}

export interface ThemedTextProps extends TextProps {
  variant?: keyof typeof variantStyles
  color?: ColorName
  /** Overrides the variant's weight. */
  weight?: keyof typeof FONTS
  isCentered?: boolean
  /** Gives digits equal widths, for values that change or line up. */
  isTabular?: boolean
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})

const variantStyles = StyleSheet.create({
  timer: {
    fontFamily: FONTS.semibold,
    fontSize: 64,
    lineHeight: 76,
    letterSpacing: -1.5,
  },
  display: {
    fontFamily: FONTS.bold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  brand: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  title: {
    fontFamily: FONTS.semibold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
})
