import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import { TRAIT_NAMES } from '@/domain/speaker'
import type { Voice } from '@/features/voices/voices'
import { formatDecimal } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

const BAR_HEIGHT = 5
/** Keeps a score near 0 visible. */
const MIN_BAR_PERCENT = 3

/** Three columns, so that the bars line up at any text size. */
export function TraitBars({
  voice: { speaker, color },
}: {
  voice: Voice
}): ReactElement {
  const { t } = useTranslation('voices')
  const { localization } = useServices()
  const colors = useColors()
  const traits = TRAIT_NAMES.map((name) => ({
    label: t(`traits.${name}`),
    score: formatDecimal(speaker[name], 2, localization),
    percent: Math.max(MIN_BAR_PERCENT, 100 * speaker[name]),
  }))

  return (
    <View style={styles.table}>
      <View aria-hidden>
        {traits.map(({ label }) => (
          <ThemedText
            key={label}
            variant="caption"
            color="textMuted"
            style={styles.text}
          >
            {label}
          </ThemedText>
        ))}
      </View>
      <View style={styles.barColumn}>
        {traits.map(({ label, score, percent }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={t('traitScore', { label, score })}
            style={styles.bar}
          >
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width="100%"
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colors.border}
              />
              <Rect
                width={`${percent}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={color}
              />
            </Svg>
          </View>
        ))}
      </View>
      <View aria-hidden>
        {traits.map(({ label, score }) => (
          <ThemedText
            key={label}
            variant="caption"
            color="textMuted"
            isTabular
            style={styles.text}
          >
            {score}
          </ThemedText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: 14 },
  text: { paddingVertical: 3.5 },
  barColumn: { flex: 1 },
  bar: { flex: 1, justifyContent: 'center' },
})
