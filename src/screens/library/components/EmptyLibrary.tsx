import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { StatusMessage } from '@/components/StatusMessage'
import { ThemedText } from '@/components/ThemedText'

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation('library')
  return (
    <StatusMessage
      icon="audio-lines"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <View style={styles.privacy}>
        <Icon name="lock" size={14} color="textMuted" />
        <ThemedText variant="caption" color="textMuted" style={styles.text}>
          {t('empty.privacy')}
        </ThemedText>
      </View>
    </StatusMessage>
  )
}

const styles = StyleSheet.create({
  privacy: {
    marginTop: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flexShrink: 1 },
})
