import type { ReactElement } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'

import { FONTS, MIN_TARGET_SIZE, RADII } from './theme'
import { useColors, useColorSchemeName } from './useColors'

/** The same as for the `headline` text of this size. */
const MAX_FONT_SCALE = 1.8

interface TextFieldProps extends TextInputProps {
  /** Read by screen readers. */
  label: string
}

export function TextField({
  label,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors()
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={useColorSchemeName()}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.surface,
          outlineColor: colors.accent,
        },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
})
