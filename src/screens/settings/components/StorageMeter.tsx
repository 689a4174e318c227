import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ProgressBar } from '@/components/ProgressBar'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import type { Result } from '@/domain/result'
import type { StorageUsage } from '@/features/library/storageUsage'
import { formatByteCount } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

const NO_USAGE: StorageUsage = { soundByteCount: 0, videoByteCount: 0 }

interface StorageMeterProps {
  /** Null while it is being measured. */
  usage: Result<StorageUsage> | null
  soundCount: number
}

export function StorageMeter({
  usage,
  soundCount,
}: StorageMeterProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'storage' })
  const { localization } = useServices()
  const { soundByteCount, videoByteCount } = usage?.ok ? usage.value : NO_USAGE
  const totalByteCount = soundByteCount + videoByteCount

  function formatSize(byteCount: number): string {
    if (usage === null) return '…'
    return usage.ok
      ? formatByteCount(byteCount, localization)
      : t('unavailable')
  }

  return (
    <View style={styles.meter}>
      <View accessible style={styles.line}>
        <ThemedText>{t('used')}</ThemedText>
        <ThemedText variant="label" testID="storage-used">
          {formatSize(totalByteCount)}
        </ThemedText>
      </View>
      <ProgressBar
        label={t('soundShare')}
        fraction={totalByteCount > 0 ? soundByteCount / totalByteCount : 0}
        height={8}
      />
      <View style={styles.line}>
        <ThemedText variant="caption" color="textMuted">
          {t('sounds', { count: soundCount, size: formatSize(soundByteCount) })}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('videos', { size: formatSize(videoByteCount) })}
        </ThemedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 14, gap: 9 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
})
