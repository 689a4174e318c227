import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActionCard } from '@/components/ActionCard'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { ProgressBar } from '@/components/ProgressBar'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ThemedText } from '@/components/ThemedText'
import { useExitGuard } from '@/components/useExitGuard'
import { createStillFrameSource } from '@/features/export/trimPlayback'
import type { ExportSession } from '@/features/export/useExportSession'
import { formatPercent } from '@/i18n/format'
import { lerp } from '@/rendering/math'
import { useServices } from '@/services/ServicesContext'

import { formatRemainingTime } from '../exportTexts'
import { EditorLayout } from './EditorLayout'
import { FramePreview } from './FramePreview'

/** Each picture of the progress takes the GPU from the export. */
const PREVIEW_STEP_COUNT = 20

interface RenderProgressProps {
  session: ExportSession
  fraction: number
  remainingMs: number | null
  onCancel: () => void
  onBack: () => void
}

export function RenderProgress({
  session: { composition, options },
  fraction,
  remainingMs,
  onCancel,
  onBack,
}: RenderProgressProps): ReactElement {
  const { t } = useTranslation(['export', 'common'])
  const { localization } = useServices()
  const { isExitPending, confirmExit, cancelExit } = useExitGuard(true)
  const [isCancelPending, setIsCancelPending] = useState(false)
  const timeMs = lerp(
    options.trimStartMs,
    options.trimEndMs,
    Math.floor(fraction * PREVIEW_STEP_COUNT) / PREVIEW_STEP_COUNT
  )
  const frameSource = useMemo(
    () => createStillFrameSource(timeMs, options.angle),
    [timeMs, options.angle]
  )

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={onBack} />
      <EditorLayout
        preview={
          <FramePreview
            composition={composition}
            aspect={options.aspect}
            frameSource={frameSource}
          />
        }
      >
        <View style={styles.status}>
          <View style={styles.titleRow}>
            <ThemedText role="heading" variant="title" style={styles.title}>
              {t('rendering.title')}
            </ThemedText>
            <ThemedText variant="title" color="accent" isTabular>
              {formatPercent(fraction, localization)}
            </ThemedText>
          </View>
          <ProgressBar fraction={fraction} label={t('rendering.title')} />
          <ThemedText variant="caption" color="textMuted" isTabular>
            {formatRemainingTime(remainingMs)}
          </ThemedText>
        </View>
      </EditorLayout>
      <ActionCard>
        <Button
          label={t('common:cancel')}
          variant="neutral"
          onPress={() => setIsCancelPending(true)}
        />
        <ThemedText variant="caption" color="textMuted" isCentered>
          {t('rendering.hint')}
        </ThemedText>
      </ActionCard>
      {(isExitPending || isCancelPending) && (
        <ConfirmDialog
          title={t('stop.title')}
          message={t('stop.message')}
          confirmLabel={t('stop.confirm')}
          cancelLabel={t('stop.keep')}
          onConfirm={isExitPending ? confirmExit : onCancel}
          onCancel={
            isExitPending ? cancelExit : () => setIsCancelPending(false)
          }
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: 8, paddingVertical: 8, gap: 8 },
  titleRow: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
})
