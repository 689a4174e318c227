import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII } from './theme'
import { useBottomMargin } from './useBottomMargin'
import { useColors } from './useColors'

interface ActionCardProps {
  children: ReactNode
  /** A row wraps when large text leaves too little width. */
  direction?: 'row' | 'column'
}

/** The floating card that holds a screen's main actions; its last child. */
export function ActionCard({
  children,
  direction = 'column',
}: ActionCardProps): ReactElement {
  const colors = useColors()
  const marginBottom = useBottomMargin()
  return (
    <View
      style={[
        styles.card,
        direction === 'row' && styles.row,
        {
          marginBottom,
          backgroundColor: colors.elevated,
          borderColor: colors.border,
          boxShadow: `0 4px 20px ${colors.shadow}`,
        },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: 12,
    padding: 8,
    gap: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
})
