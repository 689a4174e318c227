import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { ProgressBar } from '@/components/ProgressBar'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SCREEN_MARGIN } from '@/components/theme'
import { ThemedText } from '@/components/ThemedText'
import { useBottomMargin } from '@/components/useBottomMargin'
import type { LibraryItem } from '@/features/library/libraryStore'
import type { ProcessingJob } from '@/features/processing/processingProgress'
import { formatPercent } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

import { ProcessingPicture } from './ProcessingPicture'
import { StageList } from './StageList'

interface ProcessingViewProps {
  title: string
  job: ProcessingJob
  /** Absent while an imported file is still being decoded. */
  item?: LibraryItem
  notice?: string
  onCancel: () => void
  onHide?: () => void
  /** Shows a button that opens the finished sound, and Back in place of Cancel. */
  onOpen?: () => void
}

export function ProcessingView({
  title,
  job,
  item,
  notice,
  onCancel,
  onHide,
  onOpen,
}: ProcessingViewProps): ReactElement {
  const { t } = useTranslation('processing')
  const { localization } = useServices()
  const paddingBottom = useBottomMargin()
  return (
    <Screen>
      {onOpen ? (
        <ScreenHeader onBack={onHide} />
      ) : (
        <ScreenHeader onCancel={onCancel}>
          {onHide && (
            <Button
              label={t('hide')}
              accessibilityLabel={t('hideLabel')}
              variant="plain"
              isCompact
              onPress={onHide}
            />
          )}
        </ScreenHeader>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {notice !== undefined && (
          <Notice icon="info" tone="warning" message={notice} />
        )}
        <ProcessingPicture job={job} item={item} />
        <View style={styles.summary}>
          <View style={styles.heading}>
            <ThemedText
              role="heading"
              variant="title"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </ThemedText>
            <ThemedText variant="title" color="accent" isTabular aria-hidden>
              {formatPercent(job.progress, localization)}
            </ThemedText>
          </View>
          <ProgressBar label={t('progress')} fraction={job.progress} />
          <StageList job={job} durationMs={item?.durationMs} />
        </View>
      </ScrollView>
      {onOpen && (
        <ActionCard>
          <Button label={t('open')} onPress={onOpen} />
        </ActionCard>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: 16 },
  summary: { gap: 8 },
  heading: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
})
