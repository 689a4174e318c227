import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Row } from '@/components/Row'
import { ThemedText } from '@/components/ThemedText'
import { TRAIT_NAMES } from '@/domain/speaker'

export function TraitGuide({
  hasTwoVoices,
}: {
  hasTwoVoices: boolean
}): ReactElement {
  const { t } = useTranslation('voices')
  return (
    <View style={styles.guide}>
      <ThemedText role="heading" variant="label">
        {t('guide.title')}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted">
        {t(hasTwoVoices ? 'guide.scaleAndOpposites' : 'guide.scale')}
      </ThemedText>
      <Card>
        {TRAIT_NAMES.map((name) => (
          <Row
            key={name}
            title={t(`traits.${name}`)}
            description={t(`guide.${name}`)}
          />
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  guide: { marginTop: 14, gap: 8 },
})
