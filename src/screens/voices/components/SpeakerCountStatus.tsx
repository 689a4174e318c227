import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { ProgressBar } from '@/components/ProgressBar'
import { RADII, SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useColors } from '@/components/useColors'
import type { SpeakerCountChange } from '@/features/voices/useSpeakerCountChange'

/** Shows the progress or the failure of a change, or why none can start. */
export function SpeakerCountStatus({
  change,
}: {
  change: SpeakerCountChange
}): ReactElement | null {
  const { t } = useTranslation(['voices', 'common'])
  const colors = useColors()
  const { progress, failure } = change
  useAnnouncement(progress === null ? null : t('count.progress'))

  if (progress !== null) {
    return (
      <View
        style={[
          styles.status,
          styles.panel,
          { backgroundColor: colors.surface },
        ]}
      >
        <View style={styles.progress}>
          <ThemedText>{t('count.progress')}</ThemedText>
          <ProgressBar
            fraction={progress}
            label={t('count.progress')}
            height={4}
          />
        </View>
        <Button
          label={t('common:cancel')}
          variant="plain"
          isCompact
          onPress={() => void change.cancelChange()}
        />
      </View>
    )
  }
  if (change.isBusy) {
    return (
      <View style={styles.status}>
        <Notice icon="captions" message={t('count.transcribing')} />
      </View>
    )
  }
  if (failure === null) return null
  return (
    <View style={styles.status}>
      <Notice
        icon="triangle-alert"
        tone="warning"
        message={t(failure.isStorageLow ? 'count.lowStorage' : 'count.failure')}
        onDismiss={change.dismissFailure}
      />
      <Button
        label={t('common:retry')}
        variant="secondary"
        isCompact
        onPress={() => void change.startChange(failure.speakerCount)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  status: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10, gap: 8 },
  panel: {
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 12,
    borderRadius: RADII.thumbnail,
    flexDirection: 'row',
    alignItems: 'center',
  },
  progress: { flex: 1, gap: 8 },
})
