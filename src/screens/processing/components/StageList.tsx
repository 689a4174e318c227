import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { ProgressRing } from '@/components/ProgressRing'
import { ThemedText } from '@/components/ThemedText'
import { useColors } from '@/components/useColors'
import {
  PROCESSING_STAGES,
  type ProcessingJob,
  type ProcessingStage,
  type StageState,
} from '@/features/processing/processingProgress'
import { formatPercent, formatTime } from '@/i18n/format'
import { useServices } from '@/services/ServicesContext'

const ICON_SIZE = 22

const STATUS_ICONS = {
  pending: { name: 'circle', color: 'textMuted' },
  done: { name: 'circle-check', color: 'accent' },
  skipped: { name: 'circle-minus', color: 'textMuted' },
  failed: { name: 'circle-alert', color: 'warning' },
} as const

interface StageRowProps extends StageState {
  name: string
  detail?: string
}

function StageRow({
  name,
  detail,
  status,
  progress,
}: StageRowProps): ReactElement {
  const { t } = useTranslation('processing')
  const colors = useColors()
  const isInactive = status === 'pending' || status === 'skipped'
  return (
    <View
      accessible
      aria-label={`${name}, ${detail ?? t(`statuses.${status}`)}`}
      style={[styles.row, { borderColor: colors.border }]}
    >
      {status === 'running' ? (
        <ProgressRing fraction={progress} size={ICON_SIZE} />
      ) : (
        <Icon {...STATUS_ICONS[status]} size={ICON_SIZE} />
      )}
      <ThemedText
        weight={status === 'running' ? 'semibold' : 'regular'}
        color={isInactive ? 'textMuted' : 'text'}
        style={styles.name}
      >
        {name}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" isTabular>
        {detail}
      </ThemedText>
    </View>
  )
}

interface StageListProps {
  job: ProcessingJob
  durationMs?: number
}

export function StageList({ job, durationMs }: StageListProps): ReactElement {
  const { t } = useTranslation(['processing', 'common'])
  const { localization } = useServices()

  function getDetail(stage: ProcessingStage): string | undefined {
    const { status, progress } = job.stages[stage]
    if (status === 'running') return formatPercent(progress, localization)
    if (status === 'skipped') return t('statuses.skipped')
    if (stage === 'decode' && durationMs !== undefined) {
      return formatTime(durationMs)
    }
    if (stage === 'speakers' && job.speakerCount !== null) {
      return job.speakerCount === 0
        ? t('noSpeech')
        : t('common:voiceCount', { count: job.speakerCount })
    }
    return undefined
  }

  return (
    <View>
      {PROCESSING_STAGES.map((stage) => (
        <StageRow
          key={stage}
          name={t(`stages.${stage}`)}
          detail={getDetail(stage)}
          {...job.stages[stage]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 8,
    borderBottomWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  name: { flex: 1 },
})
