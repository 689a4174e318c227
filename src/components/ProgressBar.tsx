import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useColors } from './useColors'

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number
  /** Read by screen readers. */
  label: string
  /** A fill color outside the theme. */
  tint?: string
  height?: number
}

export function ProgressBar({
  fraction,
  label,
  tint,
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useColors()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { height, backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${fraction * 100}%`,
            backgroundColor: tint ?? colors.accent,
          },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 4 },
})
