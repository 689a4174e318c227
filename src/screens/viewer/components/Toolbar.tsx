import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'

const TOOLS = [
  { name: 'transcript', icon: 'text-quote' },
  { name: 'voices', icon: 'users-round' },
  { name: 'look', icon: 'palette' },
  { name: 'mappings', icon: 'sliders-horizontal' },
  { name: 'layer', icon: 'layers' },
] as const satisfies { name: string; icon: IconName }[]

export type ToolName = (typeof TOOLS)[number]['name']

/** Five labels share one row, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.2

interface ToolbarProps {
  hasLayer: boolean
  onSelect: (name: ToolName) => void
}

export function Toolbar({ hasLayer, onSelect }: ToolbarProps): ReactElement {
  const { t } = useTranslation('viewer')
  return (
    <View role="toolbar" style={styles.toolbar}>
      {TOOLS.map(({ name, icon }) => {
        const isActive = name === 'layer' && hasLayer
        const color = isActive ? 'accent' : 'text'
        const label = t(isActive ? 'tools.layered' : `tools.${name}`)
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(name)}
            style={({ pressed }) => [styles.tool, pressed && styles.pressed]}
          >
            <Icon name={icon} color={color} />
            <ThemedText
              variant="badge"
              color={isActive ? 'accent' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </ThemedText>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: 8, flexDirection: 'row' },
  tool: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 4,
    alignItems: 'center',
    gap: 5,
  },
  pressed: { opacity: PRESSED_OPACITY },
})
